import { err, ok, type Result } from 'neverthrow';

import { DAY } from '../common/clock';
import type { Station } from '../format/timetable';
import type { Snapshot } from '../realtime/live-data';
import { type Connection, connectionOf } from './connection';
import { findJourneys, type RouterQuery } from './router';

export const MOST_OPTIONS = 8;
export const SEARCH_DAYS = 7;

export interface ConnectionQuery {
  readonly from: Station;
  readonly to: Station;
  /** The earliest departure, or with `arriveBy` the latest arrival. */
  readonly at: number;
  readonly arriveBy?: boolean;
  /** With `arriveBy`, leaves out what departs before this. */
  readonly notBefore?: number;
  readonly count?: number;
}

export const byRank = (a: Connection, b: Connection): number =>
  a.arr - b.arr || a.changes - b.changes || b.dep - a.dep;

export const hasGone = (
  { arriveBy, notBefore = -Infinity }: ConnectionQuery,
  { dep }: Connection
): boolean => !!arriveBy && dep < notBefore;

export function routerQueryOf(
  { from, to, at, arriveBy, count = MOST_OPTIONS }: ConnectionQuery,
  days = SEARCH_DAYS
): RouterQuery {
  const sign = arriveBy ? -1 : 1;
  const start = Math.ceil(sign * at);
  return {
    near: (arriveBy ? to : from).index,
    far: (arriveBy ? from : to).index,
    window: { sign, from: start, until: start + days * DAY },
    count,
  };
}

/** In the search's own order: the first to arrive, or the last to leave. */
export function searchConnections(
  snapshot: Snapshot,
  query: RouterQuery
): Connection[] {
  if (query.near === query.far) return [];
  return findJourneys(snapshot, query)
    .map(([segments]) => connectionOf(snapshot, segments!))
    .sort(
      query.window.sign > 0 ? byRank : (a, b) => b.dep - a.dep || byRank(a, b)
    );
}

/**
 * The direct trains, and the options with one change that no other beats on
 * departure, arrival and changes. They are ranked by arrival, changes and
 * duration: the first to arrive, or with `arriveBy` the last to leave.
 */
export function findConnections(
  snapshot: Snapshot,
  query: ConnectionQuery
): Result<Connection[], 'sameStation'> {
  if (query.from.index === query.to.index) return err('sameStation');
  const search = routerQueryOf(query);
  return ok(
    searchConnections(snapshot, search)
      .slice(0, search.count)
      .filter((option) => !hasGone(query, option))
      .sort(byRank)
  );
}

/** Of the same options, the first to leave, in that order. */
export function nextDepartures(
  snapshot: Snapshot,
  query: Omit<ConnectionQuery, 'arriveBy' | 'notBefore'>
): Connection[] {
  const search = { ...routerQueryOf(query), awaitsOvertaken: true };
  return searchConnections(snapshot, search)
    .sort((a, b) => a.dep - b.dep || byRank(a, b))
    .slice(0, search.count);
}
