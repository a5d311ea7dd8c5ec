import type { CacheSummary } from '@train-timetable-map/feeds';
import type { MarketCode } from '@train-timetable-map/timetable';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useTimetableStore } from '@/features/timetable';

export type Downloads = Partial<Record<MarketCode, CacheSummary>>;

/** What is on the device for each market; null until that has been read. */
export function useDownloads(): Downloads | null {
  const store = useTimetableStore();
  const latest = useStore(store, (state) =>
    state.status === 'ready' ? state.downloadedAt : null
  );
  // Changes without a download when the track is laid again.
  const report = useStore(store, (state) =>
    state.status === 'ready' ? state.snapshot.timetable.report : null
  );
  const [downloads, setDownloads] = useState<Downloads | null>(null);
  useEffect(() => {
    let isWanted = true;
    void store.repository.summaries().then((found) => {
      if (isWanted) setDownloads(found);
    });
    return () => {
      isWanted = false;
    };
  }, [store, latest, report]);
  return downloads;
}
