import { act, fireEvent, screen } from '@testing-library/react-native';

import { AdsProvider, placeholderAds } from '@/features/ads';
import { TimetableProvider } from '@/features/timetable';

import { importFixture } from '../../../../../test/feed-builder';
import { readyTimetableStore } from '../../../../../test/ready-timetable';
import { renderScreen } from '../../../../../test/render';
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

let view;
beforeEach(async () => {
  const timetable = await importFixture({
    trips: [
      { number: '12', calls: 'Alder 10:00, Birch 11:00' },
      { number: '48', calls: 'Birch 12:00, Cedar 13:00' },
    ],
  });
  view = await renderScreen(
    <TimetableProvider value={readyTimetableStore({ timetable, live: null })}>
      <AdsProvider value={placeholderAds}>
        <SearchScreen />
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
