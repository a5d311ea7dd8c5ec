// The files in stored-<release>/ were written by that release, from a feed of our
// own with two trains numbered 7. They stand for users' data: never edit them.
import {
  copyFileSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { findRun, trainRunOf } from '@train-timetable-map/timetable';
import Database from 'libsql';

import { createLocale } from '@/core/i18n/locale';
import { createAccount } from '@/features/account/domain/account';
import { createSavedRoutes } from '@/features/connections/domain/saved-routes-store';
import { createFollows } from '@/features/follow/domain/follows';
import { createPreferences } from '@/features/preferences/domain';

import { version } from '../package.json';
import { openDeviceStore } from '../packages/cli/src/registry/device-store';
import { importFixture } from './feed-builder';
import { memorySaving, memoryStorage } from './memory-storage';
import {
  epoch,
  launchRepository,
  memoryFiles,
  NOW,
  quietJob,
} from './repository-fixture';

describe.each(['1.0.0', '1.1.0'])('what release %s stored', (release) => {
  const pathOf = (...path) => join(__dirname, `stored-${release}`, ...path);
  const bytesOf = (...path) => new Uint8Array(readFileSync(pathOf(...path)));

  const ITEMS = JSON.parse(readFileSync(pathOf('storage.json'), 'utf8'));
  const stored = (key) => JSON.parse(ITEMS[key]).data;
  const saving = () =>
    memorySaving(memoryStorage(new Map(Object.entries(ITEMS))));

  const diskOf = () =>
    new Map(
      readdirSync(pathOf('timetables')).map((name) => [
        name,
        bytesOf('timetables', name),
      ])
    );

  const launchOffline = (disk) =>
    launchRepository({
      files: memoryFiles(disk),
      feedBase: 'unused',
      get: () => Promise.reject(new Error('offline')),
      revision: version,
    });

  const firstRun = (timetable, live = null) =>
    trainRunOf(
      { timetable, live },
      findRun(timetable, stored('follows').follows[0])
    );

  function expectWhole(timetable) {
    expect(firstRun(timetable).stops).toMatchObject([
      { station: { name: 'Älvby' }, dep: epoch('2026-06-10T13:00Z') },
      { station: { name: 'Björke' }, platform: '2' },
      {
        station: { name: 'Sjöudden' },
        arr: epoch('2026-06-10T13:30Z'),
        shapeDist: expect.closeTo(20_000, -2),
      },
    ]);
    for (const route of stored('savedRoutes')) {
      expect(timetable.findStation(route.fromStationId).name).toBe(
        route.fromName
      );
    }
  }

  test('preferences and saved routes open whole', async () => {
    const preferences = createPreferences(saving());
    const routes = createSavedRoutes(saving());
    await Promise.all([preferences.loaded, routes.loaded]);
    expect(preferences.getState().data).toMatchObject(stored('preferences'));
    expect(routes.getState().data).toMatchObject(stored('savedRoutes'));
  });

  test('the account stays signed in, and its queued calls go out in order', async () => {
    const sent = [];
    const account = createAccount({
      ...saving(),
      registry: { send: async (call) => sent.push(call) > 0 },
    });
    await account.flush();
    expect(sent).toEqual(stored('account').queue);
    expect(account.getState().data).toMatchObject({
      accountId: 'local',
      pushToken: 'token-2',
      queue: [],
    });
  });

  test('the cache opens offline with its delays, and is packed again once', async () => {
    const disk = diskOf();
    const repository = launchOffline(disk);
    expect((await repository.forMarket('BE').open()).needsRebuild).toBe(true);
    expectWhole(await repository.readCached('BE'));
    await repository.forMarket('BE').rebuild(quietJob());

    const next = launchOffline(disk);
    const { readable, needsRebuild } = await next.forMarket('BE').open();
    const [{ entry, timetable }] = readable;
    expect([needsRebuild, entry.downloadedAt]).toEqual([false, NOW]);
    expectWhole(timetable);
    const live = await next.readLive('BE', timetable);
    expect(firstRun(timetable, live).stops[0].depDelaySec).toBe(420);
  });

  test('follows keep their runs and reminders, and repeat no alert', async () => {
    const repository = launchOffline(diskOf());
    const [{ timetable }] = (
      await repository.forMarket('BE').rebuild(quietJob())
    )._unsafeUnwrap().readable;
    const snapshot = {
      timetable,
      live: await repository.readLive('BE', timetable),
    };
    const posted = new Map();
    const follows = createFollows({
      ...saving(),
      clock: () => NOW,
      ready: Promise.resolve(),
      recipient: () => ({ accountId: 'local', notificationsOn: true }),
      locale: () => createLocale('en', false),
      shownSnapshot: () => snapshot,
      notifier: {
        permission: async () => 'granted',
        hasExactAlarms: () => true,
        scheduledIds: async () => [...posted.keys()],
        post: async ({ id }, instant) => posted.set(id, instant),
        cancel: async (id) => posted.delete(id),
        setBackgroundChecks: async () => undefined,
      },
    });
    await follows.refresh();
    expect(follows.getState().data).toMatchObject(stored('follows'));
    expect(Object.fromEntries(posted)).toEqual({
      'reminder:BE/7~A/2026-06-10': epoch('2026-06-10T12:45Z'),
      'reminder:BE/7~C/2026-06-10': epoch('2026-06-10T15:45Z'),
    });
  });

  test('a mirrored zip is still read', async () => {
    expectWhole(await importFixture(bytesOf('mirror.zip'), { market: 'BE' }));
  });

  test('the registry keeps its devices, and takes changes', () => {
    const folder = mkdtempSync(join(tmpdir(), 'registry-'));
    const path = join(folder, 'devices.db');
    copyFileSync(pathOf('devices.db'), path);
    const store = openDeviceStore(path);
    store.unregister('token-1');
    store.register('local', 'token-2');
    store.close();

    const db = new Database(path);
    const query = 'SELECT token, account_id FROM devices ORDER BY token';
    expect(db.prepare(query).raw().all()).toEqual([
      ['token-2', 'local'],
      ['token-9', 'other'],
    ]);
    db.close();
    rmSync(folder, { recursive: true });
  });
});
