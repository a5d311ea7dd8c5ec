import { strToU8, zipSync } from 'fflate';
import Papa from 'papaparse';

import {
  atKm,
  feedTables,
  fixtureRequest,
  importFixture,
  packFixture,
  toCsv,
  zipTables,
} from '../../../../test/feed-builder';
import { importTimetable } from '../import/import-timetable';

/** Every table that is read, with ids that look like numbers. */
const TABLES = feedTables({
  stops: {
    '010': { name: 'Zürich, HB', parent: '090' },
    '020': { name: 'Zug' },
    '030': { name: 'Olten' },
  },
  routes: { '05': { agency_id: '08', route_long_name: 'Föhn' } },
  shapes: { '06': [atKm(0), atKm(5, 1), atKm(10), atKm(20)] },
  services: {
    '01': {
      from: '2026-06-01',
      to: '2026-06-30',
      weekdays: '1111100',
      remove: ['2026-06-04'],
    },
  },
  trips: [
    {
      id: '011',
      shape: '06',
      calls: '010 00:05, 020 12:10 noPickup, 030 13:30',
    },
    { id: '012', calls: '030 13:40, 040 24:05, 050 50:00' },
    { id: '013', calls: '020 06:00, 030 06:30' },
  ].map((trip) => ({ ...trip, route: '05', service: '01' })),
  tables: {
    'agency.txt': ['08', '09'].map((id) => ({
      agency_id: id,
      agency_name: `Südost ${id}`,
      agency_timezone: 'Europe/Zurich',
    })),
    'frequencies.txt': [
      {
        trip_id: '013',
        start_time: '23:00:00',
        end_time: '25:00:00',
        headway_secs: 3600,
      },
    ],
    'transfers.txt': [
      { from_trip_id: '011', to_trip_id: '012', transfer_type: 4 },
    ],
    'translations.txt': [
      { field_name: 'stop_name', record_id: '020', translation: 'Zoug é' },
    ],
    'stop_time_overrides.txt': [
      { trip_id: '011', stop_sequence: 1, service_id: '01', stop_id: '010' },
    ],
  },
});

const eachValue = (object, change) =>
  Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, change(value, key)])
  );
const withCells = (rows, columns, change) =>
  rows.map((row) =>
    eachValue(row, (value = '', column) =>
      value !== '' && columns.test(column) ? change(`${value}`) : value
    )
  );
const cells = (columns, change) => (rows) => withCells(rows, columns, change);
const delimited = (delimiter) => (rows) =>
  Papa.unparse(Papa.parse(toCsv(rows), { delimiter: ',' }).data, { delimiter });
const times = (write) =>
  cells(/_time$/, (time) => {
    const hour = parseInt(time);
    return write(Math.floor(hour / 24), hour % 24, time.slice(-6)) || time;
  });
const amPm = (hour, rest) =>
  `${hour % 12 || 12}${rest} ${hour < 12 ? 'AM' : 'PM'}`;
const dates = (form) =>
  cells(/date$/, (date) => date.replace(/(....)(..)(..)/, form));

const withTable = (name, table) => zipTables({ ...TABLES, [name]: table });
const withColumn = (name, column, change) =>
  withTable(name, withCells(TABLES[name], new RegExp(`^${column}$`), change));
const feedErrorOf = async (feed) =>
  (await importTimetable(fixtureRequest(feed))).error?.detail;

