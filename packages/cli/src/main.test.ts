import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import { version } from '../../../package.json';
import { atKm, buildFeed } from '../../../test/feed-builder';
import { alertOn, buildLive, epochOf } from '../../../test/live-builder';

const BIN = resolve('bin/train-timetable-map.js');
const AT = '2026-06-01T10:05:00-04:00';
const FEED = `--feed feed.zip --at ${AT}`;
const NETWORK = '--feed network.zip --at 2026-06-01T09:00-04:00';
const folder = mkdtempSync(join(tmpdir(), 'cli-'));

beforeAll(() => {
  const feed = buildFeed({
    stops: { B: { name: 'Birch\u001b[2J' } },
    shapes: { line: [atKm(0), atKm(20)] },
    trips: [{ shape: 'line', calls: 'A 10:00, B 10:10 @2, C 10:20' }],
  });
  const files = {
    'feed.zip': feed,
    'network.zip': buildFeed({
      stops: { A: { name: 'Łódź Fabryczna' }, C: { name: 'Lodi' } },
      services: { day: { add: ['2026-06-01'] } },
      trips: [
        { number: '486', calls: 'A 10:00, B 11:00' },
        { number: '48', route: 'Valley', calls: 'B 11:10, C 12:00' },
        { number: '1', route: 'Valley', calls: 'B 11:09, C 11:30' },
      ].map((trip) => ({ ...trip, service: 'day' })),
    }),
    'chain.zip': buildFeed({
      trips: ['A 9:00, B 9:30', 'B 10:00, C 10:30', 'C 11:00, D 11:30'].map(
        (calls) => ({ calls })
      ),
    }),
    'cut.zip': feed.subarray(0, 300),
    'page.zip': '<!doctype html><h1>Not found</h1>',
    'live.pb': buildLive(
      AT,
      [{ trip: { tripId: 't1' }, delay: 120 }],
      [
        alertOn([{ stopId: 'B' }], 'Lift shut'),
        alertOn([{ trip: { tripId: 't1' } }], 'No <b>café</b>'),
      ]
    ),
  };
  for (const [name, content] of Object.entries(files)) {
    writeFileSync(join(folder, name), content);
  }
});
afterAll(() => rmSync(folder, { recursive: true }));

const run = (line) =>
  new Promise((done) =>
    execFile(
      process.execPath,
      [BIN, ...line.split(' ')],
      { cwd: folder },
      (error, out, err) => done({ status: error?.code ?? 0, out, err })
    )
  );
const json = async (line) => JSON.parse((await run(`${line} --json`)).out);

it('checks a feed', async () => {
  expect(await json(`check ${FEED}`)).toMatchObject({
    stations: 3,
    trains: 1,
    skipped: {},
    hops: { shape: 2, routed: 0, approximate: 0 },
  });
});

it('lists what passes a place', async () => {
  const [passing, far, bad] = await Promise.all([
    json(`passing ${FEED} --near ${atKm(15)}`),
    run(`passing ${FEED} --near -33.9,151.2 --json`),
    run(`passing ${FEED} --near 91,0`),
  ]);
  expect(passing).toMatchObject([
    {
      number: '101',
      serviceDate: '2026-06-01',
      fullName: 'Coast 101',
      time: epochOf('2026-06-01T10:15:00-04:00'),
      heading: expect.closeTo(90),
      stops: false,
    },
  ]);
  expect(JSON.parse(far.out)).toEqual([]);
  expect(far.err).toMatch(/No train runs within 2 km/);
  expect(bad).toMatchObject({ status: 1, out: '' });
  expect(bad.err).toMatch(/Give a latitude/);
});

it('lists positions', async () => {
  expect(await json(`positions ${FEED}`)).toMatchObject([
    {
      number: '101',
      serviceDate: '2026-06-01',
      fullName: 'Coast 101',
      lat: 0,
      lon: expect.closeTo(atKm(5)[1], 4),
      heading: 90,
      shapeDist: expect.closeTo(5000, -1),
      approximate: false,
      dot: expect.any(String),
    },
  ]);
});

