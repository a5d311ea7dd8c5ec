import {
  FeedError,
  type Market,
  openTimetable,
  type Timetable,
} from '@train-timetable-map/timetable';

import type { CachedZip } from '../cache/cached-zip';
import { readChecksummed, writeChecksummed } from '../cache/checksummed-file';
import { type CacheEntry, openMarketCache } from '../cache/market-cache';
import { createSlicePacer } from '../common/slice-pacer';
import { isOffline, toFailure } from '../download/to-failure';
import { downloadMarket } from './download-market';
import { type PackInput, packZips } from './pack-zips';
import type { Job, RepositoryDeps } from './repository-deps';
import { selectTimetable, stillNeeded } from './select-timetable';

export interface CachedTimetable {
  readonly entry: CacheEntry;
  readonly timetable: Timetable;
}

/** What the device has of one market. */
export interface CachedTimetables {
  /** When the server last confirmed it; zero if it never has. */
  readonly checkedAt: number;
  /** The timetables that can be opened, oldest first. */
  readonly held: readonly CachedTimetable[];
  /** Whether some are damaged, or were packed by another version of the app. */
  readonly needsRebuild: boolean;
}

/** Keeps one market's stock. No failure or kill leaves it with less. */
export interface TimetableCache {
  /** Reads the cache, and neither waits for a lock nor writes. */
  readonly open: () => Promise<CachedTimetables>;
  /** Packs the kept downloads again where that is needed, without a network. */
  readonly rebuild: (job: Job) => Promise<CachedTimetables>;
  /** Asks the server for a newer timetable, and takes it in. */
  readonly update: (job: Job) => Promise<CachedTimetables>;
}

interface Loaded {
  readonly entry: CacheEntry;
  readonly timetable: Timetable | null;
}

const isHeld = (loaded: Loaded): loaded is CachedTimetable =>
  loaded.timetable !== null;

