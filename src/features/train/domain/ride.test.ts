import { formatDay, namedRun } from '@train-timetable-map/timetable';

import { createLocale } from '@/core/i18n/locale';
import { findRideStops } from '@/features/train-ui/domain';
import { formatStops } from '@/features/train-ui/domain/format-stops';

import { importFixture } from '../../../../test/feed-builder';
import { calendarFileOf } from './calendar-file';
import { rideOn, withRideStop } from './choose-stops';
import { adjacentRide, datedRide } from './dated-ride';
import { calendarEventOf, formatSharedRide } from './share-ride';

const locale = createLocale('en', false);
const epoch = (time) => Date.parse(`2026-06-${time}-04:00`) / 1000;
const SECOND_B = { stationId: 'B', time: epoch('02T01:00') };
const LINK = { market: 'US', url: 'app://train?id=1' };
let snapshot, run;

beforeAll(async () => {
  const timetable = await importFixture({
    stops: { D: { name: 'Dale; East, Low' } },
    trips: [
      {
        number: '1',
        calls: 'A 22:00, B 23:00, C 24:00 request, B 25:00, D 26:00',
      },
      { number: '2', calls: 'A 22:00, B 23:00, C 24:00, E 25:00' },
    ],
  });
  snapshot = { timetable, live: null };
  run = namedRun(snapshot, { trainId: '1', serviceDate: '2026-06-01' });
});

test('a run is dated by my stop, and the next run keeps the same call', () => {
  const ends = { boarding: SECOND_B };
  expect(formatDay(datedRide(snapshot.timetable, run, ends).day)).toBe(
    '2026-06-02'
  );
  expect(adjacentRide(snapshot, run, ends, 1).ride).toEqual({
    trainId: '1',
    serviceDate: '2026-06-02',
    boarding: { stationId: 'B', time: epoch('03T01:00') },
  });
});

test('a coupled section keeps the stops that it shares', () => {
  const section = namedRun(snapshot, { ...run, trainId: '2' });
  const ride = rideOn(section, {
    boarding: { stationId: 'A' },
    alighting: { stationId: 'D' },
  });
  expect([ride.boarding.stationId, ride.alighting]).toEqual(['A', undefined]);
});

test('getting on after the stop to get off drops that stop', () => {
  const [, b, c] = run.stops;
  expect(withRideStop(run, { alighting: b }, 'boarding', c)).toEqual({
    boarding: c,
  });
});

test('the stop list marks a request stop', () => {
  expect(formatStops(locale, run.stops).map(({ notes }) => notes)).toEqual([
    [],
    [],
    ['Request stop'],
    [],
    [],
  ]);
});

test('shared text gives dates and zones', () => {
  expect(
    formatSharedRide(
      locale,
      run,
      findRideStops(run, { boarding: SECOND_B })
    ).split('\n')
  ).toEqual([
    'Coast 1',
    'Leaves B Tue, Jun 2, 01:00 ET',
    'Arrives at Dale; East, Low Tue, Jun 2, 02:00 ET',
  ]);
});

const calendarLines = (ends) =>
  calendarFileOf(
    calendarEventOf(locale, run, findRideStops(run, ends), LINK),
    0
  ).split('\r\n');

test('a ride’s event is in UTC, and a feed’s text stays text', () => {
  expect(calendarLines({ boarding: SECOND_B })).toEqual(
    expect.arrayContaining([
      'DTSTART:20260602T050000Z',
      'DTEND:20260602T060000Z',
      'SUMMARY:Coast 1: B to Dale\\; East\\, Low',
      'URL:app://train?id=1',
    ])
  );
});

test('meeting a train is an event at its arrival', () => {
  const lines = calendarLines({ alighting: { stationId: 'C' } });
  expect(
    lines.filter((line) => /^(DTSTART|DTEND|LOCATION)/.test(line))
  ).toEqual(['LOCATION:C', 'DTSTART:20260602T040000Z']);
});
