import type { Timetable } from './packed/timetable';

export type Coverage = 'notStarted' | 'current' | 'ended';

export function coverageAt(timetable: Timetable, now: number): Coverage {
  if (now < timetable.startsAt) return 'notStarted';
  return now < timetable.endsAt ? 'current' : 'ended';
}
