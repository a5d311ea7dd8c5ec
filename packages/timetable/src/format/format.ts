import type { Sections } from '../common/sections';
import { TRACK_LAYOUT } from '../track/track';

/**
 * "Text" is an index into the text table. A section marked "range" has one
 * entry per owner and one more: owner `i` has `[range[i], range[i + 1])`.
 */
const LAYOUT = {
  /** UTF-8 texts, each followed by a zero byte. Text 0 is empty. */
  textBytes: Uint8Array,
  /** Range of `textBytes`. */
  textRange: Uint32Array,
  /** The values named by `HEADER`. */
  header: Int32Array,

  zoneName: Uint32Array,
  /** Range of `periodUntil` and `periodOffset`; see `Zone`. */
  zonePeriods: Uint32Array,
  periodUntil: Float64Array,
  periodOffset: Int32Array,

  stationId: Uint32Array,
  stationName: Uint32Array,
  stationCode: Uint32Array,
  stationUrl: Uint32Array,
  /** One text, a name on each line. */
  stationAliases: Uint32Array,
  /** Latitude, then longitude. */
  stationCoords: Float64Array,
  stationZone: Uint16Array,
  /** Calls over the whole calendar at which passengers get on or off. */
  stationTraffic: Float32Array,
  /** Range of `stationCall`, which lists the calls made at each station. */
  stationCalls: Uint32Array,
  stationCall: Uint32Array,
  /** Range of `transferSeconds`: the station's `TransferRule`s. */
  stationTransfers: Uint32Array,
  transferSeconds: Uint32Array,
  /** Six texts a rule: the stop, route and trip it leads from, then to. */
  transferIds: Uint32Array,

  /** Range of the `call` sections. */
  patternCalls: Uint32Array,
  /** Range of the `trip` sections; a pattern's trips are sorted by start. */
  patternTrips: Uint32Array,
  callPattern: Uint32Array,
  callStation: Uint32Array,
  callFlags: Uint8Array,
  /** The `HopRef` to the next call; unused at a pattern's last. */
  callHop: Uint32Array,
  /** Metres of track from the pattern's first call. */
  callMetres: Float64Array,

  tripPattern: Uint32Array,
  tripZone: Uint16Array,
  /** The first departure, in seconds from the service day's start. */
  tripStart: Int32Array,
  /** Seconds from the first departure to the last arrival. */
  tripDuration: Int32Array,
  /** Where its arrival and departure pairs begin in `times`. */
  tripTimes: Uint32Array,
  /** Where its calls begin in the `label` sections. */
  tripLabels: Uint32Array,
  /** Where its bitset of service days begins in `dayBits`. */
  tripDays: Uint32Array,
  tripTrain: Uint32Array,
  tripNumber: Uint32Array,
  tripRouteName: Uint32Array,
  tripFullName: Uint32Array,
  tripColour: Uint32Array,
  /** route_id and agency_id as published. */
  tripRouteId: Uint32Array,
  tripAgencyId: Uint32Array,
  /** Bit `i` stands for `CORRECTIONS[i]`. */
  tripCorrections: Uint8Array,
  /** Seconds from the trip's first departure. Equal runs are stored once. */
  times: Int32Array,
  dayBits: Uint8Array,
  labelStop: Uint32Array,
  labelSequence: Uint32Array,
  labelPlatform: Uint32Array,
  /** Ends after the last trip that has headsigns, so it is often empty. */
  labelHeadsign: Uint32Array,

  /** Range of `onwardTrip` and `onwardShift`: the trip's `TripLink`s. */
  tripOnward: Uint32Array,
  onwardTrip: Uint32Array,
  onwardShift: Int32Array,
  /** The same links seen from their other end. */
  tripInward: Uint32Array,
  inwardTrip: Uint32Array,
  inwardShift: Int32Array,

  /** `Train.id`, sorted. */
  trainId: Uint32Array,
  /** Range of `trainTrip`. */
  trainTrips: Uint32Array,
  trainTrip: Uint32Array,

  /** The feed's trip_ids, sorted, each with a range of `sourceTrip`. */
  sourceId: Uint32Array,
  sourceTrips: Uint32Array,
  sourceTrip: Uint32Array,
  /** The feed's stop_ids, sorted, each with its station and platform. */
  stopId: Uint32Array,
  stopStation: Uint32Array,
  stopPlatform: Uint32Array,

  ...TRACK_LAYOUT,
} as const;

export const HEADER = {
  firstDay: 0,
  dayCount: 1,
  /** The earliest and latest of all times, from their service day's start. */
  earliest: 2,
  latest: 3,
  /** The `FeedReport` as JSON text. */
  report: 4,
} as const;

export const TIMETABLE_FORMAT = {
  /** "TTMP" */
  magic: 0x504d5454,
  version: 2,
  layout: LAYOUT,
} as const;

export type Columns = Sections<typeof LAYOUT>;

/** The values for those sections whose names match. */
export type Part<Name extends string> = Readonly<
  Record<Extract<keyof Columns, Name>, ArrayLike<number>>
>;
