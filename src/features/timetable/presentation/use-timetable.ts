import type { Market, Snapshot } from '@train-timetable-map/timetable';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { createService } from '@/core/service';
import { useIsNow } from '@/core/time';

import type { TimetableState } from './timetable-state';
import type { TimetableStore } from './timetable-store';

export const [TimetableProvider, useTimetableStore] =
  createService<TimetableStore>('timetable');

export const [SnapshotProvider, useSnapshot] = createService<Snapshot>(
  'snapshot of a TimetableGate'
);

/** Renders at each step of a download; the hooks below do not. */
export const useTimetableState = (): TimetableState =>
  useStore(useTimetableStore());

export const useMarket = (): Market =>
  useStore(useTimetableStore(), (state) => state.market);

/**
 * For what also shows something without a timetable, outside a gate. Away from
 * now it has no live data.
 */
export function useSnapshotIfReady(): Snapshot | null {
  const snapshot = useStore(useTimetableStore(), (state) =>
    state.status === 'ready' ? state.snapshot : null
  );
  const isNow = useIsNow();
  return useMemo(
    () =>
      isNow || !snapshot
        ? snapshot
        : { timetable: snapshot.timetable.planned, live: null },
    [snapshot, isNow]
  );
}

/** Whether a newer timetable is being looked for, behind the one on show. */
export const useIsRefreshing = (): boolean =>
  useStore(
    useTimetableStore(),
    (state) => state.status === 'ready' && state.refresh?.status === 'loading'
  );

/** True until the first look for live data has ended. */
export const useAwaitsLive = (): boolean =>
  useStore(
    useTimetableStore(),
    (state) => state.status === 'ready' && state.awaitsLive
  );
