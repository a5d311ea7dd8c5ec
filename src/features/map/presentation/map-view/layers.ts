import type {
  ExpressionSpecification as Expression,
  LineLayerSpecification,
} from 'maplibre-gl';

import type { Scheme } from '@/core/theme';

import { BASEMAP_PALETTES } from '../../basemap/palette';
import { byZoom } from '../../basemap/style-parts';
import { ZOOM } from '../../domain/zooms';
import { LAYER_COLORS, type LayerColors } from './layer-colors';
import {
  disc,
  fromZoom,
  is,
  label,
  type Layer,
  not,
  type Value,
} from './layer-parts';
import type { SourceId } from './map-view-props';
import { numbers } from './train-label-layers';
import { dots } from './train-layers';

/** The layers on which a station's name can be tapped. */
export const NAME_LAYERS = ['station-names', 'stop-names'];

/** Solid where the track is known, and dashed where it is a straight guess. */
const lines = (
  id: string,
  paint: LineLayerSpecification['paint'],
  zooms?: Pick<Layer, 'minzoom' | 'maxzoom'>
): Layer[] => [
  {
    id,
    type: 'line',
    ...zooms,
    filter: not(is('approximate')),
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint,
  },
  {
    id: `${id}-approximate`,
    type: 'line',
    ...zooms,
    filter: is('approximate'),
    paint: { ...paint, 'line-dasharray': [2, 2] },
  },
];

const railPaint = (colors: LayerColors): LineLayerSpecification['paint'] => ({
  'line-color': colors.rail,
  'line-width': byZoom([2, 0.7], [6, 1.3], [10, 2], [14, 3]),
});

const routeLineColor = (colors: LayerColors): Expression => [
  'case',
  is('behind'),
  colors.travelled,
  ['get', 'colour'],
];

/** The many lines of a kind of train are thinner than one route. */
const routeWidth = (width: number): Expression => [
  'case',
  is('thin'),
  width / 2,
  width,
];

const route = (id: string, colors: LayerColors): Layer[] => [
  {
    id: `${id}-edge`,
    type: 'line',
    layout: { 'line-join': 'round' },
    paint: {
      'line-color': colors.routeEdge,
      'line-width': byZoom([3, routeWidth(5.5)], [12, routeWidth(9)]),
    },
  },
  ...lines(id, {
    'line-color': routeLineColor(colors),
    'line-width': byZoom([3, routeWidth(3.2)], [12, routeWidth(6)]),
  }),
];

/** What the app draws over the basemap, by source. Later layers lie on top. */
export function layersFor(scheme: Scheme): Record<SourceId, Layer[]> {
  const colors = LAYER_COLORS[scheme];
  const { land } = BASEMAP_PALETTES[scheme];
  const ring = (colour: string | Expression, width: Value) =>
    ({
      'circle-color': colors.station,
      'circle-stroke-color': colour,
      'circle-stroke-width': width,
    }) as const;
  const stopSize = (size: number): Value => ['case', is('end'), 4.5, size];
  return {
    network: lines('network', railPaint(colors), { maxzoom: ZOOM.detail }),
    detail: lines('detail', railPaint(colors), { minzoom: ZOOM.detail }),
    route: route('route', colors),
    piece: route('piece', colors),
    stations: [
      disc('stations', byZoom([9, 3.5], [13, 6]), ring(colors.label, 2), {
        minzoom: ZOOM.stations,
      }),
      label('station-names', colors, land, { minzoom: ZOOM.stations }),
    ],
    stops: [
      disc(
        'stops',
        byZoom([3, stopSize(1.6)], [9, 4.5], [13, 6]),
        ring(routeLineColor(colors), byZoom([3, 1.3], [9, 2.5]))
      ),
      label('stop-names', colors, land, {
        maxzoom: ZOOM.stations,
        filter: ['any', is('end'), fromZoom(ZOOM.stops)],
        layout: {
          'text-size': 11,
          'symbol-sort-key': ['case', is('end'), -1e9, ['get', 'order']],
        },
      }),
    ],
    marks: [
      disc('mark-glow', 20, {
        'circle-color': colors.mark,
        'circle-opacity': 0.18,
      }),
      disc('marks', 6.5, {
        'circle-color': ['case', is('user'), colors.mark, colors.station],
        'circle-stroke-color': [
          'case',
          is('user'),
          colors.dotEdge,
          colors.mark,
        ],
        'circle-stroke-width': 3,
      }),
    ],
    dots: dots(colors),
    numbers: numbers(colors, land),
  };
}
