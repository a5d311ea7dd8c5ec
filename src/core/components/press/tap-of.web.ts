import type { Tap } from './double-tap';

/** Reads a press's native event; null if no finger or mouse made it. */
export function tapOf(event: object | undefined): Tap | null {
  if (!(event instanceof MouseEvent) || event.detail === 0) return null;
  const { pageX, pageY, timeStamp, detail } = event;
  // Not every browser counts the taps of a finger.
  const count = matchMedia('(pointer: coarse)').matches ? undefined : detail;
  return { x: pageX, y: pageY, timeMs: timeStamp, count };
}
