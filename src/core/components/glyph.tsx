import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { inkOn, radius, size, type Tone, useColors } from '../theme';
import { Icon } from './icon';
import type { IconName } from './icon-paths';

interface Props {
  readonly icon: IconName;
  /** A pale disc with the tone's ink. */
  readonly tone?: Tone;
  /** A solid "#RRGGBB" disc, such as a route's, in place of the tone. */
  readonly color?: string;
  readonly small?: boolean;
}

/** The coloured disc that leads a row. */
export function Glyph({
  icon,
  tone = 'primary',
  color,
  small,
}: Props): ReactNode {
  const colors = useColors();
  return (
    <View
      style={[
        styles.disc,
        small && styles.small,
        { backgroundColor: color ?? colors.wash[tone] },
      ]}
    >
      <Icon
        name={icon}
        size={small ? size.iconSmall : size.icon}
        color={color ? inkOn(color) : colors.ink[tone]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: size.glyph,
    height: size.glyph,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  small: { width: size.glyphSmall, height: size.glyphSmall },
});
