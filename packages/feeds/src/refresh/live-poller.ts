import {
  type Clock,
  type LiveSource,
  type Snapshot,
  type Timetable,
  withLive,
} from '@train-timetable-map/timetable';

import { isFresh } from '../common/freshness';
import type { MarketRepository } from '../repository/feed-repository';
import type { Poll } from '../repository/live-repository';

/** Pairs one timetable with its newest live data and service alerts. */
export interface LivePoller {
  /** The same object until the live data changes or expires. */
  readonly snapshot: () => Snapshot;
  readonly awaitsLive: () => boolean;
  /** Polls if that is due, and returns when to call again. */
  readonly pollIfDue: () => number;
}

interface FeedPoller<Data> {
  /** Null once it has expired. */
  readonly current: () => Data | null;
  readonly awaitsFirst: () => boolean;
  readonly pollIfDue: () => number;
}

function createFeedPoller<Data>(
  source: LiveSource | null | undefined,
  ask: () => Promise<Poll<Data>>,
  clock: Clock,
  onChange: () => void
): FeedPoller<Data> {
  let data: Data | null = null;
  let awaitsFirst = Boolean(source);
  let pollAt = 0;
  let expiresAt = 0;

  async function poll(): Promise<void> {
    pollAt = Infinity;
    const polled = await ask();
    // A damaged message takes nothing away before its time.
    if (polled.data) ({ data, expiresAt } = polled);
    awaitsFirst = false;
    pollAt = polled.nextCallAt;
    onChange();
  }

  return {
    awaitsFirst: () => awaitsFirst,
    current() {
      if (clock() > expiresAt) data = null;
      return data;
    },
    pollIfDue() {
      if (!source) return Infinity;
      const { intervalSec } = source;
      const isPaused = isFresh(pollAt - intervalSec, intervalSec, clock());
      if (pollAt < Infinity && !isPaused) poll();
      return Math.min(pollAt, data ? expiresAt + 1 : Infinity);
    },
  };
}

export function createLivePoller(
  { market, pollLive, pollAlerts }: MarketRepository,
  timetable: Timetable,
  clock: Clock,
  onChange: () => void
): LivePoller {
  const updateFeed = createFeedPoller(
    market.realtime,
    () => pollLive(timetable),
    clock,
    onChange
  );
  const alertFeed = createFeedPoller(
    market.alerts,
    pollAlerts,
    clock,
    onChange
  );
  let snapshot = withLive(timetable, null);
  return {
    awaitsLive: updateFeed.awaitsFirst,
    snapshot() {
      const live = updateFeed.current();
      const alerts = alertFeed.current() ?? undefined;
      if (live !== snapshot.live || alerts !== snapshot.alerts) {
        snapshot = { ...withLive(timetable, live), alerts };
      }
      return snapshot;
    },
    pollIfDue: () => Math.min(updateFeed.pollIfDue(), alertFeed.pollIfDue()),
  };
}
