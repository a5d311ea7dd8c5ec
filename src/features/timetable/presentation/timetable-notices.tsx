import {
  coverageAt,
  DAY,
  isUpToDate,
  type Market,
  MEGABYTE,
  MINUTE,
} from '@train-timetable-map/timetable';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner, LoadingBar } from '@/core/components';
import { type Locale, useLocale } from '@/core/i18n';
import { space } from '@/core/theme';
import { deviceWallClock, useIsNow, useRealNow } from '@/core/time';

import { failedFeedNotices } from './failed-feed-notices';
import type { ReadyState } from './timetable-state';
import type { TimetableStore } from './timetable-store';
import { useTimetableState, useTimetableStore } from './use-timetable';

const REFRESH_SEC = 15;

type Notice = ComponentProps<typeof Banner>;
type State = ReadyState & { readonly market: Market };

interface Props {
  /** For the map: says when the dots come from the timetable alone. */
  readonly positions?: boolean;
  /** Blurred pills, for use over the map. */
  readonly floating?: boolean;
}

/** What anyone who reads a time should know about where it comes from. */
export function TimetableNotices({ positions, floating }: Props): ReactNode {
  const locale = useLocale();
  const store = useTimetableStore();
  const state = useTimetableState();
  const now = useRealNow(REFRESH_SEC);
  const isNow = useIsNow();
  if (state.status !== 'ready') return null;

  const { t } = locale;
  const { snapshot, refresh } = state;
  const notices = Object.entries<Notice | false | undefined>({
    sample: snapshot.timetable.report.isSample && {
      text: t('timetable.notices.sample'),
      tone: 'warning',
    },
    coverage: coverageNotice(locale, state, now),
    ...failedFeedNotices(locale, state, store.retry),
    refresh: refreshNotice(locale, state, store),
    positions: positions &&
      !(isNow && snapshot.live) && {
        text: t('timetable.notices.calculated'),
        icon: 'clock',
      },
    live: isNow && liveNotice(locale, state, now),
  }).flatMap(([key, notice]) =>
    notice ? <Banner key={key} floating={floating} {...notice} /> : []
  );
  if (notices.length === 0) return null;
  return (
    <View style={styles.notices}>
      {notices}
      {refresh?.status === 'loading' && refresh.agreed && (
        <LoadingBar progress={refresh.share ?? undefined} />
      )}
    </View>
  );
}

function coverageNotice(
  { t, format }: Locale,
  { snapshot: { timetable } }: State,
  now: number
): Notice | undefined {
  const coverage = coverageAt(timetable, now);
  if (coverage === 'current') return undefined;
  const day = coverage === 'ended' ? timetable.lastDay : timetable.firstFullDay;
  const date = format.dateWithYear(day * DAY);
  return {
    text: t(`timetable.notices.${coverage}`, { date }),
    icon: 'calendar',
    tone: 'warning',
  };
}

function refreshNotice(
  { t, format }: Locale,
  { refresh, isBehind, isOffline, downloadedAt }: State,
  store: TimetableStore
): Notice | undefined {
  if (refresh?.status === 'asking') {
    const megabytes = format.number(refresh.bytes / MEGABYTE);
    return {
      text: t('timetable.large.update', { megabytes }),
      icon: 'download',
      action: { label: t('timetable.large.accept'), onPress: store.accept },
    };
  }
  if (refresh?.status === 'loading' && refresh.agreed) {
    return {
      text: t('timetable.large.updating'),
      icon: 'download',
      action: { label: t('common.cancel'), onPress: store.cancel },
    };
  }
  if (!isOffline && !isBehind) return undefined;
  const date = format.dateWithYear(deviceWallClock(downloadedAt));
  return isOffline
    ? { text: t('timetable.notices.offline', { date }), icon: 'offline' }
    : { text: t('timetable.notices.notUpdated', { date }), icon: 'warning' };
}

/** Always one line where there is realtime, so that rows do not jump about. */
function liveNotice(
  { t, format }: Locale,
  { market: { realtime }, snapshot: { live }, awaitsLive, isOffline }: State,
  now: number
): Notice | undefined {
  if (!realtime || awaitsLive) return undefined;
  if (!live) {
    return { text: t('timetable.notices.liveUnavailable'), icon: 'warning' };
  }
  if (isUpToDate(live, now) && !isOffline) {
    return { text: t('timetable.notices.live'), icon: 'live' };
  }
  const age = format.duration(Math.max(now - live.timestamp, MINUTE));
  return { text: t('timetable.notices.liveAge', { age }), icon: 'clock' };
}

const styles = StyleSheet.create({
  notices: { gap: space.xs, pointerEvents: 'box-none' },
});
