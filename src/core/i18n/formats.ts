import { DAY, HOUR, MINUTE, weekdayOf } from '@train-timetable-map/timetable';

import { type Language, MESSAGES } from '@/locales';

import type { Translate } from './translator';

/**
 * `wall` is a wall-clock reading in seconds: an epoch plus its zone's offset,
 * read as UTC. So no formatter needs to know about zones.
 */
export interface Formats {
  readonly hour12: boolean;
  /** "9:05 PM" or "21:05". */
  readonly time: (wall: number) => string;
  /** `time` in two parts, "9:05" and "PM"; the second is empty in 24 hours. */
  readonly timeParts: (wall: number) => readonly [string, string];
  /** "Wednesday". */
  readonly weekday: (wall: number) => string;
  /** "Wed". */
  readonly weekdayShort: (wall: number) => string;
  /** "Wed, Jan 6". */
  readonly date: (wall: number) => string;
  /** "Jan 6, 2027". */
  readonly dateWithYear: (wall: number) => string;
  /** "January 2027". */
  readonly month: (wall: number) => string;
  /** "Today", "Tomorrow" or "Yesterday", else as `date`, with any other year. */
  readonly day: (wall: number, wallNow: number) => string;
  /** "Today · Wed, Jan 6", or further off "Friday, Jan 8", with any other year. */
  readonly dayHeading: (wall: number, wallNow: number) => string;
  /** "1 h 5 min", to the nearest minute. */
  readonly duration: (seconds: number) => string;
  /** "1 hour 5 minutes", for screen readers. */
  readonly spokenDuration: (seconds: number) => string;
  /** "A, B and C". */
  readonly list: (items: readonly string[]) => string;
  /** "1,234.5". */
  readonly number: (value: number, decimals?: number) => string;
}

type DateForm = 'short' | 'long' | 'withYear';
type DatePart = 'weekday' | 'month';

const NEAR_DAYS = ['yesterday', 'today', 'tomorrow'] as const;

export const twoDigits = (value: number): string =>
  value < 10 ? `0${value}` : `${value}`;

/** Most languages write months and weekdays small, except to begin a heading. */
const capitalised = (text: string): string =>
  text.charAt(0).toUpperCase() + text.slice(1);

const dayOf = (wall: number): number => Math.floor(wall / DAY);

const yearOf = (wall: number): number => new Date(wall * 1000).getUTCFullYear();

function hoursAndMinutes(seconds: number): readonly [number, number] {
  const minutes = Math.round(seconds / MINUTE);
  return [Math.floor(minutes / 60), minutes % 60];
}

export function createFormats(
  language: Language,
  t: Translate,
  hour12: boolean
): Formats {
  const names = MESSAGES[language]().common.date;
  const tag = language === 'pt' ? 'pt-PT' : language;
  // Made at first use, since on a phone each calls into the system.
  const dateFormats: Partial<Record<DatePart, Intl.DateTimeFormat>> = {};
  const numberFormats: Intl.NumberFormat[] = [];

  function fullName(part: DatePart, wall: number): string {
    dateFormats[part] ??= new Intl.DateTimeFormat(tag, {
      [part]: 'long',
      timeZone: 'UTC',
    });
    return dateFormats[part].format(wall * 1000);
  }

  function timeParts(wall: number): readonly [string, string] {
    const seconds = wall - dayOf(wall) * DAY;
    const hour = Math.floor(seconds / HOUR);
    const minute = twoDigits(Math.floor(seconds / MINUTE) % 60);
    return hour12
      ? [`${hour % 12 || 12}:${minute}`, hour < 12 ? names.am : names.pm]
      : [`${twoDigits(hour)}:${minute}`, ''];
  }

  function number(value: number, decimals = 0): string {
    numberFormats[decimals] ??= new Intl.NumberFormat(tag, {
      minimumFractionDigits: decimals,
      maximumFractionDigits: decimals,
      useGrouping: true,
    });
    // Rounded here, so that halves go the same way on every system.
    return numberFormats[decimals].format(Number(value.toFixed(decimals)));
  }

  const weekdayShort = (wall: number): string =>
    names.weekdaysShort[weekdayOf(dayOf(wall))]!;

  function dateIn(form: DateForm, wall: number): string {
    const date = new Date(wall * 1000);
    const values = {
      weekday: form === 'long' ? fullName('weekday', wall) : weekdayShort(wall),
      day: date.getUTCDate(),
      month: names.monthsShort[date.getUTCMonth()]!,
      year: date.getUTCFullYear(),
    };
    return t(`common.date.${form}`, values);
  }

  function farDay(form: DateForm, wall: number, wallNow: number): string {
    const [date, year] = [dateIn(form, wall), yearOf(wall)];
    return year === yearOf(wallNow)
      ? date
      : t('common.date.inYear', { date, year });
  }

  function nearDay(wall: number, wallNow: number): string | undefined {
    const key = NEAR_DAYS[dayOf(wall) - dayOf(wallNow) + 1];
    return key && names[key];
  }

  return {
    hour12,
    timeParts,
    time(wall) {
      const [digits, half] = timeParts(wall);
      return half ? `${digits} ${half}` : digits;
    },
    weekday: (wall) => fullName('weekday', wall),
    weekdayShort,
    date: (wall) => dateIn('short', wall),
    dateWithYear: (wall) => dateIn('withYear', wall),
    month: (wall) => `${capitalised(fullName('month', wall))} ${yearOf(wall)}`,
    day: (wall, wallNow) =>
      nearDay(wall, wallNow) ?? farDay('short', wall, wallNow),
    dayHeading(wall, wallNow) {
      const near = nearDay(wall, wallNow);
      return near
        ? `${near} · ${dateIn('short', wall)}`
        : capitalised(farDay('long', wall, wallNow));
    },
    duration(seconds) {
      const [hours, minutes] = hoursAndMinutes(seconds);
      if (hours === 0) return t('common.duration.minutes', { minutes });
      if (minutes === 0) return t('common.duration.hours', { hours });
      return t('common.duration.hoursMinutes', { hours, minutes });
    },
    spokenDuration(seconds) {
      const [hours, minutes] = hoursAndMinutes(seconds);
      const rest = t('common.duration.spokenMinutes', { count: minutes });
      if (hours === 0) return rest;
      const whole = t('common.duration.spokenHours', { count: hours });
      return minutes === 0 ? whole : `${whole} ${rest}`;
    },
    list(items) {
      if (items.length < 2) return items[0] ?? '';
      const others = items.slice(0, -1).join(', ');
      return t('common.list.last', { others, last: items[items.length - 1]! });
    },
    number,
  };
}
