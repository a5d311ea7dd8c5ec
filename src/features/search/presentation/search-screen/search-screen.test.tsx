import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { okAsync } from 'neverthrow';

import { AdsProvider, placeholderAds } from '@/features/ads';
import { createLocationStore, LocationProvider } from '@/features/location';
import { TimetableProvider } from '@/features/timetable';

import { importFixture } from '../../../../../test/feed-builder';
import { memorySaving } from '../../../../../test/memory-storage';
import { readyTimetableStore } from '../../../../../test/ready-timetable';
import { renderScreen } from '../../../../../test/render';
import { createRecentStations } from '../../domain/recent-stations';
import { SearchProvider } from '../use-search';
import { SearchScreen } from '.';

const Nothing = () => null;
const wait = (ms) => act(() => jest.advanceTimersByTime(ms));
const type = (text) =>
  fireEvent.changeText(
    screen.getByLabelText('Search trains and stations'),
    text
  );
const stations = () =>
  screen
    .queryAllByTestId('station-row')
    .map(({ props }) => props.accessibilityLabel);

let view, location, timetables;
beforeEach(async () => {
  const timetable = await importFixture({
    stops: {
      Alder: { lat: 38.2, lon: -122 },
      Birch: { lat: 38, lon: -122.1 },
      Cedar: { lat: 37.84, lon: -122.29 },
    },
    trips: [
      { number: '12', calls: 'Alder 10:00, Birch 11:00' },
      { number: '48', calls: 'Birch 12:00, Cedar 13:00' },
    ],
  });
  location = createLocationStore({
    checkAccess: async (last) => last ?? 'askable',
    askAccess: async () => 'granted',
    findPlace: () => okAsync({ lat: 38.21, lon: -122 }),
    openSettings: null,
  });
  const search = {
    recents: createRecentStations(memorySaving()),
    yieldThread: async () => {},
  };
  timetables = readyTimetableStore({ timetable, live: null });
  view = await renderScreen(
    <TimetableProvider value={timetables}>
      <AdsProvider value={placeholderAds}>
        <LocationProvider value={location}>
          <SearchProvider value={search}>
            <SearchScreen />
          </SearchProvider>
        </LocationProvider>
      </AdsProvider>
    </TimetableProvider>,
    { at: '2026-02-11T14:00:00Z', routes: { station: Nothing, train: Nothing } }
  );
});

test('offers the busiest stations, then searches after 300 ms', () => {
  expect(stations()[0]).toMatch(/^Birch/);
  type('ced');
  wait(299);
  expect(stations()).toEqual([]);
  wait(1);
  expect(stations()).toEqual([expect.stringMatching(/^Cedar/)]);
  fireEvent.press(screen.getByTestId('station-row'));
  expect(view.getPathnameWithParams()).toBe('/station?market=US&id=Cedar');
});

test('check 12: a train number finds nothing before its second character', () => {
  fireEvent.press(screen.getByText('Train number'));
  type('1');
  wait(300);
  expect(screen.queryByTestId('train-hit')).toBeNull();
  expect(screen.getByText('For train 1, type “01” or “#1”.')).toBeTruthy();
  type('12');
  wait(300);
  fireEvent.press(screen.getByText('Coast 12'));
  expect(view.getPathnameWithParams()).toBe(
    '/train?market=US&id=12&date=2026-02-11'
  );
});

test('a number typed as a station offers the matching trains', () => {
  type('48');
  wait(300);
  expect(screen.getByText('No matches in United States')).toBeTruthy();
  fireEvent.press(screen.getByText('Show matching trains'));
  expect(screen.getByText('Coast 48')).toBeTruthy();
});

test('a town without a station gives the nearest, with their distance', () => {
  type('San Francisco');
  wait(300);
  expect(stations()[0]).toMatch(/^Cedar.*14 km from San Francisco, CA/);
});

test('an empty field offers starred, recent and nearest stations', async () => {
  const headings = () =>
    screen.getAllByText(/^\w+ stations$/).map(({ props }) => props.children);
  expect(headings()).toEqual(['Busiest stations']);
  type('ced');
  wait(300);
  fireEvent.press(screen.getByTestId('station-row'));
  act(() => router.back());
  type('');
  await act(() =>
    view.stars.add({ marketCode: 'US', stationId: 'Birch', name: 'Birch' })
  );
  await act(location.ask);

  expect(headings()).toEqual([
    'Starred stations',
    'Recent stations',
    'Nearest stations',
    'Busiest stations',
  ]);
  expect(stations().slice(0, 3).join('|')).toMatch(
    /^Birch.*\|Cedar.*\|Alder.*\D1 km away/
  );
});

test('takes the user’s market back from a link without waiting for a timer', () => {
  expect(timetables.visit.mock.calls).toEqual([['US']]);
});
