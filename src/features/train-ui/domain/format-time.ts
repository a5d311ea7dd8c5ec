import {
  DAY,
  type Day,
  HOUR,
  localDay,
  MINUTE,
  offsetAt,
  type Station,
  type StationCall,
  type StopTime,
  wallClock,
} from '@train-timetable-map/timetable';

import type { Locale } from '@/core/i18n/locale';
import { deviceWallClock } from '@/core/time/device-wall-clock';

/** An arrival or a departure. */
export interface Call extends Partial<
  Pick<StationCall, 'delaySec' | 'estimated' | 'withdrawn'>
> {
  readonly station: Station;
  /** As planned. */
  readonly time: number;
}

/** A call's time and what live data says of it. */
export type Timing = Omit<Call, 'station'>;

export interface Status {
  readonly kind: 'onTime' | 'late' | 'early' | 'withdrawn';
  readonly text: string;
  readonly spoken: string;
}

export interface TimeTexts {
  /** The expected time, "9:05 PM"; with "~" before it if estimated. */
  readonly clock: string;
  /** `clock` as digits and half of the day. */
  readonly parts: readonly [string, string];
  /** The planned time, where the expected one differs. */
  readonly planned: string | null;
  /** "+1", or empty on the base day. */
  readonly dayMark: string;
  /** Null unless realtime has something to say. */
  readonly status: Status | null;
  /** Tells apart the two passes of the hour that a clock change repeats. */
  readonly pass: string | null;
  /** All of the above, for a screen reader. */
  readonly spoken: string;
}

/** The arrival or the departure of a stop; the other where it has only one. */
export function callOf(stop: StopTime, side: 'arr' | 'dep'): Call {
  const isArrival = side === 'arr' ? stop.arr !== null : stop.dep === null;
  return {
    station: stop.station,
    time: (isArrival ? stop.arr : stop.dep)!,
    delaySec: isArrival ? stop.arrDelaySec : stop.depDelaySec,
    estimated: stop.estimated,
    withdrawn: stop.skipped ? 'skipped' : null,
  };
}

/** Whole minutes only, so that no train is shown later than it leaves. */
const delayMinutes = ({ delaySec }: Timing): number =>
  Math.trunc((delaySec ?? 0) / MINUTE);

/** The instant that is shown: the planned one, moved by the shown delay. */
export const expectedAt = (call: Timing): number =>
  call.time + delayMinutes(call) * MINUTE;

export function statusOf({ t, format }: Locale, call: Timing): Status | null {
  if (call.withdrawn) {
    const text = t(`train.time.${call.withdrawn}`);
    return { kind: 'withdrawn', text, spoken: text };
  }
  if (call.delaySec === null || call.delaySec === undefined) return null;
  const minutes = Math.abs(delayMinutes(call));
  if (minutes === 0) {
    const text = t('train.time.onTime');
    return { kind: 'onTime', text, spoken: text };
  }
  const kind = call.delaySec > 0 ? 'late' : 'early';
  return {
    kind,
    text: t(`train.time.${kind}`, { minutes }),
    spoken: t(
      kind === 'late' ? 'train.time.spokenLate' : 'train.time.spokenEarly',
      { duration: format.spokenDuration(minutes * MINUTE) }
    ),
  };
}

function passOf({ t }: Locale, station: Station, time: number): string | null {
  const offset = offsetAt(station, time);
  if (offsetAt(station, time + HOUR) < offset) {
    return t('train.time.beforeChange');
  }
  return offsetAt(station, time - HOUR) > offset
    ? t('train.time.afterChange')
    : null;
}

/** Joins what is said of one row into one sentence. */
export const sentence = (
  ...parts: readonly (string | null | undefined | false)[]
): string => parts.filter(Boolean).join(', ');

/** A time on the station's clock. Day marks count from `baseDay`, if given. */
export function formatTime(
  locale: Locale,
  call: Call,
  baseDay?: Day
): TimeTexts {
  const { t, format } = locale;
  const { station, time, estimated } = call;
  const expected = expectedAt(call);
  const wall = wallClock(station, expected);
  const [digits, half] = format.timeParts(wall);
  const about = estimated ? '~' : '';
  const planned =
    expected === time ? null : format.time(wallClock(station, time));
  const days =
    baseDay === undefined ? 0 : localDay(station, expected) - baseDay;
  const status = statusOf(locale, call);
  const pass = passOf(locale, station, expected);

  let spoken = format.time(wall);
  const clock = about + spoken;
  if (estimated) spoken = t('train.time.about', { time: spoken });
  if (days !== 0) {
    const weekday = format.weekday(wall);
    spoken = t('train.time.onDay', { time: spoken, weekday });
  }
  if (planned) spoken = t('train.time.insteadOf', { time: spoken, planned });

  return {
    clock,
    parts: [about + digits, half],
    planned,
    dayMark: days === 0 ? '' : `${days > 0 ? '+' : '−'}${Math.abs(days)}`,
    status,
    pass,
    spoken: sentence(spoken, pass, status?.spoken),
  };
}

export const startOfMinute = (time: number): number => time - (time % MINUTE);

interface Countdown {
  readonly text: string;
  readonly spoken: string;
}

/** "in 12 min" or "now". Null for a call that is past, withdrawn or too far. */
export function formatCountdown(
  { t, format }: Locale,
  call: Timing,
  now: number,
  within = HOUR
): Countdown | null {
  const wait = startOfMinute(expectedAt(call)) - startOfMinute(now);
  if (call.withdrawn || wait < 0 || wait >= within) return null;
  if (wait === 0) {
    const text = t('train.time.now');
    return { text, spoken: text };
  }
  if (wait >= DAY) {
    const days = Math.floor(wait / DAY);
    const hours = Math.floor((wait % DAY) / HOUR);
    const spoken = sentence(
      t('ride.spokenDays', { count: days }),
      hours > 0 && format.spokenDuration(hours * HOUR)
    );
    return {
      text: t('train.time.in', {
        duration: t('ride.daysHours', { days, hours }),
      }),
      spoken: t('train.time.in', { duration: spoken }),
    };
  }
  return {
    text: t('train.time.in', { duration: format.duration(wait) }),
    spoken: t('train.time.in', { duration: format.spokenDuration(wait) }),
  };
}

/** Whether the station's clock shows another time than the device's. */
export const differsFromDevice = (station: Station, time: number): boolean =>
  wallClock(station, time) !== deviceWallClock(time);
