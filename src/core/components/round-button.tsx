import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import { radius, size, themedStyles, type Tone } from '../theme';
import { BlurPanel } from './blur-panel';
import { Icon } from './icon';
import type { IconName } from './icon-paths';
import { Press } from './press';

interface Props extends Omit<ComponentProps<typeof Press>, 'children'> {
  readonly icon: IconName;
  /** Spoken, not shown. */
  readonly label: string;
  /** `blur` floats over the map. */
  readonly kind?: 'quiet' | 'blur' | 'bare';
  readonly tone?: Tone;
  readonly filled?: boolean;
}

export function RoundButton({
  icon,
  label,
  kind = 'quiet',
  tone,
  filled,
  style,
  ...rest
}: Props): ReactNode {
  const styles = useStyles();
  const Circle = kind === 'blur' ? BlurPanel : View;
  return (
    <Press {...rest} aria-label={label} style={[styles.press, style]}>
      <Circle style={[styles.circle, kind === 'quiet' && styles.quiet]}>
        <Icon name={icon} tone={tone} filled={filled} />
      </Circle>
    </Press>
  );
}

const useStyles = themedStyles((colors) => ({
  press: { width: size.target, borderRadius: radius.round },
  circle: {
    width: size.target,
    height: size.target,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  quiet: { backgroundColor: colors.block },
}));
