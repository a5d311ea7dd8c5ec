import { type Day, type Ride, shortName } from '@train-timetable-map/timetable';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Card, Divider, Row } from '@/core/components';
import { useT } from '@/core/i18n';
import { space } from '@/core/theme';
import { useMarket } from '@/features/timetable';
import { nameOfRide, runPath } from '@/features/timetable/domain';
import { StopTimeline, TrainBadge } from '@/features/train-ui';
import { routeColor } from '@/features/train-ui/domain';

interface Props {
  readonly ride: Ride;
  readonly baseDay: Day;
}

/** A longer list starts folded, which keeps the change in view. */
const MOST_STOPS_SHOWN = 6;

export function RideCard({
  ride: { trainRun, stops },
  baseDay,
}: Props): ReactNode {
  const t = useT();
  const { code } = useMarket();
  const { train } = trainRun;
  const terminus = trainRun.stops.at(-1)?.station;
  const [isUnfolded, setUnfolded] = useState(false);
  const isFolded = !isUnfolded && stops.length > MOST_STOPS_SHOWN;
  return (
    <Card testID="ride">
      <Row
        leading={<TrainBadge train={train} />}
        title={train.fullName}
        subtitle={
          terminus &&
          t('connections.details.towards', { station: shortName(terminus) })
        }
        onPress={() =>
          router.push(
            runPath(code, nameOfRide(trainRun, stops[0], stops.at(-1)))
          )
        }
      />
      <Divider />
      <View style={styles.stops}>
        <StopTimeline
          stops={isFolded ? [stops[0]!, stops.at(-1)!] : stops}
          color={routeColor(train)}
          baseDay={baseDay}
        />
      </View>
      {isFolded && (
        <Button
          kind="link"
          icon="chevronDown"
          label={t('connections.details.showStops', {
            count: stops.length - 2,
          })}
          onPress={() => setUnfolded(true)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ stops: { paddingTop: space.md } });
