import {
  canRaiseAlert,
  type Clock,
  DAY,
  HOUR,
  isAddedTrain,
  type MarketCode,
  MARKETS,
  namedRun,
  type Snapshot,
} from '@train-timetable-map/timetable';
import { shallow } from 'zustand/vanilla/shallow';

import type { Locale } from '@/core/i18n/locale';
import type { SavedStore } from '@/core/storage';
import { RIDE_ENDS } from '@/features/train-ui/domain';

import { type Alert, alertsOf } from './follow-alerts';
import { remindersOf } from './follow-reminders';
import { keepLiveValues, updateFollowedStops } from './followed-stops';
import {
  type FollowData,
  type FollowedTrain,
  isNotifying,
  summaryOf,
} from './followed-train';
import { notificationOf, type Notifier } from './notifier';
import { createReminderSchedule } from './reminders';

/** Delays are watched from this long before departure to this long after arrival. */
const WATCH_MARGIN = 3 * HOUR;

/** A follow stays on Home this long after its train has arrived. */
const KEPT_AFTER_ARRIVAL = DAY;

/** Stale live data raises no alert. */
function isFresh({ live }: Snapshot, market: MarketCode, now: number): boolean {
  if (!live || !MARKETS[market].realtime) return false;
  return canRaiseAlert(live, now);
}

/** What decides, at this moment, who is notified. */
interface Recipient {
  readonly accountId: string | null;
  readonly notificationsOn: boolean;
}

export interface FollowCheckerDeps {
  readonly clock: Clock;
  readonly notifier: Notifier;
  readonly recipient: () => Recipient;
  /** Slow to make, and needed only for a notification. */
  readonly locale: () => Locale;
  /** The market's snapshot if it is the one on screen. */
  readonly shownSnapshot: (market: MarketCode) => Snapshot | null;
  /** Opens a market's cache, and fetches its live data if the quota allows. */
  readonly fetchSnapshot: (market: MarketCode) => Promise<Snapshot | null>;
}

interface FollowChecker {
  /**
   * Makes the scheduled notifications agree with the follows as they stand,
   * and says whether a reminder is still to come.
   */
  readonly schedule: () => Promise<boolean>;
  /** Compares the follows with timetables and live data, and gives alerts. */
  readonly check: () => Promise<void>;
}

export function editFollow(
  id: string,
  edit: (follow: FollowedTrain) => FollowedTrain
): (data: FollowData) => FollowData {
  return (data) => ({
    ...data,
    follows: data.follows.map((f) => (f.id === id ? edit(f) : f)),
  });
}

export function createFollowChecker(
  store: SavedStore<FollowData>,
  deps: FollowCheckerDeps
): FollowChecker {
  const { clock, notifier } = deps;
  const setReminders = createReminderSchedule(notifier);
  const all = (): FollowedTrain[] => store.getState().data.follows;

  function shouldNotify(follow: FollowedTrain): boolean {
    const { accountId, notificationsOn } = deps.recipient();
    return notificationsOn && isNotifying(follow, accountId);
  }
  const canBeLate = (follow: FollowedTrain): boolean =>
    shouldNotify(follow) &&
    MARKETS[follow.marketCode].realtime !== null &&
    clock() < follow.outline.arrives + WATCH_MARGIN;

  async function alertOnce(follow: FollowedTrain, alert: Alert): Promise<void> {
    // The stored list decides, since a background check or another tab may
    // have given the alert.
    let isOurs = false;
    const claim = editFollow(follow.id, (stored) => {
      isOurs = shouldNotify(stored) && !alert.isGiven(stored);
      return isOurs ? alert.markGiven(stored) : stored;
    });
    await store.update(claim);
    if (!isOurs) return;
    const body = alert.format(deps.locale());
    await notifier.post(notificationOf(follow, alert.subject, body), null);
  }

  async function checkOne(
    follow: FollowedTrain,
    snapshot: Snapshot
  ): Promise<void> {
    const run = namedRun(snapshot, follow);
    // An added train is unknown without live data, and leaves it near its end.
    const mayStillRun = !snapshot.live || clock() >= follow.outline.departs;
    if (!run && isAddedTrain(follow.trainId) && mayStillRun) return;
    const outline = (run && summaryOf(run)) ?? {
      ...follow.outline,
      isRunning: false,
    };
    // Only live data can take a cancellation back.
    if (!snapshot.live && follow.alerted.includes('cancelled')) {
      outline.isRunning &&= follow.outline.isRunning;
    }
    const now = clock();
    const update = (stored: FollowedTrain): FollowedTrain => ({
      ...stored,
      outline,
      ...(run &&
        keepLiveValues(
          stored,
          updateFollowedStops(stored, run, snapshot, now)
        )),
    });
    const updated = update(follow);
    const parts = ['outline', ...RIDE_ENDS] as const;
    if (parts.some((part) => !shallow(updated[part], follow[part]))) {
      await store.update(editFollow(follow.id, update));
    }
    if (!run || !isFresh(snapshot, follow.marketCode, now)) return;
    for (const alert of alertsOf(updated, run, snapshot, now)) {
      if (alert.isGiven(updated) || !shouldNotify(updated)) continue;
      if ((await notifier.permission()) === 'granted') {
        await alertOnce(updated, alert);
      }
    }
  }

  return {
    async schedule() {
      const isAllowed = (await notifier.permission()) === 'granted';
      const follows = isAllowed ? all().filter(shouldNotify) : [];
      const now = clock();
      let locale: Locale | undefined;
      const reminders = follows.flatMap((f) =>
        remindersOf(f, (locale ??= deps.locale()), now)
      );
      await setReminders(reminders, now);
      await notifier.setBackgroundChecks(follows.some(canBeLate));
      return reminders.some(({ instant }) => instant > now);
    },

    async check() {
      const isKept = ({ outline }: FollowedTrain): boolean =>
        clock() < outline.arrives + KEPT_AFTER_ARRIVAL;
      if (!all().every(isKept)) {
        await store.update((d) => ({
          ...d,
          follows: d.follows.filter(isKept),
        }));
      }
      for (const market of new Set(all().map((f) => f.marketCode))) {
        const own = (): FollowedTrain[] =>
          all().filter((follow) => follow.marketCode === market);
        const isWatched = own().some(
          (f) => canBeLate(f) && clock() > f.outline.departs - WATCH_MARGIN
        );
        const snapshot =
          deps.shownSnapshot(market) ??
          (isWatched ? await deps.fetchSnapshot(market) : null);
        if (!snapshot) continue;
        for (const follow of own()) await checkOne(follow, snapshot);
      }
    },
  };
}
