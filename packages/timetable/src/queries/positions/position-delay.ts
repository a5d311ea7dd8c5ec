import { callCountOf, firstCallOf } from '../../format/run';
import { delayAt, type Snapshot, updateOf } from '../../realtime/live-data';
import { isPassingPoint } from '../../schedule/schedule';
import type { Position } from './positions';

/**
 * The delay in seconds with which a train leaves the stop it stands at, or
 * else reaches its next one. Null where realtime does not say.
 */
export function delayOfPosition(
  snapshot: Snapshot,
  { run, call, isStanding }: Position
): number | null {
  const update = updateOf(snapshot, run.trip, run.day);
  if (!update) return null;
  const { timetable } = snapshot;
  const { callFlags } = timetable.columns;
  const first = firstCallOf(timetable, run.trip);
  const last = callCountOf(timetable, run.trip) - 1;
  let stop = isStanding ? call : call + 1;
  while (
    stop < last &&
    (update.skipped[stop] || isPassingPoint(callFlags[first + stop]!))
  ) {
    stop++;
  }
  return delayAt(update, stop * 2 + (stop === call ? 1 : 0));
}
