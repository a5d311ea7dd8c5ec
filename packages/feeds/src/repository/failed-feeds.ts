import type { Market } from '@train-timetable-map/timetable';

import type { CacheEntry } from '../cache/market-cache';

/** The names of a market's feeds that failed while others loaded. */
export interface FailedFeeds {
  /** Their trains are not in the timetable. */
  readonly missing: readonly string[];
  /** Their trains come from their last good copy. */
  readonly outdated: readonly string[];
}

export function failedFeedsOf(
  { feeds }: Market,
  { report, unreached = [] }: Pick<CacheEntry, 'report' | 'unreached'>
): FailedFeeds {
  const { missingFeeds = [], outdatedFeeds = [] } = report;
  const namesOf = (ids: readonly string[]): string[] =>
    feeds
      .filter(({ id }) => ids.includes(id))
      .map(({ name, credit }) => name ?? credit);
  return {
    missing: namesOf(missingFeeds),
    outdated: namesOf(
      outdatedFeeds.concat(unreached).filter((id) => !missingFeeds.includes(id))
    ),
  };
}

export const hasFailedFeeds = ({ report, unreached }: CacheEntry): boolean =>
  [report.missingFeeds, report.outdatedFeeds, unreached].some(
    (ids) => ids?.length
  );
