import { act } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { TimetableGate, TimetableProvider } from '@/features/timetable';

import { importFixture } from './feed-builder';
import { MAP_FEED, NOON } from './map-feed';
import { readyTimetableStore } from './ready-timetable';
import { renderScreen } from './render';

/** Shows `ui` on a phone at noon, on the map tests' railway. */
export async function showOnPhone(ui, fontScale = 1) {
  const window = { width: 390, height: 844, scale: 3, fontScale };
  act(() => Dimensions.set({ window }));
  jest.useRealTimers();
  const timetable = await importFixture(MAP_FEED);
  const timetables = readyTimetableStore({ timetable, live: null });
  return renderScreen(<TimetableGate>{ui}</TimetableGate>, {
    at: NOON,
    wrapper: ({ children }) => (
      <TimetableProvider value={timetables}>{children}</TimetableProvider>
    ),
  });
}
