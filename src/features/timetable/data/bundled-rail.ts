/* eslint-disable @typescript-eslint/no-require-imports -- Metro's asset ids */
import { Asset } from 'expo-asset';

import { FeedRefusal } from '../domain/feed-failure';
import { toFailure } from '../domain/supply/to-failure';
import type { RailLoader, RailRegion } from '../domain/track/track-request';
import { readAsset } from './read-asset';

const MODULES: Readonly<Record<RailRegion, () => number>> = {
  'north-america': () => require('@/assets/rail/north-america.bin'),
  europe: () => require('@/assets/rail/europe.bin'),
  australia: () => require('@/assets/rail/australia.bin'),
};

export const loadBundledRail: RailLoader = (region) =>
  readAsset(Asset.fromModule(MODULES[region]())).catch((error: unknown) => {
    const { code, detail } = toFailure(error);
    throw new FeedRefusal(code, detail);
  });
