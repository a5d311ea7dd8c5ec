import { createHttpGet } from '@train-timetable-map/feeds';
import { DAY, MARKETS } from '@train-timetable-map/timetable';

import { alertOn, buildLive } from '../../../../test/live-builder';
import {
  file,
  hangUp,
  setUpPublisher,
  silence,
  status,
} from '../../../../test/publisher';
import {
  epoch,
  feedNamed,
  lateBy,
  launchRepository,
  marketAt,
  memoryFiles,
  nameOf,
  NOW,
  padded,
  SAMPLE,
} from '../../../../test/repository-fixture';
import { createTimetableStore } from './timetable-store';

const publisher = setUpPublisher();
const OLD = file(feedNamed('Old'));
const NEW = file(feedNamed('New'));
const HUGE = (_, reply) =>
  reply.writeHead(200, { 'Content-Length': 60e6 }).write('PK');

let disk;
let now;
let stores;
let probes;
beforeEach(() => {
  disk = new Map();
  now = NOW;
  stores = [];
  probes = [];
});
afterEach(async () => {
  // No state tells of a probe under way, and the next test must not count it.
  await Promise.allSettled(probes);
  stores.forEach((store) => store.stop());
});

function get(request, read) {
  const reply = createHttpGet()(request, read);
  if (request.headers?.Range === 'bytes=0-0') probes.push(reply);
  return reply;
}

function launch(code = 'FI', { metered = false, ...deps } = {}) {
  stores.at(-1)?.stop();
  const clock = () => now;
  const device = { front: true, online: true, metered };
  const toasts = { show: jest.fn() };
  let notify;
  const appStatus = {
    isForeground: () => device.front,
    isOnline: () => device.online,
    isMetered: () => device.metered,
    subscribe: (listener) => ((notify = listener), () => undefined),
  };
  const repository = launchRepository({
    files: memoryFiles(disk),
    feedBase: publisher.url,
    clock,
    get,
    ...deps,
  });
  const store = createTimetableStore({ repository, appStatus, clock, toasts });
  const states = [];
  store.subscribe((state) => states.push(state));
  stores.push(store);
  store.select(code);

  const until = (holds) =>
    new Promise((resolve) => {
      const look = () => holds(store.getState()) && resolve(store.getState());
      store.subscribe(look);
      look();
    });
  const isAtRest = (state) =>
    state.status !== 'loading' &&
    state.refresh?.status !== 'loading' &&
    !state.awaitsLive;
  return {
    ...store,
    states,
    toasts,
    until,
    settled: () => until(isAtRest),
    /** Moves the clock, and has the store look at it as its alarm would. */
    async pass(seconds, change = {}) {
      now += seconds;
      Object.assign(device, change);
      notify();
      await this.settled();
      return store.getState();
    },
  };
}

const shown = (state) => nameOf(state.snapshot?.timetable);
const calls = (path = '/FI.zip') => publisher.count(path);

async function synced(code = 'FI') {
  publisher.routes[`/${code}.zip`] = OLD;
  const app = launch(code);
  await app.settled();
  publisher.requests = [];
  return app;
}

test('a first launch goes through the stages to a timetable', async () => {
  const { states, getState } = await synced();
  expect([
    ...new Set(states.map((state) => state.stage ?? state.status)),
  ]).toEqual([
    'opening',
    'downloading',
    'reading',
    'track',
    'packing',
    'ready',
  ]);
  expect(getState()).toMatchObject({ downloadedAt: NOW, refresh: null });
});

test('later launches show the cache at once, and refresh at most daily', async () => {
  await synced();
  publisher.routes['/FI.zip'] = NEW;
  now += DAY - 1;
  expect(shown(await launch().settled())).toBe('Old');
  now += 1;
  const app = launch();
  await app.until((state) => shown(state) === 'New');
  expect(app.states.map(shown)).toContain('Old');
});

test.each([
  ['the server', hangUp],
  ['a gateway’s publisher', status(504)],
])(
  'a restart on the same day is offline while %s cannot be reached',
  async (_, handler) => {
    await synced();
    publisher.routes['/FI.zip'] = handler;
    const app = launch();
    expect(shown(await app.until((state) => state.isOffline))).toBe('Old');

    publisher.routes['/FI.zip'] = NEW;
    await app.pass(30);
    expect(shown(await app.until((state) => !state.isOffline))).toBe('Old');
    const probe = { range: 'bytes=0-0', 'if-none-match': expect.any(String) };
    expect(
      publisher.requests
        .filter(({ url }) => url === '/FI.zip')
        .map(({ headers }) => headers)
    ).toMatchObject([probe, probe]);
  }
);

test('a refresh that finds nothing new keeps the very snapshot', async () => {
  const app = await synced('CA');
  const { snapshot } = app.getState();
  expect((await app.pass(DAY)).snapshot).toBe(snapshot);
  expect(calls('/CA.zip')).toBe(1);
});

