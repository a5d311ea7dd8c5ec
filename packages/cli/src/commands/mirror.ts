import { dirname, join } from 'node:path';

import {
  type Market,
  type MarketCode,
  MARKETS,
  systemClock,
} from '@train-timetable-map/timetable';
import { SingleBar } from 'cli-progress';

import { type FeedCache, openFeedCache } from '../feeds/feed-cache';
import { type MirrorJob, mirrorMarket } from '../feeds/mirror-market';
import { findSameFile } from '../feeds/same-file';
import { railForMirror } from '../rail/rail-for-mirror';
import { oneLine, printJson, printLine, printTable, remark } from '../terminal';

export interface MirrorOptions {
  readonly out: string;
  readonly market?: MarketCode;
  readonly rail?: string;
  readonly json?: boolean;
}

const zipPath = (folder: string, { code }: Market): string =>
  join(folder, `${code}.zip`);

/** A mirror holds less than its source, so it must never take its place. */
function refuseOwnSource(
  out: string,
  markets: readonly Market[],
  feedCache: FeedCache
): void {
  const zips = Object.values(MARKETS).flatMap(
    (market) => feedCache.cachedZips(market) ?? []
  );
  const source = findSameFile(
    [feedCache.cacheDir, ...zips.flatMap(({ path }) => [dirname(path), path])],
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
  const feedCache = openFeedCache();
  refuseOwnSource(options.out, markets, feedCache);
  const railOf = await railForMirror(
    markets,
    options.rail,
    options.json ? remark : printLine
  );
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
    const show: MirrorJob['show'] = (stage, share) =>
      bar.update(index, {
        step: `${code}: ${stage} ${Math.round(share * 100)}%`,
      });
    try {
      const job = { feedCache, ...railOf(market), clock: systemClock, show };
      const { bytes, failedFeeds } = await mirrorMarket(market, path, job);
      for (const feed of failedFeeds)
        failures.push(`${code}: ${oneLine(feed)}`);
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
