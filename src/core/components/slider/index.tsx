import NativeSlider from '@react-native-community/slider';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { size, useColors } from '../../theme';
import type { SliderProps } from './slider-props';

export function Slider(props: SliderProps): ReactNode {
  const colors = useColors();
  // A value that lags behind the finger would pull the thumb back.
  const [held, setHeld] = useState<number | null>(null);
  return (
    <NativeSlider
      accessibilityLabel={props.label}
      accessibilityValue={{ text: props.valueText }}
      value={held ?? props.value}
      maximumValue={props.most}
      step={props.step}
      tapToSeek
      onSlidingStart={() => setHeld(props.value)}
      onSlidingComplete={() => setHeld(null)}
      onValueChange={props.onChange}
      minimumTrackTintColor={colors.accent}
      maximumTrackTintColor={colors.outline}
      thumbTintColor={colors.accent}
      style={styles.slider}
    />
  );
}

const styles = StyleSheet.create({ slider: { height: size.target } });
