import { strFromU8, unzipSync, zipSync } from 'fflate';

import {
  atKm,
  bundleFeeds,
  importFixture,
  scheduleFixture,
} from '../../../../test/feed-builder';
import { boardAt, planned, trainsAt } from '../../../../test/queries';
import { describeRealFeeds, readReal } from '../../../../test/real-feeds';
import { loadBundledRail } from '../../../cli/src/feeds/import-zips';
import { linkedRuns } from '../format/linked-runs';
import { MARKETS } from '../markets/markets';
import { trainOf } from '../queries/trains';
import { writeMirror } from './write-mirror';

function reading(timetable, at) {
  const snapshot = planned(timetable);
  const named = ({ run }) =>
    JSON.stringify(
      [run, ...linkedRuns(timetable, run, 'onward')].map(({ trip }) => {
        const { id, number, fullName, routeName } = trainOf(timetable, trip);
        return [id, number, fullName, routeName];
      })
    );
  const { stopId, stopPlatform } = timetable.columns;
  return [
    ...Array.from(stopId, (id, stop) =>
      [id, stopPlatform[stop]].map((text) => timetable.text(text)).join()
    ),
    ...trainsAt(snapshot, at).map(
      (train) =>
        `${named(train)} ${train.serviceDate} ${train.km} ${train.approximate}`
    ),
    ...timetable
      .servedStations()
      .flatMap(({ id, name }) =>
        boardAt(snapshot, id, at, { hours: 6 }).map(
          (row) =>
            `${id} ${name} ${named(row)} ${row.local} ${row.platform} ${row.estimated}`
        )
      ),
  ].sort();
}

async function expectSameReading(feed, options, at) {
  const schedule = await scheduleFixture(feed, options);
  const zip = Buffer.concat([
    ...writeMirror(schedule, MARKETS[options.market]),
  ]);
  const original = reading(await importFixture(feed, options), at);
  expect(original.length).toBeGreaterThan(0);
  expect(reading(await importFixture(zip, options), at)).toEqual(original);
  return unzipSync(zip);
}

it('reads a mirrored fixture as the original', () =>
  expectSameReading(
    {
      stops: {
        B: { name: 'B, "the" halt' },
        unused: { parent: 'E', row: { platform_code: '3' } },
      },
      shapes: { line: [atKm(0), atKm(5, 1), atKm(10), atKm(20)] },
      trips: [
        { shape: 'line', calls: 'A 10:00 @2, B -, C 10:30' },
        { calls: 'C 10:00, D 10:20 noPickup, E 35:00' },
      ],
    },
    { market: 'CA' },
    '2026-06-01T10:00-04:00'
  ));

it('writes no formula or control, and reads the same names back', async () => {
  const names = [
    '=1+1',
    "'=1+1",
    '@SUM(1) "q", \u001b[31m\u009b2J',
    '+a \u202eb',
    '-1+1',
    "'-1",
    'a;=1',
    String.raw`a\u0041`,
    "'s-Hertogenbosch",
  ];
  const files = await expectSameReading(
    {
      stops: Object.fromEntries(
        names.map((name, i) => [`=${i}`, { name, km: -10 * i }])
      ),
      trips: [
        {
          id: '@trip',
          number: '\u001b[2J1',
          route: '=3+3',
          calls: names.map((_, i) => `=${i} 1${i}:00 @+${i}`).join(),
        },
      ],
    },
    { market: 'CA' },
    '2026-06-01T10:00-04:00'
  );
  const text = Object.keys(files)
    .filter((name) => name.endsWith('.txt'))
    .map((name) => strFromU8(files[name]).replaceAll('\r\n', ','))
    .join();
  expect(text).not.toMatch(/[,;]"?([=+@]|-1\+)|[\p{Cc}\p{Bidi_Control}]/u);
  expect(text).toMatch(/,'s-Hertogenbosch,0,-0\.7/);
  const { stations } = await scheduleFixture(zipSync(files), { market: 'CA' });
  expect(stations.map(({ name }) => name)).toEqual(names);
});

// Melbourne's clocks go back early on 5 April; Brisbane's never change.
it.each([
  '2026-04-04T08:00+10:00',
  '2026-04-04T22:00+10:00',
  '2026-04-06T08:00+10:00',
])('gives two states one agency zone and the same times at %s', async (at) => {
  const row = { block_id: 'b' };
  const trips = [
    { row, calls: 'A 00:10, B 00:50, C 08:30' },
    { row, calls: 'C 08:35, D 24:30, E 27:30' },
  ];
  const stops = Object.fromEntries(
    [...'ABCDE'].map((id, i) => [id, { km: 500 + i * 10 }])
  );
  const files = await expectSameReading(
    bundleFeeds({
      qld: { zone: 'Australia/Brisbane', trips },
      vic: {
        zone: 'Australia/Melbourne',
        stops,
        trips: trips.map((trip, i) => ({ ...trip, number: `X${i}` })),
      },
    }),
    { market: 'AU' },
    at
  );
  expect(strFromU8(files['agency.txt']).trim().split('\n')).toHaveLength(2);
});

describeRealFeeds('real feeds', () => {
  it.each([
    ['US', '2027-01-06T22:07:30Z'],
    ['BE', '2019-06-04T15:14:08Z'],
  ])('reads mirrored %s as the original', (market, at) =>
    expectSameReading(
      readReal(`${market}.zip`),
      { market, loadRail: loadBundledRail },
      at
    )
  );
});
