import type { ReactNode } from 'react';
import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { opacity, size } from '../../theme';
import { spokenAs } from '../spoken-as';
import { acceptTap } from './double-tap';
import { tapOf } from './tap-of';

interface Props extends Omit<PressableProps, 'style' | 'children'> {
  readonly children?: ReactNode;
  readonly style?: StyleProp<ViewStyle>;
  /** Takes every quick tap, as a stepper does. Else a double tap acts once. */
  readonly repeats?: boolean;
}

/** A button of at least a thumb's size that fades while held. */
export function Press({
  style,
  children,
  repeats,
  onPress,
  ...rest
}: Props): ReactNode {
  function press(event: GestureResponderEvent): void {
    if (acceptTap(tapOf(event?.nativeEvent), repeats)) onPress?.(event);
  }

  return (
    <Pressable
      role="button"
      {...rest}
      onPress={press}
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
