import {
  type FeedFailure,
  type FeedReport,
  type LiveData,
  liveExpiresAt,
  type Market,
  type MarketCode,
  readLiveData,
  type Timetable,
} from '@train-timetable-map/timetable';
import { ResultAsync } from 'neverthrow';

import { openMarketCache } from '../cache/market-cache';
import { createRealtimeCache } from '../cache/realtime-cache';
import { openRealtimeStore } from '../cache/realtime-store';
import { liveSourceOf } from '../download/feed-addresses';
import { toFailure } from '../download/to-failure';
import {
  type CachedTimetables,
  createTimetableCache,
} from './cached-timetables';
import { probeServer } from './probe-server';
import type { RepositoryDeps, UpdateJob } from './repository-deps';
import { selectTimetable } from './select-timetable';

export interface LivePoll {
  /** Null if there is none, or it is expired, damaged or for other trips. */
  readonly live: LiveData | null;
  /** The last instant at which `live` may be shown. */
  readonly expiresAt: number;
  readonly nextCallAt: number;
}

export interface CacheSummary {
  readonly downloadedAt: number;
  readonly report: FeedReport;
}

/** One market's timetable and live data, from the cache and the server. */
export interface MarketRepository {
  readonly market: Market;
  /** Empty if the cache cannot be read. */
  readonly open: () => Promise<CachedTimetables>;
  readonly rebuild: (
    job: UpdateJob
  ) => ResultAsync<CachedTimetables, FeedFailure>;
  readonly update: (
    job: UpdateJob
  ) => ResultAsync<CachedTimetables, FeedFailure>;
  /** Fails if the server cannot be reached. Downloads nothing. */
  readonly probe: (
    cached: CachedTimetables,
    job: UpdateJob
  ) => ResultAsync<void, FeedFailure>;
  readonly pollLive: (timetable: Timetable) => Promise<LivePoll>;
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
}

export const NO_TIMETABLES: CachedTimetables = {
  checkedAt: 0,
  readable: [],
  needsRebuild: false,
};

const NO_LIVE = { live: null, expiresAt: 0 } as const;

function createMarketRepository(
  deps: RepositoryDeps,
  market: Market
): MarketRepository {
  const cache = createTimetableCache(deps, market);
  const source = liveSourceOf(market, deps.feedBase);
  const newestMessage =
    source &&
    createRealtimeCache(
      deps,
      source,
      openRealtimeStore(deps.files, market.code)
    );
  return {
    market,
    open: () => cache.open().catch(() => NO_TIMETABLES),
    rebuild: ResultAsync.fromThrowable(cache.rebuild, toFailure),
    update: ResultAsync.fromThrowable(cache.update, toFailure),
    probe: ResultAsync.fromThrowable(
      ({ readable }, { signal }) =>
        probeServer(deps, market, readable.at(-1)?.entry.zips ?? [], signal),
      toFailure
    ),
    async pollLive(timetable) {
      if (!newestMessage) return { ...NO_LIVE, nextCallAt: Infinity };
      const { bytes, fetchedAt, calledAt, pauseSec } = await newestMessage();
      const nextCallAt = calledAt + pauseSec;
      const read =
        bytes && readLiveData(timetable, bytes, fetchedAt).unwrapOr(null);
      if (!read) return { ...NO_LIVE, nextCallAt };
      // A publisher's clock that runs ahead must not keep its data from ageing.
      const live = { ...read, timestamp: Math.min(read.timestamp, fetchedAt) };
      const expiresAt = liveExpiresAt(live, fetchedAt, source.intervalSec);
      if (deps.clock() > expiresAt) return { ...NO_LIVE, nextCallAt };
      return { live, expiresAt, nextCallAt };
    },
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
      (await forMarket(code).pollLive(timetable)).live,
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
