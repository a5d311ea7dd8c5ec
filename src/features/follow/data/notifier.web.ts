import {
  type LocalNotification,
  type NotificationTap,
  type Notifier,
  pathOfPayload,
  type Permission,
} from '../domain/notifier';

/** Timers drift while a computer sleeps, so a long wait is taken in steps. */
const LONGEST_WAIT_MS = 60_000;

const isSupported = (): boolean => typeof Notification === 'function';

const toPermission = (state: NotificationPermission): Permission =>
  state === 'default' ? 'undetermined' : state;

/** Android's browsers show only a service worker's notifications. */
async function show({
  id,
  title,
  body,
  payload,
}: LocalNotification): Promise<void> {
  const tap: NotificationTap = { key: `${id}@${Date.now()}`, payload };
  const data = { tap, path: pathOfPayload(payload) };
  const options = { body, data, tag: id, renotify: true };
  const registration = await navigator.serviceWorker.ready;
  await registration.showNotification(title, options);
}

/** The browser's notifications, which come only while the page is open. */
export function createNotifier(): Notifier {
  const timers = new Map<string, ReturnType<typeof setTimeout>>();

  function cancel(id: string): void {
    clearTimeout(timers.get(id));
    timers.delete(id);
  }
  function post(notification: LocalNotification, instant: number | null): void {
    const { id } = notification;
    cancel(id);
    const wait = (instant ?? 0) * 1000 - Date.now();
    if (wait > 0) {
      const step = Math.min(wait, LONGEST_WAIT_MS);
      timers.set(id, setTimeout(post, step, notification, instant));
    } else void show(notification);
  }

  return {
    permission: async () =>
      isSupported() ? toPermission(Notification.permission) : 'denied',
    askPermission: async () =>
      toPermission(await Notification.requestPermission()),
    openSettings: null,
    hasExactAlarms: () => true,
    askExactAlarms: () => undefined,
    scheduledIds: async () => Array.from(timers.keys()),
    post: async (notification, instant) => post(notification, instant),
    cancel: async (id) => cancel(id),
    onTap(listener) {
      const report = ({ data }: MessageEvent<NotificationTap>): void =>
        listener(data);
      // Over plain http there is no service worker, and no notification either.
      navigator.serviceWorker?.addEventListener('message', report);
      return () =>
        navigator.serviceWorker?.removeEventListener('message', report);
    },
    setBackgroundChecks: async () => undefined,
  };
}
