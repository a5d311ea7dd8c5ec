/**
 * Amtrak's times are what the clocks show, moved to the agency's zone by the
 * usual difference. GTFS counts elapsed time instead, so the runs of a night on
 * which the clocks change become trips of their own, counted as GTFS does.
 */
import moment from 'moment-timezone';

import { DAY, HOUR, MINUTE } from '../../common/clock';
import { remember, sameItems } from '../../common/collections';
import { eachPaced } from '../../common/paced';
import type { Pacer } from '../../common/pacer';
import { relinkParts } from '../../schedule/relink-parts';
import type {
  Schedule,
  ScheduleStation,
  ScheduleTrip,
} from '../../schedule/schedule';
import {
  addDay,
  firstDayIn,
  hasDay,
  lastDayIn,
  without,
} from '../../time/day-sets';
import type { Day } from '../../time/days';
import { ARIZONA_ZONE, leastSeconds, MOUNTAIN_ZONE } from './corrections';

/** A stand that makes up for spring's lost hour, as San Antonio's 85 minutes do. */
const LAYOVER = 80 * MINUTE;

/** A hop that takes this much longer than usual has the lost hour in it. */
const MOST_OF_AN_HOUR = 45 * MINUTE;

type Trips = Omit<Schedule, 'report'>;

interface ClockChange {
  readonly at: number;
  /** Seconds east of UTC. */
  readonly before: number;
  readonly after: number;
}

type ChangesIn = (zone: string) => readonly ClockChange[];

/** A run's published times. Slot `2 * call` is an arrival, the next a departure. */
interface NightRun {
  readonly times: readonly number[];
  readonly stationAt: (slot: number) => ScheduleStation;
  /** The published time at which the clocks change at that slot's station. */
  readonly changeAt: (slot: number) => number;
}

function clockChanges(
  zone: string,
  { firstDay, dayCount }: Trips
): ClockChange[] {
  const { untils, offsets } = moment.tz.zone(zone)!;
  const from = (firstDay - 1) * DAY;
  // No run takes a month.
  const to = (firstDay + dayCount + 31) * DAY;
  return untils
    .map((until, i) => ({
      at: until / 1000,
      before: -offsets[i]! * MINUTE,
      after: -offsets[i + 1]! * MINUTE,
    }))
    .filter(({ at }) => at > from && at < to);
}

/** The first slot on winter time: the train waits out the hour at its next stop. */
function firstWinterSlot({ times, changeAt }: NightRun): number {
  const slot = times.findIndex((time, i) => i > 0 && time >= changeAt(i));
  if (slot < 0) return Infinity;
  const isLastArrival = slot === times.length - 2;
  return isLastArrival ? slot : slot | 1;
}

/** The first slot on summer time. From the change until then, it is an hour late. */
function firstSummerSlot(
  { times, stationAt, changeAt }: NightRun,
  holdsTheHour: (arrival: number) => boolean
): number {
  // Arizona skips no hour, so a time in the skipped hour is a summer time there.
  const skipped = (slot: number): number =>
    stationAt(slot).tz === ARIZONA_ZONE ? 0 : HOUR;
  const slot = times.findIndex(
    (time, i) => i > 0 && time >= changeAt(i) + skipped(i)
  );
  if (slot < 0) return Infinity;
  const stands = (i: number, seconds: number): boolean =>
    i % 2 === 1 && times[i]! - times[i - 1]! >= seconds;
  if (slot === 1 || stands(slot, HOUR)) return slot;
  if (slot % 2 === 0 && holdsTheHour(slot)) return slot;
  const layover = times.findIndex((_, i) => i > slot && stands(i, LAYOVER));
  return layover < 0 ? Infinity : layover;
}

const isOneOff = ({ days }: ScheduleTrip): boolean =>
  firstDayIn(days) === lastDayIn(days);

