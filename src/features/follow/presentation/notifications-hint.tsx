import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Banner } from '@/core/components';
import { useT } from '@/core/i18n';

import { useFollows, usePermission } from './use-follows';

/** Says how to allow notifications, while the system refuses or delays them. */
export function NotificationsHint(): ReactNode {
  const t = useT();
  const { openSettings, needsExactAlarms, askExactAlarms } = useFollows();
  const isDenied = usePermission() === 'denied';
  const mayComeLate = useStore(needsExactAlarms);
  if (mayComeLate) {
    return (
      <Banner
        icon="warning"
        tone="warning"
        text={t('follow.mayComeLate')}
        action={{ label: t('follow.allow'), onPress: askExactAlarms }}
      />
    );
  }
  if (!isDenied) return null;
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
