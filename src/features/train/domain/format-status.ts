import {
  DAY,
  localDay,
  type Market,
  progressOf,
  type Snapshot,
  type TrainRun,
  wallClock,
} from '@train-timetable-map/timetable';

import type { Locale } from '@/core/i18n/locale';
import {
  currentCallOf,
  expectedAt,
  formatCountdown,
  formatProgress,
  formatTime,
  sentence,
  type TimeTexts,
} from '@/features/train-ui/domain';

export interface StatusTexts {
  /** "Scheduled between Havre and Shelby". */
  readonly headline: string;
  /** What comes next, and when. Null for a cancelled train. */
  readonly next: { readonly text: string; readonly time: TimeTexts } | null;
  readonly countdown: string | null;
  /** Where the market has realtime, but none for this train. */
  readonly lacksLive: boolean;
  /** How much of the track lies behind a running train, from 0 to 1. */
  readonly share: number | null;
  /** Travelled and left, where the market tracks distance. */
  readonly distances: readonly string[];
  readonly spoken: string;
}

export function formatStatus(
  locale: Locale,
  snapshot: Snapshot,
  market: Market,
  trainRun: TrainRun,
  now: number
): StatusTexts {
  const { t, format } = locale;
  const progress = progressOf(snapshot, trainRun, now);
  const headline = formatProgress(locale, snapshot, trainRun, now);
  const call = currentCallOf(trainRun, progress);
  const { station } = call;
  const texts = formatTime(locale, call);
  const countdown = formatCountdown(locale, call, now, DAY);
  const running = progress.state === 'running' ? progress : null;

  function formatNext(clock: string): string {
    const expected = expectedAt(call);
    const day = format.day(
      wallClock(station, expected),
      wallClock(station, now)
    );
    const isToday = localDay(station, expected) === localDay(station, now);
    const time =
      running && isToday
        ? clock
        : t('train.progress.dayAndTime', { day, time: clock });
    if (!running) return time;
    const event = running.isAtStop ? 'leaves' : 'arrives';
    return t(`train.progress.${event}`, { time });
  }

  const travelled = running?.position.shapeDist ?? 0;
  const kilometres = Math.round(travelled / 1000);
  const distances =
    running && market.distanceTracking
      ? [
          t('train.progress.travelled', {
            distance: format.number(kilometres),
          }),
          t('train.progress.left', {
            distance: format.number(
              Math.round(trainRun.length / 1000) - kilometres
            ),
          }),
        ]
      : [];
  const hasNext = progress.state !== 'cancelled';
  const lacksLive =
    running !== null && snapshot.live !== null && texts.status === null;
  return {
    headline,
    next: hasNext ? { text: formatNext(texts.clock), time: texts } : null,
    countdown: countdown?.text ?? null,
    lacksLive,
    share: running && Math.min(1, travelled / Math.max(trainRun.length, 1)),
    distances,
    spoken: sentence(
      headline,
      hasNext && formatNext(texts.spoken),
      countdown?.spoken,
      lacksLive && t('train.progress.noLiveData'),
      ...distances
    ),
  };
}
