import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { EmptyState, Page, TitleBlock } from '../components';
import { deviceLocale, type Translate, useT } from '../i18n';
import { themedStyles } from '../theme';
import { goBack } from './navigation';

/** Stands in for one screen, while the rest of the app carries on. */
export function ScreenCrash({ retry }: ErrorBoundaryProps): ReactNode {
  const t = useT();
  return (
    <Page title={t('common.crash.title')} scrolls>
      <TitleBlock title={t('common.appName')} onBack={goBack} />
      <Apology t={t} retry={retry} />
    </Page>
  );
}

/** Stands in for the whole app, so it leans on none of its services. */
export function AppCrash({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <View style={useStyles().screen}>
      <Apology t={deviceLocale(null).t} retry={retry} />
    </View>
  );
}

function Apology({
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
  screen: { flex: 1, justifyContent: 'center', backgroundColor: colors.ground },
}));
