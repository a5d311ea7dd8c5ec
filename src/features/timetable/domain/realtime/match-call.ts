import type { Timetable } from '../packed/timetable';
import { callCountOf, firstCallOf } from '../runs/run';
import type { StopUpdate } from './trip-updates';

/** The place of a stop_id in the `stop` sections, or -1. */
export function stopNamed(
  timetable: Timetable,
  id: string | undefined
): number {
  return id ? timetable.lookUp(timetable.columns.stopId, id.trim()) : -1;
}

/**
 * The trip's call that an update is about, or -1. The stop_sequence decides
 * unless the stop_id names another station; then the first call there from
 * `from` on, at whichever platform.
 */
export function matchCall(
  timetable: Timetable,
  trip: number,
  update: StopUpdate,
  from: number
): number {
  const { callStation, labelSequence, stopStation, tripLabels } =
    timetable.columns;
  const count = callCountOf(timetable, trip);
  const first = firstCallOf(timetable, trip);
  const station = stopStation[stopNamed(timetable, update.stopId)];
  if (update.sequence !== undefined) {
    for (let call = 0; call < count; call++) {
      if (labelSequence[tripLabels[trip]! + call] !== update.sequence) continue;
      if (
        (station ?? callStation[first + call]) === callStation[first + call]
      ) {
        return call;
      }
    }
  }
  for (let step = 0; step < count; step++) {
    const call = (from + step) % count;
    if (callStation[first + call] === station) return call;
  }
  return -1;
}
