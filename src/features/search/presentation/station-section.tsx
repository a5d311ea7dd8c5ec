import type { Station } from '@train-timetable-map/timetable';
import { Fragment, type ReactNode } from 'react';

import { Divider, Section } from '@/core/components';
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
      {stations.map((station, index) => (
        <Fragment key={station.id}>
          {index > 0 && <Divider />}
          <StationRow
            station={station}
            subtitle={subtitleOf?.(station)}
            small={small}
            onPress={() => onPick(station)}
          />
        </Fragment>
      ))}
    </Section>
  );
}
