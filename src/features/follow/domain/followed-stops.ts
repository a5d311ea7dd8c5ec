import {
  MINUTE,
  type Snapshot,
  type TrainRun,
} from '@train-timetable-map/timetable';
import * as z from 'zod';

import type { RideEnds } from '@/features/timetable/domain';
import {
  type ByEnd,
  expectedAt,
  findRideStops,
  type RideCall,
  rideCallOf,
  type RideEnd,
} from '@/features/train-ui/domain';

export const REMINDER_LEAD = 15 * MINUTE;

/** A reminder that has come is given again only if a delay moves it this far ahead. */
const REMIND_AGAIN_AFTER = 10 * MINUTE;

/** What was last known of one of the user's stops. */
export const followedStopSchema = z.object({
  stationId: z.string(),
  stationName: z.string(),
  time: z.number(),
  delaySec: z.number().nullish(),
  estimated: z.boolean().optional(),
  withdrawn: z.enum(['cancelled', 'skipped']).nullish(),
  platform: z.string().nullable(),
  offset: z.number(),
  zone: z.string(),
  /** The time of the live data that went into it, if any did. */
  liveAt: z.number().nullable(),
  /** The platform at the time of following, or of the last alert. */
  announcedPlatform: z.string().nullable(),
  remindAt: z.number(),
});

export type FollowedStop = z.infer<typeof followedStopSchema>;

/** On a short ride, the reminder to get off waits until the train has left. */
const reminderTime = (call: RideCall, boarding?: RideCall): number =>
  Math.max(
    expectedAt(call) - REMINDER_LEAD,
    boarding ? expectedAt(boarding) : 0
  );

/** The named stops as the run makes them. */
export function followedStopsOf(
  run: TrainRun,
  ends: RideEnds,
  liveAt: number | null
): ByEnd<FollowedStop> {
  const stops = findRideStops(run, ends);
  function followed(
    end: RideEnd,
    boarding?: RideCall
  ): FollowedStop | undefined {
    const stop = stops[end];
    if (!stop) return undefined;
    const call = rideCallOf(run, stop, end);
    return {
      ...call,
      liveAt,
      announcedPlatform: call.platform,
      remindAt: reminderTime(call, boarding),
    };
  }
  const boarding = followed('boarding');
  return { boarding, alighting: followed('alighting', boarding) };
}

/** Brings the stops up to date. One that the run no longer has stays, as skipped. */
export function updateFollowedStops(
  known: ByEnd<FollowedStop>,
  run: TrainRun,
  { live }: Snapshot,
  now: number
): ByEnd<FollowedStop> {
  const current = followedStopsOf(run, known, live?.timestamp ?? null);
  function updated(end: RideEnd): FollowedStop | undefined {
    const [before, stop] = [known[end], current[end]];
    if (!before) return undefined;
    if (!stop) {
      const liveAt = live?.timestamp ?? null;
      return { ...before, withdrawn: 'skipped', delaySec: null, liveAt };
    }
    const hasCome =
      before.remindAt <= now && stop.remindAt < now + REMIND_AGAIN_AFTER;
    return {
      ...stop,
      announcedPlatform: before.announcedPlatform,
      remindAt: hasCome ? before.remindAt : stop.remindAt,
    };
  }
  return { boarding: updated('boarding'), alighting: updated('alighting') };
}

/**
 * Only live data takes back what live data said. Otherwise each launch would
 * move a late train's reminder into the past, just before the first poll.
 */
export function keepLiveValues(
  known: ByEnd<FollowedStop>,
  updated: ByEnd<FollowedStop>
): ByEnd<FollowedStop> {
  function kept(end: RideEnd): FollowedStop | undefined {
    const [before, stop] = [known[end], updated[end]];
    if (stop?.withdrawn) return stop;
    return before?.liveAt && !stop?.liveAt && stop?.time === before.time
      ? before
      : stop;
  }
  return { boarding: kept('boarding'), alighting: kept('alighting') };
}
