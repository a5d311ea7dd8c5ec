import { createHash } from 'node:crypto';
import { basename, dirname, join } from 'node:path';

import {
  AGREED_HEADER,
  type DownloadProgress,
  formatProgress,
  isOffline,
  LIVE_KINDS,
  type LiveKind,
  liveNameOf,
  PENDING_STATUS,
  PROGRESS_HEADER,
  toFailure,
} from '@train-timetable-map/feeds';
import type { FeedFailure, Market } from '@train-timetable-map/timetable';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { okAsync, ResultAsync } from 'neverthrow';

import { bundleZips } from '../feeds/bundle-zips';
import type { FeedCache, MarketZips } from '../feeds/feed-cache';
import {
  longestWait,
  NO_PROGRESS,
  type SharedDownload,
  startSharedDownload,
  type ZipResult,
} from './shared-download';

export interface FeedProxy {
  readonly markets: readonly Market[];
  readonly feedCache: FeedCache;
  /** The sample's zip if it takes the place of the US feed, else null. */
  readonly sample: Promise<Uint8Array | null>;
  readonly log: (line: string) => void;
}

type FeedRequest = FastifyRequest<{ Params: { '*': string } }>;

const sendPending = (
  reply: FastifyReply,
  progress: DownloadProgress
): FastifyReply =>
  reply
    .code(PENDING_STATUS)
    .header(PROGRESS_HEADER, formatProgress(progress))
    .send('The feed is being fetched from its publisher. Ask again.');

const liveKindOf = (market: Market, file: string): LiveKind | undefined =>
  LIVE_KINDS.find(
    (kind) => market[kind] && file === `${liveNameOf(market.code, kind)}.pb`
  );

/** Serves `<CODE>.zip`, `<CODE>.pb` and `<CODE>.alerts.pb` in `/feeds`, and nothing else. */
export function addFeedProxy(
  server: FastifyInstance,
  { markets, feedCache, sample, log }: FeedProxy
): void {
  const downloads = new Map<Market, SharedDownload>();

  /** Requests that overlap share one download from the publisher. */
  function downloadOf(market: Market): SharedDownload {
    const running = downloads.get(market);
    if (running) return running;
    const download = startSharedDownload((options) =>
      feedCache
        .fetchZips(market, options)
        .andThen((zips) => asOneZip(market, zips))
    );
    downloads.set(market, download);
    download.done.then(() => downloads.delete(market));
    return download;
  }

  function asOneZip(
    { code, feeds }: Market,
    fetched: MarketZips
  ): ResultAsync<string, FeedFailure> {
    for (const [id, { detail }] of fetched.failures) {
      const isKept = fetched.zips.some((zip) => zip.id === id);
      const instead = isKept ? 'the last download' : 'the other feeds';
      log(`${code} (${id}): ${detail}; serving ${instead}.`);
    }
    const first = fetched.zips[0]!;
    if (feeds.length === 1 || first.id === code) return okAsync(first.path);
    const path = join(feedCache.cacheDir, `${code}.zip`);
    return ResultAsync.fromPromise(bundleZips(fetched, path), toFailure).map(
      () => path
    );
  }

  async function locateZip(
    market: Market,
    { headers }: FeedRequest
  ): Promise<ZipResult | DownloadProgress> {
    const fresh = await downloadOf(market).wait(AGREED_HEADER in headers);
    if ('received' in fresh || fresh.isOk()) return fresh;
    // An app with a timetable hears of the failure; one without gets our last.
    const kept = !('if-none-match' in headers) && feedCache.cachedZips(market);
    if (!kept) return fresh;
    const failures = new Map(market.feeds.map(({ id }) => [id, fresh.error]));
    return asOneZip(market, { zips: kept, failures });
  }

  server.get('/feeds/*', async (request: FeedRequest, reply) => {
    const name = request.params['*'];
    const market = markets.find(
      (it) => name === `${it.code}.zip` || liveKindOf(it, name)
    );
    reply.header('Cache-Control', 'no-store');
    if (!market) return reply.code(404).send('There is no such feed.');
    const sampleZip =
      name === 'US.zip' && (await Promise.race([sample, longestWait()]));
    if (sampleZip === undefined) return sendPending(reply, NO_PROGRESS);
    if (sampleZip) {
      const hash = createHash('sha256').update(sampleZip).digest('base64url');
      return reply
        .type('application/zip')
        .header('ETag', `"${hash}"`)
        .send(sampleZip);
    }
    const kind = liveKindOf(market, name);
    const result = kind
      ? await feedCache.fetchLive(market, kind)
      : await locateZip(market, request);
    if ('received' in result) return sendPending(reply, result);
    if (result.isErr()) {
      log(`${name}: ${result.error.detail}`);
      const status = isOffline(result.error) ? 504 : 502;
      return reply.code(status).send(result.error.detail);
    }
    const { value } = result;
    return typeof value === 'string'
      ? reply.sendFile(basename(value), dirname(value))
      : reply.type('application/octet-stream').send(value);
  });
}
