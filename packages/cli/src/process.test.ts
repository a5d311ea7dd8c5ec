/** The command line among folders, pipes, signals and sockets. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import {
  existsSync,
  mkdirSync,
  mkdtempSync,
  openSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  truncateSync,
  writeFileSync,
} from 'node:fs';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { dirname, join, resolve } from 'node:path';
import { text } from 'node:stream/consumers';

import { feedTables, toCsv, zipTables } from '../../../test/feed-builder';

const BIN = resolve('bin/train-timetable-map.js');
const BOARD = 'board --station A --at 2026-06-01T09:00-04:00 --feed';
const NAME = 'Ash\u202e\u009b2J\u2028end';
const folder = mkdtempSync(join(tmpdir(), 'process-'));

function write(name, content) {
  const path = join(folder, name);
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, content);
  return path;
}

beforeAll(() => {
  const tables = feedTables({
    stops: { A: { name: NAME } },
    trips: [{ calls: 'A 10:00, B 11:00' }],
  });
  write('feed.zip', zipTables(tables));
  for (const [name, table] of Object.entries(tables))
    write(`unzipped/gtfs/${name}`, toCsv(table));
  write('unzipped/__MACOSX/._stops.txt', '');
  write('other/notes.txt', '');
  truncateSync(write('large.pb', ''), 64_000_001);
});
afterAll(() => rmSync(folder, { recursive: true }));

const start = (line, stdout = 'pipe') =>
  spawn(process.execPath, [BIN, ...line.split(' ')], {
    cwd: folder,
    env: { ...process.env, XDG_CACHE_HOME: folder },
    stdio: ['ignore', stdout, 'pipe'],
  });

async function outcome(child) {
  const [[status], out, err] = await Promise.all([
    once(child, 'exit'),
    child.stdout?.readable ? text(child.stdout) : '',
    text(child.stderr),
  ]);
  return { status, out, err };
}
const run = (line, stdout) => outcome(start(line, stdout));
const failure = (cause) => ({
  status: 1,
  out: '',
  err: expect.stringMatching(`^error: .*${cause}.*\n$`),
});

it('reads an unzipped folder as its zip', async () => {
  const [zip, ...folders] = await Promise.all(
    ['feed.zip', 'unzipped', 'unzipped/gtfs/'].map((feed) =>
      run(`${BOARD} ${feed}`)
    )
  );
  expect(zip).toEqual({
    status: 0,
    out: expect.stringContaining('10:00'),
    err: '',
  });
  expect(folders).toEqual([zip, zip]);
});

it('answers again from its cache, until a table or the lines change', async () => {
  const tables = feedTables({ trips: [{ calls: 'A 10:00, B 11:00' }] });
  for (const [name, table] of Object.entries(tables))
    write(`edited/${name}`, toCsv(table));
  const line = {
    type: 'LineString',
    coordinates: [
      [0, 0],
      [0.1, 0],
    ],
  };
  write('lines.geojson', JSON.stringify(line));
  const query = () => run(`${BOARD} edited --rail lines.geojson`);
  const imports = join(folder, 'train-timetable-map', 'imports');
  const written = () =>
    readdirSync(imports).map((name) => statSync(join(imports, name)).ino);

  rmSync(imports, { recursive: true, force: true });
  const first = [await query(), written()];
  expect([await query(), written()]).toEqual(first);
  const calls = toCsv(tables['stop_times.txt']);
  write('edited/stop_times.txt', calls.replaceAll('10:00', '10:07'));
  expect((await query()).out).toContain('10:07');
  write('lines.geojson', JSON.stringify(line).replace('{', '['));
  expect(await query()).toEqual(failure('no rail lines'));
});

it.each([
  ['other', 'no GTFS tables'],
  ['feed.zip --realtime large.pb', 'over 64 MB'],
  ['feed.zip --realtime /dev/zero', 'over 64 MB'],
])('refuses --feed %s', async (rest, cause) => {
  expect(await run(`${BOARD} ${rest}`)).toEqual(failure(cause));
});

it('answers, and says that rows were unreadable', async () => {
  const trips = Array(30).fill({ calls: 'A 10:00, C 11:00' });
  trips.push({ calls: 'A 10:00, B soon, C 11:00' });
  write('flawed.zip', zipTables(feedTables({ trips })));
  const { status, out, err } = await run(`${BOARD} flawed.zip --json`);
  expect([status, JSON.parse(out).rows.length]).toEqual([0, 31]);
  expect(err).toMatch(/^Some rows .* stop_times.txt: bad \w+ \(1\)\n$/);
});

it('does not call a trip with one call unreadable', async () => {
  const trips = [{ calls: 'A 10:00, B 11:00' }, { calls: 'A 12:00' }];
  write('short.zip', zipTables(feedTables({ trips })));
  const { out, err } = await run('check --json --feed short.zip');
  expect([JSON.parse(out).skipped, err]).toEqual([
    { 'trips.txt: fewer than two calls': 1 },
    '',
  ]);
});

it('prints no control or bidi character, and keeps the name in JSON', async () => {
  const [table, json] = await Promise.all([
    run(`${BOARD} feed.zip`),
    run(`${BOARD} feed.zip --json`),
  ]);
  expect(table.out + json.out).not.toMatch(/[\u202e\u009b\u2028]/);
  expect(JSON.parse(json.out).station.name).toBe(NAME.replace('\u2028', ' '));
});

(existsSync('/dev/full') ? it : it.skip)(
  'fails in one line if its output is full',
  async () => {
    expect(await run(`${BOARD} feed.zip`, openSync('/dev/full', 'w'))).toEqual(
      failure('no space left')
    );
  }
);

it('is silent if its reader has gone', async () => {
  const child = start(`${BOARD} feed.zip`);
  child.stdout.destroy();
  expect(await outcome(child)).toEqual({ status: 0, out: '', err: '' });
});

it.each(['SIGINT', 'SIGTERM'])(
  'leaves the old file and no draft after %s',
  async (signal) => {
    const path = write(`${signal}/US.zip`, 'old');
    const script = `require('./packages/cli/src/feeds/replace-file.ts').replaceFile(process.argv[1], async (file) => {
    await file.appendFile('new');
    console.log('writing');
    await new Promise((done) => setTimeout(done, 60000));
  })`;
    const child = spawn(process.execPath, [
      '-r',
      'tsx/cjs',
      '-e',
      script,
      path,
    ]);
    await once(child.stdout, 'data');
    expect(readdirSync(dirname(path))).toHaveLength(2);
    child.kill(signal);
    expect(await once(child, 'exit')).toEqual([null, signal]);
    expect(readdirSync(dirname(path))).toEqual(['US.zip']);
    expect(readFileSync(path, 'utf8')).toBe('old');
  }
);

it.each([
  ['--host 127.0.0.1', [204, 403, 403]],
  ['--allow-host Push.example', [204, 204, 403]],
  ['--host 0.0.0.0', [204, 204, 204]],
  ['--host 0.0.0.0 --allow-host push.example', [204, 204, 403]],
])('checks the Host of a registry call with %s', async (flags, statuses) => {
  const child = start(`devices --port 0 --db devices.db ${flags}`);
  try {
    const [, port] = /:(\d+)\n/.exec(await once(child.stdout, 'data'));
    const statusAs = async (name) => {
      const call = request(`http://127.0.0.1:${port}/devices/token`, {
        method: 'DELETE',
        headers: { Host: `${name}:${port}` },
        agent: false,
      });
      const [reply] = await once(call.end(), 'response');
      return reply.resume().statusCode;
    };
    const names = ['localhost', 'push.example', '127.0.0.1.other.example'];
    expect(await Promise.all(names.map(statusAs))).toEqual(statuses);
  } finally {
    child.kill();
    await once(child, 'exit');
  }
});
