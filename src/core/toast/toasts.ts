import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Phrase, PlainKey } from '../i18n/translator';

export interface Toast {
  readonly text: Phrase;
  /** A failure unless said otherwise. */
  readonly tone?: 'failure' | 'success';
  readonly action?: { readonly label: PlainKey; readonly run: () => void };
}

/** One toast at a time: a new one takes the place of the last. */
export interface Toasts extends StoreApi<{ readonly toast: Toast | null }> {
  readonly show: (toast: Toast) => void;
  /** Does nothing if another toast has taken this one's place. */
  readonly dismiss: (toast: Toast) => void;
}

export function createToasts(): Toasts {
  const store = createStore<{ readonly toast: Toast | null }>(() => ({
    toast: null,
  }));
  return {
    ...store,
    show: (toast) => store.setState({ toast }),
    dismiss(toast) {
      if (store.getState().toast === toast) store.setState({ toast: null });
    },
  };
}
