/** Mends faults of Amtrak's file, each only where the file shows it. */
import moment from 'moment-timezone';

import { DAY, HOUR } from '@/core/clock';
import { metresBetween } from '@/core/geo';
import type { Pacer } from '@/core/pacer';

import { type Day, weekdayOf } from '../days';
import type { Correction } from '../schedule';
import { remember } from './collections';
import { firstDayIn, hasDay } from './day-sets';
import {
  type Course,
  departureOf,
  type DraftStation,
  type DraftTrip,
  shifted,
} from './draft';
import { eachPaced } from './paced';

const ARIZONA = new Set(['BEN', 'FLG', 'KNG', 'MRC', 'TUS', 'WLO', 'YUM']);
const ARIZONA_ZONE = 'America/Phoenix';

/** As the crow flies. Sound trips reach 103 km/h, faulty ones 153 or more. */
const FASTEST_METRES_PER_SECOND = 140_000 / HOUR;

/** The Sunset Limited leaves Los Angeles on Wednesday, Friday and Sunday. */
const SUNSET_NUMBERS = ['2', '422'];
const SUNSET_WEEKDAYS = [2, 4, 6];

const inArizona = (station: DraftStation): boolean =>
  ARIZONA.has(station.id) || station.tz === ARIZONA_ZONE;

const noting = (course: Course, correction: Correction): Course => ({
  ...course,
  corrections: [...course.corrections, correction],
});

/** Winter trips whose Arizona times were converted as if from Denver's summer. */
function mendArizonaHour(course: Course): Course {
  const { stations, times } = course;
  const isTooFast = stations.some((station, i) => {
    const next = stations[i + 1];
    if (!next || !inArizona(station) || inArizona(next)) return false;
    const [departure, arrival] = [times[i * 2 + 1]!, times[i * 2 + 2]!];
    const reach = (arrival - departure) * FASTEST_METRES_PER_SECOND;
    return (
      departure >= 0 && arrival >= 0 && metresBetween(station, next) > reach
    );
  });
  if (!isTooFast) return course;
  const mended = times.map((time, i) =>
    time >= 0 && inArizona(stations[i >> 1]!) ? time - HOUR : time
  );
  const given = mended.filter((_, i) => times[i]! >= 0);
  return given.every((time, i) => time >= (given[i - 1] ?? 0))
    ? noting({ ...course, times: mended }, 'arizonaHour')
    : course;
}

/** The local date of the first departure minus the service date. */
function startDayShift(trip: DraftTrip, firstDay: Day): number {
  // By the afternoon every American clock has changed, if it does that day.
  const afternoon =
    ((firstDay + firstDayIn(trip.days)) * DAY + 20 * HOUR) * 1000;
  const behindUtc = (zone: string): number =>
    moment.tz.zone(zone)!.utcOffset(afternoon) * 60;
  const behind =
    behindUtc(trip.course.stations[0]!.tz) - behindUtc(trip.source.zone);
  return Math.floor((departureOf(trip.course) - behind) / DAY);
}

/** Whether, read literally, the Sunset Limited leaves a day before it does. */
function sitsADayEarly(trips: readonly DraftTrip[], firstDay: Day): boolean {
  let votes = 0;
  for (const trip of trips) {
    if (!SUNSET_NUMBERS.includes(trip.source.name.number)) continue;
    if (trip.course.stations[0]!.id !== 'LAX') continue;
    if (startDayShift(trip, firstDay) >= 0) continue;
    const start = firstDayIn(trip.days);
    for (let day = start; day < start + 366; day++) {
      if (!hasDay(trip.days, day)) continue;
      votes += SUNSET_WEEKDAYS.includes(weekdayOf(firstDay + day)) ? 1 : -1;
    }
  }
  return votes > 0;
}

export async function correctAmtrak(
  trips: readonly DraftTrip[],
  firstDay: Day,
  pacer: Pacer
): Promise<void> {
  const rezoned = new Set<DraftStation>();
  const mended = new Map<Course, Course>();
  const mendArizona = (course: Course): Course => {
    const stations = course.stations.filter(inArizona);
    for (const station of stations) {
      if (station.tz === 'America/Denver') rezoned.add(station);
      if (rezoned.has(station)) station.tz = ARIZONA_ZONE;
    }
    if (stations.length === 0) return course;
    const isRezoned = stations.some((station) => rezoned.has(station));
    return mendArizonaHour(isRezoned ? noting(course, 'arizonaZone') : course);
  };
  await eachPaced(trips, pacer, (trip) => {
    trip.course = remember(mended, trip.course, mendArizona);
  });

  if (!sitsADayEarly(trips, firstDay)) return;
  const later = new Map<Course, Course>();
  await eachPaced(trips, pacer, (trip) => {
    if (startDayShift(trip, firstDay) >= 0) return;
    trip.course = remember(later, trip.course, (course) =>
      noting(shifted(course, DAY), 'serviceDay')
    );
  });
}
