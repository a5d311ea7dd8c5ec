import type { MarketCode } from '@train-timetable-map/timetable';

import type { Locale } from '@/core/i18n/locale';

const UNIT_METRES = { km: 1000, mi: 1609.344 } as const;
const IN_MILES: readonly MarketCode[] = ['US', 'GB'];

/** From here on, tenths say nothing. */
const FAR = 9.95;

/** "2.4 km away", in the unit of the market's road signs. */
export function formatDistance(
  { t, format }: Locale,
  market: MarketCode,
  metres: number
): string {
  const unit = IN_MILES.includes(market) ? 'mi' : 'km';
  const count = metres / UNIT_METRES[unit];
  const distance = format.number(count, count < FAR ? 1 : 0);
  return t('map.nearby.away', { distance, unit });
}
