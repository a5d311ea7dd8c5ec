import {
  HOUR,
  MINUTE,
  type Progress,
  progressOf,
  type Snapshot,
  type TrainRun,
} from '@train-timetable-map/timetable';

import type { Locale } from '@/core/i18n/locale';
import {
  type ByEnd,
  formatRideClock,
  isPast,
  RIDE_ENDS,
  type RideCall,
  rideCallOf,
  type RideEnd,
} from '@/features/train-ui/domain';

import type { FollowedStop } from './followed-stops';
import type { FollowedTrain } from './followed-train';

const ALERT_DELAY = 5 * MINUTE;

/** A skipped stop has no delay, but the user may still wait there for a late train. */
const UNKNOWN_DELAY = 2 * HOUR;

export interface Alert {
  /** Its notification replaces an earlier one on the same subject. */
  readonly subject: string;
  readonly format: (locale: Locale) => string;
  readonly isGiven: (follow: FollowedTrain) => boolean;
  readonly markGiven: (follow: FollowedTrain) => FollowedTrain;
}

const once = (
  kind: FollowedTrain['alerted'][number],
  subject: string,
  format: Alert['format']
): Alert => ({
  subject,
  format,
  isGiven: ({ alerted }) => alerted.includes(kind),
  markGiven: (follow) => ({ ...follow, alerted: [...follow.alerted, kind] }),
});

function cancellationAlert({
  outline,
  boarding,
  alighting,
}: FollowedTrain): Alert {
  return once('cancelled', 'alert', ({ t, format }) => {
    const stop = boarding ?? alighting;
    const station = stop?.stationName ?? outline.origin;
    const time = format.time(
      stop ? stop.time + stop.offset : outline.departsWall
    );
    return alighting && !boarding
      ? t('follow.arrivalCancelled', { station, time })
      : t('follow.cancelled', { origin: station, time });
  });
}

function delayAlert(call: RideCall | undefined): Alert | null {
  const delay = call?.delaySec ?? 0;
  if (!call || delay < ALERT_DELAY) return null;
  return once('delay', 'alert', (locale) =>
    locale.t('follow.delayed', {
      count: Math.floor(delay / MINUTE),
      station: call.stationName,
      time: formatRideClock(locale, call),
    })
  );
}

/** That the stop is left out, or has another platform. */
function stopAlert(
  end: RideEnd,
  { withdrawn, platform, stationName: station }: FollowedStop
): Alert | null {
  const subject = `${end}-alert`;
  if (withdrawn) {
    return once(`${end}Skipped`, subject, ({ t }) =>
      t(`ride.gone.${end}`, { station })
    );
  }
  if (!platform) return null;
  return {
    subject,
    format: ({ t }) => t('follow.newPlatform', { platform, station }),
    isGiven: (follow) => follow[end]?.announcedPlatform === platform,
    markGiven: (follow) => ({
      ...follow,
      [end]: follow[end] && { ...follow[end], announcedPlatform: platform },
    }),
  };
}

/** What the train does next, for a follow that names no stop. */
function nextCallOf(run: TrainRun, progress: Progress): RideCall | undefined {
  const isRunning = progress.state === 'running';
  const stop = isRunning
    ? run.stops[progress.stop]
    : run.stops.find(({ skipped }) => !skipped);
  if (!stop) return undefined;
  const arrives = isRunning && !progress.isAtStop && stop.arrDelaySec !== null;
  return rideCallOf(run, stop, arrives ? 'alighting' : 'boarding');
}

/** What live data has to say about the user's stops that are still to come. */
export function alertsOf(
  follow: FollowedTrain,
  run: TrainRun,
  snapshot: Snapshot,
  now: number
): Alert[] {
  const progress = progressOf(snapshot, run, now);
  if (progress.state === 'cancelled') {
    const ends = follow.alighting?.time ?? follow.outline.arrives;
    return now < ends ? [cancellationAlert(follow)] : [];
  }
  const coming = RIDE_ENDS.flatMap((end) => {
    const stop = follow[end];
    const leeway = stop?.withdrawn ? UNKNOWN_DELAY : 0;
    return stop && !isPast(stop, now - leeway) ? { end, stop } : [];
  });
  const watched =
    follow.boarding || follow.alighting || progress.state === 'finished'
      ? coming.find(({ stop }) => !stop.withdrawn)?.stop
      : nextCallOf(run, progress);
  return [
    delayAlert(watched),
    ...coming.map(({ end, stop }) => stopAlert(end, stop)),
  ].filter((alert) => alert !== null);
}

/** Of the alerts given, those that also hold for the newly chosen stops. */
export function alertsStillGiven(
  follow: FollowedTrain,
  stops: ByEnd<FollowedStop>
): FollowedTrain['alerted'] {
  const isSame = (end: RideEnd): boolean =>
    follow[end]?.time === stops[end]?.time;
  const holds = {
    cancelled: true,
    delay: isSame('boarding') && (!!stops.boarding || isSame('alighting')),
    boardingSkipped: isSame('boarding'),
    alightingSkipped: isSame('alighting'),
  };
  return follow.alerted.filter((kind) => holds[kind]);
}