it('lists a board with planned times, the delay and alerts', async () => {
  expect(
    await json(`board ${FEED} --station B --realtime live.pb`)
  ).toMatchObject({
    station: { id: 'B', tz: 'America/New_York', zoneLabel: 'ET' },
    rows: [
      {
        number: '101',
        time: epochOf('2026-06-01T10:10-04:00'),
        localTime: '10:10',
        platform: '2',
        delaySec: 120,
        cancelled: false,
        alerts: [{ header: 'No café' }],
      },
    ],
    alerts: [{ header: 'Lift shut' }],
  });
});

it.each([
  ['in the US', `${FEED} --market US`],
  ['from stale data', '--feed feed.zip --at 2026-06-01T10:21:00-04:00'],
])('shows no delay %s', async (_, flags) => {
  const { rows } = await json(
    `board ${flags} --station C --arrivals --realtime live.pb`
  );
  expect(rows.map((row) => row.delaySec)).toEqual([null]);
});

it('shows no alert in the US', async () => {
  const { out } = await run(
    `board ${FEED} --market US --station B --realtime live.pb`
  );
  expect(out).toContain('101');
  expect(out).not.toContain('Alert');
});

it.each([
  ['CA', '10:06:59', /^$/],
  ['CA', '10:07:00', /2 minutes old\./],
  ['CA', '10:20:01', /15 minutes old, and not used/],
  ['BE', '10:24:50', /20 minutes old\./],
  ['BE', '10:24:51', /20 minutes old, and not used/],
])('in %s at %s says of live data from 10:05: %s', async (code, time, age) => {
  const { err } = await run(
    `positions --json --feed feed.zip --realtime live.pb --market ${code} --at 2026-06-01T${time}-04:00`
  );
  expect(err).toMatch(age);
});

it('lists a connection with a change of ten minutes, not nine', async () => {
  const at = (time) => epochOf(`2026-06-01T${time}-04:00`);
  const leg = (number, fromStationId, dep, toStationId, arr) => ({
    trainId: number,
    number,
    serviceDate: '2026-06-01',
    fromStationId,
    toStationId,
    dep: at(dep),
    arr: at(arr),
  });
  expect(await json(`connections ${NETWORK} --from A --to C`)).toMatchObject([
    {
      id: expect.any(String),
      legs: [
        leg('486', 'A', '10:00', 'B', '11:00'),
        leg('48', 'B', '11:10', 'C', '12:00'),
      ],
      durationMin: 120,
      changes: 1,
    },
  ]);
});

it('prints the length of a journey and of its change', async () => {
  const { out } = await run(`connections ${NETWORK} --from A --to C`);
  expect(out).toMatch(/ 2 h +Coast 486, Valley 48 +10 min at B\n$/);
});

it('gives a journey in parts, also where it finds no connection', async () => {
  const chain =
    'connections --feed chain.zip --at 2026-06-01T12:00Z --from A --to D';
  const [[{ parts }], { out }] = await Promise.all([
    json(`${chain} --in-parts`),
    run(chain),
  ]);
  expect(parts.map(({ legs }) => legs.map((leg) => leg.number))).toEqual([
    ['101', '102'],
    ['103'],
  ]);
  expect(out).toMatch(/No connection.*two parts.*A to C.*C to D.*Coast 103/s);
});

it('reads --at as the latest arrival, and keeps the direction', async () => {
  const by = '--feed network.zip --arrive-by --at 2026-06-01T11:59-04:00';
  const [there, back] = await Promise.all([
    run(`connections ${by} --from B --to C`),
    run(`connections ${by} --from C --to B`),
  ]);
  expect(there.out).toMatch(/11:09 ET.*11:30 ET +21 min +Valley 1 +direct\n$/);
  expect(back.out).toContain('No connection within 7 days');
});

