import {
  adjacentRun,
  DAY,
  leavingDay,
  nameOfRun,
  type RunName,
  type TrainRun,
  wallClock,
} from '@train-timetable-map/timetable';
import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';

import { RoundButton, Text } from '@/core/components';
import { useLocale } from '@/core/i18n';
import { radius, size, space, themedStyles } from '@/core/theme';
import { useSnapshot } from '@/features/timetable';

import { formatRunningDays } from '../../domain/format-running-days';

interface Props {
  readonly trainRun: TrainRun;
  readonly now: number;
  readonly onSwitchRun: (run: RunName) => void;
}

/** The day on which this run leaves, between the train's other runs. */
export function DayStepper({ trainRun, now, onSwitchRun }: Props): ReactNode {
  const locale = useLocale();
  const { t, format } = locale;
  const styles = useStyles();
  const { timetable } = useSnapshot();
  const { run } = trainRun.legs[0]!;
  const { days, ...others } = useMemo(
    () => ({
      days: formatRunningDays(locale, timetable, run),
      previous: adjacentRun(timetable, run, -1),
      next: adjacentRun(timetable, run, 1),
    }),
    [locale, timetable, run]
  );

  function step(side: 'previous' | 'next'): ReactNode {
    const other = others[side];
    if (!other) return <View style={styles.noStep} />;
    const date = format.date(leavingDay(timetable, other) * DAY);
    return (
      <RoundButton
        kind="bare"
        tone="accent"
        icon={side === 'next' ? 'chevronRight' : 'chevronLeft'}
        label={t(`train.days.${side}`, { date })}
        repeats
        onPress={() => onSwitchRun(nameOfRun(timetable, other))}
      />
    );
  }

  return (
    <View style={styles.stepper}>
      {step('previous')}
      <View style={styles.lines}>
        <Text variant="detail" strong centered>
          {format.dayHeading(
            leavingDay(timetable, run) * DAY,
            wallClock(trainRun.stops[0]!.station, now)
          )}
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
