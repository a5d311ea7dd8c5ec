import type {
  Clock,
  Snapshot,
  Timetable,
} from '@train-timetable-map/timetable';

import { isFresh } from '../common/freshness';
import type { MarketRepository } from '../repository/feed-repository';

/** Pairs one timetable with its newest live data. */
export interface LivePoller {
  /** The same object until the live data changes or expires. */
  readonly snapshot: () => Snapshot;
  readonly awaitsLive: () => boolean;
  /** Polls if that is due, and returns when to call again. */
  readonly pollIfDue: () => number;
}

export function createLivePoller(
  marketRepository: MarketRepository,
  timetable: Timetable,
  clock: Clock,
  onChange: () => void
): LivePoller {
  const { realtime } = marketRepository.market;
  let snapshot: Snapshot = { timetable, live: null };
  let awaitsLive = realtime !== null;
  let pollAt = 0;
  let expiresAt = 0;

  async function poll(): Promise<void> {
    pollAt = Infinity;
    const polled = await marketRepository.pollLive(timetable);
    // A damaged message takes nothing away before its time.
    if (polled.live) {
      snapshot = { timetable, live: polled.live };
      expiresAt = polled.expiresAt;
    }
    awaitsLive = false;
    pollAt = polled.nextCallAt;
    onChange();
  }

  return {
    awaitsLive: () => awaitsLive,
    snapshot() {
      if (snapshot.live && clock() > expiresAt) {
        snapshot = { timetable, live: null };
      }
      return snapshot;
    },
    pollIfDue() {
      if (!realtime) return Infinity;
      const { intervalSec } = realtime;
      const isPaused = isFresh(pollAt - intervalSec, intervalSec, clock());
      if (pollAt < Infinity && !isPaused) poll();
      return Math.min(pollAt, snapshot.live ? expiresAt + 1 : Infinity);
    },
  };
}
