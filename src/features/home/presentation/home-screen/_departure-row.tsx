import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Text } from '@/core/components';
import { size, space } from '@/core/theme';
import { TimeSpan } from '@/features/connections';

import type { Departure } from './_use-next-connections';

export function DepartureRow({ day, countdown, texts }: Departure): ReactNode {
  return (
    <View testID="departure" style={styles.lines}>
      <View style={styles.times}>
        <TimeSpan texts={texts} />
        <Text variant="detail" tone="muted" tabular>
          {countdown ? `${day} · ${countdown.text}` : day}
        </Text>
      </View>
      <Text variant="detail" tone="muted">
        {texts.trains.map(({ fullName }) => fullName).join(' → ')}
      </Text>
      {texts.change ? (
        <View style={styles.change}>
          <Icon name="swap" size={size.iconSmall} tone="accent" />
          <Text variant="detail" style={styles.changeText}>
            {texts.change}
          </Text>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: space.hair },
  times: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  change: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  changeText: { flex: 1 },
});
