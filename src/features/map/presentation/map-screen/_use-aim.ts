import { useEffect, useEffectEvent } from 'react';

import type { LatLon } from '@/core/geo';
import { useClock } from '@/core/time';
import { useMarket, useSnapshotIfReady } from '@/features/timetable';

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
  const snapshot = useSnapshotIfReady();
  const user = useUserPlace();

  useEffect(() => {
    director.showOverview({ kind: 'area', bounds });
  }, [director, bounds]);

  const turn = useEffectEvent(() => {
    if (selection.kind === 'none') return director.leave();
    if (!snapshot) return;
    const camera = director.camera();
    const frame = director.frame();
    director.visit(
      aimFor(selection, { snapshot, user, now: clock(), camera, frame })
    );
  });
  const isReady = snapshot !== null;
  const isRunning = trainPlace !== null;
  const nearTo = selection.kind === 'nearby' ? user : undefined;
  useEffect(() => turn(), [selection, isReady, isRunning, nearTo]);

  useEffect(() => {
    if (trainPlace) director.track(trainPlace);
  }, [director, trainPlace]);
}
