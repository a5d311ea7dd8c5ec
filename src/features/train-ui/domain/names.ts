import {
  distinct,
  shortName,
  type Station,
  type Train,
} from '@train-timetable-map/timetable';

import type { Translate } from '@/core/i18n';

/** "7/27". Empty for trains without numbers. */
export function sectionsNumber(trains: readonly Train[]): string {
  if (trains.length === 1) return trains[0]!.number;
  return distinct(trains.map(({ number }) => number).filter(Boolean)).join('/');
}

/** "Empire Builder 7/27", or "Sunset Limited 1 / Texas Eagle 421". */
export function sectionsName(trains: readonly Train[]): string {
  const first = trains[0]!;
  if (trains.length === 1) return first.fullName;
  const around = ({ fullName, number }: Train): string[] => {
    const at = number ? fullName.lastIndexOf(number) : -1;
    return at < 0
      ? []
      : [fullName.slice(0, at), fullName.slice(at + number.length)];
  };
  const [before, after] = around(first);
  const isOneName =
    before !== undefined &&
    trains.map(around).every(([b, a]) => b === before && a === after);
  return isOneName
    ? before + sectionsNumber(trains) + after
    : distinct(trains.map(({ fullName }) => fullName)).join(' / ');
}

/** "Chicago to Seattle". */
export const formatJourney = (
  t: Translate,
  { from, to }: { readonly from: Station; readonly to: Station }
): string => t('train.journey', { from: shortName(from), to: shortName(to) });
