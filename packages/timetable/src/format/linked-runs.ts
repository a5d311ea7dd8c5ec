import type { Run } from './run';
import type { Timetable } from './timetable';

export type Direction = 'onward' | 'inward';

/** The runs that passengers stay aboard into (onward), or come from (inward). */
export function linkedRuns(
  timetable: Timetable,
  { trip, day }: Run,
  direction: Direction
): Run[] {
  const { columns } = timetable;
  const isOnward = direction === 'onward';
  const range = isOnward ? columns.tripOnward : columns.tripInward;
  const trips = isOnward ? columns.onwardTrip : columns.inwardTrip;
  const shifts = isOnward ? columns.onwardShift : columns.inwardShift;
  const runs: Run[] = [];
  for (let link = range[trip]!; link < range[trip + 1]!; link++) {
    const run = { trip: trips[link]!, day: day + shifts[link]! };
    if (timetable.runsOn(run.trip, run.day)) runs.push(run);
  }
  return runs;
}
