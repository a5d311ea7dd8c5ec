import {
  type Day,
  type StopTime,
  type TrainRun,
} from '@train-timetable-map/timetable';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Dialog, Icon, Row, Segments } from '@/core/components';
import { useLocale } from '@/core/i18n';
import { CallTime, StatusTag, useTimeColumnWidth } from '@/features/train-ui';
import {
  type ByEnd,
  callOf,
  EVENT_AT,
  formatTime,
  RIDE_ENDS,
  type RideEnd,
  sentence,
} from '@/features/train-ui/domain';

import { withRideStop } from '../../domain/choose-stops';

interface Props {
  readonly trainRun: TrainRun;
  readonly chosen: ByEnd<StopTime>;
  readonly baseDay: Day;
  readonly onChoose: (stops: ByEnd<StopTime>) => void;
  readonly onClose: () => void;
}

/** Lets the user say where they get on or off. */
export function StopDialog({
  trainRun,
  chosen,
  baseDay,
  onChoose,
  onClose,
}: Props): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const width = useTimeColumnWidth(true, true);
  const [end, setEnd] = useState<RideEnd>(
    chosen.boarding ? 'alighting' : 'boarding'
  );
  const offered =
    end === 'boarding'
      ? trainRun.stops.filter(({ canBoard }) => canBoard)
      : trainRun.stops
          .slice(chosen.boarding && trainRun.stops.indexOf(chosen.boarding) + 1)
          .filter(({ canAlight }) => canAlight);

  function choose(stops: ByEnd<StopTime>): void {
    onClose();
    onChoose(stops);
  }

  return (
    <Dialog
      title={t('ride.myStop')}
      message={chosen.boarding ? undefined : t('ride.chooseHint')}
      onClose={onClose}
      actions={
        (chosen.boarding ?? chosen.alighting) && [
          { label: t('ride.clear'), onPress: () => choose({}) },
        ]
      }
    >
      <Segments
        label={t('ride.myStop')}
        options={RIDE_ENDS.map((value) => ({
          value,
          label: t(`ride.end.${value}`),
        }))}
        value={end}
        onChange={setEnd}
      />
      <View>
        {offered.map((stop, index) => {
          const time = formatTime(locale, callOf(stop, EVENT_AT[end]), baseDay);
          const isChosen = stop === chosen[end];
          return (
            <Row
              key={index}
              aria-label={sentence(
                stop.station.name,
                time.spoken,
                isChosen && t('ride.myStop')
              )}
              leading={
                <View style={{ width }}>
                  <CallTime texts={time} quiet />
                </View>
              }
              title={stop.station.name}
              trailing={
                isChosen ? (
                  <Icon name="check" tone="accent" />
                ) : (
                  stop.skipped && <StatusTag texts={time} />
                )
              }
              chevron={false}
              onPress={() => choose(withRideStop(trainRun, chosen, end, stop))}
            />
          );
        })}
      </View>
    </Dialog>
  );
}
