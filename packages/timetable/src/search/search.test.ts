import { importFixture } from '../../../../test/feed-builder';
import { epochOf } from '../../../../test/live-builder';
import { planned } from '../../../../test/queries';
import { describeRealFeeds, importReal } from '../../../../test/real-feeds';
import type { Timetable } from '../format/timetable';
import { trainRunOf } from '../queries/train-run';
import { currentOrNextRun } from '../queries/trains';
import { searchStations } from './stations';
import { searchTrains } from './trains';

const stations = (timetable: Timetable, text: string) =>
  searchStations(timetable, text).map(({ name }) => name);

function runs(
  timetable: Timetable,
  by: 'number' | 'route',
  text: string,
  at = '2026-06-01T12:00Z'
) {
  const snapshot = planned(timetable);
  return searchTrains(timetable, { by, text }).map((trips) =>
    trainRunOf(snapshot, currentOrNextRun(snapshot, trips, epochOf(at))!)
  );
}

const names = (...query: Parameters<typeof runs>) =>
  runs(...query).map(({ train }) => train.fullName);

describe('stations', () => {
  const NAMES = [
    'Łódź Fabryczna',
    'Bodø',
    'Gießen',
    'Đakovo',
    'München Hbf',
    'St. Louis',
    'Saint-Malo',
    'Koeln West',
    "King's Lynn",
    '__proto__',
    'Αθήνα',
  ];
  let timetable: Timetable;
  beforeAll(async () => {
    timetable = await importFixture({
      stops: Object.fromEntries(NAMES.map((name, i) => [`s${i}`, { name }])),
      trips: [{ calls: NAMES.map((_, i) => `s${i} ${10 + i}:00`).join(', ') }],
    });
  });

  test.each([
    ['lodz', 'Łódź Fabryczna'],
    ['ŁÓDŹ', 'Łódź Fabryczna'],
    ['fabr lod', 'Łódź Fabryczna'],
    ['bodo', 'Bodø'],
    ['giessen', 'Gießen'],
    ['dakovo', 'Đakovo'],
    ['munchen', 'München Hbf'],
    ['muenchen', 'München Hbf'],
    ['münchen hauptbahnhof', 'München Hbf'],
    ['köln', 'Koeln West'],
    ['saint louis', 'St. Louis'],
    ['st louis', 'St. Louis'],
    ['st malo', 'Saint-Malo'],
    ['kings', "King's Lynn"],
    ['__proto__', '__proto__'],
    ['αθηνα', 'Αθήνα'],
  ])('"%s" finds %s', (text, name) => {
    expect(stations(timetable, text)).toEqual([name]);
  });

  test.each(['', 'b', '   ', '.*', '((', 'odz', 'constructor'])(
    '"%s" finds nothing',
    (text) => expect(stations(timetable, text)).toEqual([])
  );

  test('an exact code comes first, then the busier; platforms are one hit', async () => {
    const coded = await importFixture({
      stops: {
        quiet: { name: 'Newbury' },
        P: { name: 'Newport' },
        P1: { name: 'Newport 1', parent: 'P' },
        P2: { name: 'Newport 2', parent: 'P' },
        coded: { name: 'Elsewhere', row: { stop_code: 'NEW' } },
        passed: { name: 'New Junction' },
      },
      trips: [
        { calls: 'quiet 9:00, passed 9:10 pass, P1 9:20, coded 9:40' },
        { calls: 'P2 10:00, X 11:00' },
      ],
    });
    expect(stations(coded, 'new')).toEqual(['Elsewhere', 'Newport', 'Newbury']);
    expect(searchStations(coded, 'new', 2)).toHaveLength(2);
  });
});

