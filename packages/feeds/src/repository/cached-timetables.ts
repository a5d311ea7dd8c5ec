import {
  FeedError,
  type Market,
  openTimetable,
  type Timetable,
} from '@train-timetable-map/timetable';

import type { CachedZip } from '../cache/cached-zip';
import { readChecksummed } from '../cache/checksummed-file';
import {
  type CacheEntry,
  openMarketCache,
  type RailLinesUsed,
} from '../cache/market-cache';
import { removeMarket } from '../cache/market-storage';
import { openResumableZips } from '../cache/resumable-zips';
import { createSlicePacer } from '../common/slice-pacer';
import { downloadMarket } from '../download/download-market';
import { zipSourcesOf } from '../download/feed-addresses';
import { isLocalFailure, isOffline, toFailure } from '../download/to-failure';
import { createRailChooser } from './choose-rail';
import { type Packed, type PackInput, packZips } from './pack-zips';
import type { RepositoryDeps, UpdateJob } from './repository-deps';
import { stillNeeded } from './select-timetable';

export interface CachedTimetable {
  readonly entry: CacheEntry;
  readonly timetable: Timetable;
}

/** What the device has of one market. */
export interface CachedTimetables {
  /** When the server last confirmed it; zero if it never has. */
  readonly checkedAt: number;
  /** The timetables that can be opened, oldest first. */
  readonly readable: readonly CachedTimetable[];
  /** Whether some are damaged, or were packed by another version or on older rail lines. */
  readonly needsRebuild: boolean;
}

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

interface Loaded {
  readonly entry: CacheEntry;
  readonly timetable: Timetable | null;
}

const isReadable = (loaded: Loaded): loaded is CachedTimetable =>
  loaded.timetable !== null;

