import type { NativeTouchEvent } from 'react-native';

import type { Tap } from './double-tap';

/** Reads a press's native event; null if no finger made it. */
export function tapOf(event: object | undefined): Tap | null {
  if (!event || !('pageX' in event)) return null;
  const { pageX, pageY, timestamp } = event as NativeTouchEvent;
  return { x: pageX, y: pageY, timeMs: timestamp };
}
