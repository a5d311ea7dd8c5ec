import { MARKETS, shapesOf } from '@train-timetable-map/timetable';

import { atKm } from '../../../../test/feed-builder';
import {
  english,
  june1,
  runOf,
  snapshotOf,
  updateFor,
} from '../../../../test/run-fixtures';
import { formatRunningDays } from './format-running-days';
import { formatStatus } from './format-status';
import { drawMiniMap } from './mini-map';

const YEAR = { from: '2026-01-01', to: '2026-12-31' };

describe('running days', () => {
  async function daysOf(service, calls = 'A 10:00, B 11:00', stops = {}) {
    const snapshot = await snapshotOf({
      trips: [{ calls, service: 'own' }, { calls: 'X 10:00, Y 11:00' }],
      services: { own: service },
      stops,
    });
    const { run } = runOf(snapshot, '101').legs[0];
    return formatRunningDays(english, snapshot.timetable, run);
  }

  test.each([
    [YEAR, 'Runs daily'],
    [{ ...YEAR, remove: ['2026-06-10'] }, 'Runs most days'],
    [{ ...YEAR, weekdays: '1111100' }, 'Runs Mon–Fri'],
    [{ ...YEAR, weekdays: '1010100' }, 'Runs Mon, Wed and Fri'],
    [
      { ...YEAR, weekdays: '1111100', remove: ['2026-06-19'] },
      'Usually runs Mon–Fri',
    ],
    [{ add: ['2026-06-01', '2026-06-12'] }, 'Runs on certain dates only'],
  ])('%j: %s', async (service, expected) => {
    expect(await daysOf(service)).toBe(expected);
  });

  test('go by the day of departure at the first station', async () => {
    const mondays = { ...YEAR, weekdays: '1000000' };
    const calls = 'A 25:00, B 26:00';
    expect(await daysOf(mondays, calls)).toBe('Runs Tue');
    const west = { A: { tz: 'America/Los_Angeles' } };
    expect(await daysOf(mondays, calls, west)).toBe('Runs Mon');
  });
});

describe('the status', () => {
  const feed = {
    trips: [{ calls: 'A 10:00, B 11:00' }, { calls: 'A 12:00, B 13:00' }],
    stops: { B: { km: 60 } },
  };
  const statusAt = (snapshot, market, time) =>
    formatStatus(
      english,
      snapshot,
      MARKETS[market],
      runOf(snapshot, '101'),
      june1(time)
    );

  test('has no distance and no delay in the US', async () => {
    expect(statusAt(await snapshotOf(feed), 'US', '10:15')).toMatchObject({
      distances: [],
      lacksLive: false,
      spoken: 'Scheduled between A and B, Arrival 11:00, in 45 minutes',
    });
  });

  test('has both elsewhere', async () => {
    const snapshot = await snapshotOf(feed, [updateFor('t1', { A: 300 })]);
    expect(statusAt(snapshot, 'BE', '10:20').spoken).toBe(
      'Between A and B, Arrival 11:05 instead of 11:00, 5 minutes late, in 45 minutes, 15 km travelled, 45 km left'
    );
  });

  test('says when only other trains have live data', async () => {
    const snapshot = await snapshotOf(feed, [updateFor('t2', { A: 0 })]);
    expect(statusAt(snapshot, 'BE', '10:20')).toMatchObject({
      headline: 'Scheduled between A and B',
      next: { time: { status: null } },
      lacksLive: true,
    });
  });

  test('names the day before the train has left', async () => {
    expect(statusAt(await snapshotOf(feed), 'US', '08:00')).toMatchObject({
      next: { text: 'Today, 10:00' },
      countdown: 'in 2 h',
      share: null,
    });
  });
});

test('the mini-map follows the track, and dashes a guessed hop', async () => {
  const [lat, lon] = atKm(20, 10);
  const snapshot = await snapshotOf({
    trips: [{ calls: 'A 10:00, B 11:00, C 12:00', shape: 'bend' }],
    stops: { B: { lat, lon }, C: { lat, lon: lon * 2 } },
    shapes: { bend: [atKm(0), atKm(20), atKm(20, 10)] },
  });
  const { timetable } = snapshot;
  const trainRun = runOf(snapshot, '101');
  const box = { width: 464, height: 200 };
  expect(
    drawMiniMap(timetable, trainRun, shapesOf(timetable, trainRun), box)
  ).toMatchObject({
    exact: 'M32 141L232 141L232 41',
    approximate: 'M232 41L432 41',
  });
});

test('the mini-map leaves room for its legend under the lowest name', async () => {
  const snapshot = await snapshotOf({
    trips: [{ calls: 'A 10:00, B 11:00' }],
    stops: { B: { lat: 1, lon: 1 } },
  });
  const { timetable } = snapshot;
  const trainRun = runOf(snapshot, '101');
  const shapes = shapesOf(timetable, trainRun);
  const { ends } = drawMiniMap(timetable, trainRun, shapes, {
    width: 288,
    height: 168,
  });
  expect(ends[0].isAbove).toBe(false);
  expect(168 - ends[0].y).toBeCloseTo(50);
});
