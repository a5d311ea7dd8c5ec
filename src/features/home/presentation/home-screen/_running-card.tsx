import {
  coverageAt,
  incompleteEdgeIn,
  positionsAt,
} from '@train-timetable-map/timetable';
import { router } from 'expo-router';
import { memo, type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, Press, Text } from '@/core/components';
import { useLocale } from '@/core/i18n';
import { size, space } from '@/core/theme';
import { LINK_TIME_NOW, useNow } from '@/core/time';
import { useSnapshot } from '@/features/timetable';
import { formatIncomplete } from '@/features/train-ui/domain';

import { OverviewMap } from './_overview-map';

const REFRESH_SEC = 15;

/** The running trains, drawn and counted. Like the map it counts each coupled section. */
export const RunningCard = memo(function RunningCard(): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const snapshot = useSnapshot();
  const now = useNow(REFRESH_SEC);
  const positions = useMemo(
    () => positionsAt(snapshot, now, { betweenLegs: true }),
    [snapshot, now]
  );
  const count = positions.length;
  const coverage = coverageAt(snapshot.timetable, now);
  const edge =
    coverage === 'current' &&
    incompleteEdgeIn(snapshot.timetable, { from: now });
  const counted =
    count > 0
      ? t('home.running.count', { count })
      : t(edge ? 'home.running.noneKnown' : 'home.running.none');
  const title =
    coverage === 'current' ? counted : t(`map.empty.${coverage}.title`);
  const subtitle = edge
    ? formatIncomplete(locale, edge)
    : t(
        snapshot.live || coverage !== 'current'
          ? 'home.running.open'
          : 'home.running.scheduled'
      );
  return (
    <Press onPress={() => router.navigate(`/map?at=${LINK_TIME_NOW}`)}>
      <Card style={styles.card}>
        <OverviewMap positions={positions} />
        <View style={styles.caption}>
          <View style={styles.texts}>
            <Text variant="headline">{title}</Text>
            <Text variant="detail" tone="muted">
              {subtitle}
            </Text>
          </View>
          <Icon name="chevronRight" size={size.iconSmall} tone="muted" />
        </View>
      </Card>
    </Press>
  );
});

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0, paddingVertical: 0, overflow: 'hidden' },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  texts: { flex: 1, gap: space.hair },
});
