import { HOUR, MINUTE } from '../common/clock';

/** Between two stops, as the crow flies. The fastest trains reach about 300. */
const TOP_KMH = 350;

/** Whether a train can go that far, given that times are rounded to a minute. */
export const isPossibleHop = (
  metres: number,
  seconds: number,
  topKmh = TOP_KMH
): boolean => metres <= ((seconds + MINUTE) * topKmh * 1000) / HOUR;
