import type { ExpressionSpecification } from 'maplibre-gl';

import type { TileLayer } from './tile-schema';

export const TILE_SOURCE = 'basemap';
export const RELIEF_SOURCE = 'relief';

interface LayerIdentity {
  readonly id: string;
  readonly source: string;
  readonly 'source-layer': TileLayer;
}

export function fromTiles(layer: TileLayer): LayerIdentity {
  return {
    id: `${TILE_SOURCE}-${layer}`,
    source: TILE_SOURCE,
    'source-layer': layer,
  };
}

/** A value that changes evenly between the given zooms. */
export function byZoom(
  ...stops: (readonly [number, number | ExpressionSpecification])[]
): ExpressionSpecification {
  return [
    'interpolate',
    ['linear'],
    ['zoom'],
    ...stops.flat(),
  ] as ExpressionSpecification;
}
