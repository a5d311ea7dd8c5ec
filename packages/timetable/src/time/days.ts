import { DAY } from '../common/clock';

/** A calendar date, as days since 1970-01-01. */
export type Day = number;

/** A board names the same date in row after row, and `Date` is slow. */
let lastFormatted = { day: NaN, text: '' };

/** "2026-02-11". */
export function formatDay(day: Day): string {
  if (day !== lastFormatted.day) {
    const text = new Date(day * DAY * 1000).toISOString().slice(0, 10);
    lastFormatted = { day, text };
  }
  return lastFormatted.text;
}

/** Reads "2026-02-11" or "20260211"; null if that is no date. */
export function parseDay(text: string): Day | null {
  const match = /^(\d{4})-?(\d\d)-?(\d\d)$/.exec(text);
  if (!match) return null;
  const month = Number(match[2]) - 1;
  const time = Date.UTC(Number(match[1]), month, Number(match[3]));
  return new Date(time).getUTCMonth() === month ? time / (DAY * 1000) : null;
}

/** 0 for Monday to 6 for Sunday. */
export function weekdayOf(day: Day): number {
  return (((day + 3) % 7) + 7) % 7;
}
