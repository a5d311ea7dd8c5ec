/**
 * `setImmediate` is a microtask here and lets nothing run, and a timer waits
 * for the next frame. An idle callback comes as soon as the queue is empty; the
 * timer only keeps a busy interface from starving the work.
 */
export const yieldThread = (): Promise<void> =>
  new Promise((resolve) => {
    requestIdleCallback(() => resolve());
    setTimeout(resolve, 0);
  });
