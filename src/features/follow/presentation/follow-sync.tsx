import { router } from 'expo-router';
import { useEffect } from 'react';

import { useLocale } from '@/core/i18n';
import { useIsForeground } from '@/core/time';
import { useAccountId } from '@/features/account';
import { usePreferences } from '@/features/preferences';
import { useSnapshotIfReady } from '@/features/timetable';

import { useFollows } from './use-follows';

/** How often the follows in other markets are looked at. */
const REFRESH_MS = 3 * 60_000;

/** Keeps notifications in step with the app, and opens the tapped ones. */
export function FollowSync(): null {
  const follows = useFollows();
  const accountId = useAccountId();
  const { notificationsOn } = usePreferences();
  const locale = useLocale();
  const snapshot = useSnapshotIfReady();
  const isForeground = useIsForeground();

  useEffect(() => follows.onOpen(router.push), [follows]);

  useEffect(() => {
    void follows.reschedule();
  }, [follows, accountId, notificationsOn, locale]);

  useEffect(() => {
    if (!isForeground) return undefined;
    void follows.refresh();
    const timer = setInterval(follows.refresh, REFRESH_MS);
    return () => clearInterval(timer);
  }, [follows, snapshot, isForeground]);

  return null;
}
