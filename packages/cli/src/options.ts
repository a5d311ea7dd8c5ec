import {
  type LatLon,
  MARKET_CODES,
  type MarketCode,
  parseDay,
  parseLatLon,
} from '@train-timetable-map/timetable';
import { InvalidArgumentError } from 'commander';

/** Readers of option values. Each says what a right value looks like. */

export function toMarket(text: string): MarketCode {
  const code = MARKET_CODES.find((known) => known === text.toUpperCase());
  if (code) return code;
  throw new InvalidArgumentError(`Use one of ${MARKET_CODES.join(', ')}.`);
}

const ISO_INSTANT = /^(\d{4}-\d\d-\d\d)T[\d:.]+(Z|[+-]\d\d:?\d\d)$/;

/** Epoch seconds. A time without an offset would be a guess, and is refused. */
export function toInstant(text: string): number {
  const date = ISO_INSTANT.exec(text)?.[1] ?? '';
  const time = Date.parse(text);
  if (parseDay(date) !== null && !Number.isNaN(time)) return time / 1000;
  throw new InvalidArgumentError(
    'Give a date and time with Z or an offset, such as 2027-01-06T17:07:30-05:00.'
  );
}

export function toPlace(text: string): LatLon {
  const place = parseLatLon(text);
  if (place) return place;
  throw new InvalidArgumentError(
    'Give a latitude (-90 to 90) and a longitude (-180 to 180), such as 40.3167,-74.6233.'
  );
}

export function toPort(text: string): number {
  if (/^\d+$/.test(text) && Number(text) <= 65_535) return Number(text);
  throw new InvalidArgumentError('Give a whole number from 0 to 65535.');
}

const MOST_HOURS = 366 * 24;

export function toHours(text: string): number {
  const hours = Number(text);
  if (hours > 0 && hours <= MOST_HOURS) return hours;
  throw new InvalidArgumentError(`Give a number above 0, up to ${MOST_HOURS}.`);
}
