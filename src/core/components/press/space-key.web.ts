import type { KeyboardEvent } from 'react';

/** React Native for Web takes the space bar only on buttons. */
export const onSpaceKey = (action: () => void): object => ({
  onKeyDown(event: KeyboardEvent): void {
    if (event.key !== ' ') return;
    event.preventDefault();
    if (!event.repeat) action();
  },
});
