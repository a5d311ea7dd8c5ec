import { remember } from '../common/collections';
import { eachPaced, mapPaced, sortPaced } from '../common/paced';
import type { Pacer } from '../common/pacer';
import type { TextPool } from '../common/pools';
import {
  CORRECTIONS,
  type Schedule,
  type ScheduleTrip,
} from '../schedule/schedule';
import { countDays } from '../time/day-sets';
import type { Part } from './format';
import { groupByOwner } from './groups';
import { SequencePool } from './sequence-pool';

type TripColumns = Part<
  | `trip${'Pattern' | 'Zone' | 'Start' | 'Duration' | 'Times' | 'Days'}`
  | `trip${'Number' | 'RouteName' | 'FullName' | 'Colour' | 'Corrections'}`
  | `trip${'RouteId' | 'AgencyId'}`
  | 'patternTrips'
  | 'times'
  | 'dayBits'
>;

interface PackedTrips {
  readonly columns: TripColumns;
  /** Over the whole calendar. */
  readonly runsOfPattern: Float64Array;
  /** The span of all times, from their service day's start. */
  readonly earliest: number;
  readonly latest: number;
}

const startOf = ({ times }: ScheduleTrip): number => times[1]!;
const endOf = ({ times }: ScheduleTrip): number => times[times.length - 2]!;

/** Sorts by pattern, then start, keeping the links pointing right. */
export async function inStoredOrder(
  { trips, patterns }: Schedule,
  pacer: Pacer
): Promise<ScheduleTrip[]> {
  const owners = new Uint32Array(trips.length);
  await eachPaced(trips, pacer, ({ pattern }, i) => (owners[i] = pattern));
  const { items } = await groupByOwner(owners, patterns.length, pacer);
  const order = await sortPaced(
    await mapPaced(items, pacer, (trip) => trip),
    pacer,
    (a, b) => owners[a]! - owners[b]! || startOf(trips[a]!) - startOf(trips[b]!)
  );
  const position = new Uint32Array(trips.length);
  await eachPaced(order, pacer, (old, index) => (position[old] = index));
  return mapPaced(order, pacer, (old) => {
    const trip = trips[old]!;
    if (trip.links.length === 0) return trip;
    const links = trip.links.map((link) => ({
      trip: position[link.trip]!,
      dayShift: link.dayShift,
    }));
    return { ...trip, links };
  });
}

/** Each trip's own values. The trips must be in their stored order. */
export async function packTrips(
  { trips, patterns, dayCount }: Schedule,
  zones: TextPool,
  texts: TextPool,
  pacer: Pacer
): Promise<PackedTrips> {
  const count = trips.length;
  const own = {
    tripPattern: new Uint32Array(count),
    tripZone: new Uint16Array(count),
    tripStart: new Int32Array(count),
    tripDuration: new Int32Array(count),
    tripTimes: new Uint32Array(count),
    tripDays: new Uint32Array(count),
    tripNumber: new Uint32Array(count),
    tripRouteName: new Uint32Array(count),
    tripFullName: new Uint32Array(count),
    tripColour: new Uint32Array(count),
    tripRouteId: new Uint32Array(count),
    tripAgencyId: new Uint32Array(count),
    tripCorrections: new Uint8Array(count),
  };
  const times = new SequencePool();
  const dayBits = new SequencePool();
  const padded = new Uint8Array(Math.ceil(dayCount / 8));
  const calendars = new Map<Uint8Array, { start: number; runs: number }>();
  const dayCounts = new Map<number, number>();
  const calendarOf = (days: Uint8Array): { start: number; runs: number } => {
    padded.fill(0).set(days.subarray(0, padded.length));
    const start = dayBits.add(padded);
    return { start, runs: remember(dayCounts, start, () => countDays(padded)) };
  };
  const runsOfPattern = new Float64Array(patterns.length);
  let earliest = Infinity;
  let latest = -Infinity;
  await eachPaced(trips, pacer, (trip, t) => {
    const start = startOf(trip);
    const end = endOf(trip);
    const calendar = remember(calendars, trip.days, calendarOf);
    own.tripPattern[t] = trip.pattern;
    own.tripZone[t] = zones.add(trip.zone);
    own.tripStart[t] = start;
    own.tripDuration[t] = end - start;
    own.tripTimes[t] =
      t > 0 && trips[t - 1]!.times === trip.times
        ? own.tripTimes[t - 1]!
        : times.add(trip.times, start);
    own.tripDays[t] = calendar.start;
    own.tripNumber[t] = texts.add(trip.number);
    own.tripRouteName[t] = texts.add(trip.routeName);
    own.tripFullName[t] = texts.add(trip.fullName);
    own.tripColour[t] = texts.add(trip.colour);
    own.tripRouteId[t] = texts.add(trip.route?.id ?? '');
    own.tripAgencyId[t] = texts.add(trip.route?.agencyId ?? '');
    for (const correction of trip.corrections) {
      own.tripCorrections[t]! |= 1 << CORRECTIONS.indexOf(correction);
    }
    runsOfPattern[trip.pattern]! += calendar.runs;
    if (start < earliest) earliest = start;
    if (end > latest) latest = end;
  });
  const byPattern = await groupByOwner(own.tripPattern, patterns.length, pacer);
  const columns = {
    ...own,
    patternTrips: byPattern.range,
    times: await times.values(Int32Array, pacer),
    dayBits: await dayBits.values(Uint8Array, pacer),
  };
  return { columns, runsOfPattern, earliest, latest };
}
