import type { FeedFailure } from '@train-timetable-map/timetable';

import { toFailure } from './to-failure';

/**
 * Downloads a market's feeds in turn, and gives the failures by feed id. Throws
 * if all fail, or for a cause that is not the publisher's.
 */
export async function tryEachFeed<Source extends { readonly id: string }>(
  sources: readonly Source[],
  download: (source: Source, index: number) => Promise<void>
): Promise<Map<string, FeedFailure>> {
  const failures = new Map<string, FeedFailure>();
  let firstError: unknown;
  for (const [index, source] of sources.entries()) {
    try {
      await download(source, index);
    } catch (error) {
      const failure = toFailure(error);
      if (['cancelled', 'storage'].includes(failure.code)) throw error;
      failures.set(source.id, failure);
      firstError ??= error;
    }
  }
  if (failures.size === sources.length) throw firstError;
  return failures;
}
