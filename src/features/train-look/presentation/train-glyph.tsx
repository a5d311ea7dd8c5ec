import type { ReactNode } from 'react';

import { Glyph } from '@/core/components';
import type { Train } from '@/features/timetable/domain';

import { routeColor } from '../domain';

interface Props {
  readonly train: Train;
  readonly small?: boolean;
  readonly tiny?: boolean;
}

export function TrainGlyph({ train, ...size }: Props): ReactNode {
  return <Glyph icon="train" color={routeColor(train)} {...size} />;
}
