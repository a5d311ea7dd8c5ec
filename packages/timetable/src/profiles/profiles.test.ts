/** Each market's feed as its publishers spell it, on fixtures of our own. */
import { bundleFeeds, importFixture } from '../../../../test/feed-builder';
import { boardAt, planned } from '../../../../test/queries';
import { MARKETS } from '../markets/markets';
import { legsOf } from '../queries/legs';
import { findRun, trainOf } from '../queries/trains';

const EVE = '2026-05-31T18:00Z';

/** "10:00 | 22 | IC 22 | IC | 7": time, number, full name, route, platform. */
const lines = (timetable, station) =>
  boardAt(planned(timetable), station, EVE).map(({ run, local, platform }) => {
    const { number, fullName, routeName } = trainOf(timetable, run.trip);
    return [local.slice(11), number, fullName, routeName, platform ?? '-'].join(
      ' | '
    );
  });
const names = (timetable) => timetable.servedStations().map(({ name }) => name);

const inZone = (market, spec) => ({ zone: MARKETS[market].defaultTz, ...spec });
const open = (market, spec) => importFixture(inZone(market, spec), { market });
const openAll = (market, specs) =>
  importFixture(
    bundleFeeds(
      Object.fromEntries(
        Object.entries(specs).map(([id, spec]) => [id, inZone(market, spec)])
      )
    ),
    { market }
  );

const route = (short, type = 2, long = '', more = {}) => ({
  route_short_name: short,
  route_long_name: long,
  route_type: type,
  ...more,
});
const platform = (parent, code) => ({ parent, row: { platform_code: code } });
const agencies = (zone, byId) => ({
  'agency.txt': Object.entries(byId).map(([id, name]) => ({
    agency_id: id,
    agency_name: name,
    agency_timezone: zone,
  })),
});

/** Trips from `from` to Z that leave a minute apart, from 10:00. */
const leaving = (from, trips) =>
  trips.map((trip, i) => ({
    number: '',
    calls: `${from} 10:0${i}, Z 11:0${i}`,
    ...trip,
  }));

it('AT: category and number in one column, and a train cut into trips', async () => {
  const timetable = await open('AT', {
    routes: { book: route('A-1'), line: route('REX 1'), sv: route('SV', 3) },
    trips: [
      { route: 'book', number: 'RJX 765', calls: 'A 10:00, B 11:00' },
      {
        route: 'book',
        number: 'RJX 765',
        calls: 'B 11:05, G 11:30 pass, C 12:00',
      },
      { route: 'line', number: 'REX 2310', calls: 'A 10:10, C 12:30' },
      { route: 'sv', calls: 'A 10:20, C 13:00' },
    ],
  });
  expect(lines(timetable, 'A')).toEqual([
    '10:00 | 765 | RJX 765 | RJX | -',
    '10:10 | 2310 | REX 2310 | REX 1 | -',
  ]);
  const [{ run }] = boardAt(planned(timetable), 'A', EVE);
  expect(legsOf(timetable, run)).toHaveLength(2);
  expect(names(timetable)).toEqual(['A', 'B', 'C']);
});

