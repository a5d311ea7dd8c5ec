import { createReadStream } from 'node:fs';
import { type FileHandle, open, stat } from 'node:fs/promises';

import { type ByteSource, MEGABYTE } from '@train-timetable-map/timetable';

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
