import type { Bounds } from '@train-timetable-map/timetable';
import type { LineString, Polygon, Position } from 'geojson';

import { readGshhgLakes } from '../sources/gshhg';
import { squareKilometres } from '../sources/osm-water';
import { boundsOf, isDetailed } from './coverage';
import { indexPoints } from './point-index';

/** A piece of river under `least` is noise, and one over `wide` no line can stand for. */
const RIVER_KM2 = { least: 0.4, wide: 8 };
const ALPS: Bounds = [5.5, 45.3, 14.5, 48.1];
const SMALLEST_ALPINE_LAKE_KM2 = 10;

const areaOf = ({ coordinates }: Polygon): number =>
  squareKilometres(coordinates[0]!);

/** Tells whether half of a piece's corners lie so near one of the points. */
function alongside(
  points: readonly Position[],
  metres: number
): (piece: Polygon) => boolean {
  const near = indexPoints(points);
  return ({ coordinates }) => {
    const corners = coordinates[0]!.slice(1);
    const close = corners.filter(
      (corner) => near(corner, metres, 1).length > 0
    );
    return 2 * close.length >= corners.length;
  };
}

/**
 * The coarse pieces of river that neither the coast nor a line draws better.
 * The others would only spill over the banks.
 */
export function undrawnRivers(
  pieces: readonly Polygon[],
  land: readonly Polygon[],
  lines: readonly LineString[]
): Polygon[] {
  const coast = land.flatMap(({ coordinates }) =>
    coordinates[0]!.filter(([lon, lat]) =>
      isDetailed([lon!, lat!, lon!, lat!], 2)
    )
  );
  const isOnCoast = alongside(coast, 1200);
  const isOnLine = alongside(
    lines.flatMap(({ coordinates }) => coordinates),
    1500
  );
  return pieces.filter(
    (piece) =>
      areaOf(piece) >= RIVER_KM2.least &&
      isDetailed(boundsOf(piece), 2) &&
      !isOnCoast(piece) &&
      (areaOf(piece) >= RIVER_KM2.wide || !isOnLine(piece))
  );
}

/**
 * The coarse grid breaks up the narrow lakes of the Alps, whose shores
 * railways follow, so GSHHG's outlines replace them.
 */
export async function withAlpineLakes(
  lakes: readonly Polygon[]
): Promise<Polygon[]> {
  const isAlpine = (lake: Polygon): boolean => {
    const [west, south, east, north] = boundsOf(lake);
    return (
      west > ALPS[0] && south > ALPS[1] && east < ALPS[2] && north < ALPS[3]
    );
  };
  const better = (await readGshhgLakes()).filter(
    (lake) => isAlpine(lake) && areaOf(lake) >= SMALLEST_ALPINE_LAKE_KM2
  );
  const isReplaced = alongside(
    better.flatMap(({ coordinates }) => coordinates[0]!),
    2000
  );
  return [
    ...better,
    ...lakes.filter((lake) => !(isAlpine(lake) && isReplaced(lake))),
  ];
}
