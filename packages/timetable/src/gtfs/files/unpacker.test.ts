import { deflateSync } from 'fflate';

import { nodeUnpacker } from '../../../../cli/src/feeds/node-unpacker';
import { inflate as inBrowser } from './inflate.web';
import { portableUnpacker } from './unpacker';

const TEXT = Buffer.from(
  Array.from({ length: 60_000 }, (_, i) => `${(i * i) % 9973},Łódź`).join('\n')
);

describe.each([
  ['on a phone', portableUnpacker.inflate],
  ['in a browser', inBrowser],
  ['in Node', nodeUnpacker.inflate],
])('inflating %s', (_, inflate) => {
  function blocksOf(packed: Uint8Array, size: number) {
    let at = 0;
    return async () =>
      at < packed.length ? packed.subarray(at, (at += size)) : null;
  }

  test.each([
    ['text in one block', TEXT, 6, 1e6],
    ['text in small blocks', TEXT, 6, 777],
    ['bytes that are only stored', TEXT, 0, 50_000],
    ['one byte repeated', Buffer.alloc(1 << 20, 'x'), 9, 1e6],
    ['nothing', Buffer.alloc(0), 6, 1],
  ] as const)('gives back %s', async (_, bytes, level, size) => {
    const parts: Buffer[] = [];
    await inflate(
      blocksOf(deflateSync(bytes, { level }), size),
      async (part) => {
        parts.push(Buffer.from(part));
      }
    );
    expect(Buffer.concat(parts).equals(bytes)).toBe(true);
  });

  test('rejects a stream that is not deflate', async () => {
    const next = blocksOf(new Uint8Array(100).fill(0xff), 100);
    await expect(inflate(next, async () => {})).rejects.toBeDefined();
  });

  test('passes on failures of its input and output', async () => {
    const failure = new Error('stopped');
    const fail = () => Promise.reject(failure);
    await expect(inflate(fail, async () => {})).rejects.toBe(failure);
    const next = blocksOf(deflateSync(TEXT), 1000);
    await expect(inflate(next, fail)).rejects.toBe(failure);
  });
});
