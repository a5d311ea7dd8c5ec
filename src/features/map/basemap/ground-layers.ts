import type { LayerSpecification, LineLayerSpecification } from 'maplibre-gl';

import type { BasemapPalette } from './palette';
import { byZoom, fromTiles, RELIEF_SOURCE } from './style-parts';
import { RELIEF_ZOOMS, type TileLayer } from './tile-schema';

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
 * Everything under the labels. Each layer fades out at the zoom where its
 * error would show beside the real track.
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
        'fill-opacity': byZoom([4, 0], [6, 1], [10, 1], [12.5, 0]),
      },
    },
    {
      id: 'basemap-relief',
      type: 'raster',
      source: RELIEF_SOURCE,
      minzoom: RELIEF_ZOOMS.first,
      maxzoom: 10.5,
      paint: {
        'raster-opacity': byZoom(
          [RELIEF_ZOOMS.first, 0],
          [3.5, palette.reliefOpacity],
          [8, palette.reliefOpacity],
          [10.5, 0]
        ),
        // A fade would keep the map drawing between the ticks.
        'raster-fade-duration': 0,
      },
    },
    line('rivers', palette.water, {
      'line-width': byZoom([3, 0.5], [8, 1.1], [11, 2]),
      'line-opacity': byZoom([10, 1], [11.5, 0]),
    }),
    {
      ...line('confirmed-rivers', palette.water, {
        'line-width': byZoom([7, 1.3], [10, 2.8], [12, 7], [13, 12]),
      }),
      layout: { 'line-join': 'round', 'line-cap': 'round' },
    },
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
      'line-width': byZoom([7, 0.5], [11, 1.4]),
      'line-opacity': byZoom([7, 0], [8, 1], [10, 1], [11.5, 0]),
    }),
    line('major-roads', palette.majorRoad, {
      'line-width': byZoom([5, 0.5], [9, 1.3], [12, 3]),
      'line-opacity': byZoom([5, 0], [6, 0.8], [10.5, 1], [12, 0]),
    }),
    line('country-borders', palette.countryBorder, {
      'line-width': byZoom([2, 0.7], [8, 1.6]),
      'line-opacity': byZoom([10, 1], [12, 0]),
    }),
  ];
}
