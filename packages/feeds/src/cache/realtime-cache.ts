import type {
  Clock,
  FeedFailure,
  LiveSource,
} from '@train-timetable-map/timetable';

import { isFresh } from '../common/freshness';
import { downloadLive } from '../download/download-live';
import { toFailure } from '../download/to-failure';
import type { HttpGet } from '../http/http';

/** A call that reached nobody spent no quota, and may be repeated sooner. */
const UNREACHED_PAUSE_SEC = 30;

export interface CallLog {
  readonly calledAt: number;
  readonly pauseSec: number;
  /** When the cached message arrived. */
  readonly fetchedAt: number;
}

/** Where a market's last message and the log of its calls outlast a restart. */
export interface RealtimeStore {
  readonly readLog: () => Promise<CallLog | null>;
  readonly writeLog: (log: CallLog) => Promise<void>;
  readonly readMessage: () => Promise<Uint8Array | null>;
  readonly writeMessage: (bytes: Uint8Array) => Promise<void>;
  readonly withLock?: <T>(work: () => Promise<T>) => Promise<T>;
}

interface CachedMessage extends CallLog {
  /** The last message that arrived, of whatever age; null if none has. */
  readonly bytes: Uint8Array | null;
  /** Set if the server was called just now, and that failed. */
  readonly failure: FeedFailure | null;
}

/** Gives the newest message, calling the server only when its quota allows. */
export type RealtimeCache = () => Promise<CachedMessage>;

export function createRealtimeCache(
  { get, clock }: { readonly get: HttpGet; readonly clock: Clock },
  source: LiveSource,
  store: RealtimeStore
): RealtimeCache {
  // Also in memory, so that a full disk neither lifts the quota nor hides delays.
  let log: CallLog = { calledAt: 0, pauseSec: 0, fetchedAt: 0 };
  let bytes: Uint8Array | null = null;
  let running: Promise<CachedMessage> | undefined;

  const ignore = (): null => null;
  const updateLog = (change: Partial<CallLog>): Promise<unknown> =>
    store.writeLog((log = { ...log, ...change })).catch(ignore);

  async function loadIfNewer(): Promise<void> {
    const stored = await store.readLog();
    if (!stored) return;
    const lead =
      stored.calledAt - log.calledAt || stored.fetchedAt - log.fetchedAt;
    if (lead <= 0) return;
    log = stored;
    bytes = await store.readMessage();
  }

  async function call(): Promise<FeedFailure | null> {
    await updateLog({ calledAt: clock(), pauseSec: source.intervalSec });
    try {
      bytes = await downloadLive(get, source);
      await store.writeMessage(bytes).catch(ignore);
      await updateLog({ fetchedAt: clock() });
      return null;
    } catch (error) {
      const failure = toFailure(error);
      if (failure.code === 'unreachable') {
        await updateLog({
          pauseSec: Math.min(log.pauseSec, UNREACHED_PAUSE_SEC),
        });
      }
      return failure;
    }
  }

  async function read(): Promise<CachedMessage> {
    await loadIfNewer().catch(ignore);
    const isPaused = isFresh(log.calledAt, log.pauseSec, clock());
    const failure = isPaused ? null : await call();
    return { ...log, bytes, failure };
  }

  return () =>
    (running ??= (store.withLock?.(read) ?? read()).finally(
      () => (running = undefined)
    ));
}
