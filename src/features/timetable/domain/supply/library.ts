import { ResultAsync } from 'neverthrow';

import type { FeedFailure } from '../feed-failure';
import type { Market, MarketCode } from '../markets/market';
import type { Timetable } from '../packed/timetable';
import { liveExpiresAt } from '../realtime/live-age';
import type { LiveData } from '../realtime/live-data';
import { readLiveData } from '../realtime/read-live-data';
import type { FeedReport } from '../schedule';
import { liveSourceOf } from './feed-addresses';
import { createLiveKeeper } from './live-keeper';
import { openMarketCache } from './market-cache';
import { probeServer } from './probe-server';
import { createStockKeeper, type Stock } from './stock';
import { inForce } from './succession';
import type { Job, SupplyDeps } from './supply-deps';
import { toFailure } from './to-failure';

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
export interface MarketSupply {
  readonly market: Market;
  /** Empty if the cache cannot be read. */
  readonly open: () => Promise<Stock>;
  readonly rebuild: (job: Job) => ResultAsync<Stock, FeedFailure>;
  readonly update: (job: Job) => ResultAsync<Stock, FeedFailure>;
  /** Fails if the server cannot be reached. Downloads nothing. */
  readonly probe: (stock: Stock, job: Job) => ResultAsync<void, FeedFailure>;
  readonly pollLive: (timetable: Timetable) => Promise<LivePoll>;
}

/** Every market's supply. Needs no React, and none of its calls rejects. */
export interface TimetableLibrary {
  readonly supplyOf: (code: MarketCode) => MarketSupply;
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

export const EMPTY_STOCK: Stock = {
  checkedAt: 0,
  held: [],
  needsRebuild: false,
};

const NO_LIVE = { live: null, expiresAt: 0 } as const;

function createSupply(deps: SupplyDeps, market: Market): MarketSupply {
  const stock = createStockKeeper(deps, market);
  const source = liveSourceOf(market, deps.feedBase);
  const newestMessage = source && createLiveKeeper(deps, market.code, source);
  return {
    market,
    open: () => stock.open().catch(() => EMPTY_STOCK),
    rebuild: ResultAsync.fromThrowable(stock.rebuild, toFailure),
    update: ResultAsync.fromThrowable(stock.update, toFailure),
    probe: ResultAsync.fromThrowable(
      ({ held }, { signal }) =>
        probeServer(deps, market, held.at(-1)?.entry.zips ?? [], signal),
      toFailure
    ),
    async pollLive(timetable) {
      if (!newestMessage) return { ...NO_LIVE, nextCallAt: Infinity };
      const { bytes, fetchedAt, nextCallAt } = await newestMessage();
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

export function createTimetableLibrary(deps: SupplyDeps): TimetableLibrary {
  const supplies: Partial<Record<MarketCode, MarketSupply>> = {};
  const supplyOf = (code: MarketCode): MarketSupply =>
    (supplies[code] ??= createSupply(deps, deps.markets[code]));

  const unattended: Job = {
    signal: new AbortController().signal,
    onProgress: () => undefined,
    confirm: async () => false,
  };

  return {
    supplyOf,
    async readCached(code) {
      const supply = supplyOf(code);
      let stock = await supply.open();
      if (stock.needsRebuild && stock.held.length === 0) {
        stock = await supply.rebuild(unattended).unwrapOr(stock);
      }
      return inForce(stock.held, deps.clock())?.timetable ?? null;
    },
    readLive: async (code, timetable) =>
      (await supplyOf(code).pollLive(timetable)).live,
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
