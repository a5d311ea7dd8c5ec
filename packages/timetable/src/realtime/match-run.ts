import { DAY, HOUR, MINUTE } from '../common/clock';
import { endOf, plannedAt, type Run } from '../format/run';
import type { Timetable } from '../format/timetable';
import { parseDay } from '../time/days';
import { matchCall, stopNamed } from './match-call';
import type { TripUpdate } from './trip-updates';

/**
 * The part of an id that names a train in every edition of its timetable.
 * SNCF: operator, number and mode. NMBS/SNCB: all but the date at its end.
 */
const ID_STEM = /^OCE[A-Z]{2}\d+[FR]|^.*::\d+:\d+:\d+:\d+:(?=\d{8})/;

/** An update without a date is not about a run further off than this. */
const NEAREST_RUN_LIMIT = 18 * HOUR;

/** The trips whose ids lie in [first, end). */
function tripsBetween(
  timetable: Timetable,
  first: string,
  end: string
): number[] {
  const { sourceId, sourceTrips, sourceTrip } = timetable.columns;
  return Array.from(
    sourceTrip.subarray(
      sourceTrips[timetable.seek(sourceId, first)],
      sourceTrips[timetable.seek(sourceId, end)]
    )
  );
}

/**
 * Whether the update's stops are all elsewhere, as when a publisher has given
 * the id to another train since the timetable was downloaded.
 */
function isElsewhere(
  timetable: Timetable,
  trip: number,
  { stops }: TripUpdate
): boolean {
  let elsewhere = 0;
  for (const stop of stops) {
    if (stopNamed(timetable, stop.stopId) < 0) continue;
    if (matchCall(timetable, trip, stop, 0) >= 0) return false;
    elsewhere++;
  }
  return elsewhere > 0;
}

/** A start_time in seconds; NaN if there is none. */
export function parseStartTime(text = ''): number {
  const [hours = NaN, minutes = 0, seconds = 0] = text
    .split(':')
    .map(parseFloat);
  return hours * HOUR + minutes * MINUTE + seconds;
}

/** Trips from frequencies.txt share an id, and differ in their start time. */
export function startingAt(
  timetable: Timetable,
  trips: number[],
  startTime: string | undefined
): number[] {
  if (trips.length < 2) return trips;
  const start = parseStartTime(startTime);
  const exact = trips.filter((t) => timetable.columns.tripStart[t] === start);
  return exact.length > 0 ? exact : trips;
}

/**
 * How far the run's plan is from the first time that the update gives, which
 * tells apart the runs of a train that takes days. Undefined if it gives none.
 */
export function distanceByTimes(
  timetable: Timetable,
  run: Run,
  { stops }: TripUpdate
): number | undefined {
  for (const stop of stops) {
    const event = stop.arrival?.time ? stop.arrival : stop.departure;
    const call = event?.time ? matchCall(timetable, run.trip, stop, 0) : -1;
    if (call < 0) continue;
    const planned = event!.time! - (event!.delay ?? 0);
    return Math.abs(planned - plannedAt(timetable, run, call * 2));
  }
  return undefined;
}

export function nearestRun(
  timetable: Timetable,
  named: number[],
  update: TripUpdate,
  timestamp: number
): Run | undefined {
  const trips = startingAt(
    timetable,
    named.filter((trip) => !isElsewhere(timetable, trip, update)),
    update.startTime
  );
  const date = parseDay(update.startDate ?? '');
  const [firstDay, lastDay] =
    date === null
      ? timetable.serviceDays(
          timestamp - NEAREST_RUN_LIMIT,
          timestamp + NEAREST_RUN_LIMIT
        )
      : [date - 1, date];
  let nearest: Run | undefined;
  let least = Infinity;
  for (let day = firstDay; day <= lastDay; day++) {
    for (const trip of trips) {
      if (!timetable.runsOn(trip, day)) continue;
      const run = { trip, day };
      const byTimes = distanceByTimes(timetable, run, update);
      const start = timetable.startOf(trip, day);
      const distance =
        byTimes ??
        Math.max(0, start - timestamp, timestamp - endOf(timetable, run));
      // Some date a train that starts after midnight by the calendar, not by
      // its service. Only the update's own times can show that.
      const fits =
        date === null
          ? distance < NEAREST_RUN_LIMIT
          : day === date ||
            (timetable.columns.tripStart[trip]! >= DAY &&
              (byTimes ?? Infinity) < NEAREST_RUN_LIMIT);
      if (fits && distance < least) [nearest, least] = [run, distance];
    }
  }
  return nearest;
}

export function tripsWithId(timetable: Timetable, id = ''): number[] {
  return tripsBetween(timetable, id.trim(), `${id.trim()}\0`);
}

/** The trips whose ids differ from this one only by edition. */
export function tripsWithStem(timetable: Timetable, id = ''): number[] {
  const stem = ID_STEM.exec(id.trim())?.[0];
  return stem ? tripsBetween(timetable, stem, `${stem}\uffff`) : [];
}

/** The run that an update's trip_id names: that of its date, else the nearest. */
export function matchRun(
  timetable: Timetable,
  update: TripUpdate,
  timestamp: number
): Run | undefined {
  const among = (trips: number[]): Run | undefined =>
    trips.length === 0
      ? undefined
      : nearestRun(timetable, trips, update, timestamp);
  return (
    among(tripsWithId(timetable, update.tripId)) ??
    among(tripsWithStem(timetable, update.tripId))
  );
}
