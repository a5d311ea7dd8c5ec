import type { Locale } from '@/core/i18n/locale';

/** "0.4" or "14". */
export function formatKilometres({ format }: Locale, metres: number): string {
  return format.number(metres / 1000, metres < 950 ? 1 : 0);
}

/** "2 km away". */
export function formatDistance(locale: Locale, metres: number): string {
  const distance = formatKilometres(locale, metres);
  return locale.t('map.nearby.away', { distance });
}
