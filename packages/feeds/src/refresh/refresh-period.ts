import { DAY, MINUTE } from '@train-timetable-map/timetable';

import { isFresh } from '../common/freshness';
import type { CachedTimetables } from '../repository/cached-timetables';
import { hasFailedFeeds } from '../repository/failed-feeds';

/** While the sample is on show, a real feed is looked for this often. */
const SAMPLE_CHECK_SEC = 2 * MINUTE;

/** While one of a market's feeds fails. Each check asks the others too. */
const FAILED_FEED_CHECK_SEC = 2 * MINUTE;

/** The seconds from one look for a newer timetable to the next. */
export function periodOf({ readable }: CachedTimetables): number {
  const entry = readable.at(-1)?.entry;
  if (entry?.report.isSample) return SAMPLE_CHECK_SEC;
  return entry && hasFailedFeeds(entry) ? FAILED_FEED_CHECK_SEC : DAY;
}

/** Whether the cache can stand without a look for a newer timetable. */
export function isCurrent(cached: CachedTimetables, now: number): boolean {
  return (
    cached.readable.length > 0 &&
    !cached.needsRebuild &&
    periodOf(cached) === DAY &&
    isFresh(cached.checkedAt, DAY, now)
  );
}
