import type { RailRegion } from '@train-timetable-map/timetable';

import type { HttpGet } from '../http/http';
import { readBody } from './read-body';

/** One region's surveyed lines, packed on a computer. */
export interface SurveyedLines {
  /** Changes whenever the lines do. */
  readonly id: string;
  /** The name of the file that they were packed from. */
  readonly source: string;
}

/** Which regions have better rail lines than the bundled ones. */
export interface SurveyedIndex {
  readonly regions: Partial<Record<RailRegion, SurveyedLines>>;
  /** Whether more are being fetched. */
  readonly isPending: boolean;
}

export interface SurveyedRail {
  readonly list: () => Promise<SurveyedIndex>;
  /** For a region that is listed. */
  readonly load: (region: RailRegion) => Promise<Uint8Array>;
}

export const NO_SURVEYED_LINES: SurveyedIndex = {
  regions: {},
  isPending: false,
};

/** The packed lines that `serve` offers at `base`. */
export const servedRail = (get: HttpGet, base: string): SurveyedRail => ({
  async list() {
    const body = await get({ url: `${base}/index.json` }, readBody);
    return {
      ...NO_SURVEYED_LINES,
      ...JSON.parse(new TextDecoder().decode(body)),
    };
  },
  load: (region) => get({ url: `${base}/${region}.bin` }, readBody),
});
