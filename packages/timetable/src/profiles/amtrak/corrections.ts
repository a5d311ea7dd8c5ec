/** Corrects faults of Amtrak's file, each only where the file shows it. */
import moment from 'moment-timezone';

import { DAY, HOUR } from '../../common/clock';
import { type LatLon, metresBetween } from '../../common/geo';
import type { Pacer } from '../../common/pacer';
import { correctCalls, withCorrection } from '../../schedule/correct-calls';
import {
  departureOf,
  type DraftStation,
  type DraftTrip,
  shifted,
  type TripCalls,
} from '../../schedule/draft';
import type { Correction } from '../../schedule/schedule';
import { firstDayIn, hasDay } from '../../time/day-sets';
import { type Day, weekdayOf } from '../../time/days';

const ARIZONA = new Set(['BEN', 'FLG', 'KNG', 'MRC', 'TUS', 'WLO', 'YUM']);
const GULF_COAST = new Set(['BAS', 'BIX', 'GUF', 'MOE', 'PAG']);

export const ARIZONA_ZONE = 'America/Phoenix';
export const MOUNTAIN_ZONE = 'America/Denver';

interface ZoneFault {
  readonly ids: ReadonlySet<string>;
  readonly wrong: string;
  readonly right: string;
  readonly correction: Correction;
}

const ZONE_FAULTS: readonly ZoneFault[] = [
  {
    ids: ARIZONA,
    wrong: MOUNTAIN_ZONE,
    right: ARIZONA_ZONE,
    correction: 'arizonaZone',
  },
  {
    ids: GULF_COAST,
    wrong: 'America/New_York',
    right: 'America/Chicago',
    correction: 'gulfZone',
  },
];

/** As the crow flies. Sound trips reach 103 km/h, faulty ones 153 or more. */
const FASTEST_METRES_PER_SECOND = 140_000 / HOUR;

/** From the Gulf Coast to New Orleans: sound trips make 54 km/h, faulty ones 33. */
const SLOWEST_METRES_PER_SECOND = 40_000 / HOUR;

/** The Sunset Limited leaves Los Angeles on Wednesday, Friday and Sunday. */
const SUNSET_NUMBERS = ['2', '422'];
const SUNSET_WEEKDAYS = [2, 4, 6];

const inArizona = (station: DraftStation): boolean =>
  ARIZONA.has(station.id) || station.tz === ARIZONA_ZONE;

const onGulfCoast = ({ id }: DraftStation): boolean => GULF_COAST.has(id);

/** The least time that a train outside the Northeast takes between two places. */
export const leastSeconds = (from: LatLon, to: LatLon): number =>
  metresBetween(from, to) / FASTEST_METRES_PER_SECOND;

type Region = (station: DraftStation) => boolean;

/** Metres a second on each timed hop that leaves a region. */
function speedsOutOf({ stations, times }: TripCalls, isIn: Region): number[] {
  const speeds: number[] = [];
  for (let call = 1; call < stations.length; call++) {
    if (!isIn(stations[call - 1]!) || isIn(stations[call]!)) continue;
    const [departure, arrival] = [times[call * 2 - 1]!, times[call * 2]!];
    if (departure < 0 || arrival < 0) continue;
    const metres = metresBetween(stations[call - 1]!, stations[call]!);
    speeds.push(metres / (arrival - departure));
  }
  return speeds;
}

const speedsInto = (calls: TripCalls, isIn: Region): number[] =>
  speedsOutOf(calls, (station) => !isIn(station));

const isTooFast = (speed: number): boolean => speed > FASTEST_METRES_PER_SECOND;
const isTooSlow = (speed: number): boolean => speed < SLOWEST_METRES_PER_SECOND;

/** Moves the times in a region, once, and only if they then still rise. */
function moveTimes(
  calls: TripCalls,
  isIn: Region,
  seconds: number,
  correction: Correction
): TripCalls {
  const { stations, times, corrections } = calls;
  if (corrections.includes(correction)) return calls;
  const moved = times.map((time, i) =>
    time >= 0 && isIn(stations[i >> 1]!) ? time + seconds : time
  );
  const given = moved.filter((_, i) => times[i]! >= 0);
  return given.every((time, i) => time >= (given[i - 1] ?? 0))
    ? withCorrection({ ...calls, times: moved }, correction)
    : calls;
}

