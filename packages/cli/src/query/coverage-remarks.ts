import {
  coverageAt,
  formatDay,
  type IncompleteEdge,
} from '@train-timetable-map/timetable';

import { remark } from '../terminal';
import type { Query } from './open-query';

/** Warns of missing trains, unless an empty table is about to say why. */
export function remarkIncomplete(
  query: Query,
  edge: IncompleteEdge | null,
  isEmptyTable: boolean
): void {
  const isCurrent =
    coverageAt(query.snapshot.timetable, query.now) === 'current';
  if (!edge || (isEmptyTable && !isCurrent)) return;
  const date = formatDay(edge.day);
  const cause =
    edge.side === 'start'
      ? `The timetable is complete only for runs that set out from ${date} on.`
      : `The timetable is complete only up to ${date}.`;
  remark(`${whyEmpty(query, cause)} Trains may be missing.`);
}

/** Why a query found nothing: the timetable's span if that is it, or `usual`. */
export function whyEmpty({ snapshot, now }: Query, usual: string): string {
  const { timetable } = snapshot;
  return {
    notStarted: `The timetable starts on ${formatDay(timetable.firstFullDay)}.`,
    current: usual,
    ended: `The timetable ended on ${formatDay(timetable.lastDay)}.`,
  }[coverageAt(timetable, now)];
}
