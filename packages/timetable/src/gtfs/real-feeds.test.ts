/** Compares every station's departures with a plain reading of the tables. */
import { strFromU8, unzipSync } from 'fflate';
import moment from 'moment-timezone';
import Papa from 'papaparse';

import { fixtureRequest, importFixture } from '../../../../test/feed-builder';
import { boardAt, planned } from '../../../../test/queries';
import { describeRealFeeds, readReal } from '../../../../test/real-feeds';
import { importTimetable } from '../import/import-timetable';

const HOURS = 48;
/** SNCF leaves a quote within a route's name unescaped. */
const INNER_QUOTE = /(?<=[^,\n])"(?=[^,\r\n])/g;

const seconds = (time) => time.split(':').reduce((sum, n) => sum * 60 + +n, 0);

function tablesOf(zip) {
  const files = Object.entries(unzipSync(zip));
  return (name) => {
    const file = files.find(([path]) => `/${path}`.endsWith(`/${name}.txt`));
    const csv = file ? strFromU8(file[1]) : '';
    return Papa.parse(name === 'routes' ? csv.replace(INNER_QUOTE, '') : csv, {
      header: true,
      skipEmptyLines: 'greedy',
      transformHeader: (text) => text.trim(),
      transform: (text) => text.trim(),
    }).data;
  };
}

const byId = (rows, column) => new Map(rows.map((row) => [row[column], row]));

/** The trips of rail routes, each with its stop times in order. */
function railTrips(table) {
  const routes = byId(table('routes'), 'route_id');
  const trips = byId(
    table('trips').map((trip) => ({
      ...routes.get(trip.route_id),
      ...trip,
      calls: [],
    })),
    'trip_id'
  );
  for (const row of table('stop_times'))
    trips.get(row.trip_id)?.calls.push(row);
  for (const { calls } of trips.values()) {
    calls.sort((a, b) => a.stop_sequence - b.stop_sequence);
  }
  return [...trips.values()].filter(
    ({ route_type: type }) => type === '2' || (type >= 100 && type <= 117)
  );
}

/** Amtrak's feed also types other operators and Thruway buses as rail. */
const isAmtrakTrain = (trip, agencies) =>
  byId(agencies, 'agency_id').get(trip.agency_id).agency_name === 'Amtrak' &&
  !trip.route_long_name.includes('Thruway');

function servicesOn(day, calendar, exceptions) {
  const [date, weekday] = day.format('YYYYMMDD dddd').toLowerCase().split(' ');
  const services = new Set(
    calendar
      .filter((row) => row.start_date <= date && date <= row.end_date)
      .filter((row) => row[weekday] === '1')
      .map((row) => row.service_id)
  );
  for (const row of exceptions) {
    if (row.date !== date) continue;
    if (row.exception_type === '1') services.add(row.service_id);
    else services.delete(row.service_id);
  }
  return services;
}

/** "STATION EPOCH" for each timed call at which a train can be boarded. */
function plainDepartures(zip, date, market) {
  const table = tablesOf(zip);
  const agencies = table('agency');
  const zone = agencies[0].agency_timezone;
  const stops = byId(table('stops'), 'stop_id');
  const calendars = [table('calendar'), table('calendar_dates')];
  const trips = railTrips(table).filter(
    (trip) => market !== 'US' || isAmtrakTrain(trip, agencies)
  );
  const from = moment.utc(date).unix();
  const departures = new Set();
  // VIA's longest run reaches its fifth day.
  for (let offset = -5; offset <= 2; offset++) {
    const noon = moment.tz(`${date} 12:00`, zone).add(offset, 'days');
    const dayStart = noon.unix() - 12 * 3600;
    const services = servicesOn(noon, ...calendars);
    for (const { service_id, calls } of trips) {
      if (!services.has(service_id)) continue;
      for (const call of calls.slice(0, -1)) {
        const stop = stops.get(call.stop_id);
        if (!stop || !call.departure_time || call.pickup_type === '1') continue;
        const time = dayStart + seconds(call.departure_time);
        if (time < from || time >= from + HOURS * 3600) continue;
        departures.add(`${stop.parent_station || stop.stop_id} ${time}`);
      }
    }
  }
  return departures;
}

describeRealFeeds('real feeds', () => {
  it.each([
    ['CA', 'CA', '2026-03-08'],
    ['BE', 'BE', '2019-06-04'],
    ['HR', 'HR', '2026-06-03'],
    ['PL', 'PL', '2024-12-18'],
    ['PT', 'PT', '2026-03-29'],
    ['ES', 'ES', '2022-07-13'],
    ['FR', 'FR', '2025-08-06'],
    ['DE', 'DE', '2025-11-19'],
    ['AT', 'AT', '2020-02-12'],
    ['NO', 'NO', '2018-09-12'],
    ['GB', 'GB', '2026-08-04'],
    ['other/amtrak-2023', 'US', '2023-04-19'],
    ['other/metro-north', null, '2026-09-16'],
    ['other/sncf-ter-2019', null, '2019-10-02'],
  ])('%s read as %s has its departures', async (file, market, date) => {
    const zip = readReal(`${file}.zip`);
    const timetable = await importFixture(zip, { market });
    const found = new Set(
      timetable.servedStations().flatMap(({ id }) =>
        boardAt(planned(timetable), id, `${date}T00:00Z`, { hours: HOURS })
          .filter((row) => !row.estimated)
          .map((row) => `${id} ${row.time}`)
      )
    );
    const expected = plainDepartures(zip, date, market);
    const firstFew = (all, except) =>
      [...all].filter((key) => !except.has(key)).slice(0, 5);
    expect(expected.size).toBeGreaterThan(0);
    expect({
      count: found.size,
      missing: firstFew(expected, found),
      extra: firstFew(found, expected),
    }).toEqual({ count: expected.size, missing: [], extra: [] });
  });

  it('rejects the GTFS reference’s sample, which has only buses', async () => {
    const request = fixtureRequest(readReal('other/gtfs-sample.zip'));
    expect((await importTimetable(request)).error?.code).toBe('noTrains');
  });
});
