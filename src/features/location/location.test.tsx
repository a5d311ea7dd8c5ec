import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { Linking } from 'react-native';

import { renderScreen } from '../../../test/render';
import {
  createLocationStore,
  deviceLocator,
  LocationPermissionRow,
  LocationProvider,
} from '.';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const check = Location.getForegroundPermissionsAsync;
const ask = Location.requestForegroundPermissionsAsync;
const find = Location.getCurrentPositionAsync;
const answer = (status, canAskAgain = true) => ({ status, canAskAgain });

beforeEach(() => jest.clearAllMocks());

async function storeWith(status) {
  check.mockResolvedValue(answer(status));
  const store = createLocationStore(deviceLocator);
  await store.check();
  return store;
}

test('the row asks only when pressed, and after a final no opens the settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  const onGranted = jest.fn();
  await renderScreen(
    <LocationProvider value={await storeWith('undetermined')}>
      <LocationPermissionRow onGranted={onGranted} />
    </LocationProvider>
  );
  const press = () =>
    act(async () => fireEvent.press(screen.getByText('Use my location')));
  expect(ask).not.toHaveBeenCalled();

  ask.mockResolvedValue(answer('denied', false));
  await press();
  await press();
  expect(ask).toHaveBeenCalledTimes(1);
  expect(openSettings).toHaveBeenCalledTimes(1);
  expect(onGranted).not.toHaveBeenCalled();
});

test('looks for no fix without permission', async () => {
  await (await storeWith('undetermined')).locate();
  expect(find).not.toHaveBeenCalled();
});

test('forgets the place when permission is withdrawn', async () => {
  const store = await storeWith('granted');
  find.mockResolvedValue({ coords: { latitude: 40, longitude: -75 } });
  await store.locate();
  expect(store.getState().fix.place).toEqual({ lat: 40, lon: -75 });

  check.mockResolvedValue(answer('denied', false));
  await store.check();
  expect(store.getState()).toEqual({
    access: 'blocked',
    fix: { status: 'none' },
  });
});

test('gives up on a fix that never comes', async () => {
  jest.useFakeTimers();
  const store = await storeWith('granted');
  find.mockReturnValue(new Promise(() => {}));
  const locating = store.locate();
  await jest.advanceTimersByTimeAsync(20_000);
  await locating;
  expect(store.getState().fix.status).toBe('failed');
});
