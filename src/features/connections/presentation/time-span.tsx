import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/core/components';
import { space } from '@/core/theme';
import { ClockFace, StatusTag } from '@/features/train-ui';

import type { ConnectionTexts } from '../domain/format-connection';

/** "10:00 – 13:05 +1", with the departure's delay. */
export function TimeSpan({
  words: { departure, arrival },
}: {
  readonly words: ConnectionTexts;
}): ReactNode {
  return (
    <View style={styles.span}>
      <View>
        <ClockFace words={departure} />
      </View>
      <Text tone="muted">–</Text>
      <View>
        <ClockFace words={arrival} />
      </View>
      <StatusTag words={departure} />
    </View>
  );
}

const styles = StyleSheet.create({
  span: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    columnGap: space.sm,
  },
});
