import {
  connectionPage,
  type ConnectionQuery,
  incompleteEdgeOfSearch,
} from '@train-timetable-map/timetable';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, EmptyState, useScrollToTop } from '@/core/components';
import { useT } from '@/core/i18n';
import { space } from '@/core/theme';
import { useSnapshot } from '@/features/timetable';
import { IncompleteNotice } from '@/features/train-ui';

import { ZoneNote } from '../zone-note';
import { NoOptions } from './_no-options';
import { Offers } from './_offers';
import { OptionList } from './_option-list';

type Props = ConnectionQuery & { readonly now: number };

/** Give it a new `key` for each search, to begin at the first page. */
export function Options({
  from,
  to,
  at,
  arriveBy = false,
  now,
}: Props): ReactNode {
  const t = useT();
  const snapshot = useSnapshot();
  const scrollToTop = useScrollToTop();
  const [page, setPage] = useState(0);
  // Who asks about a time in the past wants the trains that have gone.
  const notBefore = arriveBy && at >= now ? now : undefined;
  const query = useMemo(
    () => ({ from, to, at, arriveBy, notBefore }),
    [from, to, at, arriveBy, notBefore]
  );
  const { options, edge, isServed } = useMemo(() => {
    const found = connectionPage(snapshot, query, page);
    const withGone = { ...query, notBefore: undefined };
    return {
      options: found,
      edge: incompleteEdgeOfSearch(snapshot.timetable, query, found),
      isServed:
        page !== 0 ||
        found.length > 0 ||
        connectionPage(snapshot, withGone, 0).length > 0,
    };
  }, [snapshot, query, page]);
  if (!isServed) return <NoOptions query={query} now={now} />;

  const isEmpty = options.length === 0;
  const turn = (step: 1 | -1): ReactNode =>
    (!isEmpty || page * step <= 0) && (
      <Button
        icon={step > 0 ? 'chevronDown' : 'chevronUp'}
        label={t(step > 0 ? 'connections.later' : 'connections.earlier')}
        onPress={() => {
          setPage(page + step);
          if (step > 0) scrollToTop();
        }}
        style={styles.turn}
      />
    );
  return (
    <View>
      <IncompleteNotice edge={edge} />
      {options[0] && <ZoneNote connection={options[0]} />}
      {turn(-1)}
      {isEmpty && (
        <EmptyState
          icon="clock"
          title={t(
            page === 0 ? 'connections.none.tooLate' : 'connections.none.more'
          )}
        />
      )}
      <OptionList
        from={from}
        options={options}
        leadsWithLatest={arriveBy && page === 0}
        now={now}
      />
      {turn(1)}
      {isEmpty && page === 0 && at > now && <Offers query={query} now={now} />}
    </View>
  );
}

const styles = StyleSheet.create({ turn: { marginTop: space.md } });
