import type { BoardStart } from '@/features/timetable/domain';

/** What a `stationPath` asks for. Without a valid time, it opens at now. */
export function readStart(kind = '', at = ''): BoardStart | undefined {
  if (!/^\d{1,10}$/.test(at)) return undefined;
  return { kind: kind === 'arrivals' ? kind : 'departures', at: Number(at) };
}
