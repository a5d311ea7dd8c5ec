import {
  MINUTE,
  progressOf,
  type Snapshot,
  type TrainRun,
  wallClock,
} from '@train-timetable-map/timetable';

import type { Locale } from '@/core/i18n/locale';

import type { FollowedTrain } from './followed-train';
import type { LocalNotification } from './notifier';

const REMINDER_LEAD = 15 * MINUTE;
const ALERT_DELAY = 5 * MINUTE;

export const reminderTime = ({ departs }: { departs: number }): number =>
  departs - REMINDER_LEAD;

function notification(
  follow: FollowedTrain,
  kind: string,
  body: string
): LocalNotification {
  const { marketCode, trainId, serviceDate } = follow;
  return {
    id: `${kind}:${follow.id}`,
    title: follow.outline.fullName,
    body,
    payload: { marketCode, trainId, serviceDate },
  };
}

/** Gives the time, not "in 15 minutes", since Android may deliver it late. */
export function formatReminder(
  follow: FollowedTrain,
  { t, format }: Locale
): LocalNotification {
  const { origin, destination, departsWall } = follow.outline;
  const time = format.time(departsWall);
  return notification(
    follow,
    'reminder',
    t('follow.reminder', { origin, destination, time })
  );
}

export interface Alert {
  readonly kind: FollowedTrain['alerted'][number];
  readonly toNotification: (locale: Locale) => LocalNotification;
}

/** What live data has to say about the stop that the train comes to next. */
export function alertOf(
  follow: FollowedTrain,
  at: { readonly snapshot: Snapshot; readonly now: number },
  run: TrainRun
): Alert | null {
  const progress = progressOf(at.snapshot, run, at.now);
  if (progress.state === 'finished') return null;
  if (progress.state === 'cancelled') {
    if (at.now >= follow.outline.arrives) return null;
    return {
      kind: 'cancelled',
      toNotification: ({ t, format }) => {
        const { origin, departsWall } = follow.outline;
        const time = format.time(departsWall);
        return notification(
          follow,
          'alert',
          t('follow.cancelled', { origin, time })
        );
      },
    };
  }
  const isRunning = progress.state === 'running';
  const stop = isRunning
    ? run.stops[progress.stop]
    : run.stops.find(({ skipped }) => !skipped);
  if (!stop) return null;
  const [planned, delay] =
    isRunning && !progress.isAtStop && stop.arrDelaySec !== null
      ? [stop.arr, stop.arrDelaySec]
      : [stop.dep, stop.depDelaySec];
  if (planned === null || delay === null || delay < ALERT_DELAY) return null;
  return {
    kind: 'delay',
    toNotification: ({ t, format }) =>
      notification(
        follow,
        'alert',
        t('follow.delayed', {
          count: Math.floor(delay / MINUTE),
          station: stop.station.name,
          time: format.time(wallClock(stop.station, planned + delay)),
        })
      ),
  };
}
