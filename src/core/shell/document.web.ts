import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import type { View } from 'react-native';

import { useLocale, useT } from '../i18n';

export function usePageTitle(title: string): void {
  const appName = useT()('common.appName');
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused) document.title = `${title} · ${appName}`;
  }, [title, appName, isFocused]);
}

export function useDocumentLanguage(): void {
  const { language } = useLocale();
  useEffect(() => {
    document.documentElement.lang = language;
  }, [language]);
}

/** For a library's modal that takes no label, which screen readers need. */
export function nameDialogAround(view: View | null, name: string): void {
  const element = view as unknown as HTMLElement | null;
  element?.closest('[aria-modal]')?.setAttribute('aria-label', name);
}
