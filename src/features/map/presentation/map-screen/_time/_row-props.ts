import type { Station, Timetable } from '@train-timetable-map/timetable';

import type { ShownTime } from '@/core/time';

export interface RowProps {
  readonly shown: ShownTime;
  readonly timetable: Timetable;
  /** Whose clock is shown. */
  readonly place: Station;
}
