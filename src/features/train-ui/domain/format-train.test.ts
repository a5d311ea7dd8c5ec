import { shortName, stopsOf, trainOf } from '@train-timetable-map/timetable';

import { contrast } from '@/core/theme/contrast';
import { BASEMAP_PALETTES } from '@/features/map/basemap/palette';

import { describeRealFeeds, importReal } from '../../../../test/real-feeds';
import {
  english,
  june1,
  runOf,
  snapshotOf,
  updateFor,
} from '../../../../test/run-fixtures';
import { formatProgress, formatTime, routeColor, sectionsName } from '.';
import { formatStops } from './format-stops';

describe('route colours', () => {
  test('stand out on both maps, whatever the feed asks for', () => {
    const trains = [
      ...[...'ABCDEFGHIJKLM'].map((routeName) => ({ routeName, colour: '' })),
      ...['FFFFFF', '000000', 'FFFF00', '00FF00', '0000FF', 'FF0000'].map(
        (colour) => ({ routeName: '', colour })
      ),
    ];
    for (const color of trains.map(routeColor)) {
      for (const { land } of Object.values(BASEMAP_PALETTES)) {
        expect(contrast(color, land)).toBeGreaterThanOrEqual(3);
      }
    }
  });

  test('differ for lines numbered in a row', () => {
    const lines = [...'123456789'].map((n) => ({
      routeName: `S${n}`,
      colour: '',
    }));
    expect(new Set(lines.map(routeColor)).size).toBe(9);
  });

  describeRealFeeds('of Amtrak', () => {
    test('differ wherever two routes share a hop', async () => {
      const timetable = await importReal('US');
      const holders = new Map();
      for (let trip = 0; trip < timetable.tripCount; trip++) {
        const train = trainOf(timetable, trip);
        const run = { trip, day: timetable.firstDay };
        const stops = stopsOf({ timetable, live: null }, run);
        stops.slice(1).forEach(({ station }, i) => {
          const key = [
            station.id,
            stops[i].station.id,
            routeColor(train),
          ].join();
          expect(holders.get(key) ?? train.routeName).toBe(train.routeName);
          holders.set(key, train.routeName);
        });
      }
    });
  });
});

test.each([
  [['Empire Builder 7', 'Empire Builder 27'], 'Empire Builder 7/27'],
  [
    ['Sunset Limited 1', 'Texas Eagle 421'],
    'Sunset Limited 1 / Texas Eagle 421',
  ],
  [['IC 16 Mickiewicz', 'IC 18 Mickiewicz'], 'IC 16/18 Mickiewicz'],
  [['IC 4327', 'IC 4327'], 'IC 4327'],
  [['Shuttle', 'Shuttle'], 'Shuttle'],
])('the sections %j are called %s', (names, expected) => {
  const trains = names.map((fullName) => ({
    fullName,
    number: /\d+/.exec(fullName)?.[0] ?? '',
  }));
  expect(sectionsName(trains as never)).toBe(expected);
});

test.each([
  ['Havre, MT', 'Havre'],
  ['Chicago Union Station, IL', 'Chicago'],
  ['Boston Back Bay, MA', 'Boston Back Bay'],
  ['Toronto Union Station', 'Toronto Union Station'],
])('%s is %s for short', (name, short) => {
  expect(shortName({ name } as never)).toBe(short);
});

test.each([
  [59, '10:00', 'On time'],
  [-20, '10:00', 'On time'],
  [119, '10:01', '+1 min'],
  [-120, '09:58', '−2 min'],
  [null, '10:00', undefined],
])('a delay of %s s shows as %s, %s', async (delaySec, clock, status) => {
  const { timetable } = await snapshotOf({
    trips: [{ calls: 'A 10:00, B 11:00' }],
  });
  const station = timetable.findStation('A')!;
  const texts = formatTime(english, {
    station,
    time: june1('10:00'),
    delaySec,
  });
  expect([texts.clock, texts.status?.text]).toEqual([clock, status]);
});

