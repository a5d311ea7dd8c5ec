import { first, trains } from '../../../../test/connection-fixtures';
import { importFixture } from '../../../../test/feed-builder';
import { buildLive } from '../../../../test/live-builder';
import { boardAt, trainsAt } from '../../../../test/queries';
import { describeRealFeeds, readReal } from '../../../../test/real-feeds';
import {
  june1,
  runOf,
  snapshotOf,
  stayingAboard,
  updateFor,
} from '../../../../test/run-fixtures';
import { namedRun } from '../queries/train-run';
import { withLive } from './live-data';
import { readLiveData } from './read-live-data';

// The bindings have no names for these.
const TRIP_DELETED = 7;
const TRIP_NEW = 8;

const at = (time) => `2026-06-01T${time}-04:00`;
const FEED = {
  trips: [
    { number: '1', calls: 'A 10:00, B 10:20, C 10:40' },
    { number: '2', calls: 'X 18:00, C 18:30' },
  ],
};

const timed = (calls) =>
  calls.split(', ').map((call) => {
    const [stopId, clock] = call.split(' ');
    const event = { time: june1(clock) };
    return { stopId, arrival: event, departure: event };
  });
const changed = (scheduleRelationship, tripId, calls?, trip = {}) => ({
  trip: { tripId, startDate: '20260601', scheduleRelationship, ...trip },
  stopTimeUpdate: calls ? timed(calls) : [],
});

/** Each morning row's planned time, and its state or minutes of delay. */
const rows = (snapshot, id, kind?) =>
  boardAt(snapshot, id, at('09:00'), { hours: 5, kind }).map(
    ({ local, withdrawn, delaySec }) =>
      `${local.slice(11)} ${withdrawn ?? (delaySec === null ? '?' : delaySec / 60)}`
  );

describe('an added train', () => {
  it.each(['ADDED', TRIP_NEW])(
    'of relationship %s runs like any other',
    async (kind) => {
      const snapshot = await snapshotOf(FEED, [
        updateFor('t1', 'CANCELED'),
        {
          ...changed(kind, 'extra', 'A 10:15, C 11:15', { routeId: 'Coast' }),
          vehicle: { label: '77' },
        },
      ]);
      expect(rows(snapshot, 'A')).toEqual(['10:00 cancelled', '10:15 0']);
      expect(trainsAt(snapshot, at('10:45'))).toMatchObject([{ km: 10 }]);
      expect(trains(snapshot, 'AC')[0]).toBe('77');
      expect(runOf(snapshot, 'added~extra').train.fullName).toBe('Coast 77');
    }
  );

  it.each([
    ['a bus', 'A 10:15, C 11:15', { routeId: 'bus' }],
    ['one with a single known stop', 'A 10:15, nowhere 11:15', {}],
    ['one outside the calendar', 'A 10:15, C 11:15', { startDate: '20300101' }],
  ])('is not made of %s', async (_, calls, trip) => {
    const snapshot = await snapshotOf(FEED, [
      changed(TRIP_NEW, 'x', calls, trip),
    ]);
    expect(rows(snapshot, 'A')).toEqual(['10:00 ?']);
  });

  it('is listed once, though sent twice or also planned', async () => {
    const snapshot = await snapshotOf(FEED, [
      changed('ADDED', 't1', 'A 10:02, C 10:42'),
      changed('ADDED', 'x', 'A 10:15, C 11:15'),
      changed(TRIP_NEW, 'x', 'A 10:15, C 11:15'),
    ]);
    expect(rows(snapshot, 'A')).toEqual(['10:00 2', '10:15 0']);
  });

  it('keeps its name, its timetable and the stops behind it from poll to poll', async () => {
    const planned = await importFixture(FEED);
    const poll = (time, update, previous?) =>
      readLiveData(planned, buildLive(at(time), [update]), 0, previous).value;
    const before = poll(
      '10:10',
      changed(TRIP_NEW, 'x', 'A 10:15, B 10:25, C 10:35')
    );
    const after = poll('10:30', changed(TRIP_NEW, 'x', 'C 10:35'), before);
    expect(after.timetable).toBe(before.timetable);
    expect(trainsAt(withLive(planned, after), at('10:30'))[0]).toMatchObject({
      number: '',
      km: 15,
    });
    const cancelled = poll('10:12', changed('CANCELED', 'x'), before);
    expect(runOf(withLive(planned, cancelled), 'added~x').cancelled).toBe(true);
  });

  it('is not mistaken for another once it is gone', async () => {
    const snapshot = await snapshotOf(FEED, [
      changed(TRIP_NEW, 'x', 'A 10:15, C 11:15'),
    ]);
    expect(
      namedRun(snapshot, { trainId: 'added~y', serviceDate: '2026-06-01' })
    ).toBeUndefined();
  });
});

