import { metresBetween } from '../common/geo';
import type { Station, Timetable } from '../format/timetable';
import type { Snapshot } from '../realtime/live-data';
import { SHORTEST_CHANGE } from '../schedule/transfer-rule';
import { changeTimesAt } from './change-times';
import { shareCity } from './city-stations';
import {
  type Connection,
  endsOfConnection,
  LONGEST_CHANGE,
} from './connection';
import { type ConnectionQuery, findConnections } from './find-connections';
import { findJourneysInParts, type JourneyInParts } from './in-parts';
import { findNearbyConnections, finishOf } from './nearby-connections';

/** Connections in a row. It may begin or end at a nearby station. */
export interface Offer {
  readonly parts: readonly Connection[];
}

/** The way through a station, over the straight one. */
const LONGEST_DETOUR = 1.3;

export const endsOfOffer = ({
  parts,
}: Offer): { from: Station; to: Station } => ({
  from: endsOfConnection(parts[0]!).from,
  to: endsOfConnection(parts.at(-1)!).to,
});

/** Who must cross the city anyway needs no train within it. */
function withoutCityRide(
  query: ConnectionQuery,
  { parts }: JourneyInParts
): Offer {
  const { to } = endsOfConnection(parts[0]);
  const { from } = endsOfConnection(parts[1]);
  if (from === to) return { parts };
  if (shareCity(query.from, from)) return { parts: [parts[1]] };
  return { parts: shareCity(to, query.to) ? [parts[0]] : parts };
}

function nearbyOrInParts(snapshot: Snapshot, query: ConnectionQuery): Offer[] {
  const offered = new Set<string>();
  return [
    ...findNearbyConnections(snapshot, query).map((part) => ({
      parts: [part],
    })),
    ...findJourneysInParts(snapshot, query)
      .unwrapOr([])
      .map((journey) => withoutCityRide(query, journey)),
  ]
    .sort(
      ({ parts: a }, { parts: b }) =>
        finishOf(query, a) - finishOf(query, b) || a.length - b.length
    )
    .filter((offer) => {
      const { from, to } = endsOfOffer(offer);
      const key = `${from.index} ${to.index}`;
      return offer.parts.length > 1 || (!offered.has(key) && offered.add(key));
    });
}

/** Time enough for any change at the station. */
const safeChangeAt = (timetable: Timetable, { index }: Station): number =>
  Math.max(SHORTEST_CHANGE, changeTimesAt(timetable, index)?.longest ?? 0);

function busiestOnTheWay(
  timetable: Timetable,
  { from, to }: ConnectionQuery
): Station | undefined {
  const longest = LONGEST_DETOUR * metresBetween(from, to);
  let busiest: Station | undefined;
  for (const station of timetable.servedStations()) {
    if (
      station.traffic > (busiest?.traffic ?? 0) &&
      metresBetween(from, station) + metresBetween(station, to) <= longest &&
      !shareCity(from, station) &&
      !shareCity(to, station) &&
      safeChangeAt(timetable, station) < LONGEST_CHANGE
    )
      busiest = station;
  }
  return busiest;
}

/** The best way to a busy station, and the best on from there. */
function throughBusiest(snapshot: Snapshot, query: ConnectionQuery): Offer[] {
  const via = busiestOnTheWay(snapshot.timetable, query);
  if (!via) return [];
  const half = (
    side: 'from' | 'to',
    at: number
  ): Offer['parts'] | undefined => {
    const search = { ...query, [side]: via, at, count: 1 };
    const found = findConnections(snapshot, search).unwrapOr([]);
    return found.length > 0
      ? found
      : nearbyOrInParts(snapshot, search).find(
          (offer) => endsOfOffer(offer)[side] === via
        )?.parts;
  };
  const change = safeChangeAt(snapshot.timetable, via);
  let before, after;
  if (query.arriveBy) {
    after = half('from', query.at);
    before = after && half('to', after[0]!.dep - change);
  } else {
    before = half('to', query.at);
    after = before && half('from', before.at(-1)!.arr + change);
  }
  return before && after ? [{ parts: [...before, ...after] }] : [];
}

/**
 * What works where there is no connection: the first to arrive comes first, or
 * with `arriveBy` the last to leave.
 */
export function findOffers(
  snapshot: Snapshot,
  query: ConnectionQuery
): Offer[] {
  const offers = nearbyOrInParts(snapshot, query);
  return offers.length > 0 ? offers : throughBusiest(snapshot, query);
}
