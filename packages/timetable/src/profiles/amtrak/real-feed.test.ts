/** Holds the packed timetable against a plain reading of Amtrak's files. */
import fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';
import moment from 'moment-timezone';
import Papa from 'papaparse';

import { epochOf } from '../../../../../test/live-builder';
import { boardAt, planned, trainsAt } from '../../../../../test/queries';
import {
  describeRealFeeds,
  importReal,
  readReal,
} from '../../../../../test/real-feeds';
import { metresBetween } from '../../common/geo';
import { stationAt } from '../../format/run';
import { gatherDots } from '../../queries/positions/dots';

const ARIZONA = ['BEN', 'FLG', 'KNG', 'MRC', 'TUS', 'WLO', 'YUM'];
const GULF = ['BAS', 'BIX', 'GUF', 'MOE', 'PAG'];
const seconds = (time) => time.split(':').reduce((sum, n) => sum * 60 + +n, 0);
const dayStart = (date) =>
  moment.tz(`${date} 12:00`, 'America/New_York').unix() - 12 * 3600;

function readPlainly(zip) {
  const files = unzipSync(zip, { filter: ({ name }) => name !== 'shapes.txt' });
  const table = (name) =>
    Papa.parse(strFromU8(files[`${name}.txt`]), {
      header: true,
      skipEmptyLines: true,
    }).data;
  const by = (name, key) => new Map(table(name).map((row) => [row[key], row]));
  const stops = by('stops', 'stop_id');
  const routes = by('routes', 'route_id');
  const agencies = by('agency', 'agency_id');
  const calendars = by('calendar', 'service_id');
  const trips = by('trips', 'trip_id');
  for (const row of table('stop_times')) {
    const { stop_lat, stop_lon, stop_timezone } = stops.get(row.stop_id);
    (trips.get(row.trip_id).calls ??= []).push({
      ...row,
      tz: GULF.includes(row.stop_id) ? 'America/Chicago' : stop_timezone,
      lat: +stop_lat,
      lon: +stop_lon,
      arr: seconds(row.arrival_time),
      dep: seconds(row.departure_time),
    });
  }
  return [...trips.values()]
    .filter(({ route_id }) => {
      const { route_type, agency_id } = routes.get(route_id);
      return (
        route_type === '2' && agencies.get(agency_id).agency_name === 'Amtrak'
      );
    })
    .map(({ calls, service_id, trip_short_name: number }) => {
      calls.sort((a, b) => a.stop_sequence - b.stop_sequence);
      return {
        number,
        calendar: calendars.get(service_id),
        calls: corrected(calls),
      };
    });
}

function corrected(calls) {
  const inArizona = (call) => ARIZONA.includes(call.stop_id);
  const isHourLate = calls.some((call, i) => {
    const next = calls[i + 1];
    if (!next || !inArizona(call) || inArizona(next)) return false;
    return metresBetween(call, next) / (next.arr - call.dep) > 140 / 3.6;
  });
  const leaves = moment
    .unix(dayStart('2026-01-15') + calls[0].dep)
    .tz(calls[0].tz);
  const dayShift = leaves.date() === 14 ? 86_400 : 0;
  return calls.map((call) => {
    const shift =
      dayShift +
      (GULF.includes(call.stop_id) ? 3600 : 0) -
      (isHourLate && inArizona(call) ? 3600 : 0);
    return { ...call, arr: call.arr + shift, dep: call.dep + shift };
  });
}

function runsNear(trips, now) {
  const runs = new Map();
  for (let offset = -5; offset <= 2; offset++) {
    const day = moment.unix(now).utc().add(offset, 'days');
    const [date, compact] = [day.format('YYYY-MM-DD'), day.format('YYYYMMDD')];
    const [weekday, start] = [day.format('dddd').toLowerCase(), dayStart(date)];
    for (const { number, calendar, calls } of trips) {
      if (calendar[weekday] !== '1') continue;
      if (compact < calendar.start_date || compact > calendar.end_date)
        continue;
      const timed = calls.map((c) => ({
        ...c,
        arr: start + c.arr,
        dep: start + c.dep,
      }));
      const key = [
        number,
        ...timed.map((c) => c.stop_id + c.arr + c.dep),
      ].join();
      runs.set(key, { name: `${number} ${date}`, calls: timed });
    }
  }
  return [...runs.values()];
}

