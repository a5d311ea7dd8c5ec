import {
  type Calendar,
  getCalendars,
  getLocales,
  useCalendars,
  useLocales,
} from 'expo-localization';
import { useMemo } from 'react';
import { Platform } from 'react-native';

import type { Language } from '@/locales';

import { createLocale, type Locale, matchLanguage } from './locale';

function usesHour12(uses24hourClock: Calendar['uses24hourClock']): boolean {
  if (uses24hourClock !== null) return !uses24hourClock;
  // Browsers tell only when asked for a format with hours in it.
  const format = new Intl.DateTimeFormat(undefined, { hour: 'numeric' });
  return format.resolvedOptions().hour12 === true;
}

/** The chosen language, or with null the device's, on the device's clock. */
export function deviceLocale(chosen: Language | null): Locale {
  return createLocale(
    chosen ?? matchLanguage(getLocales()),
    usesHour12(getCalendars()[0].uses24hourClock)
  );
}

/** As `deviceLocale`, and follows changes to the device's settings. */
export function useDeviceLocale(chosen: Language | null): Locale {
  const preferred = useLocales();
  const { uses24hourClock } = useCalendars()[0];
  const language = chosen ?? matchLanguage(preferred);
  return useMemo(
    () => createLocale(language, usesHour12(uses24hourClock)),
    [language, uses24hourClock]
  );
}

/** The day that starts the device's week; 0 for Sunday. */
export function firstWeekday(): number {
  const { firstWeekday: day } = getCalendars()[0];
  if (day !== null && Platform.OS !== 'web') return day - 1;
  // Browsers count the days differently, or do not tell: go by the region.
  return ['US', 'CA'].includes(getLocales()[0].regionCode ?? '') ? 0 : 1;
}
