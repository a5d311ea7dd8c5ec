import {
  feed,
  first,
  trains,
  withLive,
} from '../../../../test/connection-fixtures';
import { importFixture, scheduleFixture } from '../../../../test/feed-builder';
import { epochOf } from '../../../../test/live-builder';
import { planned } from '../../../../test/queries';
import { addRuns } from '../format/add-runs';
import { MARKETS } from '../markets/markets';
import { writeMirror } from '../mirror/write-mirror';
import { shortestChangeOf } from './connection';

const HEAD =
  'from_stop_id,to_stop_id,transfer_type,min_transfer_time,from_route_id,to_route_id,from_trip_id,to_trip_id';
const table = (...rows) => ({
  'transfers.txt': [HEAD, ...rows, ''].join('\n'),
});
const services = {
  once: { add: ['2026-06-01'] },
  next: { add: ['2026-06-02'] },
};
const onDay = (trips) => trips.map((trip) => ({ service: 'once', ...trip }));

/** In at 10:20; out after 12 minutes, and after 40. */
const junction = (...rows) => ({
  services,
  stops: { P1: { parent: 'P' }, P4: { parent: 'P' }, P7: { parent: 'P' } },
  trips: onDay([
    { route: 'In', calls: 'A 10:00, P1 10:20' },
    { route: 'Fast', calls: 'P7 10:32, C 11:00' },
    { route: 'Slow', calls: 'P4 11:00, C 11:30' },
  ]),
  tables: table(...rows),
});

async function readings(spec) {
  const pieces = writeMirror(await scheduleFixture(spec), MARKETS.CA);
  const feeds = [spec, Buffer.concat([...pieces])];
  return Promise.all(feeds.map(async (it) => planned(await importFixture(it))));
}

test.each([
  ['no rule', [], '101+102'],
  ['exactly the time', ['P,P,2,720'], '101+102'],
  ['a station', ['P,P,2,721'], '101+103'],
  ['two platforms', ['P1,P7,2,1200'], '101+103'],
  ['the other way round', ['P7,P1,2,1200'], '101+102'],
  ['a closed station', ['P,P,3'], undefined],
  ['platforms over their station', ['P,P,3', 'P1,P4,2,60'], '101+103'],
  ['a route', ['P,P,3,,,Fast'], '101+103'],
  ['another route', ['P,P,3,,Slow,Fast'], '101+102'],
  ['a route over platforms', ['P1,P7,3', 'P,P,2,300,In'], '101+102'],
  ['two trips', ['P,P,3,,,,t1,t2'], '101+103'],
  ['a trip over two routes', ['P,P,3,,In,Fast', 'P,P,1,,,,,t2'], '101+102'],
  ['the stricter of equals', ['P,P,2,60,In', 'P,P,2,900,,Fast'], '101+103'],
  ['a bus', ['P,P,3,,Bus', 'P,P,3,,,,bus,t2'], '101+102'],
])('%s, either way and in a mirror', async (_, rows, expected) => {
  for (const snapshot of await readings(junction(...rows))) {
    expect(trains(snapshot, 'AC')[0]).toBe(expected);
    expect(trains(snapshot, 'AC', '2026-06-02T00:00Z', true)[0]).toBe(expected);
  }
});

test('no rule makes a change shorter than ten minutes', async () => {
  const snapshot = await feed(['A 9:00, B 10:00', 'B 10:09, C 11:00'], {
    tables: table('B,B,2,900', 'B,B,1,,,,t1,t2'),
  });
  expect(trains(snapshot, 'AC')).toEqual([]);
});

test('a rule for a trip leaves its like on other days alone', async () => {
  const spec = junction('P,P,3,,,,t1,t2');
  spec.trips.push(
    ...spec.trips.map((trip, i) => ({
      ...trip,
      number: `10${i + 1}`,
      service: 'next',
    }))
  );
  for (const snapshot of await readings(spec))
    expect(trains(snapshot, 'AC')).toEqual(['101+103', '101+102']);
});

