import { router } from 'expo-router';
import { type ReactNode, useMemo } from 'react';

import { MINUTE } from '@/core/clock';
import { Glyph, Row } from '@/core/components';
import { useT } from '@/core/i18n';
import { useNow } from '@/core/time';
import { useSnapshot } from '@/features/timetable';
import { gatherDots, positionsAt } from '@/features/timetable/domain';

/** Counts as the map does: coupled sections are one train. */
export function RunningRow(): ReactNode {
  const t = useT();
  const snapshot = useSnapshot();
  const now = useNow(MINUTE);
  const count = useMemo(() => {
    const positions = positionsAt(snapshot, now, { betweenLegs: true });
    return gatherDots(snapshot, positions).length;
  }, [snapshot, now]);
  return (
    <Row
      leading={<Glyph icon="map" />}
      title={
        count === 0
          ? t('home.running.none')
          : t(`home.running.${snapshot.live ? 'live' : 'scheduled'}`, { count })
      }
      subtitle={t('home.running.open')}
      onPress={() => router.navigate('/map')}
    />
  );
}
