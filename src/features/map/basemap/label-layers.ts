import type {
  ExpressionSpecification as Expression,
  SymbolLayerSpecification,
} from 'maplibre-gl';

import { ZOOM } from '../domain/zooms';
import { MAP_FONTS } from './basemap-files';
import type { BasemapPalette } from './palette';
import { byZoom, fromTiles } from './style-parts';
import type { TileLayer, TownProperties } from './tile-schema';

/** The lowest label layer. Lines inserted before it run under the names. */
export const FIRST_LABEL_LAYER = fromTiles('states').id;

/** The highest. Labels inserted before it give way to the main cities alone. */
export const MAIN_CITY_LAYER = 'basemap-main-cities';

const get = (name: keyof TownProperties): Expression => ['get', name];
const SIZE = get('size');
const IS_CITY: Expression = ['>=', SIZE, 2];

/**
 * A name tries these sides of its place in turn, to stand clear of the trains.
 * With none free it takes the first, which puts New York's over the sea.
 */
const AROUND = [
  'top-left',
  'bottom',
  'top',
  'bottom-left',
  'left',
  'top-right',
  'bottom-right',
  'right',
] as const;

function names(
  layer: TileLayer,
  color: string | Expression,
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

/**
 * The market's towns come before its neighbours'. Until stations are named,
 * its main cities keep their names even where trains leave them no room.
 */
function townNames(
  { city, land, town }: BasemapPalette,
  marketCode: string
): SymbolLayerSpecification[] {
  const isHome: Expression = ['==', get('country'), marketCode];
  const isMain: Expression = [
    'all',
    isHome,
    ['<=', ['coalesce', get('mainZoom'), ZOOM.stations], ['zoom']],
    ['<', ['zoom'], ZOOM.stations],
  ];
  const isDue: Expression = [
    '<=',
    ['case', isHome, get('zoom'), get('abroadZoom')],
    ['zoom'],
  ];
  /** From afar only main cities stand out; nearer, all of the market's; then any. */
  const byRank = (
    strong: string | Expression,
    plain: string | Expression
  ): Expression => [
    'step',
    ['zoom'],
    plain,
    6,
    ['case', ['all', isHome, IS_CITY], strong, plain],
    8,
    ['case', IS_CITY, strong, plain],
  ];
  const common: SymbolLayerSpecification['layout'] = {
    'text-size': byZoom(
      [3, ['+', 9.5, ['*', SIZE, 0.5]]],
      [9, ['+', 11, SIZE]],
      [13, ['+', 12.5, ['*', SIZE, 1.5]]]
    ),
    'symbol-sort-key': ['-', ['case', isHome, 0, 100], get('importance')],
  };
  const others = names('towns', byRank(city, town), land, {
    ...common,
    'text-font': byRank(
      ['literal', MAP_FONTS.semiBold],
      ['literal', MAP_FONTS.regular]
    ),
    'text-padding': 4,
    'text-variable-anchor': ['center', 'top', 'bottom', 'left', 'right'],
    'text-radial-offset': byZoom([3, 0.5], [6, 1.1]),
  });
  const main = names('towns', city, land, {
    ...common,
    'text-font': MAP_FONTS.semiBold,
    'text-padding': 0,
    // On two lines, a name on the coast fits a phone's opening view.
    'text-max-width': ['step', ['zoom'], 3, 3, 7],
    'text-allow-overlap': true,
    'text-variable-anchor': [...AROUND],
    'text-radial-offset': byZoom([2, 0.7], [6, 0.9]),
  });
  return [
    { ...others, filter: ['all', isDue, ['!', isMain]] },
    { ...main, id: MAIN_CITY_LAYER, filter: isMain },
  ];
}

/** Names, from the first to give way to the last. */
export function labelLayers(
  palette: BasemapPalette,
  marketCode: string
): SymbolLayerSpecification[] {
  const { land, region } = palette;
  const states = names('states', region, land, {
    'text-font': MAP_FONTS.regular,
    'text-size': byZoom([4, 9], [7, 13]),
    'text-transform': 'uppercase',
    'text-letter-spacing': 0.14,
  });
  const countries = names('countries', region, land, {
    'text-font': MAP_FONTS.semiBold,
    'text-size': byZoom([2, 10], [6, 14]),
    'text-transform': 'uppercase',
    'text-letter-spacing': 0.1,
  });
  return [
    { ...states, maxzoom: 7.5 },
    { ...countries, maxzoom: 6.5 },
    ...townNames(palette, marketCode),
  ];
}
