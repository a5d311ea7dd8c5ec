import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radius, size, space, themedStyles } from '../../theme';

/** Drawn, as the browser's `Switch` would be a second control in the row. */
export function SwitchIndicator({
  isOn,
}: {
  readonly isOn: boolean;
}): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.track, isOn && styles.on]}>
      <View style={styles.knob} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    width: 2 * size.badgeSmall - space.xs,
    padding: space.hair,
    borderRadius: radius.round,
    backgroundColor: colors.outline,
  },
  on: { alignItems: 'flex-end', backgroundColor: colors.primary },
  knob: {
    width: size.badgeSmall,
    height: size.badgeSmall,
    borderRadius: radius.round,
    backgroundColor: colors.knob,
    boxShadow: `0 1px 3px ${colors.shadow}`,
  },
}));
