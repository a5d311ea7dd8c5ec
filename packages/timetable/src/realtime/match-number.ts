/** Finds a run whose trip_id has changed since the timetable was downloaded. */
import { HOUR } from '../common/clock';
import { memoize } from '../common/memoize';
import type { Run } from '../format/run';
import type { Timetable } from '../format/timetable';
import { matchCall } from './match-call';
import { distanceByTimes, nearestRun, startingAt } from './match-run';
import { isOtherRoute } from './routes';
import type { TripUpdate } from './trip-updates';

/** A train whose plan is further than this from the update's times is a namesake. */
const LARGEST_DISTANCE = 6 * HOUR;

const DATE = /\d{4}-\d\d-\d\d/g;

/** The train number that an update states, or empty. "S1" is a line, not one. */
export function statedNumber({ properties, vehicle }: TripUpdate): string {
  const name = properties?.shortName || vehicle?.label || '';
  return /\b\d+\b|\d{3,}/.exec(name)?.[0].replace(/^0+/, '') ?? '';
}

/** "1007-6" is how Poland writes a train that runs as 1007 and as 1006. */
function numbersInId(id: string): string[] {
  return id
    .replace(DATE, '')
    .replace(/(\d+)(\d)[-/](\d)(?!\d)/, '$1$2 $1$3')
    .split(/[^A-Za-z\d]/)
    .filter((part) => /^\d{3,}$/.test(part));
}

/** One trip_id of each trip, as a text. */
const sourceIdsOf = memoize(({ columns, tripCount }: Timetable) => {
  const { sourceId, sourceTrip, sourceTrips } = columns;
  const ids = new Uint32Array(tripCount);
  for (let at = 0, source = 0; at < sourceTrip.length; at++) {
    if (at === sourceTrips[source + 1]) source++;
    ids[sourceTrip[at]!] = sourceId[source]!;
  }
  return ids;
});

const tripsNumbered = (timetable: Timetable, number: string): number[] =>
  [
    ...timetable.tripsOfTrain(number),
    ...timetable.tripsOfLongerIds(number),
  ].filter((trip) => timetable.columns.tripNumber[trip]);

/** Digits in an id count as the number only where the planned id has them too. */
function candidatesFor(timetable: Timetable, update: TripUpdate): number[] {
  const stated = statedNumber(update);
  const trips = stated ? tripsNumbered(timetable, stated) : [];
  if (trips.length > 0) return trips;
  return [...new Set(numbersInId(update.tripId ?? ''))].flatMap((number) =>
    tripsNumbered(timetable, number).filter((trip) =>
      numbersInId(timetable.text(sourceIdsOf(timetable)[trip]!)).includes(
        number
      )
    )
  );
}

/**
 * The run of the update's number and date that makes most of its stops, and is
 * nearest to its times. Undefined if two fit equally well.
 */
export function matchByNumber(
  timetable: Timetable,
  update: TripUpdate,
  timestamp: number
): Run | undefined {
  const { routeId, startTime, stops } = update;
  if (isOtherRoute(timetable, routeId)) return undefined;
  const [best, second] = startingAt(
    timetable,
    candidatesFor(timetable, update),
    startTime
  )
    .flatMap((trip) => nearestRun(timetable, [trip], update, timestamp) ?? [])
    .map((run) => ({
      run,
      made: stops.filter((stop) => matchCall(timetable, run.trip, stop, 0) >= 0)
        .length,
      distance: distanceByTimes(timetable, run, update) ?? 0,
    }))
    .filter(
      ({ made, distance }) =>
        made * 2 >= stops.length && distance <= LARGEST_DISTANCE
    )
    .sort((a, b) => b.made - a.made || a.distance - b.distance);
  const isTie =
    best?.made === second?.made && best?.distance === second?.distance;
  return isTie ? undefined : best?.run;
}
