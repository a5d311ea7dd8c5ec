import type { Market } from '@train-timetable-map/timetable';

import type { CachedZip } from '../cache/cached-zip';
import { conditionalHeaders } from '../download/edition';
import { type ZipSource, zipSourcesOf } from '../download/feed-addresses';
import { feedErrorOf, isOffline, toFailure } from '../download/to-failure';
import type { HttpRequest } from '../http/http';
import type { RepositoryDeps } from './repository-deps';

/** The address that gave the zip, after any that spares its quota. */
function probesOf(
  source: ZipSource,
  zips: readonly CachedZip[]
): HttpRequest[] {
  const { id, urls, quotaFreeUrl } = source;
  const edition = zips.find((zip) => zip.id === id)?.edition;
  const used = urls.find((url) => url === edition?.url) ?? urls[0]!;
  const headers = {
    ...source.headers,
    ...(edition && conditionalHeaders(edition)),
    Range: 'bytes=0-0',
  };
  return [quotaFreeUrl ?? [], used].flat().map((url) => ({ url, headers }));
}

/**
 * Throws if none of the servers that gave `zips` can be reached. Where all is
 * well it makes one conditional request, and downloads nothing.
 */
export async function probeServer(
  { get, feedBase }: RepositoryDeps,
  market: Market,
  zips: readonly CachedZip[],
  signal: AbortSignal
): Promise<void> {
  const errors: unknown[] = [];
  const sources = zipSourcesOf(market, feedBase);
  for (const probe of sources.flatMap((source) => probesOf(source, zips))) {
    try {
      return await get({ ...probe, signal }, async (reply) => {
        const error = feedErrorOf(reply);
        if (isOffline(toFailure(error))) throw error;
      });
    } catch (error) {
      errors.push(error);
    }
  }
  throw errors[0];
}
