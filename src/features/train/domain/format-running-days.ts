import {
  DAY,
  type Run,
  runningDays,
  type Timetable,
} from '@train-timetable-map/timetable';

import type { Locale } from '@/core/i18n/locale';

/** "Mon–Fri", or "Wed, Fri and Sun". Weekdays count from Monday. */
function formatWeekdays(
  { t, format }: Locale,
  days: readonly number[]
): string {
  const firstMonday = 4;
  const names = days.map((day) =>
    format.weekdayShort((firstMonday + day) * DAY)
  );
  const isRange = days.length > 2 && days.at(-1)! - days[0]! < days.length;
  return isRange
    ? t('train.days.range', { first: names[0]!, last: names.at(-1)! })
    : format.list(names);
}

/** At a stop reached `daysLater`. Null if the timetable is too short to tell. */
export function formatRunningDays(
  locale: Locale,
  timetable: Timetable,
  run: Run,
  daysLater = 0
): string | null {
  const { t } = locale;
  const days = runningDays(timetable, run);
  if (!days) return null;
  const { usual, isExact } = days;
  if (usual.length === 0) return t('train.days.irregular');
  if (usual.length === 7) {
    return t(isExact ? 'train.days.daily' : 'train.days.mostDays');
  }
  return t(isExact ? 'train.days.weekly' : 'train.days.mostWeeks', {
    days: formatWeekdays(
      locale,
      usual.map((day) => (day + daysLater + 7) % 7).sort()
    ),
  });
}
