import { trains } from '../../../../test/connection-fixtures';
import { boardAt, planned, trainsAt } from '../../../../test/queries';
import { june1, runOf, snapshotOf } from '../../../../test/run-fixtures';
import { nameOfRun, trainOf } from '../queries/trains';
import { searchTrains } from '../search/trains';
import { parseDay } from '../time/days';
import { addRuns } from './add-runs';

const FEED = {
  trips: [
    { number: '1', calls: 'A 09:00, B 09:30, C 10:00' },
    { number: '3', calls: 'C 12:00, D 13:00' },
  ],
};
const at = (time, day = '01') => `2026-06-${day}T${time}-04:00`;

const added = (id, calls, number = id.split('~')[0]) => ({
  train: {
    id,
    number,
    fullName: `Coast ${number}`,
  },
  sameRouteAs: 0,
  day: parseDay('2026-06-01'),
  tripId: `live${id}`,
  calls: calls.split(', ').map((call, sequence) => {
    const [stopId, time] = call.split(' ');
    return { stopId, sequence, arr: june1(time), dep: june1(time), flags: 0 };
  }),
});

const withRuns = async (...runs) =>
  planned(addRuns((await snapshotOf(FEED)).timetable, runs));

const numbersAt = (snapshot, station, day?) =>
  boardAt(snapshot, station, at('06:00', day)).map(({ number }) => number);

test('added runs give the answers of a feed that has them', async () => {
  const extra = [
    { number: '4', calls: 'C 10:00, B 10:20, A 11:00' },
    { number: '2', calls: 'A 10:15, B 10:45, C 11:15' },
  ];
  const snapshot = await withRuns(
    ...extra.map((t) => added(t.number, t.calls))
  );
  const whole = await snapshotOf({
    trips: [...FEED.trips, ...extra.map((t) => ({ ...t, service: 'once' }))],
    services: { once: { add: ['2026-06-01'] } },
  });
  const answers = (s) =>
    [
      trainsAt(s, at('10:30')),
      ...[...'ABCD'].flatMap((id) =>
        ['01', '02'].map((day) => boardAt(s, id, at('06:00', day)))
      ),
      ...[...'1234'].map((id) => runOf(s, id).stops),
      [...'1234'].map((id) => runOf(s, id).train),
    ].map((rows) =>
      rows.map((row) => ({
        ...row,
        run: row.run?.day,
        station: row.station?.id,
      }))
    );
  expect(answers(snapshot)).toEqual(answers(whole));
  expect(trainsAt(snapshot, at('10:30'))).toMatchObject([
    { number: '2', km: 5, heading: 90 },
    { number: '4', km: 12.5, heading: 270 },
  ]);
  expect(trains(snapshot, 'AD')[0]).toBe('2+3');
  expect(trains(snapshot, 'CA', at('12:00'), true)).toEqual(['4']);
  const { timetable } = snapshot;
  const [[trip]] = searchTrains(timetable, { by: 'number', text: '02' });
  expect(trainOf(timetable, trip).id).toBe('2');
});

test('a copy runs beside the original, under a name of its own', async () => {
  const snapshot = await withRuns(added('1~copy', 'A 10:00, B 10:30'));
  expect(numbersAt(snapshot, 'A')).toEqual(['1', '1']);
  const [copy, original] = ['1~copy', '1'].map(
    (id) => runOf(snapshot, id).legs[0].run
  );
  expect(nameOfRun(snapshot.timetable, copy).trainId).toBe('1~copy');
  const { tripNumber } = snapshot.timetable.columns;
  expect(tripNumber[copy.trip]).toBe(tripNumber[original.trip]);
});

test('a run with a known name replaces it on that day alone', async () => {
  const before = await snapshotOf(FEED);
  const diverted = added('1', 'A 09:00, D 10:00');
  const snapshot = planned(addRuns(before.timetable, [diverted]));
  expect(runOf(snapshot, '1').stops[1].station).toBe(
    before.timetable.findStation('D')
  );
  expect(trainsAt(snapshot, at('09:30'))).toMatchObject([
    { km: 15, approximate: true },
  ]);
  expect(numbersAt(snapshot, 'B')).toEqual([]);
  expect(numbersAt(snapshot, 'C')).toEqual(['3']);
  expect(numbersAt(snapshot, 'B', '02')).toEqual(['1']);
  expect(numbersAt(before, 'B')).toEqual(['1']);
});

test('a run later than any planned one is found', async () => {
  const run = {
    ...added('2', 'B 22:00, A 23:00'),
    day: parseDay('2026-05-31'),
  };
  const snapshot = await withRuns(run);
  expect(trains(snapshot, 'BA', at('21:00'))).toEqual(['2']);
});

test('runs outside the calendar or the network add nothing', async () => {
  const { timetable } = await snapshotOf(FEED);
  const runs = [
    added('2', 'A 10:00, X 11:00'),
    { ...added('4', 'A 10:00, B 11:00'), day: 0 },
  ];
  expect(addRuns(timetable, runs)).toBe(timetable);
});
