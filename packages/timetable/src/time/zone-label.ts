import { HOUR, MINUTE } from '../common/clock';
import { seasonalOffsets, type Zone } from './zone';

type Labels = Readonly<Record<number, readonly [string, string]>>;

/** By standard offset in hours: with summer time, and without. */
const NORTH_AMERICA: Labels = {
  [-3.5]: ['NT', 'NST'],
  [-4]: ['AT', 'AST'],
  [-5]: ['ET', 'EST'],
  [-6]: ['CT', 'CST'],
  [-7]: ['MT', 'MST'],
  [-8]: ['PT', 'PST'],
  [-9]: ['AKT', 'AKST'],
};

const BY_REGION = new Map<string, Labels>([
  ['America', NORTH_AMERICA],
  ['US', NORTH_AMERICA],
  ['Canada', NORTH_AMERICA],
  ['Europe', { 0: ['WET', 'GMT'], 1: ['CET', 'CET'], 2: ['EET', 'EET'] }],
  [
    'Australia',
    { 8: ['AWT', 'AWST'], 9.5: ['ACT', 'ACST'], 10: ['AET', 'AEST'] },
  ],
]);

/** Zones that people do not name after their offset. */
const BY_NAME = new Map([
  ['America/Vancouver', 'PT'],
  ['America/Edmonton', 'MT'],
  ['America/Winnipeg', 'CT'],
  ['Europe/London', 'GMT/BST'],
  ['Europe/Dublin', 'GMT/IST'],
]);

function utcLabel(offset: number): string {
  if (offset === 0) return 'UTC';
  const minutes = Math.abs(offset) / MINUTE;
  const rest = minutes % 60 ? `:${minutes % 60}` : '';
  return `UTC${offset < 0 ? '-' : '+'}${Math.floor(minutes / 60)}${rest}`;
}

/** The zone's short name, the same all year: "ET", "MST", "CET". */
export function zoneLabel(
  place: { readonly zone: Zone },
  epoch: number
): string {
  const { name } = place.zone;
  const seasons = seasonalOffsets(place, epoch);
  const standard = Math.min(...seasons);
  const labels = BY_REGION.get(name.split('/')[0]!)?.[standard / HOUR];
  return (
    BY_NAME.get(name) ??
    labels?.[Math.max(...seasons) > standard ? 0 : 1] ??
    utcLabel(seasons[0]!)
  );
}
