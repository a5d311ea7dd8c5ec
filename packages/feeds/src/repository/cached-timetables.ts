import {
  type Market,
  openTimetable,
  type Timetable,
} from '@train-timetable-map/timetable';

import { readChecksummed } from '../cache/checksummed-file';
import type {
  CacheEntry,
  MarketCache,
  RailLinesUsed,
} from '../cache/market-cache';
import type { RailChooser } from './choose-rail';
import { type Packed, type PackInput, packZips } from './pack-zips';
import type { RepositoryDeps, UpdateJob } from './repository-deps';

export interface CachedTimetable {
  readonly entry: CacheEntry;
  readonly timetable: Timetable;
}

/** What the device has of one market. */
export interface CachedTimetables {
  /** When the server last confirmed it; zero if it never has. */
  readonly checkedAt: number;
  /** The timetables that can be opened, oldest first. */
  readonly readable: readonly CachedTimetable[];
  /** Whether some are damaged, or were packed by another version or on older rail lines. */
  readonly needsRebuild: boolean;
}

export interface LoadedEntry {
  readonly entry: CacheEntry;
  readonly timetable: Timetable | null;
}

export const isReadable = (loaded: LoadedEntry): loaded is CachedTimetable =>
  loaded.timetable !== null;

/** A market's cache entries, each with its timetable. */
export interface Entries {
  readonly load: () => Promise<
    readonly [checkedAt: number, all: LoadedEntry[]]
  >;
  /** Packs and writes a timetable, which counts only once it is committed. */
  readonly build: (
    input: PackInput,
    job: UpdateJob
  ) => Promise<CachedTimetable & Pick<Packed, 'writeError'>>;
  readonly commit: (
    checkedAt: number,
    all: readonly LoadedEntry[]
  ) => Promise<void>;
  readonly isUpToDate: (loaded: LoadedEntry) => boolean;
  readonly summarize: (
    checkedAt: number,
    all: readonly LoadedEntry[]
  ) => CachedTimetables;
}

export function openEntries(
  deps: RepositoryDeps,
  market: Market,
  cache: MarketCache,
  rail: RailChooser
): Entries {
  const { files, revision } = deps;
  const isUpToDate = (loaded: LoadedEntry): boolean =>
    isReadable(loaded) &&
    loaded.entry.revision === revision &&
    !rail.hasBetter(loaded.entry.railLines);

  return {
    isUpToDate,
    summarize: (checkedAt, all) => ({
      checkedAt,
      readable: all.filter(isReadable),
      needsRebuild: !all.every(isUpToDate),
    }),
    async load() {
      const index = await cache.readIndex();
      const all = (index?.entries ?? []).map(async (entry) => {
        const bytes = await readChecksummed(files, entry.packed);
        return { entry, timetable: bytes && openTimetable(bytes) };
      });
      return [index?.checkedAt ?? 0, await Promise.all(all)];
    },
    async build(input, job) {
      const railLines: RailLinesUsed = {};
      const { bytes, sources, packed, writeError } = await (
        deps.packZips ?? packZips
      )({ ...deps, loadRail: rail.loaderFor(railLines) }, market, input, job);
      const { downloadedAt } = input;
      const timetable = openTimetable(bytes)!;
      const { report } = timetable;
      return {
        entry: {
          ...sources,
          downloadedAt,
          packed,
          revision,
          railLines,
          report,
        },
        timetable,
        writeError,
      };
    },
    commit: (checkedAt, all) =>
      cache.commit({ checkedAt, entries: all.map(({ entry }) => entry) }),
  };
}

export const timetablesOf = (all: readonly LoadedEntry[]): Timetable[] =>
  all.flatMap(({ timetable }) => timetable ?? []);

export const withUnreached = (
  loaded: LoadedEntry,
  unreached?: readonly string[]
): LoadedEntry => ({
  ...loaded,
  entry: { ...loaded.entry, unreached },
});
