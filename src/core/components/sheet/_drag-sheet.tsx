import BottomSheet, {
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { selectionAsync } from 'expo-haptics';
import {
  createContext,
  type ReactNode,
  useCallback,
  useContext,
  useEffect,
  useMemo,
  useState,
} from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useT } from '../../i18n';
import { radius, size, space, themedStyles } from '../../theme';
import { BlurPanel } from '../blur-panel';
import { Press } from '../press';
import { InSheetContext } from '../scrolling';
import { Content } from './_content';
import { FLOATING_HEIGHT, sheetHeights } from './_heights';
import { SHEET_LEVELS, type SheetProps } from './sheet-props';

/** Hands the content past the library, which new children would render again. */
const BodyContext = createContext<ReactNode>(null);
const Body = (): ReactNode => useContext(BodyContext);
const BODY = <Body />;

export function DragSheet({
  level,
  tall = false,
  headroom = 0,
  onLevelChange,
  onInsetsChange,
  floating,
  children,
}: SheetProps): ReactNode {
  const t = useT();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const [room, setRoom] = useState(0);
  const heights = useMemo(
    () => sheetHeights({ height: room, top: top + headroom, tall }),
    [room, top, headroom, tall]
  );
  const index = SHEET_LEVELS.indexOf(level);
  // Past the middle height, the sheet is being read and not what lies behind.
  const bottom = Math.min(heights[index]!, heights[1]) + FLOATING_HEIGHT;
  useEffect(() => {
    if (room > 0) onInsetsChange({ bottom, left: 0 });
  }, [onInsetsChange, room, bottom]);

  // Past the middle height the buttons stay behind, and the sheet covers them.
  const edge = useSharedValue(0);
  const highest = room - heights[1];
  const followsSheet = useAnimatedStyle(() => ({
    transform: [{ translateY: Math.max(edge.get(), highest) }],
  }));

  // With a new `onChange`, the library renders every list in the sheet again.
  const snapTo = useCallback(
    (at: number): void => {
      const next = SHEET_LEVELS[at];
      if (!next || next === level) return;
      if (Platform.OS !== 'web') selectionAsync().catch(() => {});
      onLevelChange(next);
    },
    [level, onLevelChange]
  );

  const body = (
    <>
      <Press
        aria-label={t(
          level === 'high' ? 'common.sheet.collapse' : 'common.sheet.expand'
        )}
        onPress={() => snapTo((index + 1) % SHEET_LEVELS.length)}
        style={styles.handle}
      >
        <View style={styles.grip} />
      </Press>
      <Content style={styles.content} onExpand={() => onLevelChange('high')}>
        <InSheetContext value>{children}</InSheetContext>
      </Content>
    </>
  );
  return (
    <View
      style={styles.overlay}
      // A hidden tab measures zero, and the sheet should stay where it is.
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height || room)}
    >
      {level !== 'high' && (
        <Animated.View style={[styles.floating, followsSheet]}>
          {floating}
        </Animated.View>
      )}
      <BodyContext value={body}>
        <BottomSheet
          animatedPosition={edge}
          index={index}
          snapPoints={heights}
          onChange={snapTo}
          enableDynamicSizing={false}
          animateOnMount={false}
          backgroundComponent={Background}
          handleComponent={null}
          // By default a screen reader would meet the whole sheet as one slider.
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
        >
          {BODY}
        </BottomSheet>
      </BodyContext>
    </View>
  );
}

function Background({ style }: BottomSheetBackgroundProps): ReactNode {
  return <BlurPanel style={[style, useStyles().background]} />;
}

const useStyles = themedStyles((colors) => ({
  overlay: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  floating: {
    position: 'absolute',
    top: -FLOATING_HEIGHT,
    right: space.md,
    flexDirection: 'row',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  background: {
    // The map would show through the outline along the screen's edges.
    marginHorizontal: -StyleSheet.hairlineWidth,
    borderRadius: radius.sheet,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
  // A full-size target, whose lower half lies over the title block's padding.
  handle: {
    zIndex: 1,
    alignSelf: 'center',
    alignItems: 'center',
    width: size.target * 2,
    paddingTop: space.sm,
    marginBottom: -size.target / 2,
  },
  grip: {
    width: size.badge,
    height: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.outline,
  },
  content: { flex: 1, gap: space.md, paddingHorizontal: space.lg },
}));
