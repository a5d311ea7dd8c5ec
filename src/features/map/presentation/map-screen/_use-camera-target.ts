import type { LatLon } from '@train-timetable-map/timetable';
import { useEffect, useRef } from 'react';

import { useClock, useIsNow } from '@/core/time';
import {
  useMarket,
  useSnapshotIfReady,
  useTimetableStore,
} from '@/features/timetable';

import type { CameraController } from '../../domain/camera-controller';
import { cameraTargetFor } from '../../domain/camera-target';
import type { Selection } from '../../domain/selection';
import { useUserPlace } from './_use-user-place';

/** Turns the camera to what is opened, and back when all is closed again. */
export function useCameraTarget(
  controller: CameraController,
  selection: Selection,
  trainPlace: LatLon | null
): void {
  const clock = useClock();
  const { bounds } = useMarket();
  const timetables = useTimetableStore();
  const isReady = useSnapshotIfReady() !== null;
  const user = useUserPlace();

  useEffect(() => {
    controller.showOverview({ kind: 'area', bounds });
  }, [controller, bounds]);

  const isRunning = trainPlace !== null;
  const nearTo = selection.kind === 'nearby' ? user : undefined;
  const visited = useRef<{ selection: Selection; nearTo?: LatLon }>(null);
  // New live data is no reason to turn, so the snapshot is read and not watched.
  useEffect(() => {
    const last = visited.current;
    visited.current = null;
    if (selection.kind === 'none') return controller.leave();
    const state = timetables.getState();
    if (state.status !== 'ready') return;
    const cameraTarget = cameraTargetFor(selection, {
      snapshot: state.snapshot,
      market: state.market.code,
      user: nearTo,
      now: clock(),
      camera: controller.camera(),
      frame: controller.frame(),
    });
    visited.current = { selection, nearTo };
    const isSame = last?.selection === selection && last.nearTo === nearTo;
    if (isSame) controller.revise(cameraTarget);
    else controller.visit(cameraTarget);
  }, [controller, timetables, clock, selection, isReady, isRunning, nearTo]);

  const isNow = useIsNow();
  useEffect(() => {
    if (trainPlace) controller.track(trainPlace, !isNow);
  }, [controller, trainPlace, isNow]);
}
