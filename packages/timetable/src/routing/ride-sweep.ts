import { runKey } from '../format/run';
import type { Snapshot } from '../realtime/live-data';
import { EntryQueue, type Window } from './entry-queue';
import { type Approach, compareApproaches, type Feeders } from './feeders';
import { createRunScanner } from './scan-run';
import type { SearchDirection } from './search-direction';
import type { PlannedRide } from './search-plan';

export const startingAt = (start: number): Approach => ({
  start,
  effort: 0,
  partTraffic: 0,
  partStart: 0,
  feeder: null,
  startsPart: false,
});

/** The best way over any of the changes; see `Feeders.approach`. */
export function bestApproach(
  changes: readonly Feeders[],
  trip: number,
  call: number,
  station: number,
  time: number,
  after: number
): Approach | null {
  let best: Approach | null = null;
  for (let i = 0; i < changes.length; i++) {
    const found = changes[i]!.approach(trip, call, station, time, after);
    if (found && (!best || compareApproaches(found, best) > 0)) best = found;
  }
  return best;
}

interface SweepOptions {
  readonly direction: SearchDirection;
  readonly window: Window;
  /** Hears of each exit at `far`, with the journey's start. */
  readonly far: number;
  readonly onFar: (start: number, end: number) => void;
}

/**
 * Makes a function that rides every run which can be entered by a time, and
 * hands the exits to the changes that follow. Journeys that start no later than
 * `latest` are beaten already, and go no further.
 */
export function createRideSweep(
  snapshot: Snapshot,
  { entries, targets, after, before }: PlannedRide,
  { direction, window, far, onFar }: SweepOptions
): (until: number, latest: number) => void {
  const { timetable } = snapshot;
  const { callStation, patternCalls, tripPattern } = timetable.columns;
  const queue = new EntryQueue(snapshot, entries, direction, window);
  const ridden = new Map<number, { approach: Approach; call: number }>();
  let current: Approach;
  const scan = createRunScanner(snapshot, {
    direction,
    sign: window.sign,
    targets,
    visit(entered, call, station, time) {
      if (time < entered.time) return true;
      if (station === far) onFar(current.start, time);
      for (let i = 0; i < before.length; i++) {
        before[i]!.add(current, entered, call, station, time);
      }
      return true;
    },
  });

  return (until, latest) => {
    for (let i = 0; i < after.length; i++) after[i]!.advance(until);
    for (let entry; (entry = queue.take(until));) {
      const { trip, day, call, time } = entry;
      if (after.length === 0) {
        current = startingAt(time);
      } else {
        // A run is ridden again only if a later call has a better way to it.
        const key = runKey(timetable, trip, day);
        const known = ridden.get(key);
        const rival = known && known.call <= call ? known.approach : null;
        const station = callStation[patternCalls[tripPattern[trip]!]! + call]!;
        const least = rival && rival.start > latest ? rival.start - 1 : latest;
        const approach = bestApproach(after, trip, call, station, time, least);
        if (!approach || (rival && compareApproaches(approach, rival) <= 0))
          continue;
        ridden.set(key, { approach, call });
        current = approach;
      }
      scan(entry);
    }
  };
}
