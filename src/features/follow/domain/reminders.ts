import type { LocalNotification, Notifier } from './notifier';

/** iOS keeps 64 scheduled notifications; later ones get their turn. */
const MOST_SCHEDULED = 60;

export interface Reminder {
  readonly notification: LocalNotification;
  readonly instant: number;
}

/** Gives a function that makes the system's schedule hold just `wanted`. */
export function createReminderSchedule(
  notifier: Notifier
): (wanted: readonly Reminder[], now: number) => Promise<void> {
  const posted = new Map<string, string>();
  return async (wanted, now) => {
    const soonest = [...wanted]
      .sort((a, b) => a.instant - b.instant)
      .slice(0, MOST_SCHEDULED);
    const scheduled = await notifier.scheduledIds();
    for (const id of scheduled) {
      if (!soonest.some(({ notification }) => notification.id === id)) {
        await notifier.cancel(id);
      }
    }
    // An alarm that was set as inexact stays so until it is set again.
    const isExact = notifier.hasExactAlarms();
    for (const reminder of soonest) {
      const { notification, instant } = reminder;
      const text = JSON.stringify([reminder, isExact]);
      const isScheduled = scheduled.includes(notification.id);
      if (isScheduled && posted.get(notification.id) === text) continue;
      if (instant > now) {
        await notifier.post(notification, instant);
      } else if (isScheduled) {
        // It is overdue, or the train now leaves earlier: say so at once.
        await notifier.cancel(notification.id);
        await notifier.post(notification, null);
      }
      posted.set(notification.id, text);
    }
  };
}
