import { MINUTE } from '@train-timetable-map/timetable';

/** What the device's own clock read at that instant, in wall-clock seconds. */
export function deviceWallClock(epoch: number): number {
  return epoch - new Date(epoch * 1000).getTimezoneOffset() * MINUTE;
}
