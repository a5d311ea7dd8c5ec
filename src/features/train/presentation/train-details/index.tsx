import {
  localDay,
  progressOf,
  type Station,
  type TrainRun,
} from '@train-timetable-map/timetable';
import { router } from 'expo-router';
import { type ReactNode, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner, Button, Scroll, TitleBlock } from '@/core/components';
import { useT } from '@/core/i18n';
import { space } from '@/core/theme';
import { useNow } from '@/core/time';
import { FollowControls } from '@/features/follow';
import { TimetableNotices, useMarket, useSnapshot } from '@/features/timetable';
import type {
  BoardStart,
  RideEnds,
  RideName,
} from '@/features/timetable/domain';
import { TrainAlerts } from '@/features/train-ui';
import {
  formatJourney,
  servedStops,
  startOfMinute,
} from '@/features/train-ui/domain';

import { view3dPath } from '../../domain/paths';
import { MiniMap } from '../mini-map';
import { DayStepper } from './_day-stepper';
import { MyStopsCard } from './_my-stops-card';
import { RelatedTrains } from './_related-trains';
import { ShareButtons } from './_share-buttons';
import { StatusCard } from './_status-card';
import { StopDialog } from './_stop-dialog';
import { Stops } from './_stops';
import { useMyStops } from './_use-my-stops';

export interface TrainDetailsProps {
  readonly trainRun: TrainRun;
  /** The user's stops, as the link names them. */
  readonly ends: RideEnds;
  readonly onBack: () => void;
  /** With `start` for a stop that the train makes on another day than today. */
  readonly onOpenStation: (id: string, start?: BoardStart) => void;
  readonly onOpenRun: (ride: RideName) => void;
  readonly onSwitchRun: (ride: RideName) => void;
  /** A button at the end of the title block. */
  readonly trailing?: ReactNode;
  /** The map shows the track and the timetable's notices itself. */
  readonly besideMap?: boolean;
}

const REFRESH_SEC = 5;

export function TrainDetails({
  trainRun,
  ends,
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
  const mine = useMyStops(trainRun, ends, onSwitchRun);
  const [isChoosing, setChoosing] = useState(false);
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
        subtitle={formatJourney(t, {
          from: served[0]!.station,
          to: served.at(-1)!.station,
        })}
        onBack={onBack}
        trailing={trailing}
      />
      <Scroll>
        {!besideMap && <TimetableNotices />}
        <MyStopsCard
          trainRun={trainRun}
          mine={mine}
          now={now}
          onChange={() => setChoosing(true)}
        />
        <StatusCard
          trainRun={trainRun}
          now={now}
          countsDown={!mine.stops.boarding && !mine.stops.alighting}
        />
        <TrainAlerts trainRun={trainRun} />
        {!besideMap && (
          <MiniMap
            trainRun={trainRun}
            position={running?.position}
            mine={mine.stops}
          />
        )}
        <FollowControls run={trainRun} ends={mine.ends}>
          {!trainRun.cancelled && (
            <Button
              icon="cube"
              label={t('train.view3d')}
              onPress={() => router.push(view3dPath(code, trainRun))}
              style={styles.grows}
            />
          )}
        </FollowControls>
        <View style={styles.buttons}>
          <Button
            icon="pin"
            label={t('ride.choose')}
            onPress={() => setChoosing(true)}
            style={styles.fills}
          />
          <ShareButtons trainRun={trainRun} mine={mine} />
        </View>
        <DayStepper
          trainRun={trainRun}
          ends={mine.ends}
          now={now}
          onSwitchRun={onSwitchRun}
        />
        <RelatedTrains
          trainRun={trainRun}
          ends={mine.ends}
          onOpenRun={onOpenRun}
        />
        <Stops
          key={`${trainRun.trainId}:${trainRun.serviceDate}`}
          trainRun={trainRun}
          current={
            progress.state === 'scheduled'
              ? { stop: trainRun.stops.indexOf(served[0]!), isAtStop: false }
              : running
          }
          mine={mine.stops}
          baseDay={mine.day}
          isBelowFold={besideMap}
          onOpenStation={openStop}
        />
        {trainRun.corrections.map((correction) => (
          <Banner key={correction} text={t(`train.corrected.${correction}`)} />
        ))}
      </Scroll>
      {isChoosing && (
        <StopDialog
          trainRun={trainRun}
          chosen={mine.stops}
          baseDay={mine.day}
          onChoose={mine.choose}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: space.sm },
  fills: { flex: 1 },
  grows: { flexGrow: 1 },
});
