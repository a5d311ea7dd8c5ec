import {
  findRun,
  isSameRun,
  MARKET_CODES,
  type MarketCode,
  type Snapshot,
  type TrainRun,
  wallClock,
} from '@train-timetable-map/timetable';
import * as z from 'zod';

import type { StoredFormat } from '@/core/storage';

import { followedStopSchema } from './followed-stops';

/** What the timetable last said, for when its market is not the one loaded. */
const runSummarySchema = z.object({
  fullName: z.string(),
  origin: z.string(),
  destination: z.string(),
  departs: z.number(),
  /** The same instant on the origin's clock. */
  departsWall: z.number(),
  arrives: z.number(),
  /** False if the run has left the timetable, or is cancelled. */
  isRunning: z.boolean(),
});

const followSchema = z.object({
  id: z.string(),
  marketCode: z.enum(MARKET_CODES),
  trainId: z.string(),
  serviceDate: z.string(),
  notify: z.boolean(),
  /** It notifies only while this account is signed in; null for always. */
  accountId: z.string().nullable(),
  /** The alerts that have been given, each of which comes once. */
  alerted: z.array(
    z.enum(['delay', 'cancelled', 'boardingSkipped', 'alightingSkipped'])
  ),
  outline: runSummarySchema,
  boarding: followedStopSchema.optional(),
  alighting: followedStopSchema.optional(),
});

const dataSchema = z.object({
  follows: z.array(followSchema),
  /** The last notification tap that was acted on. */
  lastTap: z.string().nullable(),
});

export type RunSummary = z.infer<typeof runSummarySchema>;
export type FollowedTrain = z.infer<typeof followSchema>;
export type FollowData = z.infer<typeof dataSchema>;

export const FOLLOWS_FORMAT: StoredFormat<FollowData> = {
  key: 'follows',
  schema: dataSchema,
  initial: { follows: [], lastTap: null },
  // Version 2 adds the user's stops. A follow without them is of the whole run.
  migrations: [(older) => older],
};

/** Null for a train that makes no stop to get on or off at. */
export function summaryOf(run: TrainRun): RunSummary | null {
  const [first, last] = [run.stops[0], run.stops.at(-1)];
  if (!first?.dep || !last?.arr) return null;
  return {
    fullName: run.train.fullName,
    origin: first.station.name,
    destination: last.station.name,
    departs: first.dep,
    departsWall: wallClock(first.station, first.dep),
    arrives: last.arr,
    isRunning: !run.cancelled,
  };
}

/** The follow of this run, even if a feed update has since changed its id. */
export function followOf(
  follows: readonly FollowedTrain[],
  at: { readonly market: MarketCode; readonly snapshot: Snapshot },
  { legs }: TrainRun
): FollowedTrain | undefined {
  return follows.find((follow) => {
    const run =
      follow.marketCode === at.market && findRun(at.snapshot.timetable, follow);
    return run && legs.some((leg) => isSameRun(leg.run, run));
  });
}

export const isNotifying = (
  follow: FollowedTrain,
  accountId: string | null
): boolean => follow.notify && (follow.accountId ?? accountId) === accountId;
