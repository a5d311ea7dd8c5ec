import { useMemo } from 'react';

import { useFormat } from '@/core/i18n';
import { useMarket, useSnapshotIfReady } from '@/features/timetable';

import { dotZoomsFor } from '../../domain/dot-zooms';
import { createDotSerializer, type DotSerializer } from '../../domain/dots';
import type { TrainFilter } from '../../domain/train-filter';

export function useDotSerializer(
  filter: TrainFilter | null
): DotSerializer | undefined {
  const timetable = useSnapshotIfReady()?.timetable;
  const { bounds } = useMarket();
  const { weekdayShort } = useFormat();
  return useMemo(
    () =>
      timetable &&
      createDotSerializer(
        timetable,
        weekdayShort,
        dotZoomsFor(timetable, bounds, filter)
      ),
    [timetable, weekdayShort, bounds, filter]
  );
}