/** Whether the hop to an arrival takes about an hour longer than on regular trips. */
function hasSpareHour(
  { trips, patterns, stations }: Trips,
  { pattern, times }: ScheduleTrip,
  arrival: number
): boolean {
  const from = patterns[pattern]!.stations[arrival / 2 - 1]!;
  const to = patterns[pattern]!.stations[arrival / 2]!;
  let usual = Infinity;
  for (const other of trips) {
    const calls = patterns[other.pattern]!.stations;
    for (let i = 1; i < calls.length; i++) {
      if (calls[i] !== to || calls[i - 1] !== from || isOneOff(other)) continue;
      usual = Math.min(usual, other.times[i * 2]! - other.times[i * 2 - 1]!);
    }
  }
  if (usual === Infinity) usual = leastSeconds(stations[from]!, stations[to]!);
  const seconds = times[arrival]! - times[arrival - 1]!;
  return seconds >= Math.max(HOUR, usual + MOST_OF_AN_HOUR);
}

function nightRun(
  { patterns, stations }: Trips,
  trip: ScheduleTrip,
  day: Day,
  change: ClockChange,
  changesIn: ChangesIn
): NightRun {
  const stationAt = (slot: number): ScheduleStation =>
    stations[patterns[trip.pattern]!.stations[slot >> 1]!]!;
  const changeAt = (slot: number): number => {
    const { tz } = stationAt(slot);
    // Arizona's clocks stay, but its trains change with those around it.
    const local = changesIn(tz === ARIZONA_ZONE ? MOUNTAIN_ZONE : tz).find(
      ({ at }) => Math.abs(at - change.at) < DAY
    );
    return (local ?? change).at + change.before - day * DAY;
  };
  return { times: Array.from(trip.times), stationAt, changeAt };
}

/** Clock times as seconds from noon minus 12 h; slots from `first` are on the new clock. */
function elapsedTimes(
  times: readonly number[],
  first: number,
  day: Day,
  { at, before, after }: ClockChange
): number[] {
  const atNoon = day * DAY + 12 * HOUR - before < at ? before : after;
  return times.map(
    (time, slot) => time + atNoon - (Math.max(slot, 1) < first ? before : after)
  );
}

const isCorrected = ({ corrections }: ScheduleTrip): boolean =>
  corrections.includes('clockChange');

/** The trips, with each run that a clock change moves as a trip of its own. */
export async function correctClockChanges(
  schedule: Trips,
  pacer: Pacer
): Promise<ScheduleTrip[]> {
  const changes = new Map<string, ClockChange[]>();
  const changesIn: ChangesIn = (zone) =>
    remember(changes, zone, () => clockChanges(zone, schedule));
  // A corrected mirror's other trips of one day are what was left of regular ones.
  const mayHaveOneOffs = !schedule.trips.some(isCorrected);

  /** Null if the change leaves that day's run as it is. */
  const timesOn = (
    trip: ScheduleTrip,
    day: Day,
    change: ClockChange
  ): number[] | null => {
    const run = nightRun(schedule, trip, day, change, changesIn);
    const holdsTheHour = (arrival: number): boolean =>
      mayHaveOneOffs && isOneOff(trip) && hasSpareHour(schedule, trip, arrival);
    const first =
      change.after < change.before
        ? firstWinterSlot(run)
        : firstSummerSlot(run, holdsTheHour);
    const times = elapsedTimes(run.times, first, day, change);
    return sameItems(times, run.times) ? null : times;
  };

  const partsOf = (trip: ScheduleTrip): ScheduleTrip[] => {
    const parts: ScheduleTrip[] = [];
    const corrections = [...trip.corrections, 'clockChange' as const];
    const nights = Math.floor(trip.times[trip.times.length - 1]! / DAY);
    let rest = trip.days;
    for (const change of changesIn(trip.zone)) {
      const changeDay = Math.floor((change.at + change.before) / DAY);
      for (let day = changeDay - nights; day <= changeDay; day++) {
        const bit = day - schedule.firstDay;
        const times = hasDay(rest, bit) && timesOn(trip, day, change);
        if (!times) continue;
        const days = new Uint8Array(rest.length);
        addDay(days, bit);
        parts.push({ ...trip, days, times, corrections, uncorrected: trip });
        rest = without(rest, days);
      }
    }
    return firstDayIn(rest) < 0 ? parts : [{ ...trip, days: rest }, ...parts];
  };

  const parts: ScheduleTrip[][] = [];
  await eachPaced(schedule.trips, pacer, (trip) =>
    parts.push(isCorrected(trip) ? [trip] : partsOf(trip))
  );
  return relinkParts(parts);
}
