import {
  FeedError,
  type FeedSource,
  MEGABYTE,
} from '@train-timetable-map/timetable';

import type { HttpGet, HttpHeaders, HttpReply } from '../http/http';
import {
  conditionalHeaders,
  type Edition,
  editionOf,
  hasValidator,
  isSameEdition,
} from './edition';
import { feedErrorOf, isLocalFailure, toFailure } from './to-failure';
import { watchZipEnds } from './zip-ends';

export const RANGE_BYTES = 4 * MEGABYTE;
export const ASK_ABOVE_BYTES = 50 * MEGABYTE;
export const MAX_DOWNLOAD_BYTES = 1500 * MEGABYTE;

/** How often in a row a download may pick up after a break. */
const MAX_BREAKS = 3;

/**
 * Statuses by which servers turn down a Range header. Digitraffic's 406 asks
 * for gzip, which every platform accepts by itself once there is no range.
 */
const RANGE_ERROR_STATUSES = [400, 406, 416, 501];

/** A file that its server gives in ranges. */
export interface RangedFile {
  readonly edition: Edition;
  readonly total: number;
}

/** The first `size` bytes of a file, from a download that broke off. */
export interface HeldBytes extends RangedFile {
  readonly size: number;
  /** In place of `begin`: what is written next follows these bytes. */
  readonly resume: () => void;
}

export interface FeedSink {
  /**
   * Called before the first byte, and again if the download starts over. Gets
   * the file if its download is worth resuming, and can be.
   */
  readonly begin: (file: RangedFile | null) => Promise<void>;
  readonly held?: () => Promise<HeldBytes | null>;
  readonly write: (piece: Uint8Array) => Promise<void>;
}

export interface SizeConsent {
  readonly covers: (bytes: number) => boolean;
  /** Resolves once `bytes` are covered; rejects if the user declines. */
  readonly ask: (bytes: number) => Promise<void>;
}

export interface FeedDownload {
  readonly get: HttpGet;
  readonly source: Pick<FeedSource, 'urls' | 'headers'>;
  /** The cached edition, which is not downloaded again. */
  readonly known: Edition | null;
  readonly sink: FeedSink;
  readonly consent?: SizeConsent;
  readonly signal?: AbortSignal;
  readonly onProgress?: (received: number, total: number | null) => void;
}

type Outcome =
  | { readonly kind: 'complete'; readonly edition: Edition }
  | { readonly kind: 'needsConsent'; readonly bytes: number }
  | {
      readonly kind:
        'unchanged' | 'changedMidway' | 'changedSinceHeld' | 'rangesUnusable';
    };

/**
 * Streams a zip into the sink from the first address that gives one. Resolves
 * to null if it is the known edition. Throws the first address's failure.
 */
export async function downloadFeed(job: FeedDownload): Promise<Edition | null> {
  const errors: unknown[] = [];
  for (const url of job.source.urls) {
    try {
      return await downloadFrom(url, job);
    } catch (error) {
      if (isLocalFailure(toFailure(error))) throw error;
      errors.push(error);
    }
  }
  throw errors[0];
}

async function downloadFrom(
  url: string,
  job: FeedDownload
): Promise<Edition | null> {
  for (let inRanges = true, mayResume = true; ;) {
    const held = inRanges && mayResume ? await job.sink.held?.() : null;
    const outcome = await transfer(
      url,
      job,
      inRanges,
      held?.edition.url === url ? held : null
    );
    if (outcome.kind === 'complete') return outcome.edition;
    if (outcome.kind === 'unchanged') return null;
    if (outcome.kind === 'needsConsent') await job.consent?.ask(outcome.bytes);
    else if (outcome.kind === 'changedSinceHeld') mayResume = false;
    // One request cannot mix two editions, so it serves for both other cases.
    else inRanges = false;
  }
}

