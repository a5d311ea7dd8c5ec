import type { Connection, MarketCode } from '@train-timetable-map/timetable';

import { withQuery } from '@/features/timetable/domain';

import type { Direction } from './saved-routes';

/** "/connections?market=US&from=BOS&to=DEN". */
export const searchPath = (route: Direction): `/connections?${string}` =>
  withQuery('/connections', {
    market: route.marketCode,
    from: route.fromStationId,
    to: route.toStationId,
  });

export const detailsPath = (
  market: MarketCode,
  { id }: Connection
): `/connection?${string}` => withQuery('/connection', { market, id });
