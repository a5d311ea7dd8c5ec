import {
  ALERT_EXPIRY_SEC,
  coverageAt,
  formatDay,
  identifyStation,
  isUpToDate,
  type LiveData,
  liveExpiresAt,
  MARKETS,
  MAX_LIVE_BYTES,
  MINUTE,
  readAlerts,
  readLiveData,
  searchStations,
  type Snapshot,
  type Station,
  systemClock,
  type Timetable,
  withLive,
} from '@train-timetable-map/timetable';

import { readUpTo } from '../feeds/import-files';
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
  if (options.market === 'US') {
    remark('US times come from the timetable alone; --realtime is not used.');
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

const STATIONS_NAMED = 8;

/** By its id, its code in any case, or a name that only it has. */
export function requireStation(timetable: Timetable, text: string): Station {
  const meant = identifyStation(timetable, text);
  if (meant.length === 1) return meant[0]!;
  const likely = (meant.length > 0 ? meant : searchStations(timetable, text))
    .slice(0, STATIONS_NAMED)
    .map(({ id, name }) => `${name} (${id})`);
  const fault =
    meant.length > 0
      ? `"${text}" fits ${meant.length} stations.`
      : `No train calls at a station with the id, code or name "${text}".`;
  const hint =
    likely.length > 0
      ? `Did you mean ${likely.join('; ')}?`
      : 'Find ids with "search --by station".';
  throw new Error(`${fault} ${hint}`);
}

/** Why a query found nothing: the timetable's span if that is it, or `usual`. */
export function whyEmpty({ snapshot, now }: Query, usual: string): string {
  const { timetable } = snapshot;
  return {
    notStarted: `The timetable starts on ${formatDay(timetable.firstFullDay)}.`,
    current: usual,
    ended: `The timetable ended on ${formatDay(timetable.lastDay)}.`,
  }[coverageAt(timetable, now)];
}
