import type { ReactNode } from 'react';

export interface Spoken {
  readonly 'aria-label': string | undefined;
  readonly children: ReactNode;
}

/** The props that make a control read as one sentence, whatever it shows. */
export function spokenAs(
  sentence: string | undefined,
  children: ReactNode
): Spoken {
  return { 'aria-label': sentence, children };
}
