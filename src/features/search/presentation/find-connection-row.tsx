import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { IconBadge, Row } from '@/core/components';
import { useT } from '@/core/i18n';

export function FindConnectionRow(): ReactNode {
  const t = useT();
  return (
    <Row
      leading={<IconBadge icon="route" tone="accent" />}
      title={t('search.connections.title')}
      subtitle={t('search.connections.subtitle')}
      onPress={() => router.push('/connections')}
    />
  );
}
