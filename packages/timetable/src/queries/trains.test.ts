import { importFixture, packFixture } from '../../../../test/feed-builder';
import { epochOf } from '../../../../test/live-builder';
import { planned } from '../../../../test/queries';
import { plannedAt } from '../format/run';
import { openTimetable } from '../format/timetable';
import { formatDay } from '../time/days';
import { currentOrNextRun, findRun, trainOf } from './trains';

const serviceDate = '2026-06-01';
const idsOf = (timetable) =>
  Array.from(
    { length: timetable.tripCount },
    (_, t) => trainOf(timetable, t).id
  ).sort();
const departureOf = (timetable, trainId) => {
  const run = findRun(timetable, { trainId, serviceDate });
  return (
    run &&
    new Date(plannedAt(timetable, run, 1) * 1000).toISOString().slice(11, 16)
  );
};
const open = (trips, more = {}) =>
  importFixture({ zone: 'UTC', trips, ...more });

it('names a train by as little as tells its runs apart', async () => {
  const timetable = await open(
    [
      { number: '1', service: 'week', calls: 'A 10:00, B 11:00' },
      { number: '1', service: 'weekend', calls: 'A 10:30, B 11:30' },
      { number: '2', calls: 'A 10:00, C 11:00' },
      { number: '2', calls: 'C 15:00, A 16:00' },
      { number: '', calls: 'B 08:00, C 09:00' },
    ],
    {
      services: {
        week: { from: '2026-01-01', to: '2026-12-31', weekdays: '1111100' },
        weekend: { from: '2026-01-01', to: '2026-12-31', weekdays: '0000011' },
      },
    }
  );
  expect(idsOf(timetable)).toEqual(['1', '1', '2~A', '2~C', 'Coast~B~C~480']);
});

it('finds a run again after an update adds or drops a namesake', async () => {
  const alone = await open([{ number: '2', calls: 'A 10:05, C 13:00' }]);
  const two = await open([
    { number: '2', calls: 'A 10:00, C 13:00' },
    { number: '2', calls: 'D 15:00, E 16:00' },
  ]);
  expect(departureOf(two, '2')).toBe('10:00');
  expect(departureOf(alone, '2~A')).toBe('10:05');
  expect(departureOf(alone, '2~D')).toBeUndefined();
});

it('lets a train without a number move a little, but not become the next', async () => {
  const timetable = await open([{ number: '', calls: 'B 08:03, C 09:00' }]);
  expect(departureOf(timetable, 'Coast~B~C~480')).toBe('08:03');
  expect(departureOf(timetable, 'Coast~B~C~420')).toBeUndefined();
});

it('finds no run for a date that is none', async () => {
  const timetable = await open([{ calls: 'A 10:00, B 11:00' }]);
  for (const date of ['2026-02-30', 'today', '1999-01-01']) {
    expect(
      findRun(timetable, { trainId: '101', serviceDate: date })
    ).toBeUndefined();
  }
});

it('opens the current run, else the next, else the last', async () => {
  const snapshot = planned(
    await open([{ calls: 'A 10:00, B 11:00' }], {
      services: { daily: { add: ['2026-06-01', '2026-06-20'] } },
    })
  );
  expect(
    ['06-01T10:30', '06-01T11:00', '07-01T00:00'].map((time) =>
      formatDay(currentOrNextRun(snapshot, [0], epochOf(`2026-${time}Z`)).day)
    )
  ).toEqual(['2026-06-01', '2026-06-20', '2026-06-20']);
});

it('opens no buffer that is cut off or of another version', async () => {
  const bytes = await packFixture({ trips: [{ calls: 'A 10:00, B 11:00' }] });
  expect(openTimetable(bytes).tripCount).toBe(1);
  expect(openTimetable(bytes.subarray(0, -8))).toBeNull();
  expect(
    openTimetable(bytes.map((byte, i) => (i === 4 ? 99 : byte)))
  ).toBeNull();
});