describeRealFeeds('US.zip', () => {
  let snapshot, trips;
  beforeAll(async () => {
    snapshot = planned(await importReal('US'));
    trips = readPlainly(readReal('US.zip'));
  });

  // A plain reading is wrong for the runs that a clock change meets.
  const instants = [
    '2026-03-06T04:45Z',
    '2026-03-11T03:10Z',
    '2026-10-30T05:30Z',
    '2026-11-04T12:00Z',
    ...fc
      .sample(fc.integer({ min: 1770700000, max: 1802200000 }), {
        seed: 2,
        numRuns: 14,
      })
      .map((epoch) => new Date(epoch * 1000).toISOString()),
  ];

  it('has 125 runs under way at the reference instant', () => {
    expect(trainsAt(snapshot, '2027-01-06T22:07:30Z')).toHaveLength(125);
  });

  it('keeps every departure’s clock time when the clocks go back', () => {
    const clocks = (id, from) =>
      boardAt(snapshot, id, `${from}T00:00Z`, { hours: 48 })
        .filter(({ local }) => local.startsWith(from))
        .map(({ number, local }) => `${number} ${local.slice(11)}`)
        .sort();
    for (const { id } of snapshot.timetable.servedStations()) {
      if (ARIZONA.includes(id)) continue;
      expect([id, clocks(id, '2026-11-01')]).toEqual([
        id,
        clocks(id, '2026-11-08'),
      ]);
    }
  });

  it('draws only known sections as one dot', () => {
    const sections = instants
      .flatMap((at) => gatherDots(snapshot, trainsAt(snapshot, at)))
      .filter((dot) => dot.length > 1)
      .map((dot) => dot.map(({ number }) => number).join('/'));
    expect([...new Set(sections)].sort()).toEqual([
      '1/421',
      '2/422',
      '21/421',
      '22/422',
      '48/448',
      '49/449',
      '63/69',
      '7/27',
      '8/28',
    ]);
  });

  it.each(instants)('places the trains as the plain reading at %s', (at) => {
    const now = epochOf(at);
    const expected = runsNear(trips, now)
      .filter(({ calls }) => calls[0].dep <= now && now < calls.at(-1).arr)
      .map(({ name, calls }) => {
        const i = calls.findLastIndex((call, n) => n === 0 || call.arr <= now);
        const [from, to] = [calls[i], calls[i + 1]];
        const share = Math.max(0, now - from.dep) / (to.arr - from.dep || 1);
        return `${name} ${from.stop_id} ${share.toFixed(7)}`;
      });
    const { callMetres, patternCalls, tripPattern } =
      snapshot.timetable.columns;
    const found = trainsAt(snapshot, at).map(({ run, call, ...train }) => {
      const [from, to] = callMetres.subarray(
        patternCalls[tripPattern[run.trip]] + call
      );
      const share = (train.shapeDist - from) / (to - from);
      const { id } = stationAt(snapshot.timetable, run.trip, call);
      return `${train.number} ${train.serviceDate} ${id} ${share.toFixed(7)}`;
    });
    expect(found.sort()).toEqual(expected.sort());
  });

  it.each(instants)('lists every board as the plain reading at %s', (at) => {
    const now = epochOf(at);
    const expected = runsNear(trips, now).flatMap(({ name, calls }) =>
      calls.flatMap((call, i) =>
        [
          [
            'departures',
            call.dep,
            i < calls.length - 1 && call.pickup_type !== '1',
          ],
          ['arrivals', call.arr, i > 0 && call.drop_off_type !== '1'],
        ]
          .filter(
            ([, time, isOpen]) => isOpen && time >= now && time < now + 86_400
          )
          .map(([kind, time]) => {
            const tz = ARIZONA.includes(call.stop_id)
              ? 'America/Phoenix'
              : call.tz;
            const local = time - moment.tz.zone(tz).utcOffset(time * 1000) * 60;
            const shown = new Date(local * 1000).toISOString().slice(0, 16);
            return `${call.stop_id} ${kind} ${name} ${time} ${shown}`;
          })
      )
    );
    const found = snapshot.timetable
      .servedStations()
      .flatMap(({ id }) =>
        ['departures', 'arrivals'].flatMap((kind) =>
          boardAt(snapshot, id, at, { kind }).map(
            (row) =>
              `${id} ${kind} ${row.number} ${row.serviceDate} ${row.time} ${row.local}`
          )
        )
      );
    expect(found.sort()).toEqual(expected.sort());
  });
});