export function createTimetableCache(
  deps: RepositoryDeps,
  market: Market
): TimetableCache {
  const { files, clock, revision } = deps;
  const cache = openMarketCache(files, market.code);
  const resumable = openResumableZips(files, cache);
  const rail = createRailChooser(deps);
  /** Zips that arrived in an update that then failed. */
  const pendingZips = new Map<string, CachedZip>();
  /** Whether one of them was put together from two downloads. */
  let hasResumed = false;
  /** Why the import refused those zips, so that it need not read them again. */
  let failedImport:
    { readonly key: string; readonly error: unknown } | undefined;

  const isUpToDate = (loaded: Loaded): boolean =>
    isReadable(loaded) &&
    loaded.entry.revision === revision &&
    !rail.hasBetter(loaded.entry.railLines);

  const summarize = (
    checkedAt: number,
    all: readonly Loaded[]
  ): CachedTimetables => ({
    checkedAt,
    readable: all.filter(isReadable),
    needsRebuild: !all.every(isUpToDate),
  });

  async function load(): Promise<readonly [number, Loaded[]]> {
    const index = await cache.readIndex();
    const all = (index?.entries ?? []).map(async (entry) => {
      const bytes = await readChecksummed(files, entry.packed);
      return { entry, timetable: bytes && openTimetable(bytes) };
    });
    return [index?.checkedAt ?? 0, await Promise.all(all)];
  }

  async function build(
    input: PackInput,
    job: UpdateJob
  ): Promise<CachedTimetable & Pick<Packed, 'writeError'>> {
    const railLines: RailLinesUsed = {};
    const { bytes, sources, packed, writeError } = await (
      deps.packZips ?? packZips
    )({ ...deps, loadRail: rail.loaderFor(railLines) }, market, input, job);
    const { downloadedAt } = input;
    const timetable = openTimetable(bytes)!;
    const { report } = timetable;
    return {
      entry: { ...sources, downloadedAt, packed, revision, railLines, report },
      timetable,
      writeError,
    };
  }

  const commit = (checkedAt: number, all: readonly Loaded[]): Promise<void> =>
    cache.commit({ checkedAt, entries: all.map(({ entry }) => entry) });

  /** Cleaning up first frees the room that a killed download took up. */
  function exclusively(
    work: () => Promise<CachedTimetables>
  ): Promise<CachedTimetables> {
    const removeUnused = (): Promise<void> =>
      cache.removeUnused([...pendingZips.values()]).catch(() => undefined);
    return cache.withLock(() =>
      removeUnused().then(work).finally(removeUnused)
    );
  }

  /** A timetable that has the runs which the entry kept from the one before. */
  async function withEarlierRuns(
    { entry: { earlierRuns, downloadedAt }, timetable }: Loaded,
    job: UpdateJob
  ): Promise<Timetable | null> {
    if (!earlierRuns) return null;
    return (
      timetable ??
      build({ zips: [earlierRuns], downloadedAt }, job).then(
        (built) => built.timetable,
        () => null
      )
    );
  }

  async function rebuild(job: UpdateJob): Promise<CachedTimetables> {
    const [checkedAt, all] = await load();
    for (const [i, loaded] of all.entries()) {
      if (isUpToDate(loaded)) continue;
      try {
        const own = await withEarlierRuns(loaded, job);
        const replaces = own ? [own] : timetablesOf(all.slice(0, i));
        const input = { ...loaded.entry, replaces };
        const { writeError, ...rebuilt } = await build(input, job);
        // Shown even if a full disk keeps it from being saved.
        all[i] = withUnreached(rebuilt, loaded.entry.unreached);
        if (writeError) throw writeError;
        await commit(checkedAt, all);
      } catch (error) {
        if (job.signal.aborted) throw error;
        // The disk is as it was. What is still unreadable, `update` replaces.
        break;
      }
    }
    return summarize(checkedAt, all);
  }

  /** Brings `pendingZips` up to date, and gives those that exist in feed order. */
  async function download(
    job: UpdateJob
  ): Promise<{ zips: CachedZip[]; unreached: string[] }> {
    const sources = zipSourcesOf(market, deps.feedBase);
    // Pieces that have piled up arrive as microtasks, which let nothing else run.
    const pacer = createSlicePacer(deps.yieldThread, job.signal);
    const failures = await downloadMarket(
      deps,
      sources,
      resumable.updater(pendingZips, pacer, () => (hasResumed = true)),
      {
        ...job,
        onProgress: (received, total, index) =>
          job.onProgress(
            'downloading',
            total && (index + Math.min(received / total, 1)) / sources.length
          ),
      }
    );
    return {
      zips: sources.flatMap(({ id }) => pendingZips.get(id) ?? []),
      unreached: [...failures.keys()],
    };
  }

  async function downloadAndPack(
    job: UpdateJob,
    reuse: boolean
  ): Promise<CachedTimetables> {
    const [, all] = await load();
    const newest = all.at(-1);
    const cachedZips =
      reuse && newest && isUpToDate(newest) ? newest.entry.zips : [];
    for (const zip of cachedZips)
      if (!pendingZips.has(zip.id)) pendingZips.set(zip.id, zip);
    const { zips, unreached } = await download(job);
    const key = keyOf(zips);
    if (key === failedImport?.key) throw failedImport.error;

    let next = all;
    if (key !== keyOf(cachedZips)) {
      const input: PackInput = {
        zips,
        lastGood: downloadsOf(all),
        downloadedAt: clock(),
        replaces: timetablesOf(all),
      };
      const { writeError, ...fresh } = await build(input, job).catch(
        (error: unknown) => {
          if (isInvalidFeed(error)) failedImport = { key, error };
          throw error;
        }
      );
      if (fresh.entry.report.isSample && all.some(isReal)) {
        const error = new FeedError('refused', 'It offers only the sample');
        failedImport = { key, error };
        throw error;
      }
      if (writeError) throw writeError;
      next = stillNeeded([...all.filter(isReadable), fresh], clock());
    }
    next = [...next.slice(0, -1), withUnreached(next.at(-1)!, unreached)];
    const checkedAt = clock();
    await commit(checkedAt, next);
    clearPending();
    await resumable
      .giveUp((id) => !unreached.includes(id))
      .catch(() => undefined);
    return summarize(checkedAt, next);
  }

  function clearPending(): void {
    pendingZips.clear();
    failedImport = undefined;
    hasResumed = false;
  }

  async function update(
    job: UpdateJob,
    reuse: boolean
  ): Promise<CachedTimetables> {
    try {
      return await downloadAndPack(job, reuse);
    } catch (error) {
      const failure = toFailure(error);
      const isRefused = error === failedImport?.error;
      const isStorage = failure.code === 'storage';
      // Bytes that were not downloaded again may be what is at fault.
      const mayBeKeptBytes = isRefused
        ? hasResumed
        : isStorage && error instanceof FeedError;
      if (isLocalFailure(failure) || mayBeKeptBytes) clearPending();
      if (isRefused || isStorage) await resumable.giveUp(() => true);
      if (reuse && mayBeKeptBytes) return update(job, false);
      throw error;
    }
  }

  return {
    open: async () => summarize(...(await load())),
    rebuild: (job) => exclusively(() => rebuild(job)),
    update: (job) => exclusively(() => update(job, true)),
    remove: () =>
      cache.withLock(() => {
        clearPending();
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

const keyOf = (zips: readonly CachedZip[]): string => JSON.stringify(zips);

const timetablesOf = (all: readonly Loaded[]): Timetable[] =>
  all.flatMap(({ timetable }) => timetable ?? []);

/** Newest first. */
const downloadsOf = (all: readonly Loaded[]): CachedZip[] =>
  [...all]
    .reverse()
    .flatMap(({ entry }) => entry.zips.concat(entry.lastGood ?? []));

const withUnreached = (
  loaded: Loaded,
  unreached?: readonly string[]
): Loaded => ({
  ...loaded,
  entry: { ...loaded.entry, unreached },
});

const isReal = ({ entry }: Loaded): boolean => !entry.report.isSample;

function isInvalidFeed(error: unknown): boolean {
  const failure = toFailure(error);
  return !isOffline(failure) && !isLocalFailure(failure);
}