it.each([
  ['station lodz', [{ id: 'A', name: 'Łódź Fabryczna' }]],
  [
    'number 48',
    [
      { id: '48', number: '48', fullName: 'Valley 48' },
      { id: '486', number: '486', fullName: 'Coast 486' },
    ],
  ],
  [
    'station Hoboken --market US',
    Array(3).fill({ near: { town: 'Hoboken, NJ', km: expect.any(Number) } }),
  ],
  ['number 01', [{ number: '1' }]],
  ['number 1', []],
  ['route coa', [{ fullName: 'Coast 486' }]],
])('searches by %s', async (query, hits) => {
  expect(await json(`search ${NETWORK} --by ${query}`)).toMatchObject(hits);
});

it('takes a station by its code in any case, or by its name', async () => {
  expect(await json(`connections ${NETWORK} --from lodz --to b`)).toMatchObject(
    [{ legs: [{ fromStationId: 'A', toStationId: 'B' }] }]
  );
});

it('tells its version', async () => {
  expect((await run('--version')).out).toBe(`${version}\n`);
});

it('prints a table without a feed’s control characters', async () => {
  const { out } = await run(`board ${FEED} --station B`);
  expect(out).toMatch(/2026-06-01 +10:10 +Coast 101 +C +2/);
  expect(out).not.toContain('\u001b');
});

it.each([
  ['board --station B', '2027-12-31', 'is complete only up to'],
  ['connections --from A --to B', '2027-12-31', 'is complete only up to'],
  ['positions --json', '2028-01-01', 'ended on'],
])('%s warns of missing trains on %s', async (command, date, cause) => {
  const { err } = await run(`${command} --feed feed.zip --at ${date}T17:00Z`);
  expect(err).toBe(
    `The timetable ${cause} 2027-12-31. Trains may be missing.\n`
  );
});

it('says that the timetable has ended, not that there are no trains', async () => {
  const { out } = await run('positions --feed feed.zip --at 2030-01-01T00:00Z');
  expect(out).toBe('The timetable ended on 2027-12-31.\n');
});

it.each([
  ['check --feed none.zip', 'none.zip'],
  ['check --feed page.zip', 'HTML page'],
  ['check --feed cut.zip', 'cut off'],
  [`check ${FEED} --market XX`, 'one of US'],
  [`check ${FEED} --realtime page.zip`, 'GTFS-Realtime'],
  [`check ${FEED} --rail page.zip`, 'no rail lines'],
  ['check --feed feed.zip --at 2026-06-01T10:00', 'offset'],
  [`board ${FEED} --station Z`, '"Z"'],
  [`board ${FEED} --station A --hours 0`, 'above 0'],
  [`check ${FEED} --realtime ..`, '.. is not a file'],
  [`connections ${FEED} --from A --to A`, 'two different stations'],
  [`connections ${FEED} --from A --to Z`, '"Z"'],
  [`board ${NETWORK} --station Lodo`, 'Lodi (C)'],
  [`search ${FEED} --by town ab`, 'station, number, route'],
  ['serve --port 70000', '65535'],
  ['devices --port 0 --db page.zip', 'not a database'],
  ['bord', 'unknown command'],
])('fails in one line: %s', async (line, cause) => {
  const { status, out, err } = await run(line);
  expect([status, out]).toEqual([1, '']);
  expect(err.trimEnd().split('\n')).toEqual([expect.stringContaining(cause)]);
});

test('board filters by a later stop and by kind, and names the kinds it has', async () => {
  const board = `board ${NETWORK} --station A`;
  expect(
    (await json(`${board} --calls-at B --kind Regional`)).rows
  ).toMatchObject([
    { destination: 'B', onRequest: false, callsAt: { localTime: '11:00' } },
  ]);
  expect(await run(`${board} --kind TGV`)).toMatchObject({
    status: 1,
    err: expect.stringContaining('which has: regional'),
  });
});
