/**
 * Small GTFS feeds for tests.
 *
 *   const timetable = await importFixture({
 *     trips: [{ number: '48', calls: 'A 10:00, B 10:20-10:22, C 11:00' }],
 *   });
 *
 * A call is `STOP TIME` or `STOP ARRIVAL-DEPARTURE` (`-` for a blank time),
 * then any of `noPickup`, `noDropOff`, `pass`, `request`, `@PLATFORM` and
 * `>HEADSIGN` (with `_` for a space).
 * Stops that are not described lie on the equator 10 km apart, in the order first called at.
 * A space in a stop's id is `%20`. By default a trip runs every day of 2026
 * and 2027 in America/New_York.
 */
import {
  type ByteSource,
  type ImportRequest,
  type MarketCode,
  METRES_PER_DEGREE,
  openTimetable,
  unpaced,
} from '@train-timetable-map/timetable';
import { strToU8, zipSync } from 'fflate';
import Papa from 'papaparse';

import {
  importTimetable,
  readSchedule,
} from '../packages/timetable/src/importer';
import { packLines } from '../packages/timetable/src/track/rail/rail-lines';

export type Row = Record<string, string | number | undefined>;

export interface StopSpec {
  name?: string;
  /** Kilometres east along the equator; or give `lat` and `lon`. */
  km?: number;
  lat?: number;
  lon?: number;
  tz?: string;
  parent?: string;
  /** More columns of stops.txt. */
  row?: Row;
}

export interface TripSpec {
  calls: string;
  /** Default: t1, t2, … */
  id?: string;
  /** trip_short_name. Default: 101, 102, … */
  number?: string;
  /** A key of `routes`, or else a route_long_name. Default: "Coast". */
  route?: string;
  /** A key of `services`. */
  service?: string;
  /** A key of `shapes`. */
  shape?: string;
  /** More columns of trips.txt. */
  row?: Row;
}

export interface ServiceSpec {
  /** With `to`, a row of calendar.txt: "2026-02-11". */
  from?: string;
  to?: string;
  /** Monday first: "1111100". */
  weekdays?: string;
  add?: string[];
  remove?: string[];
}

export interface FeedSpec {
  trips: TripSpec[];
  zone?: string;
  agency?: string;
  stops?: Record<string, StopSpec>;
  /** Columns of routes.txt by route_id, over the defaults. */
  routes?: Record<string, Row>;
  services?: Record<string, ServiceSpec>;
  /** Points as [lat, lon]; `atKm` gives one on the equator. */
  shapes?: Record<string, [number, number][]>;
  /** Whole tables by file name, as rows or text; null leaves one out. */
  tables?: Record<string, Row[] | string | null>;
}

export interface FixtureOptions extends Partial<ImportRequest> {
  market?: MarketCode | null;
}

const WEEKDAYS =
  'monday tuesday wednesday thursday friday saturday sunday'.split(' ');
const DAILY: ServiceSpec = { from: '2026-01-01', to: '2027-12-31' };

/** [lat, lon] of the point `east` km along the equator and `north` km off it. */
export function atKm(east: number, north = 0): [number, number] {
  const degrees = (km: number) => (km * 1000) / METRES_PER_DEGREE;
  return [degrees(north), degrees(east)];
}

const compactDate = (date: string) => date.replaceAll('-', '');
const withSeconds = (time: string) =>
  time.split(':').length === 2 ? `${time}:00` : time;

function callRows(tripId: string, calls: string): Row[] {
  return calls.split(',').map((call, index) => {
    const [stop, times = '-', ...marks] = call.trim().split(/\s+/);
    const [arrival = '', departure = arrival] = times.split('-');
    const usual = marks.includes('request') ? 3 : 0;
    const sign = marks.find((mark) => mark.startsWith('>'));
    const has = (mark: string) =>
      marks.includes(mark) || marks.includes('pass') ? 1 : usual;
    return {
      trip_id: tripId,
      arrival_time: withSeconds(arrival),
      departure_time: withSeconds(departure),
      stop_id: stop?.replaceAll('%20', ' '),
      stop_sequence: index + 1,
      pickup_type: has('noPickup'),
      drop_off_type: has('noDropOff'),
      platform: marks.find((mark) => mark.startsWith('@'))?.slice(1),
      ...(sign && { stop_headsign: sign.slice(1).replaceAll('_', ' ') }),
    };
  });
}

function stopRows(described: Record<string, StopSpec>, calls: Row[]): Row[] {
  const parents = Object.values(described).flatMap((stop) => stop.parent ?? []);
  const ids = [
    ...new Set([
      ...calls.map((call) => String(call.stop_id)),
      ...Object.keys(described),
      ...parents,
    ]),
  ];
  const specOf = (id: string) =>
    Object.hasOwn(described, id) ? described[id]! : {};
  const stationOf = (id: string) => specOf(id).parent ?? id;
  const stations = [...new Set(ids.map(stationOf))];
  return ids.map((id) => {
    const stop = specOf(id);
    const station = specOf(stationOf(id));
    const [lat, lon] = atKm(
      stop.km ?? station.km ?? stations.indexOf(stationOf(id)) * 10
    );
    return {
      stop_id: id,
      stop_name: stop.name ?? id,
      stop_lat: stop.lat ?? station.lat ?? lat,
      stop_lon: stop.lon ?? station.lon ?? lon,
      stop_timezone: stop.tz,
      parent_station: stop.parent,
      location_type: parents.includes(id) ? 1 : 0,
      ...stop.row,
    };
  });
}

