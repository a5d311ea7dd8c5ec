/** Live data as the markets' publishers send it, on fixtures of our own. */
import { downloadLive } from '@train-timetable-map/feeds';

import { bundleFeeds, importFixture } from '../../../../test/feed-builder';
import { buildLive, epochOf } from '../../../../test/live-builder';
import { boardAt } from '../../../../test/queries';
import { readLiveData } from './read-live-data';

const at = (time) => `2026-06-01T${time}Z`;
const NOW = at('09:00');
const startDate = '20260601';
const CALLS = 'A 09:20, B 09:30, C 09:40';
const open = (spec) => importFixture({ zone: 'UTC', ...spec });
const read = (timetable, updates) =>
  readLiveData(timetable, buildLive(NOW, updates), 0);

/** The live state of each departure in the next 24 hours. */
const states = (timetable, live, id) =>
  boardAt({ timetable, live: live._unsafeUnwrap() }, id, NOW).map(
    (row) => row.withdrawn ?? row.delaySec
  );

describe('Belgium', () => {
  const idOf = (date) =>
    `gt:nmbssncb:88____:007::8814001:8821006:3:940:${date}`;

  it.each([
    ['that the timetable lacks', '20260601'],
    ['of the train’s other season', '20260807'],
  ])('matches an id that ends in a date %s', async (_, date) => {
    const timetable = await open({
      services: {
        june: { add: ['2026-06-01'] },
        july: { add: ['2026-07-01'] },
      },
      trips: [
        { id: idOf('20260630'), service: 'june', calls: CALLS },
        { id: idOf('20260807'), service: 'july', calls: CALLS },
      ],
    });
    const trip = { tripId: idOf(date), startDate };
    const live = read(timetable, [{ trip, delay: 60 }]);
    expect(states(timetable, live, 'A')).toEqual([60]);
  });
});

it('France: cancels the train that the start of an id names', async () => {
  const timetable = await open({
    trips: [
      { id: 'OCESN6601F1187_F:OUI:FR:Line::1:20261211', calls: CALLS },
      { id: 'OCESN66011F1187_F:TER:FR:Line::2:20261211', calls: CALLS },
    ],
  });
  const live = read(timetable, [
    {
      trip: {
        tripId: 'OCESN6601F',
        startDate,
        scheduleRelationship: 'CANCELED',
      },
    },
  ]);
  expect(states(timetable, live, 'A')).toEqual(['cancelled', null]);
});

describe('the Netherlands', () => {
  const platform = (code) => ({ parent: 'P', row: { platform_code: code } });
  const FEED = {
    stops: { P1: platform('1'), P2: platform('2'), P0: platform('') },
    trips: [
      { calls: 'A 09:20, P1 09:30, C 09:40' },
      { calls: 'X 09:20, Y 09:30' },
    ],
  };

  it.each([
    ['P2', '2'],
    ['P0', '1'],
    ['P', '1'],
  ])('follows a train to %s, where none is planned', async (stopId, shown) => {
    const timetable = await open(FEED);
    const stopTimeUpdate = [
      { stopId: 'passed', scheduleRelationship: 'SKIPPED' },
      { stopId, departure: { delay: 120 } },
    ];
    const live = read(timetable, [{ trip: { tripId: 't1' }, stopTimeUpdate }]);
    expect(boardAt({ timetable, live: live.value }, 'P', NOW)).toMatchObject([
      { delaySec: 120, platform: shown },
    ]);
  });

  it('does not delay a train whose id has gone to another', async () => {
    const timetable = await open(FEED);
    const update = (stopId) => ({
      trip: { tripId: 't1', startDate },
      delay: 600,
      stopTimeUpdate: [{ stopId, stopSequence: 1, departure: { delay: 600 } }],
    });
    expect(read(timetable, [update('X')]).error).toBe('unmatched');
    expect(states(timetable, read(timetable, [update('A')]), 'A')).toEqual([
      600,
    ]);
  });
});

