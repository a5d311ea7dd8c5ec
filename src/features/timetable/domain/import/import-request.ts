import type { Pacer } from '@/core/pacer';

import type { MarketCode } from '../markets/market';
import type { RailLoader } from '../track/track-request';
import type { Unpacker } from './files/unpacker';

/** A file that is read in pieces, and so never has to fit in memory. */
export interface ByteSource {
  readonly size: number;
  readonly read: (offset: number, length: number) => Promise<Uint8Array>;
}

export interface FeedFile {
  /** The id of its `FeedSource`, or the market's code for a single zip. */
  readonly id: string;
  readonly bytes: ByteSource;
}

export type ImportStage = 'reading' | 'track' | 'packing';

export interface ImportRequest {
  /**
   * The market's zips in the order of its feeds. A zip may itself hold the
   * feeds, as members named `<id>.zip`.
   */
  readonly files: readonly FeedFile[];
  /** Null for plain GTFS rules. */
  readonly market: MarketCode | null;
  readonly loadRail: RailLoader;
  readonly pacer: Pacer;
  /** A faster one than the portable, where the platform has it. */
  readonly unpacker?: Unpacker;
  /** `share` runs from 0 to 1 within each stage. */
  readonly onProgress?: (stage: ImportStage, share: number) => void;
}

/** The sample names itself by this feed_id in feed_info.txt. */
export const SAMPLE_FEED_ID = 'train-timetable-map-sample';
