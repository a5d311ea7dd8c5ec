import {
  DAY,
  instantOf,
  localDay,
  type Market,
  MINUTE,
  type Station,
  type Timetable,
  wallClock,
} from '@train-timetable-map/timetable';

/** The slider's step, in seconds. */
export const TIME_STEP = 5 * MINUTE;

/** A station whose clock the map shows: in the market's main zone, if any is. */
export function clockStation(
  timetable: Timetable,
  { defaultTz }: Market
): Station {
  for (let index = 0; index < timetable.stationCount; index++) {
    const station = timetable.station(index);
    if (station.tz === defaultTz) return station;
  }
  return timetable.station(0);
}

export interface ShownDay {
  /** Midnight, in epoch seconds. */
  readonly start: number;
  /** In seconds: 23 or 25 hours when the clocks change. */
  readonly length: number;
}

export function dayAround(place: Station, at: number): ShownDay {
  const midnight = localDay(place, at) * DAY;
  const start = instantOf(place, midnight);
  return { start, length: instantOf(place, midnight + DAY) - start };
}

/** The same time on the next or previous day; null if that leaves the timetable. */
export function onAdjacentDay(
  timetable: Timetable,
  place: Station,
  at: number,
  days: 1 | -1
): number | null {
  const day = localDay(place, at) + days;
  const isOutside =
    days > 0 ? day > timetable.lastDay : day < timetable.firstFullDay;
  return isOutside ? null : instantOf(place, wallClock(place, at) + days * DAY);
}

/** Where playback begins: at the time shown, unless that is not in the timetable. */
export const playbackStart = (
  { startsAt, endsAt }: Timetable,
  at: number
): number => (at < startsAt || at >= endsAt ? startsAt : at);
