import { readLinkTime } from '@/core/time/link-time';
import type { BoardStart } from '@/features/timetable/domain';

/** What a `stationPath` asks for. Without a valid time, it opens at now. */
export function readStart(kind = '', time = ''): BoardStart | undefined {
  const at = readLinkTime(time);
  if (at === null) return undefined;
  return { kind: kind === 'arrivals' ? kind : 'departures', at };
}
