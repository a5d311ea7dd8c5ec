import { firstCallOf } from '../format/run';
import type { Timetable } from '../format/timetable';
import {
  type NetworkLines,
  networkLines,
  type NetworkView,
} from '../track/network';
import {
  type HopRef,
  pointOnHop,
  type TrackPoint,
  walkHop,
} from '../track/track';
import type { TrainRun } from './train-run';

/** A stretch of a train's track that is all real, or all a straight guess. */
export interface Shape {
  /** Longitude and latitude, as GeoJSON has them. */
  readonly points: readonly [number, number][];
  /** Metres from the train's start to each point. */
  readonly cumDist: readonly number[];
  readonly approximate: boolean;
}

interface PlacedHop {
  readonly ref: HopRef;
  readonly start: number;
  readonly end: number;
}

function hopsOf(timetable: Timetable, { legs }: TrainRun): PlacedHop[] {
  const { callHop, callMetres } = timetable.columns;
  return legs.flatMap(({ run, startDist, firstCall, lastCall }) =>
    Array.from({ length: lastCall - firstCall }, (_, hop) => {
      const at = firstCallOf(timetable, run.trip) + firstCall + hop;
      return {
        ref: callHop[at]!,
        start: startDist + callMetres[at]!,
        end: startDist + callMetres[at + 1]!,
      };
    })
  );
}

/** Hops that follow each other, in as few stretches as they have. */
export function shapesAlong(
  timetable: Timetable,
  hops: readonly Pick<PlacedHop, 'ref' | 'start'>[],
  toleranceMetres = 0
): Shape[] {
  const shapes: {
    points: [number, number][];
    cumDist: number[];
    approximate: boolean;
  }[] = [];
  for (const { ref, start } of hops) {
    walkHop(
      timetable.columns,
      ref,
      (lat, lon, metres, approximate) => {
        let shape = shapes[shapes.length - 1];
        if (shape?.approximate !== approximate) {
          const before = metres > 0 ? shape : undefined;
          shape = {
            points: before?.points.slice(-1) ?? [],
            cumDist: before?.cumDist.slice(-1) ?? [],
            approximate,
          };
          shapes.push(shape);
        }
        shape.points.push([lon, lat]);
        shape.cumDist.push(start + metres);
      },
      toleranceMetres
    );
  }
  return shapes;
}

/** The train's track in order. */
export const shapesOf = (timetable: Timetable, trainRun: TrainRun): Shape[] =>
  shapesAlong(timetable, hopsOf(timetable, trainRun));

/** Gives the place so many metres from the train's start, clamped to its ends. */
export function createTrackLocator(
  timetable: Timetable,
  trainRun: TrainRun
): (metres: number) => TrackPoint {
  const hops = hopsOf(timetable, trainRun);
  return (metres) => {
    const { ref, start, end } =
      hops.find((h) => metres < h.end) ?? hops.at(-1)!;
    const along = Math.min(Math.max(metres, start), end) - start;
    return pointOnHop(timetable.columns, ref, along);
  };
}

/** The track of all trains, as lines to draw. */
export const networkOf = (
  timetable: Timetable,
  view: NetworkView
): NetworkLines => networkLines(timetable.columns, view);