describe('trains', () => {
  let timetable: Timetable;
  beforeAll(async () => {
    timetable = await importFixture({
      stops: { A: { name: 'Alder' }, C: { name: 'Cedar' } },
      services: {
        summer: { from: '2026-05-01', to: '2026-09-30' },
        winter: { from: '2026-10-01', to: '2027-04-30' },
      },
      trips: [
        { number: '486', route: 'Valley', calls: 'A 7:00, B 8:00' },
        { number: '48', service: 'summer', calls: 'A 7:10, B 9:00' },
        { number: '48', service: 'winter', calls: 'A 7:30, B 9:30' },
        { number: '11', calls: 'B 12:00, A 13:00' },
        { number: '1', calls: 'B 14:00, A 15:00' },
        { number: '123', route: 'IC', calls: 'A 16:00, B 17:00' },
        { number: '70', route: 'Cut', calls: 'A 10:00, B 11:00' },
        { number: '70', route: 'Cut', calls: 'B 11:05, C 12:00' },
        { number: '90', route: 'North', calls: 'A 18:00, B 19:00' },
        { number: '90', route: 'South', calls: 'X 18:00, Y 19:00' },
        { number: '', route: 'RE 5', calls: 'X 6:00, Y 7:00' },
        { number: '', route: 'RE 5', calls: 'X 9:00, Y 10:00' },
        { number: '', route: 'RE 5', calls: 'Y 9:00, X 10:00' },
      ],
      tables: {
        'transfers.txt': [
          { from_trip_id: 't7', to_trip_id: 't8', transfer_type: 4 },
        ],
      },
    });
  });

  test('an exact number comes first, once for all its seasons', () => {
    expect(names(timetable, 'number', '48')).toEqual([
      'Coast 48',
      'Valley 486',
    ]);
  });

  test('check 12: one character finds nothing', () => {
    expect(names(timetable, 'number', '1')).toEqual([]);
  });

  test.each(['01', '#1', '1 '])('"%s" finds train 1 first', (text) => {
    expect(names(timetable, 'number', text)[0]).toBe('Coast 1');
  });

  test('"ic123" finds IC 123', () => {
    expect(names(timetable, 'number', 'ic123')).toEqual(['IC 123']);
  });

  test('a hit opens the current run, or else the next', () => {
    const dateAt = (at: string) =>
      runs(timetable, 'number', '48', at)[0]!.serviceDate;
    expect(dateAt('2026-09-30T08:59-04:00')).toBe('2026-09-30');
    expect(dateAt('2026-09-30T09:00-04:00')).toBe('2026-10-01');
  });

  test('the legs of a cut train are one hit, found by its two ends', () => {
    expect(names(timetable, 'number', '70')).toEqual(['Cut 70']);
    expect(names(timetable, 'route', 'alder cedar')).toEqual(['Cut 70']);
  });

  test('a namesake on another route is another hit', () => {
    expect(names(timetable, 'number', '90').sort()).toEqual([
      'North 90',
      'South 90',
    ]);
    expect(names(timetable, 'route', 'south')).toEqual(['South 90']);
  });

  test('a route gives its trains in counting order', () => {
    expect(names(timetable, 'route', 'coa')).toEqual([
      'Coast 1',
      'Coast 11',
      'Coast 48',
    ]);
  });

  test.each(['number', 'route'] as const)(
    'trains without a number are found by %s, once for each direction',
    (by) => expect(names(timetable, by, 're5')).toEqual(['RE 5', 'RE 5'])
  );
});

describeRealFeeds('on published feeds', () => {
  test('Amtrak', async () => {
    const timetable = await importReal('US');
    const ids = (text: string) =>
      searchStations(timetable, text).map(({ id }) => id);
    expect(ids('new york')[0]).toBe('NYP');
    expect(ids('boston')).toEqual(['BOS', 'BBY', 'BON']);
    expect(ids('portland')).toEqual(['PDX', 'POR']);
    expect(ids('por')[0]).toBe('POR');
    expect(ids('saint louis')[0]).toBe('STL');
    expect(names(timetable, 'number', '#5')[0]).toBe('California Zephyr 5');
    expect(
      runs(timetable, 'route', 'lake shore').map(({ train }) => train.number)
    ).toEqual(['48', '49', '448', '449']);
  });

  test('Belgium by its translations, and Portugal', async () => {
    expect(stations(await importReal('BE'), 'luik')[0]).toMatch(/Guillemins/);
    expect(stations(await importReal('PT'), 'campanhã')[0]).toMatch(/Porto/);
  });
});
