import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import { atKm, buildFeed } from '../test/feed-builder';
import { buildLive, epochOf } from '../test/live-builder';

const BIN = resolve('bin/train-timetable-map.js');
const AT = '2026-06-01T10:05:00-04:00';
const FEED = `--feed feed.zip --at ${AT}`;
const folder = mkdtempSync(join(tmpdir(), 'cli-'));

beforeAll(() => {
  const feed = buildFeed({
    stops: { B: { name: 'Birch\u001b[2J' } },
    shapes: { line: [atKm(0), atKm(20)] },
    trips: [{ shape: 'line', calls: 'A 10:00, B 10:10 @2, C 10:20' }],
  });
  const files = {
    'feed.zip': feed,
    'cut.zip': feed.subarray(0, 300),
    'page.zip': '<!doctype html><h1>Not found</h1>',
    'live.pb': buildLive(AT, [{ trip: { tripId: 't1' }, delay: 120 }]),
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

it('lists a board with planned times and the delay', async () => {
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
      },
    ],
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

it('prints a table without a feed’s control characters', async () => {
  const { out } = await run(`board ${FEED} --station B`);
  expect(out).toMatch(/2026-06-01 +10:10 +Coast 101 +C +2/);
  expect(out).not.toContain('\u001b');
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
  ['bord', 'unknown command'],
])('fails in one line: %s', async (line, cause) => {
  const { status, out, err } = await run(line);
  expect([status, out]).toEqual([1, '']);
  expect(err.trimEnd().split('\n')).toEqual([expect.stringContaining(cause)]);
});