describe('tables as spreadsheets save them', () => {
  it.each([
    ['semicolons', delimited(';')],
    ['tabs', delimited('\t')],
    ['a sep= line', (rows) => `sep=;\r\n${delimited(';')(rows)}`],
    ['title lines', (rows) => `"Export, 2026\n,,\nDraft\n${toCsv(rows)}`],
    ['old Mac line ends', (rows) => toCsv(rows).replaceAll('\n', '\r')],
    ['TRUE and FALSE', cells(/day$|_type$/, (n) => ['FALSE', 'TRUE'][n] ?? n)],
    [
      'whole numbers as 2,0',
      cells(/day$|_type$|_sequence$|_secs$/, (n) => `${n},0`),
    ],
    ['decimal commas', cells(/_(lat|lon)$/, (n) => n.replace('.', ','))],
    ['train numbers as 101,0', cells(/^trip_short_name$/, (n) => `${n},0`)],
    [
      'train numbers as 1.01E+02',
      cells(/^trip_short_name$/, (n) => `${n / 100}E+02`),
    ],
    ['ISO dates', dates('$1-$2-$3')],
    ['dates at midnight', dates('$1-$2-$3 00:00:00')],
    ['dates as instants', dates('$1-$2-$3T00:00:00.000Z')],
    ['AM and PM', times((day, hour, rest) => !day && amPm(hour, rest))],
    [
      'times in 1900',
      times((day, hour, rest) => day && `1900-01-0${day} ${hour}${rest}`),
    ],
    [
      'American times in 1900',
      times((day, hour, rest) => day && `1/${day}/1900 ${amPm(hour, rest)}`),
    ],
    [
      'German times in 1900',
      times((day, hour, rest) => day && `0${day}.01.1900 ${hour}${rest}`),
    ],
    ['durations', times((day, hour, rest) => `${day} days ${hour}${rest}`)],
  ])('give the clean timetable with %s', async (_, save) => {
    expect(await packFixture(zipTables(eachValue(TABLES, save)))).toEqual(
      await packFixture(zipTables(TABLES))
    );
  });

  it.each(Object.keys(TABLES))('may have %s end in .csv', async (name) => {
    const { [name]: table, ...others } = TABLES;
    const renamed = { ...others, [name.replace('.txt', '.csv')]: table };
    expect(await packFixture(zipTables(renamed))).toEqual(
      await packFixture(zipTables(TABLES))
    );
  });

  it('are refused if the exceptions are a workbook', async () => {
    const { 'calendar_dates.txt': table, ...others } = TABLES;
    expect(
      await feedErrorOf(zipTables({ ...others, 'calendar_dates.xlsx': table }))
    ).toMatch('only calendar_dates.xlsx');
  });
});

describe('ambiguous values refuse the feed', () => {
  describe.each([
    ['as 1.0', (id) => `${+id}.0`],
    ['as 1E+00', (id) => (+id).toExponential().replace('e+', 'E+0')],
    ['without their zeros', (id) => `${+id}`],
  ])('ids saved %s', (_, save) => {
    it.each([
      ['routes.txt', 'agency_id'],
      ['trips.txt', 'route_id'],
      ['trips.txt', 'service_id'],
      ['trips.txt', 'trip_id'],
      ['trips.txt', 'shape_id'],
      ['calendar.txt', 'service_id'],
      ['calendar_dates.txt', 'service_id'],
      ['stop_times.txt', 'trip_id'],
      ['stop_times.txt', 'stop_id'],
      ['stops.txt', 'stop_id'],
      ['stops.txt', 'parent_station'],
      ['shapes.txt', 'shape_id'],
      ['frequencies.txt', 'trip_id'],
      ['transfers.txt', 'from_trip_id'],
      ['transfers.txt', 'to_trip_id'],
      ['translations.txt', 'record_id'],
      ['stop_time_overrides.txt', 'trip_id'],
      ['stop_time_overrides.txt', 'service_id'],
      ['stop_time_overrides.txt', 'stop_id'],
    ])('in %s %s', async (table, column) => {
      const detail = await feedErrorOf(withColumn(table, column, save));
      expect(detail).toContain(table);
      expect(detail).toMatch(new RegExp(`${column} ".+" .* ids as text`));
    });
  });

  it('long ids that were rounded', async () => {
    const tables = feedTables({
      trips: ['123456789012', '123456789013'].map((id) => ({
        id,
        calls: 'A 10:00, B 11:00',
      })),
    });
    const round = cells(/^trip_id$/, () => '1.23457E+11');
    expect(await feedErrorOf(zipTables(eachValue(tables, round)))).toMatch(
      'trip_id "1.23457E+11" is repeated'
    );
    tables['stop_times.txt'] = round(tables['stop_times.txt']);
    expect(await feedErrorOf(zipTables(tables))).toMatch(
      'trip_id "1.23457E+11" does not match'
    );
  });

  it.each([
    ['calendar_dates.txt', 'date', '04-06-2026'],
    ['calendar_dates.txt', 'date', '46177'],
    ['calendar.txt', 'end_date', '6/30/26'],
    ['calendar.txt', 'monday', 'WAHR'],
    ['stop_times.txt', 'arrival_time', '0.3368'],
    ['stop_times.txt', 'departure_time', '1900-01-01 08:05:00'],
    ['stop_times.txt', 'departure_time', '1899-12-31 00:05:00'],
    ['stop_times.txt', 'pickup_type', 'FAUX'],
    ['stops.txt', 'stop_lat', '48.140.200'],
    ['shapes.txt', 'shape_pt_lon', '11.558.300'],
    ['frequencies.txt', 'headway_secs', '3,000'],
    ['routes.txt', 'route_type', 'Rail'],
  ])('%s with %s as %s', async (table, column, value) => {
    expect(await feedErrorOf(withColumn(table, column, () => value))).toMatch(
      new RegExp(`^${table} .* ${column} "${value}" is not`)
    );
  });

  it.each([
    ['agency.txt', 'latin1'],
    ['routes.txt', 'latin1'],
    ['stops.txt', 'latin1'],
    ['translations.txt', 'latin1'],
    ['calendar_dates.txt', 'utf16le'],
    ['transfers.txt', 'utf16le'],
  ])('%s in %s', async (table, encoding) => {
    const files = eachValue(TABLES, (rows) => strToU8(toCsv(rows)));
    files[table] = Uint8Array.from(Buffer.from(toCsv(TABLES[table]), encoding));
    expect(await feedErrorOf(zipSync(files))).toMatch(
      new RegExp(`^${table} .*is not UTF-8`)
    );
  });
});

