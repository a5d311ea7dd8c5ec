import { importFixture } from '../../../../../test/feed-builder';
import { mirrorFixture } from '../../../../../test/mirror-fixture';
import { boardAt, planned, trainsAt } from '../../../../../test/queries';
import { describeRealFeeds, importReal } from '../../../../../test/real-feeds';
import { namedRun } from '../../queries/train-run';
import { wallClock } from '../../time/zone';

const US = { market: 'US' };
/** A stop's first letter names its zone. */
const ZONES = {
  E: 'America/New_York',
  C: 'America/Chicago',
  M: 'America/Denver',
  A: 'America/Phoenix',
  P: 'America/Los_Angeles',
};
const stops = Object.fromEntries(
  Object.entries(ZONES).flatMap(([letter, tz]) =>
    [1, 2, 3].map((n) => [letter + n, { tz }])
  )
);

/** The run's calls as its stations' clocks show them. */
function clocksOf(timetable, trainId, serviceDate) {
  const run = namedRun(planned(timetable), { trainId, serviceDate });
  const instants = run.stops.flatMap(({ arr, dep }) => [
    arr ?? dep,
    dep ?? arr,
  ]);
  expect(instants).toEqual(instants.toSorted((a, b) => a - b));
  return run.stops.map(({ station, arr, dep }) => {
    const times = [...new Set([arr ?? dep, dep ?? arr])].map((time) =>
      new Date(wallClock(station, time) * 1000).toISOString().slice(11, 16)
    );
    return `${station.id} ${times.join('-')}`;
  });
}

/** In the feed, in its mirror, and in a mirror that was written uncorrected. */
async function expectClocks(feed, date, expected) {
  for (const file of [
    feed,
    await mirrorFixture(feed, US),
    await mirrorFixture(feed),
  ]) {
    const timetable = await importFixture(file, US);
    expect(clocksOf(timetable, '48', date).join(', ')).toBe(expected);
  }
}

const daily = (calls) => ({ stops, trips: [{ number: '48', calls }] });
const LAKE_SHORE = 'C1 22:30, E1 25:40, E2 27:11-27:20, E3 42:42';
const ON_TIME = 'C1 21:30, E1 01:40, E2 03:11-03:20, E3 18:42';
const AN_HOUR_LATE = 'C1 21:30, E1 01:40, E2 04:11-04:20, E3 19:42';

describe('when the clocks go back', () => {
  it.each([
    [
      'waits at its next stop',
      LAKE_SHORE,
      'C1 21:30, E1 01:40, E2 02:11-03:20, E3 18:42',
    ],
    [
      'ends as usual without a stop',
      'E1 16:00, E2 32:59',
      'E1 16:00, E2 08:59',
    ],
    [
      'waits once on its way west',
      'E1 25:00, E2 26:10, C1 26:40, C2 28:00',
      'E1 01:00, E2 01:10-02:10, C1 01:40, C2 03:00',
    ],
    [
      'ends before its own zone changes',
      'P1 23:00, P2 28:04',
      'P1 20:00, P2 01:04',
    ],
    [
      'takes winter’s times in Arizona',
      'P1 26:40, A1 27:50, A2 30:50, M1 33:50',
      'P1 23:40, A1 00:50, A2 03:50-04:50, M1 07:50',
    ],
    [
      'starts as usual after the change',
      'E1 27:00, E2 28:00',
      'E1 03:00, E2 04:00',
    ],
  ])('Saturday’s train %s', (_, calls, expected) =>
    expectClocks(daily(calls), '2026-10-31', expected)
  );

  it('Friday’s train waits in its second night', () =>
    expectClocks(
      daily('C1 15:00, P1 54:23, P2 67:57'),
      '2026-10-30',
      'C1 14:00, P1 02:23-03:23, P2 16:57'
    ));

  it('Sunday’s train leaves as usual before GTFS’s day starts', async () => {
    const feed = daily('E1 0:30, E2 1:30, E3 4:00');
    await expectClocks(feed, '2026-11-01', 'E1 00:30, E2 01:30, E3 04:00');
    const snapshot = planned(await importFixture(feed, US));
    expect(boardAt(snapshot, 'E1', '2026-11-01T04:00Z')).toMatchObject([
      { local: '2026-11-01T00:30', serviceDate: '2026-11-01' },
    ]);
    expect(trainsAt(snapshot, '2026-11-01T04:45Z')).toMatchObject([
      { km: 2.5 },
    ]);
  });
});

