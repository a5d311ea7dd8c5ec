import fc from 'fast-check';

import {
  bruteForce,
  expectRideable,
  outline,
} from '../../../../test/brute-connections';
import { namesOf } from '../../../../test/connection-fixtures';
import { importFixture, type Row } from '../../../../test/feed-builder';
import { buildLive, epochOf } from '../../../../test/live-builder';
import {
  describeRealFeeds,
  importReal,
  readReal,
} from '../../../../test/real-feeds';
import { DAY, HOUR } from '../common/clock';
import { remember } from '../common/collections';
import { trainOf } from '../queries/trains';
import type { Snapshot } from '../realtime/live-data';
import { readLiveData } from '../realtime/read-live-data';
import { endsOfConnection } from './connection';
import { findConnection } from './connection-by-id';
import { findConnections, nextDepartures } from './find-connections';
import { findJourneysInParts } from './in-parts';
import { findOffers } from './offers';

const SEED = 5;

type Query = Parameters<ReturnType<typeof bruteForce>>[0];

function check(
  snapshot: Snapshot,
  brute: ReturnType<typeof bruteForce>,
  query: Query
) {
  const found = findConnections(snapshot, query)._unsafeUnwrap();
  const name = `${query.from.id} to ${query.to.id} at ${query.at}`;
  expect([name, found.map(outline)]).toEqual([name, brute(query)]);
  for (const connection of found) expectRideable(snapshot, connection, query);
  return found;
}

function checkInParts(
  snapshot: Snapshot,
  brute: ReturnType<typeof bruteForce>,
  query: Query
) {
  const found = findJourneysInParts(snapshot, query)._unsafeUnwrap();
  const parts = found[0]?.parts;
  const inReach = (time = Infinity) =>
    Math.abs(time - query.at) < 16 * DAY && time;
  expect(inReach(query.arriveBy ? parts?.[0].dep : parts?.[1].arr)).toBe(
    inReach(
      brute.bestInParts(query, (a, b) => ['DE', 'ED'].includes(a.id + b.id))
    )
  );
  for (const {
    parts: [first, second],
  } of found) {
    expectRideable(snapshot, first, {
      ...endsOfConnection(first),
      from: query.from,
    });
    expectRideable(snapshot, second, {
      ...endsOfConnection(second),
      to: query.to,
    });
  }
  return found;
}

const often = <T>(usual: T, ...rare: T[]) =>
  fc.oneof(
    { weight: 5, arbitrary: fc.constant(usual) },
    { weight: 1, arbitrary: fc.constantFrom(...rare) }
  );

const anyTrip = fc.record({
  start: fc.nat(30 * 6).map((tens) => tens * 10),
  /** Carries on from the trip before it, with passengers aboard. */
  continues: fc.boolean(),
  service: fc.constantFrom('daily', 'daily', 'weekdays', 'sundays'),
  calls: fc.array(
    fc.record({
      stop: fc.constantFrom(...'ABCDEF'),
      ride: fc.constantFrom(0, 9, 10, 10, 20, 30, 60, 240, 900),
      dwell: often(0, 1, 10, 30),
      mark: often('', 'noPickup', 'noDropOff', 'pass'),
      live: often<object | null>(
        null,
        { scheduleRelationship: 'SKIPPED' },
        { scheduleRelationship: 'NO_DATA' },
        { arrival: { delay: 600 } },
        { departure: { delay: 7200 } },
        { arrival: { delay: -120 } }
      ),
    }),
    { minLength: 2, maxLength: 5 }
  ),
  cancelled: often(false, true),
});

/** For a whole station, or from one trip to any other there. */
const anyRule = fc.record({
  stop: fc.constantFrom(...'ABCDEF'),
  trip: fc.constantFrom(0, 0, 1, 2, 3, 4),
  seconds: fc.constantFrom(0, 1800, 4 * HOUR, Infinity),
});

