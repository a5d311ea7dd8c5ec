import {
  type AppStatus,
  type CachedTimetable,
  createLivePoller,
  createRefresher,
  createTimer,
  type FeedRepository,
  isOffline,
  type LivePoller,
  type Refresher,
  selectTimetable,
} from '@train-timetable-map/feeds';
import type { Clock, MarketCode } from '@train-timetable-map/timetable';

import type { Toasts } from '@/core/toast/toasts';

import type { TimetableState } from './timetable-state';

export interface TimetableStoreDeps {
  readonly repository: FeedRepository;
  readonly appStatus: AppStatus;
  readonly clock: Clock;
  readonly toasts: Pick<Toasts, 'show'>;
}

/** The selected market's work, which ends with the selection. */
export interface Session {
  readonly code: MarketCode;
  readonly refresher: Refresher;
  readonly end: () => void;
}

/** Reading the cache again gives new objects for the same timetable. */
const isSame = (
  { entry: a }: CachedTimetable,
  { entry: b }: CachedTimetable
): boolean => a.packed === b.packed && a.downloadedAt === b.downloadedAt;

export function startSession(
  { repository, appStatus, clock, toasts }: TimetableStoreDeps,
  code: MarketCode,
  show: (state: TimetableState) => void
): Session {
  const marketRepository = repository.forMarket(code);
  const { market } = marketRepository;
  const timer = createTimer(clock, review);
  const refresher = createRefresher({
    marketRepository,
    clock,
    isMetered: appStatus.isMetered,
    onChange: review,
    onFailure(failure) {
      // Without a timetable, the screens themselves show the cause and Retry.
      if (!shown) return;
      toasts.show({
        text: (t) => t(`timetable.failures.${failure.code}`),
        action: {
          label: 'common.retry',
          run: () => ended || refresher.retry(),
        },
      });
    },
  });
  let shown:
    | { readonly current: CachedTimetable; readonly poller: LivePoller }
    | undefined;
  let ended = false;

  function describe(): TimetableState {
    const { cached, update, failure } = refresher.getState();
    if (!shown) return { market, ...update! };
    return {
      market,
      status: 'ready',
      snapshot: shown.poller.snapshot(),
      downloadedAt: shown.current.entry.downloadedAt,
      unreached: cached.readable.at(-1)?.entry.unreached,
      refresh: update,
      isBehind: failure !== null,
      isOffline:
        !appStatus.isOnline() || (failure !== null && isOffline(failure)),
      awaitsLive: shown.poller.awaitsLive(),
    };
  }

  /** Shows how things stand, starts what is due, and sleeps until more is. */
  function review(): void {
    if (ended) return;
    const now = clock();
    const { cached, update } = refresher.getState();
    if (update?.status === 'removed') shown = undefined;
    const current = selectTimetable(cached.readable, now);
    if (current && !(shown && isSame(current, shown.current))) {
      const poller = createLivePoller(
        marketRepository,
        current.timetable,
        clock,
        review
      );
      shown = { current, poller };
    }
    show(describe());
    if (ended || !appStatus.isForeground()) return timer.clear();
    if (now >= refresher.dueAt()) refresher.run();
    timer.set(
      Math.min(
        refresher.dueAt(),
        shown?.poller.pollIfDue() ?? Infinity,
        ...cached.readable
          .map(({ timetable }) => timetable.startsAt)
          .filter((start) => start > now)
      )
    );
  }

  let wasOnline = appStatus.isOnline();
  const unsubscribe = appStatus.subscribe(() => {
    if (appStatus.isOnline() && !wasOnline) refresher.onReconnect();
    wasOnline = appStatus.isOnline();
    refresher.onNetworkChange();
    review();
  });
  review();

  return {
    code,
    refresher,
    end() {
      ended = true;
      unsubscribe();
      timer.clear();
      refresher.cancel();
    },
  };
}
