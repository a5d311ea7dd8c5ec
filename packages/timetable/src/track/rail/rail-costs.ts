import { longitudeScaleAt, METRES_PER_UNIT } from '../geometry/polyline';
import { type RailGraph, SPEED_UNIT, SURVEYED } from './rail-format';

/** From this many km/h, a line is a high-speed line. */
export const HIGH_SPEED = 250;

/** By `edgeSpeeds`: what a metre weighs. Never under 1, which A* relies on. */
const weightsBy = (weigh: (speed: number) => number): Float64Array =>
  Float64Array.from({ length: 256 }, (_, units) =>
    units === 0 ? 1 : Math.max(1, weigh(units * SPEED_UNIT))
  );

/** A fast hop takes about the quickest path. */
export const FAST_WEIGHTS = weightsBy((speed) =>
  Math.min(2.5, HIGH_SPEED / speed)
);

/** Any other takes about the shortest, but shuns very fast and very slow lines. */
export const ORDINARY_WEIGHTS = weightsBy((speed) =>
  speed >= HIGH_SPEED ? 1.3 : Math.min(1.3, 80 / speed)
);

/** The cosine of the sharpest turn that is not a reversal: a right angle. */
export const SHARPEST_TURN = -0.02;

/** Lines without speeds are generalised, and may lack the curve that is used. */
const GENERALISED_REVERSAL = 3000;

/** A link's direction is taken over at least this many metres. */
const HEADING_METRES = 10;

/** What it costs to pass from one link to the next. */
export class TurnCosts {
  /** Per link: the unit vector, north then east, in which it leaves its node. */
  private readonly headings: Float32Array;

  constructor(private readonly graph: RailGraph) {
    this.headings = new Float32Array(graph.edgeNodes.length * 2);
  }

  /** In metres; Infinity where a train would have to turn back at a switch. */
  between(from: number, to: number): number {
    const { edgeKinds, edgeSpeeds } = this.graph;
    if (edgeKinds[from >> 1] !== SURVEYED || edgeKinds[to >> 1] !== SURVEYED) {
      return 0;
    }
    const { headings } = this;
    const back = this.headingOf(from ^ 1);
    const on = this.headingOf(to);
    const cosine = -(
      headings[back]! * headings[on]! +
      headings[back + 1]! * headings[on + 1]!
    );
    if (cosine >= SHARPEST_TURN) return 0;
    return edgeSpeeds[to >> 1] ? Infinity : GENERALISED_REVERSAL;
  }

  /** Where the link's direction is in `headings`, worked out on first use. */
  private headingOf(link: number): number {
    const { headings } = this;
    const at = link * 2;
    if (headings[at] !== 0 || headings[at + 1] !== 0) return at;
    const { edgePoints, pointCoords } = this.graph;
    const first = edgePoints[link >> 1]! * 2;
    const last = edgePoints[(link >> 1) + 1]! * 2 - 2;
    const [start, end, step] = link & 1 ? [last, first, -2] : [first, last, 2];
    const lonScale = longitudeScaleAt(pointCoords[start]!);
    for (let i = start + step; ; i += step) {
      const north = pointCoords[i]! - pointCoords[start]!;
      const east = (pointCoords[i + 1]! - pointCoords[start + 1]!) * lonScale;
      const length = Math.hypot(north, east) || 1;
      if (i === end || length * METRES_PER_UNIT >= HEADING_METRES) {
        headings[at] = north / length;
        headings[at + 1] = east / length;
        return at;
      }
    }
  }
}
