import type { LatLon } from '@train-timetable-map/timetable';
import { useEffect, useRef } from 'react';

import { useClock } from '@/core/time';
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
  cameraController: CameraController,
  selection: Selection,
  trainPlace: LatLon | null
): void {
  const clock = useClock();
  const { bounds } = useMarket();
  const timetables = useTimetableStore();
  const isReady = useSnapshotIfReady() !== null;
  const user = useUserPlace();

  useEffect(() => {
    cameraController.showOverview({ kind: 'area', bounds });
  }, [cameraController, bounds]);

  const isRunning = trainPlace !== null;
  const nearTo = selection.kind === 'nearby' ? user : undefined;
  const visited = useRef<{ selection: Selection; nearTo?: LatLon }>(null);
  // New live data is no reason to turn, so the snapshot is read and not watched.
  useEffect(() => {
    const last = visited.current;
    visited.current = null;
    if (selection.kind === 'none') return cameraController.leave();
    const state = timetables.getState();
    if (state.status !== 'ready') return;
    const cameraTarget = cameraTargetFor(selection, {
      snapshot: state.snapshot,
      user: nearTo,
      now: clock(),
      camera: cameraController.camera(),
      frame: cameraController.frame(),
    });
    visited.current = { selection, nearTo };
    const isSame = last?.selection === selection && last.nearTo === nearTo;
    if (isSame) cameraController.revise(cameraTarget);
    else cameraController.visit(cameraTarget);
  }, [
    cameraController,
    timetables,
    clock,
    selection,
    isReady,
    isRunning,
    nearTo,
  ]);

  useEffect(() => {
    if (trainPlace) cameraController.track(trainPlace);
  }, [cameraController, trainPlace]);
}
