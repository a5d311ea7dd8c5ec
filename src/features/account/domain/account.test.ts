import { mkdtempSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import Database from 'libsql';

import { openDeviceStore } from '../../../../packages/cli/src/registry/device-store';
import { createRegistryServer } from '../../../../packages/cli/src/registry/registry-server';
import { memorySaving, memoryStorage } from '../../../../test/memory-storage';
import { createHttpRegistry } from '../data/http-registry';
import { createLocalAuth } from '../data/local-auth';
import { createAccount } from './account';

const TOKEN = `a/b:c?d#e%ü ${'x'.repeat(200)}`;
let folder, file, server, url, accounts;

async function startRegistry(port = 0) {
  server = createRegistryServer(openDeviceStore(file));
  url = await server.listen({ host: '127.0.0.1', port });
}
function stored() {
  const db = new Database(file);
  const rows = db.prepare('SELECT account_id, token FROM devices').raw().all();
  db.close();
  return rows;
}
function launch(storage = memoryStorage(), more = {}) {
  const account = createAccount({
    ...memorySaving(storage),
    auth: createLocalAuth(),
    registry: createHttpRegistry(url),
    getPushToken: async () => TOKEN,
    ...more,
  });
  accounts.push(account);
  return account;
}

beforeEach(async () => {
  folder = mkdtempSync(join(tmpdir(), 'registry-'));
  file = join(folder, 'devices.db');
  accounts = [];
  await startRegistry();
});
afterEach(async () => {
  for (const account of accounts) {
    await account.flush();
    account.stop();
  }
  await server.close();
  rmSync(folder, { recursive: true });
});

describe('the app against the registry', () => {
  it('check 9: registers at sign-in and unregisters at sign-out', async () => {
    const account = launch();
    await account.signIn();
    await account.flush();
    expect(stored()).toEqual([['local-account', TOKEN]]);
    await account.signOut();
    await account.flush();
    expect(stored()).toEqual([]);
  });

  it('signs out offline, and tells the registry after both restart', async () => {
    const storage = memoryStorage();
    const account = launch(storage);
    await account.signIn();
    await account.flush();
    await server.close();
    await account.signOut();
    await account.flush();
    expect(account.getState().data.accountId).toBeNull();

    await startRegistry(Number(new URL(url).port));
    expect(stored()).toHaveLength(1);
    await launch(storage).flush();
    expect(stored()).toEqual([]);
  });

  it('keeps the order of calls that had to wait', async () => {
    const sent = [];
    let isUp = false;
    const send = async ({ kind }) => isUp && sent.push(kind) > 0;
    const account = launch(undefined, { registry: { send } });
    await account.signIn();
    await account.signOut();
    await account.signIn();
    isUp = true;
    await account.flush();
    expect(sent).toEqual(['register', 'unregister', 'register']);
  });

  it('neither gets a token nor queues anything without a registry', async () => {
    const getPushToken = jest.fn();
    const account = launch(undefined, { registry: null, getPushToken });
    await account.signIn();
    expect(account.getState().data.accountId).toBe('local-account');
    await account.signOut();
    expect(account.getState().data.queue).toEqual([]);
    expect(getPushToken).not.toHaveBeenCalled();
  });
});

describe('the registry', () => {
  const post = (payload) =>
    server.inject({
      method: 'POST',
      url: '/devices',
      headers: { 'content-type': 'application/json' },
      payload,
    });

  it('answers repeated calls alike, and moves a token to its new account', async () => {
    for (const accountId of ['a', 'a', 'b']) {
      expect((await post({ accountId, token: 't' })).statusCode).toBe(204);
    }
    expect(stored()).toEqual([['b', 't']]);
    for (const attempt of [1, 2]) {
      const reply = await server.inject({
        method: 'DELETE',
        url: '/devices/t',
      });
      expect([attempt, reply.statusCode]).toEqual([attempt, 204]);
    }
  });

  it.each([
    ['{', 400],
    ['[]', 400],
    [{ accountId: 'a' }, 400],
    [{ accountId: 'a', token: 7 }, 400],
    [{ accountId: '', token: 't' }, 400],
    [{ accountId: 'a', token: 'x'.repeat(20_000) }, 413],
  ])('refuses bad body %#', async (payload, status) => {
    expect((await post(payload)).statusCode).toBe(status);
    expect(stored()).toEqual([]);
  });

  it('shows no token to anyone', async () => {
    await post({ accountId: 'a', token: 'secret' });
    for (const path of ['/devices', '/devices/secret']) {
      const reply = await server.inject(path);
      expect(reply.statusCode).toBe(404);
      expect(reply.body).not.toContain('secret');
    }
    expect(statSync(file).mode & 0o077).toBe(0);
  });

  it('leaves a newer release’s file alone', () => {
    const db = new Database(file);
    db.exec('PRAGMA user_version = 2');
    db.close();
    expect(() => openDeviceStore(file)).toThrow('newer release');
  });
});
