import { importFixture } from '../../../../../test/feed-builder';
import { mirrorFixture } from '../../../../../test/mirror-fixture';
import { boardAt, planned } from '../../../../../test/queries';
import {
  describeRealFeeds,
  importReal,
  readReal,
} from '../../../../../test/real-feeds';

const PACIFIC = 'America/Los_Angeles';
const open = (spec) => importFixture(spec, { market: 'US' });

/** When the run of 2026-02-11 leaves, on the station's clock. */
const leaves = (timetable, id, number) =>
  boardAt(planned(timetable), id, '2026-02-10T12:00Z', { hours: 96 }).find(
    (row) => row.number === number && row.serviceDate === '2026-02-11'
  ).local;

it('keeps only Amtrak’s own trains', async () => {
  const agency = (id) => ({
    agency_id: id,
    agency_name: id,
    agency_timezone: 'America/New_York',
  });
  const routes = {
    Acela: { agency_id: 'Amtrak' },
    'Amtrak Thruway Connecting Service': { agency_id: 'Amtrak' },
    Shuttle: { agency_id: 'Amtrak', route_type: 3 },
    'Commuter Rail': { agency_id: 'MARC' },
    'Maple Leaf': { agency_id: 'Via Rail Canada' },
  };
  const timetable = await open({
    routes,
    trips: Object.keys(routes).map((route) => ({
      route,
      calls: 'A 10:00, B 11:00',
    })),
    tables: { 'agency.txt': ['Amtrak', 'MARC', 'Via Rail Canada'].map(agency) },
  });
  expect(boardAt(planned(timetable), 'A', '2026-06-01T04:00Z')).toMatchObject([
    { number: '101' },
  ]);
});

it('gives two stations of one name and state different labels', async () => {
  const stop = (lon) => ({ name: 'Elm Amtrak Station', lat: 38.5, lon });
  const timetable = await open({
    stops: { ELA: stop(-99), ELB: stop(-98) },
    trips: [{ calls: 'ELA 10:00, ELB 11:00' }],
  });
  expect(timetable.servedStations().map(({ name }) => name)).toEqual([
    'Elm, KS (ELA)',
    'Elm, KS (ELB)',
  ]);
});

describe('Arizona', () => {
  const chief = (tz, calls) =>
    open({
      stops: {
        ABQ: { lat: 35.08, lon: -106.65, tz: 'America/Denver' },
        FLG: { lat: 35.2, lon: -111.65, tz },
        KNG: { lat: 35.19, lon: -114.05, tz },
        NDL: { lat: 34.84, lon: -114.61, tz: PACIFIC },
      },
      services: { daily: { from: '2026-02-01', to: '2026-02-28' } },
      trips: [{ number: '3', calls: `ABQ 42:00, ${calls}, NDL 51:14` }],
    });
  const SOUND = 'FLG 47:15, KNG 50:09';

  it('gets its own zone, which differs from Denver’s in summer', async () => {
    const timetable = await chief('America/Denver', SOUND);
    expect(timetable.findStation('FLG').tz).toBe('America/Phoenix');
    expect(timetable.findStation('ABQ').tz).toBe('America/Denver');
    expect(timetable.report.corrections).toEqual(['arizonaZone']);
  });

  it('loses an hour where the hop out of it is impossibly fast', async () => {
    const timetable = await chief('America/Phoenix', 'FLG 48:15, KNG 51:09');
    expect(leaves(timetable, 'FLG', '3')).toBe('2026-02-12T21:15');
    expect(leaves(timetable, 'ABQ', '3')).toBe('2026-02-12T16:00');
    expect(timetable.report.corrections).toEqual(['arizonaHour']);
  });

  it('is left alone in a mended feed', async () => {
    const timetable = await chief('America/Phoenix', SOUND);
    expect(leaves(timetable, 'FLG', '3')).toBe('2026-02-12T21:15');
    expect(timetable.report.corrections).toEqual([]);
  });
});

