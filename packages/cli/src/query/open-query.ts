import {
  ALERT_EXPIRY_SEC,
  isUpToDate,
  type LiveData,
  liveExpiresAt,
  MARKETS,
  MAX_LIVE_BYTES,
  MINUTE,
  readAlerts,
  readLiveData,
  type Snapshot,
  systemClock,
  type Timetable,
  withLive,
} from '@train-timetable-map/timetable';

import { readUpTo } from '../feeds/read-file';
import { remark } from '../terminal';
import { type FeedOptions, loadTimetable } from './load-timetable';

/** The options that every query command takes. */
export interface QueryOptions extends FeedOptions {
  readonly realtime?: string;
  readonly at?: number;
  readonly json?: boolean;
}

export interface Query {
  readonly snapshot: Snapshot;
  readonly now: number;
}

/** These trips were read, and leaving them out loses no ride. */
const HARMLESS_SKIP = /: (duplicate run|fewer than two calls)$/;

function remarkOnUnreadableRows({ report }: Timetable): void {
  const faults = Object.entries(report.skipped)
    .filter(([reason]) => !HARMLESS_SKIP.test(reason))
    .map(([reason, count]) => `${reason} (${count})`);
  if (faults.length === 0) return;
  remark(
    `Some rows of the feed could not be read, so the answer may be wrong. ${faults.join('; ')}`
  );
}

function readUpdates(
  timetable: Timetable,
  message: Uint8Array,
  { realtime, market }: QueryOptions,
  now: number
): LiveData | null {
  const live = readLiveData(timetable, message, now);
  if (live.isErr()) {
    if (live.error === 'damaged') {
      throw new Error(`${realtime} is not a whole GTFS-Realtime message.`);
    }
    remark('Live data is unavailable: hardly any update matches this feed.');
    return null;
  }
  if (isUpToDate(live.value, now)) return live.value;
  const { timestamp } = live.value;
  const intervalSec = (market && MARKETS[market].realtime?.intervalSec) ?? 0;
  const isUsed = now <= liveExpiresAt(live.value, timestamp, intervalSec);
  const age = `${Math.round((now - timestamp) / MINUTE)} minutes old`;
  remark(`Live data is ${age}${isUsed ? '' : ', and not used'}.`);
  return isUsed ? live.value : null;
}

async function addRealtime(
  timetable: Timetable,
  options: QueryOptions,
  now: number
): Promise<Snapshot> {
  if (!options.realtime) return withLive(timetable, null);
  const { market } = options;
  if (market && MARKETS[market].isTimetableOnly) {
    remark(
      `${market} times come from the timetable alone; --realtime is not used.`
    );
    return withLive(timetable, null);
  }
  const message = await readUpTo(MAX_LIVE_BYTES, options.realtime);
  const live = readUpdates(timetable, message, options, now);
  if (live) return withLive(timetable, live);
  // Alerts outlast trip updates that are too old, or about other trips.
  const alerts = readAlerts(message, now)!.filter(
    ({ timestamp }) => now <= timestamp + ALERT_EXPIRY_SEC
  );
  return { timetable, live, alerts };
}

/** Imports the feed as the app would. Throws an error that names the cause. */
export async function openQuery(options: QueryOptions): Promise<Query> {
  const now = options.at ?? Math.floor(systemClock());
  const timetable = await loadTimetable(options);
  remarkOnUnreadableRows(timetable);
  return { snapshot: await addRealtime(timetable, options, now), now };
}
