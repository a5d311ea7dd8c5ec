import {
  coverageAt,
  incompleteEdgeIn,
  MINUTE,
  positionsAt,
} from '@train-timetable-map/timetable';
import { router } from 'expo-router';
import { type ReactNode, useMemo } from 'react';

import { IconBadge, Row } from '@/core/components';
import { useLocale } from '@/core/i18n';
import { useNow } from '@/core/time';
import { useSnapshot } from '@/features/timetable';
import { formatIncomplete } from '@/features/train-ui/domain';

/** Counts as the map does: each of a train's coupled sections. */
export function RunningRow(): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const snapshot = useSnapshot();
  const now = useNow(MINUTE);
  const count = useMemo(
    () => positionsAt(snapshot, now, { betweenLegs: true }).length,
    [snapshot, now]
  );
  const coverage = coverageAt(snapshot.timetable, now);
  const edge =
    coverage === 'current' &&
    incompleteEdgeIn(snapshot.timetable, { from: now });
  const counted =
    count > 0
      ? t('home.running.count', { count })
      : t(edge ? 'home.running.noneKnown' : 'home.running.none');
  return (
    <Row
      leading={<IconBadge icon="map" />}
      title={
        coverage === 'current' ? counted : t(`map.empty.${coverage}.title`)
      }
      subtitle={
        edge
          ? formatIncomplete(locale, edge)
          : t(
              snapshot.live || coverage !== 'current'
                ? 'home.running.open'
                : 'home.running.scheduled'
            )
      }
      onPress={() => router.navigate('/map')}
    />
  );
}
