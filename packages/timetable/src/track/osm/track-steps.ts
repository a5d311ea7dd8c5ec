import Flatbush from 'flatbush';

import { lastAtMost } from '../../common/binary-search';
import {
  boxAround,
  boxOf,
  coordAt,
  type Coords,
  cut,
  longitudeScaleAt,
  METRES_PER_UNIT,
  metresApart,
} from '../geometry/polyline';
import type { ThroughTracks } from './through-tracks';

const STEP_METRES = 20;

/** A segment has no more steps than this, however long it is. */
const MOST_STEPS = 5000;

/** The cosine of the widest angle between tracks that run side by side: 25°. */
const PARALLEL = 0.9;

/** Segments to a box of the index. */
const BOX_SEGMENTS = 8;

/** The kept step that stands for another. */
export interface Match {
  readonly step: number;
  /** 1 if the two run the same way, else -1. */
  readonly direction: number;
  readonly metres: number;
}

/** Tracks cut into steps of at most 20 m, numbered through, to keep or drop. */
export class TrackSteps {
  /** Per step: 1 if it is kept. One that never is lies between two tracks. */
  readonly kept: Uint8Array;
  /** Per point and one more: the step that starts there. */
  private readonly pointSteps: Uint32Array;
  private readonly index: Flatbush;
  /** Per box of the index: its first point. */
  private readonly boxPoints: number[] = [];

  constructor(private readonly tracks: ThroughTracks) {
    const { coords, speeds } = tracks;
    this.pointSteps = new Uint32Array(speeds.length + 1);
    speeds.forEach((speed, point) => {
      const metres =
        speed &&
        metresApart(coordAt(coords, point), coordAt(coords, point + 1));
      const steps = Math.min(MOST_STEPS, Math.ceil(metres / STEP_METRES) || 1);
      this.pointSteps[point + 1] = this.pointSteps[point]! + steps;
    });
    this.kept = new Uint8Array(this.pointSteps[speeds.length]!);
    for (let point = 0; point < speeds.length;) {
      this.boxPoints.push(point);
      point = this.endOfBox(point);
      if (speeds[point] === 0) point++;
    }
    this.index = new Flatbush(this.boxPoints.length, 16, Int32Array);
    for (const point of this.boxPoints)
      this.index.add(...boxOf(this.boxCoords(point)));
    this.index.finish();
  }

  firstStepOf(track: number): number {
    return this.pointSteps[this.tracks.starts[track]!]!;
  }

  /** The point that starts the step's segment. */
  pointOf(step: number): number {
    return lastAtMost(this.pointSteps, step);
  }

  /** The first step after `from` at which the speed changes, or else `to`. */
  endOfSpeed(from: number, to: number): number {
    const { speeds } = this.tracks;
    let point = this.pointOf(from);
    const speed = speeds[point];
    while (this.pointSteps[point]! < to && speeds[point] === speed) point++;
    return Math.min(to, this.pointSteps[point]!);
  }

  /** The line from the start of one step to the start of another of its track. */
  between(from: number, to: number): Coords {
    return cut(this.tracks.coords, this.startOf(from), this.startOf(to));
  }

  /** Per step of a track: the nearest kept step beside it, within `reach` metres. */
  matchesOf(track: number, reach: number): (Match | undefined)[] {
    const { pointSteps } = this;
    const { starts } = this.tracks;
    const first = this.firstStepOf(track);
    const last = starts[track + 1]! - 1;
    const matches = new Array<Match | undefined>(
      pointSteps[last]! - first
    ).fill(undefined);
    for (let box = starts[track]!; box < last; box += BOX_SEGMENTS) {
      const others = this.segmentsNear(box, reach);
      for (let point = box, end = this.endOfBox(box); point < end; point++) {
        this.matchSegment(
          point,
          others,
          reach,
          matches,
          pointSteps[point]! - first
        );
      }
    }
    return matches;
  }

  /** As a fractional point. */
  private startOf(step: number): number {
    const point = this.pointOf(step);
    return point + (step - this.pointSteps[point]!) / this.stepsAfter(point);
  }

  private stepsAfter(point: number): number {
    return this.pointSteps[point + 1]! - this.pointSteps[point]!;
  }

  private endOfBox(first: number): number {
    let end = first + 1;
    while (end < first + BOX_SEGMENTS && this.tracks.speeds[end]! > 0) end++;
    return end;
  }

  private boxCoords(first: number): Coords {
    return this.tracks.coords.subarray(first * 2, this.endOfBox(first) * 2 + 2);
  }

  private segmentsNear(box: number, reach: number): number[] {
    const [west, south, east, north] = boxOf(this.boxCoords(box));
    const low = boxAround([south, west], reach);
    const high = boxAround([north, east], reach);
    const points: number[] = [];
    for (const found of this.index.search(low[0], low[1], high[2], high[3])) {
      const first = this.boxPoints[found]!;
      if (first === box) continue;
      for (let point = first, end = this.endOfBox(first); point < end; point++)
        points.push(point);
    }
    return points;
  }

  /** Improves the matches of one segment's steps, which start at `offset`. */
  private matchSegment(
    point: number,
    others: readonly number[],
    reach: number,
    matches: (Match | undefined)[],
    offset: number
  ): void {
    const { coords } = this.tracks;
    const [lat, lon] = coordAt(coords, point);
    const eastScale = longitudeScaleAt(lat) * METRES_PER_UNIT;
    const dy = (coords[point * 2 + 2]! - lat) * METRES_PER_UNIT;
    const dx = (coords[point * 2 + 3]! - lon) * eastScale;
    const length = Math.sqrt(dx * dx + dy * dy);
    const steps = this.stepsAfter(point);
    for (const other of others) {
      const y = (coords[other * 2]! - lat) * METRES_PER_UNIT;
      const x = (coords[other * 2 + 1]! - lon) * eastScale;
      const north = (coords[other * 2 + 2]! - lat) * METRES_PER_UNIT - y;
      const east = (coords[other * 2 + 3]! - lon) * eastScale - x;
      const span = Math.sqrt(north * north + east * east);
      // This segment's extent and start, along the other and across it.
      const ahead = (dx * east + dy * north) / span;
      if (!(Math.abs(ahead) >= PARALLEL * length)) continue;
      const aside = (dx * north - dy * east) / span;
      const startAlong = -(x * east + y * north) / span;
      const startAcross = -(x * north - y * east) / span;
      const otherSteps = this.stepsAfter(other);
      for (let i = 0; i < steps; i++) {
        const share = (i + 0.5) / steps;
        const along = startAlong + ahead * share;
        const beyond = Math.max(0, -along, along - span);
        if (beyond > STEP_METRES / 2) continue;
        const metres = Math.abs(startAcross + aside * share) + beyond;
        if (metres >= (matches[offset + i]?.metres ?? reach)) continue;
        const within = Math.max(0, Math.floor((along / span) * otherSteps));
        const step = this.pointSteps[other]! + Math.min(otherSteps - 1, within);
        if (this.kept[step]) {
          matches[offset + i] = { step, direction: ahead < 0 ? -1 : 1, metres };
        }
      }
    }
  }
}
