import type { Feature, Geometry } from 'geojson';

import type { TileLayer } from '@/features/map/basemap/tile-schema';

import type { Ring } from './polygons';

export const TILE_PIXELS = 512;
export const BUFFER_PIXELS = 4;
/** The finest grid that MapLibre keeps within a tile. */
export const FINEST_EXTENT = 8192;

export interface MapFeature extends Feature {
  /** The first zoom whose tiles hold it. */
  readonly from: number;
  /** The first zoom whose tiles no longer hold it. */
  readonly before?: number;
}

export interface SourceLayer {
  readonly name: TileLayer;
  /** For the tiles over the markets. */
  readonly detail: readonly MapFeature[];
  /** Cuts the areas of the markets' last zoom itself, in place of `detail`. */
  readonly closest?: (x: number, y: number) => Ring[][];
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
