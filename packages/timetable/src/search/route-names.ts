import { stepwise } from '../common/stepwise';
import type { Timetable } from '../format/timetable';
import { WordIndex } from './match';
import { trainReadings } from './readings';
import { findableText } from './words';

export const routeNamesOf = stepwise(function* (timetable: Timetable) {
  const { tripRouteName } = timetable.columns;
  const index = new WordIndex();
  const seen = new Set<number>();
  for (let trip = 0, last = -1; trip < tripRouteName.length; trip++) {
    if (tripRouteName[trip] === last) continue;
    last = tripRouteName[trip]!;
    if (!seen.has(last)) index.add([findableText(timetable.text(last))], '');
    seen.add(last);
    yield;
  }
  return index;
});

/** Whether the text is a route's name, with or without a number. */
export const namesRoute = (timetable: Timetable, text: string): boolean =>
  trainReadings(text.replace(/\d/g, '')).some(
    (words) => routeNamesOf(timetable.planned).find(words, 1).length > 0
  );
