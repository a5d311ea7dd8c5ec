import type { Locale } from '@/core/i18n/locale';
import {
  expectedAt,
  formatRideLine,
  RIDE_ENDS,
} from '@/features/train-ui/domain';

import { REMINDER_LEAD } from './followed-stops';
import type { FollowedTrain } from './followed-train';
import { notificationOf } from './notifier';
import type { Reminder } from './reminders';

/**
 * The reminders of what is still to happen. They give the time, not
 * "in 15 minutes", since Android may deliver them late.
 */
export function remindersOf(
  follow: FollowedTrain,
  locale: Locale,
  now: number
): Reminder[] {
  const { origin, destination, departs, departsWall, isRunning } =
    follow.outline;
  if (!isRunning) return [];
  const reminders = RIDE_ENDS.flatMap((end) => {
    const stop = follow[end];
    if (!stop || stop.withdrawn || now >= expectedAt(stop)) return [];
    const body = formatRideLine(locale, end, stop);
    return {
      notification: notificationOf(follow, end, body),
      instant: stop.remindAt,
    };
  });
  const instant = departs - REMINDER_LEAD;
  const isSaid = follow.boarding?.remindAt === instant;
  if (now >= departs || isSaid) return reminders;
  const time = locale.format.time(departsWall);
  const body = locale.t('follow.reminder', { origin, destination, time });
  return [
    { notification: notificationOf(follow, 'reminder', body), instant },
    ...reminders,
  ];
}

/** Says when each reminder will come, those of the user's own stops first. */
export function formatReminderHint(
  { t, format }: Locale,
  { outline, boarding, alighting }: FollowedTrain,
  now: number
): string {
  const first = {
    stationName: outline.origin,
    offset: outline.departsWall - outline.departs,
    remindAt: outline.departs - REMINDER_LEAD,
    withdrawn: null,
  };
  const lines = [
    boarding,
    alighting,
    boarding?.remindAt !== first.remindAt && first,
  ].flatMap((stop) => {
    if (!stop || stop.withdrawn || stop.remindAt <= now) return [];
    const wall = stop.remindAt + stop.offset;
    return t('follow.reminderAt', {
      time: format.time(wall),
      date: format.date(wall),
      origin: stop.stationName,
    });
  });
  return lines.join('\n') || t('follow.tooLate');
}
