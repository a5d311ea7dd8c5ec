import { router } from 'expo-router';

/** Back, or Home where a link opened the app and nothing lies behind. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
