import type { ReactNode } from 'react';

import { IconBadge, SwitchRow } from '@/core/components';
import { useT } from '@/core/i18n';
import { usePreferences, useSetPreferences } from '@/features/preferences';

import { useFollows } from './use-follows';

/** The switch for all notifications. */
export function NotificationsRow(): ReactNode {
  const t = useT();
  const follows = useFollows();
  const setPreferences = useSetPreferences();
  function change(notificationsOn: boolean): void {
    setPreferences({ notificationsOn });
    // Trains followed while it was off have not asked for permission.
    if (notificationsOn) void follows.allow();
  }
  return (
    <SwitchRow
      leading={<IconBadge icon="bell" tone="warning" />}
      title={t('settings.notifications')}
      subtitle={t('settings.notificationsDetail')}
      isOn={usePreferences().notificationsOn}
      onChange={change}
    />
  );
}
