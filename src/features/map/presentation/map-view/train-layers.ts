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
} from './layer-parts';
import { TRAIN_ICON } from './map-view-props';

type Anchors = (typeof SIDES)[number][];

const IS_CHOSEN: Expression = ['==', ['get', 'rank'], RANK.chosen];
const IS_FADED: Expression = ['==', ['get', 'rank'], RANK.faded];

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
const DOT_COLLISION_BOX: Layer = {
  id: 'dot-room',
  type: 'symbol',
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

export const dots = (colors: LayerColors): Layer[] => [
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

/** A number tries first to stand clear of its train's track. */
export function numbers(colors: LayerColors, halo: string): Layer[] {
  const placed = (id: string, test: Expression, anchors: Anchors): Layer =>
    label(id, colors, halo, {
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
  ];
}
