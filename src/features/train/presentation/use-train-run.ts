import {
  namedRun,
  type RunName,
  type TrainRun,
} from '@train-timetable-map/timetable';
import { useMemo } from 'react';

import { useSnapshot } from '@/features/timetable';

export function useTrainRun({
  trainId,
  serviceDate,
}: RunName): TrainRun | undefined {
  const snapshot = useSnapshot();
  return useMemo(
    () => namedRun(snapshot, { trainId, serviceDate }),
    [snapshot, trainId, serviceDate]
  );
}
