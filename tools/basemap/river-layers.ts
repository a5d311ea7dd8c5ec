import type { LineString, Polygon, Position } from 'geojson';

import { squareKilometres } from '../sources/osm-water';
import { type MapFeature, mapFeature, type SourceLayer } from './layer';
import { indexPoints } from './point-index';
import { rankedFeatures } from './ranked-features';

/** Below this zoom Natural Earth's few rivers are enough. */
const FIRST_GSHHG_ZOOM = 7;
/** Lines are resampled at this step, about 200 m, so that counts are lengths. */
const STEP_DEGREES = 0.002;
/** How many points up and down a river a piece of water bears on. */
const REACH = 50;
/** A piece this near a line is taken for its river; after fitting, for its proof. */
const METRES = { fits: 1500, confirms: 350 };
const FEWEST_CONFIRMATIONS = 3;
/** The middle of a larger piece may lie inside a bend. */
const LARGEST_PIECE_KM2 = 1;

function middleOf([, ...corners]: Position[]): Position {
  return [0, 1].map(
    (axis) =>
      corners.reduce((sum, corner) => sum + corner[axis]!, 0) / corners.length
  );
}

function resample({ coordinates }: LineString): Position[] {
  return coordinates.flatMap(([lon, lat], i) => {
    const [toLon, toLat] = coordinates[i + 1] ?? [lon, lat];
    const [east, north] = [toLon! - lon!, toLat! - lat!];
    const length = Math.round(Math.hypot(east, north) / STEP_DEGREES) || 1;
    return Array.from({ length }, (_, step) => [
      lon! + (east * step) / length,
      lat! + (north * step) / length,
    ]);
  });
}

/** A piece of water, and the index of a line's point that is nearest to it. */
type Match = readonly [water: Position, at: number];
type FindMatches = (line: Position[], metres: number) => Match[];

function matcher(water: Position[]): FindMatches {
  const waterNear = indexPoints(water);
  return (line, metres) => {
    const lineNear = indexPoints(line);
    const near = new Set(line.flatMap((point) => waterNear(point, metres)));
    return [...near].map((i) => [
      water[i]!,
      lineNear(water[i]!, Infinity, 1)[0]!,
    ]);
  };
}

/** Moves each point by the mean offset of the water up and down from it. */
function fit(line: Position[], matches: readonly Match[]): Position[] {
  return line.map(([lon, lat], i) => {
    // Starts at one, so that a lone piece moves the line only half way.
    let [east, north, weights] = [0, 0, 1];
    for (const [water, at] of matches) {
      const weight = 1 - Math.abs(at - i) / REACH;
      if (weight <= 0) continue;
      east += weight * (water[0]! - line[at]![0]!);
      north += weight * (water[1]! - line[at]![1]!);
      weights += weight;
    }
    return [lon! + east / weights, lat! + north / weights];
  });
}

/**
 * GSHHG's rivers have the right shape but can lie a kilometre off, so they are
 * fitted to OpenStreetMap's pieces of river. The stretches that then run
 * through such pieces are `confirmed-rivers`, which alone are drawn close up.
 */
export async function riverLayers(
  rivers: readonly LineString[],
  pieces: readonly Polygon[]
): Promise<SourceLayer[]> {
  const rings = pieces.map(({ coordinates }) => coordinates[0]!);
  const isSmall = (ring: Position[]): boolean =>
    squareKilometres(ring) <= LARGEST_PIECE_KM2;
  const middles = rings.filter(isSmall).map(middleOf);
  const matchesOf = matcher(middles);
  const proofsOf = matcher([
    ...middles,
    ...rings.flatMap((ring) => (isSmall(ring) ? [] : ring.slice(1))),
  ]);
  const confirmed: MapFeature[] = [];
  const others: MapFeature[] = [];
  for (const river of rivers) {
    const rough = resample(river);
    const line = fit(rough, matchesOf(rough, METRES.fits));
    const proofs = proofsOf(line, METRES.confirms);
    const isConfirmed = line.map(
      (_, i) =>
        proofs.filter(([, at]) => Math.abs(at - i) < REACH).length >=
        FEWEST_CONFIRMATIONS
    );
    for (let start = 0, end = 1; end < line.length; end++) {
      if (isConfirmed[end] === isConfirmed[start] && end < line.length - 1)
        continue;
      const coordinates = line.slice(start, end + 1);
      (isConfirmed[start] ? confirmed : others).push(
        mapFeature({ type: 'LineString', coordinates }, FIRST_GSHHG_ZOOM)
      );
      start = end;
    }
  }
  const main = (
    await rankedFeatures('physical/ne_10m_rivers_lake_centerlines', 0)
  ).map((river) => ({ ...river, before: FIRST_GSHHG_ZOOM }));
  return [
    {
      name: 'rivers',
      detail: [...main, ...others],
      outline: [],
      tolerance: 0.6,
    },
    {
      name: 'confirmed-rivers',
      detail: confirmed,
      outline: [],
      tolerance: 0.3,
    },
  ];
}
