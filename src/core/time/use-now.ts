import type { Clock } from '@train-timetable-map/timetable';
import { useCallback, useContext, useEffect, useMemo, useReducer } from 'react';

import { createService } from '../service';
import type { ShownTime } from './shown-time';
import { createClockTicker, createShownTimeTicker } from './tickers';
import { useIsActive } from './use-is-active';
import { ShownTimeContext, useIsNow } from './use-shown-time';

const [ClockProvider, useRealClock] = createService<Clock>('clock');
export { ClockProvider };

/** Text that changed more often than this could not be read. */
const TEXT_REST_MS = 500;

/** Reads the time that the screen shows, without rendering when it changes. */
export function useClock(): Clock {
  const clock = useRealClock();
  const shown = useContext(ShownTimeContext);
  return useCallback(() => shown?.getState().at ?? clock(), [shown, clock]);
}

function useChosenTime(): ShownTime | null {
  const shown = useContext(ShownTimeContext);
  return useIsNow() ? null : shown;
}

function useTicks(
  periodSec: number,
  chosen: ShownTime | null,
  restMs = 0
): number {
  const clock = useRealClock();
  const isActive = useIsActive();
  const ticker = useMemo(
    () =>
      chosen
        ? createShownTimeTicker(chosen, restMs, isActive)
        : createClockTicker(clock, periodSec, isActive),
    [chosen, restMs, clock, periodSec, isActive]
  );
  // With `useSyncExternalStore` each tick would start all deferred rendering
  // anew, and what takes longer than a frame of the map would never end.
  const [, render] = useReducer((ticks: number) => ticks + 1, 0);
  useEffect(() => ticker.subscribe(render), [ticker]);
  return ticker.read();
}

/**
 * The time that the screen shows, in whole epoch seconds. It is renewed every
 * `periodSec` while the screen is in front and in the very render that brings
 * it back. A time that is dragged or played is renewed every `restMs`.
 */
export const useNow = (periodSec: number, restMs = TEXT_REST_MS): number =>
  Math.floor(useTicks(periodSec, useChosenTime(), restMs));

/** As `useNow`, for what moves: with fractions, and at each step of playback. */
export const useFrameTime = (periodSec: number): number =>
  useTicks(periodSec, useChosenTime());

/** As `useNow`, but the clock's time whichever one is shown. */
export const useRealNow = (periodSec: number): number =>
  useTicks(periodSec, null);
