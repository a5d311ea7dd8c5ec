import fc from 'fast-check';

import {
  atKm,
  buildFeed,
  feedTables,
  fixtureRequest,
  importFixture,
  packFixture,
  toCsv,
  zipTables,
} from '../../../../../test/feed-builder';
import { boardAt, planned } from '../../../../../test/queries';
import { describeRealFeeds, importReal } from '../../../../../test/real-feeds';
import { findRun, linkedRuns, MARKET_CODES } from '..';
import { importTimetable } from '.';

const MIDNIGHT = '2026-06-01T00:00-04:00';
const board = async (spec, id, options) =>
  boardAt(planned(await importFixture(spec, options)), id, MIDNIGHT);
const times = (rows) => rows.map(({ local }) => local.slice(11));

const SPEC = {
  stops: { '007': { name: 'St. Louis, "MO"' }, 7: { name: 'Łódź' } },
  shapes: { line: [atKm(0), atKm(5, 1), atKm(10), atKm(20)] },
  services: { odd: { add: ['2026-06-01', '2026-06-03'] } },
  trips: [
    { shape: 'line', calls: '007 10:00, 7 10:10-10:12, C 10:30' },
    { service: 'odd', calls: 'C 5:25, 007 102:00' },
  ],
};

it('works out a blank time from the distance', async () => {
  const stops = { A: { km: 0 }, B: { km: 10 }, C: { km: 30 } };
  expect(
    await board({ stops, trips: [{ calls: 'A 10:00, B -, C 10:30' }] }, 'B')
  ).toMatchObject([{ local: '2026-06-01T10:10', estimated: true }]);
});

it('expands a frequency', async () => {
  const frequency = {
    trip_id: 't1',
    start_time: '06:00:00',
    end_time: '07:00:00',
    headway_secs: 1200,
  };
  const spec = {
    trips: [{ calls: 'A 10:00, B 10:10' }],
    tables: { 'frequencies.txt': [frequency] },
  };
  expect(times(await board(spec, 'A'))).toEqual(['06:00', '06:20', '06:40']);
});

it('makes one run of duplicates, and two of a number with other stops', async () => {
  const trips = ['A 10:00, B 11:00', 'A 10:00, B 11:00', 'A 10:00, C 11:00'];
  expect(
    await board({ trips: trips.map((calls) => ({ number: '5', calls })) }, 'A')
  ).toHaveLength(2);
});

it.each([
  [2, 2],
  [100, 2],
  [117, 2],
  [3, 1],
  [714, 1],
])('with route type %i beside a train lists %i', async (type, count) => {
  const trips = [
    { calls: 'A 10:00, B 11:00' },
    { route: 'X', calls: 'A 12:00, B 13:00' },
  ];
  expect(
    await board({ trips, routes: { X: { route_type: type } } }, 'A')
  ).toHaveLength(count);
});

it.each([
  ['transfer type 4', 4, undefined, 'C', 1],
  ['a block', undefined, 'b', 'C', 1],
  ['a block that turns back', undefined, 'b', 'A', 0],
  ['a block with transfer type 5', 5, 'b', 'C', 0],
])('stays aboard or not across %s', async (_, type, block, end, count) => {
  const row = { block_id: block };
  const transfer = {
    from_trip_id: 't1',
    to_trip_id: 't2',
    transfer_type: type,
  };
  const timetable = await importFixture({
    trips: [
      { row, calls: 'A 10:00, B 10:10' },
      { row, calls: `B 10:12, ${end} 10:30` },
    ],
    tables: { 'transfers.txt': type ? [transfer] : null },
  });
  const run = findRun(timetable, { trainId: '101', serviceDate: '2026-06-01' });
  expect(linkedRuns(timetable, run, 'onward')).toHaveLength(count);
});

