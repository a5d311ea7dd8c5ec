import { createStore, type StoreApi } from 'zustand/vanilla';

/** How many times faster than the clock playback runs. */
export const SPEEDS = [60, 600] as const;
export type Speed = (typeof SPEEDS)[number];

interface ShownTimeState {
  /** Epoch seconds, or null to follow the clock. */
  readonly at: number | null;
  readonly isPlaying: boolean;
  readonly speed: Speed;
}

/** The time that a screen shows, where the user can choose it. */
export interface ShownTime extends StoreApi<ShownTimeState> {
  /** Stands still at an instant, or with null goes back to now. */
  readonly show: (at: number | null) => void;
  readonly play: (from: number) => void;
  readonly pause: () => void;
  readonly setSpeed: (speed: Speed) => void;
  /** Plays on by so many real seconds, and pauses on reaching `end`. */
  readonly advance: (seconds: number, end: number) => void;
}

export function createShownTime(first: number | null = null): ShownTime {
  const store = createStore<ShownTimeState>(() => ({
    at: first,
    isPlaying: false,
    speed: SPEEDS[0],
  }));
  return {
    ...store,
    show: (at) => store.setState({ at, isPlaying: false }),
    play: (at) => store.setState({ at, isPlaying: true }),
    pause: () => store.setState({ isPlaying: false }),
    setSpeed: (speed) => store.setState({ speed }),
    advance(seconds, end) {
      const { at, isPlaying, speed } = store.getState();
      if (at === null || !isPlaying) return;
      const next = Math.min(at + seconds * speed, end);
      store.setState({ at: next, isPlaying: next < end });
    },
  };
}
