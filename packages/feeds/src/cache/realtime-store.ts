import {
  readChecksummed,
  readChecksummedJson,
  writeChecksummed,
  writeChecksummedJson,
} from './checksummed-file';
import type { FileStore } from './file-store';
import { CACHE_VERSION } from './market-cache';
import type { RealtimeStore } from './realtime-cache';

const stemOf = (liveName: string): string =>
  `${CACHE_VERSION}.live.${liveName}`;

export const messageFileOf = (liveName: string): string =>
  `${stemOf(liveName)}.pb`;

/** The app's store, which its tabs and background tasks share. */
export function openRealtimeStore(
  files: FileStore,
  liveName: string
): RealtimeStore {
  const name = stemOf(liveName);
  const message = messageFileOf(liveName);
  return {
    readLog: () => readChecksummedJson(files, `${name}.log`),
    writeLog: (log) => writeChecksummedJson(files, `${name}.log`, log),
    readMessage: () => readChecksummed(files, message),
    writeMessage: (bytes) => writeChecksummed(files, message, bytes),
    withLock: (work) => files.withLock(name, work),
  };
}
