import type { Timetable } from '../format/timetable';
import { withAddedTrains } from './added-trains';
import { isRoute, routeEnds } from './route-ends';
import { searchPlaces, type StationHit, type StationQuery } from './stations';
import { searchTrains, type TrainHit } from './trains';
import { trainsBetween } from './trains-between';

export const SEARCH_KINDS = ['number', 'route', 'station'] as const;
export type SearchKind = (typeof SEARCH_KINDS)[number];

export type Hit = StationHit | { readonly trips: TrainHit };

/** The screen opens on stations, where "Chicago to New York" is typed too. */
function trainsOfRoute(timetable: Timetable, query: StationQuery): TrainHit[] {
  const { text, limit = Infinity } = query;
  const ends = isRoute(timetable, query) && routeEnds(timetable, query);
  if (!ends) return [];
  const hits = trainsBetween(timetable.planned, ...ends, limit);
  return withAddedTrains(timetable, hits, 'route', text).slice(0, limit);
}

export function searchBy(
  timetable: Timetable,
  by: SearchKind,
  query: StationQuery
): Hit[] {
  const trains =
    by === 'station'
      ? trainsOfRoute(timetable, query)
      : searchTrains(timetable, { ...query, by });
  return by === 'station' && trains.length === 0
    ? searchPlaces(timetable, query)
    : trains.map((trips) => ({ trips }));
}
