import { useContext, useDeferredValue, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { useIsActive } from '@/core/time';
import { useSnapshot } from '@/features/timetable';

import type { CameraController } from '../../../domain/camera-controller';
import {
  type MapViewport,
  sortByView,
  type SortedDots,
} from '../../../domain/dots-in-view';
import { type LegendEntry, legendOf } from '../../../domain/legend';
import { filterDots } from '../../../domain/train-filter';
import { TrainFilterContext } from '../_use-train-filter';
import { type Dots, useDots } from './_use-dots';

export interface ListedDots extends Dots, SortedDots {
  readonly legend: readonly LegendEntry[];
}

/** A hidden list does not follow the camera, which may be following a train. */
function useViewport(controller: CameraController): MapViewport {
  const isActive = useIsActive();
  const latest = useStore(controller, (state) => isActive && state.viewport);
  const [kept, setKept] = useState(controller.getState().viewport);
  if (latest && latest !== kept) setKept(latest);
  return useDeferredValue(kept);
}

/** The running trains that the chosen chip lets through, by where the map looks. */
export function useListedDots(controller: CameraController): ListedDots {
  const { timetable } = useSnapshot();
  const running = useDots();
  const filter = useContext(TrainFilterContext);
  const viewport = useViewport(controller);
  return useMemo(() => {
    const { inView, outside } = sortByView(running.dots, viewport);
    return {
      ...running,
      inView: filterDots(timetable, inView, filter),
      outside: filterDots(timetable, outside, filter),
      legend: legendOf(timetable, running.dots, inView, filter),
    };
  }, [timetable, running, filter, viewport]);
}
