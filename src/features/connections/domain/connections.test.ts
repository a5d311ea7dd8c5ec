import { changeOf, findConnection } from '@train-timetable-map/timetable';

import { createLocale } from '@/core/i18n/locale';

import {
  feed,
  first,
  trains,
  withLive,
} from '../../../../test/connection-fixtures';
import { formatConnection } from '.';
import { formatDisruption } from './format-connection';

const locale = createLocale('en', false);

test('a change on the night that the clocks go back counts real minutes', async () => {
  // 01:55 summer time, then 01:05 winter time.
  const snapshot = await feed(['A 25:00, B 25:55', 'B 26:05, C 27:00'], {
    services: { once: { add: ['2026-10-31'] } },
  });
  const found = first(snapshot, 'AC', '2026-11-01T00:00-04:00');
  expect(changeOf(found)!.waitSec).toBe(600);
  expect(formatConnection(locale, snapshot, found)).toMatchObject({
    departure: { clock: '01:00', pass: 'Before the clock change' },
    arrival: { clock: '02:00' },
    summary: '2 h · 1 change',
  });
});

test('times are each station’s own, with a day mark', async () => {
  const snapshot = await feed(['A 22:00, B 52:00'], {
    stops: { B: { tz: 'America/Denver' } },
  });
  expect(
    formatConnection(locale, snapshot, first(snapshot, 'AB'))
  ).toMatchObject({
    departure: { clock: '22:00', dayMark: '' },
    arrival: { clock: '02:00', dayMark: '+2' },
    summary: '30 h · Direct',
  });
});

describe('with live data', () => {
  const CALLS = [
    'A 9:00, B 10:00, E 10:30',
    'B 10:15, C 11:00',
    'B 12:00, C 13:00',
  ];

  test('a delay that spoils a change moves it to the next train', async () => {
    const snapshot = await feed(CALLS);
    const late = withLive(snapshot, 't1', { delay: 360 });
    expect(trains(late, 'AC', '2026-06-01T09:05-04:00')).toEqual(['101+103']);
    const opened = findConnection(late, first(snapshot, 'AC').id)!;
    expect(formatDisruption(locale, late, opened)).toMatch(/less than 10 min/);
    expect(formatConnection(locale, late, opened).departure).toMatchObject({
      clock: '09:06',
      planned: '09:00',
    });
  });

  test('a cancelled run and a skipped stop are in no connection', async () => {
    const snapshot = await feed(CALLS);
    const cancelled = withLive(
      snapshot,
      't2',
      {},
      { scheduleRelationship: 'CANCELED' }
    );
    expect(trains(cancelled, 'AC')).toEqual(['101+103']);
    const opened = findConnection(cancelled, first(snapshot, 'AC').id)!;
    expect(formatDisruption(locale, cancelled, opened)).toMatch(/cancelled/);
    const skipping = withLive(snapshot, 't1', {
      stopTimeUpdate: [{ stopSequence: 2, scheduleRelationship: 'SKIPPED' }],
    });
    expect(trains(skipping, 'AC')).toEqual([]);
  });
});
