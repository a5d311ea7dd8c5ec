import { importFixture } from '../../../../test/feed-builder';
import { epochOf } from '../../../../test/live-builder';
import { describeRealFeeds, importReal } from '../../../../test/real-feeds';
import { formatDay } from '../time/days';
import { incompleteEdgeIn, incompleteEnd, incompleteStart } from './coverage';

const completeDays = (timetable) =>
  [incompleteStart(timetable), incompleteEnd(timetable)].map(({ day }) =>
    formatDay(day)
  );

/** From a Monday to a Friday. */
const WHOLE = { from: '2026-06-01', to: '2026-12-25' };
const WEEKDAYS = { ...WHOLE, weekdays: '1111100' };

test.each([
  ['end early', 30, { ...WHOLE, to: '2026-09-30' }, '06-01', '09-30'],
  ['start late', 30, { ...WHOLE, from: '2026-06-03' }, '06-03', '12-25'],
  [
    'of weekdays end early',
    30,
    { ...WEEKDAYS, to: '2026-10-02' },
    '06-01',
    '10-04',
  ],
  ['rest at weekends', 30, WEEKDAYS, '06-01', '12-25'],
  [
    'rest on holidays',
    30,
    { ...WEEKDAYS, remove: ['2026-06-01', '2026-12-24', '2026-12-25'] },
    '06-01',
    '12-25',
  ],
  [
    'pause in the summer',
    30,
    { ...WHOLE, remove: ['2026-08-01', '2026-08-02'] },
    '06-01',
    '12-25',
  ],
  [
    'are few, and end a day early',
    5,
    { ...WHOLE, to: '2026-12-24' },
    '06-01',
    '12-25',
  ],
])(
  'the complete days, where some trains %s',
  async (_, count, some, first, last) => {
    const timetable = await importFixture({
      services: { whole: WHOLE, some },
      trips: Array.from({ length: count + 10 }, (_, i) => ({
        calls: `A 10:${10 + i}, B 12:00`,
        service: i < count ? 'some' : 'whole',
      })),
    });
    expect(completeDays(timetable)).toEqual([`2026-${first}`, `2026-${last}`]);
  }
);

test('a station lacks trains until the first day’s long runs reach it', async () => {
  const timetable = await importFixture({
    services: { whole: WHOLE },
    trips: [{ calls: 'A 10:00, B 58:00', service: 'whole' }],
  });
  const sideAt = (time, id = '') =>
    incompleteEdgeIn(timetable, {
      from: epochOf(`2026-${time}-04:00`),
      station: timetable.findStation(id),
    })?.side;
  expect(sideAt('06-01T00:00', 'A')).toBeUndefined();
  expect(sideAt('06-02T09:59', 'B')).toBe('start');
  expect(sideAt('06-02T09:59')).toBe('start');
  expect(sideAt('06-02T10:01')).toBeUndefined();
  expect(sideAt('12-25T23:00')).toBeUndefined();
  expect(sideAt('12-26T02:00')).toBe('end');
});

test('nothing is missing at the start once an update has kept the long runs', async () => {
  const feed = (from) => ({
    services: { whole: { ...WHOLE, from } },
    trips: [{ calls: 'A 10:00, B 58:00', service: 'whole' }],
  });
  const older = await importFixture(feed('2026-06-01'));
  const now = epochOf('2026-06-15T08:00-04:00');
  const replaces = { now, timetableAt: () => older };
  const updated = await importFixture(feed('2026-06-15'), { replaces });
  expect(incompleteEdgeIn(updated, { from: now })).toBeNull();
});

describeRealFeeds('on the real feeds', () => {
  test.each([
    ['US', '2026-02-09', '2027-02-08'],
    ['ES', '2022-06-30', '2022-09-30'],
    ['HR', '2025-12-14', '2026-12-12'],
    ['GB', '2026-05-16', '2026-12-12'],
  ] as const)(
    '%s is complete from %s to %s',
    async (market, ...days) => {
      expect(completeDays(await importReal(market))).toEqual(days);
    },
    60_000
  );
});
