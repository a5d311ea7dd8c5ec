import { WEEKDAY_COLUMNS } from '../gtfs/tables/services';
import { firstDayIn, hasDay, lastDayIn } from '../time/day-sets';
import { type Day, formatDay, weekdayOf } from '../time/days';
import type { Row } from './gtfs-zip';

const dateOf = (day: Day): string => formatDay(day).replace(/-/g, '');

/** Each set of days as the weekdays it mostly runs on, and its exceptions. */
export function calendarTables(
  services: readonly Uint8Array[],
  firstDay: Day
): Record<string, Row[]> {
  const periods: Row[] = [
    ['service_id', ...WEEKDAY_COLUMNS, 'start_date', 'end_date'],
  ];
  const exceptions: Row[] = [['service_id', 'date', 'exception_type']];
  services.forEach((days, id) => {
    const first = firstDay + firstDayIn(days);
    const last = firstDay + lastDayIn(days);
    const runsOn = (day: Day): boolean => hasDay(days, day - firstDay);
    const votes = WEEKDAY_COLUMNS.map(() => 0);
    for (let day = first; day <= last; day++) {
      votes[weekdayOf(day)]! += runsOn(day) ? 1 : -1;
    }
    const flags = votes.map((vote) => (vote > 0 ? 1 : 0));
    periods.push([id, ...flags, dateOf(first), dateOf(last)]);
    for (let day = first; day <= last; day++) {
      if (runsOn(day) === (flags[weekdayOf(day)] === 1)) continue;
      exceptions.push([id, dateOf(day), runsOn(day) ? 1 : 2]);
    }
  });
  return { 'calendar.txt': periods, 'calendar_dates.txt': exceptions };
}
