/* eslint-disable @typescript-eslint/no-require-imports -- Metro's asset ids */
import { toFailure } from '@train-timetable-map/feeds';
import {
  FeedError,
  type RailLoader,
  type RailRegion,
} from '@train-timetable-map/timetable';
import { Asset } from 'expo-asset';

import { readAsset } from './read-asset';

const MODULES: Readonly<Record<RailRegion, () => number>> = {
  'north-america': () => require('@/assets/rail/north-america.bin'),
  europe: () => require('@/assets/rail/europe.bin'),
  australia: () => require('@/assets/rail/australia.bin'),
};

export const loadBundledRail: RailLoader = (region) =>
  readAsset(Asset.fromModule(MODULES[region]())).catch((error: unknown) => {
    const { code, detail } = toFailure(error);
    throw new FeedError(code, detail);
  });
