import { readFile } from 'node:fs/promises';

import {
  FeedError,
  type FeedFailure,
  type ImportRequest,
  type RailLoader,
  unpaced,
} from '@train-timetable-map/timetable';
import type { ResultAsync } from 'neverthrow';

import { inPackage } from '../package-root';
import { nodeUnpacker } from './node-unpacker';
import { openByteSource } from './read-file';

export interface ZipOnDisk {
  /** The id of its `FeedSource`, or the market's code for a single zip. */
  readonly id: string;
  readonly path: string;
}

/** Runs one of the import's entries on zips on disk, and throws its failure. */
export async function importZips<T>(
  run: (request: ImportRequest) => ResultAsync<T, FeedFailure>,
  zips: readonly ZipOnDisk[],
  request: Pick<ImportRequest, 'market'> & Partial<ImportRequest>
): Promise<T> {
  const files = await Promise.all(
    zips.map(async ({ id, path }) => ({
      id,
      bytes: await openByteSource(path),
    }))
  );
  const result = await run({
    loadRail: loadBundledRail,
    pacer: unpaced,
    unpacker: nodeUnpacker,
    ...request,
    files,
  });
  await Promise.all(files.map(({ bytes }) => bytes.close()));
  if (result.isOk()) return result.value;
  throw new FeedError(result.error.code, result.error.detail);
}

export const loadBundledRail: RailLoader = (region) =>
  readFile(inPackage('assets', 'rail', `${region}.bin`));
