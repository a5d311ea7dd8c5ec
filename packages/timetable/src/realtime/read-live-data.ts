import { err, ok, type Result } from 'neverthrow';

import { addRuns } from '../format/add-runs';
import type { Timetable } from '../format/timetable';
import { LIVE_EXPIRY_SEC } from './live-age';
import type { LiveData, LiveRun } from './live-data';
import { addsTrain, hasNoRailStop, matchUpdates } from './match-updates';
import { alertsIn } from './read-alerts';
import {
  decodeTripUpdates,
  type FeedMessage,
  type TripUpdate,
} from './trip-updates';
import { updateRuns } from './update-runs';

export type LiveFailure = 'damaged' | 'unmatched';

/** With fewer matches than this, the feed is about another timetable. */
const LEAST_MATCHED_SHARE = 0.1;

/** From this many matches on, the buses in a feed of all modes do not count. */
const MATCHES_BEYOND_CHANCE = 5;

/** One operator's stalled feed, or one of alerts alone, must not age the others. */
function freshUpdates(
  all: readonly FeedMessage[],
  now: number
): { timestamp: number; updates: TripUpdate[] } {
  const withTrips = all.filter(({ trips }) => trips.length > 0);
  const messages = withTrips.length > 0 ? withTrips : all;
  const madeAt = messages.map((message) => message.timestamp ?? now);
  const newest = madeAt.reduce((a, b) => Math.max(a, b));
  const isFresh = (_: unknown, i: number): boolean =>
    newest - madeAt[i]! <= LIVE_EXPIRY_SEC;
  return {
    timestamp: madeAt.filter(isFresh).reduce((a, b) => Math.min(a, b)),
    updates: messages.filter(isFresh).flatMap(({ trips }) => trips),
  };
}

function hardlyMatches(
  timetable: Timetable,
  matched: number,
  unmatched: readonly TripUpdate[]
): boolean {
  const missed = unmatched.filter(
    (update) =>
      !addsTrain(update) &&
      (matched < MATCHES_BEYOND_CHANCE || !hasNoRailStop(timetable, update))
  );
  return matched < (matched + missed.length) * LEAST_MATCHED_SHARE;
}

/** The last poll's timetable, and all that is memoized by it, while it still fits. */
function timetableWith(
  planned: Timetable,
  added: readonly LiveRun[],
  previous: LiveData | undefined
): Timetable {
  const runs = added.map(({ run }) => run);
  const isUnchanged =
    previous?.timetable.planned === planned &&
    JSON.stringify(runs) ===
      JSON.stringify(previous.added.map(({ run }) => run));
  return isUnchanged ? previous.timetable : addRuns(planned, runs);
}

/**
 * Matches GTFS-Realtime TripUpdates to the timetable; `withLive` makes the
 * snapshot. Several messages, one after the other, read as one. `now` dates a
 * message without a timestamp, and `previous` is what the last poll gave.
 */
export function readLiveData(
  { planned }: Timetable,
  bytes: Uint8Array,
  now: number,
  previous?: LiveData
): Result<LiveData, LiveFailure> {
  const messages = decodeTripUpdates(bytes);
  if (!messages) return err('damaged');
  const { timestamp, updates } = freshUpdates(messages, now);
  const isRecent =
    previous && timestamp - previous.timestamp <= 2 * LIVE_EXPIRY_SEC;
  const matches = matchUpdates(
    planned,
    updates,
    timestamp,
    isRecent ? previous.added : []
  );
  const { added, unmatched } = matches;
  const matched = updates.length - unmatched.length;
  if (hardlyMatches(planned, matched, unmatched)) return err('unmatched');

  const timetable = timetableWith(planned, added, previous);
  const runs = updateRuns(timetable, [
    ...matches.planned,
    ...added.map(({ run: { day }, update }, index) => ({
      run: { trip: planned.tripCount + index, day },
      update,
    })),
  ]);
  let leastDelay = 0;
  let mostDelay = 0;
  runs.forEach(({ delays }) => {
    for (const delay of delays) {
      if (delay < leastDelay) leastDelay = delay;
      if (delay > mostDelay) mostDelay = delay;
    }
  });
  return ok({
    timetable,
    added,
    alerts: alertsIn(messages, now),
    timestamp,
    runs,
    leastDelay,
    mostDelay,
    updates: updates.length,
    matched,
  });
}
