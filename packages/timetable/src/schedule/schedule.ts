import type { MarketCode } from '../markets/market';
import type { Day } from '../time/days';
import type { HopCounts, Track } from '../track/track';
import type { FeedNotes } from './feed-notes';
import type { TransferRule } from './transfer-rule';

/** The pickup_type and drop_off_type that forbid. */
export const NOT_AVAILABLE = 1;

/** Bits of a call's flags. A passing point has the first two. */
export const NO_PICKUP = 1;
export const NO_DROP_OFF = 2;
/** The feed left the time blank, and it was worked out from the distance. */
export const ESTIMATED_TIME = 4;
/** The train stops only if asked to, by those who board or who alight. */
export const REQUEST_PICKUP = 8;
export const REQUEST_DROP_OFF = 16;
export const PASSING_POINT = NO_PICKUP | NO_DROP_OFF;

export const isPassingPoint = (flags: number): boolean =>
  (flags & PASSING_POINT) === PASSING_POINT;

/** Faults of a publisher's file that the import mends. Stored by position. */
export const CORRECTIONS = [
  'arizonaZone',
  'arizonaHour',
  'serviceDay',
  'gulfZone',
  'gulfHour',
  'clockChange',
  'stopPosition',
] as const;
export type Correction = (typeof CORRECTIONS)[number];

export const correctionsIn = (bits: number): Correction[] =>
  CORRECTIONS.filter((_, bit) => bits & (1 << bit));

export interface StationStop {
  /** Its stop_id, as the publisher's live updates name it. */
  readonly id: string;
  /** Its platform_code, or empty. */
  readonly platform: string;
}

export interface ScheduleStation {
  readonly id: string;
  /** The full label: "Boston Back Bay, MA". */
  readonly name: string;
  /** The code that travellers know ("NYP"), or empty. */
  readonly code: string;
  /** More names to find it by: its city, translations, the feed's own name. */
  readonly aliases: readonly string[];
  readonly lat: number;
  readonly lon: number;
  /** IANA zone in which its times are shown. */
  readonly tz: string;
  /** Its own web page. */
  readonly url?: string;
  /** Also those at which no train is planned to call. */
  readonly stops: readonly StationStop[];
  /** Absent where no change needs more than the usual time. */
  readonly transferRules?: readonly TransferRule[];
}

/** What trips with the same calls and the same track share. */
export interface SchedulePattern {
  /** Index into `stations` of each call; at least two. */
  readonly stations: ArrayLike<number>;
  readonly flags: ArrayLike<number>;
  /** The `HopRef` from each call to the next: one fewer than the calls. */
  readonly hops: ArrayLike<number>;
}

/** How a trip's calls are spelled in the feed. Trips share it by identity. */
export interface CallLabels {
  /** stop_id and stop_sequence as published, for realtime to match. */
  readonly stopIds: readonly string[];
  readonly sequences: ArrayLike<number>;
  /** Empty where unknown. */
  readonly platforms: readonly string[];
  /** stop_headsign, empty where there is none. Absent if no call has one. */
  readonly headsigns?: readonly string[];
}

/** Leads from a trip's last call to another trip's first, staying aboard. */
export interface TripLink {
  /** Index into `trips`. */
  readonly trip: number;
  /** The other run's service date minus this one's. */
  readonly dayShift: number;
}

export interface TrainName {
  /** "48", without category or leading zeros; empty if the feed has none. */
  readonly number: string;
  /** The line or brand: "Lake Shore Limited", "IC". */
  readonly routeName: string;
  /** "Lake Shore Limited 48", "IC 1628 Mickiewicz". Never empty. */
  readonly fullName: string;
}

/** route_id and agency_id as published, for realtime to match. */
export interface RouteIds {
  readonly id: string;
  readonly agencyId: string;
}

export interface ScheduleTrip extends TrainName {
  readonly pattern: number;
  readonly labels: CallLabels;
  /** The agency's IANA zone, in which `times` are counted. */
  readonly zone: string;
  /** Bit `n & 7` of byte `n >> 3` is set if it runs on `firstDay + n`. */
  readonly days: Uint8Array;
  /**
   * Arrival and departure of each call in turn, in seconds after noon minus
   * 12 h of the service date. Never decreasing. Negative only with
   * `uncorrected`, in the first hour of the day on which the clocks go back.
   */
  readonly times: ArrayLike<number>;
  /** Every trip_id that was merged into this trip. */
  readonly sourceIds: readonly string[];
  /** route_color as "RRGGBB" where it tells routes apart, else empty. */
  readonly colour: string;
  readonly route?: RouteIds;
  readonly corrections: readonly Correction[];
  /** What it was before the correction for a clock change. */
  readonly uncorrected?: Pick<ScheduleTrip, 'times' | 'corrections'>;
  /** A link holds on the days on which both trips run. */
  readonly links: readonly TripLink[];
}

/** A station that the import moved, at its published place. */
export type MisplacedStop = Pick<
  ScheduleStation,
  'id' | 'name' | 'lat' | 'lon'
>;

export interface FeedReport extends FeedNotes {
  /** Whose rules it was read by; absent for plain GTFS. */
  readonly market?: MarketCode;
  /** Rows left out, by reason. */
  readonly skipped: Readonly<Record<string, number>>;
  readonly hops: HopCounts;
  readonly corrections: readonly Correction[];
  /** Absent if there are none. */
  readonly misplacedStops?: readonly MisplacedStop[];
  /** The organisations in attributions.txt. */
  readonly attributions: readonly string[];
  readonly isSample: boolean;
}

/**
 * A feed's trains, checked and corrected but not yet packed. No two trips give
 * the same run, every trip runs on some day, and every station has a call.
 */
export interface Schedule {
  /** The first service date on which a train runs. */
  readonly firstDay: Day;
  /** Days from `firstDay` to the last such date, both included. */
  readonly dayCount: number;
  readonly stations: readonly ScheduleStation[];
  readonly patterns: readonly SchedulePattern[];
  readonly trips: readonly ScheduleTrip[];
  readonly track: Track;
  readonly report: FeedReport;
}
