import { MARKETS, progressOf, shapesOf } from '@train-timetable-map/timetable';

import { formatStops } from '@/features/train-ui/domain/format-stops';

import { boardAt } from '../../../../test/queries';
import {
  english,
  june1,
  runOf,
  snapshotOf,
  stayingAboard,
  updateFor,
} from '../../../../test/run-fixtures';
import { formatStatus } from './format-status';
import { drawMiniMap } from './mini-map';

const WHOLE = {
  trips: [
    { number: '1', calls: 'A 10:00, B 10:15-10:20, C 10:40-10:50, D 11:00' },
  ],
};
const IN_LEGS = {
  trips: ['A 10:00, B 10:15', 'B 10:20, C 10:40', 'C 10:50, D 11:00'].map(
    (calls) => ({ number: '1', calls })
  ),
  tables: stayingAboard(['t1', 't2'], ['t2', 't3']),
};
const SKIPS_ENDS = [updateFor('t1', { A: 'SKIPPED', D: 'SKIPPED' })];

it.each([
  ['skips its ends', WHOLE, SKIPS_ENDS],
  [
    'loses its outer legs',
    IN_LEGS,
    [updateFor('t1', 'CANCELED'), updateFor('t3', 'CANCELED')],
  ],
])('a train that %s runs from B to C', async (_, feed, updates) => {
  const snapshot = await snapshotOf(feed, updates);
  const run = runOf(snapshot, '1');
  const status = formatStatus(
    english,
    snapshot,
    MARKETS.BE,
    run,
    june1('10:36')
  );
  expect(status.share).toBeCloseTo(0.8);
  expect(status.distances.map(parseFloat)).toEqual([8, 2]);
  expect(
    ['10:10', '10:45'].map(
      (time) => progressOf(snapshot, run, june1(time)).state
    )
  ).toEqual(['scheduled', 'finished']);

  const [, start, end] = formatStops(english, run.stops);
  expect([start, end]).toMatchObject([
    {
      arrival: null,
      notes: [],
      board: { kind: 'departures', at: june1('10:20') },
    },
    {
      arrival: null,
      notes: [],
      board: { kind: 'arrivals', at: june1('10:40') },
    },
  ]);

  const shapes = shapesOf(snapshot.timetable, run);
  expect(shapes[0].cumDist[0]).toBe(0);
  expect(shapes.at(-1).cumDist.at(-1)).toBeCloseTo(run.length, 0);
  const { ends } = drawMiniMap(snapshot.timetable, run, shapes, {
    width: 300,
    height: 200,
  });
  expect(ends.map(({ station }) => station.id)).toEqual(['B', 'C']);
});

it('does not arrive at its new start, or leave its new end', async () => {
  const snapshot = await snapshotOf(WHOLE, SKIPS_ENDS);
  const listed = (kind) =>
    [...'ABCD'].map((id) =>
      boardAt(snapshot, id, '2026-06-01T13:00Z', { kind }).map(
        (row) => row.withdrawn
      )
    );
  expect(listed('departures')).toEqual([['skipped'], [null], [], []]);
  expect(listed('arrivals')).toEqual([[], [], [null], ['skipped']]);
});
