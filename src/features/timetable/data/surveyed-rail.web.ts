import {
  createHttpGet,
  servedRail,
  type SurveyedRail,
} from '@train-timetable-map/feeds';
import { Asset } from 'expo-asset';

import { readAsset } from './read-asset';

/** `serve` offers them. A static host has none: its mirror's zips hold the track. */
export const createSurveyedRail = (): SurveyedRail | undefined =>
  process.env.EXPO_PUBLIC_FEED_BASE_URL
    ? undefined
    : {
        ...servedRail(createHttpGet(), '/rail'),
        // The browser joins the pieces, which would be a long task for the page.
        load: (region) => readAsset(Asset.fromURI(`/rail/${region}.bin`)),
      };
