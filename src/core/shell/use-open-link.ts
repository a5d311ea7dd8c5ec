import { openBrowserAsync } from 'expo-web-browser';

import { useToasts } from '../toast';

/** Opens a web page over the app. */
export function useOpenLink(): (url: string) => void {
  const toasts = useToasts();
  return (url) => {
    openBrowserAsync(url).catch(() =>
      toasts.show({ text: (t) => t('common.linkFailed') })
    );
  };
}