describe('when the clocks go forward', () => {
  it.each([
    ['becomes an hour late', LAKE_SHORE, AN_HOUR_LATE],
    [
      'loses the hour while it stands',
      'E1 23:00, E2 24:06-27:25, E3 29:00',
      'E1 23:00, E2 00:06-03:25, E3 05:00',
    ],
    [
      'makes it up at a layover',
      'C1 26:12, C2 30:00-31:25, C3 36:10',
      'C1 01:12, C2 06:00-06:25, C3 11:10',
    ],
    [
      'starts as usual after the change',
      'E1 27:30, E2 28:00',
      'E1 03:30, E2 04:00',
    ],
  ])('Saturday’s train %s', (_, calls, expected) =>
    expectClocks(daily(calls), '2027-03-13', expected)
  );

  it.each([
    [
      'before the change',
      'E1 0:30, E2 1:30, E3 4:00',
      'E1 00:30, E2 01:30, E3 05:00',
    ],
    ['before its own zone changes', 'P1 3:30, P2 4:30', 'P1 00:30, P2 01:30'],
    ['in the skipped hour', 'E1 2:30, E2 3:10', 'E1 03:30, E2 04:10'],
    ['after the change', 'E1 3:00, E2 4:00', 'E1 03:00, E2 04:00'],
  ])('Sunday’s train starts %s', (_, calls, expected) =>
    expectClocks(daily(calls), '2027-03-14', expected)
  );

  const withOneOff = (usual, calls) => ({
    stops,
    services: {
      daily: { from: '2027-03-01', to: '2027-03-31', remove: ['2027-03-13'] },
      once: { from: '2027-03-13' },
    },
    trips: [
      { number: '48', calls: usual },
      { number: '48', service: 'once', calls },
    ],
  });

  it.each([
    [
      'holds the hour',
      LAKE_SHORE,
      'C1 22:30, E1 25:40, E2 28:11-28:20, E3 43:42',
      AN_HOUR_LATE,
    ],
    [
      'does not hold it',
      LAKE_SHORE,
      'C1 22:30, E1 25:40, E2 27:11-27:20, E3 42:50',
      AN_HOUR_LATE.replace('19:42', '19:50'),
    ],
    [
      'enters Arizona',
      'P1 26:40, A1 27:45, A2 30:51, M1 33:54',
      'P1 26:40, A1 28:45, A2 31:51, M1 34:54',
      'P1 23:40, A1 01:45, A2 04:51, M1 08:54',
    ],
  ])(
    'the hour counts once on a one-off trip that %s',
    (_, usual, calls, expected) =>
      expectClocks(withOneOff(usual, calls), '2027-03-13', expected)
  );

  it('what a mirror has left of a regular trip is no one-off', () =>
    expectClocks(
      {
        ...daily(LAKE_SHORE),
        services: { daily: { add: ['2026-10-31', '2027-03-13'] } },
      },
      '2027-03-13',
      AN_HOUR_LATE
    ));
});

it.each(['2026-10-30', '2026-11-01', '2027-03-12', '2027-03-14'])(
  'leaves the run of %s alone',
  async (serviceDate) => {
    const timetable = await importFixture(daily(LAKE_SHORE), US);
    expect(clocksOf(timetable, '48', serviceDate).join(', ')).toBe(ON_TIME);
    expect(
      namedRun(planned(timetable), { trainId: '48', serviceDate }).corrections
    ).toEqual([]);
  }
);

it('reads other feeds as GTFS says', async () => {
  const timetable = await importFixture(daily(LAKE_SHORE));
  expect(clocksOf(timetable, '48', '2026-10-31').at(-1)).toBe('E3 17:42');
});

describeRealFeeds('the real feed', () => {
  it('counts the hour once', async () => {
    const timetable = await importReal('US');
    for (const [train, date, call] of [
      ['48', '2026-10-31', 'NYP 18:42'],
      ['5', '2026-10-31', 'EMY 16:57'],
      ['48', '2026-03-07', 'NYP 19:42'],
      ['59', '2026-03-07', 'NOL 16:47'],
      ['1', '2026-03-07', 'LAX 05:35'],
      ['66', '2026-03-07', 'PHL 00:06-03:25'],
      ['1004', '2026-03-07', 'KNG 01:45-01:57'],
      ['1004', '2026-03-07', 'CHI 15:42'],
      ['23', '2026-03-08', 'NOL 10:13'],
    ]) {
      expect(clocksOf(timetable, train, date)).toContain(call);
    }
  });
});
