import type { Train } from '@train-timetable-map/timetable';
import type { ReactNode } from 'react';

import { IconBadge } from '@/core/components';

import { routeColor } from '../domain';

interface Props {
  readonly train: Train;
  readonly small?: boolean;
  readonly tiny?: boolean;
}

export function TrainBadge({ train, ...size }: Props): ReactNode {
  return <IconBadge icon="train" color={routeColor(train)} {...size} />;
}
