import { linkedRuns } from '../../format/linked-runs';
import {
  callCountOf,
  firstCallOf,
  isSameRun,
  type Run,
} from '../../format/run';
import type { Station } from '../../format/timetable';
import { type Snapshot, updateOf } from '../../realtime/live-data';
import {
  isPassingPoint,
  NO_DROP_OFF,
  NO_PICKUP,
} from '../../schedule/schedule';
import type { RunCall } from '../coupling';
import { legsOf } from '../legs';
import type { BoardKind, StationCall } from './station-calls';

export interface OnwardStop {
  readonly station: Station;
  /** Seconds for which the train is planned to stand there. */
  readonly wait: number;
}

/** Where a departure goes on to, or where an arrival has come from. */
export interface OnwardStops {
  /** The farthest stop; undefined if the train only passes the rest. */
  readonly end: Station | undefined;
  /** The stops before it that this call's passengers can use, nearest first. */
  readonly between: OnwardStop[];
}

function walk(
  snapshot: Snapshot,
  legs: readonly Run[],
  from: RunCall,
  step: 1 | -1,
  withSkipped: boolean
): OnwardStops {
  const { timetable } = snapshot;
  const { callFlags, callStation, times, tripTimes } = timetable.columns;
  const barred = step > 0 ? NO_DROP_OFF : NO_PICKUP;
  const between: OnwardStop[] = [];
  let end: OnwardStop | undefined;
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
      if (isPassingPoint(flags)) continue;
      if (update?.skipped[call]) continue;
      if (isEndUsable) between.push(end!);
      const slot = tripTimes[trip]! + call * 2;
      end = {
        station: timetable.station(callStation[first + call]!),
        wait: times[slot + 1]! - times[slot]!,
      };
      isEndUsable = (flags & barred) === 0;
    }
  }
  return { end: end?.station, between };
}

/**
 * Follows a call's train through its `legs`. Stops that it skips today are left
 * out, unless it skips this one too, or all of them.
 */
export function onwardStops(
  snapshot: Snapshot,
  legs: readonly Run[],
  call: StationCall,
  kind: BoardKind
): OnwardStops {
  const step = kind === 'departures' ? 1 : -1;
  const made = walk(snapshot, legs, call, step, call.withdrawn !== null);
  return made.end ? made : walk(snapshot, legs, call, step, true);
}

/** Where a departure has come from, or where an arrival goes on to. */
export function oppositeEnd(
  snapshot: Snapshot,
  call: StationCall,
  kind: BoardKind
): Station | undefined {
  const legs = legsOf(snapshot.timetable, call.run);
  const step = kind === 'departures' ? -1 : 1;
  return walk(snapshot, legs, call, step, call.withdrawn !== null).end;
}

/** The nearest call of each run linked to this one, if it gets as far today. */
export function linkedCalls(
  snapshot: Snapshot,
  run: Run,
  step: 1 | -1
): RunCall[] {
  const { timetable } = snapshot;
  const lastCall = ({ trip }: Run): number => callCountOf(timetable, trip) - 1;
  const update = updateOf(snapshot, run.trip, run.day);
  if (update?.cancelled || update?.skipped[step > 0 ? lastCall(run) : 0]) {
    return [];
  }
  return linkedRuns(timetable, run, step > 0 ? 'onward' : 'inward').map(
    (next) => ({ run: next, call: step > 0 ? 0 : lastCall(next) })
  );
}

/**
 * The `end` of the train's own `legs`, with the ends of the parts that split from
 * it by a link. Where it ends by splitting, only theirs.
 */
export function branchEnds(
  snapshot: Snapshot,
  legs: readonly Run[],
  call: StationCall,
  kind: BoardKind,
  end: Station
): Station[] {
  const { timetable } = snapshot;
  if (timetable.columns.onwardTrip.length === 0) return [end];
  const seen = call.withdrawn ? { ...snapshot, live: null } : snapshot;
  const step = kind === 'departures' ? 1 : -1;
  const ends = new Set([end]);
  const own = legs.findIndex((leg) => isSameRun(leg, call.run));
  for (let leg = own; legs[leg]; leg += step) {
    const parts = linkedCalls(seen, legs[leg]!, step);
    if (parts.length < 2) continue;
    for (const part of parts) {
      const far = walk(
        seen,
        legsOf(timetable, part.run),
        part,
        step,
        false
      ).end;
      if (!far) continue;
      if (!legs[leg + step]) ends.delete(end);
      ends.add(far);
    }
  }
  return [...ends];
}
