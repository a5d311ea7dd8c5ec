import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/core/components';
import { wrappingRow } from '@/core/theme';
import { CallTime, StatusTag } from '@/features/train-ui';

import type { ConnectionTexts } from '../domain/format-connection';

/** "10:00 – 13:05 +1", with the departure's delay. */
export function TimeSpan({
  texts: { departure, arrival },
}: {
  readonly texts: ConnectionTexts;
}): ReactNode {
  return (
    <View style={styles.span}>
      <View>
        <CallTime texts={departure} />
      </View>
      <Text tone="muted">–</Text>
      <View>
        <CallTime texts={arrival} />
      </View>
      <StatusTag texts={departure} />
    </View>
  );
}

const styles = StyleSheet.create({
  span: { ...wrappingRow, flexShrink: 1, alignItems: 'flex-start' },
});
