import {
  findRun,
  readLiveData,
  trainRunOf,
} from '@train-timetable-map/timetable';

import { createLocale } from '@/core/i18n/locale';

import { importFixture } from '../../../../test/feed-builder';
import { buildLive, epochOf } from '../../../../test/live-builder';
import { memorySaving, memoryStorage } from '../../../../test/memory-storage';
import { createFollows } from './follows';

const at = (time) => `2026-06-01T${time}Z`;
const NAME = { trainId: '101', serviceDate: '2026-06-01' };
const feed = (calls = 'A 10:00, B 11:00, C 12:00', id = 't1') =>
  importFixture({ zone: 'UTC', trips: [{ id, calls }] });

/** A phone: its storage and its notification centre outlive the app. */
async function phone() {
  const state = {
    now: epochOf(at('08:00')),
    permission: 'undetermined',
    answer: 'granted',
    recipient: {
      accountId: null,
      notificationsOn: true,
      locale: createLocale('en', false),
    },
    snapshot: { timetable: await feed(), live: null },
    isShown: true,
    scheduled: new Map(),
    shown: [],
    isChecking: false,
    tap: null,
  };
  const storage = memoryStorage();
  const launch = () =>
    createFollows({
      ...memorySaving(storage),
      clock: () => state.now,
      ready: Promise.resolve(),
      recipient: () => state.recipient,
      shownSnapshot: () => (state.isShown ? state.snapshot : null),
      fetchSnapshot: async () => state.snapshot,
      notifier: {
        permission: async () => state.permission,
        askPermission: async () => (state.permission = state.answer),
        hasExactAlarms: () => true,
        scheduledIds: async () => [...state.scheduled.keys()],
        post: async (notification, instant) =>
          instant === null
            ? state.shown.push(notification.body)
            : state.scheduled.set(notification.id, {
                ...notification,
                instant,
              }),
        cancel: async (id) => state.scheduled.delete(id),
        onTap: (listener) => (state.tap = listener),
        setBackgroundChecks: async (wanted) => (state.isChecking = wanted),
      },
    });
  const app = launch();
  return Object.assign(state, {
    app,
    launch,
    reminders: () => [...state.scheduled.values()],
    follow: (market = 'US') =>
      app.follow(
        market,
        trainRunOf(state.snapshot, findRun(state.snapshot.timetable, NAME))
      ),
    hear(madeAt, update) {
      const { timetable } = state.snapshot;
      const bytes = buildLive(at(madeAt), [
        { trip: { tripId: 't1' }, ...update },
      ]);
      state.snapshot = {
        timetable,
        live: readLiveData(timetable, bytes, 0).value,
      };
    },
  });
}

it('schedules a reminder 15 minutes before the first departure', async () => {
  const device = await phone();
  await device.follow();
  expect(device.reminders()).toMatchObject([
    {
      instant: epochOf(at('09:45')),
      title: 'Coast 101',
      body: 'Scheduled to leave A at 10:00 for C.',
      payload: { ...NAME, marketCode: 'US' },
    },
  ]);
  expect(device.isChecking).toBe(false);
});

it('follows without a reminder when that time has passed, or permission is denied', async () => {
  for (const change of [{ now: epochOf(at('09:50')) }, { answer: 'denied' }]) {
    const device = Object.assign(await phone(), change);
    await device.follow();
    expect(device.app.getState().data.follows).toHaveLength(1);
    expect([device.reminders(), device.shown]).toEqual([[], []]);
  }
});

it('moves the reminder with a feed update that renumbers the trip', async () => {
  const device = await phone();
  await device.follow();
  device.snapshot = {
    timetable: await feed('A 10:20, C 12:00', 'new'),
    live: null,
  };
  await device.launch().refresh();
  expect(device.reminders()).toMatchObject([{ instant: epochOf(at('10:05')) }]);
});

it('reminds at once when an update moves the reminder into the past', async () => {
  const device = await phone();
  await device.follow();
  device.snapshot = { timetable: await feed('A 08:10, C 12:00'), live: null };
  await device.app.refresh();
  await device.app.refresh();
  expect(device.reminders()).toEqual([]);
  expect(device.shown).toEqual(['Scheduled to leave A at 08:10 for C.']);
});

