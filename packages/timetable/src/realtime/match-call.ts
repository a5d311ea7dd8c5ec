import { callCountOf, firstCallOf } from '../format/run';
import type { Timetable } from '../format/timetable';
import type { StopUpdate } from './trip-updates';

/** The place of a stop_id in the `stop` sections, or -1. */
export function stopNamed(
  timetable: Timetable,
  id: string | undefined
): number {
  return id ? timetable.lookUp(timetable.columns.stopId, id.trim()) : -1;
}

/**
 * The station that an update names. The trip's own stops come first, since a
 * market's feeds may use one id for different stops.
 */
function stationNamed(
  timetable: Timetable,
  trip: number,
  { stopId: id }: StopUpdate
): number | undefined {
  const { callStation, labelStop, stopId, stopStation, tripLabels } =
    timetable.columns;
  const stop = stopNamed(timetable, id);
  if (stop < 0) return undefined;
  const labels = tripLabels[trip]!;
  for (let call = callCountOf(timetable, trip) - 1; call >= 0; call--) {
    if (labelStop[labels + call] !== stopId[stop]) continue;
    return callStation[firstCallOf(timetable, trip) + call];
  }
  return stopStation[stop];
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
  const { callStation, labelSequence, tripLabels } = timetable.columns;
  const count = callCountOf(timetable, trip);
  const first = firstCallOf(timetable, trip);
  const station = stationNamed(timetable, trip, update);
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
