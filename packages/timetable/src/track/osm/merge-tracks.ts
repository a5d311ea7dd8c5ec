/**
 * Makes one line of tracks that run side by side. Each track, the most
 * important first, is kept only where no kept one stands for it. Wherever a
 * track then passes from one kept line to another, a short connection joins
 * the two in that direction, so trains can go where they could before.
 */

import { addTo } from '../../common/collections';
import { coordAt } from '../geometry/polyline';
import { type RailLine, SURVEYED } from '../rail/rail-format';
import type { ThroughTracks } from './through-tracks';
import { type Match, TrackSteps } from './track-steps';

/** A track that strays this many metres from all others is a line of its own. */
const APART = 50;

/** Such a line is kept until it comes within this many metres of another. */
const TOGETHER = 22;

/** A connection takes this many steps of each line, so that it turns gently. */
const LEAD = 2;

/** Within this many steps, two places on a line count as one. */
const NEARBY = 5;

interface Connection {
  readonly from: number;
  readonly to: number;
  readonly speed: number;
}

function keepWhereApart(steps: TrackSteps, track: number): void {
  const first = steps.firstStepOf(track);
  const matches = steps.matchesOf(track, APART);
  for (let i = 0, start = 0, strays = false; i <= matches.length; i++) {
    const match = matches[i];
    if (i < matches.length && !match) strays = true;
    else if (!match || match.metres <= TOGETHER) {
      if (strays) steps.kept.fill(1, first + start, first + i);
      start = i + 1;
      strays = false;
    }
  }
}

/** Whether two kept steps lie close together on one line. */
function areNearby(
  { kept }: TrackSteps,
  a: number,
  b: number,
  most = NEARBY
): boolean {
  if (Math.abs(a - b) > most) return false;
  for (let step = Math.min(a, b); step < Math.max(a, b); step++) {
    if (!kept[step]) return false;
  }
  return true;
}

/**
 * The kept steps that a track runs over, in runs that each stay on one line.
 * A line takes the speed of the fastest track that it stands for.
 */
function runsOf(
  steps: TrackSteps,
  speeds: Uint16Array,
  track: number
): Match[][] {
  const first = steps.firstStepOf(track);
  const runs: Match[][] = [];
  let last: Match | undefined;
  steps.matchesOf(track, APART).forEach((beside, i) => {
    const step = first + i;
    const match = steps.kept[step]
      ? { step, direction: 1, metres: 0 }
      : beside!;
    if (match === beside) {
      const point = steps.pointOf(match.step);
      speeds[point] = Math.max(speeds[point]!, speeds[steps.pointOf(step)]!);
    }
    if (!last || !areNearby(steps, last.step, match.step, 4 * NEARBY))
      runs.push([]);
    runs[runs.length - 1]!.push((last = match));
  });
  return runs;
}

function connectionsOf(
  steps: TrackSteps,
  { order, speeds }: ThroughTracks
): Connection[] {
  const connections: Connection[] = [];
  /** By the step that a connection leaves: those it joins. Negative if backwards. */
  const joined = new Map<number, number[]>();
  const signed = ({ step, direction }: Match, shift = 0): number =>
    (step + shift + 1) * direction;
  const isKnown = (from: Match, to: Match): boolean => {
    for (let shift = -NEARBY; shift <= NEARBY; shift++) {
      const isSame = (end: number): boolean =>
        areNearby(steps, from.step, from.step + shift) &&
        areNearby(steps, to.step, end * to.direction - 1);
      if (joined.get(signed(from, shift))?.some(isSame)) return true;
    }
    return false;
  };
  const leadOf = (run: readonly Match[]): number =>
    Math.min(LEAD, (run.length - 1) >> 1);
  for (const track of order) {
    const runs = runsOf(steps, speeds, track);
    for (let i = 1; i < runs.length; i++) {
      const from = runs[i - 1]!.at(-1 - leadOf(runs[i - 1]!))!;
      const to = runs[i]![leadOf(runs[i]!)]!;
      if (isKnown(from, to)) continue;
      addTo(joined, signed(from), signed(to));
      addTo(joined, -signed(to), -signed(from));
      const speed = Math.min(
        speeds[steps.pointOf(from.step)]!,
        speeds[steps.pointOf(to.step)]!
      );
      connections.push({ from: from.step, to: to.step, speed });
    }
  }
  return connections;
}

/** The kept lines, cut at the junctions and wherever their speed changes. */
function* keptLines(
  steps: TrackSteps,
  speeds: Uint16Array,
  junctions: ReadonlySet<number>
): Generator<RailLine> {
  const { kept } = steps;
  for (let start = kept.indexOf(1); start >= 0;) {
    let end = start + 1;
    while (kept[end] && !junctions.has(end)) end++;
    // What a connection leaves over of a line's end leads nowhere.
    const isStub =
      end - start <= LEAD + 1 && junctions.has(start) !== junctions.has(end);
    for (let from = start; from < end && !isStub;) {
      const to = steps.endOfSpeed(from, end);
      const speed = speeds[steps.pointOf(from)];
      yield { coords: steps.between(from, to), kind: SURVEYED, speed };
      from = to;
    }
    start = kept.indexOf(1, end);
  }
}

export function mergeTracks(tracks: ThroughTracks): RailLine[] {
  if (tracks.order.length === 0) return [];
  const steps = new TrackSteps(tracks);
  for (const track of tracks.order) keepWhereApart(steps, track);
  const connections = connectionsOf(steps, tracks);
  const junctions = new Set(connections.flatMap(({ from, to }) => [from, to]));
  const placeOf = (step: number): readonly number[] =>
    coordAt(steps.between(step, step), 0);
  return [
    ...keptLines(steps, tracks.speeds, junctions),
    ...connections.map(({ from, to, speed }): RailLine => ({
      coords: Int32Array.of(...placeOf(from), ...placeOf(to)),
      kind: SURVEYED,
      speed,
    })),
  ];
}
