import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, size, space } from '../../theme';
import { BlurPanel } from '../blur-panel';
import type { SheetProps } from './sheet-props';

export function SidePanel({
  onInsetsChange,
  floating,
  children,
}: SheetProps): ReactNode {
  const { top, left, right, bottom } = useSafeAreaInsets();
  useEffect(() => {
    onInsetsChange({ bottom: 0, left: left + space.lg + size.card });
  }, [onInsetsChange, left]);
  return (
    <>
      <BlurPanel style={[styles.panel, { top, left, bottom }]}>
        {children}
      </BlurPanel>
      <View style={[styles.floating, { right, bottom }]}>{floating}</View>
    </>
  );
}

const styles = StyleSheet.create({
  panel: {
    position: 'absolute',
    width: size.card,
    margin: space.lg,
    gap: space.md,
    paddingTop: space.lg,
    paddingHorizontal: space.lg,
    borderRadius: radius.sheet,
  },
  floating: {
    position: 'absolute',
    flexDirection: 'row',
    gap: space.sm,
    margin: space.lg,
    pointerEvents: 'box-none',
  },
});
