import type { Connection } from '@train-timetable-map/timetable';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Press, Text } from '@/core/components';
import { useLocale } from '@/core/i18n';
import { radius, size, space } from '@/core/theme';
import { useMarket, useSnapshot } from '@/features/timetable';
import { TrainBadge } from '@/features/train-ui';
import { sentence } from '@/features/train-ui/domain';

import { formatConnection } from '../../domain/format-connection';
import { detailsPath } from '../../domain/paths';
import { TimeSpan } from '../time-span';

interface Props {
  readonly connection: Connection;
  readonly now: number;
}

export function OptionRow({ connection, now }: Props): ReactNode {
  const locale = useLocale();
  const { code } = useMarket();
  const texts = formatConnection(locale, useSnapshot(), connection);
  const departed = connection.dep < now && locale.t('connections.departed');
  const notes = [
    texts.change,
    texts.departure.pass,
    texts.arrival.pass,
    departed,
  ];
  return (
    <Press
      testID="option"
      aria-label={sentence(texts.spoken, departed)}
      onPress={() => router.push(detailsPath(code, connection))}
      style={styles.row}
    >
      <View style={styles.lines}>
        <View style={styles.head}>
          <TimeSpan texts={texts} />
          <Text variant="detail" tone="muted" tabular>
            {texts.summary}
          </Text>
        </View>
        {texts.trains.map((train, index) => (
          <View key={index} style={styles.train}>
            <TrainBadge train={train} small />
            <Text variant="detail" style={styles.lines}>
              {train.fullName}
            </Text>
          </View>
        ))}
        {notes.some(Boolean) && (
          <Text variant="note" tone="muted">
            {notes.filter(Boolean).join(' · ')}
          </Text>
        )}
      </View>
      <Icon name="chevronRight" size={size.iconSmall} tone="muted" />
    </Press>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.md,
    borderRadius: radius.control,
  },
  lines: { flex: 1, gap: space.xs },
  head: { gap: space.hair },
  train: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
