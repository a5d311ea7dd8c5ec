import { createReadStream } from 'node:fs';
import { type FileHandle, open, readFile, stat } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { crc32, createInflateRaw } from 'node:zlib';

import {
  type ByteSource,
  MEGABYTE,
  type RailLoader,
  type Unpacker,
} from '@train-timetable-map/timetable';

import { inPackage } from '../package-root';

/** The files that an import reads, on Node's file system. */

export interface OpenSource extends ByteSource {
  readonly close: () => Promise<void>;
}

export async function openByteSource(path: string): Promise<OpenSource> {
  if (!(await stat(path)).isFile()) throw new Error(`${path} is not a file.`);
  return byteSourceOf(await open(path));
}

export async function byteSourceOf(file: FileHandle): Promise<OpenSource> {
  return {
    size: (await file.stat()).size,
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

/** A whole file or pipe, of which no more than the limit is ever read. */
export async function readUpTo(limit: number, path: string): Promise<Buffer> {
  const tooLarge = new Error(`${path} is over ${limit / MEGABYTE} MB.`);
  const stats = await stat(path);
  // Node's own error for a folder does not name it.
  if (stats.isDirectory()) throw new Error(`${path} is not a file.`);
  if (stats.size > limit) throw tooLarge;
  const pieces = await createReadStream(path, { end: limit }).toArray();
  const bytes = Buffer.concat(pieces);
  if (bytes.length > limit) throw tooLarge;
  return bytes;
}

export const loadBundledRail: RailLoader = (region) =>
  readFile(inPackage('assets', 'rail', `${region}.bin`));
