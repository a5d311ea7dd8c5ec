import {
  type Connection,
  type ConnectionQuery,
  endsOfConnection,
  endsOfOffer,
  metresBetween,
  type Offer,
  shortName,
} from '@train-timetable-map/timetable';

import type { Locale } from '@/core/i18n/locale';
import { formatJourney, formatKilometres } from '@/features/train-ui/domain';

/** "Burlington to New York". */
export function formatEnds({ t }: Locale, connection: Connection): string {
  return formatJourney(t, endsOfConnection(connection));
}

/** Its nearby stations, and its parts if it has several. */
export function formatOffer(
  locale: Locale,
  query: ConnectionQuery,
  offer: Offer
): string {
  const { t } = locale;
  const ends = endsOfOffer(offer);
  const texts = (['from', 'to'] as const)
    .filter((side) => ends[side] !== query[side])
    .map((side) =>
      t(`connections.offers.${side}`, {
        station: shortName(ends[side]),
        distance: formatKilometres(
          locale,
          metresBetween(ends[side], query[side])
        ),
      })
    );
  if (offer.parts.length > 1) {
    texts.push(
      offer.parts
        .map((part) => formatEnds(locale, part))
        .reduce((first, second) =>
          t('connections.offers.parts', { first, second })
        )
    );
  }
  return texts.join(' · ');
}

/** What happens between two parts. */
export function formatBetween(
  locale: Locale,
  first: Connection,
  second: Connection
): string {
  const { t, format } = locale;
  const { to } = endsOfConnection(first);
  const { from } = endsOfConnection(second);
  const wait = {
    duration: format.duration(second.dep - first.arr),
    station: shortName(from),
  };
  return from === to
    ? t('connections.changeAt', wait)
    : t('connections.offers.ownWay', {
        ...wait,
        distance: formatKilometres(locale, metresBetween(to, from)),
      });
}
