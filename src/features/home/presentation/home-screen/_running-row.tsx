import { router } from 'expo-router';
import { type ReactNode, useMemo } from 'react';

import { MINUTE } from '@/core/clock';
import { Glyph, Row } from '@/core/components';
import { useT } from '@/core/i18n';
import { useNow } from '@/core/time';
import { useSnapshot } from '@/features/timetable';
import { positionsAt } from '@/features/timetable/domain';

/** Counts as the map does: each of a train's coupled sections. */
export function RunningRow(): ReactNode {
  const t = useT();
  const snapshot = useSnapshot();
  const now = useNow(MINUTE);
  const count = useMemo(
    () => positionsAt(snapshot, now, { betweenLegs: true }).length,
    [snapshot, now]
  );
  return (
    <Row
      leading={<Glyph icon="map" />}
      title={
        count === 0
          ? t('home.running.none')
          : t('home.running.count', { count })
      }
      subtitle={t(
        snapshot.live ? 'home.running.open' : 'home.running.scheduled'
      )}
      onPress={() => router.navigate('/map')}
    />
  );
}
