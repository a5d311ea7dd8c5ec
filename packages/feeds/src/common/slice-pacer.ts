import { FeedError, type Pacer } from '@train-timetable-map/timetable';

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
      if (signal?.aborted) throw new FeedError('cancelled', 'It was stopped');
      sliceEnd = performance.now() + SLICE_MS;
    },
  };
}
