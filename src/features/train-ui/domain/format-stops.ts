import {
  DAY,
  type Day,
  localDay,
  MINUTE,
  offsetAt,
  type Station,
  type StopTime,
  zoneLabel,
} from '@train-timetable-map/timetable';

import type { Locale } from '@/core/i18n/locale';
import type { BoardStart } from '@/features/timetable/domain';

import {
  type Call,
  callOf,
  expectedAt,
  formatTime,
  sentence,
  startOfMinute,
  type TimeTexts,
} from './format-time';

/** From this wait on, a stop shows both its arrival and its departure. */
const LONG_STOP = 5 * MINUTE;

export interface StopTexts {
  readonly station: Station;
  /** Only at a long stop, or the current one. */
  readonly arrival: TimeTexts | null;
  /** The departure, or the arrival where nobody gets on. */
  readonly time: TimeTexts;
  /** Platform, length of the stop, boarding rules. */
  readonly notes: readonly string[];
  /** The board that starts with this train. */
  readonly board: BoardStart;
  /** The date, at the first stop that is reached on a new day. */
  readonly newDay: string | null;
  /** The ride to the next stop; null at the last. */
  readonly ride: string | null;
  /** Says so where the clocks change on that ride. */
  readonly clockShift: string | null;
  readonly spoken: string;
}

/** The local date on which the first stop is left, as planned. */
function departureDay(stops: readonly StopTime[]): Day {
  const { station, time } = callOf(stops[0]!, 'dep');
  return localDay(station, time);
}

interface ShownCalls {
  readonly arrival: Call | null;
  readonly main: Call;
  /** Whether `main` is the departure. */
  readonly leaves: boolean;
}

/** The calls that a stop shows: two at a long stop, else one. */
function callsShown(
  stop: StopTime,
  isFirst: boolean,
  isLast: boolean,
  longStop: number
): ShownCalls {
  const [arrival, departure] = [callOf(stop, 'arr'), callOf(stop, 'dep')];
  if (isFirst) return { arrival: null, main: departure, leaves: true };
  if (isLast) return { arrival: null, main: arrival, leaves: false };
  if (departure.time - arrival.time >= longStop && !stop.skipped) {
    return { arrival, main: departure, leaves: true };
  }
  const leaves = stop.canBoard;
  return { arrival: null, main: leaves ? departure : arrival, leaves };
}

function formatClockShift(
  { t, format }: Locale,
  from: Call,
  to: Call
): string | null {
  const reached = expectedAt(to);
  const shift =
    offsetAt(to.station, reached) - offsetAt(from.station, expectedAt(from));
  if (shift === 0) return null;
  return t(shift > 0 ? 'train.stops.zoneForward' : 'train.stops.zoneBack', {
    duration: format.duration(Math.abs(shift)),
    zone: zoneLabel(to.station, reached),
  });
}

/** A stop that spans midnight belongs to the day of its arrival. */
const dayOf = ({ arrival, main }: ShownCalls): Day =>
  localDay(main.station, expectedAt(arrival ?? main));

/** The start of the minute in which a board expects the call. */
const listedAt = ({ time, delaySec }: Call): number =>
  startOfMinute(time + (delaySec ?? 0));

/**
 * A timeline's stops. The first shows its departure, the last its arrival.
 * The `current` one shows both wherever they differ, as the status names either.
 */
export function formatStops(
  locale: Locale,
  stops: readonly StopTime[],
  baseDay: Day = departureDay(stops),
  current?: number
): StopTexts[] {
  const { t, format } = locale;
  const isCancelled = stops.every(({ skipped }) => skipped);
  const formatCall = (call: Call): TimeTexts =>
    formatTime(
      locale,
      isCancelled ? { ...call, withdrawn: 'cancelled' } : call,
      baseDay
    );
  const shown = stops.map((stop, index) =>
    callsShown(
      stop,
      index === 0 || stop.arr === null,
      index === stops.length - 1 || stop.dep === null,
      index === current ? MINUTE : LONG_STOP
    )
  );

  return stops.map((stop, index) => {
    const { main, leaves, ...calls } = shown[index]!;
    // A ride leads past the stops that the train leaves out.
    const next = stop.skipped
      ? undefined
      : shown.find((_, i) => i > index && !stops[i]!.skipped);
    const reached = next && (next.arrival ?? next.main);
    const isBetween =
      index > 0 &&
      index < stops.length - 1 &&
      stop.arr !== null &&
      stop.dep !== null;
    const arrival = calls.arrival && formatCall(calls.arrival);
    const time = formatCall(main);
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
    const request =
      stop.onRequest && !stop.skipped && t('train.stops.onRequest');
    const clockShift = reached ? formatClockShift(locale, main, reached) : null;
    const day = dayOf(shown[index]!);
    const isNewDay = index > 0 && day !== dayOf(shown[index - 1]!);
    return {
      station: stop.station,
      arrival,
      time,
      notes: [
        platform,
        wait >= MINUTE &&
          t('train.stops.waits', { duration: format.duration(wait) }),
        rule,
        request,
        stop.estimated && t('train.stops.estimated'),
        time.pass ?? arrival?.pass,
      ].filter((note): note is string => Boolean(note)),
      ride: ride > 0 ? format.duration(ride * MINUTE) : null,
      clockShift,
      board: {
        kind: leaves && stop.canBoard ? 'departures' : 'arrivals',
        at: listedAt(stop.canBoard ? main : (calls.arrival ?? main)),
      },
      newDay: isNewDay ? format.date(day * DAY) : null,
      spoken: sentence(
        stop.station.name,
        arrival && t('train.stops.arrives', { time: arrival.spoken }),
        t(leaves ? 'train.stops.departs' : 'train.stops.arrives', {
          time: time.spoken,
        }),
        platform,
        rule,
        request,
        clockShift
      ),
    };
  });
}
