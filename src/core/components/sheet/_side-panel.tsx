import { type ReactNode, useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, size, space, useIsShortLandscape } from '../../theme';
import { BlurPanel } from '../blur-panel';
import type { SheetProps } from './sheet-props';

/** The map keeps the larger part, but the panel is never narrower than a phone. */
const WIDTH_SHARE = 0.4;
const LEAST_WIDTH = 320;

export function SidePanel({
  onInsetsChange,
  floating,
  children,
}: SheetProps): ReactNode {
  const { top, left, right, bottom } = useSafeAreaInsets();
  const isShort = useIsShortLandscape();
  const share = Math.round(useWindowDimensions().width * WIDTH_SHARE);
  const width = isShort
    ? Math.min(Math.max(share, LEAST_WIDTH), size.card)
    : size.card;
  const margin = isShort ? space.sm : space.lg;
  const edge = left + margin + width;
  useEffect(() => {
    onInsetsChange({ bottom: 0, left: edge });
  }, [onInsetsChange, edge]);
  return (
    <>
      <BlurPanel
        style={[
          styles.panel,
          { top, left, bottom, width, margin },
          isShort && styles.short,
        ]}
      >
        {children}
      </BlurPanel>
      <View style={[styles.floating, { left: edge, right, bottom, margin }]}>
        {floating}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  panel: {
    position: 'absolute',
    gap: space.md,
    paddingTop: space.lg,
    paddingHorizontal: space.lg,
    borderRadius: radius.sheet,
  },
  short: { gap: space.sm, paddingTop: space.md },
  floating: {
    position: 'absolute',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
});
