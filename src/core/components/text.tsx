import { createContext, type ReactNode, useContext } from 'react';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';

import {
  font,
  textGrowth,
  type TextVariant,
  themedStyles,
  type Tone,
  typeScale,
} from '../theme';

interface Props extends TextProps {
  readonly variant?: TextVariant;
  readonly tone?: Tone;
  readonly strong?: boolean;
  /** Digits of one width, so that times line up and do not jitter. */
  readonly tabular?: boolean;
  readonly struck?: boolean;
  readonly centered?: boolean;
}

/** True within a title block. */
export const InHeadingContext = createContext(false);

export function Text({
  variant = 'body',
  tone = 'text',
  strong,
  tabular,
  struck,
  centered,
  style,
  ...rest
}: Props): ReactNode {
  const layerColors = useInks();
  const isHeading =
    useContext(InHeadingContext) ||
    variant === 'display' ||
    variant === 'title';
  return (
    <NativeText
      maxFontSizeMultiplier={isHeading ? textGrowth.heading : textGrowth.most}
      {...rest}
      style={[
        styles[variant],
        layerColors[tone],
        strong && styles.strong,
        tabular && styles.tabular,
        struck && styles.struck,
        centered && styles.centered,
        style,
      ]}
    />
  );
}

const useInks = themedStyles(({ ink }) => ({
  text: { color: ink.text },
  muted: { color: ink.muted },
  primary: { color: ink.primary },
  accent: { color: ink.accent },
  warning: { color: ink.warning },
  danger: { color: ink.danger },
}));

const styles = StyleSheet.create({
  ...typeScale,
  strong: { fontFamily: font.strong },
  tabular: { fontVariant: ['tabular-nums'] },
  struck: { textDecorationLine: 'line-through' },
  centered: { textAlign: 'center' },
});
