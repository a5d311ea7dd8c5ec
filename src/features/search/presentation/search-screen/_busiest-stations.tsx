import { router } from 'expo-router';
import { Fragment, type ReactNode, useMemo } from 'react';

import { Divider, Section } from '@/core/components';
import { useT } from '@/core/i18n';
import { useMarket, useSnapshot } from '@/features/timetable';
import { stationPath } from '@/features/timetable/domain';
import { StationRow } from '@/features/train-ui';

const SHOWN = 5;

/** Puts the boards that most people want one tap away, before any typing. */
export function BusiestStations(): ReactNode {
  const t = useT();
  const { code } = useMarket();
  const { timetable } = useSnapshot();
  const stations = useMemo(
    () =>
      timetable
        .servedStations()
        .sort((a, b) => b.traffic - a.traffic)
        .slice(0, SHOWN),
    [timetable]
  );
  return (
    <Section title={t('search.busiest')}>
      {stations.map((station, index) => (
        <Fragment key={station.id}>
          {index > 0 && <Divider />}
          <StationRow
            station={station}
            onPress={() => router.push(stationPath(code, station.id))}
          />
        </Fragment>
      ))}
    </Section>
  );
}
