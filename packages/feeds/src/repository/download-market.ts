import { FeedError, type Market } from '@train-timetable-map/timetable';

import { type CachedZip, createPartSink } from '../cache/cached-zip';
import type { MarketCache } from '../cache/market-cache';
import { createSlicePacer } from '../common/slice-pacer';
import {
  ASK_ABOVE_BYTES,
  downloadFeed,
  type SizeConsent,
} from '../download/download-feed';
import { type ZipSource, zipSourcesOf } from '../download/feed-addresses';
import { tryEachFeed } from '../download/try-each-feed';
import type { Job, RepositoryDeps } from './repository-deps';

export interface MarketDownload {
  /** In the order of the feeds; none for one that has never arrived. */
  readonly zips: readonly CachedZip[];
  /** Ids of the feeds whose download failed. */
  readonly unreached: readonly string[];
}

/**
 * Brings `zips`, the market's zips by id, up to date one by one, so that what
 * arrived before a failure need not be fetched again. Throws if all of them fail.
 */
export async function downloadMarket(
  { files, get, feedBase, yieldThread }: RepositoryDeps,
  market: Market,
  cache: MarketCache,
  zips: Map<string, CachedZip>,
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
      if (!agreed) throw new FeedError('cancelled', 'It was declined');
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
