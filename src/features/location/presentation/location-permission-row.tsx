import type { ReactNode } from 'react';

import { IconBadge, Row } from '@/core/components';
import { useT } from '@/core/i18n';

import { useLocationAccess, useLocationStore } from './use-location';

interface Props {
  readonly onGranted?: () => void;
}

/** The only place that asks for the permission. */
export function LocationPermissionRow({ onGranted }: Props): ReactNode {
  const t = useT();
  const { ask, openSettings } = useLocationStore();
  const access = useLocationAccess() ?? 'askable';

  async function request(): Promise<void> {
    if (await ask()) onGranted?.();
  }

  const [hint, onPress] = {
    askable: [t('map.location.askable'), request] as const,
    granted: [t('map.location.granted'), openSettings] as const,
    blocked: openSettings
      ? ([t('map.location.blocked'), openSettings] as const)
      : ([t('map.location.blockedInBrowser'), request] as const),
  }[access];
  return (
    <Row
      leading={<IconBadge icon="locate" tone="accent" />}
      title={t('map.location.use')}
      subtitle={hint}
      onPress={onPress ?? undefined}
    />
  );
}