it('runs a duplicate at its own time, beside the original', async () => {
  const snapshot = await snapshotOf(FEED, [
    {
      ...changed('DUPLICATED', 't1'),
      delay: 60,
      tripProperties: {
        tripId: 'copy',
        startDate: '20260601',
        startTime: '11:00:00',
      },
    },
  ]);
  expect(rows(snapshot, 'B')).toEqual(['10:20 ?', '11:20 1']);
  expect(runOf(snapshot, 'added~copy').train.number).toBe('1');
});

it('hides a deleted train', async () => {
  const snapshot = await snapshotOf(FEED, [changed(TRIP_DELETED, 't1')]);
  expect([rows(snapshot, 'A'), trainsAt(snapshot, at('10:10'))]).toEqual([
    [],
    [],
  ]);
});

describe('a diverted train', () => {
  const divert = (calls, feed = FEED) =>
    snapshotOf(feed, [changed('REPLACEMENT', 't1', calls)]);

  it('makes its new stops alone, and is late against its plan', async () => {
    const snapshot = await divert('A 10:00, X 10:25, C 10:50');
    expect([...'ABX'].map((id) => rows(snapshot, id))).toEqual([
      ['10:00 0'],
      [],
      ['10:25 0'],
    ]);
    expect(rows(snapshot, 'C', 'arrivals')).toEqual(['10:40 10']);
    expect(runOf(snapshot, '1').stops[1].station.id).toBe('X');
  });

  it('is expected at a new stop when it says, however late', async () => {
    const { dep, depDelaySec } = runOf(
      await divert('A 11:00, X 11:25, C 11:50'),
      '1'
    ).stops[1];
    expect(dep + depDelaySec).toBe(june1('11:25'));
  });

  it('that only leaves a stop out is marked there', async () => {
    const snapshot = await divert('A 10:00, C 10:15');
    expect(rows(snapshot, 'B')).toEqual(['10:20 skipped']);
    expect(rows(snapshot, 'C', 'arrivals')).toEqual(['10:40 -25']);
  });

  it('takes the place of its cancelled later legs', async () => {
    const snapshot = await snapshotOf(
      {
        trips: [...FEED.trips, { number: '1', calls: 'C 10:45, D 11:00' }],
        tables: stayingAboard(['t1', 't3']),
      },
      [
        updateFor('t3', 'CANCELED'),
        changed('REPLACEMENT', 't1', 'A 10:00, X 10:25, C 10:55, D 11:10'),
      ]
    );
    expect(rows(snapshot, 'C')).toEqual(['10:45 10']);
    expect(rows(snapshot, 'D', 'arrivals')).toEqual(['11:00 10']);
  });

  it('still comes from and goes on as the same trains', async () => {
    const snapshot = await divert('A 10:00, X 10:25, C 10:50', {
      trips: [
        ...FEED.trips,
        { number: '3', calls: 'C 10:45, D 11:00' },
        { number: '4', calls: 'Z 09:30, A 09:58' },
      ],
      tables: stayingAboard(['t1', 't3'], ['t4', 't1']),
    });
    expect(trains(snapshot, 'ZD')[0]).toBe('4=1=3');
    expect(trains(snapshot, 'ZD', at('11:30'), true)).toContain('4=1=3');
    expect(rows(snapshot, 'C')).toEqual(['10:45 5']);
  });
});

