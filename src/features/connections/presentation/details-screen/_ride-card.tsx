import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Divider, Row } from '@/core/components';
import { useT } from '@/core/i18n';
import { space } from '@/core/theme';
import { useMarket } from '@/features/timetable';
import { type Day, runPath } from '@/features/timetable/domain';
import { StopTimeline, TrainGlyph } from '@/features/train-look';
import { routeColor, shortName } from '@/features/train-look/domain';

import type { Ride } from '../../domain/rides';

interface Props {
  readonly ride: Ride;
  readonly baseDay: Day;
}

export function RideCard({
  ride: { trainRun, stops },
  baseDay,
}: Props): ReactNode {
  const t = useT();
  const { code } = useMarket();
  const { train } = trainRun;
  const terminus = trainRun.stops.at(-1)?.station;
  return (
    <Card testID="ride">
      <Row
        leading={<TrainGlyph train={train} />}
        title={train.fullName}
        subtitle={
          terminus &&
          t('connections.details.towards', { station: shortName(terminus) })
        }
        onPress={() => router.push(runPath(code, trainRun))}
      />
      <Divider />
      <View style={styles.stops}>
        <StopTimeline
          stops={stops}
          color={routeColor(train)}
          baseDay={baseDay}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ stops: { paddingTop: space.md } });