it('AU: two states in their own zones, and Victoria’s zips within a zip', async () => {
  const victorian = (spec) => ({ zone: 'Australia/Melbourne', ...spec });
  const stops = { 'vic:rail:SSS': { km: 900 }, Z: { km: 950 } };
  const timetable = await importFixture(
    bundleFeeds({
      qld: inZone('AU', {
        stops: { 600029: platform('place_romsta', '8') },
        routes: { r: route('BRGY', 2, 'City - Gympie'), b: route('66', 3) },
        trips: leaving('600029', [
          { route: 'r', id: '1234-QR 25_26-40001-DB27' },
          { route: 'b' },
        ]),
      }),
      vic: bundleFeeds(
        {
          '1/google_transit': victorian({
            stops,
            routes: { 'aus:vic:vic-01-ABY:': route('Albury') },
            trips: [
              {
                route: 'aus:vic:vic-01-ABY:',
                id: '01-ABY--5-T3-8605',
                number: '',
                calls: 'vic:rail:SSS 09:00, Z 12:00',
              },
            ],
          }),
          '2/google_transit': victorian({
            stops: { ...stops, 22180: platform('vic:rail:SSS', '9') },
            routes: {
              'aus:vic:vic-02-PKM:': route('Pakenham', 400),
              'aus:vic:vic-02-PKM-R:': route('Replacement Bus', 400),
            },
            trips: leaving('22180', [
              { route: 'aus:vic:vic-02-PKM:', id: '02-PKM--52-T5-C080' },
              { route: 'aus:vic:vic-02-PKM-R:' },
            ]),
          }),
          '4/google_transit': new TextEncoder().encode('buses, never opened'),
        },
        6
      ),
    }),
    { market: 'AU' }
  );
  expect(lines(timetable, 'place_romsta')).toEqual([
    '10:00 | DB27 | City - Gympie DB27 | City - Gympie | 8',
  ]);
  expect(lines(timetable, 'vic:vic:rail:SSS')).toEqual([
    '09:00 | 8605 | Albury 8605 | Albury | -',
    '10:00 | C080 | Pakenham C080 | Pakenham | 9',
  ]);
  const summer = (id) =>
    boardAt(planned(timetable), id, '2026-01-14T20:00Z').at(-1).time;
  expect(summer('place_romsta') - summer('vic:vic:rail:SSS')).toBe(3600);
});

it('BE: prefixed ids, platform stops, weekdays of zero and translations', async () => {
  const station = 'gs:nmbssncb:S8814001';
  const timetable = await open('BE', {
    agency: 'NMBS/SNCB',
    stops: {
      [station]: { name: 'Bruxelles-Midi' },
      'gs:nmbssncb:8814001_12': platform(station, '12'),
    },
    services: {
      daily: {
        from: '2026-01-01',
        to: '2026-12-12',
        weekdays: '0000000',
        add: ['2026-06-01'],
      },
    },
    routes: { ic: route('IC'), trn: route('TRN'), bus: route('BUS', 3) },
    trips: leaving('gs:nmbssncb:8814001_12', [
      { route: 'ic', number: '2017' },
      { route: 'trn', number: '19801' },
      { route: 'bus', number: '11' },
    ]),
    tables: {
      'translations.txt': [
        {
          table_name: 'stops',
          field_name: 'stop_name',
          language: 'nl',
          translation: 'Brussel-Zuid',
          field_value: 'Bruxelles-Midi',
        },
      ],
    },
  });
  expect(lines(timetable, station)).toEqual([
    '10:00 | 2017 | IC 2017 | IC | 12',
    '10:01 | 19801 | NMBS/SNCB 19801 | NMBS/SNCB | 12',
  ]);
  expect(timetable.aliasesOf(timetable.findStation(station))).toEqual([
    'Brussel-Zuid',
  ]);
  expect(timetable.lastDay).toBe(timetable.firstDay);
});

it('CH: extended rail types, and platforms under a parent', async () => {
  const timetable = await open('CH', {
    stops: { '8503000:0:31': platform('Parent8503000', '31') },
    routes: {
      ic: route('IC5', 102),
      s: route('S3', 109),
      rack: route('CC', 116),
      tram: route('4', 900),
    },
    trips: leaving('8503000:0:31', [
      { route: 'ic', number: '1512' },
      { route: 's', number: '018330' },
      { route: 'rack', number: '63' },
      { route: 'tram', number: '7' },
    ]),
  });
  expect(lines(timetable, 'Parent8503000')).toEqual([
    '10:00 | 1512 | IC5 1512 | IC5 | 31',
    '10:01 | 18330 | S3 18330 | S3 | 31',
    '10:02 | 63 | CC 63 | CC | 31',
  ]);
});

