import { err, ok, type Result } from 'neverthrow';

import type { Timetable } from '../format/timetable';
import { LIVE_EXPIRY_SEC } from './live-age';
import { type LiveData, runKey, type RunUpdate } from './live-data';
import { stopNamed } from './match-call';
import { matchRun } from './match-run';
import { decodeTripUpdates, TRIP_EXTRA, type TripUpdate } from './trip-updates';
import { updateRun } from './update-run';

export type LiveFailure = 'damaged' | 'unmatched';

/** With fewer matches than this, the feed is about another timetable. */
const LEAST_MATCHED_SHARE = 0.1;

/** From this many matches on, the buses in a feed of all modes do not count. */
const MATCHES_BEYOND_CHANCE = 5;

const hasNoRailStop = (timetable: Timetable, { stops }: TripUpdate): boolean =>
  stops.length > 0 &&
  stops.every(({ stopId }) => stopId && stopNamed(timetable, stopId) < 0);

/**
 * Matches GTFS-Realtime TripUpdates to the timetable. Several messages, one
 * after the other, read as one. `now` dates a message without a timestamp.
 */
export function readLiveData(
  timetable: Timetable,
  bytes: Uint8Array,
  now: number
): Result<LiveData, LiveFailure> {
  const messages = decodeTripUpdates(bytes);
  if (!messages) return err('damaged');
  // One operator's stalled feed must not expire the others'.
  const madeAt = messages.map((message) => message.timestamp ?? now);
  const newest = madeAt.reduce((a, b) => Math.max(a, b));
  const isFresh = (_: unknown, i: number): boolean =>
    newest - madeAt[i]! <= LIVE_EXPIRY_SEC;
  const timestamp = madeAt.filter(isFresh).reduce((a, b) => Math.min(a, b));
  const updates = messages
    .filter(isFresh)
    .flatMap(({ trips }) => trips)
    .filter(({ relationship = 0 }) => !TRIP_EXTRA.includes(relationship));
  const runs = new Map<number, RunUpdate>();
  let matched = 0;
  let buses = 0;
  let leastDelay = 0;
  let mostDelay = 0;
  for (const update of updates) {
    const run = matchRun(timetable, update, timestamp);
    if (!run) {
      if (hasNoRailStop(timetable, update)) buses++;
      continue;
    }
    matched++;
    const updated = updateRun(timetable, run, update);
    runs.set(runKey(timetable, run.trip, run.day), updated);
    for (const delay of updated.delays) {
      if (delay < leastDelay) leastDelay = delay;
      if (delay > mostDelay) mostDelay = delay;
    }
  }
  const trains =
    updates.length - (matched >= MATCHES_BEYOND_CHANCE ? buses : 0);
  if (matched < trains * LEAST_MATCHED_SHARE) return err('unmatched');
  return ok({
    timestamp,
    runs,
    leastDelay,
    mostDelay,
    updates: updates.length,
    matched,
  });
}
