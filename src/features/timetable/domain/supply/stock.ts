import { FeedRefusal } from '../feed-failure';
import type { Market } from '../markets/market';
import { openTimetable, type Timetable } from '../packed/timetable';
import { downloadMarket } from './download-market';
import type { KeptZip } from './kept-zip';
import { type CacheEntry, openMarketCache } from './market-cache';
import { type PackInput, packZips } from './pack-zips';
import { readSealed, writeSealed } from './sealed-file';
import { createSlicePacer } from './slice-pacer';
import { inForce, stillNeeded } from './succession';
import type { Job, SupplyDeps } from './supply-deps';
import { isOffline, toFailure } from './to-failure';

export interface Held {
  readonly entry: CacheEntry;
  readonly timetable: Timetable;
}

/** What the device has of one market. */
export interface Stock {
  /** When the server last confirmed it; zero if it never has. */
  readonly checkedAt: number;
  /** The timetables that can be opened, oldest first. */
  readonly held: readonly Held[];
  /** Whether some are damaged, or were packed by another version of the app. */
  readonly needsRebuild: boolean;
}

/** Keeps one market's stock. No failure or kill leaves it with less. */
export interface StockKeeper {
  /** Reads the cache, and neither waits for a lock nor writes. */
  readonly open: () => Promise<Stock>;
  /** Packs the kept downloads again where that is needed, without a network. */
  readonly rebuild: (job: Job) => Promise<Stock>;
  /** Asks the server for a newer timetable, and takes it in. */
  readonly update: (job: Job) => Promise<Stock>;
}

interface Loaded {
  readonly entry: CacheEntry;
  readonly timetable: Timetable | null;
}

const isHeld = (loaded: Loaded): loaded is Held => loaded.timetable !== null;

export function createStockKeeper(
  deps: SupplyDeps,
  market: Market
): StockKeeper {
  const { files, clock, revision } = deps;
  const cache = openMarketCache(files, market.code);
  /** Zips that arrived in an update that then failed. */
  const drafts = new Map<string, KeptZip>();
  /** Why the import refused those zips, so that it need not read them again. */
  let verdict: { readonly key: string; readonly error: unknown } | undefined;

  const isSound = (loaded: Loaded): boolean =>
    isHeld(loaded) && loaded.entry.revision === revision;

  const stockOf = (checkedAt: number, all: readonly Loaded[]): Stock => ({
    checkedAt,
    held: all.filter(isHeld),
    needsRebuild: !all.every(isSound),
  });

  async function load(): Promise<readonly [number, Loaded[]]> {
    const index = await cache.readIndex();
    const all = (index?.entries ?? []).map(async (entry) => {
      const bytes = await readSealed(files, entry.packed);
      return { entry, timetable: bytes && openTimetable(bytes) };
    });
    return [index?.checkedAt ?? 0, await Promise.all(all)];
  }

  async function build(
    input: PackInput,
    job: Job
  ): Promise<Held & { readonly save: () => Promise<void> }> {
    const { bytes, sources } = await packZips(deps, market, cache, input, job);
    const { downloadedAt } = input;
    const timetable = openTimetable(bytes)!;
    const packed = await cache.newName('packed');
    const { report } = timetable;
    return {
      entry: { ...sources, downloadedAt, packed, revision, report },
      timetable,
      save: () =>
        writeSealed(files, packed, bytes, createSlicePacer(deps.yieldThread)),
    };
  }

  const commit = (checkedAt: number, all: readonly Loaded[]): Promise<void> =>
    cache.commit({ checkedAt, entries: all.map(({ entry }) => entry) });

  /** Sweeping first frees the room that a killed download took up. */
  function exclusively(work: () => Promise<Stock>): Promise<Stock> {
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

  async function rebuild(job: Job): Promise<Stock> {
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

  async function takeIn(job: Job, reuse: boolean): Promise<Stock> {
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
        const error = new FeedRefusal('refused', 'It offers only the sample');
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

  async function update(job: Job, reuse: boolean): Promise<Stock> {
    try {
      return await takeIn(job, reuse);
    } catch (error) {
      const { code } = toFailure(error);
      if (code === 'storage' || code === 'cancelled') forgetDrafts();
      if (reuse && error instanceof FeedRefusal && code === 'storage') {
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

const keyOf = (zips: readonly KeptZip[]): string => JSON.stringify(zips);

const shownOf =
  (all: readonly Loaded[]) =>
  (instant: number): Timetable | undefined =>
    inForce(all.filter(isHeld), instant)?.timetable;

/** Newest first. */
const downloadsOf = (all: readonly Loaded[]): KeptZip[] =>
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
