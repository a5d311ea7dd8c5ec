import { useEffect } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { type ShownTime, useIsActive } from '@/core/time';
import { useSnapshotIfReady } from '@/features/timetable';

import { FRAME_PERIOD, STEP_PERIOD } from '../../../domain/zooms';

/** Moves the shown time on while it plays and the map is in front. */
export function usePlayback(shown: ShownTime): void {
  const isPlaying = useStore(shown, (state) => state.isPlaying);
  const isActive = useIsActive();
  const end = useSnapshotIfReady()?.timetable.endsAt;
  const period = useReducedMotion() ? STEP_PERIOD : FRAME_PERIOD;
  useEffect(() => {
    if (!isPlaying || !isActive || end === undefined) return undefined;
    let last = performance.now();
    const timer = setInterval(() => {
      const now = performance.now();
      shown.advance((now - last) / 1000, end);
      last = now;
    }, period * 1000);
    return () => clearInterval(timer);
  }, [shown, isPlaying, isActive, end, period]);
}