it('DE: two feeds without numbers, whose ids mean different things', async () => {
  const timetable = await openAll('DE', {
    fv: {
      stops: { 1: { name: 'Berlin Hbf', km: 0 }, 2: { km: 200 } },
      routes: { 1: route('ICE 10') },
      trips: [{ route: '1', id: '1', number: '', calls: '1 10:00, 2 35:00' }],
    },
    rv: {
      stops: { 2: { name: 'S+U Berlin Hauptbahnhof', km: 0.1 }, 1: { km: 30 } },
      routes: { 1: route('RE1') },
      trips: [{ route: '1', id: '1', number: '', calls: '2 10:20, 1 10:50' }],
    },
  });
  expect(lines(timetable, '1')).toEqual([
    '10:00 |  | ICE (Linie 10) | ICE 10 | -',
    '10:20 |  | RE1 | RE1 | -',
  ]);
  expect(timetable.servedStations().map(({ id }) => id)).toEqual([
    '1',
    '2',
    'rv:1',
  ]);
});

it('ES: padded numbers, and Cercanías’ numbers inside its ids', async () => {
  const timetable = await openAll('ES', {
    'long-distance': {
      routes: { r: route('AVE') },
      trips: [{ route: 'r', number: '03181', calls: '17000 09:00, Z 12:00' }],
    },
    cercanias: {
      routes: { c: route('C4a   '), b: route('BUS'), c3: route('C3', 3) },
      trips: leaving('17000', [
        { route: 'c', id: '1089D27203C4a' },
        { route: 'b' },
        { route: 'c3' },
      ]),
    },
  });
  expect(lines(timetable, '17000')).toEqual([
    '09:00 | 3181 | AVE 3181 | AVE | -',
    '10:00 | 27203 | C4a 27203 | C4a | -',
  ]);
});

it('FI: the number at the end of the name, also of commuter trains', async () => {
  const timetable = await open('FI', {
    stops: { HKI_7: platform('HKI', '7') },
    routes: {
      ic: route('IC 22', 102, 'Helsinki - Oulu'),
      k: route('K', 109, 'Helsinki - Kerava'),
      bus: route('BUS', 714),
    },
    trips: leaving('HKI_7', [
      { route: 'ic', number: 'IC 22' },
      { route: 'k', number: 'K (HL 9391)' },
      { route: 'bus', number: 'IC 23' },
    ]),
  });
  expect(lines(timetable, 'HKI')).toEqual([
    '10:00 | 22 | IC 22 | IC | 7',
    '10:01 | 9391 | K 9391 | K | 7',
  ]);
});

it('FR: the number as headsign, the brand in the stop, and coaches', async () => {
  const at = (brand) => `StopPoint:OCE${brand}-87686006`;
  const trip = (id, brand, time, route) => ({
    id: `OCESN${id}1187_F:TER:FR:Line::1::87686006:87722025:2:1100:20261211`,
    route,
    number: '',
    row: { trip_headsign: id.slice(0, -1) },
    calls: `${encodeURI(at(brand))} ${time}, Z 12:00`,
  });
  const parent = 'StopArea:OCE87686006';
  const timetable = await open('FR', {
    stops: Object.fromEntries(
      ['TGV INOUI', 'Train TER', 'Car TER'].map((b) => [at(b), { parent }])
    ),
    routes: {
      a: route('601A', 2, 'Paris - Lyon'),
      b: route('INCONNU', 2, '-'),
    },
    trips: [
      trip('6601F', 'TGV INOUI', '10:00', 'a'),
      trip('865039F', 'Train TER', '10:01', 'b'),
      trip('41122R', 'Car TER', '10:02', 'a'),
    ],
  });
  expect(lines(timetable, parent)).toEqual([
    '10:00 | 6601 | TGV INOUI 6601 | Paris - Lyon | -',
    '10:01 | 865039 | TER 865039 | TER | -',
  ]);
});

