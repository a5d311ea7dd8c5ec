import { joinArrays } from '../../common/typed-arrays';
import { type Coords, lengthOf, reversed } from '../geometry/polyline';
import { type HopPath, RAIL_LINES, STRAIGHT, type Stretch } from './hop-path';

export const stretchesOf = (path: HopPath): readonly Stretch[] =>
  path.stretches ?? [
    { coords: path.coords, isInvented: path.sourceRank === STRAIGHT },
  ];

export const reversedStretches = (stretches: readonly Stretch[]): Stretch[] =>
  stretches
    .map(({ coords, isInvented }) => ({ coords: reversed(coords), isInvented }))
    .reverse();

export const reversedPath = (path: HopPath): HopPath =>
  path.opposite ?? {
    sourceRank: path.sourceRank,
    coords: reversed(path.coords),
    stretches: path.stretches && reversedStretches(path.stretches),
    routedMetres: path.routedMetres,
    opposite: path,
    isGap: path.isGap,
  };

export const metresOf = (path: HopPath): number =>
  path.routedMetres ?? lengthOf(path.coords);

export const inventedMetres = (stretches: readonly Stretch[]): number =>
  stretches.reduce(
    (sum, { coords, isInvented }) => sum + (isInvented ? lengthOf(coords) : 0),
    0
  );

const joined = (lines: readonly Coords[]): Coords =>
  lines.length === 1 ? lines[0]! : joinArrays(Int32Array, lines);

const isPoint = ({ coords }: Stretch): boolean =>
  coords.every((value, i) => value === coords[i & 1]);

/** Joins neighbours of one kind, and drops the stretches that lead nowhere. */
export function merged(stretches: readonly Stretch[]): Stretch[] {
  const groups: { lines: Coords[]; isInvented: boolean }[] = [];
  for (const stretch of stretches) {
    if (isPoint(stretch)) continue;
    const { coords, isInvented } = stretch;
    const last = groups[groups.length - 1];
    if (last?.isInvented === isInvented) last.lines.push(coords);
    else groups.push({ lines: [coords], isInvented });
  }
  if (groups.length === 0) return stretches.slice(0, 1);
  return groups.map(({ lines, isInvented }) => ({
    coords: joined(lines),
    isInvented,
  }));
}

/** The path along the stretches. It counts as straight if most of it is invented. */
export function pathAlong(
  parts: readonly Stretch[],
  sourceRank = RAIL_LINES
): HopPath {
  const stretches = merged(parts);
  const coords = joined(stretches.map((stretch) => stretch.coords));
  const invented = inventedMetres(stretches);
  const isStraight = invented > 0 && invented * 2 > lengthOf(coords);
  return {
    sourceRank: isStraight ? STRAIGHT : sourceRank,
    coords,
    stretches: stretches.length > 1 ? stretches : undefined,
  };
}
