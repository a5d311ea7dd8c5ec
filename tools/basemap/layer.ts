import type { Feature, Geometry } from 'geojson';

import type { TileLayer } from '@/features/map/basemap/tile-schema';

export interface MapFeature extends Feature {
  /** The first zoom whose tiles hold it. */
  readonly from: number;
}

export interface SourceLayer {
  readonly name: TileLayer;
  /** For the tiles over the markets. */
  readonly detail: readonly MapFeature[];
  /** For all other tiles. */
  readonly outline: readonly MapFeature[];
  /** How far simplifying may move a line, in pixels of the tile's zoom. */
  readonly tolerance: number;
  /** Merges its polygons, dropping patches under this many square pixels. */
  readonly smallestPatch?: number;
}

export function mapFeature(
  geometry: Geometry,
  from: number,
  properties: Record<string, string | number> = {}
): MapFeature {
  return { type: 'Feature', geometry, properties, from: Math.floor(from) };
}