it('GB: operator and destination, and one station of the stops with one code', async () => {
  const clapham = {
    name: 'Clapham Junction',
    km: 0,
    row: { stop_code: 'CLJ' },
  };
  const row = (uid) => ({
    trip_headsign: 'Woking',
    realtime_trip_id: `${uid}:20260601`,
  });
  const timetable = await open('GB', {
    agency: 'South Western Railway',
    stops: { '9100CLPHMJM': clapham, '9100CLPHMJW': clapham },
    routes: { Coast: route('', 2, 'London - Woking') },
    trips: [
      {
        number: '',
        row: row('U10021'),
        calls: '9100CLPHMJW 10:00 @5, Z 11:00',
      },
      {
        number: '',
        row: row('U10022'),
        calls: '9100CLPHMJM 10:01 @9, Z 11:01',
      },
    ],
  });
  const name = 'South Western Railway – Woking | South Western Railway';
  expect(lines(timetable, '9100CLPHMJW')).toEqual([
    `10:00 | U10021 | ${name} | 5`,
    `10:01 | U10022 | ${name} | 9`,
  ]);
  expect(timetable.findStation('9100CLPHMJW').code).toBe('CLJ');
});

it('IE: train codes, and buses on rail routes', async () => {
  const timetable = await open('IE', {
    zone: 'Europe/London',
    agency: 'Irish Rail',
    routes: {
      main: route('rail', 2, 'Dublin - Cork'),
      dart: route('DART', 2, 'Bray - Howth'),
    },
    trips: leaving('8220IR0132', [
      { route: 'main', number: 'A214' },
      { route: 'dart', number: 'E108' },
      { route: 'main', number: 'BUS214' },
    ]),
  });
  expect(lines(timetable, '8220IR0132')).toEqual([
    '10:00 | A214 | Irish Rail A214 | Dublin - Cork | -',
    '10:01 | E108 | DART E108 | Bray - Howth | -',
  ]);
});

it('IT: three feeds that spell one station in three ways', async () => {
  const end = { name: 'S.MARIA AV', km: 90 };
  const timetable = await openAll('IT', {
    trenitalia: {
      stops: { A: { name: 'MILANO CENTRALE' }, Z: end },
      routes: { fr: route('FR'), fl: route('FL'), bus: route('BUS') },
      trips: leaving('A', [
        { route: 'fr', number: '9511' },
        { route: 'fl' },
        { route: 'bus' },
      ]),
    },
    trenord: {
      stops: { S01700: { name: 'Milano Centrale', km: 0.4 } },
      routes: { re: route('RE4'), bus: route('TN Bus', 3) },
      trips: [
        {
          route: 're',
          id: '2420-2025-12-14-2026-12-12',
          number: '',
          calls: 'S01700 10:10, Y 11:00',
        },
        { route: 'bus', number: '1001A', calls: 'S01700 10:11, Y 11:30' },
      ],
    },
    italo: {
      stops: { MC: { name: 'Milano C.le', km: 0.15 }, X: end },
      routes: { av: route('Italo'), bus: route('ItaloBus', 3) },
      trips: [{ route: 'av', number: '9971', calls: 'MC 10:20, X 11:00' }],
    },
  });
  expect(lines(timetable, 'A')).toEqual([
    '10:00 | 9511 | FR 9511 | FR | -',
    '10:10 | 2420 | RE4 2420 | RE4 | -',
    '10:20 | 9971 | Italo 9971 | Italo | -',
  ]);
  expect(names(timetable)).toEqual(['Milano Centrale', 'S.Maria AV', 'Y']);
});

it('NL: the trains among all modes, without calendar.txt', async () => {
  const ns = { agency_id: 'IFF:NS' };
  const timetable = await open('NL', {
    stops: { 2993985: platform('stoparea:18188', '11a') },
    services: { daily: { add: ['2026-06-01'] } },
    routes: {
      ic: route('Intercity', 2, 'Utrecht <-> Gouda IC2800', ns),
      swap: route('Snelbus ipv trein', 2, '', ns),
      museum: route('1', 2, '', { agency_id: 'GVB' }),
      bus: route('12', 3, '', { agency_id: 'GVB' }),
    },
    trips: leaving('2993985', [
      { route: 'ic', number: '2835' },
      { route: 'swap' },
      { route: 'museum' },
      { route: 'bus' },
    ]),
    tables: agencies('Europe/Amsterdam', { 'IFF:NS': 'NS', GVB: 'GVB' }),
  });
  expect(lines(timetable, 'stoparea:18188')).toEqual([
    '10:00 | 2835 | Intercity 2835 | Intercity | 11a',
  ]);
});

