import type { BoardKind, BoardRow } from '@train-timetable-map/timetable';

import type { RideName } from '@/features/timetable/domain';

/** One section of a row, with the board's station as the user's stop. */
export function rideOfRow(
  row: BoardRow,
  kind: BoardKind,
  section = 0
): RideName {
  const { name } = row.sections[section]!;
  const stop = { stationId: row.station.id, time: row.time };
  return kind === 'departures'
    ? { ...name, boarding: stop }
    : { ...name, alighting: stop };
}
