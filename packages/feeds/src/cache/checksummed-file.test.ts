import { memoryFiles } from '../../../../test/repository-fixture';
import { readChecksummed, writeChecksummed } from './checksummed-file';

const contentOf = (length) =>
  Uint8Array.from({ length }, (_, i) => (i * 31) >> 3);
const BLOCK = 128 * 1024;

test.each([0, 1, 5, BLOCK - 4, BLOCK - 1, BLOCK, BLOCK + 1, 3 * BLOCK + 2])(
  '%i bytes come back whole, and a changed one is noticed',
  async (length) => {
    const files = memoryFiles();
    const content = contentOf(length);
    await writeChecksummed(files, 'a', content);
    expect(Buffer.compare(await readChecksummed(files, 'a'), content)).toBe(0);

    files.disk.get('a')[length >> 1] ^= 1;
    expect(await readChecksummed(files, 'a')).toBeNull();
  }
);

test('yields the thread while it checksums a large file', async () => {
  const rest = jest.fn(async () => {});
  const pacer = { isDue: () => true, rest };
  await writeChecksummed(memoryFiles(), 'a', contentOf(8 * BLOCK), pacer);
  expect(rest.mock.calls.length).toBeGreaterThanOrEqual(8);
});
