import {
  type Clock,
  DAY,
  type FeedFailure,
  MEGABYTE,
} from '@train-timetable-map/timetable';

import { backOffSec } from '../common/back-off';
import { isFresh } from '../common/freshness';
import { ASK_ABOVE_BYTES } from '../download/download-feed';
import { isOffline } from '../download/to-failure';
import type { CachedTimetables } from '../repository/cached-timetables';
import {
  type MarketRepository,
  NO_TIMETABLES,
} from '../repository/feed-repository';
import type { UpdateJob } from '../repository/repository-deps';
import { isCurrent, periodOf } from './refresh-period';
import type { UpdateState } from './update-state';

/** While the server is still getting its surveyed rail lines. */
const RAIL_CHECK_SEC = 15;

/** On mobile data, for an update or another try at a first download. */
const ASK_ABOVE_METERED_BYTES = 10 * MEGABYTE;

/** Progress within a stage is passed on this often, to spare renders. */
const PROGRESS_MS = 200;

interface RefreshState {
  readonly cached: CachedTimetables;
  readonly update: UpdateState | null;
  /** Why the last refresh failed; it stands while the next is under way. */
  readonly failure: FeedFailure | null;
}

/** Opens one market's cache, and keeps it fresh. */
export interface Refresher {
  readonly getState: () => RefreshState;
  /** When `run` is next due; Infinity while it runs or waits for the user. */
  readonly dueAt: () => number;
  readonly run: () => void;
  /** Runs as if nothing had failed before. */
  readonly retry: () => void;
  readonly onReconnect: () => void;
  /** Drops a question that only mobile data gave rise to. */
  readonly onNetworkChange: () => void;
  readonly accept: () => void;
  readonly cancel: () => void;
  /** For a market that is being removed: has nothing, and waits for `retry`. */
  readonly forget: () => void;
}

interface RefresherDeps {
  readonly marketRepository: MarketRepository;
  readonly clock: Clock;
  readonly isMetered: () => boolean;
  readonly onChange: () => void;
  /** Called for the first of a series of failures. */
  readonly onFailure: (failure: FeedFailure) => void;
}

