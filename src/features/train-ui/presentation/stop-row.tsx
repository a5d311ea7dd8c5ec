import type { Station } from '@train-timetable-map/timetable';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import {
  IconBadge,
  Tag,
  Text,
  TimelineDot,
  TimelineStop,
} from '@/core/components';
import { useT } from '@/core/i18n';
import {
  radius,
  space,
  themedStyles,
  useColors,
  wrappingRow,
} from '@/core/theme';
import type { BoardStart } from '@/features/timetable/domain';

import type { StopTexts } from '../domain/format-stops';
import { sentence } from '../domain/format-time';
import { CallTime, StatusTag } from './call-time';

/** Where a stop lies, seen from the train. */
export type StopState = 'passed' | 'first' | 'current' | 'next' | 'ahead';

interface Props {
  readonly texts: StopTexts;
  readonly state: StopState;
  /** On the user's part of the run. */
  readonly isRidden: boolean;
  /** Given at an end of that part. */
  readonly ownLabel?: string;
  readonly isFirst: boolean;
  readonly isLast: boolean;
  readonly showsRide: boolean;
  readonly color: string;
  readonly timeColumnWidth: number;
  readonly onOpen?: (station: Station, board: BoardStart) => void;
}

export const StopRow = memo(function StopRow({
  texts: {
    station,
    arrival,
    time,
    board,
    notes,
    newDay,
    ride,
    clockShift,
    spoken,
  },
  state,
  isRidden,
  ownLabel,
  isFirst,
  isLast,
  showsRide,
  color,
  timeColumnWidth,
  onOpen,
}: Props): ReactNode {
  const t = useT();
  const styles = useStyles();
  const { outline, accent } = useColors();
  const isPassed = state === 'passed';
  const isSkipped = time.status?.kind === 'withdrawn';
  const marker =
    isPassed || state === 'ahead' ? null : t(`train.stops.${state}`);
  const markColor = isPassed ? outline : color;
  return (
    <TimelineStop
      testID="stop"
      aria-label={sentence(marker, spoken, ownLabel)}
      onPress={onOpen && (() => onOpen(station, board))}
      isLast={isLast}
      lineColor={markColor}
      style={[
        isRidden && styles.ridden,
        !!(marker || ownLabel) && styles.marked,
        !!ownLabel && styles.own,
      ]}
      leading={
        <View style={{ width: timeColumnWidth }}>
          {arrival && <CallTime texts={arrival} quiet />}
          <CallTime texts={time} quiet={isPassed} />
        </View>
      }
      mark={
        marker ? (
          <IconBadge icon="train" color={color} small />
        ) : ownLabel ? (
          <IconBadge icon="person" color={accent} small />
        ) : isFirst || isLast ? (
          <IconBadge icon="pin" color={markColor} small />
        ) : (
          <TimelineDot
            color={isSkipped ? outline : markColor}
            filled={isPassed}
          />
        )
      }
      onward={
        showsRide &&
        (ride || clockShift) && (
          <View style={styles.facts}>
            {ride ? (
              <Text variant="note" tone="muted" tabular>
                {ride}
              </Text>
            ) : null}
            {clockShift ? <Tag label={clockShift} tone="accent" /> : null}
          </View>
        )
      }
    >
      <View style={[styles.facts, styles.ends]}>
        <Text
          variant={isPassed || isSkipped ? 'body' : 'headline'}
          tone={isPassed || isSkipped ? 'muted' : 'text'}
          struck={isSkipped}
          style={styles.shrinks}
        >
          {station.name}
        </Text>
        <StatusTag texts={time} />
      </View>
      {(marker || ownLabel || newDay || notes.length > 0) && (
        <View style={[styles.facts, styles.notes]}>
          {marker ? (
            <Text variant="note" strong>
              {marker}
            </Text>
          ) : null}
          {ownLabel ? (
            <Text variant="note" tone="accent" strong>
              {ownLabel}
            </Text>
          ) : null}
          {newDay ? (
            <Text variant="note" tone="accent" strong>
              {newDay}
            </Text>
          ) : null}
          {notes.length > 0 && (
            <Text variant="note" tone="muted" style={styles.shrinks}>
              {notes.join(' · ')}
            </Text>
          )}
        </View>
      )}
    </TimelineStop>
  );
});

const useStyles = themedStyles((colors) => ({
  ridden: {
    marginHorizontal: -space.sm,
    paddingHorizontal: space.sm,
    boxShadow: `inset 3px 0 0 ${colors.accent}`,
  },
  marked: {
    marginBottom: space.xs,
    marginHorizontal: -space.sm,
    paddingHorizontal: space.sm,
    paddingTop: space.sm,
    borderRadius: radius.control,
    backgroundColor: colors.block,
  },
  own: { backgroundColor: colors.tint.accent },
  facts: { ...wrappingRow, rowGap: space.xs },
  ends: { justifyContent: 'space-between' },
  notes: { paddingTop: space.hair },
  shrinks: { flexShrink: 1 },
}));
