import type { ComponentPropsWithRef, ReactNode } from 'react';
import { TextInput } from 'react-native';

import { size, themedStyles, typeScale, useColors, useScheme } from '../theme';

export type InputProps = ComponentPropsWithRef<typeof TextInput>;

/** The text of a field, whose frame shows the focus. */
export function BareInput({ style, ...rest }: InputProps): ReactNode {
  return (
    <TextInput
      autoCorrect={false}
      autoComplete="off"
      maxFontSizeMultiplier={2}
      keyboardAppearance={useScheme()}
      placeholderTextColor={useColors().foreground.muted}
      {...rest}
      style={[useStyles().input, style]}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.target,
    padding: 0,
    color: colors.foreground.text,
    // No line height: iOS would set the text off centre.
    fontFamily: typeScale.body.fontFamily,
    fontSize: typeScale.body.fontSize,
  },
}));