test('a time that is no number is not guessed', async () => {
  await expect(importFixture(junction('P,P,2,20 min'))).rejects.toThrow(
    /min_transfer_time/
  );
});

test('the rules hold for a late train and for an added one', async () => {
  const snapshot = planned(await importFixture(junction('P,P,2,1200')));
  expect(shortestChangeOf(snapshot, first(snapshot, 'AC'))).toBe(1200);
  expect(trains(withLive(snapshot, 't1', { delay: 1260 }), 'AC')).toEqual([]);
  const extra = (number, minute) => ({
    train: { id: number, number, fullName: number },
    day: snapshot.timetable.firstDay,
    tripId: number,
    calls: ['P4', 'C'].map((stopId, sequence) => {
      const time = epochOf(`2026-06-01T10:${minute}-04:00`) + sequence * 600;
      return { stopId, sequence, arr: time, dep: time, flags: 0 };
    }),
  });
  const timetable = addRuns(snapshot.timetable, [
    extra('8', 39),
    extra('9', 40),
  ]);
  expect(trains(planned(timetable), 'AC')).toEqual(['101+9']);
});

test('runs kept from an older edition keep their rules', async () => {
  const late = (spec) => ({
    ...spec,
    trips: spec.trips.map((trip) => ({
      ...trip,
      calls: trip.calls.replaceAll(' 1', ' 3'),
    })),
  });
  const night = await importFixture(late(junction('P,P,3,,,,t1,t2')));
  const next = { ...late(junction()), services: { once: services.next } };
  const timetable = await importFixture(
    { ...next, trips: next.trips.map((trip, i) => ({ ...trip, id: `n${i}` })) },
    { replaces: { now: night.endsAt, timetableAt: () => night } }
  );
  expect(trains(planned(timetable), 'AC')).toEqual(['101+103', '101+102']);
});

test.each([
  ['Plum', 10.15, 'X,Y,2,900', '101+103'],
  ['Plum', 10.15, 'Y,X,2,900', '101+102'],
  ['Plum', 10.25, 'X,Y,2,60', undefined],
  ['Pear', 10.15, 'X,Y,2,60', undefined],
  ['Plum', 10.15, 'Y,X,3', undefined],
  ['Plum', 10.15, '', undefined],
])('Plum at km 10 and %s at km %s, with "%s"', async (name, km, row, found) => {
  for (const snapshot of await readings({
    services,
    stops: { X: { name: 'Plum', km: 10 }, Y: { name, km } },
    trips: onDay(
      ['A 9:00, X 10:00', 'Y 10:10, C 11:00', 'Y 10:15, C 11:05'].map(
        (calls) => ({ calls })
      )
    ),
    tables: table(row),
  })) {
    const { timetable } = snapshot;
    expect(timetable.findStation('Y').id).toBe(found ? 'X' : 'Y');
    expect(trains(snapshot, 'AC')[0]).toBe(found);
  }
});

describe('one number in two halves', () => {
  const HALVES = ['A 10:00, B 10:20', 'B 10:25, C 10:50'];
  test.each([
    ['is one train', HALVES, [], ['7=7']],
    ['unless the feed forbids it', HALVES, [',,5,,,,t1,t2'], []],
    ['or it names a line', [...HALVES, 'A 11:00, B 11:20'], [], []],
    [
      'or it turns back',
      ['C 9:00, A 10:00, B 10:20', 'B 10:25, A 10:45 pass, C 10:50, Z 12:00'],
      [],
      [],
    ],
  ])('%s', async (_, calls, rows, expected) => {
    const trips = onDay(calls.map((calls) => ({ calls, number: '7' })));
    for (const snapshot of await readings({
      services,
      trips,
      tables: table(...rows),
    }))
      expect(trains(snapshot, 'AC')).toEqual(expected);
  });
});
