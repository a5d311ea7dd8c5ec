import type { ReactNode } from 'react';

import { size, useColors, useScheme } from '../../theme';
import type { SliderProps } from './slider-props';

/** The browser's own, since the library's takes no keys and speaks no value. */
export function Slider(props: SliderProps): ReactNode {
  return (
    <input
      type="range"
      aria-label={props.label}
      aria-valuetext={props.valueText}
      max={props.most}
      step={props.step}
      value={props.value}
      onChange={({ target }) => props.onChange(target.valueAsNumber)}
      style={{
        height: size.target,
        width: '100%',
        margin: 0,
        cursor: 'pointer',
        accentColor: useColors().foreground.accent,
        colorScheme: useScheme(),
      }}
    />
  );
}
