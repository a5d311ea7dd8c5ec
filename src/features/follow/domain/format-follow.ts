import {
  MINUTE,
  progressOf,
  type Snapshot,
  type TrainRun,
} from '@train-timetable-map/timetable';

import type { Locale } from '@/core/i18n/locale';
import {
  type ByEnd,
  currentCallOf,
  formatProgress,
  formatRideCall,
  isPast,
  type RideCall,
  rideCallOf,
  type RideCallTexts,
  sentence,
  servedStops,
  type Status,
  statusOf,
} from '@/features/train-ui/domain';

import { type FollowedStop, updateFollowedStops } from './followed-stops';
import type { FollowedTrain } from './followed-train';

/** A stored delay is shown for this long. */
const STORED_DELAY_LIFE = 15 * MINUTE;

const plainTexts = (
  headline: string,
  status: Status | null = null
): RideCallTexts => ({
  headline,
  status,
  countdown: null,
  zone: null,
  platform: null,
  spoken: sentence(headline, status?.spoken),
});

/** Where the user gets on, and once the train has left there, where they get off. */
function formatNextEnd(
  locale: Locale,
  { boarding, alighting }: ByEnd<RideCall>,
  now: number
): RideCallTexts | undefined {
  return boarding && (boarding.withdrawn || !isPast(boarding, now))
    ? formatRideCall(locale, 'boarding', boarding, now)
    : alighting && formatRideCall(locale, 'alighting', alighting, now);
}

/** What Home says of a follow whose market is loaded. */
export function formatFollow(
  locale: Locale,
  follow: FollowedTrain,
  run: TrainRun | undefined,
  snapshot: Snapshot,
  now: number
): RideCallTexts {
  if (!run) return plainTexts(locale.t('follow.notRunning'));
  const own = formatNextEnd(
    locale,
    updateFollowedStops(follow, run, snapshot, now),
    now
  );
  if (own) return own;
  const progress = progressOf(snapshot, run, now);
  if (progress.state === 'scheduled') {
    const first = rideCallOf(run, servedStops(run)[0]!, 'boarding');
    return formatRideCall(locale, 'boarding', first, now);
  }
  return plainTexts(
    formatProgress(locale, snapshot, run, now),
    run.cancelled ? null : statusOf(locale, currentCallOf(run, progress))
  );
}

/** The same from what the follow has stored, for any other market. */
export function formatStoredFollow(
  locale: Locale,
  follow: FollowedTrain,
  now: number
): RideCallTexts {
  const { t, format } = locale;
  const { isRunning, departsWall } = follow.outline;
  if (!isRunning) return plainTexts(t('train.otherDay.title'));
  const [boarding, alighting] = [follow.boarding, follow.alighting].map(
    (stop): FollowedStop | undefined =>
      stop?.liveAt && now > stop.liveAt + STORED_DELAY_LIFE
        ? { ...stop, delaySec: null }
        : stop
  );
  return (
    formatNextEnd(locale, { boarding, alighting }, now) ??
    (boarding && formatRideCall(locale, 'boarding', boarding, now)) ??
    plainTexts(
      t('follow.departure', {
        date: format.date(departsWall),
        time: format.time(departsWall),
      })
    )
  );
}
