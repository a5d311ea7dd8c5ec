import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Tag, Text } from '@/core/components';
import { space, type TextVariant, wrappingRow } from '@/core/theme';

import type { RideCallTexts } from '../domain/format-ride';
import { StatusTag } from './call-time';

interface Props {
  readonly texts: RideCallTexts;
  readonly variant: TextVariant;
}

/** When the train is at the user's stop, over its zone, platform and delay. */
export function RideCallLines({ texts, variant }: Props): ReactNode {
  const { headline, countdown, zone, platform, status } = texts;
  return (
    <View style={styles.lines}>
      <Text variant={variant}>
        {countdown ? `${headline}, ` : headline}
        {countdown ? (
          <Text variant={variant} tone="primary" strong>
            {countdown}
          </Text>
        ) : null}
      </Text>
      {zone || platform || status ? (
        <View style={styles.tags}>
          {zone ? <Tag label={zone} /> : null}
          {platform ? <Tag label={platform} tone="text" /> : null}
          <StatusTag texts={texts} />
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: space.xs },
  tags: { ...wrappingRow, rowGap: space.xs },
});
