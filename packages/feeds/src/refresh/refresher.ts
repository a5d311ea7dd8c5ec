import {
  type Clock,
  DAY,
  type FeedFailure,
  MINUTE,
} from '@train-timetable-map/timetable';

import type { Transfer } from '@/features/timetable/presentation/timetable-state';

import { backOffSec } from '../common/back-off';
import { isOffline } from '../download/to-failure';
import type { CachedTimetables } from '../repository/cached-timetables';
import { hasFailedFeeds } from '../repository/failed-feeds';
import {
  type MarketRepository,
  NO_TIMETABLES,
} from '../repository/feed-repository';
import type { Job } from '../repository/repository-deps';

/** While the sample is on show, a real feed is looked for this often. */
const SAMPLE_CHECK_SEC = 2 * MINUTE;

/** While one of a market's feeds fails. Each check asks the others too. */
const FAILED_FEED_CHECK_SEC = 2 * MINUTE;

/** Progress within a stage is passed on this often, to spare renders. */
const PROGRESS_MS = 200;

export interface RefreshState {
  readonly cachedTimetables: CachedTimetables;
  readonly transfer: Transfer | null;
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
  readonly accept: () => void;
  readonly cancel: () => void;
}

interface RefresherDeps {
  readonly marketRepository: MarketRepository;
  readonly clock: Clock;
  readonly onChange: () => void;
  /** Called for the first of a series of failures. */
  readonly onFailure: (failure: FeedFailure) => void;
}

export function createRefresher(deps: RefresherDeps): Refresher {
  const { marketRepository, clock } = deps;
  let state: RefreshState = {
    cachedTimetables: NO_TIMETABLES,
    transfer: { status: 'loading', stage: 'opening', share: null },
    failure: null,
  };
  let opened = false;
  let running: AbortController | null = null;
  let answer: ((agreed: boolean) => void) | undefined;
  let failures = 0;
  let reportedAt = 0;
  /** The next refresh is due `seconds` after `since`. */
  let wait = { since: 0, seconds: 0 };

  function change(next: Partial<RefreshState>): void {
    state = { ...state, ...next };
    deps.onChange();
  }

  const jobOf = ({ signal }: AbortController): Job => ({
    signal,
    onProgress(stage, share) {
      const old = state.transfer?.status === 'loading' ? state.transfer : null;
      const isEarly = performance.now() - reportedAt < PROGRESS_MS;
      if (signal.aborted || (old?.stage === stage && isEarly)) return;
      reportedAt = performance.now();
      const agreed = old?.agreed;
      change({ transfer: { status: 'loading', stage, share, agreed } });
    },
    confirm: (bytes) =>
      new Promise((resolve) => {
        if (signal.aborted) return resolve(false);
        answer = resolve;
        change({ transfer: { status: 'asking', bytes } });
      }),
  });

  function periodOf({ held }: CachedTimetables): number {
    const entry = held.at(-1)?.entry;
    if (entry?.report.isSample) return SAMPLE_CHECK_SEC;
    return entry && hasFailedFeeds(entry) ? FAILED_FEED_CHECK_SEC : DAY;
  }

  function dueAt(): number {
    if (running) return Infinity;
    // A wait that begins well in the future means the clock has been set back.
    return clock() < wait.since - MINUTE ? 0 : wait.since + wait.seconds;
  }

  function settle(cachedTimetables: CachedTimetables): void {
    running = null;
    failures = 0;
    wait = {
      since: cachedTimetables.checkedAt,
      seconds: periodOf(cachedTimetables),
    };
    change({ cachedTimetables, transfer: null, failure: null });
  }

  function fail(failure: FeedFailure): void {
    const earlier = failures++;
    running = null;
    wait = { since: clock(), seconds: backOffSec(earlier) };
    change({ transfer: { status: 'failed', failure }, failure });
    if (earlier === 0) deps.onFailure(failure);
  }

  async function openCache(job: Job): Promise<void> {
    let cachedTimetables = await marketRepository.open();
    if (!job.signal.aborted) change({ cachedTimetables });
    if (cachedTimetables.needsRebuild && !job.signal.aborted) {
      cachedTimetables = await marketRepository
        .rebuild(job)
        .unwrapOr(cachedTimetables);
      if (!job.signal.aborted) change({ cachedTimetables });
    }
    opened ||= !job.signal.aborted;
  }

  /** Whether the cache can stand without a look for a newer timetable. */
  function isCurrent(cachedTimetables: CachedTimetables): boolean {
    const age = clock() - cachedTimetables.checkedAt;
    const isEnough =
      cachedTimetables.held.length > 0 &&
      !cachedTimetables.needsRebuild &&
      periodOf(cachedTimetables) === DAY;
    return isEnough && age >= -MINUTE && age < DAY;
  }

  async function run(isAskedFor = false): Promise<void> {
    if (running) return;
    running = new AbortController();
    const job = jobOf(running);
    if (!opened) await openCache(job);
    if (job.signal.aborted) return;
    const { cachedTimetables } = state;
    // A device can have a network and still not reach the server.
    const onlyProbes = !isAskedFor && isCurrent(cachedTimetables);
    if (onlyProbes) change({ transfer: null });
    else job.onProgress('downloading', null);
    const checked = await (onlyProbes
      ? marketRepository
          .probe(cachedTimetables, job)
          .map(() => cachedTimetables)
      : marketRepository.update(job));
    if (!job.signal.aborted) checked.match(settle, fail);
  }

  return {
    getState: () => state,
    dueAt,
    run,
    retry() {
      failures = 0;
      run(true);
    },
    onReconnect() {
      if (state.failure && isOffline(state.failure))
        wait = { since: 0, seconds: 0 };
    },
    accept() {
      if (state.transfer?.status !== 'asking') return;
      answer?.(true);
      change({
        transfer: {
          status: 'loading',
          stage: 'downloading',
          share: 0,
          agreed: true,
        },
      });
    },
    cancel() {
      if (!running) return;
      running.abort();
      running = null;
      answer?.(false);
      const hasTimetable = state.cachedTimetables.held.length > 0;
      wait = { since: clock(), seconds: hasTimetable ? DAY : Infinity };
      const failure = { code: 'cancelled', detail: '' } as const;
      change({
        transfer: hasTimetable ? null : { status: 'failed', failure },
        failure: null,
      });
    },
  };
}