it('Poland: reads a diverted train by its stops, not their new numbers', async () => {
  const timetable = await open({
    trips: [{ calls: 'A 09:20, B 09:30, C 09:40, D 09:50' }],
  });
  const leaves = (stopId, stopSequence, time) => ({
    stopId,
    stopSequence,
    departure: { time: epochOf(at(time)) },
  });
  const live = read(timetable, [
    {
      trip: { tripId: 't1', startDate, scheduleRelationship: 'REPLACEMENT' },
      stopTimeUpdate: [leaves('detour', 1, '09:35'), leaves('C', 2, '09:55')],
    },
  ]);
  expect([...'AC'].flatMap((id) => states(timetable, live, id))).toEqual([
    null,
    900,
  ]);
});

it('Spain: finds a stop whose id the market’s other feed uses elsewhere', async () => {
  const timetable = await importFixture(
    bundleFeeds({
      'long-distance': { zone: 'UTC', trips: [{ id: 'ld', calls: CALLS }] },
      cercanias: {
        zone: 'UTC',
        stops: { A: { km: 100 }, B: { km: 110 }, C: { km: 120 } },
        trips: [{ id: 'local', calls: CALLS }],
      },
    }),
    { market: 'ES' }
  );
  const live = read(timetable, [
    {
      trip: { tripId: 'local   ' },
      delay: 60,
      stopTimeUpdate: [{ stopId: 'B', arrival: { delay: 180 } }],
    },
  ]);
  expect(
    ['B', 'cercanias:A', 'cercanias:B'].flatMap((id) =>
      states(timetable, live, id)
    )
  ).toEqual([null, 60, 180]);
});

it.each([
  ['buses', 'bus stop', undefined],
  ['other trains', 'A', 'unmatched'],
])('Ireland: five trains among 95 %s', async (_, stopId, error) => {
  const timetable = await open({ trips: Array(5).fill({ calls: CALLS }) });
  const updates = Array.from({ length: 100 }, (_, i) => ({
    trip: { tripId: `t${i + 1}`, startDate },
    stopTimeUpdate: [
      { stopId: i < 5 ? 'A' : stopId, departure: { delay: 60 } },
    ],
  }));
  expect(read(timetable, updates).error).toBe(error);
});

describe('Norway’s several operators', () => {
  const delayed = (tripId, madeAt) =>
    buildLive(madeAt, [{ trip: { tripId, startDate }, delay: 60 }]);
  const fetched = async (...bodies) => {
    const timetable = await open({ trips: Array(2).fill({ calls: CALLS }) });
    const get = async ({ url }, readReply) => {
      const pieces = [bodies[url]];
      return readReply({ status: 200, next: async () => pieces.pop() });
    };
    const bytes = await downloadLive(get, { urls: Object.keys(bodies) });
    const live = readLiveData(timetable, bytes, 0);
    return [live.value.timestamp, ...states(timetable, live, 'A')];
  };

  it('are as old as the oldest', async () => {
    expect(
      await fetched(delayed('t1', NOW), delayed('t2', at('08:58')))
    ).toEqual([epochOf(at('08:58')), 60, 60]);
  });

  it.each([
    ['has stalled', delayed('t2', at('08:30'))],
    ['sends an error page', new TextEncoder().encode('<html>Busy</html>')],
  ])('go on without one that %s', async (_, body) => {
    expect(await fetched(delayed('t1', NOW), body)).toEqual([
      epochOf(NOW),
      60,
      null,
    ]);
  });
});

it.each(['20260601', '20260602'])(
  'finds a train of 24:30 that is dated %s by its times',
  async (date) => {
    const timetable = await open({ trips: [{ calls: 'A 24:30, B 25:00' }] });
    const departure = { time: epochOf('2026-06-02T00:35Z') };
    const live = read(timetable, [
      {
        trip: { tripId: 't1', startDate: date },
        stopTimeUpdate: [{ stopId: 'A', departure }],
      },
    ]);
    expect(states(timetable, live, 'A')).toEqual([300]);
  }
);

it('takes a train that is a day early for a mistake', async () => {
  const timetable = await open({ trips: [{ calls: CALLS }] });
  const trip = { tripId: 't1', startDate };
  const live = read(timetable, [{ trip, delay: -86_100 }]);
  expect(states(timetable, live, 'A')).toEqual([null]);
});
