import { ResultAsync } from 'neverthrow';

import type { FeedFailure } from '../feed-failure';
import type { Market, MarketCode } from '../markets/market';
import type { Timetable } from '../packed/timetable';
import { LIVE_EXPIRY_SEC, type LiveData } from '../realtime/live-data';
import { readLiveData } from '../realtime/read-live-data';
import type { FeedReport } from '../schedule';
import { liveSourceOf } from './feed-addresses';
import { createLiveKeeper } from './live-keeper';
import { openMarketCache } from './market-cache';
import { createStockKeeper, type Stock } from './stock';
import { inForce } from './succession';
import type { Job, SupplyDeps } from './supply-deps';
import { toFailure } from './to-failure';

export interface LivePoll {
  /** Null if there is none, or it is expired, damaged or for other trips. */
  readonly live: LiveData | null;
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

export const liveExpiresAt = (live: LiveData): number =>
  live.timestamp + LIVE_EXPIRY_SEC;

function createSupply(deps: SupplyDeps, market: Market): MarketSupply {
  const stock = createStockKeeper(deps, market);
  const source = liveSourceOf(market, deps.feedBase);
  const newestMessage = source && createLiveKeeper(deps, market.code, source);
  return {
    market,
    open: () => stock.open().catch(() => EMPTY_STOCK),
    rebuild: ResultAsync.fromThrowable(stock.rebuild, toFailure),
    update: ResultAsync.fromThrowable(stock.update, toFailure),
    async pollLive(timetable) {
      if (!newestMessage) return { live: null, nextCallAt: Infinity };
      const { bytes, fetchedAt, nextCallAt } = await newestMessage();
      const live =
        bytes && readLiveData(timetable, bytes, fetchedAt).unwrapOr(null);
      const isUsable = live && deps.clock() <= liveExpiresAt(live);
      return { live: isUsable ? live : null, nextCallAt };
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
