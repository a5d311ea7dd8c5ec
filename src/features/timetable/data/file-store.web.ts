import { createLocalLock, type FileStore } from '@train-timetable-map/feeds';
import { createStore, del, get, keys, set } from 'idb-keyval';

export function createFileStore(): FileStore {
  const store = createStore('timetables', 'files');
  return {
    // Browsers offer locks between tabs only on https and on localhost.
    withLock: navigator.locks
      ? async (name, work) => await navigator.locks.request(name, work)
      : createLocalLock(),
    list: () => keys<string>(store),
    read: async (name) => (await get<Uint8Array>(name, store)) ?? null,
    write: (name, bytes) => set(name, bytes, store),
    sizeOf: async (name) => (await get<Uint8Array>(name, store))?.length ?? 0,
    remove: (name) => del(name, store),
  };
}
