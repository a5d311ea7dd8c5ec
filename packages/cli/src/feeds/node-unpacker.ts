import { pipeline } from 'node:stream/promises';
import { crc32, createInflateRaw } from 'node:zlib';

import type { Unpacker } from '@train-timetable-map/timetable';

/** zlib inflates the next chunk on another thread while this one is parsed. */
export const nodeUnpacker: Unpacker = {
  crc32,
  inflate: (next, take) =>
    pipeline(
      async function* () {
        for (let block = await next(); block; block = await next()) yield block;
      },
      createInflateRaw({ chunkSize: 256 * 1024 }),
      async (chunks: AsyncIterable<Uint8Array>) => {
        for await (const chunk of chunks) await take(chunk);
      }
    ),
};
