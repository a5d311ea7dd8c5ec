import { useState } from 'react';

import type { InputProps } from './bare-input';

type Handlers = Pick<InputProps, 'onFocus' | 'onBlur'>;

/** Whether an input has the focus, and the handlers that track it. */
export function useFocus(given: Handlers): readonly [boolean, Handlers] {
  const [isFocused, setFocused] = useState(false);
  return [
    isFocused,
    {
      onFocus(event) {
        setFocused(true);
        given.onFocus?.(event);
      },
      onBlur(event) {
        setFocused(false);
        given.onBlur?.(event);
      },
    },
  ];
}
