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

/** Keeps a line from breaking inside "2:43 PM" or "3 h". */
const withUnitsAttached = (text: string): string =>
  text.replace(/(\d) /g, '$1\u00A0');

/** When the train is at the user's stop, over its zone, platform and delay. */
export function RideCallLines({ texts, variant }: Props): ReactNode {
  const { zone, platform, status } = texts;
  const headline = withUnitsAttached(texts.headline);
  const countdown = texts.countdown && withUnitsAttached(texts.countdown);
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
