import type { ReactNode } from 'react';

import { Glyph, Row } from '@/core/components';
import type { Station } from '@/features/timetable/domain';
import { sentence } from '@/features/train-look/domain';

interface Props {
  readonly station: Station;
  readonly onPress: () => void;
  /** For a suggestion, which fills a field and leads to no other screen. */
  readonly small?: boolean;
}

export function StationRow({ station, onPress, small }: Props): ReactNode {
  return (
    <Row
      testID="station-hit"
      leading={<Glyph icon="pin" tone="accent" small={small} />}
      title={station.name}
      detail={station.code}
      chevron={!small}
      aria-label={sentence(station.name, station.code)}
      onPress={onPress}
    />
  );
}
