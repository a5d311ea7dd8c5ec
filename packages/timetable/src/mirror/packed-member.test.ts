import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { importFixture, scheduleFixture } from '../../../../test/feed-builder';
import { epochOf } from '../../../../test/live-builder';
import { boardAt, planned, trainsAt } from '../../../../test/queries';
import { describeRealFeeds, readReal } from '../../../../test/real-feeds';
import { loadBundledRail } from '../../../cli/src/feeds/import-zips';
import { HEADER } from '../format/format';
import { openTimetable } from '../format/timetable';
import { MARKETS } from '../markets/markets';
import { zipPieces } from './gtfs-zip';
import {
  PACKED_FILE,
  STAMP_FILE,
  stampOf,
  writePackedMirror,
} from './packed-member';

const release = '9.0.0';

async function mirror(feed, options = {}) {
  const { market = 'CA' } = options;
  const schedule = await scheduleFixture(feed, { market, ...options });
  return Buffer.concat([
    ...(await writePackedMirror(schedule, MARKETS[market], release)),
  ]);
}

async function open(zip, options = {}) {
  let from = 'packed';
  const onProgress = (stage) => stage === 'track' && (from = 'tables');
  const timetable = await importFixture(zip, {
    market: 'CA',
    release,
    onProgress,
    ...options,
  });
  return { from, timetable };
}

async function departure(zip, options) {
  const { from, timetable } = await open(zip, options);
  const [row] = boardAt(planned(timetable), 'A', '2026-06-01T09:00-04:00');
  return `${row.local.slice(-5)} from ${from}`;
}

const leavingAt = (time) =>
  mirror({
    stops: { A: { row: { stop_url: 'https://a.example' } } },
    trips: [{ calls: `A ${time}, B 11:00` }],
  });

let zip;
let other;
beforeAll(async () => {
  zip = await leavingAt('10:00');
  other = unzipSync(await leavingAt('10:30'));
});

test.each([
  [{}, 'packed'],
  [{ release: '9.0.1' }, 'tables'],
  [{ market: 'FI' }, 'tables'],
  [{ market: null }, 'tables'],
])('opened with %j, it is read from %s', async (options, from) => {
  expect(await departure(zip, options)).toBe(`10:00 from ${from}`);
});

test('may be zipped again in another order', async () => {
  const files = Object.entries(unzipSync(zip)).reverse();
  expect(await departure(zipSync(Object.fromEntries(files)))).toBe(
    '10:00 from packed'
  );
});

test('gives way to a table that was edited or added', async () => {
  const files = unzipSync(zip);
  const withTable = (name, text) =>
    departure(zipSync({ ...files, [name]: strToU8(text) }));
  const calls = strFromU8(files['stop_times.txt']);
  expect(
    await withTable('stop_times.txt', calls.replaceAll('10:00', '10:07'))
  ).toBe('10:07 from tables');
  expect(
    await withTable(
      'frequencies.txt',
      'trip_id,start_time,end_time,headway_secs\nt1,09:20:00,09:30:00,600'
    )
  ).toBe('09:20 from tables');
});

test.each([
  ['from another mirror', () => ({ [PACKED_FILE]: other[PACKED_FILE] })],
  [
    'from another, with its stamp',
    () => ({
      [PACKED_FILE]: other[PACKED_FILE],
      [STAMP_FILE]: other[STAMP_FILE],
    }),
  ],
  ['cut short', (packed) => ({ [PACKED_FILE]: packed.subarray(0, -8) })],
  [
    'a minute late',
    (packed) => void (openTimetable(packed).columns.tripStart[0] += 60),
  ],
])('is not used if it is %s', async (_, change) => {
  const files = unzipSync(zip);
  expect(
    await departure(zipSync({ ...files, ...change(files[PACKED_FILE]) }))
  ).toBe('10:00 from tables');
});

test('is not used if a byte of it changed within the zip', async () => {
  const files = unzipSync(zip);
  const stored = Buffer.from(zipSync(files, { level: 0 }));
  const { tripStart } = openTimetable(files[PACKED_FILE]).columns;
  stored[stored.indexOf(files[PACKED_FILE]) + tripStart.byteOffset + 1] ^= 1;
  expect(await departure(stored)).toBe('10:00 from tables');
});

const overwrite = (old, text) => (_, bytes) =>
  bytes.write(text, bytes.indexOf(old));

test.each([
  ['a later format', (_, bytes) => bytes[4]++],
  ['an unknown station', ({ callStation }) => (callStation[0] = 9)],
  ['an endless range', ({ stationCalls }) => (stationCalls[1] = 2 ** 31)],
  ['an endless calendar', ({ header }) => (header[HEADER.dayCount] = 1e6)],
  ['times past their end', ({ tripTimes }) => (tripTimes[0] = 3)],
  ['a station nowhere', ({ stationCoords }) => (stationCoords[0] = NaN)],
  ['a script for a link', overwrite('https://a.e', 'javascript:')],
  ['a report that is no JSON', overwrite('"hops"', '[')],
  ['a report without hops', overwrite('"hops"', '"tops"')],
])('is not used, though stamped, with %s', async (_, change) => {
  const files = unzipSync(zip);
  const bytes = Buffer.from(files[PACKED_FILE].buffer);
  change(openTimetable(bytes).columns, bytes);
  const pieces = zipPieces({
    ...files,
    [STAMP_FILE]: (members) => stampOf(release, members),
  });
  expect(await departure(Buffer.concat([...pieces]))).toBe('10:00 from tables');
});

test('keeps a run under way, from the tables only if the mirror lacks it', async () => {
  const startingOn = (from) => ({
    services: { s: { from, to: '2026-12-31' } },
    trips: [{ calls: 'A 20:00, B 40:00', service: 's' }],
  });
  const at = '2026-06-10T09:00-04:00';
  const older = await importFixture(startingOn('2026-06-01'), { market: 'CA' });
  const replaces = { now: epochOf(at), timetableAt: () => older };
  const outcomes = [];
  for (const options of [{}, { replaces }]) {
    const newer = await mirror(startingOn('2026-06-10'), options);
    const { from, timetable } = await open(newer, { replaces });
    outcomes.push(
      `${trainsAt(planned(timetable), at).map((run) => run.serviceDate)} from ${from}`
    );
  }
  expect(outcomes).toEqual([
    '2026-06-09 from tables',
    '2026-06-09 from packed',
  ]);
});

describeRealFeeds('real feeds', () => {
  test('Amtrak opens packed, with its corrections', async () => {
    const options = { market: 'US', loadRail: loadBundledRail };
    const { from, timetable } = await open(
      await mirror(readReal('US.zip'), options),
      options
    );
    expect(from).toBe('packed');
    expect(trainsAt(planned(timetable), '2027-01-06T22:07:30Z')).toHaveLength(
      125
    );
  });
});
