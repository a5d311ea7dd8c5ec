import { HOUR } from '../common/clock';
import { FeedError } from '../common/feed-failure';

const MB = 1024 * 1024;

/** Each lies above every real feed; docs/gtfs-input.md states them. */
export const LIMITS = {
  zipMembers: 2000,
  tableBytes: 4096 * MB,
  /** For what is unpacked in memory, such as a zip compressed in a zip. */
  wholeMemberBytes: 256 * MB,
  rowLength: 100_000,
  trainTrips: 2_000_000,
  trainCalls: 30_000_000,
  repeatedRuns: 200_000,
  repeatedCalls: 5_000_000,
  callsPerTrip: 2000,
  latestTime: 240 * HOUR,
} as const;

export function refuseOver(limit: number, count: number, what: string): void {
  if (count > limit) {
    throw new FeedError('tooLarge', `more than ${limit} ${what}`);
  }
}
