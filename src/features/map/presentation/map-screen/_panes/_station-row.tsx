import type { ReactNode } from 'react';

import { Glyph, Row } from '@/core/components';
import type { Station } from '@/features/timetable/domain';
import { sentence } from '@/features/train-look/domain';

interface Props {
  readonly station: Station;
  readonly subtitle: string;
  readonly onOpen: (id: string) => void;
}

export function StationRow({ station, subtitle, onOpen }: Props): ReactNode {
  return (
    <Row
      testID="station-row"
      aria-label={sentence(station.name, station.code, subtitle)}
      leading={<Glyph icon="pin" tone="accent" />}
      title={station.name}
      detail={station.code}
      subtitle={subtitle}
      onPress={() => onOpen(station.id)}
    />
  );
}
