import type { Clock } from '@train-timetable-map/timetable';
import { useMemo, useSyncExternalStore } from 'react';

import { createService } from '../service';
import { useIsActive } from './use-is-active';

export const [ClockProvider, useClock] = createService<Clock>('clock');

interface Ticker {
  readonly read: () => number;
  readonly subscribe: (onTick: () => void) => () => void;
}

function createTicker(clock: Clock, period: number, runs: boolean): Ticker {
  let now = Math.floor(clock());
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
        now = Math.floor(clock());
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

/**
 * Whole epoch seconds, renewed every `periodSec` while the screen is in front
 * and in the very render that brings it back.
 */
export function useNow(periodSec: number): number {
  const clock = useClock();
  const isActive = useIsActive();
  const ticker = useMemo(
    () => createTicker(clock, periodSec, isActive),
    [clock, periodSec, isActive]
  );
  return useSyncExternalStore(ticker.subscribe, ticker.read);
}
