import {
  readChecksummed,
  readChecksummedJson,
  writeChecksummed,
  writeChecksummedJson,
} from './checksummed-file';
import type { FileStore } from './file-store';
import { CACHE_VERSION } from './market-cache';
import type { RealtimeStore } from './realtime-cache';

/** The app's store, which its tabs and background tasks share. */
export function openRealtimeStore(
  files: FileStore,
  liveName: string
): RealtimeStore {
  const name = `${CACHE_VERSION}.live.${liveName}`;
  return {
    readLog: () => readChecksummedJson(files, `${name}.log`),
    writeLog: (log) => writeChecksummedJson(files, `${name}.log`, log),
    readMessage: () => readChecksummed(files, `${name}.pb`),
    writeMessage: (bytes) => writeChecksummed(files, `${name}.pb`, bytes),
    withLock: (work) => files.withLock(name, work),
  };
}
