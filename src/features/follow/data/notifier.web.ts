import type {
  LocalNotification,
  NotificationTap,
  Notifier,
  Permission,
} from '../domain/notifier';

/** Timers drift while a computer sleeps, so a long wait is taken in steps. */
const LONGEST_WAIT_MS = 60_000;

const isSupported = (): boolean => typeof Notification === 'function';

const toPermission = (state: NotificationPermission): Permission =>
  state === 'default' ? 'undetermined' : state;

/** The browser's notifications, which come only while the page is open. */
export function createNotifier(): Notifier {
  const timers = new Map<string, ReturnType<typeof setTimeout>>();
  const listeners = new Set<(tap: NotificationTap) => void>();

  function cancel(id: string): void {
    clearTimeout(timers.get(id));
    timers.delete(id);
  }
  function post(notification: LocalNotification, instant: number | null): void {
    const { id, title, body, payload } = notification;
    cancel(id);
    const wait = (instant ?? 0) * 1000 - Date.now();
    if (wait > 0) {
      const step = Math.min(wait, LONGEST_WAIT_MS);
      timers.set(id, setTimeout(post, step, notification, instant));
      return;
    }
    const shown = new Notification(title, { body, tag: id, data: payload });
    const tap = { key: `${id}@${Date.now()}`, payload };
    shown.onclick = () => {
      window.focus();
      shown.close();
      listeners.forEach((listener) => listener(tap));
    };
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
