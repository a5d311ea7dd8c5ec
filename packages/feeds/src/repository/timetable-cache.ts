import type { Market } from '@train-timetable-map/timetable';

import { openMarketCache } from '../cache/market-cache';
import { removeMarket } from '../cache/market-storage';
import { type CachedTimetables, openEntries } from './cached-timetables';
import { createRailChooser } from './choose-rail';
import { rebuildTimetables } from './rebuild-timetables';
import type { RepositoryDeps, UpdateJob } from './repository-deps';
import { createTimetableUpdater } from './timetable-updater';

/** Keeps one market's timetables. No failure or kill leaves it with less. */
export interface TimetableCache {
  /** Reads the cache, and neither waits for a lock nor writes. */
  readonly open: () => Promise<CachedTimetables>;
  /** Packs the kept downloads again where that is needed, without a network. */
  readonly rebuild: (job: UpdateJob) => Promise<CachedTimetables>;
  /** Asks the server for a newer timetable, and takes it in. */
  readonly update: (job: UpdateJob) => Promise<CachedTimetables>;
  /** Deletes all that the device has of the market. */
  readonly remove: () => Promise<void>;
  /** Whether a rebuild would lay them on better rail lines, now or soon. */
  readonly lookForRail: (
    cached: CachedTimetables
  ) => Promise<'better' | 'pending' | 'none'>;
}

export function createTimetableCache(
  deps: RepositoryDeps,
  market: Market
): TimetableCache {
  const { files } = deps;
  const cache = openMarketCache(files, market.code);
  const rail = createRailChooser(deps);
  const entries = openEntries(deps, market, cache, rail);
  const updater = createTimetableUpdater(deps, market, cache, entries);

  /** Cleaning up first frees the room that a killed download took up. */
  function exclusively(
    work: () => Promise<CachedTimetables>
  ): Promise<CachedTimetables> {
    const removeUnused = (): Promise<void> =>
      cache.removeUnused(updater.pending()).catch(() => undefined);
    return cache.withLock(() =>
      removeUnused().then(work).finally(removeUnused)
    );
  }

  return {
    open: async () => entries.summarize(...(await entries.load())),
    rebuild: (job) => exclusively(() => rebuildTimetables(entries, job)),
    update: (job) => exclusively(() => updater.update(job)),
    remove: () =>
      cache.withLock(() => {
        updater.clearPending();
        return removeMarket(files, market.code);
      }),
    async lookForRail({ readable }) {
      const used = readable.map(({ entry }) => entry.railLines ?? {});
      if (used.flatMap(Object.keys).length === 0) return 'none';
      const { isPending } = await rail.look();
      if (used.some(rail.hasBetter)) return 'better';
      return isPending ? 'pending' : 'none';
    },
  };
}
