import { type Pacer, unpaced } from '@train-timetable-map/timetable';

import type { FileStore } from './file-store';

/** After the content, padded to whole words: its length and two sums. */
const TRAILER_WORDS = 3;
const WORDS_AT_ONCE = 32_768;

type Sums = readonly [number, number];
const NO_SUMS: Sums = [1, 0];

/**
 * Fletcher's sums over 32-bit words. Without a JIT this takes a fraction of
 * the time of a CRC, and the whole timetable passes through it at each launch.
 */
function sumsOf(words: Uint32Array, before: Sums): Sums {
  let [low, high] = before;
  for (let i = 0, end = words.length; i < end; i++) {
    low = (low + words[i]!) | 0;
    high = (high + low) | 0;
  }
  return [low >>> 0, high >>> 0];
}

export async function writeChecksummed(
  files: FileStore,
  name: string,
  content: Uint8Array,
  pacer: Pacer = unpaced
): Promise<void> {
  const words = new Uint32Array(Math.ceil(content.length / 4) + TRAILER_WORDS);
  const bytes = new Uint8Array(words.buffer);
  words[words.length - TRAILER_WORDS] = content.length;
  const summed = words.subarray(0, -2);
  let sums = NO_SUMS;
  for (let from = 0; from < summed.length; from += WORDS_AT_ONCE) {
    const to = from + WORDS_AT_ONCE;
    bytes.set(content.subarray(from * 4, to * 4), from * 4);
    sums = sumsOf(summed.subarray(from, to), sums);
    if (pacer.isDue()) await pacer.rest();
  }
  words.set(sums, summed.length);
  return files.write(name, bytes);
}

/** The content; null if the file is missing, cut short or damaged. */
export async function readChecksummed(
  files: FileStore,
  name: string
): Promise<Uint8Array | null> {
  const stored = await files.read(name);
  if (!stored || stored.length % 4 !== 0) return null;
  const bytes = stored.byteOffset % 4 === 0 ? stored : new Uint8Array(stored);
  const count = bytes.length / 4;
  if (count < TRAILER_WORDS) return null;
  const words = new Uint32Array(bytes.buffer, bytes.byteOffset, count);
  const [low, high] = sumsOf(words.subarray(0, -2), NO_SUMS);
  return words[count - 2] === low && words[count - 1] === high
    ? bytes.subarray(0, words[count - TRAILER_WORDS])
    : null;
}

export const writeChecksummedJson = (
  files: FileStore,
  name: string,
  value: unknown
): Promise<void> =>
  writeChecksummed(
    files,
    name,
    new TextEncoder().encode(JSON.stringify(value))
  );

/** The checksum and the version in the file's name guarantee the type. */
export async function readChecksummedJson<T>(
  files: FileStore,
  name: string
): Promise<T | null> {
  const bytes = await readChecksummed(files, name);
  return bytes && (JSON.parse(new TextDecoder().decode(bytes)) as T);
}
