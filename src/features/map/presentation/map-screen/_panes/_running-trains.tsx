import {
  coverageAt,
  type Dot,
  type RunName,
} from '@train-timetable-map/timetable';
import { memo, type ReactNode, useState } from 'react';

import { RoundButton, TitleBlock } from '@/core/components';
import { useT } from '@/core/i18n';
import { useIsNow } from '@/core/time';
import { useSnapshot } from '@/features/timetable';

import type { CameraController } from '../../../domain/camera-controller';
import type { Selection } from '../../../domain/selection';
import { centralSpot } from '../../../domain/tap';
import type { ChooseFilter } from '../_use-train-filter';
import { Legend } from './_legend';
import { TrainList } from './_train-list';
import { useListedDots } from './_use-listed-dots';

interface Props {
  readonly controller: CameraController;
  readonly onChooseFilter: ChooseFilter;
  /** Asks a low sheet to rise. */
  readonly onNeedsRoom: () => void;
  readonly onOpenRun: (run: RunName) => void;
  readonly onOpen: (selection: Selection) => void;
}

const countRuns = (dots: readonly Dot[]): number =>
  dots.reduce((sum, dot) => sum + dot.length, 0);

export const RunningTrains = memo(function RunningTrains({
  controller,
  onChooseFilter,
  onNeedsRoom,
  onOpenRun,
  onOpen,
}: Props): ReactNode {
  const t = useT();
  const { timetable, live } = useSnapshot();
  const isNow = useIsNow();
  const listed = useListedDots(controller);
  const [isUnfolded, setUnfolded] = useState(false);
  const count = countRuns(listed.inView);
  const total = count + countRuns(listed.outside);
  const coverage =
    listed.dots.length > 0 ? 'current' : coverageAt(timetable, listed.now);
  const source = live ? 'running' : 'scheduled';
  const hasLegend = listed.legend.length > 0;
  const openSpot = (): void =>
    onOpen(centralSpot(timetable, controller.camera(), controller.frame()));
  return (
    <>
      {coverage === 'current' ? (
        <TitleBlock
          title={t('map.trains.count', { count })}
          trailing={
            <RoundButton
              icon="route"
              tone="accent"
              label={`${t('board.passing.title')}. ${t('map.spot.hint')}`}
              onPress={openSpot}
            />
          }
          subtitle={
            count < total
              ? t(`map.trains.inView.${source}`, { total })
              : t(isNow ? `map.trains.${source}` : 'time.scheduled')
          }
        />
      ) : (
        <TitleBlock title={t('map.trains.title')} />
      )}
      {hasLegend && (
        <Legend
          entries={listed.legend}
          isUnfolded={isUnfolded}
          onUnfoldedChange={(next) => {
            setUnfolded(next);
            if (next) onNeedsRoom();
          }}
          onChoose={onChooseFilter}
        />
      )}
      {!(hasLegend && isUnfolded) && (
        <TrainList
          listed={listed}
          coverage={coverage}
          onOpenRun={onOpenRun}
          onLocated={() => onOpen({ kind: 'nearby' })}
        />
      )}
    </>
  );
});
