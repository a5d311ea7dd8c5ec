import { readFile } from 'node:fs/promises';
import { basename } from 'node:path';

import {
  type Market,
  type RailLoader,
  type RailRegion,
  railRegionAt,
} from '@train-timetable-map/timetable';

import { loadBundledRail } from '../feeds/import-zips';
import type { MirrorJob } from '../feeds/mirror-market';
import { prepareRail } from './prepare-rail';
import { readRailFile } from './rail-file';
import { openRailStore } from './rail-store';

const regionOf = ({ bounds }: Market): RailRegion => railRegionAt(bounds[0]);

/** Each market's lines: those of `file`, else surveyed ones, else the bundled. */
export async function railForMirror(
  markets: readonly Market[],
  file: string | undefined,
  log: (line: string) => void
): Promise<(market: Market) => Pick<MirrorJob, 'loadRail' | 'surveyedLines'>> {
  if (file) {
    const loadRail = await readRailFile(file);
    return () => ({ loadRail, surveyedLines: basename(file) });
  }
  const regions = new Set(markets.map(regionOf));
  const kept = await prepareRail(openRailStore(), regions, log);
  const loadRail: RailLoader = async (region) => {
    const lines = kept.get(region);
    const bundled = await loadBundledRail(region);
    return lines ? [await readFile(lines.path), bundled].flat() : bundled;
  };
  return (market) => ({
    loadRail,
    surveyedLines: kept.get(regionOf(market))?.source,
  });
}
