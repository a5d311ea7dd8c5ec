import Constants from 'expo-constants';

import type { Clock } from '@/core/clock';

import { MARKETS } from '../domain/markets/markets';
import {
  createTimetableLibrary,
  type TimetableLibrary,
} from '../domain/supply/library';
import { loadBundledRail } from './bundled-rail';
import { createFeedHost } from './feed-host';
import { createFileStore } from './file-store';
import { yieldThread } from './yield-thread';

/** Each release packs the kept downloads again, in case its rules differ. */
export function createDeviceLibrary(clock: Clock): TimetableLibrary {
  return createTimetableLibrary({
    markets: MARKETS,
    files: createFileStore(),
    clock,
    ...createFeedHost(),
    loadRail: loadBundledRail,
    yieldThread,
    revision: Constants.expoConfig?.version ?? '',
  });
}
