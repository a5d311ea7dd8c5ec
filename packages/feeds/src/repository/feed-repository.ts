import {
  type FeedFailure,
  type FeedReport,
  type LiveData,
  type Market,
  type MarketCode,
  type Timetable,
} from '@train-timetable-map/timetable';
import { ResultAsync } from 'neverthrow';

import { openMarketCache, type RailLinesUsed } from '../cache/market-cache';
import { measureMarkets, type StoredBytes } from '../cache/market-storage';
import { toFailure } from '../download/to-failure';
import type { CachedTimetables } from './cached-timetables';
import { createLiveRepository, type LiveRepository } from './live-repository';
import { probeServer } from './probe-server';
import type { RepositoryDeps, UpdateJob } from './repository-deps';
import { selectTimetable } from './select-timetable';
import { createTimetableCache, type TimetableCache } from './timetable-cache';

export interface CacheSummary {
  readonly downloadedAt: number;
  readonly report: FeedReport;
  readonly railLines?: RailLinesUsed;
}

/** One market's timetable and live data, from the cache and the server. */
export interface MarketRepository extends LiveRepository {
  readonly market: Market;
  /** Empty if the cache cannot be read. */
  readonly open: () => Promise<CachedTimetables>;
  readonly rebuild: (
    job: UpdateJob
  ) => ResultAsync<CachedTimetables, FeedFailure>;
  readonly update: (
    job: UpdateJob
  ) => ResultAsync<CachedTimetables, FeedFailure>;
  readonly remove: () => ResultAsync<void, FeedFailure>;
  readonly lookForRail: TimetableCache['lookForRail'];
  /** Fails if the server cannot be reached. Downloads nothing. */
  readonly probe: (
    cached: CachedTimetables,
    job: UpdateJob
  ) => ResultAsync<void, FeedFailure>;
}

/** Every market's feeds. Needs no React, and none of its calls rejects. */
export interface FeedRepository {
  readonly forMarket: (code: MarketCode) => MarketRepository;
  /** The cached timetable that is in force, without any download. */
  readonly readCached: (code: MarketCode) => Promise<Timetable | null>;
  /** The market's live data, from the server if its quota allows a call. */
  readonly readLive: (
    code: MarketCode,
    timetable: Timetable
  ) => Promise<LiveData | null>;
  /** The newest download of each market that has one. */
  readonly summaries: () => Promise<Partial<Record<MarketCode, CacheSummary>>>;
  /** The room that each market takes on the device. */
  readonly storedBytes: () => Promise<StoredBytes>;
}

export const NO_TIMETABLES: CachedTimetables = {
  checkedAt: 0,
  readable: [],
  needsRebuild: false,
};

function createMarketRepository(
  deps: RepositoryDeps,
  market: Market
): MarketRepository {
  const cache = createTimetableCache(deps, market);
  return {
    market,
    open: () => cache.open().catch(() => NO_TIMETABLES),
    rebuild: ResultAsync.fromThrowable(cache.rebuild, toFailure),
    update: ResultAsync.fromThrowable(cache.update, toFailure),
    remove: ResultAsync.fromThrowable(cache.remove, toFailure),
    lookForRail: cache.lookForRail,
    probe: ResultAsync.fromThrowable(
      ({ readable }, { signal }) =>
        probeServer(deps, market, readable.at(-1)?.entry.zips ?? [], signal),
      toFailure
    ),
    ...createLiveRepository(deps, market),
  };
}

export function createFeedRepository(deps: RepositoryDeps): FeedRepository {
  const repositories: Partial<Record<MarketCode, MarketRepository>> = {};
  const forMarket = (code: MarketCode): MarketRepository =>
    (repositories[code] ??= createMarketRepository(deps, deps.markets[code]));

  const unattended: UpdateJob = {
    signal: new AbortController().signal,
    onProgress: () => undefined,
    confirm: async () => false,
  };

  return {
    forMarket,
    async readCached(code) {
      const repository = forMarket(code);
      let cached = await repository.open();
      if (cached.needsRebuild && cached.readable.length === 0) {
        cached = await repository.rebuild(unattended).unwrapOr(cached);
      }
      return selectTimetable(cached.readable, deps.clock())?.timetable ?? null;
    },
    readLive: async (code, timetable) =>
      (await forMarket(code).pollLive(timetable)).data,
    storedBytes: () => measureMarkets(deps.files).catch(() => ({})),
    async summaries() {
      const found: Partial<Record<MarketCode, CacheSummary>> = {};
      for (const { code } of Object.values(deps.markets)) {
        const cache = openMarketCache(deps.files, code);
        const index = await cache.readIndex().catch(() => null);
        const newest = index?.entries.at(-1);
        if (newest) found[code] = newest;
      }
      return found;
    },
  };
}
