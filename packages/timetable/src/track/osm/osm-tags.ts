import { HIGH_SPEED } from '../rail/rail-costs';

export type OsmTags = Readonly<Record<string, string | undefined>>;

const NO_PASSENGERS = /^(industrial|military|test|science)$/;
const OUT_OF_USE = [
  'disused',
  'abandoned',
  'razed',
  'construction',
  'proposed',
];
/** Up to this many millimetres, a line is a park or field railway. */
const PARK_GAUGE = 600;
const KM_PER_MILE = 1.609;
const FASTEST = 400;

/** Tracks that trains take only where they must count as this slow. */
const SIDE_TRACK_SPEED = 40;

/**
 * Light rail is mostly trams, but the S-Bahn of Berlin and of Hamburg, with
 * its third rail, and lines without a tram's direct current carry trains.
 */
function carriesTrains({
  railway,
  electrified,
  voltage = '',
}: OsmTags): boolean {
  if (railway === 'light_rail') {
    return (
      electrified === 'rail' || electrified === 'no' || parseInt(voltage) > 750
    );
  }
  return railway === 'rail' || railway === 'narrow_gauge';
}

/** In km/h; 0 if it is not a speed. */
function parseSpeed(text = ''): number {
  const speed = parseFloat(text) * (text.includes('mph') ? KM_PER_MILE : 1);
  return speed >= 2 && speed <= FASTEST ? Math.round(speed) : 0;
}

/** A way's line speed in km/h, or 0 if no passenger train runs on it. */
export function lineSpeedOf(tags: OsmTags): number {
  const { service, usage = '' } = tags;
  const traffic = tags['railway:traffic_mode'];
  if (
    !carriesTrains(tags) ||
    NO_PASSENGERS.test(usage) ||
    OUT_OF_USE.some((key) => tags[key] === 'yes') ||
    parseInt(tags.gauge ?? '') <= PARK_GAUGE ||
    service === 'yard' ||
    (service === 'spur' && traffic !== 'passenger')
  ) {
    return 0;
  }
  if (service || traffic === 'freight') return SIDE_TRACK_SPEED;
  const tagged =
    parseSpeed(tags.maxspeed) ||
    parseSpeed(tags['maxspeed:forward']) ||
    parseSpeed(tags['maxspeed:backward']);
  if (tagged) return tagged;
  if (tags.highspeed === 'yes') return HIGH_SPEED;
  if (tags.railway !== 'rail') return 60;
  return usage === 'main' ? 120 : 80;
}
