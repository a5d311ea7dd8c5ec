import type { BoardKind, BoardRow } from '@train-timetable-map/timetable';

import type { RideName } from '@/features/timetable/domain';

/** One section of a row, between the board's station and the filter's. */
export function rideOfRow(
  row: BoardRow,
  kind: BoardKind,
  section = 0
): RideName {
  const { name, otherCall } = row.sections[section]!;
  if (row.passing) return name;
  const stop = { stationId: row.station.id, time: row.time };
  const other = otherCall?.isSameTrain
    ? { stationId: otherCall.station.id, time: otherCall.time }
    : undefined;
  return kind === 'departures'
    ? { ...name, boarding: stop, alighting: other }
    : { ...name, boarding: other, alighting: stop };
}
