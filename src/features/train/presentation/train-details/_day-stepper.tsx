import {
  DAY,
  leavingDay,
  type TrainRun,
  wallClock,
} from '@train-timetable-map/timetable';
import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';

import { RoundButton, Text } from '@/core/components';
import { useLocale } from '@/core/i18n';
import { radius, size, space, themedStyles } from '@/core/theme';
import { useSnapshot } from '@/features/timetable';
import type { RideEnds, RideName } from '@/features/timetable/domain';

import { adjacentRide, datedRide } from '../../domain/dated-ride';
import { formatRunningDays } from '../../domain/format-running-days';

interface Props {
  readonly trainRun: TrainRun;
  readonly ends: RideEnds;
  readonly now: number;
  readonly onSwitchRun: (ride: RideName) => void;
}

/** The run's day at the user's stop, between the train's other runs. */
export function DayStepper({
  trainRun,
  ends,
  now,
  onSwitchRun,
}: Props): ReactNode {
  const locale = useLocale();
  const { t, format } = locale;
  const styles = useStyles();
  const snapshot = useSnapshot();
  const { shown, days, ...others } = useMemo(() => {
    const { timetable } = snapshot;
    const { run } = trainRun.legs[0]!;
    const shown = datedRide(timetable, trainRun, ends);
    const daysLater = shown.day - leavingDay(timetable, run);
    return {
      shown,
      days: formatRunningDays(locale, timetable, run, daysLater),
      previous: adjacentRide(snapshot, trainRun, ends, -1),
      next: adjacentRide(snapshot, trainRun, ends, 1),
    };
  }, [locale, snapshot, trainRun, ends]);

  function step(side: 'previous' | 'next'): ReactNode {
    const other = others[side];
    if (!other) return <View style={styles.noStep} />;
    const date = format.date(other.day * DAY);
    return (
      <RoundButton
        kind="bare"
        tone="accent"
        icon={side === 'next' ? 'chevronRight' : 'chevronLeft'}
        label={t(`train.days.${side}`, { date })}
        repeats
        onPress={() => onSwitchRun(other.ride)}
      />
    );
  }

  return (
    <View style={styles.stepper}>
      {step('previous')}
      <View style={styles.lines}>
        <Text variant="detail" strong centered>
          {format.dayHeading(shown.day * DAY, wallClock(shown.station, now))}
        </Text>
        {days ? (
          <Text variant="note" tone="muted" centered>
            {days}
          </Text>
        ) : null}
      </View>
      {step('next')}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.block,
  },
  lines: { flex: 1, paddingVertical: space.xs },
  noStep: { width: size.target, height: size.target },
}));
