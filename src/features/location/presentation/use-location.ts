import { useEffect } from 'react';
import { useStore } from 'zustand';

import { createService } from '@/core/service';
import { useIsActive } from '@/core/time';

import type { Fix, LocationStore } from '../domain/location-store';
import type { LocationAccess } from '../domain/locator';

export const [LocationProvider, useLocationStore] =
  createService<LocationStore>('location');

/** Read afresh on each return, since it is changed outside the app. */
export function useLocationAccess(): LocationAccess | null {
  const store = useLocationStore();
  const isActive = useIsActive();
  useEffect(() => {
    if (isActive) void store.check();
  }, [store, isActive]);
  return useStore(store, (state) => state.access);
}

export const useFix = (): Fix =>
  useStore(useLocationStore(), (state) => state.fix);
