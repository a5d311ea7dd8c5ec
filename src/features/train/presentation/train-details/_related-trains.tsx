import {
  relatedRuns,
  shortName,
  type TrainRun,
} from '@train-timetable-map/timetable';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Press, Text } from '@/core/components';
import { useT } from '@/core/i18n';
import { size, space } from '@/core/theme';
import { useSnapshot } from '@/features/timetable';
import type { RideEnds, RideName } from '@/features/timetable/domain';
import { TrainBadge } from '@/features/train-ui';
import { sentence } from '@/features/train-ui/domain';

import { rideOn } from '../../domain/choose-stops';

interface Props {
  readonly trainRun: TrainRun;
  readonly ends: RideEnds;
  readonly onOpenRun: (ride: RideName) => void;
}

/** The sections coupled to the train, and the trains it turns into or from. */
export function RelatedTrains({ trainRun, ends, onOpenRun }: Props): ReactNode {
  const t = useT();
  const snapshot = useSnapshot();
  const related = useMemo(
    () => relatedRuns(snapshot, trainRun),
    [snapshot, trainRun]
  );
  if (related.length === 0) return null;
  return (
    <View>
      {related.map(({ relation, trainRun: other, from, to }, index) => {
        const { train } = other;
        const title = t(`train.related.${relation}`, {
          train: train.fullName,
          station: shortName(other.stops.at(-1)!.station),
        });
        const note = t(`train.related.${relation}Note`, {
          from: shortName(from),
          to: shortName(to),
        });
        return (
          <Press
            key={index}
            aria-label={sentence(title, note)}
            onPress={() => onOpenRun(rideOn(other, ends))}
            style={styles.row}
          >
            <TrainBadge train={train} small />
            <View style={styles.lines}>
              <Text variant="detail" strong>
                {title}
              </Text>
              <Text variant="note" tone="muted">
                {note}
              </Text>
            </View>
            <Icon name="chevronRight" size={size.iconSmall} tone="muted" />
          </Press>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.xs,
  },
  lines: { flex: 1 },
});