it('cancels and restores with the switch', async () => {
  const device = await phone();
  await device.follow();
  for (const notificationsOn of [false, true]) {
    device.recipient.notificationsOn = notificationsOn;
    await device.app.reschedule();
    expect(device.reminders()).toHaveLength(Number(notificationsOn));
  }
});

it('check 9: sign-out cancels the account’s notifications, and keeps the follow', async () => {
  const device = await phone();
  device.recipient.accountId = 'me';
  await device.follow('BE');
  expect(device.reminders()).toHaveLength(1);
  device.recipient.accountId = null;
  device.hear('08:00', { delay: 900 });
  await device.app.refresh();
  expect([device.reminders(), device.shown]).toEqual([[], []]);
  expect(device.app.getState().data.follows).toHaveLength(1);
});

it('alerts once at five minutes, also across a background check', async () => {
  const device = await phone();
  await device.follow('BE');
  expect(device.isChecking).toBe(true);
  device.now = epochOf(at('10:30'));
  device.hear('10:30', { delay: 299 });
  await device.app.refresh();
  expect(device.shown).toEqual([]);

  device.hear('10:30', { delay: 300 });
  device.isShown = false;
  await device.launch().refresh();
  await device.app.refresh();
  expect(device.shown).toEqual([
    'Running 5 minutes late. Expected at B at 11:05.',
  ]);
});

it.each([
  ['from stale data', 'NL', '10:18'],
  ['from stale data where polls are rare', 'BE', '10:25'],
  ['in the US', 'US', '10:30'],
])('raises no alert %s', async (_, market, madeAt) => {
  const device = await phone();
  await device.follow(market);
  device.now = epochOf(at('10:30'));
  device.hear(madeAt, { delay: 900 });
  await device.app.refresh();
  expect(device.shown).toEqual([]);
});

it('replaces the reminder of a cancelled train with an alert', async () => {
  const device = await phone();
  await device.follow('BE');
  device.hear('08:00', {
    trip: { tripId: 't1', scheduleRelationship: 'CANCELED' },
  });
  await device.app.refresh();
  expect(device.reminders()).toEqual([]);
  expect(device.shown).toEqual(['The 10:00 from A is cancelled.']);
});

it('keeps a cancelled train’s reminder off until live data takes it back', async () => {
  const device = await phone();
  await device.follow('BE');
  device.hear('08:00', {
    trip: { tripId: 't1', scheduleRelationship: 'CANCELED' },
  });
  await device.app.refresh();
  device.snapshot = { ...device.snapshot, live: null };
  await device.launch().refresh();
  expect(device.reminders()).toEqual([]);
  device.hear('08:00', { delay: 0 });
  await device.launch().refresh();
  expect(device.reminders()).toHaveLength(1);
});

it('asks for permission when the switch is turned on after following', async () => {
  const device = await phone();
  device.recipient.notificationsOn = false;
  await device.follow();
  expect(device.permission).toBe('undetermined');
  device.recipient.notificationsOn = true;
  await device.app.allow();
  expect(device.reminders()).toHaveLength(1);
});

it('rewrites a waiting reminder in the chosen language', async () => {
  const device = await phone();
  await device.follow();
  device.recipient.locale = createLocale('fi', false);
  await device.app.reschedule();
  expect(device.reminders()).toMatchObject([
    { body: 'Lähtee aikataulun mukaan klo 10:00 asemalta A asemalle C.' },
  ]);
});

it('opens a tapped notification once, even if a restart reports it again', async () => {
  const device = await phone();
  const open = jest.fn();
  const tap = {
    key: 'k',
    payload: { ...NAME, trainId: 'a&b', marketCode: 'BE' },
  };
  device.app.onOpen(open);
  await device.tap({ key: 'other', payload: { url: 'elsewhere' } });
  await device.tap(tap);
  await device.app.refresh();
  await new Promise(setImmediate);
  device.launch().onOpen(open);
  await device.tap(tap);
  expect(open.mock.calls).toEqual([
    ['/train?market=BE&id=a%26b&date=2026-06-01'],
  ]);
});
