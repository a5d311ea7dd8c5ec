import { DAY } from '@train-timetable-map/timetable';

import type { Locale } from '@/core/i18n/locale';
import { deviceWallClock } from '@/core/time/device-wall-clock';

import {
  expectedAt,
  formatCountdown,
  sentence,
  type Status,
  statusOf,
} from './format-time';
import { isPast, type RideCall, type RideEnd } from './ride';

/** Nearer than this, the weekday alone names a day. */
const WEEKDAY_REACH = { back: DAY, ahead: 6 * DAY };

export interface RideCallTexts {
  /** "Leaves Glenwood Springs Thu 2:43 PM". */
  readonly headline: string;
  readonly countdown: string | null;
  /** Null where the device's clock shows the same time. */
  readonly zone: string | null;
  readonly platform: string | null;
  readonly status: Status | null;
  readonly spoken: string;
}

const expectedWall = (call: RideCall): number => expectedAt(call) + call.offset;

/** The expected time on the station's clock. */
export const formatRideClock = ({ format }: Locale, call: RideCall): string =>
  (call.estimated ? '~' : '') + format.time(expectedWall(call));

const formatPlatform = (
  { t }: Locale,
  { platform, withdrawn }: RideCall
): string | null =>
  platform && !withdrawn ? t('train.platform', { platform }) : null;

export function formatRideCall(
  locale: Locale,
  end: RideEnd,
  call: RideCall,
  now: number
): RideCallTexts {
  const { t, format } = locale;
  const expected = expectedAt(call);
  const wall = expectedWall(call);
  const isNear =
    expected > now - WEEKDAY_REACH.back && expected < now + WEEKDAY_REACH.ahead;
  const day = isNear ? format.weekdayShort(wall) : `${format.date(wall)},`;
  const tense = call.withdrawn || isPast(call, now) ? 'planned' : 'upcoming';
  const headline = t(`ride.${tense}.${end}`, {
    station: call.stationName,
    time: `${day} ${formatRideClock(locale, call)}`,
  });
  const countdown = formatCountdown(locale, call, now, Infinity);
  const zone = wall === deviceWallClock(expected) ? null : call.zone;
  const platform = formatPlatform(locale, call);
  const status = statusOf(locale, call);
  return {
    headline,
    countdown: countdown?.text ?? null,
    zone,
    platform,
    status,
    spoken: sentence(
      headline,
      zone,
      countdown?.spoken,
      platform,
      status?.spoken
    ),
  };
}

/** One line that stays true wherever and whenever it is read. */
export function formatRideLine(
  locale: Locale,
  end: RideEnd,
  call: RideCall,
  { withDate = false } = {}
): string {
  const date = withDate && locale.format.date(expectedWall(call));
  return sentence(
    locale.t(`ride.${call.withdrawn ? 'planned' : 'upcoming'}.${end}`, {
      station: call.stationName,
      time: sentence(date, `${formatRideClock(locale, call)} ${call.zone}`),
    }),
    formatPlatform(locale, call),
    statusOf(locale, call)?.text
  );
}
