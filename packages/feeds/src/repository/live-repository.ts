import {
  ALERT_EXPIRY_SEC,
  type LiveData,
  liveExpiresAt,
  type Market,
  readAlerts,
  readLiveData,
  type ServiceAlert,
  type Timetable,
} from '@train-timetable-map/timetable';

import {
  createRealtimeCache,
  type RealtimeCache,
} from '../cache/realtime-cache';
import { openRealtimeStore } from '../cache/realtime-store';
import {
  type LiveKind,
  liveNameOf,
  liveSourceOf,
} from '../download/feed-addresses';
import type { RepositoryDeps } from './repository-deps';

export interface Poll<Data> {
  /** Null if there is none, or it is expired, damaged or for other trips. */
  readonly data: Data | null;
  /** The last instant at which `data` may be shown. */
  readonly expiresAt: number;
  readonly nextCallAt: number;
}

/** Each call asks the server only if that feed's quota allows. */
export interface LiveRepository {
  readonly pollLive: (timetable: Timetable) => Promise<Poll<LiveData>>;
  readonly pollAlerts: () => Promise<Poll<ServiceAlert[]>>;
}

export function createLiveRepository(
  deps: RepositoryDeps,
  market: Market
): LiveRepository {
  function cacheOf(kind: LiveKind): RealtimeCache | null {
    const source = liveSourceOf(market, deps.feedBase, kind);
    const store = openRealtimeStore(deps.files, liveNameOf(market.code, kind));
    return source && createRealtimeCache(deps, source, store);
  }

  async function poll<Data>(
    cache: RealtimeCache | null,
    read: (
      bytes: Uint8Array,
      fetchedAt: number
    ) => Omit<Poll<Data>, 'nextCallAt'> | null
  ): Promise<Poll<Data>> {
    if (!cache) return { data: null, expiresAt: 0, nextCallAt: Infinity };
    const { bytes, fetchedAt, calledAt, pauseSec } = await cache();
    const nextCallAt = calledAt + pauseSec;
    const result = bytes && read(bytes, fetchedAt);
    return result && deps.clock() <= result.expiresAt
      ? { ...result, nextCallAt }
      : { data: null, expiresAt: 0, nextCallAt };
  }

  const [updates, alerts] = [cacheOf('realtime'), cacheOf('alerts')];
  // By timetable, so that a market that is left frees its memory.
  const lastRead = new WeakMap<Timetable, LiveData>();
  return {
    pollLive: (timetable) =>
      poll(updates, (bytes, fetchedAt) => {
        const read = readLiveData(
          timetable,
          bytes,
          fetchedAt,
          lastRead.get(timetable)
        ).unwrapOr(null);
        if (!read) return null;
        lastRead.set(timetable, read);
        // A publisher's clock that runs ahead must not keep its data from ageing.
        const data = {
          ...read,
          timestamp: Math.min(read.timestamp, fetchedAt),
        };
        const { intervalSec } = market.realtime!;
        return { data, expiresAt: liveExpiresAt(data, fetchedAt, intervalSec) };
      }),
    pollAlerts: () =>
      poll(alerts, (bytes, fetchedAt) => ({
        data: readAlerts(bytes, fetchedAt, market.alerts?.bounds),
        expiresAt: fetchedAt + ALERT_EXPIRY_SEC,
      })),
  };
}