describe('the share of faulty rows', () => {
  /** 50 trips with 100 calls, of which the first `count` get `fault`. */
  function spoil(count, fault, table = 'stop_times.txt') {
    const tables = feedTables({
      trips: Array(50).fill({ calls: 'A 10:00, B 11:00' }),
    });
    for (const row of tables[table].slice(0, count)) Object.assign(row, fault);
    return zipTables(tables);
  }

  it.each([
    [{ arrival_time: '10.00' }, 'bad time'],
    [{ arrival_time: '#VALUE!' }, 'bad time'],
    [{ stop_id: 'X' }, 'unknown stop_id'],
  ])('may be 5%% and no more with %j', async (fault, reason) => {
    const { report } = await importFixture(spoil(5, fault));
    expect(report.skipped[`stop_times.txt: ${reason}`]).toBe(5);
    expect(await feedErrorOf(spoil(6, fault))).toMatch('6 of 100 rail rows');
  });

  it('may be half for trips without a service', async () => {
    const lacking = (count) =>
      spoil(count, { service_id: 'gone' }, 'trips.txt');
    expect((await importFixture(lacking(25))).trainCount).toBe(25);
    expect(await feedErrorOf(lacking(26))).toMatch(
      'service_id "gone" is not in'
    );
  });

  it('may be higher for a slip in a small table', async () => {
    const { report } = await importFixture({
      trips: [{ calls: 'A 10:00, B 10:61, C 11:00' }],
    });
    expect(report.skipped).toEqual({ 'stop_times.txt: bad time': 1 });
  });

  it('counts night trains whose clock started again', async () => {
    const trips = [{ calls: 'A 21:00, B 22:00, C 06:00, D 07:00' }];
    expect(await feedErrorOf({ trips })).toMatch('trip_id "t1" goes backwards');
  });

  it('leaves out buses, also one whose ids are a train’s without zeros', async () => {
    const june = { from: '2026-06-01', to: '2026-06-30' };
    const { report, trainCount } = await importFixture({
      routes: { Bus: { route_type: 3, route_long_name: 'S\uFFFDd' } },
      services: { '007': june, 7: { ...june, remove: ['04.06.2026'] } },
      trips: [
        { id: '007', service: '007', calls: 'A 10:00, B 11:00' },
        { id: '7', service: '7', route: 'Bus', calls: 'X 10.00, Y 11.00' },
      ],
    });
    expect([report.skipped, trainCount]).toEqual([{}, 1]);
  });
});

describe.each([0, 6000])('quotes in a table with %i more rows', (more) => {
  it.each([
    ['an unclosed one', '"Ash', 'Birch', 'Ash', 'Birch'],
    ['one before a comma', '"Ash, East', 'Birch', 'Ash, East', 'Birch'],
    ['one before a sound pair', '"Ash', '"Birch, West"', 'Ash', 'Birch, West'],
    ['two that open', '"Ash', '"Birch', 'Ash', 'Birch'],
    ['two that seem a pair', '"Ash', 'Birch"', 'Ash', 'Birch"'],
    ['one before a line break', '"Ash', '"Birch\nWest"', 'Ash', 'Birch West'],
    ['one after a line break', '"Ash\nEast"', '"Birch', 'Ash East', 'Birch'],
  ])('lose no stop to %s', async (_, first, second, ...names) => {
    const rows = [
      'stop_id,stop_name,stop_lat,stop_lon',
      `A,${first},0,0.1`,
      ...Array.from({ length: more }, (_, i) => `b${i},Bus stop ${i},1,1`),
      `B,${second},0,0.2`,
      'C,Cedar,0,0.3',
    ];
    const timetable = await importFixture({
      trips: [{ calls: 'A 10:00, B 10:10, C 10:20' }],
      tables: { 'stops.txt': rows.join('\n') },
    });
    expect(timetable.servedStations().map(({ name }) => name)).toEqual([
      ...names,
      'Cedar',
    ]);
  });
});
