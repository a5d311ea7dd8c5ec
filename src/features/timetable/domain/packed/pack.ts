import type { Pacer } from '@/core/pacer';

import { CORRECTIONS, type Schedule, type ScheduleTrip } from '../schedule';
import { HEADER, TIMETABLE_FORMAT } from './format';
import { nameTrains } from './name-trains';
import { packLabels } from './pack-labels';
import { packLinks } from './pack-links';
import { packPatterns } from './pack-patterns';
import { packZones } from './pack-zones';
import { groupByOwner, SequencePool, sortedIndex, TextPool } from './pools';
import { writeSections } from './sections';

const startOf = ({ times }: ScheduleTrip): number => times[1]!;
const endOf = ({ times }: ScheduleTrip): number => times[times.length - 2]!;

/** Sorts by pattern, then start, keeping the links pointing right. */
function inStoredOrder(trips: readonly ScheduleTrip[]): ScheduleTrip[] {
  const order = trips
    .map((_, index) => index)
    .sort(
      (a, b) =>
        trips[a]!.pattern - trips[b]!.pattern ||
        startOf(trips[a]!) - startOf(trips[b]!) ||
        a - b
    );
  const position = new Uint32Array(trips.length);
  order.forEach((old, index) => (position[old] = index));
  return order.map((old) => {
    const trip = trips[old]!;
    if (trip.links.length === 0) return trip;
    const links = trip.links.map((link) => ({
      ...link,
      trip: position[link.trip]!,
    }));
    return { ...trip, links };
  });
}

function countDays(days: Uint8Array): number {
  let count = 0;
  for (let i = 0; i < days.length; i++) {
    for (let bits = days[i]!; bits !== 0; bits &= bits - 1) count++;
  }
  return count;
}

/** Writes a schedule as the one buffer that `openTimetable` reads. */
export async function packSchedule(
  unsorted: Schedule,
  pacer: Pacer
): Promise<Uint8Array<ArrayBuffer>> {
  const schedule = { ...unsorted, trips: inStoredOrder(unsorted.trips) };
  const { stations, patterns, trips } = schedule;
  const texts = new TextPool();
  const zones = Array.from(
    new Set([...trips.map(({ zone }) => zone), ...stations.map(({ tz }) => tz)])
  );

  const times = new SequencePool();
  const dayBits = new SequencePool();
  const calendars = new Map<Uint8Array, { start: number; runs: number }>();
  const tripTimes = new Uint32Array(trips.length);
  const tripDays = new Uint32Array(trips.length);
  const runsOfPattern = new Float64Array(patterns.length);
  const padded = new Uint8Array(Math.ceil(schedule.dayCount / 8));
  let earliest = Infinity;
  let latest = -Infinity;
  for (let t = 0; t < trips.length; t++) {
    const trip = trips[t]!;
    let calendar = calendars.get(trip.days);
    if (!calendar) {
      padded.fill(0).set(trip.days.subarray(0, padded.length));
      calendar = { start: dayBits.add(padded), runs: countDays(padded) };
      calendars.set(trip.days, calendar);
    }
    tripDays[t] = calendar.start;
    tripTimes[t] = times.add(trip.times, startOf(trip));
    runsOfPattern[trip.pattern]! += calendar.runs;
    earliest = Math.min(earliest, startOf(trip));
    latest = Math.max(latest, endOf(trip));
    if (pacer.isDue()) await pacer.rest();
  }

  const trains = sortedIndex(await nameTrains(schedule, pacer), texts);
  const tripTrain = new Uint32Array(trips.length);
  for (let train = 0, i = 0; train < trains.keys.length; train++) {
    while (i < trains.range[train + 1]!) tripTrain[trains.items[i++]!] = train;
  }

  const header: number[] = [];
  header[HEADER.firstDay] = schedule.firstDay;
  header[HEADER.dayCount] = schedule.dayCount;
  header[HEADER.earliest] = earliest;
  header[HEADER.latest] = latest;
  header[HEADER.report] = texts.add(JSON.stringify(schedule.report));

  const tripPattern = trips.map(({ pattern }) => pattern);
  const columns = {
    header,
    ...packZones(zones, schedule, texts),
    stationId: stations.map(({ id }) => texts.add(id)),
    stationName: stations.map(({ name }) => texts.add(name)),
    stationCode: stations.map(({ code }) => texts.add(code)),
    stationAliases: stations.map((s) => texts.add(s.aliases.join('\n'))),
    stationCoords: stations.flatMap(({ lat, lon }) => [lat, lon]),
    stationZone: stations.map(({ tz }) => zones.indexOf(tz)),
    ...(await packPatterns(schedule, runsOfPattern, pacer)),
    patternTrips: groupByOwner(tripPattern, patterns.length).range,
    tripPattern,
    tripZone: trips.map(({ zone }) => zones.indexOf(zone)),
    tripStart: trips.map(startOf),
    tripDuration: trips.map((trip) => endOf(trip) - startOf(trip)),
    tripTimes,
    tripDays,
    tripTrain,
    ...(await packLabels(schedule, texts, pacer)),
    tripNumber: trips.map(({ number }) => texts.add(number)),
    tripRouteName: trips.map(({ routeName }) => texts.add(routeName)),
    tripFullName: trips.map(({ fullName }) => texts.add(fullName)),
    tripColour: trips.map(({ colour }) => texts.add(colour)),
    tripCorrections: trips.map(({ corrections }) =>
      corrections.reduce((bits, c) => bits | (1 << CORRECTIONS.indexOf(c)), 0)
    ),
    times: times.values,
    dayBits: dayBits.values,
    ...packLinks(trips),
    trainId: trains.keys,
    trainTrips: trains.range,
    trainTrip: trains.items,
    ...schedule.track,
  };
  if (pacer.isDue()) await pacer.rest();
  return writeSections(TIMETABLE_FORMAT, { ...columns, ...texts.finish() });
}
