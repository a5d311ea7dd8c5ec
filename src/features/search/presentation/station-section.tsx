import type { Station } from '@train-timetable-map/timetable';
import type { ReactNode } from 'react';

import { Divided, Section } from '@/core/components';
import { StationRow } from '@/features/train-ui';

interface Props {
  readonly title: string;
  readonly stations: readonly Station[];
  readonly subtitleOf?: (station: Station) => string;
  readonly small?: boolean;
  readonly onPick: (station: Station) => void;
}

export function StationSection({
  title,
  stations,
  subtitleOf,
  small,
  onPick,
}: Props): ReactNode {
  if (stations.length === 0) return null;
  return (
    <Section title={title}>
      <Divided>
        {stations.map((station) => (
          <StationRow
            key={station.id}
            station={station}
            subtitle={subtitleOf?.(station)}
            small={small}
            onPress={() => onPick(station)}
          />
        ))}
      </Divided>
    </Section>
  );
}
