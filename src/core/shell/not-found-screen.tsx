import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button, EmptyState, Page, TitleBlock } from '../components';
import { useT } from '../i18n';
import { goBack } from './navigation';

export function NotFoundScreen(): ReactNode {
  const t = useT();
  return (
    <Page title={t('common.notFound.title')} scrolls>
      <TitleBlock title={t('common.appName')} onBack={goBack} />

      <EmptyState
        icon="route"
        title={t('common.notFound.title')}
        message={t('common.notFound.message')}
        action={{
          label: t('common.notFound.search'),
          onPress: () => router.dismissTo('/search'),
        }}
      >
        <Button
          kind="link"
          label={t('common.notFound.map')}
          onPress={() => router.dismissTo('/map')}
        />
      </EmptyState>
    </Page>
  );
}
