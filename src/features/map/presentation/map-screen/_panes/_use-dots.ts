import {
  type Dot,
  dotsAt,
  dotsSharingNumber,
} from '@train-timetable-map/timetable';
import { useMemo } from 'react';

import { useNow } from '@/core/time';
import { useSnapshot } from '@/features/timetable';

import { SLOW_TICK } from '../../../domain/zooms';

export interface Dots {
  readonly dots: readonly Dot[];
  readonly namesakes: ReadonlySet<Dot>;
  readonly now: number;
}

/** The running trains, at the pace of a list. */
export function useDots(): Dots {
  const snapshot = useSnapshot();
  const now = useNow(SLOW_TICK);
  return useMemo(() => {
    const dots = dotsAt(snapshot, now);
    return {
      dots,
      namesakes: dotsSharingNumber(snapshot.timetable, dots),
      now,
    };
  }, [snapshot, now]);
}
