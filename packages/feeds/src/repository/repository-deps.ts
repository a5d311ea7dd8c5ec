import type {
  Clock,
  Market,
  MarketCode,
  RailLoader,
} from '@train-timetable-map/timetable';

import type { FileStore } from '../cache/file-store';
import type { DownloadOptions, Transport } from '../download/download-market';
import type { SurveyedRail } from '../download/surveyed-rail';
import type { packZips } from './pack-zips';

export interface FeedHost extends Transport {
  /** Where `<CODE>.zip` and the live data are; null for the publishers. */
  readonly feedBase: string | null;
}

export interface RepositoryDeps extends FeedHost {
  readonly markets: Readonly<Record<MarketCode, Market>>;
  readonly files: FileStore;
  readonly clock: Clock;
  /** The bundled rail lines. */
  readonly loadRail: RailLoader;
  readonly surveyedRail?: SurveyedRail;
  /** To run imports in another thread. */
  readonly packZips?: typeof packZips;
  /** Lets the interface run, and resolves as soon after as it can. */
  readonly yieldThread: () => Promise<void>;
  /** A timetable packed under another revision is rebuilt from its download. */
  readonly revision: string;
}

export type UpdateStage =
  'opening' | 'downloading' | 'reading' | 'track' | 'packing';

/** How the caller follows and controls an update. */
export interface UpdateJob {
  readonly signal: AbortSignal;
  /** `share` runs from 0 to 1 within a stage, or is null if unknown. */
  readonly onProgress: (stage: UpdateStage, share: number | null) => void;
  readonly askAboveBytes?: DownloadOptions['askAboveBytes'];
  /** Asks whether to go on with a large download of at least `bytes`. */
  readonly confirm: (bytes: number) => Promise<boolean>;
}
