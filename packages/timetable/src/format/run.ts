import type { TrainCategory } from '../profiles/categories';
import type { Day } from '../time/days';
import type { Station, Timetable } from './timetable';

/**
 * One trip on one service date. It holds only for the timetable it came from:
 * keep a `RunName` across updates.
 */
export interface Run {
  readonly trip: number;
  readonly day: Day;
}

export interface Train extends TrainCategory {
  /** Outlives a feed update; with a service date it names one run. */
  readonly id: string;
  /** Empty where the feed has no numbers. */
  readonly number: string;
  readonly fullName: string;
  readonly routeName: string;
  /** The feed's "RRGGBB" where it tells routes apart, else empty. */
  readonly colour: string;
}

/** Where the trip's calls begin in the `call` sections. */
export function firstCallOf({ columns }: Timetable, trip: number): number {
  return columns.patternCalls[columns.tripPattern[trip]!]!;
}

export function callCountOf({ columns }: Timetable, trip: number): number {
  const pattern = columns.tripPattern[trip]!;
  return columns.patternCalls[pattern + 1]! - columns.patternCalls[pattern]!;
}

export function stationAt(
  timetable: Timetable,
  trip: number,
  call: number
): Station {
  const { callStation } = timetable.columns;
  return timetable.station(callStation[firstCallOf(timetable, trip) + call]!);
}

/** The planned time at `2 * call` (arrival) or `2 * call + 1` (departure). */
export function plannedAt(
  timetable: Timetable,
  { trip, day }: Run,
  slot: number
): number {
  const { times, tripTimes } = timetable.columns;
  return timetable.startOf(trip, day) + times[tripTimes[trip]! + slot]!;
}

/** The planned last arrival. */
export function endOf(timetable: Timetable, { trip, day }: Run): number {
  return timetable.startOf(trip, day) + timetable.columns.tripDuration[trip]!;
}

export const isSameRun = (a: Run, b: Run): boolean =>
  a.trip === b.trip && a.day === b.day;

export const runKey = (timetable: Timetable, trip: number, day: Day): number =>
  (day - timetable.firstDay) * timetable.tripCount + trip;
