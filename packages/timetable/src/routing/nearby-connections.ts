import { metresBetween } from '../common/geo';
import type { Station } from '../format/timetable';
import type { Snapshot } from '../realtime/live-data';
import type { Connection } from './connection';
import { type ConnectionQuery, findConnections } from './find-connections';

const NEARBY_METRES = 30_000;

/** At each end this many of the nearest stations are tried, and of the busiest. */
const TRIED = 4;
const OFFERS_PER_END = 2;

/** Stations to try in place of `station`, nearest first. */
function substitutesFor(
  all: readonly Station[],
  station: Station,
  radius: number
): Station[] {
  const metresTo = (other: Station): number => metresBetween(station, other);
  const around = all
    .filter((other) => other !== station && metresTo(other) <= radius)
    .sort((a, b) => metresTo(a) - metresTo(b));
  const busiest = [...around]
    .sort((a, b) => b.traffic - a.traffic)
    .slice(0, TRIED);
  return around.filter((other, i) => i < TRIED || busiest.includes(other));
}

/**
 * The best connection from each of a few stations near the origin, and to a few
 * near the destination. Only if there is none are both ends replaced.
 */
export function findNearbyConnections(
  snapshot: Snapshot,
  query: ConnectionQuery
): Connection[] {
  const all = snapshot.timetable.servedStations();
  // The train must still cover the greater part of the way.
  const radius = Math.min(
    NEARBY_METRES,
    metresBetween(query.from, query.to) / 3
  );
  const origins = substitutesFor(all, query.from, radius);
  const destinations = substitutesFor(all, query.to, radius);
  function firstOf(
    ends: readonly Partial<ConnectionQuery>[],
    count: number
  ): Connection[] {
    const found: Connection[] = [];
    for (const end of ends) {
      if (found.length === count) break;
      const search = { ...query, ...end, count: 1 };
      found.push(...findConnections(snapshot, search).unwrapOr([]));
    }
    return found;
  }
  const offers = [
    origins.map((from) => ({ from })),
    destinations.map((to) => ({ to })),
  ].flatMap((ends) => firstOf(ends, OFFERS_PER_END));
  if (offers.length > 0) return offers;
  return firstOf(
    origins.flatMap((from) => destinations.map((to) => ({ from, to }))),
    1
  );
}
