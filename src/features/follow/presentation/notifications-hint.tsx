import type { ReactNode } from 'react';

import { Banner } from '@/core/components';
import { useT } from '@/core/i18n';

import { useFollows, usePermission } from './use-follows';

/** Says how to allow notifications, while the system refuses them. */
export function NotificationsHint(): ReactNode {
  const t = useT();
  const { openSettings } = useFollows();
  if (usePermission() !== 'denied') return null;
  return openSettings ? (
    <Banner
      icon="bellOff"
      text={t('follow.denied')}
      action={{ label: t('follow.openSettings'), onPress: openSettings }}
    />
  ) : (
    <Banner icon="bellOff" text={t('follow.deniedInBrowser')} />
  );
}
