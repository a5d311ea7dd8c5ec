// The web app's import worker, which scripts/web-workers.js bundles.
import {
  type PackInput,
  packZips,
  type UpdateJob,
} from '@train-timetable-map/feeds';
import {
  type MarketCode,
  MARKETS,
  type RailLoader,
  Timetable,
} from '@train-timetable-map/timetable';
import { expose, transfer } from 'comlink';

import { createFileStore } from './file-store.web';
import { receiveError, sendError } from './worker-errors';

type OnProgress = UpdateJob['onProgress'];

interface SentInput extends Omit<PackInput, 'replaces'> {
  readonly code: MarketCode;
  readonly revision: string;
  readonly replaces?: readonly Timetable['columns'][];
}

/** Each report is a task for the page, and the import makes thousands. */
function byPercent(onProgress: OnProgress): OnProgress {
  let last: string | undefined;
  return (stage, share) => {
    const step = `${stage} ${Math.round((share ?? 0) * 100)}`;
    if (step !== last) onProgress(stage, share);
    last = step;
  };
}

const pack = (
  { code, revision, replaces, ...input }: SentInput,
  loadRail: RailLoader,
  onProgress: OnProgress
): ReturnType<typeof packZips> =>
  packZips(
    {
      files: createFileStore(),
      loadRail: (region) => loadRail(region).catch(receiveError),
      yieldThread: async () => undefined,
      revision,
    },
    MARKETS[code],
    { ...input, replaces: replaces?.map((it) => new Timetable(it)) },
    // The page cancels by ending the worker.
    { signal: new AbortController().signal, onProgress: byPercent(onProgress) }
  ).then((packed) => transfer(packed, [packed.bytes.buffer]), sendError);

export type ImportWorker = typeof pack;

expose(pack);
