import { createContext, useCallback, useState } from 'react';

import { useClock } from '@/core/time';
import { useMarket, useTimetableStore } from '@/features/timetable';

import type { CameraController } from '../../domain/camera-controller';
import { tracksOf, tracksTarget } from '../../domain/filter-lines';
import type { TrainFilter } from '../../domain/train-filter';

/** The chosen chip, for the map and the list. */
export const TrainFilterContext = createContext<TrainFilter | null>(null);

export type ChooseFilter = (filter: TrainFilter | null) => void;

/** Keeps the chosen chip until the market changes, and turns the camera to its line. */
export function useTrainFilter(
  controller: CameraController | null
): [TrainFilter | null, ChooseFilter] {
  const { code } = useMarket();
  const clock = useClock();
  const timetables = useTimetableStore();
  const [filter, setFilter] = useState<TrainFilter | null>(null);
  const [market, setMarket] = useState(code);
  if (market !== code) {
    setMarket(code);
    setFilter(null);
  }

  const choose = useCallback<ChooseFilter>(
    (next) => {
      setFilter(next);
      const state = timetables.getState();
      if (!next || !controller || state.status !== 'ready') return;
      const target = tracksTarget(
        tracksOf(state.snapshot.timetable, next, clock()),
        controller.camera(),
        controller.frame()
      );
      if (target) controller.showOverview(target);
    },
    [controller, timetables, clock]
  );
  return [filter, choose];
}
