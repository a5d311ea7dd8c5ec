import type {
  CircleLayerSpecification,
  ExpressionSpecification as Expression,
  LineLayerSpecification,
  SymbolLayerSpecification,
} from 'maplibre-gl';

import { MAP_FONTS } from '../../basemap/basemap-files';
import { BASEMAP_PALETTES, type MapScheme } from '../../basemap/palette';
import { RANK } from '../../domain/dots';
import { ZOOM } from '../../domain/zooms';
import { INKS, type Inks } from './inks';
import { type SourceId, TRAIN_ICON } from './map-view-props';

export type Layer =
  | Omit<CircleLayerSpecification, 'source'>
  | Omit<LineLayerSpecification, 'source'>
  | Omit<SymbolLayerSpecification, 'source'>;

/** The layers on which a station's name can be tapped. */
export const NAME_LAYERS = ['station-names', 'stop-names'];

type Anchors = ('left' | 'right' | 'top' | 'bottom')[];
type Value = number | Expression;

const byZoom = (...stops: [zoom: number, value: Value][]): Expression =>
  ['interpolate', ['linear'], ['zoom'], ...stops.flat()] as Expression;

const is = (property: string): Expression => ['==', ['get', property], true];
const not = (test: Expression): Expression => ['!', test];
const IS_CHOSEN: Expression = ['==', ['get', 'rank'], RANK.chosen];
const IS_FADED: Expression = ['==', ['get', 'rank'], RANK.faded];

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

const railPaint = (inks: Inks): LineLayerSpecification['paint'] => ({
  'line-color': inks.rail,
  'line-width': byZoom([2, 0.7], [6, 1.3], [10, 2], [14, 3]),
});

const routeInk = (inks: Inks): Expression => [
  'case',
  is('behind'),
  inks.travelled,
  ['get', 'colour'],
];

const route = (id: string, inks: Inks): Layer[] => [
  {
    id: `${id}-edge`,
    type: 'line',
    layout: { 'line-join': 'round' },
    paint: {
      'line-color': inks.routeEdge,
      'line-width': byZoom([3, 5.5], [12, 9]),
    },
  },
  ...lines(id, {
    'line-color': routeInk(inks),
    'line-width': byZoom([3, 3.2], [12, 6]),
  }),
];

function label(
  id: string,
  inks: Inks,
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
      'text-variable-anchor': ['top', 'bottom', 'left', 'right'],
      'text-radial-offset': 0.9,
      'text-justify': 'auto',
      'symbol-sort-key': ['get', 'order'],
      ...layout,
    },
    paint: {
      'text-color': inks.label,
      'text-halo-color': halo,
      'text-halo-width': 1.6,
      ...paint,
    },
  };
}

