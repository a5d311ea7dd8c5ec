import { MINUTE } from '@/core/clock';
import type { Locale } from '@/core/i18n/locale';
import {
  type Day,
  localDay,
  offsetAt,
  type Station,
  type StopTime,
  wallClock,
  zoneLabel,
} from '@/features/timetable/domain';

import {
  type Call,
  callOf,
  expectedAt,
  sentence,
  type TimeWords,
  wordTime,
} from './word-time';

/** From this wait on, a stop shows both its arrival and its departure. */
const LONG_STOP = 5 * MINUTE;

export interface StopWords {
  readonly station: Station;
  /** Only at a long stop. */
  readonly arrival: TimeWords | null;
  /** The departure, or the arrival where nobody gets on. */
  readonly time: TimeWords;
  /** Platform, length of the stop, boarding rules. */
  readonly notes: readonly string[];
  /** The ride to the next stop; null at the last. */
  readonly ride: string | null;
  /** A new day or another zone, met on that ride. */
  readonly changes: readonly string[];
  readonly spoken: string;
}

/** The local date on which the first stop is left, as planned. */
export function departureDay(stops: readonly StopTime[]): Day {
  const { station, time } = callOf(stops[0]!, 'dep');
  return localDay(station, time);
}

interface Shown {
  readonly arrival: Call | null;
  readonly main: Call;
  /** Whether `main` is the departure. */
  readonly leaves: boolean;
}

/** The calls that a stop shows: two at a long stop, else one. */
function callsShown(stop: StopTime, isFirst: boolean, isLast: boolean): Shown {
  const [arrival, departure] = [callOf(stop, 'arr'), callOf(stop, 'dep')];
  if (isFirst) return { arrival: null, main: departure, leaves: true };
  if (isLast) return { arrival: null, main: arrival, leaves: false };
  if (departure.time - arrival.time >= LONG_STOP && !stop.skipped) {
    return { arrival, main: departure, leaves: true };
  }
  const leaves = stop.canBoard;
  return { arrival: null, main: leaves ? departure : arrival, leaves };
}

function changesBetween({ t, format }: Locale, from: Call, to: Call): string[] {
  const [left, reached] = [expectedAt(from), expectedAt(to)];
  const changes: string[] = [];
  if (localDay(to.station, reached) !== localDay(from.station, left)) {
    changes.push(format.date(wallClock(to.station, reached)));
  }
  const shift = offsetAt(to.station, reached) - offsetAt(from.station, left);
  if (shift !== 0) {
    changes.push(
      t(shift > 0 ? 'train.stops.zoneForward' : 'train.stops.zoneBack', {
        duration: format.duration(Math.abs(shift)),
        zone: zoneLabel(to.station, reached),
      })
    );
  }
  return changes;
}

/** A timeline's stops. The first shows its departure, the last its arrival. */
export function wordStops(
  locale: Locale,
  stops: readonly StopTime[],
  baseDay: Day = departureDay(stops)
): StopWords[] {
  const { t, format } = locale;
  const isCancelled = stops.every(({ skipped }) => skipped);
  const word = (call: Call): TimeWords =>
    wordTime(
      locale,
      isCancelled ? { ...call, withdrawn: 'cancelled' } : call,
      baseDay
    );
  const shown = stops.map((stop, index) =>
    callsShown(stop, index === 0, index === stops.length - 1)
  );

  return stops.map((stop, index) => {
    const { main, leaves, ...calls } = shown[index]!;
    const next = shown[index + 1];
    const reached = next && (next.arrival ?? next.main);
    const isBetween = index > 0 && next !== undefined;
    const arrival = calls.arrival && word(calls.arrival);
    const time = word(main);
    const wait = calls.arrival
      ? expectedAt(main) - expectedAt(calls.arrival)
      : 0;
    const ride = reached
      ? Math.floor(expectedAt(reached) / MINUTE) -
        Math.floor(expectedAt(main) / MINUTE)
      : 0;
    const platform =
      stop.platform && t('train.platform', { platform: stop.platform });
    const rule =
      isBetween &&
      ((!stop.canBoard && t('train.stops.setDownOnly')) ||
        (!stop.canAlight && t('train.stops.pickUpOnly')));
    const changes = reached ? changesBetween(locale, main, reached) : [];
    return {
      station: stop.station,
      arrival,
      time,
      notes: [
        platform,
        wait >= MINUTE &&
          t('train.stops.waits', { duration: format.duration(wait) }),
        rule,
        stop.estimated && t('train.stops.estimated'),
        time.pass ?? arrival?.pass,
      ].filter((note): note is string => Boolean(note)),
      ride: ride > 0 && !isCancelled ? format.duration(ride * MINUTE) : null,
      changes,
      spoken: sentence(
        stop.station.name,
        arrival && t('train.stops.arrives', { time: arrival.spoken }),
        t(leaves ? 'train.stops.departs' : 'train.stops.arrives', {
          time: time.spoken,
        }),
        platform,
        rule,
        ...changes
      ),
    };
  });
}
