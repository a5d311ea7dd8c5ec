import { HOUR, MINUTE } from '@/core/clock';

import { parseDay } from '../days';
import type { Timetable } from '../packed/timetable';
import { endOf, plannedAt, type Run } from '../runs/run';
import { matchCall } from './match-call';
import type { TripUpdate } from './trip-updates';

/** SNCF names some trips by the start of their id: operator, number, mode. */
const SNCF_PREFIX = /^OCE[A-Z]{2}\d+[FR]/;

/** An update without a date is not about a run further off than this. */
const NEAREST_RUN_LIMIT = 18 * HOUR;

function tripsNamed(timetable: Timetable, id: string): number[] {
  const { sourceId, sourceTrips, sourceTrip } = timetable.columns;
  let first = timetable.lookUp(sourceId, id);
  let end = first + 1;
  if (first < 0) {
    const prefix = SNCF_PREFIX.exec(id)?.[0];
    if (!prefix) return [];
    first = timetable.seek(sourceId, prefix);
    end = timetable.seek(sourceId, `${prefix}\uffff`);
  }
  return Array.from(sourceTrip.subarray(sourceTrips[first], sourceTrips[end]));
}

/** Trips from frequencies.txt share an id, and differ in their start time. */
function startingAt(
  timetable: Timetable,
  trips: number[],
  startTime = ''
): number[] {
  const [hours = NaN, minutes = 0, seconds = 0] = startTime
    .split(':')
    .map(parseFloat);
  const start = hours * HOUR + minutes * MINUTE + seconds;
  const exact = trips.filter((t) => timetable.columns.tripStart[t] === start);
  return exact.length > 0 ? exact : trips;
}

/**
 * How far the run's plan is from the first time that the update gives, which
 * tells apart the runs of a train that takes days; else from `timestamp`.
 */
function distanceInTime(
  timetable: Timetable,
  run: Run,
  update: TripUpdate,
  timestamp: number
): number {
  for (const stop of update.stops) {
    const time = stop.arrival?.time ?? stop.departure?.time;
    const call = time ? matchCall(timetable, run.trip, stop, 0) : -1;
    if (call >= 0) return Math.abs(time! - plannedAt(timetable, run, call * 2));
  }
  const start = timetable.startOf(run.trip, run.day);
  return Math.max(0, start - timestamp, timestamp - endOf(timetable, run));
}

/** The run that an update is about: that of its date, else the nearest. */
export function matchRun(
  timetable: Timetable,
  update: TripUpdate,
  timestamp: number
): Run | undefined {
  const named = tripsNamed(timetable, update.tripId?.trim() ?? '');
  const trips =
    named.length > 1 ? startingAt(timetable, named, update.startTime) : named;
  if (trips.length === 0) return undefined;

  const date = parseDay(update.startDate ?? '');
  const [firstDay, lastDay] =
    date === null
      ? timetable.serviceDays(
          timestamp - NEAREST_RUN_LIMIT,
          timestamp + NEAREST_RUN_LIMIT
        )
      : [date, date];
  let nearest: Run | undefined;
  let least = date === null ? NEAREST_RUN_LIMIT : Infinity;
  for (let day = firstDay; day <= lastDay; day++) {
    for (const trip of trips) {
      if (!timetable.runsOn(trip, day)) continue;
      const run = { trip, day };
      const distance = distanceInTime(timetable, run, update, timestamp);
      if (distance < least) [nearest, least] = [run, distance];
    }
  }
  return nearest;
}
