import type { Pacer } from '@/core/pacer';

/** What every step of one import shares. */
export interface Reading {
  readonly pacer: Pacer;
  /** Counts a row that is left out. */
  readonly skip: (reason: string) => void;
  /** Reports zipped bytes that have been read. */
  readonly advance: (bytes: number) => void;
}
