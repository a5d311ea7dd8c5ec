import {
  findRun,
  namedRun,
  readLiveData,
  trainRunOf,
  withLive,
} from '@train-timetable-map/timetable';

import { createLocale } from '@/core/i18n/locale';

import { importFixture } from '../../../../test/feed-builder';
import { buildLive, epochOf } from '../../../../test/live-builder';
import { memorySaving, memoryStorage } from '../../../../test/memory-storage';
import { createFollows } from './follows';
import { formatFollow } from './format-follow';
import { pathOfPayload } from './notifier';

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
      locale: () => state.recipient.locale,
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
    follow: (market = 'US', ends = {}) =>
      app.follow(
        market,
        trainRunOf(state.snapshot, findRun(state.snapshot.timetable, NAME)),
        ends
      ),
    hear(madeAt, update) {
      const { timetable } = state.snapshot;
      const bytes = buildLive(at(madeAt), [
        { trip: { tripId: 't1' }, ...update },
      ]);
      state.snapshot = withLive(
        timetable,
        readLiveData(timetable, bytes, 0).value
      );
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

describe('with the user’s stops', () => {
  const [B, C] = [{ stationId: 'B' }, { stationId: 'C' }];
  const RIDE = { boarding: B, alighting: C };
  const timesOf = (device) =>
    device
      .reminders()
      .map(({ instant }) => new Date(instant * 1000).toJSON().slice(11, 16))
      .sort();
  async function following(ends, calls) {
    const device = await phone();
    if (calls) device.snapshot.timetable = await feed(calls);
    await device.follow('BE', ends);
    return device;
  }
  /** Lets the system deliver what is due, and then gives the app live data. */
  async function hearAt(device, time, update) {
    device.now = epochOf(at(time));
    for (const { id, instant } of device.reminders()) {
      if (instant <= device.now) device.scheduled.delete(id);
    }
    device.hear(time, update);
    await device.app.refresh();
  }
  function onHome({ app, snapshot, recipient, now }) {
    const [follow] = app.getState().data.follows;
    return formatFollow(
      recipient.locale,
      follow,
      namedRun(snapshot, follow),
      snapshot,
      now
    );
  }

  it('reminds of the first departure and of both stops, and a tap keeps them', async () => {
    const device = await following(RIDE);
    expect(timesOf(device)).toEqual(['09:45', '10:45', '11:45']);
    const { body, payload } = device.reminders()[1];
    expect(body).toMatch(/^Leaves B 11:00/);
    expect(pathOfPayload(payload)).toBe(
      `/train?market=BE&id=101&date=2026-06-01&from=B&dep=${epochOf(at('11:00'))}&to=C&arr=${epochOf(at('12:00'))}`
    );
  });

  it('reminds once where my stop is the first, and not to get off before getting on', async () => {
    const device = await following(
      { boarding: { stationId: 'A' }, alighting: B },
      'A 10:00, B 10:08'
    );
    expect(timesOf(device)).toEqual(['09:45', '10:00']);
  });

  it('moves my reminders with a delay, and keeps them there through a launch', async () => {
    const device = await following(RIDE);
    await hearAt(device, '09:00', { delay: 1200 });
    expect(timesOf(device)).toEqual(['09:45', '11:05', '12:05']);
    device.snapshot = { ...device.snapshot, live: null };
    await device.launch().refresh();
    expect(timesOf(device)).toEqual(['09:45', '11:05', '12:05']);
  });

  it('repeats a reminder for a large new delay, but not for a creeping one', async () => {
    const device = await following({ boarding: B });
    await hearAt(device, '10:46', { delay: 180 });
    expect(timesOf(device)).toEqual([]);
    await hearAt(device, '10:47', { delay: 1800 });
    expect(timesOf(device)).toEqual(['11:15']);
  });

  it('alerts of the delay at my stop, not at the next one', async () => {
    const device = await following({ alighting: C });
    const late = (delay) => ({
      stopTimeUpdate: [
        { stopId: 'B', arrival: { delay: 900 } },
        { stopId: 'C', arrival: { delay } },
      ],
    });
    await hearAt(device, '10:30', late(60));
    expect(device.shown).toEqual([]);
    await hearAt(device, '10:31', late(420));
    expect(device.shown).toEqual([
      'Running 7 minutes late. Expected at C at 12:07.',
    ]);
  });

  it('alerts of each change of my platform once', async () => {
    const device = await phone();
    const platform = (platform_code) => ({
      parent: 'B',
      row: { platform_code },
    });
    device.snapshot.timetable = await importFixture({
      zone: 'UTC',
      stops: { B1: platform('1'), B2: platform('2') },
      trips: [
        { calls: 'A 10:00, B1 11:00, C 12:00' },
        { calls: 'B2 14:00, C 15:00' },
      ],
    });
    await device.follow('BE', RIDE);
    for (const stopId of ['B1', 'B2', 'B2', 'B1']) {
      await hearAt(device, '10:30', {
        stopTimeUpdate: [{ stopId, departure: { delay: 0 } }],
      });
    }
    expect(device.shown).toEqual([
      'Now platform 2 at B.',
      'Now platform 1 at B.',
    ]);
  });

  it.each([
    ['B', ['leaves from B'], ['11:45']],
    ['C', ['leaves from B', 'arrives at C'], []],
  ])(
    'alerts in place of reminding when %s is skipped',
    async (stopId, alerts, times) => {
      const device = await following(RIDE);
      const update = {
        stopTimeUpdate: [{ stopId, scheduleRelationship: 'SKIPPED' }],
      };
      await hearAt(device, '10:10', update);
      await hearAt(device, '10:11', update);
      expect(device.shown).toEqual(
        alerts.map((what) => `This train no longer ${what}.`)
      );
      expect(timesOf(device)).toEqual(times);
      expect(onHome(device)).toMatchObject({
        countdown: null,
        status: { kind: 'withdrawn' },
      });
    }
  );

  it('alerts when a late train leaves out my stop after its planned time', async () => {
    const device = await following({ boarding: B });
    await hearAt(device, '11:10', {
      delay: 1800,
      stopTimeUpdate: [{ stopId: 'B', scheduleRelationship: 'SKIPPED' }],
    });
    expect(device.shown).toEqual(['This train no longer leaves from B.']);
  });

  it('keeps a stop that an update drops, and reminds again when it is back', async () => {
    const device = await following({ boarding: B });
    device.snapshot.timetable = await feed('A 10:00, C 12:00');
    await device.app.refresh();
    expect(timesOf(device)).toEqual(['09:45']);
    expect(onHome(device).status.text).toBe('Does not stop');
    device.snapshot.timetable = await feed('A 10:00, B 11:10, C 12:00');
    await device.app.refresh();
    expect(timesOf(device)).toEqual(['09:45', '10:55']);
  });

  it('tells two calls at one station apart, also after an update moves them', async () => {
    const boarding = { ...B, time: epochOf(at('13:00')) };
    const device = await following(
      { boarding },
      'A 10:00, B 11:00, C 12:00, B 13:04, D 14:00'
    );
    expect(timesOf(device)).toEqual(['09:45', '12:49']);
  });

  it('counts down on Home to my stop, and on board to where I get off', async () => {
    const device = await following(RIDE);
    await hearAt(device, '11:05', { delay: 600 });
    expect(onHome(device)).toMatchObject({
      headline: 'Leaves B Mon 11:10',
      countdown: 'in 5 min',
      status: { text: '+10 min' },
    });
    await hearAt(device, '11:11', { delay: 600 });
    expect(onHome(device)).toMatchObject({
      headline: 'Arrives at C Mon 12:10',
      countdown: 'in 59 min',
    });
  });

  it('shows a running train’s delay on Home without a stop, and takes one later', async () => {
    const device = await following();
    await hearAt(device, '10:30', { delay: 120 });
    expect(onHome(device)).toMatchObject({
      headline: 'Between A and B',
      status: { text: '+2 min' },
    });
    const [follow] = device.app.getState().data.follows;
    await device.app.setStops(follow, namedRun(device.snapshot, NAME), {
      alighting: C,
    });
    expect(timesOf(device)).toEqual(['11:47']);
  });
});

it('follows an added train in the background, also while live data is away', async () => {
  const device = await phone();
  const offline = device.snapshot;
  const extra = (delay) => ({
    trip: { tripId: 'extra', scheduleRelationship: 'ADDED' },
    stopTimeUpdate: Object.entries({ A: '10:30', C: '11:30' }).map(
      ([stopId, time]) => ({
        stopId,
        departure: { time: epochOf(at(time)) + delay, delay },
      })
    ),
  });
  device.hear('08:00', extra(0));
  const run = findRun(device.snapshot.timetable, {
    ...NAME,
    trainId: 'added~extra',
  });
  await device.app.follow('BE', trainRunOf(device.snapshot, run), {});

  Object.assign(device, { isShown: false, snapshot: offline });
  await device.launch().refresh();
  expect(device.reminders()).toMatchObject([{ instant: epochOf(at('10:15')) }]);

  device.hear('08:00', extra(600));
  await device.launch().refresh();
  expect(device.shown).toEqual([expect.stringContaining('10 min')]);
});
