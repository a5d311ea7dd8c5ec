import { type Direction, linkedRuns } from '../format/linked-runs';
import { isSameRun, type Run } from '../format/run';
import type { Timetable } from '../format/timetable';

/** The one linked run that has the same number: the same train's other leg. */
export function adjoiningLeg(
  timetable: Timetable,
  run: Run,
  direction: Direction
): Run | undefined {
  const { tripNumber } = timetable.columns;
  const number = tripNumber[run.trip];
  if (!number) return undefined;
  const legs = linkedRuns(timetable, run, direction).filter(
    ({ trip }) => tripNumber[trip] === number
  );
  return legs.length === 1 ? legs[0] : undefined;
}

/**
 * Some feeds cut one train into several trips. These are all of its legs, in
 * order; for most trains just `run`.
 */
export function legsOf(timetable: Timetable, run: Run): Run[] {
  const legs = [run];
  if (timetable.columns.onwardTrip.length === 0) return legs;
  for (const direction of ['inward', 'onward'] as const) {
    let leg = adjoiningLeg(timetable, run, direction);
    while (leg && !legs.some((known) => isSameRun(known, leg!))) {
      if (direction === 'inward') legs.unshift(leg);
      else legs.push(leg);
      leg = adjoiningLeg(timetable, leg, direction);
    }
  }
  return legs;
}
