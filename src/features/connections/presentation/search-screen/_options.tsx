import {
  type Connection,
  type ConnectionQuery,
  coverageAt,
  DAY,
  findConnections,
  incompleteEdgeOfSearch,
  localDay,
  SEARCH_DAYS,
  wallClock,
} from '@train-timetable-map/timetable';
import { router } from 'expo-router';
import { Fragment, type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Card,
  Divider,
  EmptyState,
  Heading,
  Icon,
  Press,
  Text,
} from '@/core/components';
import { useLocale } from '@/core/i18n';
import { radius, size, space } from '@/core/theme';
import { useMarket, useSnapshot } from '@/features/timetable';
import { IncompleteNotice, TrainBadge } from '@/features/train-ui';
import { sentence } from '@/features/train-ui/domain';

import { formatConnection } from '../../domain/format-connection';
import { detailsPath } from '../../domain/paths';
import { TimeSpan } from '../time-span';
import { ZoneNote } from '../zone-note';

interface RowProps {
  readonly connection: Connection;
  readonly now: number;
}

function OptionRow({ connection, now }: RowProps): ReactNode {
  const locale = useLocale();
  const { code } = useMarket();
  const texts = formatConnection(locale, useSnapshot(), connection);
  const departed = connection.dep < now && locale.t('connections.departed');
  const notes = [
    texts.change,
    texts.departure.pass,
    texts.arrival.pass,
    departed,
  ];
  return (
    <Press
      testID="option"
      aria-label={sentence(texts.spoken, departed)}
      onPress={() => router.push(detailsPath(code, connection))}
      style={styles.row}
    >
      <View style={styles.lines}>
        <View style={styles.head}>
          <TimeSpan texts={texts} />
          <Text variant="detail" tone="muted" tabular>
            {texts.summary}
          </Text>
        </View>
        {texts.trains.map((train, index) => (
          <View key={index} style={styles.train}>
            <TrainBadge train={train} small />
            <Text variant="detail" style={styles.lines}>
              {train.fullName}
            </Text>
          </View>
        ))}
        {notes.some(Boolean) && (
          <Text variant="note" tone="muted">
            {notes.filter(Boolean).join(' · ')}
          </Text>
        )}
      </View>
      <Icon name="chevronRight" size={size.iconSmall} tone="muted" />
    </Press>
  );
}

type Props = ConnectionQuery & { readonly now: number };

function NoOptions({ now, ...query }: Props): ReactNode {
  const { t, format } = useLocale();
  const { timetable } = useSnapshot();
  const { at, arriveBy } = query;
  const hasEnded = coverageAt(timetable, Math.min(at, now)) === 'ended';
  return coverageAt(timetable, at) === 'current' ? (
    <>
      <IncompleteNotice edge={incompleteEdgeOfSearch(timetable, query, [])} />
      <EmptyState
        icon="route"
        title={t('connections.none.title')}
        message={t(`connections.none.${arriveBy ? 'before' : 'after'}`, {
          days: SEARCH_DAYS,
        })}
      />
    </>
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

export function Options(props: Props): ReactNode {
  const { format } = useLocale();
  const snapshot = useSnapshot();
  const { from, to, at, arriveBy, now } = props;
  const { options, edge } = useMemo(() => {
    const query = { from, to, at, arriveBy };
    const found = findConnections(snapshot, query).unwrapOr([]);
    return {
      options: found,
      edge: incompleteEdgeOfSearch(snapshot.timetable, query, found),
    };
  }, [snapshot, from, to, at, arriveBy]);
  if (!options[0]) return <NoOptions {...props} />;

  const days: Connection[][] = [];
  for (const option of options) {
    const last = days.at(-1);
    const isSameDay =
      last && localDay(from, last[0]!.dep) === localDay(from, option.dep);
    if (isSameDay) last.push(option);
    else days.push([option]);
  }
  return (
    <View>
      <IncompleteNotice edge={edge} />
      <ZoneNote connection={options[0]} />
      {days.map((day) => (
        <Fragment key={day[0]!.id}>
          <Heading>
            {format.dayHeading(
              wallClock(from, day[0]!.dep),
              wallClock(from, now)
            )}
          </Heading>
          <Card>
            {day.map((option, index) => (
              <Fragment key={option.id}>
                {index > 0 && <Divider />}
                <OptionRow connection={option} now={now} />
              </Fragment>
            ))}
          </Card>
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.md,
    borderRadius: radius.control,
  },
  lines: { flex: 1, gap: space.xs },
  head: { gap: space.hair },
  train: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
