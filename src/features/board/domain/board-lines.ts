import {
  type Board,
  type BoardQuery,
  type BoardRow,
  coverageAt,
  type Day,
  type IncompleteEdge,
  incompleteEnd,
  incompleteStart,
  localDay,
  type Timetable,
} from '@train-timetable-map/timetable';

import { expectedAt } from '@/features/train-ui/domain';

/** Why there are no rows where some were asked for. */
export type Gap = 'noTrains' | 'before' | 'beyond' | 'ended';

export type BoardLine = { readonly key: string } & (
  | { readonly type: 'day'; readonly day: Day }
  | { readonly type: 'row'; readonly row: BoardRow }
  /** The day that was asked for has no more trains, but a later one has. */
  | { readonly type: 'quiet' }
  /** Trains may be missing among the rows that follow. */
  | { readonly type: 'incomplete'; readonly edge: IncompleteEdge }
  | { readonly type: 'gap'; readonly gap: Gap }
);

function gapOf(
  timetable: Timetable,
  board: Board,
  at: number,
  now: number
): Gap | null {
  const coverage = coverageAt(timetable, at);
  if (coverage === 'notStarted') return 'before';
  if (board.upcoming.length > 0) return null;
  if (coverage === 'current') return 'noTrains';
  return coverageAt(timetable, now) === 'ended' ? 'ended' : 'beyond';
}

/** The rows under their day headings, with what explains any that are missing. */
export function boardLines(
  timetable: Timetable,
  board: Board,
  { station, at }: BoardQuery,
  now: number
): BoardLine[] {
  const lines: BoardLine[] = [];
  let headed: Day | undefined;
  const head = (day: Day): void => {
    if (day !== headed) lines.push({ type: 'day', key: `day:${day}`, day });
    headed = day;
  };
  const dayOf = (row: BoardRow): Day => localDay(station, expectedAt(row));
  const start = incompleteStart(timetable, station);
  const end = incompleteEnd(timetable);
  let warned: IncompleteEdge | undefined;
  const warnAt = (time: number): void => {
    const edge = time >= end.at ? end : time < start.at ? start : undefined;
    if (!edge || edge === warned) return;
    lines.push({ type: 'incomplete', key: `incomplete:${lines.length}`, edge });
    warned = edge;
  };
  const add = (row: BoardRow): void => {
    warnAt(expectedAt(row));
    head(dayOf(row));
    lines.push({ type: 'row', key: row.key, row });
  };

  board.earlier.forEach(add);
  const gap = gapOf(timetable, board, at, now);
  const asked = localDay(station, at);
  if (!gap || gap === 'noTrains') warnAt(at);
  if (gap) {
    lines.push({ type: 'gap', key: 'gap', gap });
  } else if (
    at >= start.at &&
    at < end.at &&
    dayOf(board.upcoming[0]!) > asked
  ) {
    head(asked);
    lines.push({ type: 'quiet', key: 'quiet' });
  }
  board.upcoming.forEach(add);
  // The station's trains may stop where the calendars thin out.
  if (!board.hasLater && at < end.at && end.day < timetable.lastDay) {
    warnAt(end.at);
  }
  return lines;
}
