import { MARKET_CODES } from '@train-timetable-map/timetable';
import * as z from 'zod';

import {
  createSavedStore,
  type SavedStore,
  type Saving,
} from '@/core/storage/saved-store';
import type { StoredFormat } from '@/core/storage/stored-format';

const starredStation = z.object({
  marketCode: z.enum(MARKET_CODES),
  stationId: z.string(),
  /** As it was when starred, for when no timetable has the station. */
  name: z.string(),
});

export type StarredStation = Readonly<z.infer<typeof starredStation>>;

const FORMAT: StoredFormat<readonly StarredStation[]> = {
  key: 'starredStations',
  schema: z.array(starredStation),
  initial: [],
};

export interface StarsStore extends Omit<
  SavedStore<readonly StarredStation[]>,
  'update'
> {
  readonly add: (star: StarredStation) => Promise<boolean>;
  readonly remove: (star: StarredStation) => Promise<boolean>;
}

const without = (
  stars: readonly StarredStation[],
  { marketCode, stationId }: StarredStation
): StarredStation[] =>
  stars.filter(
    (star) => star.marketCode !== marketCode || star.stationId !== stationId
  );

export function createStars(saving: Saving): StarsStore {
  const { update, ...store } = createSavedStore(FORMAT, saving);
  return {
    ...store,
    add: (star) => update((stars) => [...without(stars, star), star]),
    remove: (star) => update((stars) => without(stars, star)),
  };
}
