import { createSlicePacer } from '@train-timetable-map/feeds';
import {
  prepareStationSearch,
  prepareTrainSearch,
  type SearchKind,
  type Timetable,
  type TownIndex,
} from '@train-timetable-map/timetable';
import { useEffect, useState } from 'react';

import { useSearchServices } from './use-search';

export interface PreparedSearch {
  /** Any other kind would first build its index, and hold up the screen. */
  readonly readyKinds: readonly SearchKind[];
  readonly towns?: TownIndex;
}

const UNPREPARED: PreparedSearch = { readyKinds: [] };

/** Builds the indexes in slices while the user reaches for the keyboard. */
export function usePreparedSearch(
  timetable: Timetable | undefined,
  scope: 'stations' | 'all'
): PreparedSearch {
  const { yieldThread } = useSearchServices();
  const planned = timetable?.planned;
  const [[preparedFor, prepared], setState] = useState<
    [Timetable | null, PreparedSearch]
  >([null, UNPREPARED]);
  useEffect(() => {
    const stop = new AbortController();
    async function prepare(source: Timetable): Promise<void> {
      const pacer = createSlicePacer(yieldThread, stop.signal);
      // A browser that is offline may lack the towns. Stations are still found.
      const towns = await prepareStationSearch(source, pacer).catch(
        () => undefined
      );
      let readyKinds: SearchKind[] = [];
      for (const kind of ['station', 'number', 'route'] as const) {
        if (kind !== 'station') await prepareTrainSearch(source, kind, pacer);
        if (stop.signal.aborted) return;
        readyKinds = [...readyKinds, kind];
        setState([source, { readyKinds, towns }]);
        if (scope === 'stations') return;
      }
    }
    if (planned) {
      prepare(planned).catch((error: unknown) => {
        if (!stop.signal.aborted) throw error;
      });
    }
    return () => stop.abort();
  }, [planned, scope, yieldThread]);
  return preparedFor === planned ? prepared : UNPREPARED;
}
