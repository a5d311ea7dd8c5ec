import { err, ok, type Result } from 'neverthrow';

import type { Snapshot } from '../realtime/live-data';
import { type Connection, connectionOf } from './connection';
import {
  type ConnectionQuery,
  hasGone,
  routerQueryOf,
} from './find-connections';
import { findJourneys } from './router';

const MOST_JOURNEYS = 3;

export interface JourneyInParts {
  /** The second leaves from where the first ends, or elsewhere in that city. */
  readonly parts: readonly [Connection, Connection];
}

/**
 * Journeys of two connections, so with up to three changes: the first to arrive
 * comes first, or with `arriveBy` the last to leave.
 */
export function findJourneysInParts(
  snapshot: Snapshot,
  query: ConnectionQuery
): Result<JourneyInParts[], 'sameStation'> {
  if (query.from.index === query.to.index) return err('sameStation');
  const search = routerQueryOf({ count: MOST_JOURNEYS, ...query });
  return ok(
    findJourneys(snapshot, { ...search, inParts: true })
      .map(([first, second]): JourneyInParts => ({
        parts: [
          connectionOf(snapshot, first!),
          connectionOf(snapshot, second!),
        ],
      }))
      .filter(({ parts }) => !hasGone(query, parts[0]))
  );
}
