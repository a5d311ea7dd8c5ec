/** For the import alone: a packed timetable carries its own offsets. */
import moment from 'moment-timezone';

import { HOUR } from '../common/clock';
import { type Day, formatDay } from './days';

/** As `serviceDayStart`, by the name of a zone. */
export const dayStartIn = (zone: string, day: Day): number =>
  moment.tz(`${formatDay(day)}T12:00`, zone).unix() - 12 * HOUR;

/** The IANA zone's own spelling, or null if there is no such zone. */
export const knownZone = (name: string): string | null =>
  (/^[A-Za-z]/.test(name) && moment.tz.zone(name)?.name) || null;
