import type { BoardKind, BoardRow } from '@train-timetable-map/timetable';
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
  wrappingRow,
} from '@/core/theme';
import type { RideName } from '@/features/timetable/domain';
import {
  CallTime,
  StatusTag,
  TrainBadge,
  useTimeColumnWidth,
} from '@/features/train-ui';
import { expectedAt } from '@/features/train-ui/domain';

import { formatRow } from '../../domain/format-row';
import { rideOfRow } from '../../domain/ride-of-row';

interface Props {
  readonly row: BoardRow;
  readonly kind: BoardKind;
  readonly now: number;
  readonly onOpen: (ride: RideName) => void;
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
  const timeColumnWidth = useTimeColumnWidth(false);
  const texts = formatRow(locale, row, kind, now);
  const first = row.sections[0]!;
  const isPast = expectedAt(row) < now;
  const isOff = isPast || Boolean(row.withdrawn);
  return (
    <View style={styles.frame}>
      <Press
        testID="board-row"
        aria-label={texts.spoken}
        onPress={() => onOpen(rideOfRow(row, kind))}
        style={styles.row}
      >
        <View style={[styles.main, isStacked && styles.stacked]}>
          <View style={!isStacked && { width: timeColumnWidth }}>
            <CallTime texts={texts.time} quiet={isPast} />
            {texts.countdown ? (
              <Text variant="note" tone="primary" strong>
                {texts.countdown}
              </Text>
            ) : null}
          </View>
          <View style={[styles.lines, !isStacked && styles.fills]}>
            <Text
              variant={isOff ? 'body' : 'headline'}
              tone={isOff ? 'muted' : 'text'}
            >
              {texts.place}
            </Text>
            <View style={styles.wraps}>
              <View style={styles.train}>
                <TrainBadge train={first.train} tiny />
                <Text
                  variant="detail"
                  tone={isOff ? 'muted' : 'text'}
                  style={styles.shrinks}
                >
                  {texts.name}
                </Text>
              </View>
              <StatusTag texts={texts.time} />
            </View>
            {texts.time.pass ? (
              <Text variant="note" tone="warning" strong>
                {texts.time.pass}
              </Text>
            ) : null}
            {texts.via ? (
              <Text variant="note" tone="muted">
                {texts.via}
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
      {texts.sections.length > 0 && (
        <View
          style={[
            styles.wraps,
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
  wraps: { ...wrappingRow, rowGap: space.hair },
  train: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: space.sm,
  },
  platform: {
    alignItems: 'center',
    minWidth: size.badge,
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
    backgroundColor: colors.tint.accent,
  },
}));
