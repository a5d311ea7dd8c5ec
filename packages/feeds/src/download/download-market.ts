import { FeedError, type FeedFailure } from '@train-timetable-map/timetable';

import type { HttpGet } from '../http/http';
import {
  ASK_ABOVE_BYTES,
  downloadFeed,
  type FeedSink,
  RANGE_BYTES,
  type SizeConsent,
} from './download-feed';
import type { Edition } from './edition';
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
  /** The size from which a download is large. It may change on the way. */
  readonly askAboveBytes?: () => number;
  /** Asked when the feeds together are large, and again if one starts over. */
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
  {
    signal,
    onProgress,
    confirm,
    askAboveBytes = () => ASK_ABOVE_BYTES,
  }: DownloadOptions = {}
): Promise<Map<string, FeedFailure>> {
  let downloadedBytes = 0;
  /** Of the feed under way, since it began or the user was asked. */
  let written = 0;
  let agreed = false;
  const consent: SizeConsent | undefined = confirm && {
    covers: (bytes) => agreed || downloadedBytes + bytes <= askAboveBytes(),
    async ask(bytes) {
      written = 0;
      agreed = await confirm(downloadedBytes + bytes);
      if (!agreed) throw new FeedError('cancelled', 'It was declined');
    },
  };

  const failures = new Map<string, FeedFailure>();
  let firstError: unknown;
  for (const [index, source] of sources.entries()) {
    try {
      await updateZip(source.id, async (known, sink) => {
        written = 0;
        const edition = await download({
          get,
          source,
          known,
          sink: {
            held: sink.held,
            begin(file) {
              if (written > RANGE_BYTES) agreed = false;
              written = 0;
              return sink.begin(file);
            },
            write(piece) {
              written += piece.length;
              return sink.write(piece);
            },
          },
          consent,
          signal,
          onProgress: (received, total) => onProgress?.(received, total, index),
        });
        if (edition) downloadedBytes += written;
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
