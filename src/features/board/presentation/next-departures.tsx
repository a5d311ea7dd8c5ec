import {
  type BoardQuery,
  buildBoard,
  DAY,
  localDay,
  MINUTE,
  type Station,
  wallClock,
  zoneLabel,
} from '@train-timetable-map/timetable';
import { Fragment, type ReactNode, useMemo } from 'react';

import { Row, Text } from '@/core/components';
import { useLocale } from '@/core/i18n';
import { useNow } from '@/core/time';
import { useSnapshot } from '@/features/timetable';
import type { RideName } from '@/features/timetable/domain';
import { IncompleteNotice } from '@/features/train-ui';
import {
  differsFromDevice,
  sentence,
  startOfMinute,
} from '@/features/train-ui/domain';

import { type BoardLine, boardLines } from '../domain/board-lines';
import { TrainRow } from './train-row';

interface Props {
  readonly station: Station;
  readonly count: number;
  readonly leading?: ReactNode;
  readonly subtitle?: string;
  readonly onPress: () => void;
  readonly onOpenRun: (ride: RideName) => void;
  readonly testID?: string;
}

/** A station's row, and under it the first rows of its board. */
export function NextDepartures({
  station,
  count,
  subtitle,
  onOpenRun,
  ...row
}: Props): ReactNode {
  const { t, format } = useLocale();
  const snapshot = useSnapshot();
  const now = startOfMinute(useNow(MINUTE));
  const lines = useMemo(() => {
    const query: BoardQuery = {
      station,
      kind: 'departures',
      at: now,
      before: 0,
      after: count,
    };
    return boardLines(
      snapshot.timetable,
      buildBoard(snapshot, query),
      query,
      now
    );
  }, [snapshot, station, count, now]);
  const gap = lines.find((line) => line.type === 'gap')?.gap;

  function renderLine(line: BoardLine): ReactNode {
    if (line.type === 'incomplete')
      return <IncompleteNotice edge={line.edge} />;
    if (line.type === 'day' && line.day !== localDay(station, now)) {
      return (
        <Text variant="note" tone="muted" strong>
          {format.dayHeading(line.day * DAY, wallClock(station, now))}
        </Text>
      );
    }
    return (
      line.type === 'row' && (
        <TrainRow
          testID="starred-row"
          row={line.row}
          kind="departures"
          now={now}
          onOpen={onOpenRun}
        />
      )
    );
  }

  return (
    <>
      <Row
        title={station.name}
        detail={
          differsFromDevice(station, now) ? zoneLabel(station, now) : undefined
        }
        subtitle={sentence(subtitle, gap && t(`board.${gap}.title`))}
        {...row}
      />
      {lines.map((line) => (
        <Fragment key={line.key}>{renderLine(line)}</Fragment>
      ))}
    </>
  );
}
