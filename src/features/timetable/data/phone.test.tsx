import type { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

import {
  readChecksummedJson,
  writeChecksummedJson,
} from '../../../../packages/feeds/src/cache/checksummed-file';
import { createAppStatus } from './app-status';
import { createFileStore } from './file-store';
import { readAsset } from './read-asset';

jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isConnected: false }),
  addNetworkStateListener: jest.fn(() => ({ remove: jest.fn() })),
}));

afterEach(() => jest.restoreAllMocks());

describe('the file store', () => {
  test('writes, lists, reads and removes, across launches', async () => {
    expect(await createFileStore().list()).toEqual([]);
    expect(await createFileStore().read('v1.US.1.index.0')).toBeNull();
    await writeChecksummedJson(
      createFileStore(),
      'v1.US.1.index.0',
      'a longer text'
    );
    await writeChecksummedJson(createFileStore(), 'v1.US.1.index.0', 'Łódź');

    const files = createFileStore();
    expect(await files.list()).toEqual(['v1.US.1.index.0']);
    expect(await readChecksummedJson(files, 'v1.US.1.index.0')).toBe('Łódź');
    expect(await files.sizeOf('v1.US.1.index.0')).toBe(24);
    await files.remove('v1.US.1.index.0');
    expect(await files.sizeOf('v1.US.1.index.0')).toBe(0);
    await files.remove('v1.US.1.index.0');
    expect(await files.list()).toEqual([]);
  });

  test('reports a write that did not all fit', async () => {
    const { write } = File.prototype;
    jest.spyOn(File.prototype, 'write').mockImplementation(function (bytes) {
      write.call(this, bytes.subarray(1));
    });
    await expect(
      createFileStore().write('a', new Uint8Array(8))
    ).rejects.toThrow('full');
  });
});

test('an asset is read from its local copy', async () => {
  const copy = new File(Paths.cache, 'europe.bin');
  copy.write(Uint8Array.of(1, 2, 3));
  const asset = {
    downloadAsync: async () => ({ localUri: copy.uri }),
  } as Asset;
  expect([...(await readAsset(asset))]).toEqual([1, 2, 3]);
});

test('the status follows the network and the app’s state', async () => {
  const appStatus = createAppStatus();
  const stop = await new Promise<() => void>((resolve) => {
    const end = appStatus.subscribe(() => resolve(end));
  });
  expect(appStatus.isOnline()).toBe(false);
  jest.mocked(addNetworkStateListener).mock.calls[0][0]({ isConnected: true });
  expect(appStatus.isOnline()).toBe(true);
  jest.mocked(addNetworkStateListener).mock.calls[0][0]({
    type: 'UNKNOWN',
    isConnected: false,
    isInternetReachable: true,
  });
  expect(appStatus.isOnline()).toBe(true);
  expect(appStatus.isMetered()).toBe(false);
  jest.mocked(addNetworkStateListener).mock.calls[0][0]({ type: 'CELLULAR' });
  expect(appStatus.isMetered()).toBe(true);
  AppState.currentState = 'background';
  expect(appStatus.isForeground()).toBe(false);
  stop();
});
