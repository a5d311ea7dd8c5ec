import moment from 'moment-timezone';
import * as z from 'zod';

import { LIMITS } from '../limits';

export const BLANK = -1;
export const MALFORMED = -2;

const ZERO = 48;
const COLON = 58;

/** Seconds of "5:25:00", "102:00:00" or "10:30"; else BLANK or MALFORMED. */
export function parseTime(text: string): number {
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

/** A whole number below 2³¹, also as "3.0"; else BLANK or MALFORMED. */
export function parseCount(text: string): number {
  if (text === '') return BLANK;
  const value = +text;
  return value >= 0 && (value | 0) === value ? value | 0 : MALFORMED;
}

/** The IANA zone's own spelling, or null if there is no such zone. */
export const knownZone = (name: string): string | null =>
  (/^[A-Za-z]/.test(name) && moment.tz.zone(name)?.name) || null;

/** Text for display, on one line. Fixed-width exports pad with NULs. */
export const oneLine = (text: string): string =>
  text.replace(/[\s\0]+/g, ' ').trim();

/** "4001" from "4001.0", as a column with blanks comes out of a data frame. */
export const withoutPoint = (text: string): string =>
  text.endsWith('.0') ? text.slice(0, -2) : text;

export const displayText = z.string().transform(oneLine);
