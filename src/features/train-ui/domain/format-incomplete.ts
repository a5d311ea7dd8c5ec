import { DAY, type IncompleteEdge } from '@train-timetable-map/timetable';

import type { Locale } from '@/core/i18n/locale';

/** Says that trains may be missing, and around which date. */
export function formatIncomplete(
  { t, format }: Locale,
  { side, day }: IncompleteEdge
): string {
  return t(`common.incomplete.${side}`, {
    date: format.dateWithYear(day * DAY),
  });
}
