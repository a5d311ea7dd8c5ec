import { existsSync } from 'node:fs';
import { readFile, stat } from 'node:fs/promises';
import { join, resolve } from 'node:path';

import {
  createHttpGet,
  createRealtimeCache,
  downloadMarket,
  type DownloadOptions,
  type HttpGet,
  type LiveKind,
  liveNameOf,
  type RealtimeCache,
  toFailure,
  type ZipUpdater,
} from '@train-timetable-map/feeds';
import {
  type Clock,
  FeedError,
  type FeedFailure,
  type FeedNotes,
  type Market,
  type MarketCode,
  systemClock,
} from '@train-timetable-map/timetable';
import { ResultAsync } from 'neverthrow';

import { cacheFolder } from './cache-folder';
import type { ZipOnDisk } from './import-zips';
import { realtimeFileStore } from './realtime-file-store';
import { zipFileUpdater } from './zip-file-updater';

/** An app that polls on the dot must not find the last message still fresh. */
const POLL_SLACK_SEC = 1;

/** A market's zips in the order of its feeds. */
export interface MarketZips {
  /** A feed that failed is here as its last good copy, if there is one. */
  readonly zips: readonly ZipOnDisk[];
  /** By feed id. */
  readonly failures: ReadonlyMap<string, FeedFailure>;
}

/** Sorts the feeds that failed into those with a copy and those without. */
export function notesOn({ zips, failures }: MarketZips): FeedNotes {
  const hasZip = (id: string): boolean => zips.some((zip) => zip.id === id);
  const failed = [...failures.keys()];
  return {
    missingFeeds: failed.filter((id) => !hasZip(id)),
    outdatedFeeds: failed.filter(hasZip),
  };
}

/** The markets' files on this computer's disk. */
export interface FeedCache {
  /** Where files made from the zips may be kept. */
  readonly cacheDir: string;
  /** Brings the market's zips up to date. Fails only if all its feeds do. */
  readonly fetchZips: (
    market: Market,
    options?: DownloadOptions
  ) => ResultAsync<MarketZips, FeedFailure>;
  /** The zips as last fetched, or null if there are none. */
  readonly cachedZips: (market: Market) => ZipOnDisk[] | null;
  /** The market's live data, no older than its quota demands. */
  readonly fetchLive: (
    market: Market,
    kind: LiveKind
  ) => ResultAsync<Uint8Array, FeedFailure>;
}

/** FEEDS_DIR if it is set, and then nobody is contacted; else the publishers. */
export function openFeedCache(env = process.env): FeedCache {
  const cacheDir = cacheFolder(env);
  return env.FEEDS_DIR
    ? folderCache(resolve(env.FEEDS_DIR), cacheDir)
    : publisherCache(createHttpGet(), systemClock, cacheDir);
}

export function folderCache(folder: string, cacheDir: string): FeedCache {
  const find = (name: string): ResultAsync<string, FeedFailure> =>
    ResultAsync.fromPromise(stat(join(folder, name)), () => ({
      code: 'refused' as const,
      detail: `${folder} has no ${name}`,
    })).map(() => join(folder, name));
  return {
    cacheDir,
    fetchZips: ({ code }) =>
      find(`${code}.zip`).map((path) => ({
        zips: [{ id: code, path }],
        failures: new Map(),
      })),
    cachedZips: ({ code }) =>
      ifPresent([{ id: code, path: join(folder, `${code}.zip`) }]),
    fetchLive: ({ code }, kind) =>
      find(`${liveNameOf(code, kind)}.pb`).andThen((path) =>
        ResultAsync.fromPromise(readFile(path), toFailure)
      ),
  };
}

export function publisherCache(
  get: HttpGet,
  clock: Clock,
  cacheDir: string
): FeedCache {
  const zipUpdaters: Partial<Record<MarketCode, ZipUpdater>> = {};
  const realtimeCaches: Record<string, RealtimeCache> = {};
  const zipPath = (code: MarketCode, id: string): string =>
    join(cacheDir, `${code}.${id}.zip`);
  const cachedZips: FeedCache['cachedZips'] = ({ code, feeds }) =>
    ifPresent(feeds.map(({ id }) => ({ id, path: zipPath(code, id) })));

  return {
    cacheDir,
    fetchZips: ResultAsync.fromThrowable(async (market, options) => {
      const { code, feeds } = market;
      const update = (zipUpdaters[code] ??= zipFileUpdater(
        code,
        (id) => zipPath(code, id),
        clock
      ));
      const failures = await downloadMarket({ get }, feeds, update, options);
      return { zips: cachedZips(market)!, failures };
    }, toFailure),
    cachedZips,
    fetchLive: ResultAsync.fromThrowable(async (market, kind) => {
      const { code, [kind]: source } = market;
      if (!source) throw new FeedError('refused', `${code} has no ${kind}`);
      const name = liveNameOf(code, kind);
      const intervalSec = source.intervalSec - POLL_SLACK_SEC;
      const read = (realtimeCaches[name] ??= createRealtimeCache(
        { get, clock },
        { ...source, intervalSec },
        realtimeFileStore(join(cacheDir, `${name}.pb`), intervalSec, clock)
      ));
      const { bytes, calledAt, fetchedAt, failure } = await read();
      if (failure) throw new FeedError(failure.code, failure.detail);
      if (bytes && fetchedAt >= calledAt) return bytes;
      throw new FeedError('refused', 'The last call for live data failed');
    }, toFailure),
  };
}

function ifPresent(zips: ZipOnDisk[]): ZipOnDisk[] | null {
  const present = zips.filter(({ path }) => existsSync(path));
  return present.length > 0 ? present : null;
}
