import moment from 'moment-timezone';

import { DAY, MINUTE } from '../common/clock';
import type { TextPool } from '../common/pools';
import type { Schedule } from '../schedule/schedule';

/** Offsets are kept for this many days before and after the calendar. */
const MARGIN = 3 * 366;

interface ZoneColumns {
  readonly zoneName: number[];
  readonly zonePeriods: number[];
  readonly periodUntil: number[];
  readonly periodOffset: number[];
}

/**
 * Copies the zones' offsets into the timetable, so that the zone database is
 * needed only while importing.
 */
export function packZones(
  names: readonly string[],
  { firstDay, dayCount }: Schedule,
  texts: TextPool
): ZoneColumns {
  const from = (firstDay - MARGIN) * DAY;
  const to = (firstDay + dayCount + MARGIN) * DAY;
  const zonePeriods = [0];
  const periodUntil: number[] = [];
  const periodOffset: number[] = [];
  for (const name of names) {
    const { untils, offsets } = moment.tz.zone(name)!;
    for (let i = 0, until = from; until !== Infinity; i++) {
      until = untils[i]! / 1000 > to ? Infinity : untils[i]! / 1000;
      if (until <= from) continue;
      periodUntil.push(until);
      periodOffset.push(Math.round(-offsets[i]! * MINUTE));
    }
    zonePeriods.push(periodUntil.length);
  }
  return {
    zoneName: names.map((name) => texts.add(name)),
    zonePeriods,
    periodUntil,
    periodOffset,
  };
}
