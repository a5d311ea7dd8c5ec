import type { KeyValueStorage } from '@/core/storage';
import { createToasts } from '@/core/toast/toasts';

export function memoryStorage(items = new Map<string, string>()) {
  const storage: KeyValueStorage = {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
  };
  return { ...storage, items };
}

/** What a saved store needs. Reuse `storage` to play a restart. */
export function memorySaving(storage = memoryStorage()) {
  return { storage, toasts: createToasts() };
}
