import { getCalendars, getLocales } from 'expo-localization';

import type { Language } from '@/locales';

import { createLocale, type Locale, matchLanguage } from './locale';

function deviceUsesHour12(): boolean {
  const { uses24hourClock } = getCalendars()[0];
  if (uses24hourClock !== null) return !uses24hourClock;
  // Browsers tell only when asked for a format with hours in it.
  const format = new Intl.DateTimeFormat(undefined, { hour: 'numeric' });
  return format.resolvedOptions().hour12 === true;
}

/** The chosen language, or with null the device's, on the device's clock. */
export function deviceLocale(chosen: Language | null): Locale {
  const language =
    chosen ?? matchLanguage(getLocales().map((each) => each.languageCode));
  return createLocale(language, deviceUsesHour12());
}
