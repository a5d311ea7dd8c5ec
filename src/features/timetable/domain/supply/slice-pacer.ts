import type { Pacer } from '@/core/pacer';

import { FeedRefusal } from '../feed-failure';

export const SLICE_MS = 10;

export function createSlicePacer(
  yieldThread: () => Promise<void>,
  signal?: AbortSignal
): Pacer {
  let sliceEnd = performance.now() + SLICE_MS;
  return {
    isDue: () => performance.now() >= sliceEnd,
    async rest() {
      await yieldThread();
      if (signal?.aborted) throw new FeedRefusal('cancelled', 'It was stopped');
      sliceEnd = performance.now() + SLICE_MS;
    },
  };
}
