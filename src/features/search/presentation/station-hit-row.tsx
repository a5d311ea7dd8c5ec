import type { Station, StationHit } from '@train-timetable-map/timetable';
import type { ReactNode } from 'react';

import { useLocale } from '@/core/i18n';
import { StationRow } from '@/features/train-ui';

interface Props extends StationHit {
  readonly small?: boolean;
  readonly onPick: (station: Station) => void;
}

export function StationHitRow({
  station,
  near,
  small,
  onPick,
}: Props): ReactNode {
  const { t, format } = useLocale();
  return (
    <StationRow
      station={station}
      small={small}
      subtitle={
        near &&
        t('search.fromTown', {
          distance: format.number(near.km),
          town: near.town,
        })
      }
      onPress={() => onPick(station)}
    />
  );
}
