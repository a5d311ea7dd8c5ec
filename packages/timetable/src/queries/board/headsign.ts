import { remember } from '../../common/collections';
import { memoize } from '../../common/memoize';
import { callCountOf, stationAt } from '../../format/run';
import type { Station, Timetable } from '../../format/timetable';
import type { RunCall } from '../coupling';

const knownWords = memoize(
  (_timetable: Timetable) => new Map<string, string>()
);

/** Without case, accents and punctuation, and with a space at both ends. */
const plainWords = (text: string): string =>
  ` ${text} `
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[\s.,'’()/-]+/g, ' ');

/**
 * The sign on the train at a departure. Null if it has none, or if that is only
 * a name of the `terminus` or of the end of this leg.
 */
export function headsignAt(
  timetable: Timetable,
  { run: { trip }, call }: RunCall,
  terminus: Station
): string | null {
  const { labelHeadsign, tripLabels } = timetable.columns;
  const text = labelHeadsign[tripLabels[trip]! + call];
  if (!text) return null;
  const sign = timetable.text(text);
  const wordsOf = (name: string): string =>
    remember(knownWords(timetable), name, plainWords);
  const isNamed = (station: Station): boolean =>
    [station.name, ...timetable.aliasesOf(station)].some((name) =>
      wordsOf(name).includes(wordsOf(sign))
    );
  const legEnd = stationAt(timetable, trip, callCountOf(timetable, trip) - 1);
  return isNamed(terminus) || isNamed(legEnd) ? null : sign;
}
