import type { ReactNode } from 'react';

import type { Spoken } from './spoken-as';

/**
 * A control's own aria-label has to repeat all of its text word for word. So
 * the sentence labels the content, from which the control takes its name.
 */
export function spokenAs(
  sentence: string | undefined,
  children: ReactNode
): Spoken {
  return {
    'aria-label': undefined,
    children: sentence ? (
      <span role="img" aria-label={sentence} style={{ display: 'contents' }}>
        {children}
      </span>
    ) : (
      children
    ),
  };
}