const disc = (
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

function dotSize(share: number): Expression {
  const sized = (size: number): Expression => [
    'case',
    IS_CHOSEN,
    0.8 * share,
    IS_FADED,
    size * 0.8 * share,
    size * share,
  ];
  return byZoom([2, sized(0.33)], [7, sized(0.46)], [10, sized(0.66)]);
}

/**
 * Keeps labels off the dots. The dot itself would claim far too much, with
 * its margin and its turned corners. The phone's map skips a wholly clear layer.
 */
const DOT_ROOM: Layer = {
  id: 'dot-room',
  type: 'symbol',
  layout: {
    'icon-image': TRAIN_ICON,
    'icon-size': dotSize(0.5),
    'icon-padding': 0,
    'icon-allow-overlap': true,
  },
  paint: { 'icon-opacity': 0.01 },
};

/** Dots that differ in this are drawn apart, each with its own outline. */
const DOT_PLANES = 8;

const dots = (inks: Inks): Layer[] => [
  disc(
    'dot-glow',
    24,
    { 'circle-color': ['get', 'colour'], 'circle-opacity': 0.22 },
    { filter: IS_CHOSEN }
  ),
  DOT_ROOM,
  {
    id: 'dots',
    type: 'symbol',
    layout: {
      'icon-image': TRAIN_ICON,
      'icon-size': dotSize(1),
      'icon-rotate': ['get', 'heading'],
      'icon-rotation-alignment': 'map',
      'icon-allow-overlap': true,
      'icon-ignore-placement': true,
      'symbol-sort-key': [
        'case',
        IS_CHOSEN,
        DOT_PLANES,
        ['%', ['get', 'trip'], DOT_PLANES],
      ],
    },
    paint: {
      'icon-color': ['get', 'colour'],
      'icon-opacity': ['case', IS_FADED, 0.55, 1],
      'icon-halo-color': inks.dotEdge,
      'icon-halo-width': byZoom([2, 1], [5, 1.5], [10, 2]),
    },
  },
];

/** Within 45 degrees of east or west. */
const RUNS_ACROSS: Expression = [
  '<',
  ['%', ['+', ['get', 'heading'], 135], 180],
  90,
];

/** From afar, other trains' numbers would crowd out the chosen train's stops. */
const IS_NUMBERED: Expression = [
  'any',
  not(IS_FADED),
  ['>=', ['zoom'], ZOOM.stations],
];

/** A number tries first to stand clear of its train's track. */
function numbers(inks: Inks, halo: string): Layer[] {
  const placed = (id: string, test: Expression, anchors: Anchors): Layer =>
    label(id, inks, halo, {
      minzoom: ZOOM.numbers,
      filter: ['all', IS_NUMBERED, test],
      layout: {
        'text-field': ['get', 'label'],
        'text-size': byZoom([ZOOM.numbers, 11], [10, 13]),
        'text-variable-anchor': anchors,
        'text-radial-offset': ['case', IS_CHOSEN, 1.7, 1.2],
        'symbol-sort-key': ['-', RANK.chosen, ['get', 'rank']],
      },
      paint: {
        'text-color': ['case', IS_FADED, inks.fadedLabel, inks.label],
      },
    });
  return [
    placed('numbers-beside', not(RUNS_ACROSS), [
      'left',
      'right',
      'bottom',
      'top',
    ]),
    placed('numbers-above', RUNS_ACROSS, ['bottom', 'top', 'left', 'right']),
  ];
}

/** What the app draws over the basemap, by source. Later layers lie on top. */
export function layersFor(scheme: MapScheme): Record<SourceId, Layer[]> {
  const inks = INKS[scheme];
  const { land } = BASEMAP_PALETTES[scheme];
  const ring = (colour: string | Expression, width: Value) =>
    ({
      'circle-color': inks.station,
      'circle-stroke-color': colour,
      'circle-stroke-width': width,
    }) as const;
  const stopSize = (size: number): Value => ['case', is('end'), 4.5, size];
  return {
    network: lines('network', railPaint(inks), { maxzoom: ZOOM.detail }),
    detail: lines('detail', railPaint(inks), { minzoom: ZOOM.detail }),
    route: route('route', inks),
    piece: route('piece', inks),
    stations: [
      disc('stations', byZoom([9, 3.5], [13, 6]), ring(inks.label, 2), {
        minzoom: ZOOM.stations,
      }),
      label('station-names', inks, land, { minzoom: ZOOM.stations }),
    ],
    stops: [
      disc(
        'stops',
        byZoom([3, stopSize(1.6)], [9, 4.5], [13, 6]),
        ring(routeInk(inks), byZoom([3, 1.3], [9, 2.5]))
      ),
      label('stop-names', inks, land, {
        minzoom: ZOOM.stops,
        maxzoom: ZOOM.stations,
        layout: { 'text-size': 11 },
      }),
    ],
    marks: [
      disc('mark-glow', 20, {
        'circle-color': inks.mark,
        'circle-opacity': 0.18,
      }),
      disc('marks', 6.5, {
        'circle-color': ['case', is('user'), inks.mark, inks.station],
        'circle-stroke-color': ['case', is('user'), inks.dotEdge, inks.mark],
        'circle-stroke-width': 3,
      }),
    ],
    dots: dots(inks),
    numbers: numbers(inks, land),
  };
}
