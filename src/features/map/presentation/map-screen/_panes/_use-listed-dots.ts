import {
  startTransition,
  useContext,
  useEffect,
  useMemo,
  useState,
} from 'react';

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
  const [viewport, setViewport] = useState(controller.getState().viewport);
  useEffect(() => {
    if (!isActive) return undefined;
    // As a transition, or opening something would first render the list it hides.
    const follow = (): void =>
      startTransition(() => setViewport(controller.getState().viewport));
    follow();
    return controller.subscribe((state, before) => {
      if (state.viewport !== before.viewport) follow();
    });
  }, [controller, isActive]);
  return viewport;
}

/** The running trains that the chosen chip lets through, by where the map looks. */
export function useListedDots(controller: CameraController): ListedDots {
  const { timetable } = useSnapshot();
  const running = useDots();
  const filter = useContext(TrainFilterContext);
  const viewport = useViewport(controller);
  const { inView, outside } = useMemo(
    () => sortByView(running.dots, viewport),
    [running, viewport]
  );
  return useMemo(
    () => ({
      ...running,
      inView: filterDots(timetable, inView, filter),
      outside: filterDots(timetable, outside, filter),
      legend: legendOf(timetable, running.dots, inView, filter),
    }),
    [timetable, running, filter, inView, outside]
  );
}
