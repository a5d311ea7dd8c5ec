import type { LatLon } from '@train-timetable-map/timetable';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LocationAccess, Locator } from './locator';

export type Fix =
  | { readonly status: 'none' | 'searching' | 'failed' }
  | { readonly status: 'found'; readonly place: LatLon };

interface LocationState {
  /** Null until the system has answered. */
  readonly access: LocationAccess | null;
  /** Kept in memory only: it is never stored or sent. */
  readonly fix: Fix;
}

export interface LocationStore extends StoreApi<LocationState> {
  readonly check: () => Promise<void>;
  /** Shows the system's prompt, and says whether access was given. */
  readonly ask: () => Promise<boolean>;
  /** Does nothing without access, so it never causes a prompt. */
  readonly locate: () => Promise<void>;
  readonly openSettings: Locator['openSettings'];
}

const NO_FIX: Fix = { status: 'none' };

export function createLocationStore(locator: Locator): LocationStore {
  const store = createStore<LocationState>(() => ({
    access: null,
    fix: NO_FIX,
  }));

  function setAccess(access: LocationAccess): boolean {
    const isGranted = access === 'granted';
    store.setState(isGranted ? { access } : { access, fix: NO_FIX });
    return isGranted;
  }

  return {
    ...store,
    openSettings: locator.openSettings,
    async check() {
      setAccess(await locator.checkAccess(store.getState().access));
    },
    ask: async () => setAccess(await locator.askAccess()),
    async locate() {
      const { access, fix } = store.getState();
      if (access !== 'granted' || fix.status === 'searching') return;
      const searching: Fix = { status: 'searching' };
      store.setState({ fix: searching });
      const outcome = await locator.findPlace().match<Fix>(
        (place) => ({ status: 'found', place }),
        () => ({ status: 'failed' })
      );
      if (store.getState().fix === searching) store.setState({ fix: outcome });
    },
  };
}
