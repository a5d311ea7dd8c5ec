import { err, ok, type Result } from 'neverthrow';

import type { Timetable } from '../packed/timetable';
import { type LiveData, runKey, type RunUpdate } from './live-data';
import { matchRun } from './match-run';
import { decodeTripUpdates, TRIP_EXTRA } from './trip-updates';
import { updateRun } from './update-run';

export type LiveFailure = 'damaged' | 'unmatched';

/** With fewer matches than this, the feed is about another timetable. */
const LEAST_MATCHED_SHARE = 0.1;

/**
 * Matches GTFS-Realtime TripUpdates to the timetable. Several messages, one
 * after the other, read as one. `now` dates a message without a timestamp.
 */
export function readLiveData(
  timetable: Timetable,
  bytes: Uint8Array,
  now: number
): Result<LiveData, LiveFailure> {
  const message = decodeTripUpdates(bytes);
  if (!message) return err('damaged');
  const timestamp = message.timestamp ?? now;
  const updates = message.trips.filter(
    ({ relationship = 0 }) => !TRIP_EXTRA.includes(relationship)
  );
  const runs = new Map<number, RunUpdate>();
  let matched = 0;
  let leastDelay = 0;
  let mostDelay = 0;
  for (const update of updates) {
    const run = matchRun(timetable, update, timestamp);
    if (!run) continue;
    matched++;
    const updated = updateRun(timetable, run, update);
    runs.set(runKey(timetable, run.trip, run.day), updated);
    for (const delay of updated.delays) {
      if (delay < leastDelay) leastDelay = delay;
      if (delay > mostDelay) mostDelay = delay;
    }
  }
  if (matched < updates.length * LEAST_MATCHED_SHARE) return err('unmatched');
  return ok({
    timestamp,
    runs,
    leastDelay,
    mostDelay,
    updates: updates.length,
    matched,
  });
}
