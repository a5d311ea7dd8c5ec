import Constants from 'expo-constants';

import type { Clock } from '@/core/clock';
import { createHttpGet } from '@/core/http/axios-get';

import { MARKETS } from '../domain/markets/markets';
import type { TimetableLibrary } from '../domain/supply/library';
import { createTimetableLibrary } from '../domain/supply/library';
import { loadBundledRail } from './bundled-rail';
import { FEED_BASE } from './feed-base';
import { createFileStore } from './file-store';
import { yieldThread } from './yield-thread';

/** Each release packs the kept downloads again, in case its rules differ. */
export function createDeviceLibrary(clock: Clock): TimetableLibrary {
  return createTimetableLibrary({
    markets: MARKETS,
    files: createFileStore(),
    get: createHttpGet(),
    clock,
    feedBase: FEED_BASE,
    loadRail: loadBundledRail,
    yieldThread,
    revision: Constants.expoConfig?.version ?? '',
  });
}
