import { setTimeout as sleep } from 'node:timers/promises';

import type {
  DownloadOptions,
  DownloadProgress,
} from '@train-timetable-map/feeds';
import type { FeedFailure } from '@train-timetable-map/timetable';
import type { Result } from 'neverthrow';

/** A zip's path on disk, or why there is none. */
export type ZipResult = Result<string, FeedFailure>;

/** Well inside the app's own timeout. */
const LONGEST_WAIT_MS = 5000;

/** An app that has not asked again by then has cancelled. */
const ABANDONED_MS = 10_000;

export const NO_PROGRESS: DownloadProgress = { received: 0, total: null };

/** Resolves when a request has waited as long as it should. */
export const longestWait = (): Promise<undefined> =>
  sleep(LONGEST_WAIT_MS, undefined, { ref: false });

/** One download from a publisher, which lasts as long as apps ask for it. */
export interface SharedDownload {
  readonly done: PromiseLike<ZipResult>;
  /** The outcome, or the progress if it takes long or waits for agreement. */
  readonly wait: (agreed: boolean) => Promise<ZipResult | DownloadProgress>;
}

export function startSharedDownload(
  fetch: (options: DownloadOptions) => PromiseLike<ZipResult>
): SharedDownload {
  let progress = NO_PROGRESS;
  let hasConsent = false;
  let onAsked: () => void;
  let answer: (agreed: boolean) => void;
  const asked = new Promise<void>((resolve) => (onAsked = resolve));
  const answered = new Promise<boolean>((resolve) => (answer = resolve));
  const controller = new AbortController();
  let idleTimer: ReturnType<typeof setTimeout> | undefined;
  function cancel(): void {
    controller.abort();
    answer(false);
  }

  const done = fetch({
    signal: controller.signal,
    onProgress: (received, total) => (progress = { received, total }),
    confirm(total) {
      progress = { received: 0, total };
      onAsked();
      return answered;
    },
  });
  done.then(() => clearTimeout(idleTimer));

  return {
    done,
    async wait(agreed) {
      clearTimeout(idleTimer);
      idleTimer = setTimeout(cancel, ABANDONED_MS);
      hasConsent ||= agreed;
      if (hasConsent) answer(true);
      const events = [done, longestWait(), ...(hasConsent ? [] : [asked])];
      return (await Promise.race(events)) ?? progress;
    },
  };
}
