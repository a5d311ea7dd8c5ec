import { LAST_TILE_ZOOM } from '@/features/map/basemap/tile-schema';

import { readNaturalEarth } from '../sources/natural-earth';
import { type MapFeature, mapFeature, type SourceLayer } from './layer';
import { rankedFeatures } from './ranked-features';

async function urban(): Promise<SourceLayer> {
  const detail = await rankedFeatures('cultural/ne_10m_urban_areas', -1);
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

export async function builtUpLayers(): Promise<SourceLayer[]> {
  return [await urban(), ...(await roads())];
}
