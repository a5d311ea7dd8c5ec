import {
  MINUTE,
  searchBy,
  type SearchKind,
  type Snapshot,
  type Station,
} from '@train-timetable-map/timetable';
import { type ReactNode, useMemo, useState } from 'react';

import { Divider, EmptyState, List, LoadingBar } from '@/core/components';
import { useT } from '@/core/i18n';
import { useNow } from '@/core/time';
import { TimetableNotices, useMarket } from '@/features/timetable';

import { StationHitRow } from '../station-hit-row';
import type { PreparedSearch } from '../use-prepared-search';
import { TrainRow } from './_train-row';

const PAGE = 40;

interface Props extends PreparedSearch {
  readonly snapshot: Snapshot;
  readonly by: SearchKind;
  readonly text: string;
  readonly onPick: (station: Station) => void;
  readonly onChangeKind: (by: SearchKind) => void;
}

function NoMatches({
  snapshot,
  by,
  text,
  towns,
  readyKinds,
  onChangeKind,
}: Props): ReactNode {
  const t = useT();
  const { code } = useMarket();
  const { timetable } = snapshot;
  const other = useMemo(
    () =>
      readyKinds.find(
        (kind) =>
          kind !== by &&
          searchBy(timetable, kind, { text, towns, limit: 1 }).length > 0
      ),
    [timetable, by, text, towns, readyKinds]
  );
  return (
    <EmptyState
      icon="search"
      title={t('search.noMatches', { market: t(`settings.markets.${code}`) })}
      message={other ? undefined : t('search.noMatchesHint')}
      action={
        other && {
          label: t(`search.tryBy.${other}`),
          onPress: () => onChangeKind(other),
        }
      }
    />
  );
}

export function Hits(props: Props): ReactNode {
  const { snapshot, by, text, towns, readyKinds, onPick } = props;
  const isReady = readyKinds.includes(by);
  const { timetable } = snapshot;
  const now = useNow(MINUTE);
  const [limit, setLimit] = useState(PAGE);
  const hits = useMemo(
    // Stations are few, and need not wait for a slow download of the towns.
    () =>
      isReady || by === 'station'
        ? searchBy(timetable, by, { text, towns, limit })
        : [],
    [timetable, by, text, towns, limit, isReady]
  );
  return (
    <List
      data={hits}
      keyboardDismissMode="on-drag"
      keyExtractor={(hit) =>
        'station' in hit ? hit.station.id : String(hit.trips[0])
      }
      renderItem={({ item }) =>
        'station' in item ? (
          <StationHitRow {...item} onPick={onPick} />
        ) : (
          <TrainRow snapshot={snapshot} trips={item.trips} now={now} />
        )
      }
      onEndReached={() => setLimit(Math.max(limit, hits.length + PAGE))}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={<TimetableNotices />}
      ListEmptyComponent={isReady ? <NoMatches {...props} /> : <LoadingBar />}
    />
  );
}
