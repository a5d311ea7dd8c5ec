import { shortName, type TrainRun } from '@train-timetable-map/timetable';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, RoundButton, Text } from '@/core/components';
import { useLocale } from '@/core/i18n';
import { space } from '@/core/theme';
import { useSnapshot } from '@/features/timetable';
import { RideCallLines } from '@/features/train-ui';
import {
  formatRideCall,
  isPast,
  RIDE_ENDS,
  rideCallOf,
  type RideEnd,
} from '@/features/train-ui/domain';

import type { MyStops } from './_use-my-stops';

interface Props {
  readonly trainRun: TrainRun;
  readonly mine: MyStops;
  readonly now: number;
  readonly onChange: () => void;
}

/** When the train is at the user's stops; nothing if there are none. */
export function MyStopsCard({
  trainRun,
  mine: { ends, stops },
  now,
  onChange,
}: Props): ReactNode {
  const locale = useLocale();
  const { timetable } = useSnapshot();
  const isWaiting =
    stops.boarding &&
    !isPast(rideCallOf(trainRun, stops.boarding, 'boarding'), now);
  const nextEnd = isWaiting ? 'boarding' : 'alighting';

  function renderEnd(end: RideEnd): ReactNode {
    const [name, stop] = [ends[end], stops[end]];
    if (stop) {
      const texts = formatRideCall(
        locale,
        end,
        rideCallOf(trainRun, stop, end),
        now
      );
      return (
        <View key={end} accessible role="group" aria-label={texts.spoken}>
          <RideCallLines
            texts={texts}
            variant={end === nextEnd ? 'headline' : 'detail'}
          />
        </View>
      );
    }
    const station = name && timetable.findStation(name.stationId);
    return (
      station && (
        <Text key={end} variant="headline" tone="danger">
          {locale.t(`ride.gone.${end}`, { station: shortName(station) })}
        </Text>
      )
    );
  }

  const lines = RIDE_ENDS.map(renderEnd);
  if (!lines.some(Boolean)) return null;
  return (
    <Card testID="my-stops" style={styles.card}>
      <View style={styles.lines}>{lines}</View>
      <RoundButton
        kind="bare"
        tone="accent"
        icon="pencil"
        label={locale.t('ride.change')}
        onPress={onChange}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingRight: space.xs,
  },
  lines: {
    flex: 1,
    alignSelf: 'center',
    gap: space.md,
    paddingVertical: space.sm,
  },
});
