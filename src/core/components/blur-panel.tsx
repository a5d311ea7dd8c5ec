import { BlurView } from 'expo-blur';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';

import { radius, themedStyles, useScheme } from '../theme';

const BLUR = 70;

/** A panel that floats over the map and blurs it. */
export function BlurPanel({ style, children, ...rest }: ViewProps): ReactNode {
  const styles = useStyles();
  return (
    <View {...rest} style={[styles.panel, style]}>
      <BlurView intensity={BLUR} tint={useScheme()} style={styles.layer} />
      <View style={[styles.layer, styles.tint]} />
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  panel: {
    borderRadius: radius.panel,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.hairline,
    boxShadow: `0 2px 16px ${colors.shadow}`,
    overflow: 'hidden',
  },
  // In a browser, positioned layers would otherwise cover icons and inputs.
  layer: {
    position: 'absolute',
    inset: 0,
    pointerEvents: 'none',
    zIndex: Platform.OS === 'web' ? -1 : 0,
  },
  tint: { backgroundColor: colors.blurTint },
}));
