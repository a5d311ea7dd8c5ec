import type { Snapshot } from '../realtime/live-data';
import type { Connection } from './connection';
import type { ConnectionQuery } from './find-connections';
import { findJourneysInParts, type JourneyInParts } from './in-parts';
import { findNearbyConnections } from './nearby-connections';

/** With one part, it begins or ends at a nearby station. */
export type Offer = JourneyInParts | { readonly parts: readonly [Connection] };

/**
 * What works where there is no connection: the first to arrive comes first, or
 * with `arriveBy` the last to leave.
 */
export function findOffers(
  snapshot: Snapshot,
  query: ConnectionQuery
): Offer[] {
  const offers: Offer[] = [
    ...findNearbyConnections(snapshot, query).map((part): Offer => ({
      parts: [part],
    })),
    ...findJourneysInParts(snapshot, query).unwrapOr([]),
  ];
  const endOf = ({ parts }: Offer): number =>
    query.arriveBy ? -parts[0].dep : parts.at(-1)!.arr;
  return offers.sort(
    (a, b) => endOf(a) - endOf(b) || a.parts.length - b.parts.length
  );
}
