import { FeedRefusal } from '../feed-failure';
import type { Market } from '../markets/market';
import {
  ASK_ABOVE_BYTES,
  downloadFeed,
  type SizeConsent,
} from './download-feed';
import { type ZipSource, zipSourcesOf } from './feed-addresses';
import { createPartSink, type KeptZip } from './kept-zip';
import type { MarketCache } from './market-cache';
import { createSlicePacer } from './slice-pacer';
import type { Job, SupplyDeps } from './supply-deps';
import { tryEachFeed } from './try-each-feed';

export interface MarketDownload {
  /** In the order of the feeds; none for one that has never arrived. */
  readonly zips: readonly KeptZip[];
  /** Ids of the feeds whose download failed. */
  readonly unreached: readonly string[];
}

/**
 * Brings `zips`, the market's zips by id, up to date one by one, so that what
 * arrived before a failure need not be fetched again. Throws if all of them fail.
 */
export async function downloadMarket(
  { files, get, feedBase, yieldThread }: SupplyDeps,
  market: Market,
  cache: MarketCache,
  zips: Map<string, KeptZip>,
  job: Job
): Promise<MarketDownload> {
  const sources = zipSourcesOf(market, feedBase);
  // Pieces that have piled up arrive as microtasks, which let nothing else run.
  const pacer = createSlicePacer(yieldThread, job.signal);
  let spent = 0;
  let agreed = false;
  const consent: SizeConsent = {
    covers: (bytes) => agreed || spent + bytes <= ASK_ABOVE_BYTES,
    async ask(bytes) {
      agreed = await job.confirm(spent + bytes);
      if (!agreed) throw new FeedRefusal('cancelled', 'It was declined');
    },
  };

  async function refresh(source: ZipSource, done: number): Promise<void> {
    const { id } = source;
    const stem = await cache.newName('zip');
    const sink = createPartSink(files, stem, pacer);
    const edition = await downloadFeed({
      get,
      source,
      known: zips.get(id)?.edition ?? null,
      sink,
      consent,
      signal: job.signal,
      onProgress: (received, total) =>
        job.onProgress(
          'downloading',
          total && (done + Math.min(received / total, 1)) / sources.length
        ),
    });
    if (edition) {
      const size = await sink.end();
      zips.set(id, { id, edition, stem, size });
      spent += size;
    }
  }

  const failures = await tryEachFeed(sources, refresh);
  return {
    zips: sources.flatMap(({ id }) => zips.get(id) ?? []),
    unreached: [...failures.keys()],
  };
}
