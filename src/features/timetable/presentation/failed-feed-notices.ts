import { failedFeedsOf } from '@train-timetable-map/feeds';
import type { Market } from '@train-timetable-map/timetable';
import type { ComponentProps } from 'react';

import type { Banner } from '@/core/components';
import type { Locale } from '@/core/i18n';

import type { ReadyState } from './timetable-state';

/** Names the market's feeds that failed while the others loaded. */
export function failedFeedNotices(
  { t, format }: Locale,
  { market, snapshot, unreached }: ReadyState & { readonly market: Market },
  retry: () => void
): Record<string, ComponentProps<typeof Banner> | false> {
  const { report } = snapshot.timetable;
  const { missing, outdated } = failedFeedsOf(market, { report, unreached });
  return {
    missingFeeds: missing.length > 0 && {
      text: t('timetable.notices.missingFeeds', {
        feeds: format.list(missing),
      }),
      tone: 'warning',
      action: { label: t('common.retry'), onPress: retry },
    },
    outdatedFeeds: outdated.length > 0 && {
      text: t('timetable.notices.outdatedFeeds', {
        feeds: format.list(outdated),
      }),
      icon: 'warning',
    },
  };
}
