import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { EmptyState } from '../components';
import { deviceLocale } from '../i18n';
import { themedStyles } from '../theme';

/** Stands in for the whole app, so it leans on none of its services. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = deviceLocale(null);
  return (
    <View style={useStyles().screen}>
      <EmptyState
        icon="warning"
        tone="danger"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        action={{ label: t('common.retry'), onPress: retry }}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, justifyContent: 'center', backgroundColor: colors.ground },
}));
