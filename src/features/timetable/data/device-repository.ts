import {
  createFeedRepository,
  type FeedRepository,
} from '@train-timetable-map/feeds';
import { type Clock, MARKETS } from '@train-timetable-map/timetable';
import Constants from 'expo-constants';

import { loadBundledRail } from './bundled-rail';
import { createFeedHost } from './feed-host';
import { createFileStore } from './file-store';
import { packZips } from './pack-zips';
import { createSurveyedRail } from './surveyed-rail';
import { yieldThread } from './yield-thread';

/** Each release packs the kept downloads again, in case its rules differ. */
export function createDeviceRepository(clock: Clock): FeedRepository {
  return createFeedRepository({
    markets: MARKETS,
    files: createFileStore(),
    clock,
    ...createFeedHost(),
    loadRail: loadBundledRail,
    surveyedRail: createSurveyedRail(),
    packZips,
    yieldThread,
    revision: Constants.expoConfig?.version ?? '',
  });
}
