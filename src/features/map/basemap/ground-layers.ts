import type { LayerSpecification, LineLayerSpecification } from 'maplibre-gl';

import type { BasemapPalette } from './palette';
import { byZoom, fromTiles } from './style-parts';
import type { TileLayer } from './tile-schema';

function line(
  layer: TileLayer,
  color: string,
  paint: LineLayerSpecification['paint']
): LineLayerSpecification {
  return {
    ...fromTiles(layer),
    type: 'line',
    layout: { 'line-join': 'round' },
    paint: { 'line-color': color, ...paint },
  };
}

/**
 * Everything under the labels. Natural Earth's shapes lie up to a kilometre
 * off, so they fade at the zooms where that would show beside the real track.
 */
export function groundLayers(palette: BasemapPalette): LayerSpecification[] {
  return [
    {
      id: 'basemap-land',
      type: 'background',
      paint: { 'background-color': palette.land },
    },
    {
      ...fromTiles('urban'),
      type: 'fill',
      paint: {
        'fill-color': palette.urban,
        'fill-opacity': byZoom([4, 0], [6, 1], [10, 1], [13, 0.5]),
      },
    },
    line('rivers', palette.water, {
      'line-width': byZoom([3, 0.5], [8, 1.4], [11, 2.5]),
      'line-opacity': byZoom([9, 1], [11, 0]),
    }),
    line('state-borders', palette.stateBorder, {
      'line-width': byZoom([2, 0.5], [8, 1.2]),
      'line-dasharray': [3, 2],
      'line-opacity': byZoom([10, 1], [12, 0]),
    }),
    {
      ...fromTiles('water'),
      type: 'fill',
      paint: { 'fill-color': palette.water },
    },
    line('minor-roads', palette.minorRoad, {
      'line-width': byZoom([7, 0.5], [10, 1.1], [14, 2.5]),
      'line-opacity': byZoom([7, 0], [8, 1], [11, 1], [13, 0]),
    }),
    line('major-roads', palette.majorRoad, {
      'line-width': byZoom([5, 0.5], [9, 1.3], [14, 4.5]),
      'line-opacity': byZoom([5, 0], [6, 0.8], [11, 1], [14, 0.45]),
    }),
    line('country-borders', palette.countryBorder, {
      'line-width': byZoom([2, 0.7], [8, 1.6]),
      'line-opacity': byZoom([10, 1], [13, 0]),
    }),
  ];
}
