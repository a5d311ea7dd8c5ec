import {
  type Connection,
  type ConnectionQuery,
  endsOfConnection,
  metresBetween,
  type Offer,
  type Station,
} from '@train-timetable-map/timetable';

import type { Locale } from '@/core/i18n/locale';
import { shortName } from '@/features/train-ui/domain';

interface OfferTexts {
  readonly title: string;
  /** What happens between two parts. */
  readonly between?: string;
}

function kilometres({ format }: Locale, a: Station, b: Station): string {
  const km = metresBetween(a, b) / 1000;
  return format.number(km, km < 1 ? 1 : 0);
}

/** "Burlington to New York". */
export function formatEnds({ t }: Locale, connection: Connection): string {
  const { from, to } = endsOfConnection(connection);
  return t('train.journey', { from: shortName(from), to: shortName(to) });
}

export function formatOffer(
  locale: Locale,
  query: ConnectionQuery,
  { parts: [first, second] }: Offer
): OfferTexts {
  const { t, format } = locale;
  const ends = endsOfConnection(first);
  if (!second) {
    const moved = (['from', 'to'] as const)
      .filter((side) => ends[side] !== query[side])
      .map((side) =>
        t(`connections.offers.${side}`, {
          station: shortName(ends[side]),
          distance: kilometres(locale, ends[side], query[side]),
        })
      );
    return { title: moved.join(' · ') };
  }
  const next = endsOfConnection(second).from;
  const wait = {
    duration: format.duration(second.dep - first.arr),
    station: shortName(next),
  };
  return {
    title: t('connections.offers.parts', {
      first: formatEnds(locale, first),
      second: formatEnds(locale, second),
    }),
    between:
      next === ends.to
        ? t('connections.changeAt', wait)
        : t('connections.offers.ownWay', {
            ...wait,
            distance: kilometres(locale, ends.to, next),
          }),
  };
}
