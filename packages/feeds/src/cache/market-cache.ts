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
  readonly readIndex: () => Promise<CacheIndex | null>;
  /** A name that no file has, for a write that must disturb nothing. */
  readonly newName: (kind: 'zip' | 'packed') => Promise<string>;
  /** Switches to the index in one step. Call with the lock readable. */
  readonly commit: (index: CacheIndex) => Promise<void>;
  /** Removes what neither the index nor `pending` names. Needs the lock. */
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
  const prefix = `${CACHE_VERSION}.${code}.`;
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
    for (const name of names.filter((each) => each.includes('.index.'))) {
      const index = await readChecksummedJson<CacheIndex>(files, name);
      if (index) return { serial: serialOf(name), index };
    }
    return null;
  }

  return {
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
      for (const name of names) {
        if (!used.has(name) && serialOf(name) !== found?.serial) {
          await files.remove(name);
        }
      }
    },
  };
}
