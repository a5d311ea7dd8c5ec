import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';

import { defineBackgroundCheck } from './background-check';
import { createNotifier } from './notifier';

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual(
    'expo-notifications/build/NotificationChannelManager.types'
  ),
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  ...jest.requireActual('expo-background-task/build/BackgroundTask.types'),
  registerTaskAsync: jest.fn(),
}));

const payload = { marketCode: 'US', trainId: '48', serviceDate: '2026-02-11' };
const notifier = () => createNotifier(() => 'Followed trains');

it('schedules for a date, on its own channel, with the payload', async () => {
  await notifier().post({ id: 'r', title: 'T', body: 'B', payload }, 1000);
  const [[channelId]] = Notifications.setNotificationChannelAsync.mock.calls;
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'r',
    content: { title: 'T', body: 'B', data: payload, sound: true },
    trigger: { type: 'date', date: 1_000_000, channelId },
  });
});

it('takes Android’s "denied" as a refusal only once it has asked', async () => {
  const state = { status: 'denied', granted: false, canAskAgain: true };
  Notifications.getPermissionsAsync.mockResolvedValue(state);
  Notifications.requestPermissionsAsync.mockResolvedValue(state);
  const phone = notifier();
  expect(await phone.permission()).toBe('undetermined');
  await phone.askPermission();
  expect(await phone.permission()).toBe('denied');
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
  expect(await phone.permission()).toBe('granted');
});

it('check 8: reports the tap that started the app, and clears it', () => {
  Notifications.getLastNotificationResponse.mockReturnValue({
    notification: {
      date: 5,
      request: { identifier: 'r', content: { data: payload } },
    },
  });
  const listener = jest.fn();
  notifier().onTap(listener);
  expect(listener.mock.calls).toEqual([[{ key: 'r@5', payload }]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

it('registers the background task that it defined', async () => {
  defineBackgroundCheck(() => Promise.reject(new Error('offline')));
  await notifier().setBackgroundChecks(true);
  const [[name, run]] = defineTask.mock.calls;
  expect(BackgroundTask.registerTaskAsync.mock.calls[0][0]).toBe(name);
  expect(await run()).toBe(BackgroundTask.BackgroundTaskResult.Failed);
});
