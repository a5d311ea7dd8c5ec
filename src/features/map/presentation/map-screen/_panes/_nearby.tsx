import type { LatLon } from '@train-timetable-map/timetable';
import { type ReactNode, useEffect, useMemo } from 'react';
import { View } from 'react-native';

import { EmptyState, LoadingBar, Scroll, TitleBlock } from '@/core/components';
import { useLocale, useT } from '@/core/i18n';
import {
  LocationPermissionRow,
  useFix,
  useLocationAccess,
  useLocationStore,
} from '@/features/location';
import { useMarket, useSnapshot } from '@/features/timetable';
import { StationRow } from '@/features/train-ui';

import { nearestStations } from '../../../domain/stations';

interface Props {
  readonly onBack: () => void;
  readonly onOpenStation: (id: string) => void;
}

export function Nearby({ onBack, onOpenStation }: Props): ReactNode {
  const t = useT();
  const { locate } = useLocationStore();
  const access = useLocationAccess();
  const fix = useFix();
  const lacksFix = fix.status === 'none';
  useEffect(() => {
    if (access === 'granted' && lacksFix) void locate();
  }, [access, lacksFix, locate]);

  function content(): ReactNode {
    if (access && access !== 'granted') return <LocationPermissionRow />;
    if (fix.status === 'found') {
      return <Stations place={fix.place} onOpen={onOpenStation} />;
    }
    return fix.status === 'failed' ? (
      <EmptyState
        icon="locate"
        tone="warning"
        title={t('map.nearby.failed')}
        message={t('map.nearby.failedHint')}
        action={{ label: t('common.retry'), onPress: locate }}
      />
    ) : (
      <>
        <LoadingBar />
        <EmptyState icon="locate" title={t('map.nearby.searching')} />
      </>
    );
  }

  return (
    <>
      <TitleBlock title={t('map.nearby.title')} onBack={onBack} />
      <Scroll>{content()}</Scroll>
    </>
  );
}

interface StationsProps {
  readonly place: LatLon;
  readonly onOpen: (id: string) => void;
}

/** From here on, tenths of a kilometre say nothing. */
const FAR_KM = 10;

function Stations({ place, onOpen }: StationsProps): ReactNode {
  const { t, format } = useLocale();
  const { timetable } = useSnapshot();
  const { distanceTracking } = useMarket();
  const nearest = useMemo(
    () => nearestStations(timetable, place),
    [timetable, place]
  );
  const away = (km: number): string =>
    t('map.nearby.away', { distance: format.number(km, km < FAR_KM ? 1 : 0) });
  return (
    <View>
      {nearest.map(({ station, metres }) => (
        <StationRow
          key={station.id}
          station={station}
          subtitle={distanceTracking ? away(metres / 1000) : t('board.title')}
          onPress={() => onOpen(station.id)}
        />
      ))}
    </View>
  );
}
