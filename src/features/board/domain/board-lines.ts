import {
  coverageAt,
  type Day,
  localDay,
  type Timetable,
} from '@/features/timetable/domain';
import { expectedAt } from '@/features/train-look/domain';

import type { Board, BoardQuery } from './board';
import type { BoardRow } from './board-row';

/** Why there are no rows where some were asked for. */
export type Gap = 'noTrains' | 'before' | 'beyond' | 'ended';

export type BoardLine = { readonly key: string } & (
  | { readonly type: 'day'; readonly day: Day }
  | { readonly type: 'row'; readonly row: BoardRow }
  /** The day that was asked for has no more trains, but a later one has. */
  | { readonly type: 'quiet' }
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
  const add = (row: BoardRow): void => {
    head(dayOf(row));
    lines.push({ type: 'row', key: row.key, row });
  };

  board.earlier.forEach(add);
  const gap = gapOf(timetable, board, at, now);
  const asked = localDay(station, at);
  if (gap) {
    lines.push({ type: 'gap', key: 'gap', gap });
  } else if (dayOf(board.upcoming[0]!) > asked) {
    head(asked);
    lines.push({ type: 'quiet', key: 'quiet' });
  }
  board.upcoming.forEach(add);
  return lines;
}
