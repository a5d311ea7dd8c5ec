import type {
  ExpressionSpecification,
  SymbolLayerSpecification,
} from 'maplibre-gl';

import { MAP_FONTS } from './basemap-files';
import type { BasemapPalette } from './palette';
import { byZoom, fromTiles } from './style-parts';
import type { TileLayer } from './tile-schema';

/** The lowest label layer. Lines inserted before it run under the names. */
export const FIRST_LABEL_LAYER = fromTiles('states').id;

const SIZE: ExpressionSpecification = ['get', 'size'];

/** One value for cities and another for towns; from afar, fewer count as cities. */
function byRank(
  city: string | ExpressionSpecification,
  town: string | ExpressionSpecification
): ExpressionSpecification {
  const from = (size: number): ExpressionSpecification => [
    'case',
    ['>=', SIZE, size],
    city,
    town,
  ];
  return ['step', ['zoom'], from(3), 6, from(2)];
}

function names(
  layer: TileLayer,
  color: string | ExpressionSpecification,
  halo: string,
  layout: SymbolLayerSpecification['layout']
): SymbolLayerSpecification {
  return {
    ...fromTiles(layer),
    type: 'symbol',
    filter: ['<=', ['get', 'zoom'], ['zoom']],
    layout: { 'text-field': ['get', 'name'], 'text-max-width': 7, ...layout },
    paint: {
      'text-color': color,
      'text-halo-color': halo,
      'text-halo-width': 1.2,
    },
  };
}

/** Names, from the first to give way to the last. */
export function labelLayers(
  palette: BasemapPalette
): SymbolLayerSpecification[] {
  const { city, land, region, town } = palette;
  const states = names('states', region, land, {
    'text-font': MAP_FONTS.regular,
    'text-size': byZoom([4, 9], [7, 13]),
    'text-transform': 'uppercase',
    'text-letter-spacing': 0.14,
  });
  const towns = names('towns', byRank(city, town), land, {
    'text-font': byRank(
      ['literal', MAP_FONTS.semiBold],
      ['literal', MAP_FONTS.regular]
    ),
    'text-size': byZoom(
      [3, ['+', 9.5, ['*', SIZE, 0.7]]],
      [9, ['+', 11, SIZE]],
      [14, ['+', 13, ['*', SIZE, 1.5]]]
    ),
    'text-padding': 4,
    // Steps aside for a train before it gives up its place.
    'text-variable-anchor': [
      'step',
      ['zoom'],
      // From this far, a name to one side would lie in another state.
      ['literal', ['center', 'top', 'bottom']],
      4,
      ['literal', ['center', 'top', 'bottom', 'left', 'right']],
    ],
    'text-radial-offset': 1.1,
  });
  const countries = names('countries', region, land, {
    'text-font': MAP_FONTS.semiBold,
    'text-size': byZoom([2, 10], [6, 14]),
    'text-transform': 'uppercase',
    'text-letter-spacing': 0.1,
  });
  return [{ ...states, maxzoom: 7.5 }, towns, { ...countries, maxzoom: 6.5 }];
}
