import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Heading, Text } from '@/core/components';
import { useT } from '@/core/i18n';
import { space } from '@/core/theme';

const PARAGRAPHS = ['stored', 'downloads', 'account'] as const;

export function PrivacyStatement(): ReactNode {
  const t = useT();
  return (
    <View>
      <Heading>{t('settings.privacy.title')}</Heading>
      <View style={styles.paragraphs}>
        {PARAGRAPHS.map((paragraph) => (
          <Text key={paragraph} variant="detail">
            {t(`settings.privacy.${paragraph}`)}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ paragraphs: { gap: space.sm } });
