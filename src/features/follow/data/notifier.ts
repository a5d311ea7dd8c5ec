import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';

import type { Notifier, Permission } from '../domain/notifier';
import { setBackgroundChecks } from './background-check';
import { askExactAlarms, hasExactAlarms } from './exact-alarms';

const CHANNEL = 'followed-trains';

function toPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): Permission {
  if (granted) return 'granted';
  // Android 13 reports "denied" before it has ever asked.
  return canAskAgain ? 'undetermined' : 'denied';
}

/** `channelName` is what Android's settings call these notifications. */
export function createNotifier(channelName: () => string): Notifier {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  // Does nothing on iOS. Android asks for permission only once a channel exists.
  const ensureChannel = (): Promise<unknown> =>
    Notifications.setNotificationChannelAsync(CHANNEL, {
      name: channelName(),
      importance: Notifications.AndroidImportance.HIGH,
    });
  // Android lets an app ask twice; the first "no" counts for this launch.
  let wasRefused = false;

  return {
    async permission() {
      const state = toPermission(await Notifications.getPermissionsAsync());
      return wasRefused && state === 'undetermined' ? 'denied' : state;
    },
    async askPermission() {
      await ensureChannel();
      // The default also asks for the icon's badge, which goes unused.
      const { granted } = await Notifications.requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true },
      });
      wasRefused = !granted;
      return wasRefused ? 'denied' : 'granted';
    },
    openSettings: () => void Linking.openSettings(),
    hasExactAlarms,
    askExactAlarms,
    scheduledIds: async () =>
      (await Notifications.getAllScheduledNotificationsAsync()).map(
        ({ identifier }) => identifier
      ),
    async post({ id, title, body, payload }, instant) {
      await ensureChannel();
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data: payload, sound: true },
        trigger:
          instant === null
            ? { channelId: CHANNEL }
            : {
                type: Notifications.SchedulableTriggerInputTypes.DATE,
                date: instant * 1000,
                channelId: CHANNEL,
              },
      });
    },
    cancel: Notifications.cancelScheduledNotificationAsync,
    onTap(listener) {
      const report = (response: Notifications.NotificationResponse): void => {
        const { date, request } = response.notification;
        Notifications.clearLastNotificationResponse();
        listener({
          key: `${request.identifier}@${date}`,
          payload: request.content.data,
        });
      };
      const subscription =
        Notifications.addNotificationResponseReceivedListener(report);
      const launch = Notifications.getLastNotificationResponse();
      if (launch) report(launch);
      return () => subscription.remove();
    },
    setBackgroundChecks,
  };
}
