import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';

import {
  atKm,
  buildFeed,
  bundleFeeds,
  feedTables,
  fixtureRequest,
  importFixture,
  packFixture,
  toCsv,
  zipTables,
} from '../../../../test/feed-builder';
import { boardAt, planned } from '../../../../test/queries';
import { importTimetable } from '../import/import-timetable';

const SPEC = {
  stops: { '007': { name: 'St. Louis, "MO"' }, 7: { name: 'Łódź' } },
  shapes: { line: [atKm(0), atKm(5, 1), atKm(10), atKm(20)] },
  services: { odd: { add: ['2026-06-01', '2026-06-03'] } },
  trips: [
    { shape: 'line', calls: '007 10:00, 7 10:10-10:12, C 10:30' },
    { service: 'odd', calls: 'C 5:25, 007 102:00' },
  ],
};

const departures = async (feed, id) =>
  boardAt(planned(await importFixture(feed)), id, '2026-06-01T00:00-04:00').map(
    ({ local }) => local.slice(11)
  );

/** A copy in the order of the ranks, which repeat if there are too few. */
const shuffled = (items, ranks) =>
  items
    .map((item, i) => [ranks[i % ranks.length], item])
    .sort((a, b) => a[0] - b[0])
    .map(([, item]) => item);

function respell(rows, as) {
  const own = [...new Set(rows.flatMap(Object.keys))];
  const columns = shuffled(as.extra ? [...own, 'note'] : own, as.columns);
  const cell = (value) => {
    const text = `${value ?? ''}`;
    const quoted = as.quoted || /[",\n]/.test(text);
    const inner = as.padded ? ` ${text}  ` : text;
    return quoted ? `"${inner.replaceAll('"', '""')}"` : inner;
  };
  const line = (values) => {
    while (as.ragged && !`${values.at(-1) ?? ''}`) values.pop();
    return values.map(cell).join();
  };
  const body = shuffled(rows, as.rows).flatMap((row) => [
    line(columns.map((name) => (name === 'note' ? 'a,\nb' : row[name]))),
    ...(as.blank ? ['', ',,'] : []),
  ]);
  const lines = [line(columns), ...body, ...(as.unended ? [] : [''])];
  return (as.bom ? '\uFEFF' : '') + lines.join(as.lineEnd);
}

it('gives the same timetable however the feed is spelled', async () => {
  const clean = await packFixture(SPEC);
  const order = fc.array(fc.nat(9), { minLength: 1, maxLength: 12 });
  const spelling = fc.record({
    rows: order,
    columns: order,
    lineEnd: fc.constantFrom('\n', '\r\n'),
    ...Object.fromEntries(
      'quoted padded bom nested extra ragged blank unended'
        .split(' ')
        .map((name) => [name, fc.boolean()])
    ),
  });
  await fc.assert(
    fc.asyncProperty(spelling, async (as) => {
      const tables = Object.entries(feedTables(SPEC)).flatMap(
        ([name, rows]) => [
          [as.nested ? `feed/${name}` : name, respell(rows, as)],
          [`__MACOSX/._${name}`, 'junk'],
        ]
      );
      expect(await packFixture(zipTables(Object.fromEntries(tables)))).toEqual(
        clean
      );
    }),
    { seed: 1, numRuns: 100 }
  );
});

it('names a failure or reads the same times, whatever byte is damaged', async () => {
  const zip = buildFeed(SPEC);
  const clean = await departures(zip, 'C');
  await fc.assert(
    fc.asyncProperty(
      fc.nat(zip.length - 1),
      fc.integer({ min: 1, max: 255 }),
      async (at, mask) => {
        const damaged = zip.map((byte, i) => (i === at ? byte ^ mask : byte));
        const result = await importTimetable(fixtureRequest(damaged));
        if (result.isErr()) expect(result.error.detail).not.toBe('');
        else expect(await departures(damaged, 'C')).toEqual(clean);
      }
    ),
    { seed: 1, numRuns: 600 }
  );
});

/** The stored zip with every size and offset of its directory in zip64 form. */
function toZip64(zip) {
  const bytes = Buffer.from(zip);
  const wide = (...values) =>
    Buffer.from(BigUint64Array.from(values, BigInt).buffer);
  const hex = (text) => Buffer.from(text, 'hex');
  const end = bytes.subarray(-22);
  const [count, start] = [end.readUInt16LE(10), end.readUInt32LE(16)];
  const entries = [];
  for (let at = start; entries.length < count;) {
    const entry = bytes.subarray(at, (at += 46 + bytes.readUInt16LE(at + 28)));
    const values = [24, 20, 42].map((field) => entry.readUInt32LE(field));
    entry.fill(255, 20, 28).fill(255, 42, 46).writeUInt16LE(34, 30);
    // Another extra field comes first.
    const extra = [hex('99990200abcd01001800'), wide(...values)];
    entries.push(Buffer.concat([entry, ...extra]));
  }
  const directory = Buffer.concat(entries);
  return Buffer.concat([
    bytes.subarray(0, start),
    directory,
    ...[hex('504b0606'), wide(44), hex('2d002d00'), wide(0)],
    wide(count, count, directory.length, start),
    ...[
      hex('504b060700000000'),
      wide(start + directory.length),
      hex('01000000'),
    ],
    end.fill(255, 8, 20),
  ]);
}

it.each([
  ['zip64', toZip64(buildFeed(SPEC))],
  ['a stored zip within a zip', bundleFeeds({ rail: SPEC })],
  ['a compressed zip within a zip', bundleFeeds({ 'a/rail': SPEC }, 6)],
  [
    'tables named in capitals, in a Windows folder',
    zipSync(
      Object.fromEntries(
        Object.entries(feedTables(SPEC)).map(([name, rows]) => [
          `gtfs\\${name.toUpperCase()}`,
          strToU8(toCsv(rows)),
        ])
      )
    ),
  ],
])('reads %s', async (_, zip) => {
  expect(await packFixture(zip)).toEqual(await packFixture(SPEC));
});

describe('several feeds', () => {
  const two = (second) =>
    importFixture(
      bundleFeeds({
        one: { trips: [{ number: '1', calls: 'A 10:00, B 11:00' }] },
        two: second,
      })
    );

  it.each([
    ['its id, 400 m off', 'B', { name: 'Other', km: 10.4 }, 'B'],
    ['its name, 400 m off', 'X', { name: 'b', km: 10.4 }, 'B'],
    ['only its place', 'X', { km: 10.1 }, 'B'],
    ['nothing, 400 m off', 'X', { km: 10.4 }, 'two:X'],
    ['its id and name, 1 km off', 'B', { km: 11 }, 'two:B'],
  ])('given a station with %s', async (_, id, stop, station) => {
    const timetable = await two({
      stops: { [id]: stop, Z: { km: 50 } },
      trips: [{ calls: `${id} 12:00, Z 13:00` }],
    });
    expect(timetable.stationCount).toBe(station === 'B' ? 3 : 4);
    expect(
      boardAt(planned(timetable), station, '2026-06-01T04:00Z')
    ).toMatchObject([{ local: '2026-06-01T12:00' }]);
  });

  it('list a train that both have once', async () => {
    const timetable = await two({
      trips: [{ number: '1', calls: 'A 10:00, B 11:00' }],
    });
    expect(boardAt(planned(timetable), 'A', '2026-06-01T04:00Z')).toHaveLength(
      1
    );
  });

  it('may include one without trains', async () => {
    const timetable = await two({
      ...SPEC,
      routes: { Coast: { route_type: 3 } },
    });
    expect(timetable.trainCount).toBe(1);
  });
});

it('reads whole numbers with a point, and names padded with NULs', async () => {
  const spelled = (point, padding) => ({
    stops: {
      A: { name: `Ash${padding}`, row: { platform_code: `3${point}` } },
    },
    trips: [{ number: `48${point}`, calls: 'A 10:00, B 11:00' }],
    services: { daily: { add: [`20260601${point}`] } },
  });
  expect(await packFixture(spelled('.0', '\0\0'))).toEqual(
    await packFixture(spelled('', ''))
  );
});

const withTable = (name, table) => ({ ...SPEC, tables: { [name]: table } });

it.each([
  ['notZip', /HTML page/, strToU8('<html>Busy</html>')],
  ['cutOff', /cut off/, buildFeed(SPEC).subarray(0, 400)],
  ['missingTable', /no stops.txt/, withTable('stops.txt', null)],
  [
    'missingTable',
    /no agency.txt/,
    bundleFeeds({ a: bundleFeeds({ b: bundleFeeds({ c: SPEC }) }) }),
  ],
  ['badTable', /no column stop_lat/, withTable('stops.txt', 'stop_id\nA\n')],
  [
    'badTable',
    /calendar_dates.txt .* date "01.06.2026" is not a date/,
    { ...SPEC, services: { odd: { add: ['01.06.2026', '03.06.2026'] } } },
  ],
  ['noTrains', /no trains/, { ...SPEC, routes: { Coast: { route_type: 3 } } }],
  [
    'tooLarge',
    /characters in a row/,
    withTable('stops.txt', 'x'.repeat(2_000_000)),
  ],
  [
    'tooLarge',
    /2000 files/,
    zipTables(
      Object.fromEntries(Array.from({ length: 2001 }, (_, i) => [i, '']))
    ),
  ],
])('refuses a feed as %s: %s', async (code, detail, feed) => {
  expect((await importTimetable(fixtureRequest(feed))).error).toEqual({
    code,
    detail: expect.stringMatching(detail),
  });
});
