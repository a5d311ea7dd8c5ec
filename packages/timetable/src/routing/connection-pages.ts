import type { Snapshot } from '../realtime/live-data';
import { type Connection, LONGEST_CHANGE } from './connection';
import {
  byRank,
  type ConnectionQuery,
  findConnections,
  MOST_OPTIONS,
  routerQueryOf,
  searchConnections,
} from './find-connections';
import { longestRideIn } from './longest-ride';
import type { RouterQuery } from './router';

/** Enough to fill a page with a train that runs once a week. */
const PAGING_DAYS = 70;

/**
 * The search for what the query's time rules out: the options that leave too
 * early, or with `arriveBy` arrive too late. It runs the other way, from where
 * the last of them can be: any farther out is beaten by one that was `found`.
 */
function otherSideOf(
  snapshot: Snapshot,
  query: ConnectionQuery,
  found: readonly Connection[]
): RouterQuery {
  const { at, arriveBy } = query;
  const { sign, from } = routerQueryOf(query).window;
  const ride = longestRideIn(snapshot);
  const unbeaten = Math.min(
    2 * ride + LONGEST_CHANGE,
    ...found.map(({ dep, arr }) => (arriveBy ? at - dep : arr - at))
  );
  const turned = {
    ...query,
    arriveBy: !arriveBy,
    at: at + sign * Math.max(ride, unbeaten),
  };
  return { ...routerQueryOf(turned, PAGING_DAYS), endsFrom: 1 - from };
}

/**
 * Page 0 is what `findConnections` gives, page 1 the eight options after those
 * and page -1 the eight before. No option is on two pages or between them.
 */
export function connectionPage(
  snapshot: Snapshot,
  query: ConnectionQuery,
  page: number
): Connection[] {
  const found = findConnections(snapshot, query).unwrapOr([]);
  if (page === 0) return found;
  const end = Math.abs(page) * MOST_OPTIONS;
  const goesOn = query.arriveBy ? page < 0 : page > 0;
  const search = goesOn
    ? routerQueryOf(query, PAGING_DAYS)
    : otherSideOf(snapshot, query, found);
  const shown = new Set(found.map(({ id }) => id));
  return searchConnections(snapshot, { ...search, count: end + found.length })
    .filter(({ id }) => !shown.has(id))
    .slice(end - MOST_OPTIONS, end)
    .sort(byRank);
}
