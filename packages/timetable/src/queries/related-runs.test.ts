import {
  runOf,
  snapshotOf,
  stayingAboard,
} from '../../../../test/run-fixtures';
import { relatedRuns } from './related-runs';

test('coupled sections and trains to stay aboard for are related', async () => {
  const snapshot = await snapshotOf({
    trips: [
      { number: '7', calls: 'A 10:00, B 11:00, C 12:00-12:20, D 13:00' },
      { number: '27', calls: 'A 10:00, B 11:00, C 12:00-12:40, P 14:00' },
      { number: '8', calls: 'D 13:05, E 14:00' },
    ],
    tables: stayingAboard(['t1', 't3']),
  });
  const related = (id) =>
    relatedRuns(snapshot, runOf(snapshot, id)).map(
      ({ relation, trainRun, from, to }) =>
        `${relation} ${trainRun.trainId} ${from.id}-${to.id}`
    );
  expect(related('7')).toEqual(['coupled 27 A-C', 'onward 8 D-E']);
  expect(related('8')).toEqual(['inward 7 A-D']);
});