export function createTimetableCache(
  deps: RepositoryDeps,
  market: Market
): TimetableCache {
  const { files, clock, revision } = deps;
  const cache = openMarketCache(files, market.code);
  /** Zips that arrived in an update that then failed. */
  const drafts = new Map<string, CachedZip>();
  /** Why the import refused those zips, so that it need not read them again. */
  let verdict: { readonly key: string; readonly error: unknown } | undefined;

  const isSound = (loaded: Loaded): boolean =>
    isHeld(loaded) && loaded.entry.revision === revision;

  const stockOf = (
    checkedAt: number,
    all: readonly Loaded[]
  ): CachedTimetables => ({
    checkedAt,
    held: all.filter(isHeld),
    needsRebuild: !all.every(isSound),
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
    job: Job
  ): Promise<CachedTimetable & { readonly save: () => Promise<void> }> {
    const { bytes, sources } = await packZips(deps, market, cache, input, job);
    const { downloadedAt } = input;
    const timetable = openTimetable(bytes)!;
    const packed = await cache.newName('packed');
    const { report } = timetable;
    return {
      entry: { ...sources, downloadedAt, packed, revision, report },
      timetable,
      save: () =>
        writeChecksummed(
          files,
          packed,
          bytes,
          createSlicePacer(deps.yieldThread)
        ),
    };
  }

  const commit = (checkedAt: number, all: readonly Loaded[]): Promise<void> =>
    cache.commit({ checkedAt, entries: all.map(({ entry }) => entry) });

  /** Sweeping first frees the room that a killed download took up. */
  function exclusively(
    work: () => Promise<CachedTimetables>
  ): Promise<CachedTimetables> {
    const sweep = (): Promise<void> =>
      cache.sweep([...drafts.values()]).catch(() => undefined);
    return cache.withLock(() => sweep().then(work).finally(sweep));
  }

  /** A timetable that has the runs which the entry kept from its forerunner. */
  async function withEarlierRuns(
    { entry: { earlierRuns, downloadedAt }, timetable }: Loaded,
    job: Job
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

  async function rebuild(job: Job): Promise<CachedTimetables> {
    const [checkedAt, all] = await load();
    for (const [i, loaded] of all.entries()) {
      if (isSound(loaded)) continue;
      try {
        const own = await withEarlierRuns(loaded, job);
        const timetableAt = own ? () => own : shownOf(all.slice(0, i));
        const input = { ...loaded.entry, timetableAt };
        const { save, ...rebuilt } = await build(input, job);
        // Shown even if a full disk keeps it from being saved.
        all[i] = noting(rebuilt, loaded.entry.unreached);
        await save();
        await commit(checkedAt, all);
      } catch (error) {
        if (job.signal.aborted) throw error;
        // The disk is as it was. What is still unsound, `update` replaces.
        break;
      }
    }
    return stockOf(checkedAt, all);
  }

  async function takeIn(job: Job, reuse: boolean): Promise<CachedTimetables> {
    const [, all] = await load();
    const newest = all.at(-1);
    const atHand = reuse && newest && isSound(newest) ? newest.entry.zips : [];
    for (const zip of atHand) if (!drafts.has(zip.id)) drafts.set(zip.id, zip);
    const { zips, unreached } = await downloadMarket(
      deps,
      market,
      cache,
      drafts,
      job
    );
    const key = keyOf(zips);
    if (key === verdict?.key) throw verdict.error;

    let next = all;
    if (key !== keyOf(atHand)) {
      const input: PackInput = {
        zips,
        lastGood: downloadsOf(all),
        downloadedAt: clock(),
        timetableAt: shownOf(all),
      };
      const { save, ...fresh } = await build(input, job).catch(
        (error: unknown) => {
          if (isAboutContent(error)) verdict = { key, error };
          throw error;
        }
      );
      if (fresh.entry.report.isSample && all.some(isReal)) {
        const error = new FeedError('refused', 'It offers only the sample');
        verdict = { key, error };
        throw error;
      }
      await save();
      next = stillNeeded([...all.filter(isHeld), fresh], clock());
    }
    next = [...next.slice(0, -1), noting(next.at(-1)!, unreached)];
    const checkedAt = clock();
    await commit(checkedAt, next);
    forgetDrafts();
    return stockOf(checkedAt, next);
  }

  function forgetDrafts(): void {
    drafts.clear();
    verdict = undefined;
  }

  async function update(job: Job, reuse: boolean): Promise<CachedTimetables> {
    try {
      return await takeIn(job, reuse);
    } catch (error) {
      const { code } = toFailure(error);
      if (code === 'storage' || code === 'cancelled') forgetDrafts();
      if (reuse && error instanceof FeedError && code === 'storage') {
        // A zip that was not downloaded again has turned out to be damaged.
        return update(job, false);
      }
      throw error;
    }
  }

  return {
    open: async () => stockOf(...(await load())),
    rebuild: (job) => exclusively(() => rebuild(job)),
    update: (job) => exclusively(() => update(job, true)),
  };
}

const keyOf = (zips: readonly CachedZip[]): string => JSON.stringify(zips);

const shownOf =
  (all: readonly Loaded[]) =>
  (instant: number): Timetable | undefined =>
    selectTimetable(all.filter(isHeld), instant)?.timetable;

/** Newest first. */
const downloadsOf = (all: readonly Loaded[]): CachedZip[] =>
  [...all]
    .reverse()
    .flatMap(({ entry }) => entry.zips.concat(entry.lastGood ?? []));

const noting = (loaded: Loaded, unreached?: readonly string[]): Loaded => ({
  ...loaded,
  entry: { ...loaded.entry, unreached },
});

const isReal = ({ entry }: Loaded): boolean => !entry.report.isSample;

function isAboutContent(error: unknown): boolean {
  const failure = toFailure(error);
  return (
    !isOffline(failure) && !['storage', 'cancelled'].includes(failure.code)
  );
}
