import type { Station } from '@train-timetable-map/timetable';
import type { ReactNode } from 'react';

import { IconBadge, Row } from '@/core/components';

import { sentence } from '../domain/format-time';

interface Props {
  readonly station: Station;
  readonly subtitle?: string;
  readonly onPress: () => void;
  /** For a suggestion, which fills a field and leads to no other screen. */
  readonly small?: boolean;
}

export function StationRow({
  station,
  subtitle,
  onPress,
  small,
}: Props): ReactNode {
  return (
    <Row
      testID="station-row"
      leading={<IconBadge icon="pin" tone="accent" small={small} />}
      title={station.name}
      detail={station.code}
      subtitle={subtitle}
      chevron={!small}
      aria-label={sentence(station.name, station.code, subtitle)}
      onPress={onPress}
    />
  );
}
