import {
  FeedError,
  type FeedFile,
  loadImporter,
  type Market,
  type Timetable,
} from '@train-timetable-map/timetable';

import {
  type CachedZip,
  createPartSink,
  openCachedZip,
} from '../cache/cached-zip';
import { writeChecksummed } from '../cache/checksummed-file';
import { type EntrySources, openMarketCache } from '../cache/market-cache';
import { createSlicePacer } from '../common/slice-pacer';
import type { Edition } from '../download/edition';
import type { RepositoryDeps, UpdateJob } from './repository-deps';
import { selectTimetable } from './select-timetable';

type PackDeps = Pick<
  RepositoryDeps,
  'files' | 'loadRail' | 'yieldThread' | 'revision'
>;

export interface PackInput extends Pick<EntrySources, 'zips' | 'lastGood'> {
  readonly downloadedAt: number;
  /** The timetables before this one, oldest first. Runs under way are kept. */
  readonly replaces?: readonly Timetable[];
}

export interface Packed {
  readonly bytes: Uint8Array;
  /** Of the input's `lastGood`, only those that were needed. */
  readonly sources: EntrySources;
  /** The file that has `bytes`. It is removed again unless an index names it. */
  readonly packed: string;
  /** Why that file could not be written. The timetable can still be shown. */
  readonly writeError: unknown;
}

const NOT_DOWNLOADED: Edition = { url: '', etag: null, modified: null };

/** The feeds without a zip. One that is named after the market stands for all. */
function absentFrom(zips: readonly CachedZip[], market: Market): string[] {
  return market.feeds
    .map(({ id }) => id)
    .filter((id) => !zips.some((zip) => [id, market.code].includes(zip.id)));
}

/** Imports the zips into a file, in short slices. Throws the import's failure. */
export async function packZips(
  { files, loadRail, yieldThread, revision }: PackDeps,
  market: Market,
  { zips, lastGood = [], downloadedAt, replaces }: PackInput,
  { signal, onProgress }: Pick<UpdateJob, 'signal' | 'onProgress'>
): Promise<Packed> {
  onProgress('reading', 0);
  const { importTimetable } = await loadImporter().catch(() => {
    throw new FeedError('unreachable', 'The importer could not be loaded');
  });
  const pacer = createSlicePacer(yieldThread, signal);
  const open = (zip: CachedZip): FeedFile => ({
    id: zip.id,
    bytes: openCachedZip(files, zip),
  });
  const copies = lastGood.map(open);
  const older = replaces?.map((timetable) => ({ timetable }));
  const used = new Set<FeedFile>();
  let runsZip: Iterable<Uint8Array> | undefined;
  const imported = await importTimetable({
    files: zips.map(open),
    market: market.code,
    release: revision,
    loadRail,
    pacer,
    onProgress,
    fallback: {
      absent: absentFrom(zips, market),
      files: copies,
      onUse: (file) => used.add(file),
    },
    replaces: older && {
      now: downloadedAt,
      timetableAt: (instant) => selectTimetable(older, instant)?.timetable,
      onKept: (zip) => (runsZip = zip),
    },
  });
  if (imported.isErr()) {
    throw new FeedError(imported.error.code, imported.error.detail);
  }

  const cache = openMarketCache(files, market.code);
  async function keep(pieces: Iterable<Uint8Array>): Promise<CachedZip> {
    const stem = await cache.newName('zip');
    const sink = createPartSink(files, stem, pacer);
    for (const piece of pieces) await sink.write(piece);
    return { id: market.code, edition: NOT_DOWNLOADED, ...(await sink.end()) };
  }
  const sources: EntrySources = {
    zips,
    lastGood: lastGood.filter((_, i) => used.has(copies[i]!)),
    earlierRuns: runsZip && (await keep(runsZip)),
  };
  const bytes = imported.value;
  const packed = await cache.newName('packed');
  const writeError = await writeChecksummed(files, packed, bytes, pacer).then(
    () => null,
    (error: unknown) => error
  );
  return { bytes, sources, packed, writeError };
}
