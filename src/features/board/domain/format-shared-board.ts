import {
  type BoardKind,
  type BoardRow,
  type Station,
  wallClock,
  zoneLabel,
} from '@train-timetable-map/timetable';

import type { Locale } from '@/core/i18n/locale';
import { expectedAt, sectionsName, sentence } from '@/features/train-ui/domain';

import { formatRow } from './format-row';

const SHARED_ROWS = 5;

/** A line for each of the first rows, under its date and zone. */
export function formatSharedBoard(
  locale: Locale,
  station: Station,
  kind: BoardKind,
  rows: readonly BoardRow[]
): string {
  const lines = [`${station.name}: ${locale.t(`board.${kind}`)}`];
  for (const row of rows.slice(0, SHARED_ROWS)) {
    const at = expectedAt(row);
    const day = `${locale.format.date(wallClock(station, at))} (${zoneLabel(station, at)})`;
    if (!lines.includes(day)) lines.push(day);
    const { time, place, platform, passing } = formatRow(locale, row, kind, at);
    const name = sectionsName(row.sections.map(({ train }) => train));
    lines.push(
      sentence(
        `${time.clock} ${place}`,
        name,
        platform,
        passing,
        time.status?.text
      )
    );
  }
  return lines.join('\n');
}
