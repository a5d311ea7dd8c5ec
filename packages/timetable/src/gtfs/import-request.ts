import type { Pacer } from '../common/pacer';
import type { Timetable } from '../format/timetable';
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

/** Lets a market of several feeds be read although some of them fail. */
export interface Fallback {
  /** Ids of the feeds that could not be downloaded, and so have no file. */
  readonly absent?: readonly string[];
  /** Earlier downloads, newest first, to take a feed's last good copy from. */
  readonly files?: readonly FeedFile[];
  readonly onUse?: (file: FeedFile) => void;
  readonly onFeedError?: (id: string, cause: string) => void;
}

/** What an update replaces. Its runs that are under way are kept. */
export interface Replaced {
  readonly now: number;
  /** The timetable that would be in force without the update. */
  readonly timetableAt: (instant: number) => Timetable | undefined;
  /** Gets the kept runs, if there are any, as the pieces of a mirror zip. */
  readonly onKept?: (zip: Iterable<Uint8Array>) => void;
}

type ImportStage = 'reading' | 'track' | 'packing';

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
  /** The caller's version. A mirror that it wrote opens without an import. */
  readonly release?: string;
  readonly fallback?: Fallback;
  readonly replaces?: Replaced;
  /** A faster one than the portable, where the platform has it. */
  readonly unpacker?: Unpacker;
  /** `share` runs from 0 to 1 within each stage. */
  readonly onProgress?: (stage: ImportStage, share: number) => void;
}

/** The sample names itself by this feed_id in feed_info.txt. */
export const SAMPLE_FEED_ID = 'train-timetable-map-sample';