describe('the Gulf Coast', () => {
  const EASTERN = 'America/New_York';
  const CENTRAL = 'America/Chicago';
  const EARLY = [
    'MOE 6:30, BAS 8:42, NOL 11:13',
    'NOL 8:35, BAS 8:59, MOE 11:18',
    'MOE 12:00, BAS 14:12',
  ];
  const SOUND = [
    'MOE 7:30, BAS 9:42, NOL 11:13',
    'NOL 8:35, BAS 9:59, MOE 12:18',
    'MOE 13:00, BAS 15:12',
  ];
  const gulf = (tz, trips) => ({
    stops: {
      NOL: { lat: 29.946, lon: -90.078, tz: CENTRAL },
      BAS: { lat: 30.309, lon: -89.334, tz },
      MOE: { lat: 30.69, lon: -88.038, tz },
    },
    trips: trips.map((calls, i) => ({ number: String(23 + i), calls })),
  });
  const expectRightTimes = (timetable) => {
    expect(
      boardAt(planned(timetable), 'BAS', '2026-02-11T08:15-06:00', { hours: 1 })
    ).toMatchObject([
      { number: '23', local: '2026-02-11T08:42' },
      { number: '24', local: '2026-02-11T08:59' },
    ]);
    expect(leaves(timetable, 'MOE', '23')).toBe('2026-02-11T06:30');
    expect(leaves(timetable, 'NOL', '24')).toBe('2026-02-11T07:35');
  };

  it.each([
    [['gulfZone', 'gulfHour'], EASTERN, EARLY],
    [['gulfHour'], CENTRAL, EARLY],
    [['gulfZone'], EASTERN, SOUND],
    [[], CENTRAL, SOUND],
  ])(
    'gets %j where those faults show, once',
    async (corrections, tz, trips) => {
      const feed = gulf(tz, trips);
      for (const file of [feed, await mirrorFixture(feed, { market: 'US' })]) {
        const timetable = await open(file);
        expectRightTimes(timetable);
        expect(leaves(timetable, 'MOE', '25')).toBe('2026-02-11T12:00');
        expect(timetable.report.corrections).toEqual(corrections);
      }
    }
  );

  it('is corrected in a mirror that was written with the fault', async () => {
    expectRightTimes(await open(await mirrorFixture(gulf(EASTERN, EARLY))));
  });

  describeRealFeeds('in the real feed', () => {
    it('is corrected', async () => expectRightTimes(await importReal('US')));
  });
});

describe('a western train that leaves after midnight Eastern', () => {
  const west = (weekdays, sunset, surfliner) =>
    open({
      stops: { LAX: { tz: PACIFIC }, ONA: { tz: PACIFIC } },
      services: { sunset: { from: '2026-02-01', to: '2026-06-30', weekdays } },
      trips: [
        { number: '2', service: 'sunset', calls: sunset },
        { number: '595', calls: surfliner },
        { number: '14', calls: 'LAX 12:51, ONA 13:40' },
      ],
    });
  const LITERAL = ['LAX 1:00, ONA 1:54', 'LAX 0:10, ONA 1:00'];

  it('moves a day on, where the Sunset Limited shows the fault', async () => {
    const timetable = await west('0010101', ...LITERAL);
    expect(leaves(timetable, 'LAX', '2')).toBe('2026-02-11T22:00');
    expect(leaves(timetable, 'LAX', '595')).toBe('2026-02-11T21:10');
    expect(leaves(timetable, 'LAX', '14')).toBe('2026-02-11T09:51');
    expect(timetable.report.corrections).toEqual(['serviceDay']);
  });

  it.each([
    ['its times', '0010101', 'LAX 25:00, ONA 25:54', 'LAX 24:10, ONA 25:00'],
    ['its days', '1001010', ...LITERAL],
  ])('stays in a feed that has mended %s', async (_, ...feed) => {
    const timetable = await west(...feed);
    expect(
      boardAt(planned(timetable), 'LAX', '2026-02-09T08:00Z', { hours: 168 })
        .filter(({ number }) => number === '2')
        .map(({ local }) => local)
    ).toEqual(['2026-02-11T22:00', '2026-02-13T22:00', '2026-02-15T22:00']);
    expect(timetable.report.corrections).not.toContain('serviceDay');
  });
});

describeRealFeeds('real feeds', () => {
  it('corrects the 2026 edition', async () => {
    const timetable = await importReal('US');
    expect(leaves(timetable, 'FLG', '3')).toBe('2026-02-12T21:15');
    expect(leaves(timetable, 'LAX', '2')).toBe('2026-02-11T22:00');
  });

  it('corrects only the clock changes of the 2023 edition', async () => {
    const timetable = await open(readReal('other/amtrak-2023.zip'));
    expect(timetable.report.corrections).toEqual(['clockChange']);
    expect(
      boardAt(planned(timetable), 'LAX', '2023-05-10T07:00Z').find(
        ({ number }) => number === '2'
      ).local
    ).toBe('2023-05-10T22:00');
  });
});
