import type { SurveyedRail } from '@train-timetable-map/feeds';
import { Asset } from 'expo-asset';

import { readAsset } from './read-asset';
import { SURVEYED_ASSETS } from './surveyed-assets';

/** A phone has only the surveyed lines that its build packed. */
export const createSurveyedRail = (): SurveyedRail | undefined => ({
  list: async () => ({ regions: SURVEYED_ASSETS, isPending: false }),
  load: async (region) =>
    readAsset(Asset.fromModule(SURVEYED_ASSETS[region]!.asset())),
});
