/**
 * Lets long work share the JavaScript thread with the interface:
 * `if (pacer.isDue()) await pacer.rest();` between small steps.
 */
export interface Pacer {
  readonly isDue: () => boolean;
  /** Gives the thread away once. Rejects if the work has been cancelled. */
  readonly rest: () => Promise<void>;
}

/** For the command line, where nothing waits for the thread. */
export const unpaced: Pacer = {
  isDue: () => false,
  rest: () => Promise.resolve(),
};
