import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { LocaleProvider, useDeviceLocale } from '@/core/i18n';
import { createService } from '@/core/service';

import type { PreferencesStore, Prefs } from '../domain';

const [StoreProvider, usePreferencesStore] =
  createService<PreferencesStore>('preferences');

interface Props {
  readonly value: PreferencesStore;
  readonly children: ReactNode;
}

/** Provides the language too, and draws nothing until both are known. */
export function PreferencesProvider({ value, children }: Props): ReactNode {
  const isReady = useStore(value, (state) => state.status === 'ready');
  const language = useStore(value, (state) => state.data.language);
  const locale = useDeviceLocale(language);
  return (
    <StoreProvider value={value}>
      <LocaleProvider value={locale}>{isReady && children}</LocaleProvider>
    </StoreProvider>
  );
}

export function usePreferences(): Prefs {
  return useStore(usePreferencesStore(), (state) => state.data);
}

export function useSetPreferences(): (change: Partial<Prefs>) => void {
  const store = usePreferencesStore();
  return (change) => void store.update((prefs) => ({ ...prefs, ...change }));
}
