/** Keeps what recent imports gave; docs/stored-formats.md describes the files. */
import { createHash, type Hash } from 'node:crypto';
import { createReadStream, statSync } from 'node:fs';
import { readdir, readFile, rm, utimes } from 'node:fs/promises';
import { join, resolve } from 'node:path';

import { MEGABYTE } from '@train-timetable-map/timetable';

import { replaceFile } from '../feeds/replace-file';

const CACHE_VERSION = 'v1';
const DIGEST_BYTES = 32;
export const MOST_FILES = 40;
export const MOST_BYTES = 500 * MEGABYTE;

/** All that an import's result depends on. */
export interface ImportInputs {
  readonly paths: readonly string[];
  readonly options: unknown;
}

interface Entry {
  readonly read: () => Promise<Uint8Array | null>;
  readonly write: (packed: Uint8Array) => Promise<void>;
}

/** Differs after any write to one of the files. */
const changeTimesOf = (paths: readonly string[]): string =>
  paths
    .map((path) => statSync(path, { bigint: true }))
    .map(({ ino, size, ctimeNs }) => `${ino} ${size} ${ctimeNs}`)
    .join();

/** Removes the files used longest ago, until the rest are within the limits. */
async function prune(folder: string): Promise<void> {
  const files = (await readdir(folder)).flatMap((name) => {
    const path = join(folder, name);
    const stats = statSync(path, { throwIfNoEntry: false });
    return stats?.isFile() ? [{ path, stats }] : [];
  });
  files.sort((a, b) => b.stats.mtimeMs - a.stats.mtimeMs);
  let bytes = 0;
  for (const [index, { path, stats }] of files.entries()) {
    bytes += stats.size;
    if (index >= MOST_FILES || bytes > MOST_BYTES)
      await rm(path, { force: true });
  }
}

/**
 * An entry is named by the inputs' sizes, so that a new feed is not read through
 * before the import may refuse it. Null if an input, such as a pipe, is no file.
 */
function entryOf(
  folder: string,
  { paths, options }: ImportInputs
): Entry | null {
  const stats = paths.map((path) => statSync(path));
  if (!stats.every((each) => each.isFile())) return null;
  const sizes = paths.map((path, i) => [resolve(path), stats[i]!.size]);
  const startHash = (): Hash =>
    createHash('sha256').update(JSON.stringify([options, sizes]));
  const path = join(folder, `${CACHE_VERSION}.${startHash().digest('hex')}`);
  const changeTimes = changeTimesOf(paths);

  async function digestOf(packed: Uint8Array): Promise<Buffer> {
    const hash = startHash();
    for (const input of paths) {
      const pieces = createReadStream(input, { highWaterMark: MEGABYTE });
      for await (const piece of pieces) hash.update(piece);
    }
    return hash.update(packed).digest();
  }

  return {
    async read() {
      const stored = await readFile(path);
      const packed = new Uint8Array(
        stored.buffer,
        stored.byteOffset + DIGEST_BYTES,
        stored.length - DIGEST_BYTES
      );
      const digest = await digestOf(packed);
      if (!digest.equals(stored.subarray(0, DIGEST_BYTES))) return null;
      await utimes(path, new Date(), new Date()).catch(() => undefined);
      return packed;
    },
    async write(packed) {
      const digest = await digestOf(packed);
      if (changeTimesOf(paths) !== changeTimes) return;
      await replaceFile(path, async (file) => {
        await file.appendFile(digest);
        await file.appendFile(packed);
      });
      await prune(folder);
    },
  };
}

/**
 * What `runImport` gives, or gave for inputs of the same content. Any failure
 * but the import's own only costs an import.
 */
export async function cachedImport(
  folder: string,
  inputs: Promise<ImportInputs>,
  runImport: () => Promise<Uint8Array>
): Promise<Uint8Array> {
  const entry = await inputs
    .then((found) => entryOf(folder, found))
    .catch(() => null);
  const kept = await entry?.read().catch(() => null);
  if (kept) return kept;
  const packed = await runImport();
  await entry?.write(packed).catch(() => undefined);
  return packed;
}
