import type { Polygon } from 'geojson';

import { LAST_TILE_ZOOM } from '@/features/map/basemap/tile-schema';

import { readNaturalEarth } from '../sources/natural-earth';
import { readOsmWater } from '../sources/osm-water';
import { boundsOf, isDetailed, worldPixel } from './coverage';
import { type MapFeature, mapFeature, type SourceLayer } from './layer';

/** Below this zoom Natural Earth's water is fine enough everywhere. */
const FIRST_OSM_ZOOM = 5;
const SMALLEST_PIECE_PIXELS = 3;

async function ranked(layer: string, shift: number): Promise<MapFeature[]> {
  const features = await readNaturalEarth<{ min_zoom: number }>(layer);
  return features.map(({ geometry, properties }) =>
    mapFeature(geometry, properties.min_zoom + shift)
  );
}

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

async function water(): Promise<SourceLayer> {
  const outline = [
    ...(await ranked('physical/ne_10m_ocean', 0)),
    ...(await ranked('physical/ne_10m_lakes', -1)),
  ];
  const detail = readOsmWater().flatMap(nearMarkets);
  return { name: 'water', detail, outline, tolerance: 0.4, smallestPatch: 3 };
}

async function rivers(): Promise<SourceLayer> {
  const detail = await ranked('physical/ne_10m_rivers_lake_centerlines', 0);
  return { name: 'rivers', detail, outline: [], tolerance: 0.5 };
}

async function urban(): Promise<SourceLayer> {
  const detail = await ranked('cultural/ne_10m_urban_areas', -1);
  return {
    name: 'urban',
    detail,
    outline: [],
    tolerance: 0.6,
    smallestPatch: 4,
  };
}

async function roads(): Promise<SourceLayer[]> {
  const american = await readNaturalEarth<{ class: string; type: string }>(
    'cultural/ne_10m_roads_north_america'
  );
  const elsewhere = await readNaturalEarth<{
    type: string;
    continent: string;
    expressway: number;
  }>('cultural/ne_10m_roads');
  const major: MapFeature[] = [];
  const minor: MapFeature[] = [];
  for (const { geometry, properties: road } of american) {
    if (['Freeway', 'Tollway'].includes(road.type)) {
      major.push(mapFeature(geometry, 5));
    } else if (road.type === 'Primary') {
      minor.push(mapFeature(geometry, 7));
    } else if (['Secondary', 'Other Paved'].includes(road.type)) {
      minor.push(mapFeature(geometry, LAST_TILE_ZOOM));
    }
  }
  for (const { geometry, properties: road } of elsewhere) {
    if (road.continent.startsWith('North America')) continue;
    if (road.type.startsWith('Ferry')) continue;
    if (road.expressway || road.type === 'Major Highway') {
      major.push(mapFeature(geometry, 5));
    } else {
      minor.push(mapFeature(geometry, 7));
    }
  }
  return [
    { name: 'major-roads', detail: major, outline: [], tolerance: 0.4 },
    { name: 'minor-roads', detail: minor, outline: [], tolerance: 0.8 },
  ];
}

export async function terrainLayers(): Promise<SourceLayer[]> {
  return [await water(), await rivers(), await urban(), ...(await roads())];
}
