import { dirname, join } from 'node:path';

import { SingleBar } from 'cli-progress';
import type { Result } from 'neverthrow';

import { unpaced } from '@/core/pacer';
import type {
  FeedFailure,
  Market,
  MarketCode,
} from '@/features/timetable/domain';
import { MARKETS } from '@/features/timetable/domain';
import { readSchedule } from '@/features/timetable/domain/import';
import { writeMirror } from '@/features/timetable/domain/mirror/write-mirror';
import type { Schedule } from '@/features/timetable/domain/schedule';
import type { RailLoader } from '@/features/timetable/domain/track/track-request';

import type { FeedShelf } from '../feeds/feed-shelf';
import { openFeedShelf } from '../feeds/feed-shelf';
import { replaceFile } from '../feeds/replace-file';
import { findSameFile } from '../feeds/same-file';
import {
  loadBundledRail,
  nodeUnpacker,
  openByteSource,
  readRailFile,
} from '../query/import-files';
import { oneLine, printJson, printTable } from '../terminal';

export interface MirrorOptions {
  readonly out: string;
  readonly market?: MarketCode;
  readonly rail?: string;
  readonly json?: boolean;
}

interface Job {
  readonly shelf: FeedShelf;
  readonly loadRail: RailLoader;
  readonly show: (stage: string, share: number) => void;
}

function unwrap<T>(result: Result<T, FeedFailure>): T {
  if (result.isErr()) throw new Error(result.error.detail);
  return result.value;
}

async function fetchSchedule(
  market: Market,
  { shelf, loadRail, show }: Job
): Promise<Schedule> {
  const zips = unwrap(
    await shelf.fetchZips(market, {
      onProgress: (received, total) =>
        show('download', total ? received / total : 0),
    })
  );
  const files = await Promise.all(
    zips.map(async ({ id, path }) => ({
      id,
      bytes: await openByteSource(path),
    }))
  );
  const schedule = await readSchedule({
    files,
    market: market.code,
    loadRail,
    pacer: unpaced,
    unpacker: nodeUnpacker,
    onProgress: show,
  });
  await Promise.all(files.map(({ bytes }) => bytes.close()));
  return unwrap(schedule);
}

/** Replaces the file only once the new one is whole. Gives its size. */
async function mirrorMarket(
  market: Market,
  path: string,
  job: Job
): Promise<number> {
  const schedule = await fetchSchedule(market, job);
  job.show('writing', 1);
  return replaceFile(path, async (file) => {
    for (const piece of writeMirror(schedule, market))
      await file.appendFile(piece);
    return (await file.stat()).size;
  });
}

const zipPath = (folder: string, { code }: Market): string =>
  join(folder, `${code}.zip`);

/** A mirror holds less than its source, so it must never take its place. */
function refuseOwnSource(
  out: string,
  markets: readonly Market[],
  shelf: FeedShelf
): void {
  const zips = Object.values(MARKETS).flatMap(
    (market) => shelf.keptZips(market) ?? []
  );
  const source = findSameFile(
    [shelf.cacheDir, ...zips.flatMap(({ path }) => [dirname(path), path])],
    [out, ...markets.map((market) => zipPath(out, market))]
  );
  if (source) {
    throw new Error(
      `the mirror would overwrite its source, ${source}. Give --out another folder.`
    );
  }
}

export async function mirror(options: MirrorOptions): Promise<void> {
  const markets = options.market
    ? [MARKETS[options.market]]
    : Object.values(MARKETS);
  const shelf = openFeedShelf();
  refuseOwnSource(options.out, markets, shelf);
  const loadRail = options.rail
    ? await readRailFile(options.rail)
    : loadBundledRail;
  // Drawn on standard error, and only in a terminal.
  const bar = new SingleBar({
    format: '{bar} {value}/{total} {step}',
    clearOnComplete: true,
    // Else it turns the terminal's wrapping off, and Ctrl-C leaves it so.
    linewrap: true,
  });
  const written: { market: MarketCode; path: string; bytes: number }[] = [];
  const failures: string[] = [];
  bar.start(markets.length, 0, { step: '' });
  for (const [index, market] of markets.entries()) {
    const { code } = market;
    const path = zipPath(options.out, market);
    const show: Job['show'] = (stage, share) =>
      bar.update(index, {
        step: `${code}: ${stage} ${Math.round(share * 100)}%`,
      });
    try {
      const bytes = await mirrorMarket(market, path, { shelf, loadRail, show });
      written.push({ market: code, path, bytes });
    } catch (error) {
      failures.push(`${code}: ${oneLine((error as Error).message)}`);
    }
  }
  bar.stop();

  if (options.json) printJson(written);
  else if (written.length > 0) {
    printTable(
      ['Market', 'File', 'Size'],
      written.map(({ market, path, bytes }) => [
        market,
        path,
        `${Math.ceil(bytes / 1000)} kB`,
      ])
    );
  }
  if (failures.length > 0)
    throw new Error(`not mirrored: ${failures.join('; ')}`);
}
