// TypeScript's types for workers cannot be loaded beside the DOM's.
interface NotificationEvent extends Event {
  readonly notification: Notification;
  waitUntil(work: Promise<unknown>): void;
}

interface WindowClient {
  focus(): Promise<unknown>;
  postMessage(message: unknown): void;
}

declare const clients: {
  matchAll(options: { includeUncontrolled: true }): Promise<WindowClient[]>;
  openWindow(url: string): Promise<unknown>;
};

async function openTrain({ data }: Notification): Promise<unknown> {
  const [tab] = await clients.matchAll({ includeUncontrolled: true });
  if (!tab) return clients.openWindow(data.path);
  tab.postMessage(data.tap);
  return tab.focus();
}

/** Opens the train in the tab that was used last, or else in a new one. */
export function onNotificationClick(event: Event): void {
  const click = event as NotificationEvent;
  click.notification.close();
  click.waitUntil(openTrain(click.notification));
}
