import type { Bounds } from '../common/geo';
import {
  isApproximate,
  MICRODEGREES,
  significanceFor,
  type Track,
} from './track';

/** Longitude and latitude pairs, as in a GeoJSON LineString. */
type NetworkLine = [number, number][];

export interface NetworkLines {
  readonly exact: NetworkLine[];
  /** Straight lines for want of any track, to be drawn dashed. */
  readonly approximate: NetworkLine[];
}

export interface NetworkView {
  /** How far a line may stray from the track; about a pixel. */
  readonly toleranceMetres: number;
  /** Leaves out the hops that lie wholly outside. */
  readonly bounds?: Bounds;
}

/** The lines that draw the timetable's rail network. */
export function networkLines(
  track: Track,
  { toleranceMetres, bounds = [-180, -90, 180, 90] }: NetworkView
): NetworkLines {
  const { hopDrawn, hopBoxes, hopPoints, pointCoords, pointSignificance } =
    track;
  const [west, south, east, north] = bounds;
  const threshold = significanceFor(toleranceMetres);
  const lines: NetworkLines = { exact: [], approximate: [] };
  for (let hop = 0; hop < hopDrawn.length; hop++) {
    if (
      !hopDrawn[hop] ||
      hopBoxes[hop * 4]! > east * MICRODEGREES ||
      hopBoxes[hop * 4 + 1]! > north * MICRODEGREES ||
      hopBoxes[hop * 4 + 2]! < west * MICRODEGREES ||
      hopBoxes[hop * 4 + 3]! < south * MICRODEGREES
    ) {
      continue;
    }
    const line: NetworkLine = [];
    for (let i = hopPoints[hop]!, end = hopPoints[hop + 1]!; i < end; i++) {
      if (pointSignificance[i]! <= threshold) continue;
      line.push([
        pointCoords[i * 2 + 1]! / MICRODEGREES,
        pointCoords[i * 2]! / MICRODEGREES,
      ]);
    }
    lines[isApproximate(track, hop * 2) ? 'approximate' : 'exact'].push(line);
  }
  return lines;
}
