import type { ExpressionSpecification as Expression } from 'maplibre-gl';

import { byZoom } from '../../basemap/style-parts';
import { RANK } from '../../domain/dots';
import { ZOOM } from '../../domain/zooms';
import type { LayerColors } from './layer-colors';
import {
  disc,
  fromZoom,
  label,
  type Layer,
  not,
  type SIDES,
  type Value,
} from './layer-parts';
import { TRAIN_ICON } from './map-view-props';

type Anchors = (typeof SIDES)[number][];

const IS_CHOSEN: Expression = ['==', ['get', 'rank'], RANK.chosen];
const IS_FADED: Expression = ['==', ['get', 'rank'], RANK.faded];

/** From afar a local train is a speck, unless it is the chosen one. */
const IS_DOT: Expression = ['any', IS_CHOSEN, fromZoom(['get', 'dotZoom'])];

/** The delay that also raises an alert, in minutes. */
const VERY_LATE = 5;

const MINUTES_LATE: Expression = ['coalesce', ['get', 'late'], 0];
const IS_LATE: Expression = ['>', MINUTES_LATE, 0];
const IS_VERY_LATE: Expression = ['>=', MINUTES_LATE, VERY_LATE];

const lateColor = (colors: LayerColors): Expression => [
  'case',
  IS_VERY_LATE,
  colors.veryLate,
  colors.late,
];

/** So many times the scale of the marker's image. */
function dotSize(share: number): Expression {
  const sized = (size: number): Expression => [
    'case',
    IS_CHOSEN,
    0.8 * share,
    IS_FADED,
    size * 0.8 * share,
    size * share,
  ];
  return byZoom(
    [2, sized(0.33)],
    [6, sized(0.36)],
    [8, sized(0.48)],
    [10, sized(0.66)]
  );
}

/**
 * Keeps labels off the dots. The dot itself would claim far too much, with
 * its margin and its turned corners. The phone's map skips a wholly clear layer.
 */
const DOT_COLLISION_BOX: Layer = {
  id: 'dot-room',
  type: 'symbol',
  filter: IS_DOT,
  layout: {
    'icon-image': TRAIN_ICON,
    'icon-size': dotSize(0.5),
    // Android's bridge reads this only as an array.
    'icon-padding': [0],
    'icon-allow-overlap': true,
  },
  paint: { 'icon-opacity': 0.01 },
};

/** Dots that differ in this are drawn apart, each with its own outline. */
const DOT_PLANES = 8;

/** Around the marker and its nose, in pixels of its image. */
const RING_RADIUS = 22;

/** A ring says "late" to those who cannot tell its colour. */
const lateRing = (
  id: string,
  radius: Value,
  test: Expression,
  colors: LayerColors
): Layer =>
  disc(
    id,
    radius,
    {
      'circle-color': lateColor(colors),
      'circle-opacity': 0.15,
      'circle-stroke-color': lateColor(colors),
      'circle-stroke-width': ['case', IS_VERY_LATE, 2, 0.8],
    },
    { filter: ['all', IS_LATE, test] }
  );

export const dots = (colors: LayerColors): Layer[] => [
  lateRing('late-specks', 4.5, not(IS_DOT), colors),
  disc(
    'specks',
    byZoom([6, 2.2], [9, 3.4]),
    {
      'circle-color': ['get', 'colour'],
      'circle-opacity': ['case', IS_FADED, 0.55, 1],
      'circle-stroke-color': colors.routeEdge,
      'circle-stroke-width': 0.6,
    },
    { filter: not(IS_DOT) }
  ),
  lateRing('late-dots', dotSize(RING_RADIUS), IS_DOT, colors),
  disc(
    'dot-glow',
    24,
    { 'circle-color': ['get', 'colour'], 'circle-opacity': 0.22 },
    { filter: IS_CHOSEN }
  ),
  DOT_COLLISION_BOX,
  {
    id: 'dots',
    type: 'symbol',
    filter: IS_DOT,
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
      'icon-halo-color': colors.dotEdge,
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
const IS_NUMBERED: Expression = ['any', not(IS_FADED), fromZoom(ZOOM.stations)];

const HAS_LABEL: Expression = [
  'any',
  IS_CHOSEN,
  fromZoom(['get', 'labelZoom']),
];

/** "+7", which a very late train shows a level before its name. */
const delays = (colors: LayerColors, halo: string): Layer =>
  label('delays', colors, halo, {
    minzoom: ZOOM.numbers,
    filter: [
      'all',
      IS_NUMBERED,
      IS_LATE,
      [
        'any',
        HAS_LABEL,
        ['all', IS_VERY_LATE, fromZoom(['-', ['get', 'labelZoom'], 1])],
      ],
    ],
    layout: {
      'text-field': ['concat', '+', ['to-string', ['get', 'late']]],
      'text-size': byZoom([7, 12], [10, 14]),
      'text-variable-anchor': ['left', 'right', 'top', 'bottom'],
      'text-radial-offset': ['case', IS_CHOSEN, 1.6, 1.2],
      'text-padding': 0,
      'symbol-sort-key': ['-', 0, MINUTES_LATE],
    },
    paint: { 'text-color': lateColor(colors), 'text-halo-width': 2 },
  });

/** A number tries first to stand clear of its train's track. */
export function numbers(colors: LayerColors, halo: string): Layer[] {
  const placed = (id: string, test: Expression, anchors: Anchors): Layer =>
    label(id, colors, halo, {
      minzoom: ZOOM.numbers,
      filter: ['all', IS_NUMBERED, HAS_LABEL, test],
      layout: {
        'text-field': ['get', 'label'],
        'text-size': byZoom([ZOOM.numbers, 11], [10, 13]),
        'text-variable-anchor': anchors,
        'text-radial-offset': ['case', IS_CHOSEN, 1.7, 1.2],
        'symbol-sort-key': ['case', IS_CHOSEN, -1, ['get', 'labelZoom']],
      },
      paint: {
        'text-color': ['case', IS_FADED, colors.fadedLabel, colors.label],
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
    delays(colors, halo),
  ];
}
