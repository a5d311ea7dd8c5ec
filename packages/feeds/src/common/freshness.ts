import { MINUTE } from '@train-timetable-map/timetable';

/**
 * Whether a check made at `since` still counts. One that lies well in the
 * future does not, since it means that the clock has been set back.
 */
export const isFresh = (
  since: number,
  maxAgeSec: number,
  now: number
): boolean => now >= since - MINUTE && now < since + maxAgeSec;
