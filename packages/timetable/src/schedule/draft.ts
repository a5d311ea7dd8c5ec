/** The feeds' trains between reading and the finished `Schedule`. */
import type { DaySet } from '../time/day-sets';
import type { Day } from '../time/days';
import type { BuiltTrack, Itinerary } from '../track/track-request';
import type {
  CallLabels,
  Correction,
  RouteIds,
  ScheduleStation,
  TrainName,
} from './schedule';

export type DraftStation = {
  -readonly [Key in keyof ScheduleStation]: ScheduleStation[Key];
};

/** A trip's checked calls. Trips with equal calls share one. */
export interface TripCalls {
  readonly stations: DraftStation[];
  readonly flags: readonly number[];
  /** Arrival and departure of each call; `BLANK` where they are estimated. */
  readonly times: readonly number[];
  readonly labels: CallLabels;
  readonly corrections: readonly Correction[];
}

export interface DraftShape {
  /** Orders shapes the same way whatever the order of the rows. */
  readonly key: string;
  readonly coords: Int32Array;
}

export interface Period {
  readonly first: Day;
  readonly last: Day;
  /** Bit 0 for Monday to bit 6 for Sunday. */
  readonly weekdays: number;
}

/** A service's days as the feed spells them. A removal beats the rest. */
export interface Service {
  periods: readonly Period[];
  readonly added: Day[];
  readonly removed: Day[];
}

/** An itinerary's indexes are into these stations and shapes. */
export type TrackBuilder = (
  stations: readonly DraftStation[],
  itineraries: readonly Itinerary[],
  shapes: readonly DraftShape[]
) => Promise<BuiltTrack>;

/** One trip as published, or one run of a trip that repeats. */
export interface FeedTrip {
  readonly ids: readonly string[];
  readonly name: TrainName;
  readonly colour: string;
  readonly route: RouteIds;
  readonly zone: string;
  readonly calls: TripCalls;
  readonly shape: DraftShape | undefined;
  readonly service: Service;
  /** Unique across feeds, or empty. */
  readonly block: string;
  /** Sequence, service and stop of each platform that holds on some days. */
  readonly overrides: readonly number[] | undefined;
  readonly transfers: TripTransfers | undefined;
}

/** What transfers.txt says of a published trip. All its runs share one. */
export interface TripTransfers {
  /** True for the trips to stay aboard into, false where that is forbidden. */
  readonly onward: Map<TripTransfers, boolean>;
  /** A `TransferRule` names it, and holds on its days alone. */
  hasRule: boolean;
}

export interface DraftLink {
  readonly trip: DraftTrip;
  readonly dayShift: number;
}

export interface DraftTrip {
  readonly source: FeedTrip;
  ids: readonly string[];
  calls: TripCalls;
  /** Shared between trips: replace it, never write to it. */
  days: DaySet;
  links: readonly DraftLink[];
}

export const NO_LINKS = [] as const;

export const departureOf = ({ times }: TripCalls): number => times[1]!;
export const arrivalOf = ({ times }: TripCalls): number =>
  times[times.length - 2]!;
export const lastStationOf = ({ stations }: TripCalls): DraftStation =>
  stations[stations.length - 1]!;

/** The same calls, `seconds` later. */
export const shifted = (calls: TripCalls, seconds: number): TripCalls => ({
  ...calls,
  times: calls.times.map((time) =>
    time < 0 ? time : Math.max(0, time + seconds)
  ),
});