test('a failed refresh keeps the cache, offers Retry, and backs off', async () => {
  const app = await synced();
  publisher.routes['/FI.zip'] = status(503);
  expect(await app.pass(DAY)).toMatchObject({
    refresh: { failure: { code: 'refused' } },
    isOffline: false,
  });
  for (const [earlier, seconds] of [30, 60, 120, 120].entries()) {
    await app.pass(seconds - 1);
    expect(calls()).toBe(earlier + 1);
    await app.pass(1);
    expect(calls()).toBe(earlier + 2);
  }
  expect(shown(app.getState())).toBe('Old');
  expect(app.toasts.show).toHaveBeenCalledTimes(1);

  publisher.routes['/FI.zip'] = NEW;
  app.toasts.show.mock.calls[0][0].action.run();
  expect(shown(await app.settled())).toBe('New');
});

test('its own alarm starts the next try', async () => {
  publisher.routes['/FI.zip'] = hangUp;
  const app = launch();
  await app.settled();
  publisher.routes['/FI.zip'] = NEW;
  await app.pass(29.99);
  now += 0.01;
  expect(shown(await app.until(shown))).toBe('New');
});

test('without a connection it is offline, until that returns', async () => {
  const app = await synced();
  expect(await app.pass(1, { online: false })).toMatchObject({
    isOffline: true,
  });
  publisher.routes['/FI.zip'] = hangUp;
  await app.pass(DAY);
  publisher.routes['/FI.zip'] = NEW;
  const state = await app.pass(1, { online: true });
  expect([shown(state), state.isOffline]).toEqual(['New', false]);
});

test('a clock that is set back does not put off the refresh', async () => {
  const app = await synced();
  await app.pass(-30 * DAY);
  expect(calls()).toBe(1);
});

test('a later timetable takes over on its day, offline too', async () => {
  const app = await synced();
  publisher.routes['/FI.zip'] = file(feedNamed('Later', '2026-06-13'));
  expect(shown(await app.pass(DAY))).toBe('Old');
  publisher.routes['/FI.zip'] = hangUp;
  now = epoch('2026-06-12T23:59:59Z');
  expect(shown(await app.pass(0))).toBe('Old');
  expect(shown(await app.pass(1))).toBe('Later');
});

test('the next launch replaces the sample with a real feed', async () => {
  publisher.routes['/FI.zip'] = file(SAMPLE);
  expect(shown(await launch().settled())).toBe('Sample');
  publisher.routes['/FI.zip'] = NEW;
  expect(shown(await launch().settled())).toBe('New');
});

test('a switch clears the trains, and ignores the old market’s late answer', async () => {
  const app = await synced();
  publisher.routes['/PT.zip'] = NEW;
  const asked = new Promise((resolve) => {
    publisher.routes['/CA.zip'] = (...pair) => resolve(() => OLD(...pair));
  });
  app.select('CA');
  expect(app.getState()).toMatchObject({
    status: 'loading',
    market: { code: 'CA' },
  });
  const answer = await asked;
  app.select('PT');
  const since = app.states.length;
  answer();
  expect(shown(await app.settled())).toBe('New');
  expect(
    app.states.slice(since).every(({ market }) => market.code === 'PT')
  ).toBe(true);
  app.select('FI');
  expect(shown(await app.settled())).toBe('Old');
});

test('a visit shows its market until the last visit ends', async () => {
  const app = await synced();
  const market = () => app.getState().market.code;
  const leaveFirst = app.visit('PT');
  const leaveSecond = app.visit('CA');
  leaveFirst();
  app.select('FI');
  expect(market()).toBe('CA');
  leaveSecond();
  expect([market(), shown(await app.settled())]).toEqual(['FI', 'Old']);
});

describe('a download over 50 MB', () => {
  test('waits for a yes, and can then be cancelled for good', async () => {
    publisher.routes['/FI.zip'] = HUGE;
    const app = launch();
    expect(await app.settled()).toMatchObject({
      status: 'asking',
      bytes: 60e6,
    });
    const closed = new Promise((resolve) => {
      publisher.routes['/FI.zip'] = (_, reply) => {
        reply.on('close', resolve);
        app.cancel();
      };
    });
    app.accept();
    await closed;
    expect(await app.pass(DAY)).toMatchObject({
      failure: { code: 'cancelled' },
    });
    expect(calls()).toBe(2);
    publisher.routes['/FI.zip'] = NEW;
    app.retry();
    expect(shown(await app.settled())).toBe('New');
  });

  test('is offered beside the cache, and holds up no switch', async () => {
    const app = await synced();
    publisher.routes['/FI.zip'] = HUGE;
    expect(await app.pass(DAY)).toMatchObject({
      status: 'ready',
      refresh: { status: 'asking' },
    });
    publisher.routes = { '/CA.zip': silence, '/FI.zip': NEW };
    app.select('CA');
    app.select('FI');
    await app.until((state) => shown(state) === 'New');
  });

  test('on mobile data is asked about from 10 MB, unless it is the first', async () => {
    publisher.routes['/FI.zip'] = file(padded(feedNamed('Old'), 10e6));
    const app = launch('FI', { metered: true });
    expect(shown(await app.settled())).toBe('Old');
    publisher.routes['/FI.zip'] = file(padded(feedNamed('New'), 10e6));
    expect(await app.pass(DAY)).toMatchObject({
      refresh: { status: 'asking' },
    });
    expect(await app.pass(1)).toMatchObject({ refresh: { status: 'asking' } });
    expect(shown(await app.pass(1, { metered: false }))).toBe('New');
  });

  test('that broke off goes on by itself, but not on mobile data', async () => {
    const whole = file(Buffer.alloc(70e6, 'PK'));
    publisher.routes['/FI.zip'] = (request, reply) =>
      ([3, 6].includes(calls()) ? status(503) : whole)(request, reply);
    const app = launch();
    await app.settled();
    app.accept();
    await app.settled();
    expect(await app.pass(30)).toMatchObject({ status: 'failed' });
    expect(await app.pass(60, { metered: true })).toMatchObject({
      status: 'asking',
      bytes: 70e6 - 6 * 2 ** 20,
    });
  });
});

