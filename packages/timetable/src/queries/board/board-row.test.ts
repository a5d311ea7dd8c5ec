import { importFixture } from '../../../../../test/feed-builder';
import { mirrorFixture } from '../../../../../test/mirror-fixture';
import {
  june1,
  snapshotOf,
  stayingAboard,
  updateFor,
} from '../../../../../test/run-fixtures';
import { buildBoard } from './board';
import { directStations } from './station-trips';

const rowsAt = (snapshot, id, more = {}) =>
  buildBoard(snapshot, {
    station: snapshot.timetable.findStation(id),
    kind: 'departures',
    at: june1('09:00'),
    before: 0,
    after: 10,
    ...more,
  }).upcoming.filter(({ time }) => time < june1('23:00'));

const shown = (snapshot, id, more = {}) =>
  rowsAt(snapshot, id, more).map(
    ({ sections: [{ headsign, ends }] }) =>
      headsign ??
      ends
        .map((end) => end.name)
        .sort()
        .join('+')
  );

const RING = {
  stops: {
    A: { name: 'Älder Central', row: { stop_url: 'https://example.org/a' } },
    B: { row: { stop_url: 'javascript:alert(1)' } },
  },
  trips: [
    { calls: 'A 10:00 >Ring_via_B, B 10:10 request, C 10:20 >ALDER, A 10:40' },
  ],
};

describe.each(['feed', 'mirror'])('read from a %s', (source) => {
  let snapshot;
  beforeAll(async () => {
    const feed = source === 'feed' ? RING : await mirrorFixture(RING);
    snapshot = { timetable: await importFixture(feed), live: null };
  });

  test('a sign shows unless it only names the terminus', () => {
    expect(shown(snapshot, 'A')).toEqual(['Ring via B']);
    expect(shown(snapshot, 'B')).toEqual(['Älder Central']);
    expect(shown(snapshot, 'C')).toEqual(['Älder Central']);
  });

  test.each(['departures', 'arrivals'])('request stops mark %s', (kind) => {
    expect(rowsAt(snapshot, 'B', { kind })[0].onRequest).toBe(true);
    expect(rowsAt(snapshot, 'C', { kind })[0].onRequest).toBe(false);
  });

  test('only a web address is a station’s page', () => {
    const { timetable } = snapshot;
    expect(
      ['A', 'B'].map((id) => timetable.urlOf(timetable.findStation(id)))
    ).toEqual(['https://example.org/a', '']);
  });
});

test('a train cut short shows its new end in place of its sign', async () => {
  const update = {
    trip: { tripId: 't1', startDate: '20260601' },
    stopTimeUpdate: [{ stopSequence: 4, scheduleRelationship: 'SKIPPED' }],
  };
  expect(shown(await snapshotOf(RING, [update]), 'A')).toEqual(['C']);
});

describe('a train that splits by a link', () => {
  const split = (number) => ({
    trips: [
      { calls: 'A 10:00, B 10:30' },
      { calls: 'B 10:35, C 11:00', number },
      { calls: 'B 10:40, D 11:20' },
    ],
    tables: stayingAboard(['t1', 't2'], ['t1', 't3']),
  });

  test.each(['101', '102'])('has both ends, going on as %s', async (number) => {
    expect(shown(await snapshotOf(split(number)), 'A')).toEqual(['C+D']);
    const cancelled = [updateFor('t3', 'CANCELED')];
    expect(shown(await snapshotOf(split(number), cancelled), 'A')).toEqual([
      'C',
    ]);
  });

  test('calls at the stops of each part', async () => {
    const snapshot = await snapshotOf(split('102'));
    const { timetable } = snapshot;
    const [row] = rowsAt(snapshot, 'A', {
      otherStation: timetable.findStation('D'),
    });
    expect(row.sections[0].otherCall).toMatchObject({
      time: june1('11:20'),
      isSameTrain: false,
    });
    const direct = directStations(
      timetable,
      timetable.findStation('A'),
      'departures'
    );
    expect(direct.map(({ id }) => id)).toEqual(['B', 'C', 'D']);
  });
});

describe('a filter', () => {
  const feed = {
    trips: [
      { route: 'IC', calls: 'A 10:00, B 10:20-10:22, C 11:00' },
      { route: 'IC', calls: 'A 11:00, B 11:20 noDropOff, C 12:00' },
      { route: 'S1', calls: 'B 11:30, A 12:00, C 13:00' },
      { route: 'S2', calls: 'A 13:00, B 13:20, C 14:00' },
      { route: 'S2', calls: 'A 14:00, B 14:20, C 15:00' },
    ],
  };
  const viaB = (snapshot, id, more = {}) =>
    rowsAt(snapshot, id, {
      otherStation: snapshot.timetable.findStation('B'),
      ...more,
    }).map(({ sections: [{ train, otherCall }] }) => [
      train.number,
      otherCall.time,
      otherCall.delaySec,
    ]);

  test('keeps the trains that set down there today, and cancelled ones', async () => {
    const snapshot = await snapshotOf(feed, [
      updateFor('t1', { B: 300 }),
      updateFor('t4', { B: 'SKIPPED' }),
      updateFor('t5', 'CANCELED'),
    ]);
    expect(viaB(snapshot, 'A')).toEqual([
      ['101', june1('10:20'), 300],
      ['105', june1('14:20'), null],
    ]);
  });

  test('gives arrivals their departure, and combines with kinds', async () => {
    const snapshot = await snapshotOf(feed);
    expect(
      viaB(snapshot, 'C', { kind: 'arrivals', trainKinds: ['IC'] })
    ).toEqual([
      ['101', june1('10:22'), null],
      ['102', june1('11:20'), null],
    ]);
    expect(rowsAt(snapshot, 'A', { trainKinds: ['S'] })).toHaveLength(3);
    expect(rowsAt(snapshot, 'A', { trainKinds: ['TGV'] })).toEqual([]);
  });
});
