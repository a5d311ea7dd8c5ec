import { DAY } from '@/core/clock';
import type { Locale } from '@/core/i18n/locale';
import type { IncompleteEdge } from '@/features/timetable/domain';

/** Says that trains may be missing, and around which date. */
export function wordIncomplete(
  { t, format }: Locale,
  { side, day }: IncompleteEdge
): string {
  return t(`common.incomplete.${side}`, {
    date: format.dateWithYear(day * DAY),
  });
}