test('a market that is removed while on show stays away until it is asked for', async () => {
  const app = await synced();
  await app.remove('FI');
  const before = calls();
  await app.pass(1, { online: false });
  expect(await app.pass(2 * DAY, { online: true })).toMatchObject({
    status: 'removed',
  });
  expect([calls(), await app.repository.storedBytes()]).toEqual([before, {}]);
  publisher.routes['/FI.zip'] = OLD;
  app.retry();
  expect(shown(await app.settled())).toBe('Old');
});

describe('live data', () => {
  const { intervalSec } = MARKETS.FI.realtime;
  const delay = (state) => state.snapshot.live?.mostDelay;

  test('is polled in the foreground only, however often that flips', async () => {
    publisher.routes['/FI.pb'] = file(lateBy(300, NOW));
    const app = await synced();
    expect(delay(app.getState())).toBe(300);
    for (const front of [false, true, false]) await app.pass(1, { front });
    await app.pass(5 * intervalSec);
    publisher.routes['/FI.pb'] = file(lateBy(420, now));
    await app.pass(0, { front: true });
    await app.until((state) => delay(state) === 420);
    expect(calls('/FI.pb')).toBe(1);
  });

  test.each([0, 60, 600])(
    'in Belgium, %i s old on arrival, lasts five minutes past the next poll',
    async (age) => {
      publisher.routes['/BE.pb'] = file(lateBy(300, NOW - age));
      await synced('BE');
      publisher.routes['/BE.pb'] = status(500);
      now += MARKETS.BE.realtime.intervalSec - 1;
      const app = launch('BE');
      expect(delay(await app.settled())).toBe(300);
      expect(delay(await app.pass(301))).toBe(300);
      expect((await app.pass(1)).snapshot.live).toBeNull();
    }
  );

  describe('with service alerts', () => {
    const WORKS = file(
      buildLive('2026-06-10T12:00Z', [], [alertOn([{ stopId: 'A' }], 'Works')])
    );
    const markets = {
      ...MARKETS,
      FI: { ...MARKETS.FI, alerts: MARKETS.FR.alerts },
    };

    test('asks for them rarely, and keeps them for an hour', async () => {
      publisher.routes = { '/FI.zip': OLD, '/FI.alerts.pb': WORKS };
      const app = launch('FI', { markets });
      await app.until((state) => state.snapshot?.alerts);
      await app.pass(600);
      expect(publisher.count('/FI.alerts.pb')).toBe(1);
      publisher.routes['/FI.alerts.pb'] = status(500);
      expect((await app.pass(3000)).snapshot.alerts).toHaveLength(1);
      expect((await app.pass(1)).snapshot.alerts).toBeUndefined();
    });

    test.each([
      ['fail', status(500)],
      ['never come', silence],
    ])('shows delays though they %s', async (_, answer) => {
      publisher.routes = {
        '/FI.zip': OLD,
        '/FI.pb': file(lateBy(300, NOW)),
        '/FI.alerts.pb': answer,
      };
      expect(delay(await launch('FI', { markets }).settled())).toBe(300);
    });
  });

  test('ages from its arrival if it is dated in the future', async () => {
    publisher.routes['/FI.pb'] = file(lateBy(300, NOW + 3600));
    const app = await synced();
    expect(app.getState().snapshot.live.timestamp).toBe(NOW);
  });

  test('outlasts a failed poll, but not 15 minutes', async () => {
    publisher.routes['/FI.pb'] = file(lateBy(300, NOW));
    const app = await synced();
    publisher.routes['/FI.pb'] = status(500);
    expect(delay(await app.pass(900))).toBe(300);
    expect((await app.pass(1)).snapshot.live).toBeNull();
  });
});

test('a market with a missing feed shows the others, and soon asks again', async () => {
  publisher.routes = { '/cp': hangUp, '/fertagus': OLD };
  const markets = { ...MARKETS, PT: marketAt(publisher.url) };
  const app = launch('PT', { feedBase: null, markets });
  const missing = (state) => state.snapshot.timetable.report.missingFeeds;
  const state = await app.settled();
  expect([missing(state), state.isOffline]).toEqual([['cp'], false]);
  publisher.routes['/cp'] = NEW;
  expect(missing(await app.pass(120))).toBeUndefined();
});
