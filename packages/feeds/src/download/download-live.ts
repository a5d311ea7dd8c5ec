import {
  decodeTripUpdates,
  FeedError,
  joinArrays,
  type LiveSource,
  MAX_LIVE_BYTES,
  MEGABYTE,
} from '@train-timetable-map/timetable';

import type { HttpGet } from '../http/http';
import { readBody } from './read-body';

/** The source's messages end to end. */
export async function downloadLive(
  get: HttpGet,
  { urls, headers }: LiveSource
): Promise<Uint8Array> {
  const results = await Promise.allSettled(
    urls.map((url) =>
      get({ url, headers }, (reply) => readBody(reply, refuseLarge))
    )
  );
  // One operator's outage leaves its trains without updates, not everyone's.
  const messages = results.flatMap((result) =>
    result.status === 'fulfilled' ? [result.value] : []
  );
  const [first] = results;
  if (messages.length === 0 && first?.status === 'rejected') throw first.reason;
  // Nor may its error page, sent with status 200, spoil the others' messages.
  const sound = messages.length > 1 ? messages.filter(decodeTripUpdates) : [];
  return joinArrays(Uint8Array, sound.length > 0 ? sound : messages);
}

function refuseLarge(bytes: number): void {
  if (bytes <= MAX_LIVE_BYTES) return;
  const limit = MAX_LIVE_BYTES / MEGABYTE;
  throw new FeedError('tooLarge', `The live data is over ${limit} MB`);
}
