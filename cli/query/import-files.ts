import { open, readFile } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { crc32, createInflateRaw, gunzipSync } from 'node:zlib';

import type { Unpacker } from '@/features/timetable/domain/import/files/unpacker';
import type { ByteSource } from '@/features/timetable/domain/import/import-request';
import { packRailLines } from '@/features/timetable/domain/track/rail-lines';
import type { RailLoader } from '@/features/timetable/domain/track/track-request';

import { inPackage } from '../package-root';

/** The files that an import reads, on Node's file system. */

export async function openByteSource(
  path: string
): Promise<ByteSource & { readonly close: () => Promise<void> }> {
  const file = await open(path);
  const stats = await file.stat();
  if (!stats.isFile()) {
    await file.close();
    throw new Error(`${path} is not a file. Give the feed as a zip.`);
  }
  return {
    size: stats.size,
    read: async (offset, length) => {
      const bytes = new Uint8Array(length);
      const { bytesRead } = await file.read(bytes, 0, length, offset);
      return bytes.subarray(0, bytesRead);
    },
    close: () => file.close(),
  };
}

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

/** Node's own error for a folder does not name it. */
export const readNamedFile = (path: string): Promise<Buffer> =>
  readFile(path).catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'EISDIR' ? new Error(`${path} is not a file.`) : error;
  });

export const loadBundledRail: RailLoader = (region) =>
  readFile(inPackage('assets', 'rail', `${region}.bin`));

/** The lines of a .geojson or .geojson.gz file, in place of the bundled ones. */
export async function readRailFile(path: string): Promise<RailLoader> {
  const bytes = await readNamedFile(path);
  try {
    const plain = path.endsWith('.gz') ? gunzipSync(bytes) : bytes;
    const lines = packRailLines(JSON.parse(new TextDecoder().decode(plain)));
    return () => Promise.resolve(lines);
  } catch (error) {
    throw new Error(`${path} holds no rail lines: ${(error as Error).message}`);
  }
}
