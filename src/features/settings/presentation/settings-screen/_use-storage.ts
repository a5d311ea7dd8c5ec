import type { StoredBytes } from '@train-timetable-map/feeds';
import type { MarketCode } from '@train-timetable-map/timetable';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useTimetableStore } from '@/features/timetable';

interface Storage {
  readonly stored: StoredBytes;
  readonly remove: (code: MarketCode) => Promise<void>;
}

export function useStorage(): Storage {
  const store = useTimetableStore();
  // Changes whenever an update starts or ends.
  const phase = useStore(
    store,
    (state) =>
      `${state.market.code} ${state.status === 'ready' ? state.refresh?.status : state.status}`
  );
  const [removals, setRemovals] = useState(0);
  const [stored, setStored] = useState<StoredBytes>({});
  useEffect(() => {
    let isWanted = true;
    void store.repository.storedBytes().then((found) => {
      if (isWanted) setStored(found);
    });
    return () => {
      isWanted = false;
    };
  }, [store, phase, removals]);
  return {
    stored,
    async remove(code) {
      await store.remove(code);
      setRemovals((count) => count + 1);
    },
  };
}
