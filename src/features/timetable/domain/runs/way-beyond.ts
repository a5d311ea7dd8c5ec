import type { Station } from '../packed/timetable';
import { type Snapshot, updateOf } from '../realtime/live-data';
import { NO_DROP_OFF, NO_PICKUP, PASSING_POINT } from '../schedule';
import { callCountOf, firstCallOf, isSameRun, type Run } from './run';
import type { BoardKind, StationCall } from './station-calls';

/** Where a departure goes on to, or where an arrival has come from. */
export interface WayBeyond {
  /** The farthest stop; undefined if the train only passes the rest. */
  readonly end: Station | undefined;
  /** The stops before it that this call's passengers can use, nearest first. */
  readonly between: Station[];
}

function walk(
  snapshot: Snapshot,
  legs: readonly Run[],
  from: StationCall,
  step: 1 | -1,
  withSkipped: boolean
): WayBeyond {
  const { timetable } = snapshot;
  const { callFlags, callStation } = timetable.columns;
  const barred = step > 0 ? NO_DROP_OFF : NO_PICKUP;
  const between: Station[] = [];
  let end: Station | undefined;
  let isEndUsable = false;
  const own = legs.findIndex((leg) => isSameRun(leg, from.run));
  for (let leg = own; leg >= 0 && leg < legs.length; leg += step) {
    const { trip, day } = legs[leg]!;
    const update = withSkipped ? undefined : updateOf(snapshot, trip, day);
    if (update?.cancelled) continue;
    const first = firstCallOf(timetable, trip);
    const count = callCountOf(timetable, trip);
    // A further leg begins at the stop where the one before it ends.
    const start = leg === own ? from.call : step > 0 ? 0 : count - 1;
    for (let call = start + step; call >= 0 && call < count; call += step) {
      const flags = callFlags[first + call]!;
      if ((flags & PASSING_POINT) === PASSING_POINT) continue;
      if (update?.skipped[call]) continue;
      if (isEndUsable) between.push(end!);
      end = timetable.station(callStation[first + call]!);
      isEndUsable = (flags & barred) === 0;
    }
  }
  return { end, between };
}

/**
 * Follows a call's train through its `legs`. Stops that it skips today are left
 * out, unless it skips this one too, or all of them.
 */
export function wayBeyond(
  snapshot: Snapshot,
  legs: readonly Run[],
  call: StationCall,
  kind: BoardKind
): WayBeyond {
  const step = kind === 'departures' ? 1 : -1;
  const made = walk(snapshot, legs, call, step, call.withdrawn !== null);
  return made.end ? made : walk(snapshot, legs, call, step, true);
}
