import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PlainKey } from '../i18n/translator';
import type { Toasts } from '../toast/toasts';
import type { KeyValueStorage } from './key-value';
import { decode, encode, type StoredFormat } from './stored-format';

export interface Saving {
  readonly storage: KeyValueStorage;
  readonly toasts: Pick<Toasts, 'show'>;
}

export interface Saved<T> {
  readonly status: 'loading' | 'ready';
  readonly data: T;
}

export interface SavedStore<T> extends Omit<StoreApi<Saved<T>>, 'setState'> {
  /** Settles once the first read has ended, well or not. */
  readonly loaded: Promise<void>;
  /**
   * Shows the change at once, and resolves to whether it was saved. `change`
   * must be pure: it runs again if the stored data turns out to be different.
   */
  readonly update: (change: (data: T) => T) => Promise<boolean>;
}

/**
 * A store that outlives the app. Each write first reads, so that it overwrites
 * neither data it failed to load nor another browser tab's changes.
 */
export function createSavedStore<T>(
  format: StoredFormat<T>,
  { storage, toasts }: Saving
): SavedStore<T> {
  const { setState, ...store } = createStore<Saved<T>>(() => ({
    status: 'loading',
    data: format.initial,
  }));
  const unsaved: ((data: T) => T)[] = [];
  /** The stored text that the state was derived from. */
  let known: string | null = null;
  let queue: Promise<unknown> = Promise.resolve();

  async function backUpUnreadable(text: string): Promise<void> {
    for (let copy = 1; ; copy++) {
      const key = `${format.key}.unreadable.${copy}`;
      const kept = await storage.getItem(key);
      if (kept === text) return;
      if (kept === null) {
        await storage.setItem(key, text);
        toasts.show({ text: (t) => t('common.storage.keptAside') });
        return;
      }
    }
  }

  async function read(): Promise<void> {
    const text = await storage.getItem(format.key);
    if (text === null || text === known) return;
    const stored = decode(format, text);
    if (stored.isOk()) {
      const data = unsaved.reduce((old, change) => change(old), stored.value);
      setState({ data });
    } else {
      await backUpUnreadable(text);
    }
    known = text;
  }

  async function write(): Promise<void> {
    if (unsaved.length === 0) return;
    await read();
    const count = unsaved.length;
    const text = encode(format, store.getState().data);
    await storage.setItem(format.key, text);
    known = text;
    unsaved.splice(0, count);
  }

  /** Runs after all earlier work. A failure is shown, with Retry. */
  function enqueue(
    work: () => Promise<void>,
    failure: PlainKey
  ): Promise<boolean> {
    const done = queue.then(work).then(
      () => true,
      () => {
        toasts.show({
          text: (t) => t(failure),
          action: { label: 'common.retry', run: () => enqueue(work, failure) },
        });
        return false;
      }
    );
    queue = done;
    return done;
  }

  return {
    ...store,
    loaded: enqueue(read, 'common.storage.readFailed').then(() =>
      setState({ status: 'ready' })
    ),
    update(change) {
      setState({ data: change(store.getState().data) });
      unsaved.push(change);
      return enqueue(write, 'common.storage.saveFailed');
    },
  };
}
