import { DAY, HOUR, MINUTE } from '@train-timetable-map/timetable';

import { twoDigits } from '../../i18n/formats';

/** A time of day as it is typed. */
interface TimeEntry {
  readonly hour: string;
  readonly minute: string;
  /** Null on a 24-hour clock. */
  readonly half: 'am' | 'pm' | null;
}

export interface Range {
  readonly min: number;
  readonly max: number;
}

export const MINUTES: Range = { min: 0, max: 59 };

export const hoursOf = ({ half }: TimeEntry): Range =>
  half ? { min: 1, max: 12 } : { min: 0, max: 23 };

export function isWithin(text: string, { min, max }: Range): boolean {
  return /^\d{1,2}$/.test(text) && Number(text) >= min && Number(text) <= max;
}

export function entryOf(wall: number, hour12: boolean): TimeEntry {
  const hour = Math.floor((wall % DAY) / HOUR);
  const minute = twoDigits(Math.floor((wall % HOUR) / MINUTE));
  return hour12
    ? { hour: `${hour % 12 || 12}`, minute, half: hour < 12 ? 'am' : 'pm' }
    : { hour: twoDigits(hour), minute, half: null };
}

/** Seconds since midnight; null while the entry is no time. */
export function secondsOf(entry: TimeEntry): number | null {
  if (!isWithin(entry.hour, hoursOf(entry))) return null;
  if (!isWithin(entry.minute, MINUTES)) return null;
  const typed = Number(entry.hour);
  const hour = entry.half
    ? (typed % 12) + (entry.half === 'pm' ? 12 : 0)
    : typed;
  return hour * HOUR + Number(entry.minute) * MINUTE;
}
