import { isSameRun, plannedAt } from '../../format/run';
import { type Snapshot, updateOf } from '../../realtime/live-data';
import type { TrainRun } from '../train-run';
import { locate, locateBetweenLegs, type Position } from './positions';

export type Progress =
  | { readonly state: 'scheduled' | 'finished' | 'cancelled' }
  | {
      readonly state: 'running';
      /** Its `shapeDist` counts from the whole train's start. */
      readonly position: Position;
      /** Index into `stops` of the stop it stands at, or else comes to next. */
      readonly stop: number;
      readonly isAtStop: boolean;
    };

/** Where a train is in its journey. */
export function progressOf(
  snapshot: Snapshot,
  { legs, stops, cancelled }: TrainRun,
  now: number
): Progress {
  if (cancelled) return { state: 'cancelled' };
  for (let leg = legs.length - 1; leg >= 0; leg--) {
    const { run, startDist } = legs[leg]!;
    const own =
      locate(snapshot, run, now) ?? locateBetweenLegs(snapshot, run, now);
    if (!own) continue;
    const later = legs.slice(leg + 1);
    const from = own.isStanding ? own.call : own.call + 1;
    const index = stops.findIndex(
      (stop) =>
        !stop.skipped &&
        (isSameRun(stop.run, run)
          ? stop.call >= from
          : later.some((other) => isSameRun(other.run, stop.run)))
    );
    const next = stops[index];
    return {
      state: 'running',
      position: { ...own, shapeDist: startDist + own.shapeDist },
      stop: next ? index : stops.findLastIndex(({ skipped }) => !skipped),
      isAtStop:
        own.isStanding && next?.call === own.call && isSameRun(next.run, run),
    };
  }
  const { run } = legs.findLast((leg) => leg.firstCall < leg.lastCall)!;
  const update = updateOf(snapshot, run.trip, run.day);
  const leaves =
    plannedAt(snapshot.timetable, run, 1) +
    (update?.times[update.firstCall * 2 + 1] ?? 0);
  return { state: now < leaves ? 'scheduled' : 'finished' };
}
