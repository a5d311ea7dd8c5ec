import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { opacity, size } from '../theme';
import { spokenAs } from './spoken-as';

interface Props extends Omit<PressableProps, 'style' | 'children'> {
  readonly children?: ReactNode;
  readonly style?: StyleProp<ViewStyle>;
}

/** A button of at least a thumb's size that fades while held. */
export function Press({ style, children, ...rest }: Props): ReactNode {
  return (
    <Pressable
      role="button"
      {...rest}
      {...spokenAs(rest['aria-label'], children)}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        rest.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: size.target, minHeight: size.target },
  pressed: { opacity: opacity.pressed },
  disabled: { opacity: opacity.disabled },
});
