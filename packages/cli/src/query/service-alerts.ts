import {
  alertsForTrain,
  type AlertTexts,
  alertTexts,
  type Run,
  type ServiceAlert,
  type Snapshot,
  trainRunOf,
} from '@train-timetable-map/timetable';

import { printLine } from '../terminal';

const LISTED_NAMES = 3;

/** In the terminal's language where the publisher has it. */
export const inUserLanguage = (alerts: readonly ServiceAlert[]): AlertTexts[] =>
  alertTexts(
    alerts,
    process.env.LC_ALL || process.env.LC_MESSAGES || process.env.LANG || 'en'
  );

export const allAlerts = ({
  alerts,
  live,
}: Snapshot): readonly ServiceAlert[] => alerts ?? live?.alerts ?? [];

export const trainAlerts = (snapshot: Snapshot, run: Run): AlertTexts[] =>
  allAlerts(snapshot).length === 0
    ? []
    : inUserLanguage(alertsForTrain(snapshot, trainRunOf(snapshot, run)));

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
