import type { Clock } from '@train-timetable-map/timetable';

import type { ShownTime } from './shown-time';

export interface Ticker {
  readonly read: () => number;
  readonly subscribe: (onTick: () => void) => () => void;
}

/** Reads the clock every `period` seconds; in whole ones unless that is under 1. */
export function createClockTicker(
  clock: Clock,
  period: number,
  runs: boolean
): Ticker {
  const readClock = period < 1 ? clock : (): number => Math.floor(clock());
  let now = readClock();
  return {
    read: () => now,
    subscribe(onTick) {
      let timer: ReturnType<typeof setTimeout> | undefined;
      // On multiples of the period, so that the minute turns with the clock's.
      const schedule = (): void => {
        timer = setTimeout(
          tick,
          Math.ceil((period - (clock() % period)) * 1000)
        );
      };
      const tick = (): void => {
        now = readClock();
        schedule();
        onTick();
      };
      // React subscribes again when it reveals a hidden `Activity`.
      const isBehind = clock() >= now - (now % period) + period;
      if (runs && isBehind) tick();
      else if (runs) schedule();
      return () => clearTimeout(timer);
    },
  };
}

/** Follows a chosen time at once, and then at most every `restMs`. */
export function createShownTimeTicker(
  shown: ShownTime,
  restMs: number,
  runs: boolean
): Ticker {
  let now = shown.getState().at!;
  return {
    read: () => now,
    subscribe(onTick) {
      if (!runs) return () => {};
      let rest: ReturnType<typeof setTimeout> | undefined;
      const tick = (): void => {
        const { at } = shown.getState();
        if (rest !== undefined || at === null || at === now) return;
        now = at;
        if (restMs > 0) {
          rest = setTimeout(() => {
            rest = undefined;
            tick();
          }, restMs);
        }
        onTick();
      };
      const unsubscribe = shown.subscribe(tick);
      tick();
      return () => {
        unsubscribe();
        clearTimeout(rest);
      };
    },
  };
}
