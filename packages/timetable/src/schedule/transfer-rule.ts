import { MINUTE } from '../common/clock';

/** No change is offered with less time, whatever the feed allows. */
export const SHORTEST_CHANGE = 10 * MINUTE;

/** The `seconds` of a forbidden change: longer than any wait. */
export const NO_CHANGE = 0x3fffffff;

export const TRANSFER_TYPE = {
  minimumTime: 2,
  forbidden: 3,
  stayAboard: 4,
  mustAlight: 5,
} as const;

/** The trains on one side of a change, by published ids. Empty means any. */
export interface TransferEnd {
  readonly stopId: string;
  readonly routeId: string;
  readonly tripId: string;
}

/** The least time that transfers.txt gives some changes within one station. */
export interface TransferRule {
  readonly from: TransferEnd;
  readonly to: TransferEnd;
  readonly seconds: number;
}
