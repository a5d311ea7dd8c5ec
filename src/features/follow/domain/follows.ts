import type { MarketCode, TrainRun } from '@train-timetable-map/timetable';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createSavedStore, type SavedStore, type Saving } from '@/core/storage';
import type { RideEnds } from '@/features/timetable/domain';
import type { ByEnd } from '@/features/train-ui/domain';

import {
  createFollowChecker,
  editFollow,
  type FollowCheckerDeps,
} from './check-follows';
import { alertsStillGiven } from './follow-alerts';
import { type FollowedStop, followedStopsOf } from './followed-stops';
import {
  type FollowData,
  type FollowedTrain,
  FOLLOWS_FORMAT,
  summaryOf,
} from './followed-train';
import { pathOfPayload, type Permission } from './notifier';

interface FollowsDeps extends Saving, FollowCheckerDeps {
  /** Settles once `recipient` gives the stored values. */
  readonly ready: Promise<unknown>;
}

export interface Follows extends Omit<SavedStore<FollowData>, 'update'> {
  readonly permission: Omit<StoreApi<Permission>, 'setState'>;
  readonly openSettings: (() => void) | null;
  /** True while a reminder is to come that the system may deliver late. */
  readonly needsExactAlarms: Omit<StoreApi<boolean>, 'setState'>;
  readonly askExactAlarms: () => void;
  readonly follow: (
    market: MarketCode,
    run: TrainRun,
    ends?: RideEnds
  ) => Promise<void>;
  readonly setStops: (
    follow: FollowedTrain,
    run: TrainRun,
    ends: RideEnds
  ) => Promise<void>;
  /** Offers to undo it. */
  readonly unfollow: (id: string) => Promise<void>;
  readonly setNotify: (id: string, isOn: boolean) => Promise<void>;
  /** Asks for permission if it can still be asked for. Call from a press. */
  readonly allow: () => Promise<void>;
  /** Call when the recipient changes. Waits for no network. */
  readonly reschedule: () => Promise<void>;
  /** Call when a timetable or its live data changes, or time has passed. */
  readonly refresh: () => Promise<void>;
  /** Reports each tapped notification's link once. Returns how to stop. */
  readonly onOpen: (open: (path: `/train?${string}`) => void) => () => void;
}

const without = (data: FollowData, id: string): FollowedTrain[] =>
  data.follows.filter((follow) => follow.id !== id);

const putFollow =
  (follow: FollowedTrain) =>
  (data: FollowData): FollowData => ({
    ...data,
    follows: [...without(data, follow.id), follow],
  });

export function createFollows(deps: FollowsDeps): Follows {
  const { notifier, toasts } = deps;
  const saved = createSavedStore(FOLLOWS_FORMAT, deps);
  const { update, ...store } = saved;
  const permission = createStore<Permission>(() => 'undetermined');
  const needsExactAlarms = createStore<boolean>(() => false);
  const checker = createFollowChecker(saved, deps);

  /** Runs the task's calls one after another, once all stored data is in. */
  function serialized(task: () => Promise<void>): () => Promise<void> {
    let last: Promise<unknown> = Promise.all([store.loaded, deps.ready]);
    return () =>
      (last = last
        .then(task)
        .catch(() => toasts.show({ text: (t) => t('follow.failed') })));
  }
  const reschedule = serialized(async () => {
    permission.setState(await notifier.permission());
    const hasReminders = await checker.schedule();
    needsExactAlarms.setState(hasReminders && !notifier.hasExactAlarms());
  });
  const refresh = serialized(async () => {
    await reschedule();
    await checker.check();
    await reschedule();
  });

  async function ask(): Promise<void> {
    if (permission.getState() === 'undetermined') {
      permission.setState(await notifier.askPermission());
    }
  }
  async function change(edit: (data: FollowData) => FollowData): Promise<void> {
    await update(edit);
    await reschedule();
  }
  /** Browsers ask for permission only straight after a press. */
  async function changeAndAskPermission(
    edit: (data: FollowData) => FollowData
  ): Promise<void> {
    await Promise.all([
      deps.recipient().notificationsOn && ask(),
      update(edit),
    ]);
    await refresh();
  }
  function stopsOf(
    market: MarketCode,
    run: TrainRun,
    ends: RideEnds
  ): ByEnd<FollowedStop> {
    const liveAt = deps.shownSnapshot(market)?.live?.timestamp ?? null;
    return followedStopsOf(run, ends, liveAt);
  }
  function offerUndo(removed: FollowedTrain): void {
    toasts.show({
      text: (t) => t('follow.unfollowed', { train: removed.outline.fullName }),
      tone: 'success',
      action: {
        label: 'common.undo',
        run: () => void change(putFollow(removed)),
      },
    });
  }

  return {
    ...store,
    permission,
    openSettings: notifier.openSettings,
    needsExactAlarms,
    askExactAlarms: notifier.askExactAlarms,
    reschedule,
    refresh,
    allow: () => ask().then(refresh),
    async follow(marketCode, run, ends = {}) {
      const outline = summaryOf(run);
      if (!outline) return;
      const { trainId, serviceDate } = run;
      const id = `${marketCode}/${trainId}/${serviceDate}`;
      const { accountId } = deps.recipient();
      await changeAndAskPermission(
        putFollow({
          id,
          marketCode,
          trainId,
          serviceDate,
          accountId,
          outline,
          notify: true,
          alerted: [],
          ...stopsOf(marketCode, run, ends),
        })
      );
    },
    async setStops({ id, marketCode }, run, ends) {
      await update(
        editFollow(id, (follow) => {
          const stops = stopsOf(marketCode, run, ends);
          return {
            ...follow,
            ...stops,
            alerted: alertsStillGiven(follow, stops),
          };
        })
      );
      await refresh();
    },
    async unfollow(id) {
      const removed = store.getState().data.follows.find((f) => f.id === id);
      const isSaved = await update((d) => ({ ...d, follows: without(d, id) }));
      if (removed && isSaved) offerUndo(removed);
      await reschedule();
    },
    setNotify(id, notify) {
      const { accountId } = deps.recipient();
      const edit = editFollow(id, (f) => ({ ...f, notify, accountId }));
      return notify ? changeAndAskPermission(edit) : change(edit);
    },
    onOpen: (open) =>
      notifier.onTap(async ({ key, payload }) => {
        await store.loaded;
        const path = pathOfPayload(payload);
        if (!path || store.getState().data.lastTap === key) return;
        void update((data) => ({ ...data, lastTap: key }));
        open(path);
      }),
  };
}
