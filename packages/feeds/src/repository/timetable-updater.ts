import { FeedError, type Market } from '@train-timetable-map/timetable';

import type { CachedZip } from '../cache/cached-zip';
import type { MarketCache } from '../cache/market-cache';
import { openResumableZips } from '../cache/resumable-zips';
import { createSlicePacer } from '../common/slice-pacer';
import { downloadMarket } from '../download/download-market';
import { zipSourcesOf } from '../download/feed-addresses';
import { isLocalFailure, isOffline, toFailure } from '../download/to-failure';
import {
  type CachedTimetables,
  type Entries,
  isReadable,
  type LoadedEntry,
  timetablesOf,
  withUnreached,
} from './cached-timetables';
import type { PackInput } from './pack-zips';
import type { RepositoryDeps, UpdateJob } from './repository-deps';
import { stillNeeded } from './select-timetable';

const keyOf = (zips: readonly CachedZip[]): string => JSON.stringify(zips);

/** Newest first. */
const downloadsOf = (all: readonly LoadedEntry[]): CachedZip[] =>
  [...all]
    .reverse()
    .flatMap(({ entry }) => entry.zips.concat(entry.lastGood ?? []));

const isReal = ({ entry }: LoadedEntry): boolean => !entry.report.isSample;

function isInvalidFeed(error: unknown): boolean {
  const failure = toFailure(error);
  return !isOffline(failure) && !isLocalFailure(failure);
}

interface TimetableUpdater {
  readonly update: (job: UpdateJob) => Promise<CachedTimetables>;
  /** Downloads that no entry names yet, and that a clean-up must leave. */
  readonly pending: () => CachedZip[];
  readonly clearPending: () => void;
}

export function createTimetableUpdater(
  deps: RepositoryDeps,
  market: Market,
  cache: MarketCache,
  { load, build, commit, isUpToDate, summarize }: Entries
): TimetableUpdater {
  const { files, clock } = deps;
  const resumable = openResumableZips(files, cache);
  /** Zips that arrived in an update that then failed. */
  const pendingZips = new Map<string, CachedZip>();
  /** Whether one of them was put together from two downloads. */
  let hasResumed = false;
  /** Why the import refused those zips, so that it need not read them again. */
  let failedImport:
    { readonly key: string; readonly error: unknown } | undefined;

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
    update: (job) => update(job, true),
    pending: () => [...pendingZips.values()],
    clearPending,
  };
}
