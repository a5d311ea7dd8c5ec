import type { ExpressionSpecification as Expression } from 'maplibre-gl';

import { byZoom } from '../../basemap/style-parts';
import {
  HAS_RING,
  IS_CHOSEN,
  IS_DOT,
  IS_FADED,
  IS_VERY_LATE,
  lateColor,
} from './dot-expressions';
import type { LayerColors } from './layer-colors';
import { disc, type Layer, not, type Value } from './layer-parts';
import { TRAIN_ICON } from './map-view-props';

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
  // Two levels before its label, a dot shares the screen with a whole country.
  const stop = (zoom: number, size: number): [number, Expression] => [
    zoom,
    ['case', ['>=', ['get', 'labelZoom'], zoom + 2], sized(0.26), sized(size)],
  ];
  return byZoom(
    [2, sized(0.33)],
    stop(4, 0.38),
    stop(6, 0.43),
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
    { filter: ['all', HAS_RING, test] }
  );

export const dots = (colors: LayerColors): Layer[] => [
  lateRing('late-specks', 4.5, not(IS_DOT), colors),
  disc(
    'specks',
    // A continent's few regional trains can be larger than a small country's many.
    byZoom([6, ['case', ['<=', ['get', 'dotZoom'], 6], 3.2, 2.2]], [9, 3.4]),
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
      'icon-halo-width': byZoom([6, 1], [10, 2]),
    },
  },
];
