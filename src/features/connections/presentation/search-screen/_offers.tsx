import {
  type ConnectionQuery,
  findOffers,
} from '@train-timetable-map/timetable';
import { type ReactNode, useMemo } from 'react';

import { useSnapshot } from '@/features/timetable';

import { OfferCard } from './_offer-card';

export interface OffersProps {
  readonly query: ConnectionQuery;
  readonly now: number;
}

export function Offers({ query, now }: OffersProps): ReactNode {
  const snapshot = useSnapshot();
  const offers = useMemo(() => findOffers(snapshot, query), [snapshot, query]);
  return offers.map((offer) => (
    <OfferCard
      key={offer.parts.map(({ id }) => id).join()}
      query={query}
      offer={offer}
      now={now}
    />
  ));
}
