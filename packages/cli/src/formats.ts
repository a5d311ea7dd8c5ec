import {
  formatDay,
  localDay,
  MINUTE,
  type Run,
  type RunName,
  type Station,
  type Train,
  wallClock,
} from '@train-timetable-map/timetable';

/** "17:05" at the station. */
export function localTime(station: Station, epoch: number): string {
  return new Date(wallClock(station, epoch) * 1000).toISOString().slice(11, 16);
}

/** "2027-01-06" at the station. */
export function localDate(station: Station, epoch: number): string {
  return formatDay(localDay(station, epoch));
}

/** "1 h 5 min", "2 h" or "0 min". */
export function formatDuration(seconds: number): string {
  const total = Math.round(seconds / MINUTE);
  const [hours, minutes] = [Math.floor(total / 60), total % 60];
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

export function signedMinutes(delaySec: number | null): string | null {
  if (delaySec === null) return null;
  const minutes = Math.trunc(delaySec / MINUTE);
  return `${minutes < 0 ? '' : '+'}${minutes} min`;
}

/** "Chicago Union Station, IL (CHI)". */
export const nameAndId = ({ id, name }: Pick<Station, 'id' | 'name'>): string =>
  `${name} (${id})`;

/** How every command's JSON names a run. */
export const runFields = (
  { id, number, fullName }: Train,
  { day }: Run
): RunName & Pick<Train, 'number' | 'fullName'> => ({
  trainId: id,
  number,
  serviceDate: formatDay(day),
  fullName,
});
