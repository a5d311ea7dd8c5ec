import {
  type AlertTexts,
  alertTexts,
  type ServiceAlert,
} from '@train-timetable-map/timetable';

import { printLine } from '../terminal';

const LISTED_NAMES = 3;

/** In the terminal's language where the publisher has it. */
export const inUserLanguage = (
  alerts: readonly ServiceAlert[]
): AlertTexts[] =>
  alerts.length === 0
    ? []
    : alertTexts(alerts, new Intl.DateTimeFormat().resolvedOptions().locale);

/** Each alert once, after the station or trains that it is about. */
export function printAlerts(
  subjects: readonly (readonly [name: string, alerts: readonly AlertTexts[]])[]
): void {
  const namesByText = new Map<string, Set<string>>();
  for (const [name, alerts] of subjects) {
    for (const { header, description, url } of alerts) {
      const text = [header, description, url].filter(Boolean).join(' - ');
      namesByText.set(
        text,
        (namesByText.get(text) ?? new Set<string>()).add(name)
      );
    }
  }
  for (const [text, names] of namesByText) {
    const more = names.size > LISTED_NAMES ? ' and others' : '';
    printLine(
      `Alert for ${[...names].slice(0, LISTED_NAMES).join(', ')}${more}: ${text}`
    );
  }
}
