import type { LineString, Polygon } from 'geojson';

import { LAST_TILE_ZOOM } from '@/features/map/basemap/tile-schema';

import { readRailways } from '../sources/natural-earth';
import { readOsmLand } from '../sources/osm-land';
import { type OsmWater, squareKilometres } from '../sources/osm-water';
import { boundsOf, isDetailed, worldPixel } from './coverage';
import { undrawnRivers, withAlpineLakes } from './inland-water';
import { type MapFeature, mapFeature, type SourceLayer } from './layer';
import { rankedFeatures } from './ranked-features';
import { shoreCutter } from './shores';

/** Below this zoom Natural Earth's water is fine enough everywhere. */
const FIRST_OSM_ZOOM = 5;
const SMALLEST_PIECE_PIXELS = 3;
/** Less than this is a stray triangle. */
const SMALLEST_KM2 = { river: 1.5, lake: 3, island: 0.01 };
const FEWEST_CORNERS = 6;

const recognisable = (pieces: Polygon[], smallest: number): Polygon[] =>
  pieces.filter(
    ({ coordinates: [outer] }) =>
      outer!.length > FEWEST_CORNERS && squareKilometres(outer!) >= smallest
  );

/** A piece of water without its far islands, from the zoom where it shows. */
function nearMarkets(piece: Polygon): MapFeature[] {
  const bounds = boundsOf(piece);
  const [west, south, east, north] = bounds;
  const [left, top] = worldPixel([west, north]);
  const [right, bottom] = worldPixel([east, south]);
  const visible = Math.log2(
    SMALLEST_PIECE_PIXELS / Math.hypot(right - left, bottom - top)
  );
  const from = Math.max(FIRST_OSM_ZOOM, Math.ceil(visible));
  // A tile that touches a market reaches up to its own width beyond it.
  const margin = 360 / 2 ** from;
  if (from > LAST_TILE_ZOOM || !isDetailed(bounds, margin)) return [];
  const coordinates = piece.coordinates.filter((ring) =>
    isDetailed(boundsOf({ type: 'LineString', coordinates: ring }), margin)
  );
  return [mapFeature({ type: 'Polygon', coordinates }, from)];
}

export async function waterLayer(
  osm: OsmWater,
  riverLines: readonly LineString[]
): Promise<SourceLayer> {
  const lakes = recognisable(osm.lakes, SMALLEST_KM2.lake);
  const rivers = recognisable(osm.rivers, SMALLEST_KM2.river);
  const land = readOsmLand().filter(
    (piece) => squareKilometres(piece.coordinates[0]!) >= SMALLEST_KM2.island
  );
  return {
    name: 'water',
    outline: [
      ...(await rankedFeatures('physical/ne_10m_ocean', 0)),
      ...(await rankedFeatures('physical/ne_10m_lakes', -1)),
    ],
    detail: [...rivers, ...lakes, ...osm.seas].flatMap(nearMarkets),
    closest: shoreCutter({
      land,
      lakes: await withAlpineLakes(lakes),
      rivers: undrawnRivers(osm.rivers, land, riverLines),
      railways: (await readRailways()).map(({ geometry }) => geometry),
    }),
    tolerance: 0.4,
    smallestPatch: 3,
  };
}
