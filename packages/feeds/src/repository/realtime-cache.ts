import type { LiveSource, MarketCode } from '@train-timetable-map/timetable';

import {
  readChecksummed,
  readChecksummedJson,
  writeChecksummed,
  writeChecksummedJson,
} from '../cache/checksummed-file';
import { CACHE_VERSION } from '../cache/market-cache';
import { downloadLive } from '../download/download-live';
import { toFailure } from '../download/to-failure';
import type { RepositoryDeps } from './repository-deps';

/** A call that reached nobody spent no quota, and may be repeated sooner. */
const UNREACHED_PAUSE_SEC = 30;

interface CallLog {
  readonly calledAt: number;
  readonly pauseSec: number;
  /** When the kept message arrived. */
  readonly fetchedAt: number;
}

export interface LiveMessage {
  /** The last message that arrived, of whatever age; null if none has. */
  readonly bytes: Uint8Array | null;
  readonly fetchedAt: number;
  /** Before this instant, asking again gives the same message. */
  readonly nextCallAt: number;
}

/**
 * Gives a market's newest live message, calling the server only when its quota
 * allows. The log is on disk, so restarts, tabs and background tasks share it.
 */
export function createRealtimeCache(
  { files, get, clock }: RepositoryDeps,
  code: MarketCode,
  source: LiveSource
): () => Promise<LiveMessage> {
  const name = `${CACHE_VERSION}.live.${code}`;
  // Also held in memory, so that a full disk neither lifts the quota nor
  // withholds the delays.
  let log: CallLog = { calledAt: 0, pauseSec: 0, fetchedAt: 0 };
  let bytes: Uint8Array | null = null;

  const ignore = (): null => null;
  const note = (change: Partial<CallLog>): Promise<unknown> =>
    writeChecksummedJson(
      files,
      `${name}.log`,
      (log = { ...log, ...change })
    ).catch(ignore);

  async function catchUp(): Promise<void> {
    const stored = await readChecksummedJson<CallLog>(files, `${name}.log`);
    if (!stored || stored.calledAt <= log.calledAt) return;
    log = stored;
    bytes = await readChecksummed(files, `${name}.pb`);
  }

  async function call(): Promise<void> {
    await note({ calledAt: clock(), pauseSec: source.intervalSec });
    try {
      bytes = await downloadLive(get, source);
      await writeChecksummed(files, `${name}.pb`, bytes).catch(ignore);
      await note({ fetchedAt: clock() });
    } catch (error) {
      if (toFailure(error).code !== 'unreachable') return;
      await note({ pauseSec: Math.min(log.pauseSec, UNREACHED_PAUSE_SEC) });
    }
  }

  return () =>
    files.withLock(name, async () => {
      await catchUp().catch(ignore);
      // A call in the future means that the clock has been set back.
      const since = clock() - log.calledAt;
      if (since >= log.pauseSec || since < -log.pauseSec) await call();
      const { calledAt, pauseSec, fetchedAt } = log;
      return { bytes, fetchedAt, nextCallAt: calledAt + pauseSec };
    });
}
