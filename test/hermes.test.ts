/** The timetable code gives the same answers in a Hermes VM as in Node. */
import { hasHermes, runInHermes } from '../bench/hermes/run-in-hermes';
import { readJob } from '../bench/read-job';
import { runQueries } from '../bench/suite/run-queries';
import { sourceOf, timeImport } from '../bench/suite/time-import';
import { packLines } from '../packages/timetable/src/track/rail/rail-lines';
import { atKm, buildFeed } from './feed-builder';
import { buildLive, epochOf } from './live-builder';
import { describeRealFeeds, realPath } from './real-feeds';

/** The engines' trigonometry may differ in the last bit. */
const comparable = ({ answers, trains }) =>
  JSON.parse(JSON.stringify({ answers, trains }), (_, value) =>
    typeof value === 'number' ? Number(value.toPrecision(12)) : value
  );

async function expectSameAnswers(timedJob) {
  const job = { ...timedJob, isTimed: false };
  const inHermes = runInHermes(job);
  const { packed } = await timeImport(sourceOf(job));
  const inNode = runQueries(packed, job);
  expect(inNode.trains).toBeGreaterThan(0);
  expect(comparable(await inHermes)).toEqual(comparable(inNode));
}

(hasHermes ? describe : describe.skip)('in Hermes', () => {
  it('reads a fixture alike', () => {
    const at = '2026-03-08T10:20:00-04:00';
    const lines = packLines([]);
    return expectSameAnswers({
      zip: buildFeed({
        stops: { A: { name: 'Łódź' }, B: { name: 'St. Louis, "MO"' } },
        shapes: { line: [atKm(0), atKm(5, 1), atKm(10), atKm(20)] },
        trips: [
          { shape: 'line', calls: 'A 10:00, B -, C 10:40' },
          { calls: 'C 11:00 @2, D 35:30' },
        ],
      }),
      realtime: new Uint8Array(
        buildLive(at, [{ trip: { tripId: 't1' }, delay: 120 }])
      ),
      rail: { europe: lines, 'north-america': lines, australia: lines },
      market: null,
      now: epochOf(at),
    });
  });

  describeRealFeeds('real feeds', () => {
    it.each([
      ['US', '2027-01-06T22:07:30Z', undefined],
      ['BE', '2019-06-04T15:14:08Z', 'BE.pb'],
    ])(
      'reads %s alike',
      (market, at, live) =>
        expectSameAnswers(
          readJob({
            path: realPath(`${market}.zip`),
            realtime: live && realPath(live),
            market,
            at,
          })
        ),
      180_000
    );
  });
});
