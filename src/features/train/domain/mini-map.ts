import {
  createTrackLocator,
  distinct,
  networkOf,
  type Position,
  type Shape,
  type Station,
  type StopTime,
  type Timetable,
  type TrainRun,
} from '@train-timetable-map/timetable';

import { servedStops } from '@/features/train-ui/domain';
import { type ByEnd, riddenStops } from '@/features/train-ui/domain';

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

interface NamedStop extends Point {
  readonly station: Station;
  /** Its name goes on the side away from the track. */
  readonly isAbove: boolean;
  readonly isMine: boolean;
}

/** The paths are SVG's, in the box's points. */
export interface MiniMapDrawing {
  readonly frame: MiniMapFrame;
  readonly network: string;
  readonly exact: string;
  readonly approximate: string;
  /** A line of no length at each stop, which a round cap makes a dot. */
  readonly stops: string;
  /** The user's part of the track; empty if they have named no stop. */
  readonly ridden: string;
  /** The ends of the user's part, and those of the run that have room. */
  readonly ends: readonly NamedStop[];
}

/** Room for a name above or below an end. */
const MARGIN = 32;
/** Room along the bottom edge for the legend of a dashed track. */
const LEGEND_HEIGHT = 18;
/** The direction in which the track leaves an end is read this far along. */
const LEAD_SHARE = 0.15;

/** About the room that a name takes, and how far from its stop it is centred. */
const LABEL = { width: 110, height: 18, offset: 16 };

function overlap(a: NamedStop, b: NamedStop): boolean {
  const middle = ({ y, isAbove }: NamedStop): number =>
    y + (isAbove ? -LABEL.offset : LABEL.offset);
  return (
    Math.abs(a.x - b.x) < LABEL.width &&
    Math.abs(middle(a) - middle(b)) < LABEL.height
  );
}

export function drawMiniMap(
  timetable: Timetable,
  trainRun: TrainRun,
  shapes: readonly Shape[],
  { width, height }: MiniMapSize,
  mine: ByEnd<StopTime> = {}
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
  const ridden = riddenStops(stops, mine);
  const own = [mine.boarding, mine.alighting]
    .filter((stop) => !!stop)
    .filter(({ shapeDist }) => shapeDist >= 0 && shapeDist <= length);
  const labelled = distinct([...own, first, last]).map((stop): NamedStop => {
    const isMine = own.includes(stop);
    const isStart = stop === first || stop === mine.boarding;
    const point = pointAt(stop.shapeDist);
    // The user's two names go on the sides away from each other.
    const otherEnd = isMine ? own.find((other) => other !== stop) : undefined;
    const lead = pointAt(
      otherEnd?.shapeDist ??
        stop.shapeDist + length * (isStart ? LEAD_SHARE : -LEAD_SHARE)
    );
    // On a level track one name goes above and one below.
    const isLevel = Math.abs(lead.y - point.y) < 1;
    const isAbove = isLevel ? isStart : lead.y > point.y;
    return { ...point, station: stop.station, isAbove, isMine };
  });
  function trackBetween(from: number, to: number): Shape['points'] {
    const [start, end] = [locate(from), locate(to)];
    const between = shapes.flatMap(({ points, cumDist }) =>
      points.filter((_, i) => cumDist[i]! > from && cumDist[i]! < to)
    );
    return [[start.lon, start.lat], ...between, [end.lon, end.lat]];
  }
  return {
    frame,
    network: pathOf(frame, network.exact),
    exact: pathOf(frame, linesOf(false)),
    approximate: pathOf(frame, linesOf(true)),
    stops: stops
      .map(({ shapeDist }) => pointAt(shapeDist))
      .map(({ x, y }) => `M${x.toFixed(1)} ${y.toFixed(1)}h0.01`)
      .join(''),
    ridden:
      ridden.length > 1
        ? pathOf(frame, [
            trackBetween(ridden[0]!.shapeDist, ridden.at(-1)!.shapeDist),
          ])
        : '',
    ends: labelled.filter(
      (label, index) =>
        label.isMine ||
        !labelled
          .slice(0, index)
          .some(
            (other) =>
              other.station === label.station ||
              (other.isMine && overlap(other, label))
          )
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
