import { err, ok, type Result } from 'neverthrow';

import { DAY } from '../common/clock';
import type { Station } from '../format/timetable';
import type { Snapshot } from '../realtime/live-data';
import { type Connection, connectionOf } from './connection';
import { findJourneys } from './router';

const MOST_OPTIONS = 8;
export const SEARCH_DAYS = 7;

export interface ConnectionQuery {
  readonly from: Station;
  readonly to: Station;
  /** The earliest departure, or with `arriveBy` the latest arrival. */
  readonly at: number;
  readonly arriveBy?: boolean;
  readonly count?: number;
}

const byRank = (a: Connection, b: Connection): number =>
  a.arr - b.arr || a.changes - b.changes || b.dep - a.dep;

/**
 * The options with at most one change that no other beats on departure, arrival
 * and changes, ranked by arrival, changes and duration: the first to arrive, or
 * with `arriveBy` the last to leave.
 */
export function findConnections(
  snapshot: Snapshot,
  { from, to, at, arriveBy = false, count = MOST_OPTIONS }: ConnectionQuery
): Result<Connection[], 'sameStation'> {
  if (from.index === to.index) return err('sameStation');
  const sign = arriveBy ? -1 : 1;
  const start = Math.ceil(sign * at);
  const options = findJourneys(snapshot, {
    near: (arriveBy ? to : from).index,
    far: (arriveBy ? from : to).index,
    window: { sign, from: start, until: start + SEARCH_DAYS * DAY },
    count,
  }).map((segments) => connectionOf(snapshot, segments));
  options.sort(arriveBy ? (a, b) => b.dep - a.dep || byRank(a, b) : byRank);
  return ok(options.slice(0, count).sort(byRank));
}
