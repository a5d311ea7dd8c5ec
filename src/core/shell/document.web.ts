import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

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
