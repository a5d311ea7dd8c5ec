import { MARKET_CODES, type MarketCode } from '@train-timetable-map/timetable';

import type { Locale } from '@/core/i18n';

/** Every market by its translated name, in that language's order. */
export function namedMarkets({
  t,
  language,
}: Locale): { readonly value: MarketCode; readonly label: string }[] {
  const { compare } = new Intl.Collator(language);
  return MARKET_CODES.map((value) => ({
    value,
    label: t(`settings.markets.${value}`),
  })).sort((a, b) => compare(a.label, b.label));
}
