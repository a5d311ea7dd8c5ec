import {
  isRailGraph,
  type RailLoader,
  type RailRegion,
} from '@train-timetable-map/timetable';

import type { RailLinesUsed } from '../cache/market-cache';
import {
  NO_SURVEYED_LINES,
  type SurveyedIndex,
  type SurveyedLines,
} from '../download/surveyed-rail';
import type { RepositoryDeps } from './repository-deps';

/** Chooses surveyed lines where they can be had, and else the bundled ones. */
export interface RailChooser {
  /** Asks which lines there are now. Does not reject. */
  readonly look: () => Promise<SurveyedIndex>;
  /** Whether the last look found surveyed lines other than those used. */
  readonly hasBetter: (used?: RailLinesUsed) => boolean;
  /** For one import. It notes in `used` what it gave. */
  readonly loaderFor: (used: RailLinesUsed) => RailLoader;
}

export function createRailChooser({
  surveyedRail,
  loadRail,
}: RepositoryDeps): RailChooser {
  let index = NO_SURVEYED_LINES;
  /** Ids of lines that did not load, and are left alone until the next launch. */
  const failed = new Set<string>();

  function offered(region: RailRegion): SurveyedLines | undefined {
    const lines = index.regions[region];
    return lines && !failed.has(lines.id) ? lines : undefined;
  }

  async function look(): Promise<SurveyedIndex> {
    index = (await surveyedRail?.list().catch(() => null)) ?? index;
    return index;
  }

  return {
    look,
    hasBetter: (used = {}) =>
      (Object.keys(used) as RailRegion[]).some((region) => {
        const lines = offered(region);
        return lines && lines.id !== used[region]?.id;
      }),
    loaderFor: (used) => async (region) => {
      await look();
      const lines = offered(region);
      if (lines) {
        const bytes = await surveyedRail?.load(region).catch(() => null);
        if (bytes && isRailGraph(bytes)) {
          used[region] = lines;
          return [bytes, await loadRail(region)].flat();
        }
        failed.add(lines.id);
      }
      used[region] = null;
      return loadRail(region);
    },
  };
}
