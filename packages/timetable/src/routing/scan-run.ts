import { callCountOf, type Run } from '../format/run';
import type { Timetable } from '../format/timetable';
import { type Snapshot, updateOf } from '../realtime/live-data';
import type { RunSegment } from './connection';
import type { SearchDirection } from './search-direction';

/** A run, entered at a call: from the platform, or by staying aboard. */
export interface EnteredRun extends Run {
  readonly call: number;
  /** When the whole ride was entered, in the search's time. */
  readonly time: number;
  readonly previous: EnteredRun | null;
}

/** Hears of an exit; answers whether to ride on past it. */
export type ExitVisitor = (
  entered: EnteredRun,
  call: number,
  station: number,
  time: number
) => boolean;

interface ScanOptions {
  readonly direction: SearchDirection;
  /** The search's time is this times the epoch. */
  readonly sign: 1 | -1;
  /** 1 for each station whose exits are wanted. */
  readonly targets: Uint8Array;
  readonly visit: ExitVisitor;
}

/**
 * Makes a function that rides from an entry to the end of the run, and on
 * through the runs that one can stay aboard into, but through no trip twice.
 */
export function createRunScanner(
  snapshot: Snapshot,
  { direction, sign, targets, visit }: ScanOptions
): (entry: EnteredRun) => void {
  const { timetable, live } = snapshot;
  const { callFlags, callStation, patternCalls } = timetable.columns;
  const { times, tripPattern, tripTimes } = timetable.columns;
  const { step, noExit, exitSlot, tripLinks, linkTrip, linkShift } = direction;

  function ride(entered: EnteredRun, ridden: number[] | null): void {
    const { trip, day } = entered;
    const update = live ? updateOf(snapshot, trip, day) : undefined;
    if (update && (update.cancelled || update.skipped[entered.call])) return;
    const first = patternCalls[tripPattern[trip]!]!;
    const end = step > 0 ? patternCalls[tripPattern[trip]! + 1]! - 1 : first;
    const offsets = update ? update.times : times;
    const base = (update ? 0 : tripTimes[trip]!) + exitSlot;
    const start = timetable.startOf(trip, day);
    for (let at = first + entered.call; at !== end;) {
      at += step;
      const station = callStation[at]!;
      if (!targets[station] || callFlags[at]! & noExit) continue;
      const call = at - first;
      if (update?.skipped[call]) continue;
      const time = sign * (start + offsets[base + call * 2]!);
      if (!visit(entered, call, station, time)) return;
    }

    if (update?.skipped[end - first]) return;
    for (let link = tripLinks[trip]!; link < tripLinks[trip + 1]!; link++) {
      const next = linkTrip[link]!;
      const nextDay = day + linkShift[link]!;
      if (!timetable.runsOn(next, nextDay)) continue;
      ridden ??= [trip];
      if (ridden.includes(next)) continue;
      ridden.push(next);
      const call = step > 0 ? 0 : callCountOf(timetable, next) - 1;
      const { time } = entered;
      ride({ trip: next, day: nextDay, call, time, previous: entered }, ridden);
    }
  }

  return (entry) => ride(entry, null);
}

/** The ride that leaves `last` at `exit`, in the order of travel. */
export function segmentsOf(
  timetable: Timetable,
  { step }: SearchDirection,
  last: EnteredRun,
  exit: number
): RunSegment[] {
  const segments: RunSegment[] = [];
  for (
    let entered: EnteredRun | null = last;
    entered;
    entered = entered.previous
  ) {
    const { trip, day, call, previous } = entered;
    const end = step > 0 ? callCountOf(timetable, trip) - 1 : 0;
    const other = entered === last ? exit : end;
    segments.push({
      run: { trip, day },
      fromCall: Math.min(call, other),
      toCall: Math.max(call, other),
      staysAboard: step > 0 ? previous !== null : entered !== last,
    });
  }
  return step > 0 ? segments.reverse() : segments;
}
