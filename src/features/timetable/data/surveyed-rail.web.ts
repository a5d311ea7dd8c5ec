import {
  createHttpGet,
  servedRail,
  type SurveyedRail,
} from '@train-timetable-map/feeds';

/** `serve` offers them. A static host has none: its mirror's zips hold the track. */
export const createSurveyedRail = (): SurveyedRail | undefined =>
  process.env.EXPO_PUBLIC_FEED_BASE_URL
    ? undefined
    : servedRail(createHttpGet(), '/rail');