it('NO: the operators’ files, numbers inside ids, and buses on train routes', async () => {
  const stops = { 'NSR:Quay:571': platform('NSR:StopPlace:337', '11') };
  const timetable = await openAll('NO', {
    vyg: {
      stops,
      routes: { Coast: route('RE20', 100) },
      trips: leaving('NSR:Quay:571', [
        { id: 'VYG:ServiceJourney:139_443138-R' },
        { id: 'VYG:ServiceJourney:BUS-1004_1-R' },
        { id: 'VYG:ServiceJourney:B42-A2_1-R' },
      ]),
    },
    flt: {
      stops,
      routes: { Coast: route('FLY1', 101) },
      trips: [
        {
          id: 'FLT:ServiceJourney:1-2614-3703-20260601',
          number: '',
          calls: 'NSR:Quay:571 10:10, Z 10:30',
        },
      ],
    },
  });
  expect(lines(timetable, 'NSR:StopPlace:337')).toEqual([
    '10:00 | 139 | RE20 139 | RE20 | 11',
    '10:10 | 3703 | FLY1 3703 | FLY1 | 11',
  ]);
});

it('PL: PLK’s columns, and a train’s leg by bus', async () => {
  const plk = (category, number, name = '') => ({
    plk_category_code: category,
    plk_train_number: number,
    plk_train_name: name,
  });
  const timetable = await open('PL', {
    routes: { ic: route('IC'), km: route('R8') },
    trips: [
      {
        route: 'ic',
        number: '1628/9 Mickiewicz',
        row: plk('IC', '1628/9', 'MICKIEWICZ'),
        calls: 'A 10:00 @II, Z 11:00',
      },
      {
        route: 'km',
        number: '',
        row: plk('R8', '91450'),
        calls: 'A 10:01, Z 11:01',
      },
      { route: 'km', row: plk('BUS', '91452'), calls: 'A 10:02 @BUS, Z 11:02' },
    ],
  });
  expect(lines(timetable, 'A')).toEqual([
    '10:00 | 1628 | IC 1628/9 Mickiewicz | IC | II',
    '10:01 | 91450 | R8 91450 | R8 | -',
  ]);
});

it('PT: CP’s suburban type, and Fertagus', async () => {
  const timetable = await openAll('PT', {
    cp: {
      stops: { '94_66076': { name: 'Sete Rios' } },
      routes: { Coast: route('Linha de Sintra', 109) },
      trips: leaving('94_66076', [{ number: '18401' }]),
    },
    fertagus: {
      stops: { 12: { name: 'Sete-Rios', km: 0.3 } },
      agency: 'Fertagus',
      routes: { Coast: route('1', 2, 'Lisboa - Setúbal') },
      trips: [{ number: '', calls: '12 10:10, Y 11:00' }],
    },
  });
  expect(lines(timetable, '94_66076')).toEqual([
    '10:00 | 18401 | Linha de Sintra 18401 | Linha de Sintra | -',
    '10:10 |  | Lisboa - Setúbal | Lisboa - Setúbal | -',
  ]);
});

it('SE: a route for each train, among all modes', async () => {
  const of = (id) => ({ agency_id: id });
  const timetable = await open('SE', {
    routes: {
      a: route('', 101, '421', of('74')),
      b: route('10', 102, '', of('74')),
      c: route('41', 106, '', of('275')),
      metro: route('13', 401, '', of('275')),
      bus: route('1', 700, '', of('275')),
    },
    trips: leaving('740000001', [
      { route: 'a' },
      { route: 'b' },
      { route: 'c', number: '2841' },
      { route: 'metro' },
      { route: 'bus' },
    ]),
    tables: agencies('Europe/Stockholm', { 74: 'SJ', 275: 'SL' }),
  });
  expect(lines(timetable, '740000001')).toEqual([
    '10:00 | 421 | SJ 421 | SJ | -',
    '10:01 | 10 | SJ 10 | SJ | -',
    '10:02 | 2841 | SL 2841 | SL | -',
  ]);
  expect(
    findRun(timetable, { trainId: '421', serviceDate: '2026-06-01' })
  ).toBeDefined();
});
