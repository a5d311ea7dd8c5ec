import type {
  CircleLayerSpecification,
  ExpressionSpecification as Expression,
  LineLayerSpecification,
  SymbolLayerSpecification,
} from 'maplibre-gl';

import { MAP_FONTS } from '../../basemap/basemap-files';
import type { LayerColors } from './layer-colors';

export type Layer =
  | Omit<CircleLayerSpecification, 'source'>
  | Omit<LineLayerSpecification, 'source'>
  | Omit<SymbolLayerSpecification, 'source'>;

export const SIDES = ['top', 'bottom', 'left', 'right'] as const;
const CORNERS = [
  'top-left',
  'top-right',
  'bottom-left',
  'bottom-right',
] as const;

export type Value = number | Expression;

export const is = (property: string): Expression => [
  '==',
  ['get', property],
  true,
];
export const not = (test: Expression): Expression => ['!', test];
/** In a filter, for whole zoom levels only. */
export const fromZoom = (zoom: Value): Expression => ['>=', ['zoom'], zoom];

export function label(
  id: string,
  colors: LayerColors,
  halo: string,
  { layout, paint, ...rest }: Partial<SymbolLayerSpecification>
): Layer {
  return {
    ...rest,
    id,
    type: 'symbol',
    layout: {
      'text-field': ['get', 'name'],
      'text-font': MAP_FONTS.semiBold,
      'text-size': 12,
      'text-max-width': 9,
      'text-variable-anchor': [...SIDES, ...CORNERS],
      // Clear of a train that waits at the station.
      'text-radial-offset': 1.4,
      'text-justify': 'auto',
      'symbol-sort-key': ['get', 'order'],
      ...layout,
    },
    paint: {
      'text-color': colors.label,
      'text-halo-color': halo,
      'text-halo-width': 1.6,
      ...paint,
    },
  };
}

export const disc = (
  id: string,
  radius: Value,
  paint: CircleLayerSpecification['paint'],
  rest?: Pick<Layer, 'filter' | 'minzoom'>
): Layer => ({
  id,
  type: 'circle',
  ...rest,
  paint: { 'circle-radius': radius, ...paint },
});
