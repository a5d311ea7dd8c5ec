import {
  callOfLeg,
  changeOf,
  type Connection,
  DAY,
  isWithdrawn,
  localDay,
  MINUTE,
  shortestChangeOf,
  shortName,
  type Snapshot,
  type Train,
} from '@train-timetable-map/timetable';

import type { Locale } from '@/core/i18n/locale';
import {
  type Call,
  expectedAt,
  formatTime,
  sentence,
  type TimeTexts,
} from '@/features/train-ui/domain';

export interface ConnectionTexts {
  readonly departure: TimeTexts;
  /** Its day mark counts from the departure. */
  readonly arrival: TimeTexts;
  /** A train that the feed cuts in legs is here once. */
  readonly trains: readonly Train[];
  /** "5 h 10 min · 1 change". */
  readonly summary: string;
  /** "40 min to change at Chicago". */
  readonly change: string | null;
  readonly spoken: string;
}

export function formatConnection(
  locale: Locale,
  snapshot: Snapshot,
  connection: Connection
): ConnectionTexts {
  const { t, format } = locale;
  const { legs, changes } = connection;
  const leaves = callOfLeg(snapshot, legs[0]!, 'dep');
  const arrives = callOfLeg(snapshot, legs.at(-1)!, 'arr');
  const departure = formatTime(locale, leaves);
  const day = localDay(leaves.station, expectedAt(leaves));
  const arrival = formatTime(locale, arrives, day);
  // Between the minutes that are shown, so that the figures add up.
  const minuteOf = (call: Call): number =>
    Math.floor(expectedAt(call) / MINUTE);
  const seconds = (minuteOf(arrives) - minuteOf(leaves)) * MINUTE;
  const trains = legs
    .filter(
      ({ train, staysAboard }, i) =>
        !staysAboard || train.fullName !== legs[i - 1]!.train.fullName
    )
    .map(({ train }) => train);
  const count =
    changes === 0
      ? t('connections.direct')
      : t('connections.changes', { count: changes });
  const change = changeOf(connection);
  const formatChange = (
    duration: (seconds: number) => string
  ): string | null =>
    change
      ? t('connections.changeAt', {
          duration: duration(Math.max(0, change.waitSec)),
          station: shortName(change.station),
        })
      : null;
  return {
    departure,
    arrival,
    trains,
    summary: `${format.duration(seconds)} · ${count}`,
    change: formatChange(format.duration),
    spoken: sentence(
      t('train.stops.departs', { time: departure.spoken }),
      t('train.stops.arrives', { time: arrival.spoken }),
      format.spokenDuration(seconds),
      count,
      format.list(trains.map(({ fullName }) => fullName)),
      formatChange(format.spokenDuration)
    ),
  };
}

/** What live data has done to a connection since it was found, if anything. */
export function formatDisruption(
  { t, format }: Locale,
  snapshot: Snapshot,
  connection: Connection
): string | null {
  if (isWithdrawn(snapshot, connection))
    return t('connections.details.withdrawn');
  const shortest = shortestChangeOf(snapshot, connection);
  if (shortest > DAY) return t('connections.details.forbidden');
  const duration = format.duration(shortest);
  return (changeOf(connection)?.waitSec ?? Infinity) < shortest
    ? t('connections.details.missed', { duration })
    : null;
}
