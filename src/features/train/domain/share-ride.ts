import type {
  MarketCode,
  StopTime,
  TrainRun,
} from '@train-timetable-map/timetable';

import type { Locale } from '@/core/i18n/locale';
import {
  type ByEnd,
  formatJourney,
  formatRideLine,
  RIDE_ENDS,
  type RideCall,
  rideCallOf,
  type RideEnd,
  servedStops,
} from '@/features/train-ui/domain';

import type { CalendarEvent } from './calendar-file';

/** An open end is the train's own, but meeting a train has no start. */
function stopsToShare(
  run: TrainRun,
  { boarding, alighting }: ByEnd<StopTime>
): { readonly boarding?: StopTime; readonly alighting: StopTime } {
  if (alighting) return { boarding, alighting };
  const stops =
    boarding && rideCallOf(run, boarding, 'boarding').withdrawn
      ? run.stops
      : servedStops(run);
  return { boarding: boarding ?? stops[0], alighting: stops.at(-1)! };
}

function formatLines(
  locale: Locale,
  stops: ByEnd<StopTime>,
  callAt: (stop: StopTime, end: RideEnd) => RideCall
): string[] {
  return RIDE_ENDS.flatMap((end) => {
    const stop = stops[end];
    return stop
      ? formatRideLine(locale, end, callAt(stop, end), { withDate: true })
      : [];
  });
}

export function formatSharedRide(
  locale: Locale,
  run: TrainRun,
  mine: ByEnd<StopTime>
): string {
  const lines = formatLines(locale, stopsToShare(run, mine), (stop, end) =>
    rideCallOf(run, stop, end)
  );
  return [run.train.fullName, ...lines].join('\n');
}

/** At the planned times, since a calendar never hears that a delay has shrunk. */
export function calendarEventOf(
  locale: Locale,
  run: TrainRun,
  mine: ByEnd<StopTime>,
  { market, url }: { readonly market: MarketCode; readonly url: string }
): CalendarEvent {
  const stops = stopsToShare(run, mine);
  const { boarding, alighting } = stops;
  const planned = (stop: StopTime, end: RideEnd): RideCall =>
    rideCallOf(run, stop, end, { asPlanned: true });
  const end = planned(alighting, 'alighting').time;
  const { station } = boarding ?? alighting;
  const journey = formatJourney(locale.t, {
    from: (boarding ?? run.stops[0]!).station,
    to: alighting.station,
  });
  const id = [market, run.trainId, run.serviceDate, station.id]
    .map(encodeURIComponent)
    .join('/');
  return {
    uid: `${id}@train-timetable-map`,
    summary: `${run.train.fullName}: ${journey}`,
    description: [...formatLines(locale, stops, planned), url].join('\n'),
    location: station.name,
    url,
    start: boarding ? planned(boarding, 'boarding').time : end,
    end,
  };
}
