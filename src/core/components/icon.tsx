import { memo, type ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { size as sizes, type Tone, useColors } from '../theme';
import { ICON_PATHS, type IconName } from './icon-paths';

interface Props {
  readonly name: IconName;
  readonly size?: number;
  readonly tone?: Tone;
  /** In place of the tone, on a fill. */
  readonly color?: string;
  readonly filled?: boolean;
}

/** Decoration: whatever holds it carries the label. */
export const Icon = memo(function Icon({
  name,
  size = sizes.icon,
  tone = 'text',
  color,
  filled,
}: Props): ReactNode {
  const colors = useColors();
  const stroke = color ?? colors.foreground[tone];
  return (
    <Svg
      width={size}
      height={size}
      viewBox="0 0 24 24"
      style={NO_SHRINK}
      aria-hidden
    >
      <Path
        d={ICON_PATHS[name]}
        stroke={stroke}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
        fill={filled ? stroke : 'none'}
      />
    </Svg>
  );
});

const NO_SHRINK = { flexShrink: 0 };
