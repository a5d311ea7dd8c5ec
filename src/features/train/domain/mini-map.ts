import {
  createTrackLocator,
  networkOf,
  type Position,
  type Shape,
  type Station,
  type Timetable,
  type TrainRun,
} from '@train-timetable-map/timetable';

import { servedStops } from '@/features/train-ui/domain';

import {
  fitFrame,
  type MiniMapFrame,
  pathOf,
  type Point,
} from './mini-map-frame';

export interface MiniMapSize {
  readonly width: number;
  readonly height: number;
}

interface Terminus extends Point {
  readonly station: Station;
  /** Its name goes on the side away from the track. */
  readonly isAbove: boolean;
}

/** The paths are SVG's, in the box's points. */
export interface MiniMapDrawing {
  readonly frame: MiniMapFrame;
  readonly network: string;
  readonly exact: string;
  readonly approximate: string;
  /** A line of no length at each stop, which a round cap makes a dot. */
  readonly stops: string;
  readonly ends: readonly Terminus[];
}

/** Room for a name above or below an end. */
const MARGIN = 32;
/** Room along the bottom edge for the legend of a dashed track. */
const LEGEND_HEIGHT = 18;
/** The direction in which the track leaves an end is read this far along. */
const LEAD_SHARE = 0.15;

export function drawMiniMap(
  timetable: Timetable,
  trainRun: TrainRun,
  shapes: readonly Shape[],
  { width, height }: MiniMapSize
): MiniMapDrawing {
  const linesOf = (approximate: boolean): Shape['points'][] =>
    shapes.flatMap((shape) =>
      shape.approximate === approximate ? [shape.points] : []
    );
  const frame = fitFrame(
    shapes.map(({ points }) => points),
    width,
    height,
    MARGIN,
    linesOf(true).length > 0 ? LEGEND_HEIGHT : 0
  );
  const locate = createTrackLocator(timetable, trainRun);
  const pointAt = (metres: number): Point => {
    const { lon, lat } = locate(metres);
    return frame.project(lon, lat);
  };
  const { length } = trainRun;
  const stops = servedStops(trainRun);
  const [first, last] = [stops[0]!, stops.at(-1)!];
  const network = networkOf(timetable, {
    toleranceMetres: frame.metresPerPoint,
    bounds: frame.bounds,
  });
  return {
    frame,
    network: pathOf(frame, network.exact),
    exact: pathOf(frame, linesOf(false)),
    approximate: pathOf(frame, linesOf(true)),
    stops: stops
      .map(({ shapeDist }) => pointAt(shapeDist))
      .map(({ x, y }) => `M${x.toFixed(1)} ${y.toFixed(1)}h0.01`)
      .join(''),
    ends: (first.station === last.station ? [first] : [first, last]).map(
      ({ station, shapeDist }, index) => {
        const point = pointAt(shapeDist);
        const lead = pointAt(length * (index ? 1 - LEAD_SHARE : LEAD_SHARE));
        // On a level track one name goes above and one below.
        const isLevel = Math.abs(lead.y - point.y) < 1;
        const isAbove = isLevel ? index === 0 : lead.y > point.y;
        return { ...point, station, isAbove };
      }
    ),
  };
}

/** The track from the start up to the train. */
export function travelledPath(
  frame: MiniMapFrame,
  shapes: readonly Shape[],
  { lon, lat, shapeDist }: Position
): string {
  const behind = shapes.flatMap(({ points, cumDist }) => {
    const ahead = cumDist.findIndex((metres) => metres > shapeDist);
    return ahead < 0 ? points : points.slice(0, ahead);
  });
  return pathOf(frame, [[...behind, [lon, lat]]]);
}
