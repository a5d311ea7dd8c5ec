import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
// React Native's own would lose the drag to the sheet on Android.
import { FlatList } from 'react-native-gesture-handler';

import { Chip, RoundButton, Scroll } from '@/core/components';
import { useT } from '@/core/i18n';
import { radius, size, space, themedStyles, wrappingRow } from '@/core/theme';
import { kindLabel } from '@/features/train-ui/domain';

import type { LegendEntry } from '../../../domain/legend';
import type { ChooseFilter } from '../_use-train-filter';

interface Props {
  readonly entries: readonly LegendEntry[];
  /** On as many lines as they need, in the place of the list. */
  readonly isUnfolded: boolean;
  readonly onUnfoldedChange: (isUnfolded: boolean) => void;
  readonly onChoose: ChooseFilter;
}

/** On a phone's line. The rest are mounted as they scroll near. */
const VISIBLE_CHIPS = 5;

/** The chips that filter the trains and explain their colours. */
export function Legend({
  entries,
  isUnfolded,
  onUnfoldedChange,
  onChoose,
}: Props): ReactNode {
  const t = useT();
  const styles = useStyles();
  const line = useRef<FlatList<ReactElement>>(null);
  // A chosen route moves to the front.
  const first = entries[0]?.isChosen ? entries[0].value : null;
  useEffect(() => {
    if (first) line.current?.scrollToOffset({ offset: 0, animated: false });
  }, [first]);

  const chips = entries.map(({ by, value, colours, isChosen }) => (
    <Chip
      key={`${by} ${value}`}
      label={by === 'kind' ? kindLabel(value, t) : value}
      isChosen={isChosen}
      leading={
        <View style={styles.swatches}>
          {colours.map((backgroundColor) => (
            <View
              key={backgroundColor}
              style={[styles.swatch, { backgroundColor }]}
            />
          ))}
        </View>
      }
      onPress={() => {
        onChoose(isChosen ? null : { by, value });
        onUnfoldedChange(false);
      }}
    />
  ));
  return (
    <View
      role="group"
      aria-label={t('map.legend.label')}
      style={[styles.legend, isUnfolded && styles.unfolded]}
    >
      {isUnfolded ? (
        <Scroll>
          <View style={wrappingRow}>{chips}</View>
        </Scroll>
      ) : (
        <FlatList
          ref={line}
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.line}
          contentContainerStyle={styles.lineContent}
          data={chips}
          renderItem={({ item }) => item}
          initialNumToRender={VISIBLE_CHIPS}
          windowSize={3}
        />
      )}
      <RoundButton
        kind="bare"
        icon={isUnfolded ? 'chevronUp' : 'chevronDown'}
        label={t('map.legend.all')}
        aria-expanded={isUnfolded}
        onPress={() => onUnfoldedChange(!isUnfolded)}
        style={styles.toggle}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  // A chip's target is taller than its outline.
  legend: { flexDirection: 'row', marginVertical: -space.sm },
  unfolded: { flex: 1, marginBottom: 0 },
  line: {
    flex: 1,
    marginLeft: -space.lg,
    borderRightWidth: StyleSheet.hairlineWidth,
    borderColor: colors.hairline,
  },
  lineContent: { gap: space.sm, paddingLeft: space.lg },
  toggle: { alignSelf: 'flex-start', marginRight: -space.sm },
  swatches: { flexDirection: 'row', paddingLeft: space.xs },
  swatch: {
    width: size.iconTiny,
    height: size.iconTiny,
    marginLeft: -space.xs,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.card,
  },
}));
