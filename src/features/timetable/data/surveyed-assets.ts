import type { SurveyedLines } from '@train-timetable-map/feeds';
import type { RailRegion } from '@train-timetable-map/timetable';

/**
 * The surveyed lines inside the app. A build that has some replaces this module
 * with the one that scripts/phone-rail.js writes.
 */
export const SURVEYED_ASSETS: Partial<
  Record<RailRegion, SurveyedLines & { readonly asset: () => number }>
> = {};
