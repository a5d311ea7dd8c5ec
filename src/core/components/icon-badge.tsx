import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, size, textColorOn, type Tone, useColors } from '../theme';
import { Icon } from './icon';
import type { IconName } from './icon-paths';

interface Props {
  readonly icon: IconName;
  /** A pale disc with an icon in that tone. */
  readonly tone?: Tone;
  /** A solid "#RRGGBB" disc, such as a route's, in place of the tone. */
  readonly color?: string;
  readonly small?: boolean;
  /** Fits in a line of text. */
  readonly tiny?: boolean;
}

/** An icon on a coloured disc, as at the start of a row. */
export function IconBadge({
  icon,
  tone = 'primary',
  color,
  small,
  tiny,
}: Props): ReactNode {
  const colors = useColors();
  const step = tiny ? 'Tiny' : small ? 'Small' : '';
  const width = size[`badge${step}`];
  const backgroundColor = color ?? colors.tint[tone];
  return (
    <View style={[styles.disc, { width, height: width, backgroundColor }]}>
      <Icon
        name={icon}
        size={size[`icon${step}`]}
        color={color ? textColorOn(color, 'icon') : colors.foreground[tone]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
