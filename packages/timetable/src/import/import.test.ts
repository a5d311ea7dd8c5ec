import {
  atKm,
  feedTables,
  importFixture,
  zipTables,
} from '../../../../test/feed-builder';
import { boardAt, planned, trainsAt } from '../../../../test/queries';
import { linkedRuns } from '../format/linked-runs';
import { findRun } from '../queries/trains';
import { formatDay, parseDay } from '../time/days';

const MIDNIGHT = '2026-06-01T00:00-04:00';
const board = async (spec, id, options) =>
  boardAt(planned(await importFixture(spec, options)), id, MIDNIGHT);
const times = (rows) => rows.map(({ local }) => local.slice(11));

it('works out a blank time from the distance', async () => {
  const stops = { A: { km: 0 }, B: { km: 10 }, C: { km: 30 } };
  expect(
    await board({ stops, trips: [{ calls: 'A 10:00, B -, C 10:30' }] }, 'B')
  ).toMatchObject([{ local: '2026-06-01T10:10', estimated: true }]);
});

it('expands a frequency', async () => {
  const frequency = {
    trip_id: 't1',
    start_time: '06:00:00',
    end_time: '07:00:00',
    headway_secs: 1200,
  };
  const spec = {
    trips: [{ calls: 'A 10:00, B 10:10' }],
    tables: { 'frequencies.txt': [frequency] },
  };
  expect(times(await board(spec, 'A'))).toEqual(['06:00', '06:20', '06:40']);
});

it('makes one run of duplicates, and two of a number with other stops', async () => {
  const trips = ['A 10:00, B 11:00', 'A 10:00, B 11:00', 'A 10:00, C 11:00'];
  expect(
    await board({ trips: trips.map((calls) => ({ number: '5', calls })) }, 'A')
  ).toHaveLength(2);
});

it.each([
  [2, 2],
  [100, 2],
  [117, 2],
  [3, 1],
  [714, 1],
])('with route type %i beside a train lists %i', async (type, count) => {
  const trips = [
    { calls: 'A 10:00, B 11:00' },
    { route: 'X', calls: 'A 12:00, B 13:00' },
  ];
  expect(
    await board({ trips, routes: { X: { route_type: type } } }, 'A')
  ).toHaveLength(count);
});

it.each([
  ['transfer type 4', 4, undefined, 'C', 1],
  ['a block', undefined, 'b', 'C', 1],
  ['a block that turns back', undefined, 'b', 'A', 0],
  ['a block with transfer type 5', 5, 'b', 'C', 0],
])('stays aboard or not across %s', async (_, type, block, end, count) => {
  const row = { block_id: block };
  const transfer = {
    from_trip_id: 't1',
    to_trip_id: 't2',
    transfer_type: type,
  };
  const timetable = await importFixture({
    trips: [
      { row, calls: 'A 10:00, B 10:10' },
      { row, calls: `B 10:12, ${end} 10:30` },
    ],
    tables: { 'transfers.txt': type ? [transfer] : null },
  });
  const run = findRun(timetable, { trainId: '101', serviceDate: '2026-06-01' });
  expect(linkedRuns(timetable, run, 'onward')).toHaveLength(count);
});

it('reads hours of one digit and of three, and keeps ids as text', async () => {
  const timetable = await importFixture({
    services: { daily: { add: ['2026-06-01'] } },
    trips: [{ calls: '007 5:25, 7 102:00' }],
  });
  const arrivals = { kind: 'arrivals', hours: 120 };
  expect([
    ...boardAt(planned(timetable), '007', MIDNIGHT),
    ...boardAt(planned(timetable), '7', MIDNIGHT, arrivals),
  ]).toMatchObject([
    { local: '2026-06-01T05:25' },
    { local: '2026-06-05T06:00' },
  ]);
});

it('measures the track itself, whatever shape_dist_traveled says', async () => {
  const tables = feedTables({
    shapes: { line: [atKm(0), atKm(20)] },
    trips: [{ shape: 'line', calls: 'A 10:00, B 10:10, C 10:20' }],
  });
  tables['stop_times.txt'].forEach((row, i) => {
    row.shape_dist_traveled = [900, '', 12.4][i];
  });
  const snapshot = planned(await importFixture(zipTables(tables)));
  expect(trainsAt(snapshot, '2026-06-01T10:15-04:00')).toMatchObject([
    { km: 15 },
  ]);
});

it('makes one station of a parent’s platforms, and none of namesakes', async () => {
  const timetable = await importFixture({
    stops: {
      P1: { parent: 'P' },
      P2: { parent: 'P' },
      X: { name: 'Elm', km: 50 },
      Y: { name: 'Elm', km: 50.1 },
    },
    trips: [{ calls: 'P1 10:00, X 11:00' }, { calls: 'P2 10:10, Y 11:10' }],
  });
  expect(timetable.servedStations().map(({ id }) => id)).toEqual([...'PXY']);
  expect(times(boardAt(planned(timetable), 'P', MIDNIGHT))).toEqual([
    '10:00',
    '10:10',
  ]);
});

