import type { Pacer } from '../common/pacer';
import type { Timetable } from '../format/timetable';
import { MARKET_CODES, type MarketCode } from '../markets/market';
import { MARKETS } from '../markets/markets';
import { LOAD_TOWNS } from './load-towns';
import { routeNamesOf } from './route-names';
import { stationIndexOf } from './station-index';
import { type TownIndex, townIndexOf } from './towns';
import {
  byCategory,
  byEnds,
  byNumber,
  byRoute,
  trainListOf,
} from './train-index';

/** For plain GTFS: the smallest of the markets that hold most of its stations. */
function marketAround(timetable: Timetable): MarketCode | undefined {
  const stations = timetable.servedStations();
  return MARKET_CODES.map((code) => {
    const [west, south, east, north] = MARKETS[code].bounds;
    const inside = stations.filter(
      ({ lat, lon }) => lon > west && lon < east && lat > south && lat < north
    );
    return {
      code,
      count: inside.length,
      area: (east - west) * (north - south),
    };
  })
    .filter(({ count }) => count > 0)
    .sort((a, b) => b.count - a.count)
    .filter(({ count }, _, [most]) => count >= 0.8 * most!.count)
    .sort((a, b) => a.area - b.area)[0]?.code;
}

/**
 * Indexes the stations in slices, so that the first keystroke need not, and
 * gives the country's towns. Rejects if they cannot be loaded.
 */
export async function prepareStationSearch(
  { planned }: Timetable,
  pacer: Pacer
): Promise<TownIndex | undefined> {
  await stationIndexOf.paced(planned, pacer);
  await routeNamesOf.paced(planned, pacer);
  const market = planned.report.market ?? marketAround(planned);
  if (!market) return undefined;
  return townIndexOf.paced((await LOAD_TOWNS[market]()).default, pacer);
}

const TRAIN_INDEXES = {
  number: [trainListOf, byNumber, byCategory],
  route: [stationIndexOf, trainListOf, byRoute, byCategory, byEnds],
};

/** Indexes the trains in slices. A search does at once what it still lacks. */
export async function prepareTrainSearch(
  { planned }: Timetable,
  by: 'number' | 'route',
  pacer: Pacer
): Promise<void> {
  for (const index of TRAIN_INDEXES[by]) await index.paced(planned, pacer);
}
