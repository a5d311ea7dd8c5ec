import { FeedError, type FeedFailure } from '@train-timetable-map/timetable';

import type { HttpGet } from '../http/http';
import {
  ASK_ABOVE_BYTES,
  downloadFeed,
  type Edition,
  type FeedSink,
  type SizeConsent,
} from './download-feed';
import type { ZipSource } from './feed-addresses';
import { isLocalFailure, toFailure } from './to-failure';

export interface Transport {
  readonly get: HttpGet;
  /** By default `downloadFeed`. */
  readonly download?: typeof downloadFeed;
}

export interface DownloadOptions {
  readonly signal?: AbortSignal;
  /** The bytes are those of one feed, the one at `index`. */
  readonly onProgress?: (
    received: number,
    total: number | null,
    index: number
  ) => void;
  /** Asked once, when the feeds together come to a large download. */
  readonly confirm?: (bytes: number) => Promise<boolean>;
}

/** Updates one feed's stored zip by `download`, which gives null for `known`. */
export type ZipUpdater = (
  id: string,
  download: (known: Edition | null, sink: FeedSink) => Promise<Edition | null>
) => Promise<void>;

/**
 * Downloads a market's feeds in turn, and gives the failures by feed id. Throws
 * if all fail, or for a cause that is not the publisher's.
 */
export async function downloadMarket(
  { get, download = downloadFeed }: Transport,
  sources: readonly ZipSource[],
  updateZip: ZipUpdater,
  { signal, onProgress, confirm }: DownloadOptions = {}
): Promise<Map<string, FeedFailure>> {
  let downloadedBytes = 0;
  let agreed = false;
  const consent: SizeConsent | undefined = confirm && {
    covers: (bytes) => agreed || downloadedBytes + bytes <= ASK_ABOVE_BYTES,
    async ask(bytes) {
      agreed = await confirm(downloadedBytes + bytes);
      if (!agreed) throw new FeedError('cancelled', 'It was declined');
    },
  };

  const failures = new Map<string, FeedFailure>();
  let firstError: unknown;
  for (const [index, source] of sources.entries()) {
    try {
      await updateZip(source.id, async (known, sink) => {
        let size = 0;
        const edition = await download({
          get,
          source,
          known,
          sink,
          consent,
          signal,
          onProgress(received, total) {
            size = received;
            onProgress?.(received, total, index);
          },
        });
        if (edition) downloadedBytes += size;
        return edition;
      });
    } catch (error) {
      const failure = toFailure(error);
      if (isLocalFailure(failure)) throw error;
      failures.set(source.id, failure);
      firstError ??= error;
    }
  }
  if (failures.size === sources.length) throw firstError;
  return failures;
}