export function createRefresher(deps: RefresherDeps): Refresher {
  const { marketRepository, clock } = deps;
  let state: RefreshState = {
    cached: NO_TIMETABLES,
    update: { status: 'loading', stage: 'opening', share: null },
    failure: null,
  };
  let opened = false;
  let running: AbortController | null = null;
  let answer: ((agreed: boolean) => void) | undefined;
  /** What is left of the download that the user agreed to. */
  let agreedBytes = 0;
  let failures = 0;
  let reportedAt = 0;
  /** The next refresh is due `seconds` after `since`. */
  let wait = { since: 0, seconds: 0 };
  /** When to look for better rail lines. */
  let railDueAt = Infinity;

  function change(next: Partial<RefreshState>): void {
    state = { ...state, ...next };
    deps.onChange();
  }

  function askAboveBytes(): number {
    const isRepeat = failures > 0 || state.cached.readable.length > 0;
    return isRepeat && deps.isMetered()
      ? ASK_ABOVE_METERED_BYTES
      : ASK_ABOVE_BYTES;
  }

  function agree(bytes: number): void {
    agreedBytes = bytes;
    answer?.(true);
    change({
      update: {
        status: 'loading',
        stage: 'downloading',
        share: 0,
        agreed: true,
      },
    });
  }

  function stop(): void {
    running?.abort();
    running = null;
    agreedBytes = 0;
    answer?.(false);
  }

  const jobOf = ({ signal }: AbortController): UpdateJob => ({
    signal,
    onProgress(stage, share) {
      const old = state.update?.status === 'loading' ? state.update : null;
      const isEarly = performance.now() - reportedAt < PROGRESS_MS;
      if (signal.aborted || (old?.stage === stage && isEarly)) return;
      reportedAt = performance.now();
      const agreed = old?.agreed;
      change({ update: { status: 'loading', stage, share, agreed } });
    },
    askAboveBytes,
    confirm: (bytes) =>
      new Promise((resolve) => {
        if (signal.aborted) return resolve(false);
        answer = resolve;
        if (bytes < agreedBytes && !deps.isMetered()) agree(bytes);
        else change({ update: { status: 'asking', bytes } });
      }),
  });

  function refreshDueAt(): number {
    const { since, seconds } = wait;
    return isFresh(since, seconds, clock()) ? since + seconds : 0;
  }

  function settle(cached: CachedTimetables): void {
    running = null;
    failures = 0;
    agreedBytes = 0;
    wait = {
      since: cached.checkedAt,
      seconds: periodOf(cached),
    };
    change({ cached, update: null, failure: null });
    lookForRail();
  }

  /** Lays the track again, from the kept downloads, once better lines are there. */
  async function lookForRail(): Promise<void> {
    railDueAt = Infinity;
    const news = await marketRepository.lookForRail(state.cached);
    if (news === 'none' || state.update?.status === 'removed') return;
    if (news === 'pending') railDueAt = clock() + RAIL_CHECK_SEC;
    // A rebuild that has just failed is not tried again before the next refresh.
    else if (!state.cached.needsRebuild) {
      opened = false;
      wait = { since: 0, seconds: 0 };
    }
    deps.onChange();
  }

  function fail(failure: FeedFailure): void {
    const earlier = failures++;
    running = null;
    wait = { since: clock(), seconds: backOffSec(earlier) };
    change({ update: { status: 'failed', failure }, failure });
    if (earlier === 0) deps.onFailure(failure);
  }

  async function openCache(job: UpdateJob): Promise<void> {
    let cached = await marketRepository.open();
    if (!job.signal.aborted) change({ cached });
    if (cached.needsRebuild && !job.signal.aborted) {
      cached = await marketRepository.rebuild(job).unwrapOr(cached);
      if (!job.signal.aborted) change({ cached });
    }
    opened ||= !job.signal.aborted;
  }

  async function run(isAskedFor = false): Promise<void> {
    if (running) return;
    running = new AbortController();
    const job = jobOf(running);
    if (!opened) await openCache(job);
    if (job.signal.aborted) return;
    const { cached } = state;
    // A device can have a network and still not reach the server.
    const onlyProbes = !isAskedFor && isCurrent(cached, clock());
    if (onlyProbes) change({ update: null });
    else job.onProgress('downloading', null);
    const checked = await (onlyProbes
      ? marketRepository.probe(cached, job).map(() => cached)
      : marketRepository.update(job));
    if (!job.signal.aborted) checked.match(settle, fail);
  }

  return {
    getState: () => state,
    dueAt: () => (running ? Infinity : Math.min(refreshDueAt(), railDueAt)),
    run: () =>
      clock() >= railDueAt && clock() < refreshDueAt() ? lookForRail() : run(),
    retry() {
      failures = 0;
      run(true);
    },
    onReconnect() {
      if (state.failure && isOffline(state.failure))
        wait = { since: 0, seconds: 0 };
    },
    onNetworkChange() {
      if (state.update?.status !== 'asking') return;
      if (state.update.bytes > askAboveBytes()) return;
      stop();
      run(true);
    },
    accept() {
      if (state.update?.status === 'asking') agree(state.update.bytes);
    },
    forget() {
      stop();
      opened = true;
      wait = { since: 0, seconds: Infinity };
      railDueAt = Infinity;
      change({
        cached: NO_TIMETABLES,
        update: { status: 'removed' },
        failure: null,
      });
    },
    cancel() {
      if (!running) return;
      stop();
      const hasTimetable = state.cached.readable.length > 0;
      wait = { since: clock(), seconds: hasTimetable ? DAY : Infinity };
      const failure = { code: 'cancelled', detail: '' } as const;
      change({
        update: hasTimetable ? null : { status: 'failed', failure },
        failure: null,
      });
    },
  };
}
