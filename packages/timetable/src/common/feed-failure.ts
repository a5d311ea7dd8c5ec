/** Why a timetable could not be had. */
export type FeedFailureCode =
  | 'unreachable'
  | 'timedOut'
  | 'refused'
  | 'cutOff'
  | 'cancelled'
  | 'storage'
  | 'notZip'
  | 'damaged'
  | 'missingTable'
  | 'badTable'
  | 'noTrains'
  | 'tooLarge';

export interface FeedFailure {
  readonly code: FeedFailureCode;
  /** The particulars, in English: "stops.txt has no column stop_id". */
  readonly detail: string;
}

/** Carries a failure out of deep loops, to the boundary that returns it. */
export class FeedError extends Error {
  readonly failure: FeedFailure;

  constructor(code: FeedFailureCode, detail: string) {
    super(detail);
    this.failure = { code, detail };
  }
}
