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

/**
 * Android's browsers show only a service worker's notifications. The page shows
 * its own where there is no worker, or not yet.
 */
async function show(
  { id, title, body, payload }: LocalNotification,
  onTap: (tap: NotificationTap) => void
): Promise<void> {
  const tap: NotificationTap = { key: `${id}@${Date.now()}`, payload };
  const data = { tap, path: pathOfPayload(payload) };
  const options = { body, data, tag: id, renotify: true };
  if (navigator.serviceWorker?.controller) {
    const registration = await navigator.serviceWorker.ready;
    return registration.showNotification(title, options);
  }
  const shown = new Notification(title, options);
  shown.onclick = () => {
    window.focus();
    shown.close();
    onTap(tap);
  };
}

/** The browser's notifications, which come only while the page is open. */
export function createNotifier(): Notifier {
  const timers = new Map<string, ReturnType<typeof setTimeout>>();
  const listeners = new Set<(tap: NotificationTap) => void>();
  const report = (tap: NotificationTap): void =>
    listeners.forEach((listener) => listener(tap));
  navigator.serviceWorker?.addEventListener('message', ({ data }) =>
    report(data)
  );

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
    } else void show(notification, report);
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
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setBackgroundChecks: async () => undefined,
  };
}
