import { readFile, stat } from 'node:fs/promises';

import type { RealtimeStore } from '@train-timetable-map/feeds';
import type { Clock } from '@train-timetable-map/timetable';

import { replaceFile } from './replace-file';

/** The message's modification time is when it arrived. */
export const realtimeFileStore = (
  path: string,
  pauseSec: number,
  clock: Clock
): RealtimeStore => ({
  readLog: async () => ({
    calledAt: Number(await readFile(`${path}.called`, 'utf8')) || 0,
    pauseSec,
    fetchedAt: await stat(path).then(
      ({ mtimeMs }) => Math.round(mtimeMs / 1000),
      () => 0
    ),
  }),
  writeLog: ({ calledAt }) =>
    replaceFile(`${path}.called`, (file) =>
      file.appendFile(`${Math.floor(calledAt)}`)
    ),
  readMessage: () => readFile(path),
  writeMessage: (bytes) =>
    replaceFile(path, async (file) => {
      const now = Math.floor(clock());
      await file.appendFile(bytes);
      await file.utimes(now, now);
    }),
});
