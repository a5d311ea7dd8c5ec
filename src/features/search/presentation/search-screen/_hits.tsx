import {
  MINUTE,
  SEARCH_KINDS,
  searchBy,
  type SearchKind,
  type Snapshot,
} from '@train-timetable-map/timetable';
import { router } from 'expo-router';
import { type ReactNode, useMemo, useState } from 'react';

import { Divider, EmptyState, List } from '@/core/components';
import { useT } from '@/core/i18n';
import { useNow } from '@/core/time';
import { TimetableNotices, useMarket } from '@/features/timetable';
import { stationPath } from '@/features/timetable/domain';
import { StationRow } from '@/features/train-ui';

import { TrainRow } from './_train-row';

const PAGE = 40;

interface Props {
  readonly snapshot: Snapshot;
  readonly by: SearchKind;
  readonly text: string;
  readonly onChangeKind: (by: SearchKind) => void;
}

function NoMatches({ snapshot, by, text, onChangeKind }: Props): ReactNode {
  const t = useT();
  const { code } = useMarket();
  const { timetable } = snapshot;
  const other = useMemo(
    () =>
      SEARCH_KINDS.find(
        (kind) => kind !== by && searchBy(timetable, kind, text, 1).length > 0
      ),
    [timetable, by, text]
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
  const { snapshot, by, text } = props;
  const { timetable } = snapshot;
  const { code } = useMarket();
  const now = useNow(MINUTE);
  const [limit, setLimit] = useState(PAGE);
  const hits = useMemo(
    () => searchBy(timetable, by, text, limit),
    [timetable, by, text, limit]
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
          <StationRow
            station={item.station}
            onPress={() => router.push(stationPath(code, item.station.id))}
          />
        ) : (
          <TrainRow snapshot={snapshot} trips={item.trips} now={now} />
        )
      }
      onEndReached={() => setLimit(Math.max(limit, hits.length + PAGE))}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={<TimetableNotices />}
      ListEmptyComponent={<NoMatches {...props} />}
    />
  );
}
