import {
  localDay,
  progressOf,
  type RunName,
  type Station,
  type TrainRun,
} from '@train-timetable-map/timetable';
import { router } from 'expo-router';
import { type ReactNode, useCallback } from 'react';

import { Banner, Button, Scroll, TitleBlock } from '@/core/components';
import { useT } from '@/core/i18n';
import { useNow } from '@/core/time';
import { FollowControls } from '@/features/follow';
import { TimetableNotices, useMarket, useSnapshot } from '@/features/timetable';
import type { BoardStart } from '@/features/timetable/domain';
import {
  servedStops,
  shortName,
  startOfMinute,
} from '@/features/train-ui/domain';

import { view3dPath } from '../../domain/paths';
import { MiniMap } from '../mini-map';
import { DayStepper } from './_day-stepper';
import { RelatedTrains } from './_related-trains';
import { StatusCard } from './_status-card';
import { Stops } from './_stops';

export interface TrainDetailsProps {
  readonly trainRun: TrainRun;
  readonly onBack: () => void;
  /** With `start` for a stop that the train makes on another day than today. */
  readonly onOpenStation: (id: string, start?: BoardStart) => void;
  readonly onOpenRun: (run: RunName) => void;
  readonly onSwitchRun: (run: RunName) => void;
  /** A button at the end of the title block. */
  readonly trailing?: ReactNode;
  /** The map shows the track and the timetable's notices itself. */
  readonly besideMap?: boolean;
}

const REFRESH_SEC = 5;
const GROWS = { flexGrow: 1 };

export function TrainDetails({
  trainRun,
  onBack,
  onOpenStation,
  onOpenRun,
  onSwitchRun,
  trailing,
  besideMap,
}: TrainDetailsProps): ReactNode {
  const t = useT();
  const { code } = useMarket();
  const now = useNow(REFRESH_SEC);
  const progress = progressOf(useSnapshot(), trainRun, now);
  const running = progress.state === 'running' ? progress : undefined;
  const served = servedStops(trainRun);
  const minute = startOfMinute(now);
  const openStop = useCallback(
    (station: Station, board: BoardStart) => {
      const isToday = localDay(station, board.at) === localDay(station, minute);
      onOpenStation(station.id, isToday ? undefined : board);
    },
    [minute, onOpenStation]
  );
  return (
    <>
      <TitleBlock
        title={trainRun.train.fullName}
        subtitle={t('train.journey', {
          from: shortName(served[0]!.station),
          to: shortName(served.at(-1)!.station),
        })}
        onBack={onBack}
        trailing={trailing}
      />
      <Scroll>
        {!besideMap && <TimetableNotices />}
        <StatusCard trainRun={trainRun} now={now} />
        {!besideMap && (
          <MiniMap trainRun={trainRun} position={running?.position} />
        )}
        <FollowControls run={trainRun}>
          {!trainRun.cancelled && (
            <Button
              icon="cube"
              label={t('train.view3d')}
              onPress={() => router.push(view3dPath(code, trainRun))}
              style={GROWS}
            />
          )}
        </FollowControls>
        <DayStepper trainRun={trainRun} now={now} onSwitchRun={onSwitchRun} />
        <RelatedTrains trainRun={trainRun} onOpenRun={onOpenRun} />
        <Stops
          key={`${trainRun.trainId}:${trainRun.serviceDate}`}
          trainRun={trainRun}
          current={
            progress.state === 'scheduled'
              ? { stop: trainRun.stops.indexOf(served[0]!), isAtStop: false }
              : running
          }
          onOpenStation={openStop}
        />
        {trainRun.corrections.map((correction) => (
          <Banner key={correction} text={t(`train.corrected.${correction}`)} />
        ))}
      </Scroll>
    </>
  );
}