function zoneCorrector({
  ids,
  wrong,
  right,
  correction,
}: ZoneFault): (calls: TripCalls) => TripCalls {
  const rezoned = new Set<DraftStation>();
  return (calls) => {
    for (const station of calls.stations) {
      if (station.tz !== wrong || !ids.has(station.id)) continue;
      station.tz = right;
      rezoned.add(station);
    }
    return calls.stations.some((station) => rezoned.has(station))
      ? withCorrection(calls, correction)
      : calls;
  };
}

/** Winter trips whose Arizona times were converted as if from Denver's summer. */
const correctArizonaHour = (calls: TripCalls): TripCalls =>
  speedsOutOf(calls, inArizona).some(isTooFast)
    ? moveTimes(calls, inArizona, -HOUR, 'arizonaHour')
    : calls;

/** Gulf Coast times that are Central clock times, never converted to Eastern. */
async function correctGulfHour(
  all: readonly DraftTrip[],
  pacer: Pacer
): Promise<void> {
  const trips = all.filter(({ calls }) => calls.stations.some(onGulfCoast));
  const callLists = trips.map(({ calls }) => calls);
  const entersEarly = (calls: TripCalls): boolean =>
    speedsInto(calls, onGulfCoast).some(isTooFast);
  const wasRezoned = ({ corrections }: TripCalls): boolean =>
    corrections.includes('gulfZone');
  // A slow hop alone proves nothing.
  if (!callLists.some(wasRezoned) && !callLists.some(entersEarly)) return;

  const isEarly = (calls: TripCalls): boolean =>
    entersEarly(calls) || speedsOutOf(calls, onGulfCoast).some(isTooSlow);
  // A trip that stays on the coast shows nothing, and goes with the others.
  const staysOnCoast = ({ stations }: TripCalls): boolean =>
    stations.every(onGulfCoast);
  const areOthersEarly =
    callLists.some(isEarly) || callLists.every(staysOnCoast);
  await correctCalls(trips, pacer, (calls) =>
    (staysOnCoast(calls) ? areOthersEarly : isEarly(calls))
      ? moveTimes(calls, onGulfCoast, HOUR, 'gulfHour')
      : calls
  );
}

/** The local date of the first departure minus the service date. */
function startDayShift(trip: DraftTrip, firstDay: Day): number {
  // By the afternoon every American clock has changed, if it does that day.
  const afternoon =
    ((firstDay + firstDayIn(trip.days)) * DAY + 20 * HOUR) * 1000;
  const behindUtc = (zone: string): number =>
    moment.tz.zone(zone)!.utcOffset(afternoon) * 60;
  const behind =
    behindUtc(trip.calls.stations[0]!.tz) - behindUtc(trip.source.zone);
  return Math.floor((departureOf(trip.calls) - behind) / DAY);
}

/** Whether, read literally, the Sunset Limited leaves a day before it does. */
function isADayEarly(trips: readonly DraftTrip[], firstDay: Day): boolean {
  let votes = 0;
  for (const trip of trips) {
    if (!SUNSET_NUMBERS.includes(trip.source.name.number)) continue;
    if (trip.calls.stations[0]!.id !== 'LAX') continue;
    if (startDayShift(trip, firstDay) >= 0) continue;
    const start = firstDayIn(trip.days);
    for (let day = start; day < start + 366; day++) {
      if (!hasDay(trip.days, day)) continue;
      votes += SUNSET_WEEKDAYS.includes(weekdayOf(firstDay + day)) ? 1 : -1;
    }
  }
  return votes > 0;
}

export async function correctZonesAndTimes(
  trips: readonly DraftTrip[],
  firstDay: Day,
  pacer: Pacer
): Promise<void> {
  for (const fault of ZONE_FAULTS) {
    await correctCalls(trips, pacer, zoneCorrector(fault));
  }
  await correctCalls(trips, pacer, correctArizonaHour);
  await correctGulfHour(trips, pacer);

  if (!isADayEarly(trips, firstDay)) return;
  await correctCalls(
    trips.filter((trip) => startDayShift(trip, firstDay) < 0),
    pacer,
    (calls) => withCorrection(shifted(calls, DAY), 'serviceDay')
  );
}
