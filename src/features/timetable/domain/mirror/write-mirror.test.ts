import { loadBundledRail } from '../../../../../cli/query/import-files';
import {
  atKm,
  importFixture,
  scheduleFixture,
} from '../../../../../test/feed-builder';
import { boardAt, planned, trainsAt } from '../../../../../test/queries';
import { describeRealFeeds, readReal } from '../../../../../test/real-feeds';
import { MARKETS, trainOf } from '..';
import { writeMirror } from './write-mirror';

function reading(timetable, at) {
  const snapshot = planned(timetable);
  const named = ({ run }) => JSON.stringify(trainOf(timetable, run.trip));
  return [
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
}

it('reads a mirrored fixture as the original', () =>
  expectSameReading(
    {
      stops: { B: { name: 'B, "the" halt' } },
      shapes: { line: [atKm(0), atKm(5, 1), atKm(10), atKm(20)] },
      trips: [
        { shape: 'line', calls: 'A 10:00 @2, B -, C 10:30' },
        { calls: 'C 10:00, D 10:20 noPickup, E 35:00' },
      ],
    },
    { market: 'CA' },
    '2026-06-01T10:00-04:00'
  ));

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
