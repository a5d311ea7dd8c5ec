import type { BoardKind, MarketCode } from '@train-timetable-map/timetable';

import { type RideName, rideQuery } from './ride-name';

/**
 * The app's links. Ids come from feeds and may hold any character, so they go
 * in the query, where a router gives none of them a meaning.
 */

export const withQuery = <Path extends string>(
  path: Path,
  values: Record<string, string | undefined>
): `${Path}?${string}` =>
  `${path}?${Object.entries(values)
    .flatMap(([name, value]) =>
      value === undefined ? [] : `${name}=${encodeURIComponent(value)}`
    )
    .join('&')}`;

/** "/train?market=US&id=48&date=2026-02-11", or "…&from=CHI&dep=1770867000". */
export function runPath(
  market: MarketCode,
  ride: RideName
): `/train?${string}` {
  return withQuery('/train', {
    market,
    id: ride.trainId,
    date: ride.serviceDate,
    ...rideQuery(ride),
  });
}

/** What a board opens at, in place of the next departures. */
export interface BoardStart {
  readonly kind: BoardKind;
  readonly at: number;
}

/** "/station?market=US&id=NYP", or "…&kind=arrivals&at=1770832800". */
export function stationPath(
  market: MarketCode,
  stationId: string,
  start?: BoardStart
): `/station?${string}` {
  const time = start && { kind: start.kind, at: `${start.at}` };
  return withQuery('/station', { market, id: stationId, ...time });
}

/** "/map?market=US&station=NYP", or "…&train=48&date=2026-02-11". */
export function mapPath(
  market: MarketCode,
  on: { readonly train: RideName } | { readonly station: string }
): `/map?${string}` {
  return withQuery(
    '/map',
    'train' in on
      ? {
          market,
          train: on.train.trainId,
          date: on.train.serviceDate,
          ...rideQuery(on.train),
        }
      : { market, station: on.station }
  );
}
