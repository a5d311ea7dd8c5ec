import type { Notice, Notifier } from './notifier';

/** iOS keeps 64 scheduled notifications; later ones get their turn. */
const MOST_SCHEDULED = 60;

export interface Reminder {
  readonly notice: Notice;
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
      if (!soonest.some(({ notice }) => notice.id === id)) {
        await notifier.cancel(id);
      }
    }
    // An alarm that was set as inexact stays so until it is set again.
    const isExact = notifier.hasExactAlarms();
    for (const reminder of soonest) {
      const { notice, instant } = reminder;
      const text = JSON.stringify([reminder, isExact]);
      const isScheduled = scheduled.includes(notice.id);
      if (isScheduled && posted.get(notice.id) === text) continue;
      if (instant > now) {
        await notifier.post(notice, instant);
      } else if (isScheduled) {
        // It is overdue, or the train now leaves earlier: say so at once.
        await notifier.cancel(notice.id);
        await notifier.post(notice, null);
      }
      posted.set(notice.id, text);
    }
  };
}
