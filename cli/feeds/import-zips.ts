import type { ResultAsync } from 'neverthrow';

import { unpaced } from '@/core/pacer';
import type { FeedFailure } from '@/features/timetable/domain/feed-failure';
import { FeedRefusal } from '@/features/timetable/domain/feed-failure';
import type { ImportRequest } from '@/features/timetable/domain/import/import-request';

import {
  loadBundledRail,
  nodeUnpacker,
  openByteSource,
} from '../query/import-files';
import type { ShelvedZip } from './feed-shelf';

/** Runs one of the import's entries on zips on disk, and throws its failure. */
export async function importZips<T>(
  run: (request: ImportRequest) => ResultAsync<T, FeedFailure>,
  zips: readonly ShelvedZip[],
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
  throw new FeedRefusal(result.error.code, result.error.detail);
}
