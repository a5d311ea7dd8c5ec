import {
  encloses,
  type LatLon,
  type Market,
  type MarketCode,
  MARKETS,
  nearestStations,
  type NearStation,
  squaredGap,
  type Timetable,
} from '@train-timetable-map/timetable';

import OUTLINES from './outlines.json';
import { OVERVIEW, overviewFrame } from './overview-frame';

/** With a station this near, the market serves the user, even across a border. */
const NEAR_METRES = 20_000;

/** How far the coarse outlines may cut off land, in their own units. */
const COAST = 8;

/** Reads an outline's SVG path: each ring is a point, and then steps. */
function ringsOf(path: string): number[][] {
  return path
    .split('z')
    .slice(0, -1)
    .map((text) => {
      const ring = text.match(/-?\d+/g)!.map(Number);
      for (let i = 2; i < ring.length; i++) ring[i]! += ring[i - 2]!;
      return ring.concat(ring.slice(0, 2));
    });
}

/** Zero within the market's land, and Infinity well away from it. */
function metresOutside({ code, bounds }: Market, place: LatLon): number {
  const frame = overviewFrame(bounds);
  const { x, y } = frame.project(place.lon, place.lat);
  if (x < 0 || y < 0 || x > OVERVIEW.width || y > OVERVIEW.height) {
    return Infinity;
  }
  const rings = ringsOf(OUTLINES[code].country);
  if (rings.some((ring) => encloses(ring, x, y))) return 0;
  const gap = Math.sqrt(
    Math.min(...rings.map((ring) => squaredGap(ring, x, y)))
  );
  return gap <= COAST ? gap * frame.metresPerPoint : Infinity;
}

/** By outline, since bounds overlap: Munich lies in Austria's, and Seattle in Canada's. */
export const marketAt = (place: LatLon): MarketCode | undefined =>
  Object.values(MARKETS)
    .map((market) => ({ code: market.code, gap: metresOutside(market, place) }))
    .filter(({ gap }) => gap < Infinity)
    .sort((a, b) => a.gap - b.gap)[0]?.code;

export interface Nearby {
  readonly stations: readonly NearStation[];
  /** The market that the place lies in, where this one's stations are far. */
  readonly offer?: MarketCode;
}

/** Beside an offer, stations beyond a long drive are of no use. */
const FARTHEST_METRES = 300_000;

export function nearbyOf(
  timetable: Timetable,
  market: MarketCode,
  place: LatLon
): Nearby {
  const stations = nearestStations(timetable, place);
  const isNear = stations.some(({ metres }) => metres <= NEAR_METRES);
  const offer = isNear ? undefined : marketAt(place);
  if (!offer || offer === market) return { stations };
  return {
    stations: stations.filter(({ metres }) => metres <= FARTHEST_METRES),
    offer,
  };
}
