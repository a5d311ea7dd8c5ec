import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { EmptyState, Page, TitleBlock } from '../components';
import { deviceLocale, type Translate, useT } from '../i18n';
import { themedStyles } from '../theme';
import { goBack } from './navigation';

/** Replaces one crashed screen, while the rest of the app carries on. */
export function ScreenCrash({ retry }: ErrorBoundaryProps): ReactNode {
  const t = useT();
  return (
    <Page title={t('common.crash.title')} scrolls>
      <TitleBlock title={t('common.appName')} onBack={goBack} />
      <CrashMessage t={t} retry={retry} />
    </Page>
  );
}

/** Replaces the whole app, so it uses none of its services. */
export function AppCrash({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <View style={useStyles().screen}>
      <CrashMessage t={deviceLocale(null).t} retry={retry} />
    </View>
  );
}

function CrashMessage({
  t,
  retry,
}: {
  readonly t: Translate;
  readonly retry: () => void;
}): ReactNode {
  return (
    <EmptyState
      icon="warning"
      tone="danger"
      title={t('common.crash.title')}
      message={t('common.crash.message')}
      action={{ label: t('common.retry'), onPress: retry }}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  screen: {
    flex: 1,
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
}));
