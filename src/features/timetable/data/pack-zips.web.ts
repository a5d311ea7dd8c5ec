import { packZips as packInThisThread } from '@train-timetable-map/feeds';
import { FeedError } from '@train-timetable-map/timetable';
import { proxy, transfer, wrap } from 'comlink';

import type { ImportWorker } from './import-worker';
import { receiveError, sendError } from './worker-errors';

/** Each import has a worker of its own, whose end frees its memory. */
const packInWorker: typeof packInThisThread = async (
  { loadRail, revision },
  { code },
  input,
  { signal, onProgress }
) => {
  // eslint-disable-next-line no-restricted-properties -- passed on unread
  const replaces = input.replaces?.map((timetable) => timetable.columns);
  // eslint-disable-next-line no-restricted-globals -- never runs in Hermes
  const worker = new Worker('/import-worker.js');
  const ended = new AbortController();
  const interrupted = new Promise<never>((_, reject) => {
    const cancel = (): void =>
      reject(new FeedError('cancelled', 'It was stopped'));
    if (signal.aborted) cancel();
    signal.addEventListener('abort', cancel, { signal: ended.signal });
    worker.onerror = () =>
      reject(new FeedError('unreachable', 'The importer could not be loaded'));
  });
  try {
    onProgress('reading', 0);
    return await Promise.race([
      interrupted,
      wrap<ImportWorker>(worker)(
        { ...input, replaces, code, revision },
        proxy((region) =>
          loadRail(region).then(
            (lines) =>
              transfer(
                lines,
                [lines].flat().map(({ buffer }) => buffer)
              ),
            sendError
          )
        ),
        // Progress has a channel of its own, so it may arrive after the result.
        proxy((...progress) => ended.signal.aborted || onProgress(...progress))
      ).catch(receiveError),
    ]);
  } finally {
    ended.abort();
    worker.terminate();
  }
};

/** Expo's development server does not bundle the worker. */
export const packZips = __DEV__ ? packInThisThread : packInWorker;
