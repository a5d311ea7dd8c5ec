import type { Pacer } from '../common/pacer';
import type { Unpacker } from './files/unpacker';

/** What every step of one import shares. */
export interface ImportContext {
  readonly pacer: Pacer;
  readonly unpacker: Unpacker;
  /** Counts a row that is left out. */
  readonly skip: (reason: string) => void;
  /** Reports zipped bytes that have been read. */
  readonly advance: (bytes: number) => void;
}
