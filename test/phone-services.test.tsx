// Notifications, location, files and the keyboard through the app's own wiring,
// on a phone that holds what release 1.1.0 stored and reaches no publisher.
// eslint-disable-next-line simple-import-sort/imports -- the mocks come first
import { changeSystemSettings, system } from './phone-system';

import { readdirSync, readFileSync } from 'node:fs';

import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  act,
  configure,
  fireEvent,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { renderRouter } from 'expo-router/testing-library';
import {
  DeviceEventEmitter,
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  View,
} from 'react-native';

import storage from './stored-1.1.0/storage.json';

const CACHE = 'test/stored-1.1.0/timetables';
const LAYOUT = {
  persist() {},
  nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 780 } },
};
const REMINDERS = ['2026-06-10T12:45Z', '2026-06-10T15:45Z'].map(Date.parse);

configure({ asyncUtilTimeout: 20_000 });

beforeAll(async () => {
  for (const name of readdirSync(CACHE)) {
    const file = new File(Paths.document, 'timetables', name);
    file.create({ intermediates: true });
    file.write(readFileSync(`${CACHE}/${name}`));
  }
  const preferences = storage.preferences.replace('"sv"', '"en"');
  await AsyncStorage.multiSet(Object.entries({ ...storage, preferences }));
  system.notifications = { granted: true };
  globalThis.fetch = () => Promise.reject(new Error('offline'));
});

async function open(initialUrl) {
  jest.useFakeTimers({ now: new Date('2026-06-10T12:00Z') });
  const app = renderRouter('src/app', { initialUrl });
  await act(async () => {});
  return app;
}

async function press(finding) {
  const [element] = [await finding].flat();
  await act(async () => fireEvent.press(element));
}

const scheduled = () =>
  [...system.scheduled.values()].sort(
    (a, b) => a.trigger.date - b.trigger.date
  );
const reminderTimes = () => scheduled().map(({ trigger }) => trigger.date);
const excluded = () =>
  [...system.excludedFromBackup].map((uri) => Paths.basename(uri));

test('the earlier cache opens where it lies, and leaves the backup', async () => {
  await open('/station?market=BE&id=A');
  const [row] = await screen.findAllByTestId('board-row');
  expect(row).toHaveTextContent(/Sjöudden/);
  expect(excluded()).toContain('timetables');
});

test('a tap on a scheduled reminder opens its train', async () => {
  const app = await open('/settings');
  await waitFor(() => expect(reminderTimes()).toEqual(REMINDERS));
  const notification = { date: 1, request: scheduled()[1] };
  await act(async () =>
    system.tapListeners.forEach((tap) => tap({ notification }))
  );
  expect(app.getPathname()).toBe('/train');
  expect(app.getSearchParams()).toEqual({
    market: 'BE',
    id: '7~C',
    date: '2026-06-10',
  });
});

test('exact alarms are asked for, and reminders set again on return', async () => {
  const exactness = () => scheduled().map(({ isExact }) => isExact);
  await open('/train?market=BE&id=7~C&date=2026-06-10');
  await changeSystemSettings({ allowsExactAlarms: false });
  await press(screen.findByText('Allow'));
  expect(system.openAlarmSettings).toHaveBeenCalledTimes(1);
  expect(exactness()).toEqual([false, false]);

  await changeSystemSettings({ allowsExactAlarms: true });
  await waitFor(() => expect(exactness()).toEqual([true, true]));
  expect(reminderTimes()).toEqual(REMINDERS);
  expect(screen.queryByText(/Alarms & reminders/)).toBeNull();
});

test('with notifications off, nothing is scheduled and no alarm is asked for', async () => {
  await open('/settings');
  await changeSystemSettings({ allowsExactAlarms: false });
  await screen.findByText(/Alarms & reminders/);
  await press(screen.findByText('Notifications'));
  await waitFor(() => expect(reminderTimes()).toEqual([]));
  expect(screen.queryByText(/Alarms & reminders/)).toBeNull();
  await press(screen.findByText('Notifications'));
  await waitFor(() => expect(reminderTimes()).toEqual(REMINDERS));
});

test('Undo brings back an unfollowed train as it was, with its reminder', async () => {
  const stored = async () =>
    JSON.parse(await AsyncStorage.getItem('follows')).data.follows;
  await open('/');
  const before = await stored();
  await press(screen.findAllByLabelText('Unfollow Coast 7'));
  expect(reminderTimes()).toEqual(REMINDERS.slice(1));
  await press(screen.findByText('Undo'));
  expect(reminderTimes()).toEqual(REMINDERS);
  expect(new Set(await stored())).toEqual(new Set(before));
});

test('the map keeps its files out of backups, and locates only when allowed', async () => {
  system.findPosition.mockResolvedValue({
    coords: { latitude: 0.01, longitude: 0.02 },
  });
  await open('/map');
  fireEvent(await screen.findByTestId('map-screen'), 'layout', LAYOUT);
  fireEvent(screen.getByLabelText('Expand the panel'), 'layout', LAYOUT);
  await screen.findByTestId('native-map');
  expect(excluded()).toEqual(
    expect.arrayContaining(['map-tiles', 'map-relief', 'map-glyphs'])
  );
  expect(system.findPosition).not.toHaveBeenCalled();
  expect(screen.queryByLabelText('My location')).toBeNull();

  await press(screen.findByText('Use my location'));
  await screen.findByLabelText('My location');
  const { features } = JSON.parse(
    screen.getByTestId('source-marks').props.data
  );
  expect(features).toMatchObject([{ geometry: { coordinates: [0.02, 0.01] } }]);

  await changeSystemSettings({ location: { status: 'denied' } });
  expect(screen.queryByLabelText('My location')).toBeNull();
});

test('on Android, station suggestions stand clear of the keyboard', async () => {
  const os = jest.replaceProperty(Platform, 'OS', 'android');
  await open('/connections?market=BE&from=A');
  const field = await screen.findByLabelText('To');
  const page = screen
    .UNSAFE_getAllByType(KeyboardAvoidingView)
    .at(-1)
    .findByType('View');
  await act(async () => {
    fireEvent(page, 'layout', LAYOUT);
    DeviceEventEmitter.emit('keyboardDidShow', {
      endCoordinates: { screenY: 480, height: 300 },
    });
  });
  expect(page).toHaveStyle({ paddingBottom: 300 });

  // Jest's ScrollView has no inner view, and its views have no places.
  page.findByType(ScrollView).props.innerViewRef.current = {};
  View.prototype.measureLayout.mockImplementation((_, give) => give(0, 90));
  fireEvent.changeText(field, 'sjo');
  await screen.findByText('Sjöudden');
  fireEvent(field, 'layout', LAYOUT);
  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 90 });
  os.restore();
});