it.each([2, 3])(
  'lists a call with pickup and drop-off type %i',
  async (type) => {
    const tables = feedTables({
      trips: [{ calls: 'A 10:00, B 10:10, C 10:20' }],
    });
    for (const row of tables['stop_times.txt']) {
      row.pickup_type = row.drop_off_type = type;
    }
    const snapshot = planned(await importFixture(zipTables(tables)));
    for (const kind of ['departures', 'arrivals']) {
      expect(boardAt(snapshot, 'B', MIDNIGHT, { kind })).toHaveLength(1);
    }
  }
);

it('lets a passing point shape the position', async () => {
  const trips = [{ calls: 'A 10:00, P 10:50 pass, C 11:00' }];
  expect(
    trainsAt(planned(await importFixture({ trips })), '2026-06-01T10:25-04:00')
  ).toMatchObject([{ km: 5 }]);
});

it.each([
  ['first', 'a', 'b'],
  ['second', 'b', 'a'],
])(
  'gives a run the boarding and platform of its %s duplicate, on their shared days',
  async (_, strict, open) => {
    const timetable = await importFixture({
      services: { once: { add: ['2026-06-02'] } },
      trips: [
        { id: 'in', number: '5', calls: 'Z 09:00, A 09:55' },
        {
          id: strict,
          number: '5',
          calls: 'A 10:00, B 10:10 noPickup, C 11:00',
        },
        {
          id: open,
          number: '5',
          service: 'once',
          calls: 'A 10:00, P 10:05 pass, B 10:10 @4, C 11:00',
        },
      ],
      tables: {
        'transfers.txt': [
          { from_trip_id: 'in', to_trip_id: strict, transfer_type: 4 },
        ],
      },
    });
    const days = (id) =>
      boardAt(planned(timetable), id, MIDNIGHT, { hours: 72 });
    expect(days('B')).toMatchObject([
      { serviceDate: '2026-06-02', platform: '4' },
    ]);
    expect(
      days('A').map(({ run }) => linkedRuns(timetable, run, 'inward').length)
    ).toEqual([1, 1, 1]);
  }
);

describe('calendars', () => {
  const datesOf = async (daily, tables) => {
    const trips = [{ calls: 'A 10:00, B 11:00' }];
    const timetable = await importFixture({
      trips,
      services: { daily },
      tables,
    });
    return boardAt(planned(timetable), 'A', MIDNIGHT, { hours: 168 }).map(
      ({ serviceDate }) => serviceDate.slice(8)
    );
  };
  const JUNE = { from: '2026-06-01', to: '2026-06-30' };

  it.each([
    ['calendar.txt alone', { ...JUNE, weekdays: '1000001' }, ['01', '07']],
    ['calendar_dates.txt alone', { add: ['2026-06-03'] }, ['03']],
    [
      'no weekdays',
      { ...JUNE, weekdays: '0000000', add: ['2026-06-02'] },
      ['02'],
    ],
    [
      'a removal',
      { ...JUNE, weekdays: '1100000', remove: ['2026-06-01'] },
      ['02'],
    ],
  ])('reads %s', async (_, service, dates) => {
    expect(await datesOf(service)).toEqual(dates);
  });

  it('runs on past the end that feed_info.txt states', async () => {
    const info = { feed_start_date: '20260101', feed_end_date: '20260531' };
    expect(await datesOf(JUNE, { 'feed_info.txt': [info] })).toHaveLength(7);
  });

  it('keeps "until 9999" up to 2099', async () => {
    const timetable = await importFixture({
      services: { daily: { from: '1900-01-01', to: '9999-12-31' } },
      trips: [{ calls: 'A 10:00, B 11:00' }],
    });
    expect([timetable.firstDay, timetable.lastDay].map(formatDay)).toEqual([
      '2000-01-01',
      '2099-12-31',
    ]);
  });

  it('cuts many such services to the years around their start', async () => {
    const ids = Array.from({ length: 4000 }, (_, i) => i);
    const start = parseDay('2026-06-01');
    const services = ids.map((i) => ({
      from: i === 0 ? '2000-01-01' : formatDay(start - (i % 100)),
      to: `${3000 + i}-12-31`,
    }));
    const timetable = await importFixture({
      services: { ...services },
      trips: ids.map((i) => ({ service: `${i}`, calls: 'A 10:00, B 11:00' })),
    });
    expect(timetable.lastDay - timetable.firstDay + 1).toBe(6 * 366);
    for (const at of [MIDNIGHT, '2028-06-01T00:00-04:00']) {
      expect(boardAt(planned(timetable), 'A', at)).toHaveLength(ids.length);
    }
  });
});
