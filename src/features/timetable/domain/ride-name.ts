import type { RunName, StopTime } from '@train-timetable-map/timetable';

/** A stop of a run, as links, follows and notifications name it. */
export interface StopName {
  readonly stationId: string;
  /** The planned time, which tells two calls at one station apart. */
  readonly time?: number;
}

/** The user's own stops. Someone who meets a train has only `alighting`. */
export interface RideEnds {
  readonly boarding?: StopName;
  readonly alighting?: StopName;
}

/** A run, and the part of it that the user cares about, if that is known. */
export interface RideName extends RunName, RideEnds {}

const nameOfStop = (stop: StopTime, event: 'arr' | 'dep'): StopName => ({
  stationId: stop.station.id,
  time: stop[event] ?? undefined,
});

export const nameOfRide = (
  { trainId, serviceDate }: RunName,
  boarding?: StopTime,
  alighting?: StopTime
): RideName => ({
  trainId,
  serviceDate,
  boarding: boarding && nameOfStop(boarding, 'dep'),
  alighting: alighting && nameOfStop(alighting, 'arr'),
});

export const RIDE_PARAMS = ['from', 'dep', 'to', 'arr'] as const;

type RideQuery = Record<(typeof RIDE_PARAMS)[number], string | undefined>;

export const rideQuery = ({ boarding, alighting }: RideEnds): RideQuery => ({
  from: boarding?.stationId,
  dep: boarding?.time?.toString(),
  to: alighting?.stationId,
  arr: alighting?.time?.toString(),
});

function readStop(stationId: unknown, time: unknown): StopName | undefined {
  if (typeof stationId !== 'string' || !stationId) return undefined;
  return /^\d{1,11}$/.test(String(time))
    ? { stationId, time: Number(time) }
    : { stationId };
}

export const readRideEnds = (
  query: Readonly<Record<string, unknown>>
): RideEnds => ({
  boarding: readStop(query.from, query.dep),
  alighting: readStop(query.to, query.arr),
});
