import type {
  BoardKind,
  BoardRow,
  RunName,
} from '@train-timetable-map/timetable';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, Press, Text } from '@/core/components';
import { useLocale } from '@/core/i18n';
import {
  radius,
  size,
  space,
  themedStyles,
  useHasLargeText,
} from '@/core/theme';
import {
  ClockFace,
  StatusTag,
  TrainGlyph,
  useClockWidth,
} from '@/features/train-ui';
import { expectedAt } from '@/features/train-ui/domain';

import { formatRow } from '../../domain/format-row';

interface Props {
  readonly row: BoardRow;
  readonly kind: BoardKind;
  readonly now: number;
  readonly onOpen: (run: RunName) => void;
}

export const TrainRow = memo(function TrainRow({
  row,
  kind,
  now,
  onOpen,
}: Props): ReactNode {
  const locale = useLocale();
  const styles = useStyles();
  const isStacked = useHasLargeText();
  const clockWidth = useClockWidth(false);
  const words = formatRow(locale, row, kind, now);
  const first = row.sections[0]!;
  const isPast = expectedAt(row) < now;
  const isOff = isPast || Boolean(row.withdrawn);
  return (
    <View style={styles.frame}>
      <Press
        testID="board-row"
        aria-label={words.spoken}
        onPress={() => onOpen(first.name)}
        style={styles.row}
      >
        <View style={[styles.main, isStacked && styles.stacked]}>
          <View style={!isStacked && { width: clockWidth }}>
            <ClockFace words={words.time} quiet={isPast} />
            {words.countdown ? (
              <Text variant="note" tone="primary" strong>
                {words.countdown}
              </Text>
            ) : null}
          </View>
          <View style={[styles.lines, !isStacked && styles.fills]}>
            <Text
              variant={isOff ? 'body' : 'headline'}
              tone={isOff ? 'muted' : 'text'}
            >
              {words.place}
            </Text>
            <View style={styles.wraps}>
              <View style={styles.train}>
                <TrainGlyph train={first.train} tiny />
                <Text
                  variant="detail"
                  tone={isOff ? 'muted' : 'text'}
                  style={styles.shrinks}
                >
                  {words.name}
                </Text>
              </View>
              <StatusTag words={words.time} />
            </View>
            {words.time.pass ? (
              <Text variant="note" tone="warning" strong>
                {words.time.pass}
              </Text>
            ) : null}
            {words.via ? (
              <Text variant="note" tone="muted">
                {words.via}
              </Text>
            ) : null}
          </View>
        </View>
        {row.platform && !row.withdrawn ? (
          <View style={styles.platform}>
            <Text variant="caption" tone="muted">
              {locale.t('board.platformShort')}
            </Text>
            <Text variant="headline" tabular centered>
              {row.platform}
            </Text>
          </View>
        ) : null}
        <Icon name="chevronRight" size={size.iconSmall} tone="muted" />
      </Press>
      {words.sections.length > 0 && (
        <View
          style={[
            styles.wraps,
            styles.sections,
            !isStacked && { marginLeft: clockWidth + space.sm },
          ]}
        >
          {words.sections.map(({ text, spoken }, index) => (
            <Press
              key={index}
              aria-label={spoken}
              onPress={() => onOpen(row.sections[index]!.name)}
              style={styles.section}
            >
              <Text variant="note" tone="accent" strong style={styles.chip}>
                {text}
              </Text>
            </Press>
          ))}
        </View>
      )}
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  frame: { borderTopWidth: 1, borderTopColor: colors.block },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.md,
  },
  main: { flex: 1, flexDirection: 'row', gap: space.sm },
  stacked: { flexDirection: 'column' },
  lines: { gap: space.xs },
  fills: { flex: 1 },
  shrinks: { flexShrink: 1 },
  wraps: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    rowGap: space.hair,
  },
  train: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: space.sm,
  },
  platform: {
    alignItems: 'center',
    minWidth: size.glyph,
    maxWidth: '25%',
    padding: space.xs,
    borderRadius: radius.control,
    backgroundColor: colors.block,
  },
  sections: { marginTop: -space.md, marginBottom: space.xs },
  section: { justifyContent: 'center', maxWidth: '100%' },
  chip: {
    paddingHorizontal: space.md,
    paddingVertical: space.xs + space.hair,
    borderRadius: radius.panel,
    overflow: 'hidden',
    backgroundColor: colors.wash.accent,
  },
}));
