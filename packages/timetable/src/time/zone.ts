import { DAY, HOUR } from '../common/clock';
import type { Day } from './days';

/** A time zone's offsets over the years that a timetable can ask about. */
export interface Zone {
  readonly name: string;
  /** `offsets[i]` holds before `untils[i]`; the last is Infinity. */
  readonly untils: ArrayLike<number>;
  /** Seconds east of UTC. */
  readonly offsets: ArrayLike<number>;
}

/** A station, or anything else that has a clock on its wall. */
interface Zoned {
  readonly zone: Zone;
}

export function offsetAt({ zone }: Zoned, epoch: number): number {
  let i = 0;
  while (zone.untils[i]! <= epoch) i++;
  return zone.offsets[i]!;
}

/** What the place's clock shows, as seconds that read right in UTC. */
export function wallClock(place: Zoned, epoch: number): number {
  return epoch + offsetAt(place, epoch);
}

/** The date at the place. */
export function localDay(place: Zoned, epoch: number): Day {
  return Math.floor(wallClock(place, epoch) / DAY);
}

/**
 * The instant at which the place's clock shows `wall`. A repeated time means
 * the first of the two, and a skipped one moves forward.
 */
export function instantOf(place: Zoned, wall: number): number {
  const before = wall - offsetAt(place, wall - DAY);
  if (wallClock(place, before) === wall) return before;
  const after = wall - offsetAt(place, wall + DAY);
  return wallClock(place, after) === wall ? after : before;
}

/** The instant from which GTFS counts a date's times: noon minus 12 h. */
export function serviceDayStart(place: Zoned, day: Day): number {
  return instantOf(place, day * DAY + 12 * HOUR) - 12 * HOUR;
}

/** The offsets at four times of the year that starts at `epoch`. */
export const seasonalOffsets = (place: Zoned, epoch: number): number[] =>
  [0, 91, 182, 273].map((days) => offsetAt(place, epoch + days * DAY));
