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
import { router } from 'expo-router';
import { Fragment, type ReactNode, useMemo } from 'react';

import { Row, Text } from '@/core/components';
import { useLocale } from '@/core/i18n';
import { useNow } from '@/core/time';
import { useMarket, useSnapshot } from '@/features/timetable';
import { runPath, stationPath } from '@/features/timetable/domain';
import { IncompleteNotice } from '@/features/train-ui';
import { differsFromDevice, startOfMinute } from '@/features/train-ui/domain';

import { type BoardLine, boardLines } from '../../domain/board-lines';
import { TrainRow } from '../train-row';

const DEPARTURES = 3;

export function NextDepartures({
  station,
}: {
  readonly station: Station;
}): ReactNode {
  const { t, format } = useLocale();
  const { code } = useMarket();
  const snapshot = useSnapshot();
  const now = startOfMinute(useNow(MINUTE));
  const lines = useMemo(() => {
    const query: BoardQuery = {
      station,
      kind: 'departures',
      at: now,
      before: 0,
      after: DEPARTURES,
    };
    return boardLines(
      snapshot.timetable,
      buildBoard(snapshot, query),
      query,
      now
    );
  }, [snapshot, station, now]);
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
          onOpen={(ride) => router.push(runPath(code, ride))}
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
        subtitle={gap && t(`board.${gap}.title`)}
        onPress={() => router.push(stationPath(code, station.id))}
      />
      {lines.map((line) => (
        <Fragment key={line.key}>{renderLine(line)}</Fragment>
      ))}
    </>
  );
}
