import {
  type LatLon,
  type MarketCode,
  metresBetween,
  nearestTrack,
  type RunName,
  SPOT_REACH,
} from '@train-timetable-map/timetable';
import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';

import { EmptyState, IconBadge, Row } from '@/core/components';
import { useLocale } from '@/core/i18n';
import { NextDepartures } from '@/features/board';
import { useMarket, useSnapshot } from '@/features/timetable';
import { formatDistance } from '@/features/train-ui/domain';

import { nearbyOf } from '../../../domain/nearby';
import type { Selection } from '../../../domain/selection';

export interface NearbyActions {
  readonly onOpen: (selection: Selection) => void;
  readonly onOpenRun: (run: RunName) => void;
  readonly onSwitchMarket: (code: MarketCode) => void;
}

interface Props extends NearbyActions {
  readonly place: LatLon;
}

export function NearbyList({
  place,
  onOpen,
  onOpenRun,
  onSwitchMarket,
}: Props): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const { timetable } = useSnapshot();
  const { code } = useMarket();
  const { stations, offer, track } = useMemo(
    () => ({
      ...nearbyOf(timetable, code, place),
      track: nearestTrack(timetable, place, SPOT_REACH),
    }),
    [timetable, code, place]
  );
  return (
    <View>
      {offer && (
        <EmptyState
          icon="globe"
          title={t('map.nearby.far')}
          action={{
            label: t('map.nearby.switch', {
              market: t(`settings.markets.${offer}`),
            }),
            onPress: () => onSwitchMarket(offer),
          }}
        />
      )}
      {stations.map(({ station, metres }) => (
        <NextDepartures
          key={station.id}
          testID="station-row"
          station={station}
          count={1}
          leading={<IconBadge icon="pin" tone="accent" />}
          subtitle={formatDistance(locale, metres)}
          onPress={() => onOpen({ kind: 'station', id: station.id })}
          onOpenRun={onOpenRun}
        />
      ))}
      {track && (
        <Row
          leading={<IconBadge icon="route" tone="accent" />}
          title={t('board.passing.title')}
          subtitle={formatDistance(locale, metresBetween(place, track))}
          onPress={() => onOpen({ kind: 'spot', place: track })}
        />
      )}
    </View>
  );
}
