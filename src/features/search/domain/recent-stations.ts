import { MARKET_CODES, type MarketCode } from '@train-timetable-map/timetable';
import * as z from 'zod';

import {
  createSavedStore,
  type SavedStore,
  type Saving,
} from '@/core/storage/saved-store';
import type { StoredFormat } from '@/core/storage/stored-format';

/** The ids of the stations last chosen in each market, the latest first. */
type Recents = Readonly<Partial<Record<MarketCode, readonly string[]>>>;

const FORMAT: StoredFormat<Recents> = {
  key: 'recentStations',
  schema: z.partialRecord(z.enum(MARKET_CODES), z.array(z.string())),
  initial: {},
};

const KEPT = 8;

export interface RecentStationsStore extends Omit<
  SavedStore<Recents>,
  'update'
> {
  readonly add: (market: MarketCode, stationId: string) => Promise<boolean>;
}

export function createRecentStations(saving: Saving): RecentStationsStore {
  const { update, ...store } = createSavedStore(FORMAT, saving);
  return {
    ...store,
    add: (market, stationId) =>
      update((recents) => {
        const others = recents[market]?.filter((id) => id !== stationId) ?? [];
        return { ...recents, [market]: [stationId, ...others].slice(0, KEPT) };
      }),
  };
}
