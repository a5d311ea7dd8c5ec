import { useEffect, useRef } from 'react';

import type { LatLon } from '@/core/geo';
import { useClock } from '@/core/time';
import {
  useMarket,
  useSnapshotIfReady,
  useTimetableStore,
} from '@/features/timetable';

import { aimFor } from '../../domain/aim';
import type { Director } from '../../domain/director';
import type { Selection } from '../../domain/selection';
import { useUserPlace } from './_use-user-place';

/** Turns the camera to what is opened, and back when all is closed again. */
export function useAim(
  director: Director,
  selection: Selection,
  trainPlace: LatLon | null
): void {
  const clock = useClock();
  const { bounds } = useMarket();
  const timetables = useTimetableStore();
  const isReady = useSnapshotIfReady() !== null;
  const user = useUserPlace();

  useEffect(() => {
    director.showOverview({ kind: 'area', bounds });
  }, [director, bounds]);

  const isRunning = trainPlace !== null;
  const nearTo = selection.kind === 'nearby' ? user : undefined;
  const visited = useRef<{ selection: Selection; nearTo?: LatLon }>(null);
  // New live data is no reason to turn, so the snapshot is read and not watched.
  useEffect(() => {
    const last = visited.current;
    visited.current = null;
    if (selection.kind === 'none') return director.leave();
    const state = timetables.getState();
    if (state.status !== 'ready') return;
    const aim = aimFor(selection, {
      snapshot: state.snapshot,
      user: nearTo,
      now: clock(),
      camera: director.camera(),
      frame: director.frame(),
    });
    visited.current = { selection, nearTo };
    const isSame = last?.selection === selection && last.nearTo === nearTo;
    if (isSame) director.revise(aim);
    else director.visit(aim);
  }, [director, timetables, clock, selection, isReady, isRunning, nearTo]);

  useEffect(() => {
    if (trainPlace) director.track(trainPlace);
  }, [director, trainPlace]);
}