it.each(MARKET_CODES)('reads an ordinary feed as market %s', async (market) => {
  const spec = { trips: [{ calls: 'A 10:00, B 11:00' }], tables: {} };
  if (market === 'NL') {
    spec.routes = { Coast: { agency_id: 'IFF:NS' } };
    spec.tables['agency.txt'] = [
      {
        agency_id: 'IFF:NS',
        agency_name: 'NS',
        agency_timezone: 'America/New_York',
      },
    ];
  }
  expect(times(await board(spec, 'A', { market }))).toEqual(['10:00']);
});

it('gives the same timetable however the feed is spelled', async () => {
  const clean = await packFixture(SPEC);
  const flags = Object.fromEntries(
    ['rows', 'columns', 'quoted', 'padded', 'crlf', 'bom', 'nested'].map(
      (name) => [name, fc.boolean()]
    )
  );
  const respell = (rows, as) => {
    const columns = [...new Set(rows.flatMap(Object.keys))];
    if (as.columns) columns.reverse();
    const cell = (value) => {
      const text = `${value ?? ''}${as.padded ? '  ' : ''}`;
      return as.quoted || /[",]/.test(text)
        ? `"${text.replaceAll('"', '""')}"`
        : text;
    };
    const body = (as.rows ? [...rows].reverse() : rows).map((row) =>
      columns.map((c) => row[c])
    );
    const lines = [columns, ...body, []].map((line) => line.map(cell).join());
    return (as.bom ? '\uFEFF' : '') + lines.join(as.crlf ? '\r\n' : '\n');
  };
  await fc.assert(
    fc.asyncProperty(fc.record(flags), async (as) => {
      const tables = Object.entries(feedTables(SPEC)).flatMap(
        ([name, rows]) => [
          [as.nested ? `feed/${name}` : name, respell(rows, as)],
          [`__MACOSX/._${name}`, toCsv('junk')],
        ]
      );
      expect(await packFixture(zipTables(Object.fromEntries(tables)))).toEqual(
        clean
      );
    }),
    { seed: 1, numRuns: 40 }
  );
});

it('names a failure or reads the same times, whatever byte is damaged', async () => {
  const zip = buildFeed(SPEC);
  const clean = times(await board(zip, 'C'));
  await fc.assert(
    fc.asyncProperty(
      fc.nat(zip.length - 1),
      fc.integer({ min: 1, max: 255 }),
      async (at, mask) => {
        const damaged = zip.map((byte, i) => (i === at ? byte ^ mask : byte));
        const result = await importTimetable(fixtureRequest(damaged));
        if (result.isErr()) expect(result.error.detail).not.toBe('');
        else expect(times(await board(damaged, 'C'))).toEqual(clean);
      }
    ),
    { seed: 1, numRuns: 600 }
  );
});

it.each([
  ['notZip', new TextEncoder().encode('<html>Busy</html>')],
  ['cutOff', buildFeed(SPEC).subarray(0, 400)],
  ['missingTable', { ...SPEC, tables: { 'stops.txt': null } }],
  ['noTrains', { ...SPEC, routes: { Coast: { route_type: 3 } } }],
  ['tooLarge', { ...SPEC, tables: { 'stops.txt': 'x'.repeat(2_000_000) } }],
])('refuses a feed as %s', async (code, feed) => {
  expect((await importTimetable(fixtureRequest(feed))).error?.code).toBe(code);
});

describeRealFeeds('real feeds', () => {
  it('corrects Amtrak’s Arizona hour and western service day', async () => {
    const us = planned(await importReal('US'));
    const leaves = (id, number) =>
      boardAt(us, id, '2026-02-11T12:00Z', { hours: 72 }).find(
        (row) => row.number === number && row.serviceDate === '2026-02-11'
      ).local;
    expect(leaves('FLG', '3')).toBe('2026-02-12T21:15');
    expect(leaves('LAX', '2')).toBe('2026-02-11T22:00');
  });

  it.each(['AT', 'CA', 'DE', 'ES', 'FR', 'GB', 'HR', 'NO', 'PL', 'PT'])(
    'imports %s',
    async (market) => {
      expect((await importReal(market)).trainCount).toBeGreaterThan(10);
    }
  );
});
