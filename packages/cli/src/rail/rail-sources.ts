import { statSync } from 'node:fs';
import { resolve } from 'node:path';

import type { RailRegion } from '@train-timetable-map/timetable';

import type { Env } from '../feeds/cache-folder';

/** The regions for which a rail-only extract is published. */
export const SURVEYED_REGIONS: readonly RailRegion[] = [
  'europe',
  'north-america',
];

const EXTRACTS =
  'https://github.com/catenarytransit/osm-filter/releases/download/latest';

/** Where a region's surveyed lines come from. */
export type RailSource = {
  /** Its file's name. */
  readonly name: string;
  /** Differs between sources, and changes with a local file. */
  readonly key: string;
} & ({ readonly url: string } | { readonly path: string });

/** With FEEDS_DIR a file in that folder, if any; else the published extract. */
export function railSourceOf(region: RailRegion, env: Env): RailSource | null {
  if (!SURVEYED_REGIONS.includes(region)) return null;
  if (!env.FEEDS_DIR) {
    const name = `railonly-${region}-latest.osm.pbf`;
    const url = `${(env.RAIL_EXTRACTS_URL || EXTRACTS).replace(/\/$/, '')}/${name}`;
    return { name, url, key: url };
  }
  for (const name of [`${region}.osm.pbf`, `${region}.geojson.gz`]) {
    const path = resolve(env.FEEDS_DIR, name);
    const stats = statSync(path, { throwIfNoEntry: false });
    if (stats)
      return { name, path, key: `${path} ${stats.size} ${stats.mtimeMs}` };
  }
  return null;
}

/** Why no extract may be downloaded; null if one may. */
export function downloadBan(env: Env): string | null {
  if (env.NODE_ENV === 'test' || env.JEST_WORKER_ID) return 'this is a test';
  if (/^(ci|install|pack|publish)$/.test(env.npm_command ?? '')) {
    return `this is "npm ${env.npm_command}"`;
  }
  const name = ['NO_RAIL_DOWNLOAD', 'CI', 'EXPO_OFFLINE'].find(
    (setting) => !/^(|0|false)$/i.test(env[setting] ?? '')
  );
  return name ? `${name} is set` : null;
}