describe('one vehicle', () => {
  const LINKED = {
    trips: ['A 09:30, B 09:50', 'B 09:52, C 10:20', 'C 10:30, D 11:00'].map(
      (calls) => ({ calls })
    ),
    tables: stayingAboard(['t1', 't2'], ['t2', 't3']),
  };
  const LATE = updateFor('t1', { A: 1200 });

  it.each([
    ['carries its delay on, less the slack', [LATE], ['09:52 18', '10:30 8']],
    [
      'says nothing once the slack absorbs it',
      [updateFor('t1', { A: 300 })],
      ['09:52 3', '10:30 ?'],
    ],
    [
      'cannot leave before it arrives',
      [updateFor('t2', { B: 0, C: 0 }), LATE],
      ['09:52 18', '10:30 8'],
    ],
    [
      'keeps a greater delay of its own',
      [LATE, updateFor('t2', { B: 1800 })],
      ['09:52 30', '10:30 20'],
    ],
    [
      'may make up time',
      [LATE, updateFor('t2', { C: 600 })],
      ['09:52 18', '10:30 ?'],
    ],
    [
      'carries nothing past a cancellation',
      [LATE, updateFor('t2', 'CANCELED')],
      ['09:52 cancelled', '10:30 ?'],
    ],
  ])('%s', async (_, updates, expected) => {
    const snapshot = await snapshotOf(LINKED, updates);
    expect([...'BC'].flatMap((id) => rows(snapshot, id))).toEqual(expected);
  });

  it('is one dot, and one ride', async () => {
    const snapshot = await snapshotOf(LINKED, [LATE]);
    expect(trainsAt(snapshot, at('09:57'))).toHaveLength(1);
    expect(first(snapshot, 'AC').legs).toHaveLength(2);
    expect(rows(snapshot, 'C', 'arrivals')).toEqual(['10:20 18']);
  });

  it('reaches no stop before it has left the one before', async () => {
    const snapshot = await snapshotOf(FEED, [
      updateFor('t1', { A: 1800, B: 0 }),
    ]);
    expect(rows(snapshot, 'B', 'arrivals')).toEqual(['10:20 10']);
  });
});

describe('an update whose trip_id has changed', () => {
  const NUMBERED = {
    trips: [
      { id: '2026-05-01_1629-8', number: '1628', calls: 'A 10:00, B 10:20' },
      { id: 'namesake', number: '1628', calls: 'X 10:00, Y 10:20' },
      { id: 'other', number: '500', calls: 'A 11:00, B 11:20' },
    ],
  };
  const labelled = (label, stops) => ({
    ...updateFor('new', stops),
    vehicle: { label },
  });

  it.each([
    ['finds its train by label', labelled('IC 1628', { A: 300 }), [5, '?']],
    ['finds a namesake by its stops', labelled('1628', { X: 300 }), ['?', 5]],
    [
      'finds it by the number in the id',
      updateFor('2026-05-30_1629-8', { A: 300 }),
      [5, '?'],
    ],
    [
      'does not guess between namesakes',
      labelled('1628', 'CANCELED'),
      ['?', '?'],
    ],
    [
      'does not take any digits for a number',
      updateFor('x_1628', { X: 300 }),
      ['?', '?'],
    ],
    ['is not that of a bus', labelled('1628', { kerb: 300 }), ['?', '?']],
  ])('%s', async (_, update, expected) => {
    const snapshot = await snapshotOf(NUMBERED, [
      update,
      updateFor('other', { A: 0 }),
    ]);
    expect([...'AX'].map((id) => rows(snapshot, id)[0])).toEqual(
      expected.map((state) => `10:00 ${state}`)
    );
  });
});

describeRealFeeds('BART', () => {
  it('runs the seven added trains that list more than one stop', async () => {
    const planned = await importFixture(readReal('other/bart-as-rail.zip'));
    const live = readLiveData(
      planned,
      readReal('other/bart-trip-updates.pb'),
      0
    ).value;
    expect(live.added).toHaveLength(7);
    for (const { run, update } of live.added) {
      const { stops } = runOf(
        withLive(planned, live),
        run.train.id,
        '2019-08-07'
      );
      expect(
        stops.slice(0, -1).map((stop) => stop.dep + stop.depDelaySec)
      ).toEqual(update.stops.slice(0, -1).map((stop) => stop.departure.time));
    }
  });
});
