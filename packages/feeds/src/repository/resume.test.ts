import { unzipSync, zipSync } from 'fflate';

import {
  file,
  hangUp,
  setUpPublisher,
  status,
} from '../../../../test/publisher';
import {
  feedNamed,
  launchRepository,
  marketAt,
  memoryFiles,
  nameOf,
  padded,
  quietJob,
  secondFeed,
} from '../../../../test/repository-fixture';
import { PART_BYTES } from '../cache/cached-zip';

const publisher = setUpPublisher();
const FIRST = padded(feedNamed('One'), 9e6);
const SAME_SIZE = padded(feedNamed('Two'), 9e6);

let disk;
beforeEach(() => (disk = new Map()));

const launch = (deps) =>
  launchRepository({
    files: memoryFiles(disk),
    feedBase: publisher.url,
    ...deps,
  });
const startOf = ({ headers }) => Number(/\d+/.exec(headers.range ?? '0'));
const starts = () => publisher.requests.map(startOf);

/** Serves the first 8 MB, and leaves the rest to `after`. */
const breaking =
  (after = hangUp, quirks = {}) =>
  (request, reply) =>
    (request.headers.range && startOf(request) < 8e6
      ? file(FIRST, quirks)
      : after)(request, reply);

/** After a restart. Gives the name of the feed on show, or the failure's code. */
async function update(handler, job) {
  publisher.requests = [];
  publisher.routes['/FI.zip'] = handler;
  return launch()
    .forMarket('FI')
    .update(quietJob(job))
    .match(
      ({ readable }) => nameOf(readable.at(-1).timetable),
      ({ code }) => code
    );
}
const nameEnding = (end) => [...disk.keys()].find((name) => name.endsWith(end));

test('resumes after the last whole part, however many failures lie between', async () => {
  expect(await update(breaking())).toBe('unreachable');
  expect(await update(hangUp)).toBe('unreachable');
  expect(await update(status(503))).toBe('refused');
  expect([await update(file(FIRST)), starts()]).toEqual([
    'One',
    [7 * PART_BYTES],
  ]);
  expect(nameEnding('.resume')).toBeUndefined();
});

test('does not repeat a download after a kill during its import', async () => {
  let before;
  const onProgress = (stage) => stage === 'reading' && (before = new Map(disk));
  await update(file(FIRST), { onProgress });
  disk = before;
  expect([await update(file(FIRST)), starts()]).toEqual([
    'One',
    [7 * PART_BYTES],
  ]);
});

test.each([
  ['of the same size', file(SAME_SIZE), [0, 4e6, 8e6]],
  ['that is shorter', file(feedNamed('Two')), [0]],
  ['without ranges', file(SAME_SIZE, { noRanges: true }), [0]],
])('starts over for another edition %s', async (_, handler, rest) => {
  await update(breaking());
  expect([await update(handler), starts()]).toEqual([
    'Two',
    [7 * PART_BYTES, ...rest],
  ]);
  expect((await launch().storedBytes()).FI).toBeLessThan(9.1e6);
});

test('starts over if a server gives two editions one ETag', async () => {
  const tablesFirst = (name) =>
    zipSync(
      { ...unzipSync(feedNamed(name)), 'zeros.bin': new Uint8Array(9e6) },
      { level: 0 }
    );
  const [one, two] = ['One', 'Two'].map((name) =>
    file(tablesFirst(name), { etag: '"1"' })
  );
  await update((request, reply) =>
    (startOf(request) < 8e6 ? one : hangUp)(request, reply)
  );
  expect(await update(two)).toBe('Two');
});

test.each([
  ['the last part', '.zip.6', [6 * PART_BYTES]],
  ['the note', '.resume', [0, 4e6, 8e6]],
])('does not trust %s if a kill cut it short', async (_, end, expected) => {
  await update(breaking());
  disk.set(nameEnding(end), disk.get(nameEnding(end)).subarray(0, 40));
  expect([await update(file(FIRST)), starts()]).toEqual(['One', expected]);
});

test('keeps the timetable on show meanwhile, and drops what is no longer offered', async () => {
  const old = file(feedNamed('Old'));
  await update(old);
  await update(breaking());
  expect(nameOf(await launch().readCached('FI'))).toBe('Old');
  expect(await update(old)).toBe('Old');
  expect((await launch().storedBytes()).FI).toBeLessThan(1e5);
});

test('resumes one feed of a market after the others were imported', async () => {
  const deps = { feedBase: null, markets: { PT: marketAt(publisher.url) } };
  publisher.routes = { '/cp': breaking(), '/fertagus': file(secondFeed('X')) };
  await launch(deps).forMarket('PT').update(quietJob());
  publisher.routes['/cp'] = file(FIRST);
  publisher.requests = [];
  await launch(deps).forMarket('PT').update(quietJob());
  expect([
    nameOf(await launch(deps).readCached('PT')),
    publisher.count('/cp'),
  ]).toEqual(['One', 1]);
});

test('asks about what is left, and again before it starts over', async () => {
  const confirm = jest.fn(async () => true);
  const job = { confirm, askAboveBytes: () => 1e6 };
  await update(breaking(), job);
  await update(file(FIRST), job);
  disk.clear();
  expect(await update(breaking(file(SAME_SIZE)), job)).toBe('Two');
  const { length } = FIRST;
  expect(confirm.mock.calls.flat()).toEqual([
    length,
    length - 7 * PART_BYTES,
    length,
    length,
  ]);
});

test('measures and removes a market with its unfinished download, and no other', async () => {
  publisher.routes['/CA.zip'] = file(feedNamed('Canada'));
  await launch().forMarket('CA').update(quietJob());
  const total = () =>
    [...disk.values()].reduce((sum, { length }) => sum + length, 0);
  const CA = total();
  disk.set('v1.live.FI.log', new Uint8Array(0));
  const kept = [...disk.keys()];
  await update(file(feedNamed('Old')));
  await update(breaking());
  disk.set('v1.live.FI.pb', new Uint8Array(5000));
  expect(await launch().storedBytes()).toEqual({
    CA,
    FI: expect.closeTo(total() - CA, -3),
  });
  await launch().forMarket('FI').remove();
  expect([await launch().storedBytes(), [...disk.keys()]]).toEqual([
    { CA },
    kept,
  ]);
});
