import {
  decodeTripUpdates,
  FeedError,
  joinArrays,
  type LiveSource,
  MAX_LIVE_BYTES,
  MEGABYTE,
} from '@train-timetable-map/timetable';

import type { HttpGet, HttpReply } from '../http/http';
import { feedErrorOf } from './download-feed';

/** The source's messages end to end. */
export async function downloadLive(
  get: HttpGet,
  { urls, headers }: LiveSource
): Promise<Uint8Array> {
  const results = await Promise.allSettled(
    urls.map((url) => get({ url, headers }, readMessage))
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

async function readMessage(reply: HttpReply): Promise<Uint8Array> {
  if (reply.status !== 200) throw feedErrorOf(reply);
  const pieces: Uint8Array[] = [];
  let size = 0;
  for (let piece; (piece = await reply.next());) {
    size += piece.length;
    if (size > MAX_LIVE_BYTES) {
      const limit = MAX_LIVE_BYTES / MEGABYTE;
      throw new FeedError('tooLarge', `The live data is over ${limit} MB`);
    }
    pieces.push(piece);
  }
  return joinArrays(Uint8Array, pieces);
}
