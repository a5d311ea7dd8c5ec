import {
  coverageAt,
  DAY,
  incompleteEdgeOfSearch,
  SEARCH_DAYS,
  shortName,
  unservedEndOf,
} from '@train-timetable-map/timetable';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { EmptyState } from '@/core/components';
import { useLocale } from '@/core/i18n';
import { useSnapshot } from '@/features/timetable';
import { IncompleteNotice } from '@/features/train-ui';

import { Offers, type OffersProps } from './_offers';

export function NoOptions({ query, now }: OffersProps): ReactNode {
  const { t, format } = useLocale();
  const snapshot = useSnapshot();
  const { timetable } = snapshot;
  const { at, arriveBy } = query;
  const hasEnded = coverageAt(timetable, Math.min(at, now)) === 'ended';
  const tried = t(`connections.none.${arriveBy ? 'before' : 'after'}`, {
    days: SEARCH_DAYS,
  });
  const end = unservedEndOf(snapshot, query);
  const reason =
    end && t(`connections.unserved.${end}`, { station: shortName(query[end]) });
  return coverageAt(timetable, at) === 'current' ? (
    <View>
      <IncompleteNotice edge={incompleteEdgeOfSearch(timetable, query, [])} />
      <EmptyState
        icon="route"
        title={t('connections.none.title')}
        message={reason ? `${tried} ${reason}` : tried}
      />
      <Offers query={query} now={now} />
    </View>
  ) : (
    <EmptyState
      icon="calendar"
      title={t(hasEnded ? 'board.ended.title' : 'connections.none.outside')}
      message={t('connections.none.span', {
        first: format.dateWithYear(timetable.firstFullDay * DAY),
        last: format.dateWithYear(timetable.lastDay * DAY),
      })}
    />
  );
}
