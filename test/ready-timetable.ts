import { MARKETS } from '@train-timetable-map/timetable';
import { createStore } from 'zustand/vanilla';

/**
 * A value for `TimetableProvider` that holds `snapshot` and loads nothing.
 * Change what it shows with `setState`.
 */
export function readyTimetableStore(snapshot, code = 'US') {
  const store = createStore(() => ({
    market: MARKETS[code],
    status: 'ready',
    snapshot,
    downloadedAt: 0,
    refresh: null,
    isBehind: false,
    isOffline: false,
    awaitsLive: false,
  }));
  const inMarket = (asked, value) => (asked === code ? value : null);
  return {
    ...store,
    repository: {
      readCached: async (asked) => inMarket(asked, snapshot.timetable),
      readLive: async (asked) => inMarket(asked, snapshot.live),
      storedBytes: async () => ({}),
      summaries: async () => ({}),
    },
    select: jest.fn(),
    visit: jest.fn(() => () => undefined),
    retry: jest.fn(),
    accept: jest.fn(),
    cancel: jest.fn(),
    stop: jest.fn(),
  };
}
