// The whole app as a phone runs it: the real routes, wiring, download, import
// and cache, over mocks for the native modules.
import './phone-system';

import { act, fireEvent, screen } from '@testing-library/react-native';
import { MARKETS } from '@train-timetable-map/timetable';
import { renderRouter } from 'expo-router/testing-library';

import { createDeviceRepository } from '@/features/timetable';

import { atKm, buildFeed } from './feed-builder';

const FEED = buildFeed({
  agency: 'Amtrak',
  shapes: { line: [atKm(0), atKm(10)] },
  trips: [
    { number: '48', calls: 'A 10:00, B 11:00', shape: 'line' },
    { number: '50', calls: 'A 12:00, B 13:00', shape: 'line' },
  ],
});
const LAYOUT = { nativeEvent: { layout: { width: 390, height: 780 } } };
const PATIENT = { timeout: 20_000 };

test('a first launch fetches Amtrak’s feed, and shows its board and dots', async () => {
  const fetched = [];
  globalThis.fetch = async ({ url }) => {
    fetched.push(url);
    const body = new Blob([FEED]).stream();
    return { status: 200, headers: new Headers(), body };
  };
  jest.useFakeTimers({ now: new Date('2026-06-10T14:30:00Z') });
  renderRouter('src/app', { initialUrl: '/station?market=US&id=A' });
  const [row] = await screen.findAllByTestId('board-row', {}, PATIENT);
  expect(row).toHaveTextContent(/^12:00.*Coast 50/);
  expect(fetched).toEqual([MARKETS.US.feeds[0].urls[0]]);

  await act(async () => fireEvent.press(screen.getByLabelText(/^Show on/)));
  fireEvent(screen.getByTestId('map-screen'), 'layout', LAYOUT);
  fireEvent(screen.getByLabelText('Expand the panel'), 'layout', LAYOUT);
  const dots = await screen.findByTestId('source-dots', {}, PATIENT);
  expect(JSON.parse(dots.props.data).features).toMatchObject([
    {
      properties: { label: '48', heading: 90 },
      geometry: { coordinates: [expect.closeTo(atKm(5)[1], 3), 0] },
    },
  ]);

  const nextLaunch = createDeviceRepository(() => Date.now() / 1000);
  expect((await nextLaunch.readCached('US')).trainCount).toBe(2);
});
