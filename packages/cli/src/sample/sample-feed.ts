import {
  formatGtfsTime,
  HOUR,
  type LatLon,
  metresBetween,
  MINUTE,
  SAMPLE_FEED_ID,
} from '@train-timetable-map/timetable';
import { strToU8, zipSync } from 'fflate';
import Papa from 'papaparse';

import { CITIES, ROUTES, type SampleRoute } from './network';

type Row = Readonly<Record<string, string | number>>;
type CityId = keyof typeof CITIES;

const OPERATOR = 'Sample Railway';
const HOMEPAGE = 'https://example.org/';

/** As the crow flies, so the trains are faster along the track. */
const METRES_PER_MINUTE = 1500;
const DWELL_SEC = 2 * MINUTE;

/** The calendar reaches this many years to either side of the present one. */
const YEARS_AROUND = 2;

// prettier-ignore
const WEEKDAYS = ['monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday', 'sunday'];

function placeOf(city: CityId): LatLon {
  const [, lat, lon] = CITIES[city];
  return { lat, lon };
}

function callsOf(
  trip: number,
  cities: readonly CityId[],
  start: number
): Row[] {
  let departure = start;
  return cities.map((city, i) => {
    const metres = metresBetween(placeOf(cities[i - 1] ?? city), placeOf(city));
    const arrival = departure + Math.round(metres / METRES_PER_MINUTE) * MINUTE;
    departure = arrival + (i > 0 && i < cities.length - 1 ? DWELL_SEC : 0);
    return {
      trip_id: trip,
      stop_sequence: i + 1,
      stop_id: city,
      arrival_time: formatGtfsTime(arrival),
      departure_time: formatGtfsTime(departure),
    };
  });
}

/** Odd numbers run the route as listed, even ones back, around the clock. */
function tripsOf(
  { name, everyHours, cities }: SampleRoute,
  line: number
): { readonly trip: Row; readonly calls: Row[] }[] {
  return Array.from({ length: (24 / everyHours) * 2 }, (_, n) => {
    const number = (line + 1) * 100 + n + 1;
    const start = (n * everyHours * HOUR) / 2 + (line + 1) * 2 * MINUTE;
    const order = n % 2 === 0 ? cities : [...cities].reverse();
    return {
      trip: {
        route_id: name,
        service_id: 'daily',
        trip_id: number,
        trip_short_name: number,
      },
      calls: callsOf(number, order, start),
    };
  });
}

/**
 * A GTFS zip of a fictional operator, the same all through `year`. It has no
 * shapes: the import routes its trains over the bundled rail lines.
 */
export function buildSampleFeed(year: number): Uint8Array {
  const runs = ROUTES.flatMap(tripsOf);
  const tables: Readonly<Record<string, readonly Row[]>> = {
    feed_info: [
      {
        feed_id: SAMPLE_FEED_ID,
        feed_publisher_name: OPERATOR,
        feed_publisher_url: HOMEPAGE,
        feed_lang: 'en',
      },
    ],
    agency: [
      {
        agency_name: OPERATOR,
        agency_url: HOMEPAGE,
        agency_timezone: 'America/New_York',
      },
    ],
    calendar: [
      {
        service_id: 'daily',
        ...Object.fromEntries(WEEKDAYS.map((day) => [day, 1])),
        start_date: `${year - YEARS_AROUND}0101`,
        end_date: `${year + YEARS_AROUND}1231`,
      },
    ],
    stops: Object.entries(CITIES).map(([id, [name, lat, lon, zone]]) => ({
      stop_id: id,
      stop_name: name,
      stop_lat: lat,
      stop_lon: lon,
      stop_timezone: zone,
    })),
    routes: ROUTES.map(({ name }) => ({
      route_id: name,
      route_long_name: name,
      route_type: 2,
    })),
    trips: runs.map(({ trip }) => trip),
    stop_times: runs.flatMap(({ calls }) => calls),
  };
  const members = Object.entries(tables).map(([name, rows]) => [
    `${name}.txt`,
    strToU8(Papa.unparse([...rows])),
  ]);
  return zipSync(Object.fromEntries(members), { mtime: new Date(year, 0, 2) });
}
