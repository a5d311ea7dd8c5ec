import type { Market } from '@train-timetable-map/timetable';

import type { FeedCache } from '../feeds/feed-cache';

/** A publisher that has sent nothing by then counts as out of reach. */
const FIRST_BYTE_MS = 10_000;

/** Why the sample must replace the market's feed; null if it need not. */
export async function sampleReason(
  feedCache: FeedCache,
  market: Market
): Promise<string | null> {
  if (feedCache.cachedZips(market)) return null;
  const timeout = new AbortController();
  const timer = setTimeout(() => timeout.abort(), FIRST_BYTE_MS);
  const fetched = await feedCache.fetchZips(market, {
    signal: timeout.signal,
    onProgress: () => clearTimeout(timer),
  });
  clearTimeout(timer);
  if (fetched.isOk()) return null;
  return timeout.signal.aborted
    ? 'its publisher does not answer'
    : fetched.error.detail;
}
