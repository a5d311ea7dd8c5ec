import type { Train } from '@train-timetable-map/timetable';
import type { ReactNode } from 'react';

import { Glyph } from '@/core/components';

import { routeColor } from '../domain';

interface Props {
  readonly train: Train;
  readonly small?: boolean;
  readonly tiny?: boolean;
}

export function TrainGlyph({ train, ...size }: Props): ReactNode {
  return <Glyph icon="train" color={routeColor(train)} {...size} />;
}
