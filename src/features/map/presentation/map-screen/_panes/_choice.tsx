import {
  distinct,
  dotWith,
  findRun,
  type RunName,
} from '@train-timetable-map/timetable';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { EmptyState, Scroll, TitleBlock } from '@/core/components';
import { useT } from '@/core/i18n';
import { useSnapshot } from '@/features/timetable';
import { StationRow } from '@/features/train-ui';

import type { Selection } from '../../../domain/selection';
import { DotRow } from './_dot-row';
import { useDots } from './_use-dots';

interface Props {
  readonly choice: Extract<Selection, { kind: 'choice' }>;
  readonly onBack: () => void;
  readonly onOpenRun: (run: RunName) => void;
  readonly onOpenStation: (id: string) => void;
}

/** What lay under a tap, when that was more than one thing. */
export function Choice({
  choice,
  onBack,
  onOpenRun,
  onOpenStation,
}: Props): ReactNode {
  const t = useT();
  const { timetable } = useSnapshot();
  const { dots, namesakes, now } = useDots();
  const stations = distinct(
    choice.stations.flatMap((id) => timetable.findStation(id) ?? [])
  );
  const running = distinct(
    choice.trains.map((name) => {
      const run = findRun(timetable, name);
      return run && dotWith(dots, run);
    })
  ).filter((dot) => dot !== undefined);
  return (
    <>
      <TitleBlock title={t('map.choice.title')} onBack={onBack} />
      <Scroll>
        <View>
          {stations.map((station) => (
            <StationRow
              key={station.id}
              station={station}
              subtitle={t('board.title')}
              onPress={() => onOpenStation(station.id)}
            />
          ))}
          {running.map((dot, index) => (
            <DotRow
              key={index}
              dot={dot}
              hasNamesake={namesakes.has(dot)}
              now={now}
              onOpen={onOpenRun}
            />
          ))}
        </View>
        {stations.length + running.length === 0 && (
          <EmptyState icon="train" title={t('map.choice.gone')} />
        )}
      </Scroll>
    </>
  );
}
