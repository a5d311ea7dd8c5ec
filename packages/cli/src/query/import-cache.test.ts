import {
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  truncateSync,
  utimesSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { cachedImport, MOST_BYTES, MOST_FILES } from './import-cache';

let root;
let imports;
const at = (...path) => join(root, ...path);
const entries = () => readdirSync(at('cache')).map((name) => at('cache', name));

/** Always with the same date, as some downloads and copies leave it. */
function write(name, content) {
  writeFileSync(at(name), content);
  utimesSync(at(name), 1000, 1000);
}

beforeEach(() => {
  root = mkdtempSync(join(tmpdir(), 'import-cache-'));
  imports = 0;
  write('feed', '10:00');
  write('lines', 'ab');
});
afterEach(() => rmSync(root, { recursive: true }));

async function query({ options = 'US', lines = at('lines'), meanwhile } = {}) {
  const paths = [at('feed'), lines];
  const inputs = Promise.resolve({ paths, options });
  const packed = await cachedImport(at('cache'), inputs, async () => {
    imports++;
    const texts = paths.map((path) => readFileSync(path, 'utf8'));
    meanwhile?.();
    return Buffer.from([options, ...texts].join());
  });
  return Buffer.from(packed).toString();
}

test('imports once for each set of options', async () => {
  for (const options of ['US', 'CA', 'US', 'CA'])
    expect(await query({ options })).toBe(`${options},10:00,ab`);
  expect(imports).toBe(2);
});

test('notices a change that keeps a file’s size and date', async () => {
  await query();
  write('feed', '10:01');
  expect(await query()).toBe('US,10:01,ab');
  write('lines', 'ac');
  expect(await query()).toBe('US,10:01,ac');
});

test('keeps nothing of a feed that changed during its import', async () => {
  await query({ meanwhile: () => write('feed', '9:00') });
  expect(await query()).toBe('US,9:00,ab');
  expect(entries()).toHaveLength(1);
});

test.each([
  ['emptied', () => ''],
  ['cut short', (bytes) => bytes.subarray(0, -1)],
  ['altered', (bytes) => bytes.fill('9', 35, 36)],
])('replaces an entry that was %s', async (_, damage) => {
  await query();
  const [entry] = entries();
  writeFileSync(entry, damage(readFileSync(entry)));
  expect([await query(), await query(), imports]).toEqual([
    'US,10:00,ab',
    'US,10:00,ab',
    2,
  ]);
});

test('answers where nothing can be written', async () => {
  write('cache', 'a file in place of the folder');
  expect(await query()).toBe('US,10:00,ab');
});

test('imports each time from what is not a file', async () => {
  await query({ lines: '/dev/null' });
  await query({ lines: '/dev/null' });
  expect(imports).toBe(2);
});

test('leaves one whole entry after several queries at once', async () => {
  const answers = await Promise.all([query(), query(), query()]);
  expect([...answers, await query()]).toEqual(Array(4).fill('US,10:00,ab'));
  expect([imports, entries().length]).toEqual([3, 1]);
});

test.each([
  [MOST_FILES - 1, 0],
  [2, MOST_BYTES / 2],
])(
  'drops what was used longest ago, of %i files of %i bytes',
  async (count, size) => {
    await query();
    utimesSync(entries()[0], 1, 1);
    for (let i = 0; i < count; i++) {
      writeFileSync(at('cache', `${i}`), '');
      truncateSync(at('cache', `${i}`), size);
      utimesSync(at('cache', `${i}`), 2 + i, 2 + i);
    }
    await query();
    await query({ options: 'CA' });
    await query();
    expect(entries()).not.toContain(at('cache', '0'));
    expect([imports, entries().length]).toEqual([2, count + 1]);
  }
);
