import type { Clock } from '@train-timetable-map/timetable';

/** Timers stand still while a device sleeps, so none is trusted for longer. */
const LONGEST_SLEEP_SEC = 15;

export interface Timer {
  /** Fires at `instant` or somewhat before, in place of any earlier setting. */
  readonly set: (instant: number) => void;
  readonly clear: () => void;
}

export function createTimer(clock: Clock, onDue: () => void): Timer {
  let timer: ReturnType<typeof setTimeout> | undefined;
  return {
    set(instant) {
      clearTimeout(timer);
      const seconds = Math.min(instant - clock(), LONGEST_SLEEP_SEC);
      timer = setTimeout(onDue, Math.ceil(Math.max(seconds, 0) * 1000));
    },
    clear: () => clearTimeout(timer),
  };
}
