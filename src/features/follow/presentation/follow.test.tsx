import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  findRun,
  systemClock,
  trainRunOf,
} from '@train-timetable-map/timetable';
import { impactAsync } from 'expo-haptics';
import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';

import { createLocale } from '@/core/i18n/locale';
import {
  AccountProvider,
  createAccount,
  createLocalAuth,
} from '@/features/account';
import { TimetableGate, TimetableProvider } from '@/features/timetable';

import { importFixture } from '../../../../test/feed-builder';
import { memorySaving } from '../../../../test/memory-storage';
import { readyTimetableStore } from '../../../../test/ready-timetable';
import { renderScreen } from '../../../../test/render';
import {
  createFollows,
  createNotifier,
  FollowControls,
  FollowsProvider,
  FollowSync,
} from '..';

jest.mock('expo-haptics', () => ({
  ImpactFeedbackStyle: {},
  impactAsync: jest.fn(async () => {}),
}));
jest.mock('expo-background-task', () => ({ unregisterTaskAsync: jest.fn() }));
jest.mock('expo-task-manager', () => ({}));
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  AndroidImportance: {},
  setNotificationHandler() {},
  setNotificationChannelAsync() {},
  clearLastNotificationResponse() {},
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
  getAllScheduledNotificationsAsync: async () => [],
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
}));

const RUN = { trainId: '48', serviceDate: '2026-02-11' };

/** The phone's real notifier under the real screens, with the system mocked. */
async function launch({ answer = true, saving = memorySaving() } = {}) {
  let permission = { granted: false, canAskAgain: true };
  Notifications.getPermissionsAsync.mockImplementation(async () => permission);
  Notifications.requestPermissionsAsync.mockImplementation(
    async () => (permission = { granted: answer, canAskAgain: false })
  );
  const timetable = await importFixture({
    trips: [{ number: '48', calls: 'A 10:00, B 11:00' }],
  });
  const snapshot = { timetable, live: null };
  const locale = createLocale('en', true);
  const account = createAccount({ ...saving, auth: createLocalAuth() });
  const follows = createFollows({
    ...saving,
    clock: systemClock,
    notifier: createNotifier(() => 'Followed trains'),
    ready: account.loaded,
    recipient: () => ({ accountId: null, notificationsOn: true }),
    locale: () => locale,
    shownSnapshot: () => snapshot,
  });
  const timetables = readyTimetableStore(snapshot);
  return renderScreen(
    <TimetableGate>
      <FollowControls run={trainRunOf(snapshot, findRun(timetable, RUN))} />
    </TimetableGate>,
    {
      at: '2026-02-11T14:00:00Z',
      saving,
      routes: { train: () => null },
      wrapper: ({ children }) => (
        <TimetableProvider value={timetables}>
          <AccountProvider value={account}>
            <FollowsProvider value={follows}>
              {children}
              <FollowSync />
            </FollowsProvider>
          </AccountProvider>
        </TimetableProvider>
      ),
    }
  );
}

const press = (text) =>
  act(async () => fireEvent.press(screen.getByText(text)));

afterEach(() => {
  jest.clearAllMocks();
  jest.useRealTimers();
});

test('following taps, asks for no badge, and schedules the reminder', async () => {
  await launch();
  await press('Follow');
  expect(impactAsync).toHaveBeenCalledTimes(1);
  expect(Notifications.requestPermissionsAsync.mock.calls).toEqual([
    [{ ios: { allowAlert: true, allowSound: true } }],
  ]);
  expect(
    Notifications.scheduleNotificationAsync.mock.lastCall[0]
  ).toMatchObject({
    content: { data: { ...RUN, marketCode: 'US' } },
    trigger: { date: Date.parse('2026-02-11T14:45:00Z') },
  });
  expect(screen.getByRole('switch')).toBeChecked();
});

test('a refusal disables the bell, and its hint opens the settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings');
  await launch({ answer: false });
  await press('Follow');
  expect(screen.getByRole('switch')).toBeDisabled();
  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  await press('Open settings');
  expect(openSettings).toHaveBeenCalled();
});

test('check 8: the tap that starts the app opens its run, and only once', async () => {
  const data = { ...RUN, marketCode: 'BE' };
  Notifications.getLastNotificationResponse.mockReturnValue({
    notification: { date: 5, request: { identifier: 'r', content: { data } } },
  });
  const saving = memorySaving();
  const first = await launch({ saving });
  expect(first.getPathnameWithParams()).toBe(
    '/train?market=BE&id=48&date=2026-02-11'
  );
  first.unmount();
  jest.useRealTimers();
  const second = await launch({ saving });
  expect(second.getPathname()).toBe('/');
  Notifications.getLastNotificationResponse.mockReset();
});
