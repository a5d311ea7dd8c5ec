import {
  distinct,
  type TrainRun,
  zoneLabel,
} from '@train-timetable-map/timetable';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/core/components';
import { useT } from '@/core/i18n';
import { space, wrappingRow } from '@/core/theme';
import { StopTimeline } from '@/features/train-ui';
import {
  callOf,
  differsFromDevice,
  routeColor,
} from '@/features/train-ui/domain';

interface Props extends Pick<
  ComponentProps<typeof StopTimeline>,
  'baseDay' | 'current' | 'isBelowFold' | 'mine' | 'onOpenStation'
> {
  readonly trainRun: TrainRun;
}

/** The zones on the way; none if all stops keep the device's time. */
function zonesOf({ stops }: TrainRun): string[] {
  const calls = stops.map((stop) => callOf(stop, 'dep'));
  return calls.some(({ station, time }) => differsFromDevice(station, time))
    ? distinct(calls.map(({ station, time }) => zoneLabel(station, time)))
    : [];
}

export function Stops({ trainRun, ...rest }: Props): ReactNode {
  const t = useT();
  const { stops, train } = trainRun;
  const zones = zonesOf(trainRun);
  return (
    <>
      <View style={styles.heading}>
        <Text role="heading" aria-level={2} variant="detail" strong>
          {t('train.stops.heading', { count: stops.length })}
        </Text>
        {zones.length > 0 && (
          <Text variant="note" tone="muted">
            {t('train.stops.localTimes', { zones: zones.join(', ') })}
          </Text>
        )}
      </View>
      <StopTimeline stops={stops} color={routeColor(train)} {...rest} />
    </>
  );
}

const styles = StyleSheet.create({
  heading: {
    ...wrappingRow,
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
});
