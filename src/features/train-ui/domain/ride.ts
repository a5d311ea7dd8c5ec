import {
  offsetAt,
  shortName,
  type StopTime,
  type TrainRun,
  zoneLabel,
} from '@train-timetable-map/timetable';

import type { RideEnds, StopName } from '@/features/timetable/domain';

import { callOf, expectedAt, startOfMinute, type Timing } from './format-time';

export const RIDE_ENDS = ['boarding', 'alighting'] as const;

export type RideEnd = (typeof RIDE_ENDS)[number];

export type ByEnd<T> = { readonly [End in RideEnd]?: T };

/** The time of a stop that matters at each end. */
export const EVENT_AT = { boarding: 'dep', alighting: 'arr' } as const;

/** The call at the named station that is nearest to the named time. */
function findStop(
  stops: readonly StopTime[],
  end: RideEnd,
  name: StopName | undefined
): StopTime | undefined {
  if (!name) return undefined;
  const event = EVENT_AT[end];
  const { stationId, time } = name;
  const calls = stops.filter(({ station }) => station.id === stationId);
  if (time === undefined) return calls.find((stop) => stop[event] !== null);
  const gap = (stop: StopTime): number =>
    Math.abs(callOf(stop, event).time - time);
  const [nearest] = calls.sort((a, b) => gap(a) - gap(b));
  // A train that is cut short does not leave its new end.
  return nearest?.[event] === null ? undefined : nearest;
}

/** Leaves out an end that the run does not have. */
export function findRideStops(
  { stops }: TrainRun,
  ends: RideEnds
): ByEnd<StopTime> {
  const boarding = findStop(stops, 'boarding', ends.boarding);
  const later = boarding ? stops.slice(stops.indexOf(boarding) + 1) : stops;
  return { boarding, alighting: findStop(later, 'alighting', ends.alighting) };
}

/** The user's part of the run. An open end is the run's own. */
export function riddenStops(
  stops: readonly StopTime[],
  { boarding, alighting }: ByEnd<StopTime>
): readonly StopTime[] {
  if (!boarding && !alighting) return [];
  return stops.slice(
    boarding && stops.indexOf(boarding),
    alighting && stops.indexOf(alighting) + 1
  );
}

/** All that is said of one end of a ride, in a form that needs no timetable. */
export interface RideCall extends Timing {
  readonly stationId: string;
  readonly stationName: string;
  readonly platform: string | null;
  /** The station's offset from UTC and its label, at the expected time. */
  readonly offset: number;
  readonly zone: string;
}

export function rideCallOf(
  { cancelled }: TrainRun,
  stop: StopTime,
  end: RideEnd,
  { asPlanned = false } = {}
): RideCall {
  const { station, ...call } = callOf(stop, EVENT_AT[end]);
  const timing = asPlanned ? { ...call, delaySec: null } : call;
  return {
    ...timing,
    withdrawn: cancelled ? 'cancelled' : timing.withdrawn,
    stationId: station.id,
    stationName: shortName(station),
    platform: stop.platform,
    offset: offsetAt(station, expectedAt(timing)),
    zone: zoneLabel(station, expectedAt(timing)),
  };
}

export const isPast = (call: Timing, now: number): boolean =>
  expectedAt(call) < startOfMinute(now);
