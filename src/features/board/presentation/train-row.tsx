import type { BoardKind, BoardRow } from '@train-timetable-map/timetable';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Press, Text } from '@/core/components';
import { useLocale } from '@/core/i18n';
import {
  radius,
  space,
  themedStyles,
  useHasLargeText,
  wrappingRow,
} from '@/core/theme';
import type { RideName } from '@/features/timetable/domain';
import {
  CallTime,
  CategoryBadge,
  StatusTag,
  useTimeColumnWidth,
} from '@/features/train-ui';

import { formatRow } from '../domain/format-row';
import { rideOfRow } from '../domain/ride-of-row';

interface Props {
  readonly row: BoardRow;
  readonly kind: BoardKind;
  readonly now: number;
  readonly onOpen: (ride: RideName) => void;
  readonly testID?: string;
}

export const TrainRow = memo(function TrainRow({
  row,
  kind,
  now,
  onOpen,
  testID = 'board-row',
}: Props): ReactNode {
  const locale = useLocale();
  const styles = useStyles();
  const isStacked = useHasLargeText();
  const timeColumnWidth = useTimeColumnWidth(
    false,
    row.estimated || !!row.passing
  );
  const texts = formatRow(locale, row, kind, now);
  const first = row.sections[0]!;
  const isPast = row.expected < now;
  const isOff = isPast || Boolean(row.withdrawn);
  const tone = isOff ? 'muted' : 'text';
  return (
    <>
      <Press
        testID={testID}
        aria-label={texts.spoken}
        onPress={() => onOpen(rideOfRow(row, kind))}
        style={[styles.row, isStacked && styles.stacked]}
      >
        <View style={!isStacked && { width: timeColumnWidth }}>
          <CallTime texts={texts.time} quiet={isPast} />
          {texts.countdown ? (
            <Text
              variant="caption"
              tone="primary"
              strong
              style={styles.countdown}
            >
              {texts.countdown}
            </Text>
          ) : null}
        </View>
        <View style={[styles.lines, !isStacked && styles.fills]}>
          <View style={styles.top}>
            <Text
              variant="detail"
              strong={!isOff}
              tone={tone}
              style={styles.fills}
            >
              {texts.place}
            </Text>
            {texts.platform ? (
              <Text variant="note" strong tabular style={styles.platform}>
                {texts.platform}
              </Text>
            ) : null}
          </View>
          <View style={styles.train}>
            <CategoryBadge train={first.train} />
            <Text variant="note" tone={tone} style={styles.name}>
              {` ${texts.name}`}
              {texts.via ? (
                <Text variant="note" tone="muted">{` ${texts.via}`}</Text>
              ) : null}
            </Text>
            {texts.time.status && <StatusTag texts={texts.time} />}
          </View>
          {texts.passing ? (
            <Text
              variant="note"
              tone={row.passing?.stops ? 'primary' : 'warning'}
            >
              {texts.passing}
            </Text>
          ) : null}
          {texts.otherCall ? (
            <Text variant="note" tone="accent" strong>
              {texts.otherCall}
            </Text>
          ) : null}
          {texts.warning ? (
            <Text variant="note" tone="warning" strong>
              {texts.warning}
            </Text>
          ) : null}
        </View>
      </Press>
      {texts.sections.length > 0 && (
        <View
          style={[
            styles.sections,
            !isStacked && { marginLeft: timeColumnWidth + space.sm },
          ]}
        >
          {texts.sections.map(({ text, spoken }, index) => (
            <Press
              key={index}
              aria-label={spoken}
              onPress={() => onOpen(rideOfRow(row, kind, index))}
              style={styles.section}
            >
              <Text variant="note" tone="accent" strong style={styles.chip}>
                {text}
              </Text>
            </Press>
          ))}
        </View>
      )}
    </>
  );
});

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    columnGap: space.sm,
    paddingTop: space.hair,
    paddingBottom: space.xs,
    borderTopWidth: 1,
    borderTopColor: colors.block,
  },
  stacked: { flexDirection: 'column' },
  lines: { gap: space.hair / 2, paddingTop: space.hair / 2 },
  countdown: { marginBottom: -space.xs },
  fills: { flex: 1 },
  top: { flexDirection: 'row', alignItems: 'flex-start', gap: space.xs },
  train: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    gap: space.hair,
  },
  name: { flex: 1, minWidth: '35%' },
  platform: {
    maxWidth: '40%',
    paddingHorizontal: space.xs,
    borderRadius: radius.tag,
    overflow: 'hidden',
    backgroundColor: colors.block,
  },
  sections: { ...wrappingRow, marginTop: -space.xs },
  section: { justifyContent: 'center', maxWidth: '100%' },
  chip: {
    paddingHorizontal: space.md,
    paddingVertical: space.xs + space.hair,
    borderRadius: radius.panel,
    overflow: 'hidden',
    backgroundColor: colors.tint.accent,
  },
}));