const clock = (minutes: number) =>
  `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;

/** An ordinary Sunday, and the two on which New York's clocks change. */
const SUNDAYS = ['2026-06-07', '2026-03-08', '2026-11-01'];

const anyCase = fc.record({
  plans: fc.array(anyTrip, { minLength: 3, maxLength: 12, size: 'max' }),
  sunday: fc.constantFrom(...SUNDAYS),
  tens: fc.integer({ min: -24 * 6, max: 48 * 6 }),
  isLive: fc.boolean(),
  rules: fc.uniqueArray(anyRule, {
    maxLength: 5,
    selector: ({ stop, trip }) => stop + trip,
  }),
});
type Case = typeof anyCase extends fc.Arbitrary<infer T> ? T : never;

async function setUp({ plans, sunday, tens, isLive, rules }: Case) {
  const transfers: Row[] = rules.map(({ stop, trip, seconds }) => ({
    from_stop_id: stop,
    to_stop_id: stop,
    from_trip_id: trip ? `t${trip}` : '',
    transfer_type: seconds === Infinity ? 3 : 2,
    min_transfer_time: seconds === Infinity ? '' : seconds,
  }));
  let [time, stop] = [0, ''];
  const trips = plans.map(({ start, continues, service, calls }, i) => {
    const isLinked = continues && i > 0 && time < 48 * 60;
    if (isLinked) {
      const ids = { from_trip_id: `t${i}`, to_trip_id: `t${i + 1}` };
      transfers.push({ ...ids, transfer_type: 4 });
    } else time = start;
    const written = calls.map((call, n) => {
      const other = call.stop === stop ? 'G' : call.stop;
      if (n > 0 || !isLinked) stop = other;
      const arrives = (time += n === 0 ? 0 : call.ride);
      time += call.dwell;
      return `${stop} ${clock(arrives)}-${clock(time)} ${call.mark}`;
    });
    return { service, calls: written.join(', ') };
  });
  const year = { from: '2026-01-01', to: '2026-12-31' };
  const timetable = await importFixture({
    trips: [...trips, { calls: 'Y 10:00, Z 11:00' }],
    stops: { B: { tz: 'America/Chicago' }, D: { km: 94 }, E: { km: 96 } },
    services: {
      weekdays: { ...year, weekdays: '1111100' },
      sundays: { ...year, weekdays: '0000001' },
    },
    tables: { 'transfers.txt': transfers },
  });
  const midnight = epochOf(`${sunday}T05:00Z`);
  const updates = plans.map(({ calls, cancelled }, i) => ({
    trip: {
      tripId: `t${i + 1}`,
      startDate: sunday.replaceAll('-', ''),
      scheduleRelationship: cancelled ? 'CANCELED' : 'SCHEDULED',
    },
    stopTimeUpdate: calls.flatMap(({ live }, n) =>
      live ? { stopSequence: n + 1, ...live } : []
    ),
  }));
  const message = buildLive(`${sunday}T05:00Z`, isLive ? updates : []);
  const live = readLiveData(timetable, message, midnight).unwrapOr(null);
  const snapshot = { timetable, live: isLive ? live : null };

  const at = midnight + tens * 600;
  const brute = bruteForce(
    snapshot,
    at - 20 * DAY,
    at + 20 * DAY,
    ({ run, station }) => {
      const own = Number(trainOf(timetable, run.trip).number) - 100;
      const ruleFor = (trip: number) =>
        rules.find((rule) => rule.stop === station.id && rule.trip === trip);
      return (ruleFor(own) ?? ruleFor(0))?.seconds ?? 0;
    }
  );
  return { snapshot, brute, at, stations: timetable.servedStations() };
}

test('agrees with brute force on random timetables, either way', async () => {
  const seen = { direct: 0, changing: 0, aboard: 0, delayed: 0, none: 0 };
  const property = fc.asyncProperty(anyCase, async (drawn) => {
    const { snapshot, brute, at, stations: all } = await setUp(drawn);
    const stations = all.slice(0, 4);
    for (const from of stations) {
      for (const to of stations.filter((other) => other !== from)) {
        for (const arriveBy of [false, true]) {
          const found = check(snapshot, brute, { from, to, at, arriveBy });
          if (found.length === 0) seen.none++;
          for (const { changes, legs } of found) {
            seen[changes ? 'changing' : 'direct']++;
            if (legs.some((leg) => leg.staysAboard)) seen.aboard++;
            if (legs.some((leg) => leg.dep !== leg.plannedDep)) seen.delayed++;
          }
        }
      }
    }
  });
  await fc.assert(property, { seed: SEED, numRuns: 40 });
  for (const count of Object.values(seen)) expect(count).toBeGreaterThan(20);
});

/** Each trip shuttles between two neighbours, so journeys need many changes. */
const asChain = (drawn: Case): Case => ({
  ...drawn,
  plans: drawn.plans.map((plan, i) => ({
    ...plan,
    continues: plan.continues && i % 5 === 4,
    calls: plan.calls.slice(0, 3).map((call, n) => ({
      ...call,
      stop: ['AB', 'BD', 'DC', 'EC', 'CF'][i % 5]![n % 2]!,
    })),
  })),
});

test('no journey in parts is better than the first, either way', async () => {
  const seen = { threeChanges: 0, acrossTown: 0, none: 0 };
  const property = fc.asyncProperty(
    fc.oneof(anyCase, anyCase.map(asChain), anyCase.map(asChain)),
    async (drawn) => {
      const { snapshot, brute, at, stations } = await setUp(drawn);
      for (const to of stations.slice(2, 6)) {
        for (const arriveBy of [false, true]) {
          const query = { from: stations[0]!, to, at, arriveBy };
          const journeys = checkInParts(snapshot, brute, query);
          if (journeys.length === 0) seen.none++;
          for (const [a, b] of journeys.map(({ parts }) => parts)) {
            if (a.changes + b.changes === 2) seen.threeChanges++;
            if (a.legs.at(-1)!.to !== b.legs[0]!.from) seen.acrossTown++;
          }
        }
      }
    }
  );
  await fc.assert(property, { seed: SEED, numRuns: 30 });
  expect(Object.entries(seen).filter(([, count]) => count < 10)).toEqual([]);
});

describeRealFeeds('on published feeds', () => {
  const imported = new Map();
  const load = (market: Parameters<typeof importReal>[0]) =>
    remember(imported, market, () => importReal(market));

  async function onAmtrak(pair: string) {
    const timetable = await load('US');
    const [from, to] = pair.split(' ').map((id) => timetable.findStation(id));
    const at = epochOf('2027-01-06T13:55-05:00');
    return [
      { timetable, live: null },
      { from, to, at },
    ] as const;
  }

  test('New York to Washington begins with two overtaken trains', async () => {
    const found = nextDepartures(...(await onAmtrak('NYP WAS')));
    expect(found.slice(0, 3).map(namesOf)).toEqual(['19', '93', '2121']);
  });

  test.each([
    ['BOS POR', /^BON-POR$/],
    ['BTN LAX', /^BTN-CHI CHI-LAX$/],
    ['SAO CIC', /^SAO-BON (BOS|BBY)-NYP NYP-.*-CIC$/],
  ])('the first offer for %s is %p', async (pair, expected) => {
    const [offer] = findOffers(...(await onAmtrak(pair)));
    const parts = offer!.parts.map(endsOfConnection);
    expect(
      parts.map(({ from, to }) => `${from.id}-${to.id}`).join(' ')
    ).toMatch(expected);
  });

  test.each([
    ['US', '2026-03-07T15:00:00Z', 16, 40],
    ['BE', '2019-06-04T15:14:08Z', 9, 10],
    ['PT', '2026-03-04T09:00:00Z', 9, 20],
    ['PL', '2024-12-22T09:00:00Z', 10, 10],
  ] as const)(
    '%s agrees with brute force',
    async (market, instant, days, pairs) => {
      const timetable = await load(market);
      const now = epochOf(instant);
      const live =
        market === 'BE'
          ? readLiveData(timetable, readReal('BE.pb'), now)._unsafeUnwrap()
          : null;
      const snapshot = { timetable, live };
      const brute = bruteForce(snapshot, now - days * DAY, now + days * DAY);
      const stations = timetable
        .servedStations()
        .sort((a, b) => b.traffic - a.traffic);
      const anyQuery = fc.tuple(
        fc.constantFrom(...stations),
        fc.constantFrom(...stations.slice(0, stations.length / 4)),
        fc.integer({ min: -3 * HOUR, max: 12 * HOUR })
      );
      let changing = 0;
      const sample = fc.sample(anyQuery, {
        seed: SEED,
        numRuns: pairs,
        unbiased: true,
      });
      for (const [from, to, offset] of sample.filter(([a, b]) => a !== b)) {
        for (const arriveBy of [false, true]) {
          const at = now + offset;
          const found = check(snapshot, brute, { from, to, at, arriveBy });
          changing += found.filter(({ changes }) => changes > 0).length;
          for (const connection of found) {
            const again = findConnection(snapshot, connection.id)!;
            expect(outline(again)).toEqual(outline(connection));
          }
        }
      }
      expect(changing).toBeGreaterThan(8);
    }
  );
});
