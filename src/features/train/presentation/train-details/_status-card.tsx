import type { TrainRun } from '@train-timetable-map/timetable';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Tag, Text } from '@/core/components';
import { useLocale } from '@/core/i18n';
import { radius, space, themedStyles, wrappingRow } from '@/core/theme';
import { useMarket, useSnapshot } from '@/features/timetable';
import { StatusTag, TrainBadge } from '@/features/train-ui';
import { routeColor } from '@/features/train-ui/domain';

import { formatStatus } from '../../domain/format-status';

interface Props {
  readonly trainRun: TrainRun;
  readonly now: number;
  /** Off under the user's own stop, whose countdown is the one that matters. */
  readonly countsDown: boolean;
}

/** Where the train is in its journey, and what comes next. */
export function StatusCard({ trainRun, now, countsDown }: Props): ReactNode {
  const locale = useLocale();
  const styles = useStyles();
  const { headline, next, countdown, lacksLive, share, distances, spoken } =
    formatStatus(locale, useSnapshot(), useMarket(), trainRun, now);
  const { train, cancelled } = trainRun;
  return (
    <View
      testID="train-status"
      accessible
      role="group"
      aria-label={spoken}
      style={styles.card}
    >
      <View style={styles.row}>
        <TrainBadge train={train} />
        <View style={styles.lines}>
          <Text variant="headline" tone={cancelled ? 'danger' : 'text'}>
            {headline}
          </Text>
          {next && (
            <View style={styles.wraps}>
              <Text variant="detail" tone="muted" style={styles.shrinks}>
                {next.text}
              </Text>
              {countsDown && countdown ? (
                <Text variant="detail" tone="primary" strong>
                  {countdown}
                </Text>
              ) : null}
              <StatusTag texts={next.time} />
              {lacksLive && (
                <Tag label={locale.t('train.progress.noLiveData')} />
              )}
            </View>
          )}
        </View>
      </View>
      {share !== null && (
        <View style={styles.track}>
          <View
            style={{
              width: `${share * 100}%`,
              backgroundColor: routeColor(train),
            }}
          />
        </View>
      )}
      {distances.length > 0 && (
        <View style={[styles.wraps, styles.ends]}>
          {distances.map((distance) => (
            <Text key={distance} variant="note" tone="muted" tabular>
              {distance}
            </Text>
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { gap: space.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  lines: { flex: 1, gap: space.hair },
  wraps: { ...wrappingRow, rowGap: space.hair },
  shrinks: { flexShrink: 1 },
  ends: { justifyContent: 'space-between' },
  track: {
    flexDirection: 'row',
    height: space.xs,
    overflow: 'hidden',
    borderRadius: radius.round,
    backgroundColor: colors.block,
  },
}));
