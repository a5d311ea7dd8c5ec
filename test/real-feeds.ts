/** Published feeds, for the tests that run only when FEEDS_DIR names them. */
import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';

import type { MarketCode } from '@train-timetable-map/timetable';

import { loadBundledRail } from '../packages/cli/src/feeds/import-zips';
import { type FixtureOptions, importFixture } from './feed-builder';

export const hasRealFeeds = Boolean(process.env.FEEDS_DIR);

/** `describe`, or `describe.skip` without the feeds. For Jest. */
export const describeRealFeeds = (name: string, tests: () => void) =>
  (hasRealFeeds ? describe : describe.skip)(name, tests);

/** "US.zip", "other/metro-north.zip", "../rail/europe.geojson.gz". */
export const realPath = (name: string) => resolve(process.env.FEEDS_DIR!, name);

export const readReal = (name: string) =>
  new Uint8Array(readFileSync(realPath(name)));

/** A market's feed by its rules, with the bundled rail lines. */
export const importReal = (market: MarketCode, options?: FixtureOptions) =>
  importFixture(readReal(`${market}.zip`), {
    market,
    loadRail: loadBundledRail,
    ...options,
  });
