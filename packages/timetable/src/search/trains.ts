import type { Timetable } from '../format/timetable';
import { withAddedTrains } from './added-trains';
import { trainsAmong } from './group-trains';
import { isSearchable, match, type MatchQuery } from './match';
import {
  byEnds,
  byNumber,
  byRoute,
  entriesOf,
  textOf,
  type TrainIndex,
} from './train-index';

/** The trips of one train. `currentOrNextRun` picks the run to open. */
export type TrainHit = readonly number[];

export interface TrainQuery {
  readonly by: 'number' | 'route';
  readonly text: string;
  readonly limit?: number;
}

function hitsIn(
  timetable: Timetable,
  index: TrainIndex,
  query: MatchQuery
): TrainHit[] {
  const { entries, finds } = match(index, query);
  const isFound = (trips: readonly number[]): boolean =>
    finds(textOf(index.facets, trips));
  const hits: TrainHit[] = [];
  for (let i = 0; i < entries.length && hits.length < query.limit; i++) {
    const entry = entriesOf(timetable)[entries[i]!]!;
    // The words may belong to a namesake, or to this train on other days.
    for (const trips of (entry.trains ??= trainsAmong(
      timetable,
      entry.trips
    ))) {
      const own = trips.filter((trip) => isFound([trip]));
      if (own.length > 0) hits.push(own);
      else if (isFound(trips)) hits.push(trips);
    }
  }
  return hits.slice(0, query.limit);
}

function searchPlanned(
  timetable: Timetable,
  { by, text, limit = Infinity }: TrainQuery
): TrainHit[] {
  if (by === 'number') {
    const query = { text, limit, keyInText: true };
    return hitsIn(timetable, byNumber(timetable), query);
  }
  const hits = hitsIn(timetable, byRoute(timetable), { text, limit });
  // "RE1" names a line, not a place that starts with "Re".
  return hits.length > 0 || /\d/.test(text)
    ? hits
    : hitsIn(timetable, byEnds(timetable), { text, limit });
}

/**
 * By number: the exact number first, then in counting order. By route: the
 * trains of the routes so named, or failing that, those between such places.
 */
export function searchTrains(
  timetable: Timetable,
  query: TrainQuery
): TrainHit[] {
  const { by, text, limit } = query;
  if (!isSearchable(text)) return [];
  const hits = searchPlanned(timetable.planned, query);
  return withAddedTrains(timetable, hits, by, text).slice(0, limit);
}
