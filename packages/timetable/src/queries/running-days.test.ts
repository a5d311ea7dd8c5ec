import { june1, runOf, snapshotOf } from '../../../../test/run-fixtures';
import { formatDay } from '../time/days';
import { adjacentRun, runningDays, substituteRun } from './running-days';

test('the runs before and after are found, also for a date without one', async () => {
  const snapshot = await snapshotOf({
    trips: [{ calls: 'A 10:00, B 11:00', service: 'own' }],
    services: { own: { add: ['2026-06-01', '2026-06-04', '2026-07-01'] } },
  });
  const { timetable } = snapshot;
  const dateOf = (run) => run && formatDay(run.day);
  const { run } = runOf(snapshot, '101').legs[0];
  expect(dateOf(adjacentRun(timetable, run, 1))).toBe('2026-06-04');
  expect(adjacentRun(timetable, run, -1)).toBeUndefined();

  const offered = (trainId, serviceDate) =>
    dateOf(substituteRun(timetable, { trainId, serviceDate }, june1('09:00')));
  expect(offered('101', '2026-06-05')).toBe('2026-07-01');
  expect(offered('101', '2030-01-01')).toBe('2026-07-01');
  expect(offered('101', 'soon')).toBe('2026-06-01');
  expect(offered('999', '2026-06-01')).toBeUndefined();
});

test.each([
  ['a holiday and a summer break', '1111100', '06-26', ['06-08'], '12-31'],
  [
    'two holidays in a short calendar',
    '1111100',
    '06-28',
    ['06-12', '06-19'],
    '06-28',
  ],
  ['a missed week', '1000000', '08-31', ['06-08'], '12-31'],
])('running days outlast %s', async (_, weekdays, to, holidays, end) => {
  const dated = (date) => `2026-${date}`;
  const from = dated('06-01');
  const snapshot = await snapshotOf({
    trips: [
      { calls: 'A 10:00, B 11:00', service: 'own' },
      { calls: 'B 12:00, A 13:00' },
    ],
    services: {
      own: { from, to: dated(to), weekdays, remove: holidays.map(dated) },
      daily: { from, to: dated(end) },
    },
  });
  const { run } = runOf(snapshot, '101', '2026-06-22').legs[0];
  expect(runningDays(snapshot.timetable, run).usual).toEqual(
    [...weekdays].flatMap((runs, day) => (runs === '1' ? day : []))
  );
});
