import type {
  FeedReport,
  MarketCode,
  RailRegion,
} from '@train-timetable-map/timetable';

import type { SurveyedLines } from '../download/surveyed-rail';
import { type CachedZip, partNames } from './cached-zip';
import { readChecksummedJson, writeChecksummedJson } from './checksummed-file';
import type { FileStore } from './file-store';

/** Starts every file's name, so that no version touches another's files. */
export const CACHE_VERSION = 'v1';

/** Version 1 has no number, and none of the optional fields. */
const INDEX_VERSION = 2;

/** Ends the name of the note that keeps an unfinished download's parts. */
export const RESUME_SUFFIX = '.resume';

export const prefixOf = (code: MarketCode): string =>
  `${CACHE_VERSION}.${code}.`;

export const isIndex = (name: string): boolean => name.includes('.index.');

/** All that is needed to pack a timetable again. */
export interface EntrySources {
  /** The newest download of each feed, also of one that the import refused. */
  readonly zips: readonly CachedZip[];
  /** Earlier downloads used in place of refused or absent feeds. */
  readonly lastGood?: readonly CachedZip[];
  /** The runs kept from the timetable before, as a mirror zip. */
  readonly earlierRuns?: CachedZip;
}

/** For each region whose rail lines an import needed; null for the bundled ones. */
export type RailLinesUsed = Partial<Record<RailRegion, SurveyedLines | null>>;

/** One download and the timetable made from it. */
export interface CacheEntry extends EntrySources {
  readonly downloadedAt: number;
  /** Ids of the feeds that the last check could not download. */
  readonly unreached?: readonly string[];
  /** The name of the packed timetable's file. */
  readonly packed: string;
  /** Names the import's rules at the time of packing. */
  readonly revision: string;
  readonly railLines?: RailLinesUsed;
  readonly report: FeedReport;
}

export interface CacheIndex {
  /** When the server last confirmed the newest entry. */
  readonly checkedAt: number;
  /** Oldest first. More than one while a newer timetable has yet to start. */
  readonly entries: readonly CacheEntry[];
}

export interface MarketCache {
  readonly list: () => Promise<readonly string[]>;
  readonly readIndex: () => Promise<CacheIndex | null>;
  /** A name that no file has, for a write that must disturb nothing. */
  readonly newName: (kind: 'zip' | 'packed') => Promise<string>;
  /** Switches to the index in one step. Call with the lock readable. */
  readonly commit: (index: CacheIndex) => Promise<void>;
  /** Removes what no index, resume note or `pending` names. Needs the lock. */
  readonly removeUnused: (pending: readonly CachedZip[]) => Promise<void>;
  readonly withLock: <T>(work: () => Promise<T>) => Promise<T>;
}

const zipsOf = ({ zips, lastGood, earlierRuns }: EntrySources): CachedZip[] =>
  zips.concat(lastGood ?? [], earlierRuns ?? []);

/** Files are named `<version>.<market>.<serial>.<kind>[.<part>]`. */
export function openMarketCache(
  files: FileStore,
  code: MarketCode
): MarketCache {
  const prefix = prefixOf(code);
  const serialOf = (name: string): number => Number(name.split('.')[2]);
  const listNewestFirst = async (): Promise<string[]> =>
    (await files.list())
      .filter((name) => name.startsWith(prefix))
      .sort((a, b) => serialOf(b) - serialOf(a));

  async function newName(kind: string): Promise<string> {
    const [newest] = await listNewestFirst();
    return `${prefix}${newest ? serialOf(newest) + 1 : 1}.${kind}`;
  }

  async function findIndex(
    names: readonly string[]
  ): Promise<{ readonly serial: number; readonly index: CacheIndex } | null> {
    for (const name of names.filter(isIndex)) {
      const index = await readChecksummedJson<CacheIndex>(files, name);
      if (index) return { serial: serialOf(name), index };
    }
    return null;
  }

  return {
    list: listNewestFirst,
    newName,
    withLock: (work) => files.withLock(prefix, work),
    readIndex: async () =>
      (await findIndex(await listNewestFirst()))?.index ?? null,
    async commit(content) {
      const index = { version: INDEX_VERSION, ...content };
      const stem = await newName('index');
      await writeChecksummedJson(files, `${stem}.0`, index);
      // A spare, so that damage to one small file cannot orphan the large ones.
      await writeChecksummedJson(files, `${stem}.1`, index).catch(
        () => undefined
      );
    },
    async removeUnused(pending) {
      const names = await listNewestFirst();
      const found = await findIndex(names);
      const entries = found?.index.entries ?? [];
      const zips = [...pending, ...entries.flatMap(zipsOf)];
      const used = new Set([
        ...entries.map((entry) => entry.packed),
        ...zips.flatMap(partNames),
      ]);
      const notes = names.filter((name) => name.endsWith(RESUME_SUFFIX));
      const serials = [found?.serial, ...notes.map(serialOf)];
      for (const name of names) {
        if (!used.has(name) && !serials.includes(serialOf(name))) {
          await files.remove(name);
        }
      }
    },
  };
}
