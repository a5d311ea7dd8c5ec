import {
  ASK_ABOVE_BYTES,
  type DownloadProgress,
} from '@train-timetable-map/feeds';
import type { FeedFailure } from '@train-timetable-map/timetable';
import type { Result } from 'neverthrow';

import type { FetchOptions } from '../feeds/feed-cache';

/** A file's path on disk, or why there is none. */
export type Located = Result<string, FeedFailure>;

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
  readonly done: Promise<Located>;
  /** The outcome, or the progress if it takes long or waits for agreement. */
  readonly wait: (agreed: boolean) => Promise<Located | DownloadProgress>;
}

export function startSharedDownload(
  fetch: (options: FetchOptions) => PromiseLike<Located>
): SharedDownload {
  const interest = new AbortController();
  const watchdog = (
    setTimeout(
      () => interest.abort(),
      ABANDONED_MS
    ) as unknown as NodeJS.Timeout
  ).unref();
  let progress = NO_PROGRESS;
  let hasConsent = false;
  let resume = (): void => undefined;
  let announce = (): void => undefined;
  const asked = new Promise<void>((resolve) => (announce = resolve));
  interest.signal.addEventListener('abort', () => resume());

  const done = Promise.resolve(
    fetch({
      signal: interest.signal,
      onProgress: (received, total) => (progress = { received, total }),
      consent: {
        covers: (bytes) => hasConsent || bytes <= ASK_ABOVE_BYTES,
        ask(total) {
          progress = { received: 0, total };
          announce();
          return new Promise((resolve) => (resume = resolve));
        },
      },
    })
  );

  return {
    done,
    async wait(agreed) {
      watchdog.refresh();
      hasConsent ||= agreed;
      if (hasConsent) resume();
      const events = [done, longestWait(), ...(hasConsent ? [] : [asked])];
      return (await Promise.race(events)) ?? progress;
    },
  };
}