/** The feed's tables as rows (or as the text given), by file name. */
export function feedTables(spec: FeedSpec): Record<string, Row[] | string> {
  const trips = spec.trips.map((trip, index) => ({
    route_id: trip.route ?? 'Coast',
    service_id: trip.service ?? 'daily',
    trip_id: trip.id ?? `t${index + 1}`,
    trip_short_name: trip.number ?? String(101 + index),
    shape_id: trip.shape,
    ...trip.row,
  }));
  const calls = spec.trips.flatMap((trip, index) =>
    callRows(trips[index]!.trip_id, trip.calls)
  );
  const services = Object.entries({ daily: DAILY, ...spec.services });
  const tables = {
    'agency.txt': [
      {
        agency_id: 'rail',
        agency_name: spec.agency ?? 'Amtrak',
        agency_url: 'https://example.org',
        agency_timezone: spec.zone ?? 'America/New_York',
      },
    ],
    'stops.txt': stopRows(spec.stops ?? {}, calls),
    'routes.txt': [...new Set(trips.map((trip) => trip.route_id))].map(
      (id) => ({
        route_id: id,
        agency_id: 'rail',
        route_long_name: id,
        route_type: 2,
        ...spec.routes?.[id],
      })
    ),
    'trips.txt': trips,
    'stop_times.txt': calls,
    'calendar.txt': services
      .filter(([, service]) => service.from)
      .map(([id, { from, to, weekdays = '1111111' }]) => ({
        service_id: id,
        ...Object.fromEntries(WEEKDAYS.map((day, i) => [day, weekdays[i]])),
        start_date: compactDate(from!),
        end_date: compactDate(to ?? from!),
      })),
    'calendar_dates.txt': services.flatMap(([id, service]) =>
      [service.add, service.remove].flatMap((dates = [], index) =>
        dates.map((date) => ({
          service_id: id,
          date: compactDate(date),
          exception_type: index + 1,
        }))
      )
    ),
    'shapes.txt': Object.entries(spec.shapes ?? {}).flatMap(([id, points]) =>
      points.map(([lat, lon], index) => ({
        shape_id: id,
        shape_pt_lat: lat.toFixed(7),
        shape_pt_lon: lon.toFixed(7),
        shape_pt_sequence: index + 1,
      }))
    ),
    ...spec.tables,
  };
  return Object.fromEntries(
    Object.entries(tables).filter(([, table]) => table?.length)
  );
}

export function toCsv(table: Row[] | string): string {
  if (typeof table === 'string') return table;
  const columns = [...new Set(table.flatMap((row) => Object.keys(row)))];
  return `${Papa.unparse(table, { columns, newline: '\n' })}\n`;
}

export function zipTables(tables: Record<string, Row[] | string>): Uint8Array {
  return zipSync(
    Object.fromEntries(
      Object.entries(tables).map(([name, table]) => [
        name,
        strToU8(toCsv(table)),
      ])
    ),
    { mtime: '2026-01-01T12:00:00' }
  );
}

export const buildFeed = (spec: FeedSpec) => zipTables(feedTables(spec));

/** A zip of zips by name; level 0 stores them, as the feed proxy does. */
export const bundleFeeds = (
  feeds: Record<string, FeedSpec | Uint8Array>,
  level: 0 | 6 = 0
) =>
  zipSync(
    Object.fromEntries(
      Object.entries(feeds).map(([name, feed]) => [
        `${name}.zip`,
        ArrayBuffer.isView(feed) ? feed : buildFeed(feed),
      ])
    ),
    { level }
  );

export const bytesSource = (bytes: Uint8Array): ByteSource => ({
  size: bytes.length,
  read: async (offset, length) => bytes.subarray(offset, offset + length),
});

/** Plain GTFS rules and no rail lines, unless the options say otherwise. */
export function fixtureRequest(
  feed: FeedSpec | Uint8Array,
  options: FixtureOptions = {}
): ImportRequest {
  const zip = ArrayBuffer.isView(feed) ? feed : buildFeed(feed);
  return {
    files: [{ id: options.market ?? 'feed', bytes: bytesSource(zip) }],
    market: null,
    loadRail: async () => packLines([]),
    pacer: unpaced,
    ...options,
  };
}

function orThrow(failure: { code: string; detail: string }): never {
  throw new Error(`${failure.code}: ${failure.detail}`);
}

export function scheduleFixture(
  feed: FeedSpec | Uint8Array,
  options?: FixtureOptions
) {
  return readSchedule(fixtureRequest(feed, options)).match((s) => s, orThrow);
}

/** The packed bytes, as the cache holds them. */
export function packFixture(
  feed: FeedSpec | Uint8Array,
  options?: FixtureOptions
) {
  return importTimetable(fixtureRequest(feed, options)).match(
    (bytes) => bytes,
    orThrow
  );
}

export async function importFixture(
  feed: FeedSpec | Uint8Array,
  options?: FixtureOptions
) {
  return openTimetable(await packFixture(feed, options))!;
}
