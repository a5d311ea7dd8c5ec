import type { ExpressionSpecification as Expression } from 'maplibre-gl';

import { RANK, VERY_LATE } from '../../domain/dots';
import type { LayerColors } from './layer-colors';
import { fromZoom } from './layer-parts';

export const IS_CHOSEN: Expression = ['==', ['get', 'rank'], RANK.chosen];
export const IS_FADED: Expression = ['==', ['get', 'rank'], RANK.faded];

/** From afar a local train is a speck, unless it is the chosen one. */
export const IS_DOT: Expression = [
  'any',
  IS_CHOSEN,
  fromZoom(['get', 'dotZoom']),
];

export const MINUTES_LATE: Expression = ['coalesce', ['get', 'late'], 0];
export const IS_LATE: Expression = ['>', MINUTES_LATE, 0];
export const IS_VERY_LATE: Expression = ['>=', MINUTES_LATE, VERY_LATE];

/** Its label is at most a level away. */
export const IS_NEAR: Expression = fromZoom(['-', ['get', 'labelZoom'], 1]);

/** At rush hour many trains are a minute or two late: from afar, noise. */
export const HAS_RING: Expression = [
  '>',
  MINUTES_LATE,
  ['case', IS_NEAR, 0, 2],
];

export const lateColor = (colors: LayerColors): Expression => [
  'case',
  IS_VERY_LATE,
  colors.veryLate,
  colors.late,
];
