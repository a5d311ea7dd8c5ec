import { existsSync } from 'node:fs';
import { readFile, stat } from 'node:fs/promises';
import { homedir } from 'node:os';
import { join, resolve } from 'node:path';

import {
  createHttpGet,
  downloadFeed,
  downloadLive,
  type Edition,
  type FeedDownload,
  type HttpGet,
  toFailure,
  tryEachFeed,
} from '@train-timetable-map/feeds';
import {
  type Clock,
  FeedError,
  type FeedFailure,
  type FeedNotes,
  type FeedSource,
  HOUR,
  type LiveSource,
  loadImporter,
  type Market,
  systemClock,
} from '@train-timetable-map/timetable';
import { ResultAsync } from 'neverthrow';
import * as z from 'zod';

import { importZips } from './import-zips';
import { replaceFile } from './replace-file';

/** Under a day, so that the app's daily refresh always finds news. */
const FRESH_SEC = 12 * HOUR;

/** An app that polls on the dot must not find the last message still fresh. */
const POLL_SLACK_SEC = 1;

const NOTE_VERSION = 1;

/** Kept beside each downloaded zip. */
const noteSchema = z.object({
  version: z.literal(NOTE_VERSION),
  checkedAt: z.number(),
  edition: z.object({
    url: z.string(),
    etag: z.string().nullable(),
    modified: z.string().nullable(),
  }),
});
type Note = z.infer<typeof noteSchema>;

export interface ZipOnDisk {
  /** The id of its `FeedSource`, or the market's code for a single zip. */
  readonly id: string;
  readonly path: string;
}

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

export type FetchOptions = Pick<
  FeedDownload,
  'signal' | 'onProgress' | 'consent'
>;

/** The markets' files on this computer's disk. */
export interface FeedCache {
  /** Where files made from the zips may be kept. */
  readonly cacheDir: string;
  /** Brings the market's zips up to date. Fails only if all its feeds do. */
  readonly fetchZips: (
    market: Market,
    options?: FetchOptions
  ) => ResultAsync<MarketZips, FeedFailure>;
  /** The zips as last fetched, or null if there are none. */
  readonly keptZips: (market: Market) => ZipOnDisk[] | null;
  /** The path of the market's live data, no older than its quota demands. */
  readonly fetchLive: (market: Market) => ResultAsync<string, FeedFailure>;
}

/** FEEDS_DIR if it is set, and then nobody is contacted; else the publishers. */
export function openFeedCache(env = process.env): FeedCache {
  const cacheDir = join(
    env.XDG_CACHE_HOME || join(homedir(), '.cache'),
    'train-timetable-map'
  );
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
    keptZips: ({ code }) =>
      ifPresent([{ id: code, path: join(folder, `${code}.zip`) }]),
    fetchLive: ({ code }) => find(`${code}.pb`),
  };
}

export function publisherCache(
  get: HttpGet,
  clock: Clock,
  cacheDir: string
): FeedCache {
  const zipOf = ({ code }: Market, { id }: FeedSource): ZipOnDisk => ({
    id,
    path: join(cacheDir, `${code}.${id}.zip`),
  });
  const keptZips: FeedCache['keptZips'] = (market) =>
    ifPresent(market.feeds.map((source) => zipOf(market, source)));
  const isWithin = (seconds: number, since: number): boolean =>
    Math.abs(clock() - since) < seconds;

  /** By path, the edition that the import refused, so that it is fetched once. */
  const refused = new Map<string, { edition: Edition; error: unknown }>();

  async function refreshZip(
    market: Market,
    source: FeedSource,
    options: FetchOptions
  ): Promise<void> {
    const { path } = zipOf(market, source);
    const note = existsSync(path) ? await readNote(path) : null;
    if (note && isWithin(FRESH_SEC, note.checkedAt)) return;
    const known = note?.edition ?? null;
    const edition = await replaceFile(path, async (file, draft) => {
      const { readSchedule } = await loadImporter();
      const refusal = refused.get(path);
      const fetched = await downloadFeed({
        ...options,
        get,
        source,
        known: refusal?.edition ?? known,
        sink: {
          begin: () => file.truncate(0),
          write: (piece) => file.appendFile(piece),
        },
      });
      if (!fetched && refusal) throw refusal.error;
      refused.delete(path);
      // Only a download that would replace another is worth the wait.
      if (fetched && existsSync(path)) {
        await importZips(readSchedule, [{ id: source.id, path: draft }], {
          market: market.code,
        }).catch((error: unknown) => {
          refused.set(path, { edition: fetched, error });
          throw error;
        });
      }
      return fetched;
    });
    const next: Note = {
      version: NOTE_VERSION,
      checkedAt: clock(),
      edition: edition ?? known!,
    };
    await replaceFile(`${path}.json`, (file) =>
      file.appendFile(JSON.stringify(next))
    );
  }

  async function refreshLive(path: string, source: LiveSource): Promise<void> {
    // The time of the last call is on disk, so a restart spends no quota.
    const calledAt = await readFile(`${path}.called`, 'utf8').catch(() => '');
    if (isWithin(source.intervalSec - POLL_SLACK_SEC, Number(calledAt))) {
      const kept = await stat(path).catch(() => null);
      if (kept && Math.round(kept.mtimeMs / 1000) >= Number(calledAt)) return;
      throw new FeedError('refused', 'The last call for live data failed');
    }
    const now = Math.floor(clock());
    await replaceFile(`${path}.called`, (file) => file.appendFile(`${now}`));
    const bytes = await downloadLive(get, source);
    await replaceFile(path, async (file) => {
      await file.appendFile(bytes);
      await file.utimes(now, now);
    });
  }

  return {
    cacheDir,
    fetchZips: ResultAsync.fromThrowable(async (market, options = {}) => {
      const failures = await tryEachFeed(market.feeds, (source) =>
        refreshZip(market, source, options)
      );
      return { zips: keptZips(market)!, failures };
    }, toFailure),
    keptZips,
    fetchLive: ResultAsync.fromThrowable(async ({ code, realtime }) => {
      if (!realtime) throw new FeedError('refused', `${code} has no realtime`);
      const path = join(cacheDir, `${code}.pb`);
      await refreshLive(path, realtime);
      return path;
    }, toFailure),
  };
}

function ifPresent(zips: ZipOnDisk[]): ZipOnDisk[] | null {
  const present = zips.filter(({ path }) => existsSync(path));
  return present.length > 0 ? present : null;
}

/** A note that cannot be read only costs a download. */
function readNote(zipPath: string): Promise<Note | null> {
  return readFile(`${zipPath}.json`, 'utf8')
    .then((text) => noteSchema.parse(JSON.parse(text)))
    .catch(() => null);
}
