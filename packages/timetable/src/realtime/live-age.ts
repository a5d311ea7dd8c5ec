import { MINUTE } from '../common/clock';
import type { LiveData } from './live-data';

const UP_TO_DATE_SEC = 2 * MINUTE;

/** A publisher's message can be this old when it is fetched. */
const PUBLISHING_LAG_SEC = 3 * MINUTE;

/** A message that is older when it arrives comes from a stalled feed. */
export const LIVE_EXPIRY_SEC = 15 * MINUTE;

/** How long live data waits for a poll that is overdue. */
const POLL_GRACE_SEC = 5 * MINUTE;

export const isUpToDate = (live: LiveData, now: number): boolean =>
  now - live.timestamp < UP_TO_DATE_SEC;

export const canRaiseAlert = (live: LiveData, now: number): boolean =>
  isUpToDate(live, now - PUBLISHING_LAG_SEC);

/** The last instant of use. It lies past the next poll, however rare polls are. */
export function liveExpiresAt(
  live: LiveData,
  fetchedAt: number,
  intervalSec: number
): number {
  const byAge = live.timestamp + LIVE_EXPIRY_SEC;
  if (fetchedAt > byAge) return byAge;
  return Math.max(byAge, fetchedAt + intervalSec + POLL_GRACE_SEC);
}
