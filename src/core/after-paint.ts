import { startTransition, useEffect, useState } from 'react';

/** Runs the work once the next frame is painted. Returns how to cancel it. */
export function afterPaint(work: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const frame = requestAnimationFrame(() => (timer = setTimeout(work, 0)));
  return () => {
    cancelAnimationFrame(frame);
    clearTimeout(timer);
  };
}

/** As `useDeferredValue`, whose work can start before a slow frame and hold it up. */
export function useAfterPaint<T>(value: T, initial: T = value): T {
  const [painted, setPainted] = useState(initial);
  useEffect(
    () => afterPaint(() => startTransition(() => setPainted(value))),
    [value]
  );
  return painted;
}
