import { readdir } from 'node:fs/promises';
import { join } from 'node:path';

import {
  loadImporter,
  type MarketCode,
  openTimetable,
  type Timetable,
  unpaced,
} from '@train-timetable-map/timetable';

import { cacheFolder } from '../feeds/cache-folder';
import { loadBundledRail } from '../feeds/import-zips';
import { nodeUnpacker } from '../feeds/node-unpacker';
import { inPackage } from '../package-root';
import { readRailFile } from '../rail/rail-file';
import { version } from '../version';
import { cachedImport, type ImportInputs } from './import-cache';
import { filesOfFeed, openFeed } from './open-feed';

export interface FeedOptions {
  readonly feed: string;
  readonly market?: MarketCode;
  readonly rail?: string;
}

/** The bundle's entry names each chunk by its hash, so it changes with any code. */
const PROGRAM = join(__dirname, 'main.mjs');

async function inputsOf({
  feed,
  market,
  rail,
}: FeedOptions): Promise<ImportInputs> {
  const bundled = inPackage('assets', 'rail');
  const lines = rail
    ? [rail]
    : (await readdir(bundled)).map((name) => join(bundled, name));
  return {
    paths: [PROGRAM, ...lines, ...(await filesOfFeed(feed))],
    options: { market },
  };
}

async function importFeed(options: FeedOptions): Promise<Uint8Array> {
  const { importTimetable } = await loadImporter();
  const { feed, market = null, rail } = options;
  const loadRail = rail ? await readRailFile(rail) : loadBundledRail;
  const bytes = await openFeed(feed);
  const packed = await importTimetable({
    files: [{ id: market ?? 'feed', bytes }],
    market,
    release: version,
    loadRail,
    pacer: unpaced,
    unpacker: nodeUnpacker,
  });
  await bytes.close();
  if (packed.isErr()) throw new Error(`${feed}: ${packed.error.detail}`);
  return packed.value;
}

/** Imports the feed, unless an earlier command has. */
export async function loadTimetable(options: FeedOptions): Promise<Timetable> {
  const packed = await cachedImport(
    join(cacheFolder(), 'imports'),
    inputsOf(options),
    () => importFeed(options)
  );
  return openTimetable(packed)!;
}
