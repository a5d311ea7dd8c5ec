import {
  type BoardFilter,
  type BoardKind,
  buildBoard,
  DAY,
  type RunName,
  type Spot,
  type Station,
  wallClock,
} from '@train-timetable-map/timetable';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, EmptyState, List, Text } from '@/core/components';
import { useLocale } from '@/core/i18n';
import { size, space } from '@/core/theme';
import { TimetableNotices, useSnapshot } from '@/features/timetable';
import { IncompleteNotice, StationAlerts } from '@/features/train-ui';

import { type BoardLine, boardLines } from '../../domain/board-lines';
import { isFiltered } from '../../domain/filter';
import { TrainRow } from '../train-row';
import { BoardActions } from './_board-actions';
import { GapNotice } from './_gap-notice';
import { ShareBoard } from './_share-board';

interface Props {
  readonly station: Station;
  /** Lists what passes there, in place of the station's trains. */
  readonly spot?: Spot;
  readonly kind: BoardKind;
  readonly filter: BoardFilter;
  readonly onFilter: (filter: BoardFilter) => void;
  readonly at: number;
  readonly now: number;
  readonly showsNotices: boolean;
  readonly onOpenRun: (run: RunName) => void;
  /** Given while another time than now is shown. */
  readonly onNow?: () => void;
}

const LATER_ROWS = 25;
/** Few, so that the row that was first stays on the screen. */
const EARLIER_ROWS = 4;

export function BoardList({
  station,
  spot,
  kind,
  filter,
  onFilter,
  at,
  now,
  showsNotices,
  onOpenRun,
  onNow,
}: Props): ReactNode {
  const { t, format } = useLocale();
  const snapshot = useSnapshot();
  const { timetable } = snapshot;
  const [before, setBefore] = useState(0);
  const [after, setAfter] = useState(LATER_ROWS);
  const { board, lines } = useMemo(() => {
    const query = { ...filter, station, spot, kind, at, before, after };
    const built = buildBoard(snapshot, query);
    return {
      board: built,
      lines: boardLines(snapshot.timetable, built, query, now),
    };
  }, [snapshot, station, spot, kind, filter, at, before, after, now]);

  const earlier = board.hasEarlier && (
    <Button
      kind="link"
      icon="chevronUp"
      label={t('board.earlier')}
      repeats
      onPress={() => setBefore(before + EARLIER_ROWS)}
    />
  );

  const firstHeading = lines.findIndex(({ type }) => type !== 'incomplete');

  function renderLine(line: BoardLine, index: number): ReactNode {
    switch (line.type) {
      case 'day':
        return (
          <View style={styles.day}>
            <Text
              role="heading"
              aria-level={2}
              variant="detail"
              tone="muted"
              strong
            >
              {format.dayHeading(line.day * DAY, wallClock(station, now))}
            </Text>
            {index === firstHeading && earlier}
          </View>
        );
      case 'row':
        return (
          <TrainRow row={line.row} kind={kind} now={now} onOpen={onOpenRun} />
        );
      case 'quiet':
        return (
          <Text variant="detail" tone="muted" style={styles.quiet}>
            {t(`board.quietDay.${spot ? 'passing' : kind}`)}
          </Text>
        );
      case 'incomplete':
        return <IncompleteNotice edge={line.edge} />;
      case 'gap':
        if (line.gap === 'noTrains' && isFiltered(filter)) {
          return (
            <EmptyState
              icon="filter"
              title={t('board.filter.noMatch')}
              action={{
                label: t('board.filter.clear'),
                onPress: () => onFilter({}),
              }}
            />
          );
        }
        return (
          <GapNotice gap={line.gap} kind={kind} onNow={onNow}>
            {index === firstHeading && earlier}
          </GapNotice>
        );
    }
  }

  return (
    <List
      data={lines}
      renderItem={({ item, index }) => <>{renderLine(item, index)}</>}
      style={styles.list}
      ListHeaderComponent={
        spot ? (
          <Text variant="note" tone="muted" style={styles.estimate}>
            {t('board.passing.estimated')}
          </Text>
        ) : (
          <>
            <BoardActions
              shareButton={
                <ShareBoard
                  station={station}
                  kind={kind}
                  at={at}
                  rows={board.upcoming}
                />
              }
              station={station}
              kind={kind}
              filter={filter}
              onFilter={onFilter}
            />
            {showsNotices && <TimetableNotices />}
            <StationAlerts station={station} at={at} />
          </>
        )
      }
      ListFooterComponent={
        board.hasLater ? (
          <Button
            icon="chevronDown"
            label={t('board.later')}
            repeats
            onPress={() => setAfter(after + LATER_ROWS)}
            style={styles.footer}
          />
        ) : board.upcoming.length > 0 ? (
          <Text variant="note" tone="muted" centered style={styles.footer}>
            {t('board.lastTrain', {
              date: format.dateWithYear(timetable.lastDay * DAY),
            })}
          </Text>
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  // Its first line is of bare buttons, which need no gap above them.
  list: { marginTop: -space.sm },
  day: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    minHeight: size.target,
  },
  estimate: { paddingTop: space.xs },
  quiet: { paddingVertical: space.sm },
  footer: { marginTop: space.md },
});
