import {
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';

import { osmOf } from '../../../../test/osm-builder';
import {
  file,
  hangUp,
  setUpPublisher,
  status,
} from '../../../../test/publisher';
import { addRailRoutes } from '../server/rail-routes';
import { createWebServer } from '../server/web-app';
import { prepareRail } from './prepare-rail';
import { openRailStore } from './rail-store';

const publisher = setUpPublisher();
const PATH = '/railonly-europe-latest.osm.pbf';
const EXTRACT = osmOf(['0,0 9,0']);

let folder;
beforeEach(() => {
  folder = mkdtempSync(join(tmpdir(), 'rail-'));
  publisher.routes[PATH] = file(EXTRACT);
});
afterEach(() => rmSync(folder, { recursive: true }));

const storeWith = (env = {}) =>
  openRailStore({
    XDG_CACHE_HOME: folder,
    RAIL_EXTRACTS_URL: publisher.url,
    ...env,
  });
const keptFiles = () =>
  readdirSync(join(folder, 'train-timetable-map', 'rail'));

async function prepare(env = {}, refresh = false) {
  const said = [];
  const found = await prepareRail(
    storeWith(env),
    ['europe'],
    (line) => said.push(line),
    refresh
  );
  return { lines: found.get('europe'), said: said.join('\n') };
}

test('downloads once, with progress, and keeps only the packed lines', async () => {
  const first = await prepare();
  expect(first.said).toMatch(
    /downloading, 100%.*packing.*surveyed.*OpenStreetMap/s
  );
  expect((await prepare()).lines).toEqual(first.lines);
  expect([publisher.count(PATH), keptFiles().length]).toEqual([1, 1]);
});

test.each([
  ['an error', status(503), 'answered 503'],
  ['no answer', hangUp, 'could not be reached'],
  ['a cut-off body', file(EXTRACT, { cutAfter: 60 }), 'broke off'],
  ['an error page', file(Buffer.from('<html></html>')), 'not an OpenStreetMap'],
])('loses nothing to %s', async (_, answer, cause) => {
  publisher.routes[PATH] = answer;
  const { said } = await prepare();
  expect(said).toContain(cause);
  expect(said).toContain('bundled rough lines');
  expect(keptFiles()).toEqual([]);

  publisher.routes[PATH] = file(EXTRACT);
  const { lines } = await prepare();
  publisher.routes[PATH] = answer;
  expect((await prepare({}, true)).lines.id).toBe(lines.id);
});

test('replaces kept lines that are damaged', async () => {
  const { path } = (await prepare()).lines;
  const whole = readFileSync(path);
  writeFileSync(path, whole.subarray(0, 50));
  await prepare();
  expect(readFileSync(path)).toEqual(whole);
});

test.each([
  { CI: 'true' },
  { NODE_ENV: 'test' },
  { npm_command: 'ci' },
  { npm_command: 'pack' },
  { EXPO_OFFLINE: '1' },
  { NO_RAIL_DOWNLOAD: '1' },
  { FEEDS_DIR: 'e2e/support' },
])('contacts nobody with %j', async (env) => {
  expect((await prepare(env)).said).toContain('bundled');
  expect(publisher.requests).toEqual([]);
});

test('takes a file in FEEDS_DIR for the download, and keeps the two apart', async () => {
  const downloaded = (await prepare()).lines;
  const line = {
    type: 'LineString',
    coordinates: [
      [0, 0],
      [1, 0],
    ],
  };
  writeFileSync(
    join(folder, 'europe.geojson.gz'),
    gzipSync(JSON.stringify(line))
  );
  expect((await prepare({ FEEDS_DIR: folder })).lines.source).toBe(
    'europe.geojson.gz'
  );
  writeFileSync(join(folder, 'europe.osm.pbf'), EXTRACT);
  expect((await prepare({ FEEDS_DIR: folder })).lines.source).toBe(
    'europe.osm.pbf'
  );
  expect((await prepare()).lines).toEqual(downloaded);
  expect(publisher.count(PATH)).toBe(1);
});

test('the server offers the lines once they are there', async () => {
  const server = createWebServer(folder);
  addRailRoutes(server, storeWith(), () => true);
  const index = async () => (await server.inject('/rail/index.json')).json();
  expect(await index()).toEqual({ isPending: true, regions: {} });
  expect((await server.inject('/rail/europe.bin')).statusCode).toBe(404);
  const { path, ...europe } = (await prepare()).lines;
  expect((await index()).regions).toEqual({ europe });
  expect((await server.inject('/rail/europe.bin')).rawPayload).toEqual(
    readFileSync(path)
  );
});