/** One pass over the file, from its first byte or the first that is not held. */
async function transfer(
  url: string,
  { get, source, known, sink, consent, signal, onProgress }: FeedDownload,
  inRanges: boolean,
  held: HeldBytes | null
): Promise<Outcome> {
  const ends = watchZipEnds(held !== null);
  const cached = known?.url === url ? known : null;
  let edition: Edition | null = null;
  let total: number | null = null;
  let received = held?.size ?? 0;
  let resumable = false;

  const checkSize = (bytes: number): Outcome | null => {
    if (bytes > MAX_DOWNLOAD_BYTES) {
      const limit = MAX_DOWNLOAD_BYTES / MEGABYTE;
      throw new FeedError('tooLarge', `The download is over ${limit} MB`);
    }
    const toFetch = resumable ? bytes - received : bytes;
    return !consent || consent.covers(toFetch)
      ? null
      : { kind: 'needsConsent', bytes: toFetch };
  };

  /** Resolves to null if another request is to follow. */
  const read = async (reply: HttpReply): Promise<Outcome | null> => {
    const { status } = reply;
    if (status === 304 && cached) return { kind: 'unchanged' };
    if (inRanges && RANGE_ERROR_STATUSES.includes(status)) {
      return { kind: held ? 'changedSinceHeld' : 'rangesUnusable' };
    }
    if (status !== 200 && !(status === 206 && inRanges))
      throw feedErrorOf(reply);
    const seen = editionOf(url, reply);
    const size = status === 206 ? totalOf(reply, received) : lengthOf(reply);
    if (edition) {
      if (status !== 206 || size !== total || !isSameEdition(edition, seen)) {
        return { kind: 'changedMidway' };
      }
    } else {
      if (cached && isSameEdition(cached, seen)) return { kind: 'unchanged' };
      resumable = status === 206;
      if (
        held &&
        !(resumable && size === held.total && isSameEdition(held.edition, seen))
      ) {
        return { kind: 'changedSinceHeld' };
      }
      if (resumable && (size === null || !hasValidator(seen))) {
        return { kind: 'rangesUnusable' };
      }
      const oversize = checkSize(size ?? 0);
      if (oversize) return oversize;
      edition = seen;
      total = size;
      const isLong = resumable && size! > RANGE_BYTES;
      if (held) held.resume();
      else await sink.begin(isLong ? { edition, total: size! } : null);
    }
    const start = received;
    for (let piece; (piece = await reply.next());) {
      const oversize = checkSize(Math.max(total ?? 0, received + piece.length));
      if (oversize) return oversize;
      ends.see(piece);
      await sink.write(piece);
      received += piece.length;
      onProgress?.(received, total);
    }
    if (resumable && received < total!) {
      return received > start ? null : { kind: 'rangesUnusable' };
    }
    ends.finish();
    return { kind: 'complete', edition };
  };

  for (let breaks = 0, brokeAt = received; ;) {
    const headers = {
      ...source.headers,
      ...(inRanges && rangeFrom(received)),
      ...(cached && !edition && conditionalHeaders(cached)),
    };
    try {
      const outcome = await get({ url, headers, signal }, read);
      if (outcome) return outcome;
    } catch (error) {
      // A phone that sleeps or changes networks breaks a long download often.
      const { code } = toFailure(error);
      const hasAdvanced = received - brokeAt >= RANGE_BYTES;
      const isBreak = code === 'cutOff' || (code === 'timedOut' && hasAdvanced);
      breaks = hasAdvanced ? 1 : breaks + 1;
      brokeAt = received;
      if (!isBreak || !resumable || breaks > MAX_BREAKS) throw error;
    }
  }
}

const rangeFrom = (start: number): HttpHeaders => ({
  Range: `bytes=${start}-${start + RANGE_BYTES - 1}`,
  'Accept-Encoding': 'identity',
});

const lengthOf = (reply: HttpReply): number | null =>
  Number(reply.header('content-length')) || null;

/** The file's size, if the reply is a plain range that begins at `start`. */
function totalOf(reply: HttpReply, start: number): number | null {
  const range = /^bytes (\d+)-\d+\/(\d+)$/.exec(
    reply.header('content-range') ?? ''
  );
  const isPlain =
    (reply.header('content-encoding') ?? 'identity') === 'identity';
  return range && isPlain && Number(range[1]) === start
    ? Number(range[2])
    : null;
}