describe('the timeline', () => {
  const feed = {
    trips: [
      {
        number: '7',
        calls:
          'A 22:00, B 22:30-22:32 noDropOff, C 23:50-24:15 @2, D 26:00-26:02 noPickup, E 50:00',
      },
    ],
    stops: { D: { tz: 'America/Chicago' }, E: { tz: 'America/Chicago' } },
  };

  test('has long stops, rides, day marks, zones and boarding rules', async () => {
    const { stops } = runOf(await snapshotOf(feed), '7');
    expect(formatStops(english, stops)).toMatchObject([
      { time: { clock: '22:00', dayMark: '' }, notes: [], ride: '32 min' },
      { time: { clock: '22:32' }, arrival: null, notes: ['Pick-up only'] },
      {
        arrival: { clock: '23:50', dayMark: '' },
        time: { clock: '00:15', dayMark: '+1' },
        notes: ['Platform 2', 'Stops for 25 min'],
        newDay: null,
        board: { kind: 'departures', at: june1('23:50') + 25 * 60 },
        ride: '1 h 45 min',
        clockShift: 'Clocks go back 1 h to CT',
        spoken:
          'C, arrives 23:50, departs 00:15 on Tuesday, Platform 2, Clocks go back 1 h to CT',
      },
      {
        time: { clock: '01:00' },
        notes: ['Drop-off only'],
        board: { kind: 'arrivals' },
        newDay: 'Tue, Jun 2',
      },
      { time: { clock: '01:00', dayMark: '+2' }, notes: [], ride: null },
    ]);
  });

  test('of a part of the way ends with an arrival', async () => {
    const { stops } = runOf(await snapshotOf(feed), '7');
    expect(
      formatStops(english, stops.slice(1, 3)).map((s) => s.spoken)
    ).toEqual(['B, departs 22:32', 'C, arrives 23:50, Platform 2']);
  });

  test('shows both times at the current stop, however short', async () => {
    const snapshot = await snapshotOf({
      trips: [{ calls: 'A 10:00, B 10:10-10:12, C 10:20-10:22, D 10:30' }],
    });
    const { stops } = runOf(snapshot, '101');
    expect(
      formatStops(english, stops, undefined, 1).map((it) => it.arrival?.clock)
    ).toEqual([undefined, '10:10', undefined, undefined]);
  });

  test('shows each stop’s own live state, and nothing where there is none', async () => {
    const snapshot = await snapshotOf(
      { trips: [{ calls: 'A 10:00, B 10:10, C 10:20, D 10:30, E 10:40' }] },
      [updateFor('t1', { B: 300, C: 'SKIPPED', E: 'NO_DATA' })]
    );
    const texts = formatStops(english, runOf(snapshot, '101').stops);
    expect(texts.map(({ time }) => time.status?.text)).toEqual([
      undefined,
      '+5 min',
      'Does not stop',
      '+5 min',
      undefined,
    ]);
    expect(texts.map(({ ride }) => ride)).toEqual([
      '15 min',
      '20 min',
      null,
      '5 min',
      null,
    ]);
  });
});

describe('progress', () => {
  const feed = { trips: [{ calls: 'A 10:00, B 10:20-10:25, C 11:00' }] };
  const lines = (snapshot) =>
    ['09:00', '10:10', '10:23', '11:30'].map((time) =>
      formatProgress(english, snapshot, runOf(snapshot, '101'), june1(time))
    );

  test('is only ever "scheduled" without live data', async () => {
    expect(lines(await snapshotOf(feed))).toEqual([
      'Scheduled to leave A',
      'Scheduled between A and B',
      'Scheduled at B',
      'Scheduled to have reached C',
    ]);
  });

  test('is stated plainly with it', async () => {
    expect(lines(await snapshotOf(feed, [updateFor('t1', { A: 60 })]))).toEqual(
      ['Expected to leave A', 'Between A and B', 'At B', 'Arrived at C']
    );
    const cancelled = await snapshotOf(feed, [updateFor('t1', 'CANCELED')]);
    expect(new Set(lines(cancelled))).toEqual(
      new Set(['This train is cancelled'])
    );
  });
});
