import { type Feature as TileFeature, fromGeojsonVt } from '@maplibre/vt-pbf';
import geojsonvt from 'geojson-vt';

import { LAST_TILE_ZOOM } from '@/features/map/basemap/tile-schema';

import { isDetailed, tileBounds } from './coverage';
import {
  BUFFER_PIXELS,
  FINEST_EXTENT,
  type MapFeature,
  type SourceLayer,
  TILE_PIXELS,
} from './layer';
import type { Tile } from './pmtiles-archive';
import { mergePolygons, type Ring } from './polygons';

const [POINT, LINE, POLYGON] = [1, 2, 3] as const;

interface Grid {
  readonly zoom: number;
  readonly extent: number;
  /** Scales each layer's tolerance and smallest patch. */
  readonly coarseness: number;
}

type Cutter = (x: number, y: number) => TileFeature[];

function gridFor(zoom: number, detailed: boolean): Grid {
  if (!detailed) {
    const coarseness = Math.max(1, 2 ** (zoom - 3));
    return { zoom, extent: 1024, coarseness };
  }
  // The last zoom is enlarged up to 32 times, so it keeps finer shapes.
  return zoom === LAST_TILE_ZOOM
    ? { zoom, extent: FINEST_EXTENT, coarseness: 0.35 }
    : { zoom, extent: 2048, coarseness: 1 };
}

const areas = (shapes: Ring[][]): TileFeature[] =>
  shapes
    .filter((rings) => rings.length > 0)
    .map((geometry) => ({ type: POLYGON, tags: {}, geometry }));

function cutter(
  layer: SourceLayer,
  all: readonly MapFeature[],
  grid: Grid
): Cutter {
  const { zoom, extent } = grid;
  const unit = extent / TILE_PIXELS;
  const slack = unit * grid.coarseness;
  const index = geojsonvt(
    {
      type: 'FeatureCollection',
      features: all.filter(
        ({ from, before = Infinity }) => from <= zoom && zoom < before
      ),
    },
    {
      extent,
      buffer: BUFFER_PIXELS * unit,
      tolerance: layer.tolerance * slack,
      // The library leaves its last zoom unsimplified.
      maxZoom: zoom + 1,
      indexMaxZoom: 0,
    }
  );
  return (x, y) => {
    const features = (index.getTile(zoom, x, y)?.features ??
      []) as TileFeature[];
    if (features.length === 0 || features[0]!.type === POINT) return features;
    // Lines and areas have no properties, so one feature holds them all.
    const parts = features.flatMap(({ geometry }) => geometry as Ring[]);
    if (layer.smallestPatch === undefined) {
      return [{ type: LINE, tags: {}, geometry: parts }];
    }
    return areas([
      mergePolygons(parts, extent, layer.smallestPatch * slack ** 2),
    ]);
  };
}

function cutZoom(
  layers: readonly SourceLayer[],
  zoom: number,
  detailed: boolean
): Tile[] {
  const grid = gridFor(zoom, detailed);
  const cutters = layers.map((layer): [string, Cutter] => {
    const { name, closest } = layer;
    if (closest && detailed && zoom === LAST_TILE_ZOOM) {
      return [name, (x, y) => areas(closest(x, y))];
    }
    const hasDetail = detailed && layer.detail.some(({ from }) => from <= zoom);
    const features = hasDetail ? layer.detail : layer.outline;
    return [name, cutter(layer, features, grid)];
  });
  const tiles: Tile[] = [];
  for (let x = 0; x < 2 ** zoom; x++) {
    for (let y = 0; y < 2 ** zoom; y++) {
      if (isDetailed(tileBounds(zoom, x, y)) !== detailed) continue;
      const content = cutters
        .map(([name, cut]) => [name, { features: cut(x, y) }] as const)
        .filter(([, { features }]) => features.length > 0);
      if (content.length === 0) continue;
      const options = { version: 2, extent: grid.extent };
      tiles.push({
        zoom,
        x,
        y,
        bytes: fromGeojsonVt(Object.fromEntries(content), options),
      });
    }
  }
  return tiles;
}

/** Every tile of the world that shows more than bare land. */
export function cutTiles(layers: readonly SourceLayer[]): Tile[] {
  return Array.from({ length: LAST_TILE_ZOOM + 1 }, (_, zoom) => [
    ...cutZoom(layers, zoom, true),
    ...cutZoom(layers, zoom, false),
  ]).flat();
}
