import type { ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';

import { useAfterPaint } from '@/core/after-paint';
import { space } from '@/core/theme';
import { CoveredContext } from '@/core/time';

import { usePaneFocus } from './_use-pane-focus';

interface Props {
  readonly isShown: boolean;
  /** Takes the focus when it first appears, and not only on the way back. */
  readonly autoFocus?: boolean;
  readonly children: ReactNode;
}

/** One step's content. Hidden, it stops ticking and keeps its place for Back. */
export function Pane({
  isShown,
  autoFocus = false,
  children,
}: Props): ReactNode {
  const pane = usePaneFocus(isShown, autoFocus);
  // Stopping a list's ticks takes longer than showing what was opened.
  const isCovered = !useAfterPaint(isShown) && !isShown;
  return (
    <View
      ref={pane}
      collapsable={false}
      tabIndex={-1}
      aria-hidden={!isShown}
      style={[styles.pane, !isShown && styles.hidden]}
    >
      <CoveredContext value={isCovered}>{children}</CoveredContext>
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { ...StyleSheet.absoluteFill, gap: space.md },
  // With `display: 'none'` a list would lose its scroll position.
  hidden: Platform.select<ViewStyle>({
    web: { visibility: 'hidden' } as ViewStyle,
    default: { opacity: 0, pointerEvents: 'none' },
  }),
});
