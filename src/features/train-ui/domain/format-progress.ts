import {
  type Progress,
  progressOf,
  shortName,
  type Snapshot,
  type StopTime,
  type TrainRun,
} from '@train-timetable-map/timetable';

import type { Locale } from '@/core/i18n/locale';

import { type Call, callOf } from './format-time';

/** The stops that the train makes today; all of them if it makes none. */
export function servedStops({ stops }: TrainRun): readonly StopTime[] {
  const served = stops.filter(({ skipped }) => !skipped);
  return served.length > 0 ? served : stops;
}

/** What the train does next, or did last once it has finished. */
export function currentCallOf(trainRun: TrainRun, progress: Progress): Call {
  if (progress.state === 'running') {
    const stop = trainRun.stops[progress.stop]!;
    return callOf(stop, progress.isAtStop ? 'dep' : 'arr');
  }
  const served = servedStops(trainRun);
  return progress.state === 'finished'
    ? callOf(served.at(-1)!, 'arr')
    : callOf(served[0]!, 'dep');
}

/** "Scheduled between Havre and Shelby". Only live data drops "scheduled". */
export function formatProgress(
  { t }: Locale,
  snapshot: Snapshot,
  trainRun: TrainRun,
  now: number
): string {
  const progress = progressOf(snapshot, trainRun, now);
  if (progress.state === 'cancelled') return t('train.progress.cancelled');
  const call = currentCallOf(trainRun, progress);
  const source = call.delaySec === null ? 'scheduled' : 'live';
  const station = shortName(call.station);
  if (progress.state !== 'running') {
    const when = progress.state === 'finished' ? 'after' : 'before';
    return t(`train.progress.${source}.${when}`, { station });
  }
  if (progress.isAtStop) return t(`train.progress.${source}.at`, { station });
  const last = trainRun.stops
    .slice(0, progress.stop)
    .findLast(({ skipped }) => !skipped);
  return last
    ? t(`train.progress.${source}.between`, {
        from: shortName(last.station),
        to: station,
      })
    : t(`train.progress.${source}.before`, { station });
}
