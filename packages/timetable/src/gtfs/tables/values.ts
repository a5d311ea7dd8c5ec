import * as z from 'zod';

import { DAY, HOUR } from '../../common/clock';
import { type Day, parseDay } from '../../time/days';
import { LIMITS } from '../limits';

export const BLANK = -1;
export const MALFORMED = -2;

const ZERO = 48;
const COLON = 58;

/** Seconds of "5:25:00", "102:00:00" or "10:30"; else BLANK or MALFORMED. */
function parseClock(text: string): number {
  const length = text.length;
  if (length === 0) return BLANK;
  let at = 0;
  let time = 0;
  for (; at < length; at++) {
    const digit = text.charCodeAt(at) - ZERO;
    if (digit < 0 || digit > 9) break;
    time = time * 10 + digit;
  }
  const left = length - at;
  if (at === 0 || (left !== 6 && left !== 3)) return MALFORMED;
  for (; at < length; at += 3) {
    const tens = text.charCodeAt(at + 1) - ZERO;
    const ones = text.charCodeAt(at + 2) - ZERO;
    if (text.charCodeAt(at) !== COLON) return MALFORMED;
    if (tens < 0 || tens > 5 || ones < 0 || ones > 9) return MALFORMED;
    time = time * 60 + tens * 10 + ones;
  }
  if (left === 3) time *= 60;
  return time > LIMITS.latestTime ? MALFORMED : time;
}

/** What comes before the clock, the clock, and the A or P of AM or PM. */
const SAVED_TIME =
  /^(.{0,12}?)(\d{1,3}:\d\d(?::\d\d)?)(?:[.,]0+)?(?:\s?([ap])\.?\s?m\.?)?$/i;

/**
 * Whole days before a clock: "1 day, ", or a date in January 1900, from which
 * Excel counts. Only as 2 January are 1/2/1900 and 2/1/1900 within a trip.
 */
const SAVED_DAYS = [
  /^(\d+) days?,? $/,
  /^1900-01-(\d\d)[ T]$/,
  /^0?1[-./](\d\d?)[-./]1900,? $/,
  /^(\d\d?)[-./]0?1[-./]1900,? $/,
];

function parseSavedTime(text: string): number {
  const [, before, clock, half] = SAVED_TIME.exec(text) ?? [];
  let time = clock ? parseClock(clock) : MALFORMED;
  if (time < 0 || (half && time >= 13 * HOUR)) return MALFORMED;
  if (half) time = (time % (12 * HOUR)) + (/p/i.test(half) ? 12 * HOUR : 0);
  if (before) {
    const days = SAVED_DAYS.find((form) => form.test(before))?.exec(before);
    if (!days) return MALFORMED;
    time += Number(days[1]) * DAY;
  }
  return time > LIMITS.latestTime ? MALFORMED : time;
}

/** Seconds of a time as GTFS or a spreadsheet has it; else BLANK or MALFORMED. */
export function parseTime(text: string): number {
  const time = parseClock(text);
  return time === MALFORMED ? parseSavedTime(text) : time;
}

/**
 * Excel dates only the times past 24:00, but other programs put 1 January 1900
 * before every time. So the earliest of some times is ambiguous if it is dated.
 */
export const isDatedTime = (text: string): boolean =>
  text.includes('1900') && parseTime(text) >= DAY;

const MIDNIGHT =
  /([ T]0?0:00(:00(\.0+)?)?(Z|\+00:?00)?| 12:00(:00)?\sAM|[.,]0+)$/i;
const YEAR_FIRST = /^(\d{4})[-./](\d\d?)[-./](\d\d?)$/;

/** A date with its year first, with or without a midnight time; else null. */
export function parseDate(text: string): Day | null {
  const date = text.replace(MIDNIGHT, '');
  const parts = YEAR_FIRST.exec(date)?.slice(1);
  return parseDay(parts?.map((part) => part.padStart(2, '0')).join('') ?? date);
}

/** A number with a decimal point or comma; else NaN. */
export function parseDecimal(text: string): number {
  const value = +text;
  if (value) return value;
  return text.trim() === '' ? NaN : +text.replace(',', '.');
}

/** A whole number below 2³¹, also as "3.0" or TRUE; else BLANK or MALFORMED. */
export function parseCount(text: string): number {
  if (text === '') return BLANK;
  const value = +text;
  if (value >= 0 && (value | 0) === value) return value | 0;
  if (/^true$/i.test(text)) return 1;
  if (/^false$/i.test(text)) return 0;
  // With three zeros the comma may set off thousands.
  return /^\d{1,9},00?$/.test(text) ? parseInt(text, 10) : MALFORMED;
}

/** How errors name what a column should hold. */
export const EXPECTED = {
  time: 'a time as HH:MM:SS',
  date: 'a date as YYYYMMDD',
  count: 'a whole number',
  degrees: 'a position in decimal degrees',
} as const;

/** Text for display, on one line. Fixed-width exports pad with NULs. */
export const oneLine = (text: string): string =>
  text.replace(/[\s\0]+/g, ' ').trim();

const SAVED_LABEL = /^(\d+),0$|^(\d)[.,](\d+)E\+(\d+)$/;

/**
 * A train's or platform's number as it was before it was saved as a decimal:
 * "4001" from "4001.0", "4001,0" or "4.001E+03", but not from a rounded form.
 */
export function plainLabel(text: string): string {
  if (text.endsWith('.0')) return text.slice(0, -2);
  const match = SAVED_LABEL.exec(text);
  if (!match) return text;
  const [, whole, first, rest = '', power] = match;
  return whole ?? (rest.length === Number(power) ? first + rest : text);
}

export const displayText = z.string().transform(oneLine);
