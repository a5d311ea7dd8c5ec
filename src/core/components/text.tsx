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
  const toneStyles = useToneStyles();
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
        toneStyles[tone],
        strong && styles.strong,
        tabular && styles.tabular,
        struck && styles.struck,
        centered && styles.centered,
        style,
      ]}
    />
  );
}

const useToneStyles = themedStyles(({ foreground }) => ({
  text: { color: foreground.text },
  muted: { color: foreground.muted },
  primary: { color: foreground.primary },
  accent: { color: foreground.accent },
  warning: { color: foreground.warning },
  danger: { color: foreground.danger },
}));

const styles = StyleSheet.create({
  ...typeScale,
  strong: { fontFamily: font.strong },
  tabular: { fontVariant: ['tabular-nums'] },
  struck: { textDecorationLine: 'line-through' },
  centered: { textAlign: 'center' },
});
