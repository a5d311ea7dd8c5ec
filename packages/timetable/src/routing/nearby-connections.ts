import { MINUTE } from '../common/clock';
import { metresBetween } from '../common/geo';
import type { Station } from '../format/timetable';
import { nearestStations } from '../queries/nearest-stations';
import type { Snapshot } from '../realtime/live-data';
import { type Connection, endsOfConnection } from './connection';
import { type ConnectionQuery, findConnections } from './find-connections';

const NEARBY_METRES = 30_000;
const MOST_NEARBY = 40;

/** This many of the nearest stations are tried, and of the busiest. */
const TRIED = { oneEnd: 4, bothEnds: 2 };

/** Time to get to a nearby station: a quarter of an hour, and 30 km/h. */
const timeBetween = (a: Station, b: Station): number =>
  a === b ? 0 : Math.round(15 + metresBetween(a, b) / 500) * MINUTE;

/**
 * When the traveller is at the station that was asked for; with `arriveBy`,
 * minus the time to set out. Less is better.
 */
export function finishOf(
  query: ConnectionQuery,
  parts: readonly Connection[]
): number {
  const [first, last] = [parts[0]!, parts.at(-1)!];
  return query.arriveBy
    ? timeBetween(query.from, endsOfConnection(first).from) - first.dep
    : last.arr + timeBetween(endsOfConnection(last).to, query.to);
}

function nearestAndBusiest(around: Station[], count: number): Station[] {
  const busiest = [...around]
    .sort((a, b) => b.traffic - a.traffic)
    .slice(0, count);
  return around.filter((other, i) => i < count || busiest.includes(other));
}

/**
 * The best connection from the nearest station to the origin that has one, and
 * from the next if that is better; likewise at the destination. Only if there
 * is none are both ends replaced.
 */
export function findNearbyConnections(
  snapshot: Snapshot,
  query: ConnectionQuery
): Connection[] {
  // The train must still cover the greater part of the way.
  const radius = Math.min(
    NEARBY_METRES,
    metresBetween(query.from, query.to) / 3
  );
  const around = (end: Station): Station[] =>
    nearestStations(snapshot.timetable, end, MOST_NEARBY, radius)
      .map(({ station }) => station)
      .filter((station) => station !== end);
  const [origins, destinations] = [around(query.from), around(query.to)];

  function bestOf(starts: Station[], ends: Station[]): Connection[] {
    let nearest: Connection | undefined;
    for (const from of starts) {
      for (const to of ends) {
        const lead = timeBetween(query.from, from);
        const [found] = findConnections(snapshot, {
          ...query,
          from,
          to,
          at: query.at + (query.arriveBy ? -timeBetween(to, query.to) : lead),
          notBefore: (query.notBefore ?? -Infinity) + lead,
          count: 1,
        }).unwrapOr([]);
        if (found && nearest) {
          return finishOf(query, [found]) < finishOf(query, [nearest])
            ? [nearest, found]
            : [nearest];
        }
        nearest ??= found;
      }
    }
    return nearest ? [nearest] : [];
  }
  const offers = [
    ...bestOf(nearestAndBusiest(origins, TRIED.oneEnd), [query.to]),
    ...bestOf([query.from], nearestAndBusiest(destinations, TRIED.oneEnd)),
  ];
  if (offers.length > 0) return offers;
  return bestOf(
    nearestAndBusiest(origins, TRIED.bothEnds),
    nearestAndBusiest(destinations, TRIED.bothEnds)
  );
}
