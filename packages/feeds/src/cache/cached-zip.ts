import {
  type ByteSource,
  FeedError,
  joinArrays,
  type Pacer,
} from '@train-timetable-map/timetable';

import type { Edition } from '../download/edition';
import { readChecksummed, writeChecksummed } from './checksummed-file';
import type { FileStore } from './file-store';

export const PART_BYTES = 1 << 20;

/** A downloaded zip, stored as the files `<stem>.0`, `<stem>.1` and so on. */
export interface CachedZip {
  readonly id: string;
  readonly edition: Edition;
  readonly stem: string;
  readonly size: number;
}

export function partNames({ stem, size }: CachedZip): string[] {
  const length = Math.ceil(size / PART_BYTES);
  return Array.from({ length }, (_, part) => `${stem}.${part}`);
}

export interface PartSink {
  readonly write: (piece: Uint8Array) => Promise<void>;
  /** Writes the last part. */
  readonly end: () => Promise<Pick<CachedZip, 'stem' | 'size'>>;
}

/** `start` is the size of the whole parts that the stem already has. */
export function createPartSink(
  files: FileStore,
  stem: string,
  pacer: Pacer,
  start = 0
): PartSink {
  const part = new Uint8Array(PART_BYTES);
  let size = start;
  const save = (length: number): Promise<void> => {
    const name = `${stem}.${(size - length) / PART_BYTES}`;
    return writeChecksummed(files, name, part.subarray(0, length));
  };
  return {
    async write(piece) {
      for (let rest = piece; rest.length > 0;) {
        const filled = size % PART_BYTES;
        const fitting = rest.subarray(0, PART_BYTES - filled);
        part.set(fitting, filled);
        size += fitting.length;
        rest = rest.subarray(fitting.length);
        if (size % PART_BYTES === 0) await save(PART_BYTES);
        if (pacer.isDue()) await pacer.rest();
      }
    },
    async end() {
      if (size % PART_BYTES > 0) await save(size % PART_BYTES);
      return { stem, size };
    },
  };
}

/** Holds one part in memory at a time. */
export function openCachedZip(files: FileStore, zip: CachedZip): ByteSource {
  let last: { readonly part: number; readonly bytes: Uint8Array } | undefined;

  async function load(part: number): Promise<Uint8Array> {
    if (last?.part === part) return last.bytes;
    const bytes = await readChecksummed(files, `${zip.stem}.${part}`);
    if (!bytes) throw new FeedError('storage', 'The kept download is damaged');
    last = { part, bytes };
    return bytes;
  }

  return {
    size: zip.size,
    async read(offset, length) {
      const end = Math.min(offset + length, zip.size);
      const pieces: Uint8Array[] = [];
      for (let at = offset; at < end;) {
        const part = Math.floor(at / PART_BYTES);
        const start = part * PART_BYTES;
        pieces.push((await load(part)).subarray(at - start, end - start));
        at = start + PART_BYTES;
      }
      return joinArrays(Uint8Array, pieces);
    },
  };
}
