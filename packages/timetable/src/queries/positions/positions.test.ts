import { atKm, importFixture } from '../../../../../test/feed-builder';
import { epochOf } from '../../../../../test/live-builder';
import { planned, trainsAt } from '../../../../../test/queries';
import { createTrackLocator } from '../shape';
import { trainRunOf } from '../train-run';
import { findRun } from '../trains';
import { gatherDots } from './dots';
import { positionsAt } from './positions';
import { progressOf } from './progress';

const at = (time) => `2026-06-01T${time}-04:00`;
const open = async (spec) => planned(await importFixture(spec));

it('is halfway along the track at half time, facing along it', async () => {
  const feed = await open({
    stops: { A: { km: 0 }, B: { lat: atKm(40, 20)[0], lon: atKm(40, 20)[1] } },
    shapes: { bend: [atKm(0), atKm(40), atKm(40, 20)] },
    trips: [{ shape: 'bend', calls: 'A 10:00, B 11:00' }],
  });
  const [half] = trainsAt(feed, at('10:30'));
  expect(half).toMatchObject({ km: 30, approximate: false });
  expect(half.lon).toBeCloseTo(atKm(30)[1], 3);
  expect(half.lat).toBeCloseTo(0, 5);
  expect(half.heading).toBeCloseTo(90);
  expect(trainsAt(feed, at('10:50'))[0].heading).toBeCloseTo(0);
});

it('shows from the first departure until the last arrival, and dwells', async () => {
  const feed = await open({
    trips: [{ calls: 'A 09:50-10:00, B 10:10-10:20, C 10:30-10:40' }],
  });
  const kmAt = (time) => trainsAt(feed, at(time))[0]?.km;
  expect(
    ['09:59:59', '10:00', '10:10', '10:19:59', '10:25', '10:30'].map(kmAt)
  ).toEqual([undefined, 0, 10, 10, 15, undefined]);
});

it('steps over a hop of no minutes', async () => {
  const feed = await open({
    trips: [{ calls: 'A 10:00, B 10:10, C 10:10, D 10:20' }],
  });
  expect(trainsAt(feed, at('10:10'))).toMatchObject([{ km: 20 }]);
});

it('finds every run of a train that takes days', async () => {
  const feed = await open({ trips: [{ calls: 'A 10:00, B 110:00' }] });
  expect(trainsAt(feed, at('12:00')).map((run) => run.serviceDate)).toEqual([
    '2026-05-28',
    '2026-05-29',
    '2026-05-30',
    '2026-05-31',
    '2026-06-01',
  ]);
});

it('draws coupled sections as one dot until they part', async () => {
  const feed = await open({
    trips: [
      { number: '7', calls: 'A 10:00, B 11:00, C 12:00-12:30, D 14:00' },
      { number: '27', calls: 'A 10:00, B 11:00, C 12:00-12:10, E 14:00' },
      { number: '9', calls: 'A 10:00, B 11:00, E 15:00' },
    ],
  });
  const dots = (time) =>
    gatherDots(feed, trainsAt(feed, at(time))).map((dot) =>
      dot.map(({ number }) => number).join('/')
    );
  expect(dots('10:30')).toEqual(['7/27', '9']);
  expect(dots('12:05')).toEqual(['7/27', '9']);
  expect(dots('12:15')).toEqual(['7', '9', '27']);
});

it('draws a train that is listed twice as one dot, on a single hop too', async () => {
  const feed = await open({
    trips: [
      { number: '7', calls: 'A 10:00, B 10:10, C 12:00' },
      { number: '7', calls: 'A 10:00, B 10:10' },
    ],
  });
  expect(gatherDots(feed, trainsAt(feed, at('10:05')))).toHaveLength(1);
});

it.each([
  ['for a few minutes', 'A 10:00, B 10:04, C 10:08'],
  ['from other platforms', 'A 10:00 @1, B 10:30 @1, C 11:00 @1'],
])('keeps apart trains that run side by side %s', async (_, calls) => {
  const feed = await open({
    trips: [{ calls }, { calls: calls.replaceAll('@1', '@3') }],
  });
  expect(gatherDots(feed, trainsAt(feed, at('10:02')))).toHaveLength(2);
});

describe('a train that the feed cuts into legs', () => {
  const spec = {
    trips: [
      { number: '5', row: { block_id: 'x' }, calls: 'A 10:00, B 10:10' },
      { number: '5', row: { block_id: 'x' }, calls: 'B 10:20, C 10:30' },
    ],
  };
  const whole = (feed) =>
    trainRunOf(
      feed,
      findRun(feed.timetable, { trainId: '5~B', serviceDate: '2026-06-01' })
    );

  it('is one journey', async () => {
    const feed = await open(spec);
    const run = whole(feed);
    expect(run.trainId).toBe('5~A');
    expect(run.stops).toMatchObject([
      { arr: null, canAlight: false },
      { arr: epochOf(at('10:10')), dep: epochOf(at('10:20')), canAlight: true },
      { dep: null, canBoard: false },
    ]);
    expect(createTrackLocator(feed.timetable, run)(15_000).lon).toBeCloseTo(
      atKm(15)[1],
      3
    );
  });

  it('makes progress through the join', async () => {
    const feed = await open(spec);
    const progress = (time) => progressOf(feed, whole(feed), epochOf(at(time)));
    expect(
      ['09:00', '10:05', '10:15', '10:25', '10:30'].map(progress)
    ).toMatchObject([
      { state: 'scheduled' },
      { state: 'running', stop: 1, isAtStop: false },
      { state: 'running', stop: 1, isAtStop: true },
      {
        state: 'running',
        stop: 2,
        position: { shapeDist: expect.closeTo(15_000, -2) },
      },
      { state: 'finished' },
    ]);
    expect(
      positionsAt(feed, epochOf(at('10:15')), { betweenLegs: true })
    ).toMatchObject([{ isStanding: true }]);
  });
});
