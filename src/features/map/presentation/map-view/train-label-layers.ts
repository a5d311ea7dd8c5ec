import type { ExpressionSpecification as Expression } from 'maplibre-gl';

import { byZoom } from '../../basemap/style-parts';
import { ZOOM } from '../../domain/zooms';
import {
  IS_CHOSEN,
  IS_DOT,
  IS_FADED,
  IS_LATE,
  IS_NEAR,
  IS_VERY_LATE,
  lateColor,
  MINUTES_LATE,
} from './dot-expressions';
import type { LayerColors } from './layer-colors';
import {
  fromZoom,
  label,
  type Layer,
  not,
  type SIDES,
  type Value,
} from './layer-parts';

type Anchors = (typeof SIDES)[number][];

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

/** A very late train shows its minutes a level before its label. */
const HAS_MINUTES: Expression = [
  'any',
  ['all', IS_LATE, HAS_LABEL],
  ['all', IS_VERY_LATE, IS_NEAR],
];

function delays(colors: LayerColors, halo: string): Layer[] {
  const minutes: Expression = ['concat', '+', ['to-string', ['get', 'late']]];
  const placed = (
    id: string,
    test: Expression,
    text: Expression,
    offset: Value
  ): Layer =>
    label(id, colors, halo, {
      minzoom: ZOOM.numbers,
      filter: ['all', IS_NUMBERED, HAS_MINUTES, test],
      layout: {
        'text-field': text,
        'text-size': byZoom([7, 11], [10, 14]),
        'text-variable-anchor': ['left', 'right', 'top', 'bottom'],
        'text-radial-offset': offset,
        'text-padding': 0,
        'symbol-sort-key': ['-', 0, MINUTES_LATE],
      },
      paint: { 'text-color': lateColor(colors), 'text-halo-width': 2 },
    });
  return [
    // A speck's bare minutes would be read as those of the nearest dot.
    placed(
      'speck-delays',
      not(IS_DOT),
      ['concat', ['get', 'label'], ' ', minutes],
      0.7
    ),
    placed('delays', IS_DOT, minutes, ['case', IS_CHOSEN, 1.6, 1.2]),
  ];
}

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
    ...delays(colors, halo),
  ];
}
