import { linkedRuns } from '../format/linked-runs';
import { plannedAt, type Run, runKey } from '../format/run';
import type { Timetable } from '../format/timetable';
import type { RunUpdate } from './live-data';
import type { MatchedUpdate } from './match-updates';
import type { TripUpdate } from './trip-updates';
import { updateRun } from './update-run';

const NO_UPDATE: TripUpdate = { stops: [] };

/**
 * Applies the updates, by `runKey`. A delay carries on into the runs that the
 * vehicle continues as, less the time that it was to wait between them.
 */
export function updateRuns(
  timetable: Timetable,
  matches: readonly MatchedUpdate[]
): Map<number, RunUpdate> {
  const keyOf = ({ trip, day }: Run): number => runKey(timetable, trip, day);
  const published = new Map<number, TripUpdate>();
  const runs = new Map<number, RunUpdate>();
  for (const { run, update } of matches) {
    published.set(keyOf(run), update);
    runs.set(keyOf(run), updateRun(timetable, run, update));
  }

  const queue = [...runs.keys()];
  for (const key of queue) {
    const before = runs.get(key)!;
    if (before.cancelled || before.skipped.at(-1)) continue;
    const start = plannedAt(timetable, before, 1);
    for (const run of linkedRuns(timetable, before, 'onward')) {
      const leaves = plannedAt(timetable, run, 1);
      const carried = start + before.times.at(-2)! - leaves;
      const own = runs.get(keyOf(run));
      // Links that do not lead forward in time could form a circle.
      if (leaves <= start || own?.cancelled || own?.skipped[0]) continue;
      if (carried <= (own?.times[1] ?? 0)) continue;
      const update = published.get(keyOf(run)) ?? NO_UPDATE;
      runs.set(keyOf(run), updateRun(timetable, run, update, carried));
      queue.push(keyOf(run));
    }
  }
  return runs;
}
