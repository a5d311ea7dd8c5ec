import Flatbush from 'flatbush';

import {
  boxAround,
  boxOf,
  type Coord,
  coordAt,
  type Coords,
  cut,
  lastCoord,
  metresApart,
} from '../../packages/timetable/src/track/geometry/polyline';
import { approaches } from '../../packages/timetable/src/track/geometry/proximity';
import {
  BRIDGED,
  type RailLine,
  ROUGH,
} from '../../packages/timetable/src/track/rail/rail-format';

/** A loose end is joined to the nearest other line within this many metres. */
const SNAP = 1500;
/** Ends this near were drawn to meet, so nothing is invented between them. */
const TOUCHING = 150;

interface Segment {
  readonly line: number;
  readonly coords: Coords;
  /** Where other lines meet it. */
  readonly junctions: Coord[];
}

/** Where two segments cross or touch, if they do. */
function crossing(a: Coords, b: Coords): Coord | undefined {
  const [ay, ax] = [a[2]! - a[0]!, a[3]! - a[1]!];
  const [by, bx] = [b[2]! - b[0]!, b[3]! - b[1]!];
  const [y, x] = [b[0]! - a[0]!, b[1]! - a[1]!];
  const turn = ax * by - ay * bx;
  const alongA = (x * by - y * bx) / turn;
  const alongB = (x * ay - y * ax) / turn;
  return alongA >= 0 && alongA <= 1 && alongB >= 0 && alongB <= 1
    ? coordAt(cut(a, alongA, 1), 0)
    : undefined;
}

/** The ends that no other line shares, with the index of their own. */
function looseEnds(lines: readonly Coords[]): [Coord, number][] {
  const uses = new Map<string, number>();
  for (const line of lines) {
    for (let point = 0; point < line.length / 2; point++) {
      const key = coordAt(line, point).join();
      uses.set(key, (uses.get(key) ?? 0) + 1);
    }
  }
  return lines.flatMap((line, index) =>
    [coordAt(line, 0), lastCoord(line)]
      .filter((end) => uses.get(end.join()) === 1)
      .map((end): [Coord, number] => [end, index])
  );
}

/**
 * Makes lines that were drawn for display fit for routing: they get a shared
 * point wherever they cross, and loose ends are joined to what lies near.
 */
export function connectLines(lines: readonly Coords[]): RailLine[] {
  const segments = lines.flatMap((coords, line) =>
    Array.from({ length: coords.length / 2 - 1 }, (_, i): Segment => ({
      line,
      coords: coords.subarray(i * 2, i * 2 + 4),
      junctions: [],
    }))
  );
  if (segments.length === 0) return [];
  const index = new Flatbush(segments.length);
  for (const { coords } of segments) index.add(...boxOf(coords));
  index.finish();

  segments.forEach((segment, i) => {
    for (const j of index.search(...boxOf(segment.coords))) {
      const junction = j > i && crossing(segment.coords, segments[j]!.coords);
      if (!junction) continue;
      segment.junctions.push(junction);
      segments[j]!.junctions.push(junction);
    }
  });

  const connectors: RailLine[] = [];
  for (const [end, line] of looseEnds(lines)) {
    const [nearest] = index
      .search(...boxAround(end, SNAP), (i) => segments[i]!.line !== line)
      .flatMap((i) =>
        approaches(segments[i]!.coords, end, SNAP).map((approach) => ({
          ...approach,
          segment: segments[i]!,
        }))
      )
      .sort((a, b) => a.offset - b.offset);
    if (nearest) {
      const junction = coordAt(cut(nearest.segment.coords, nearest.at, 1), 0);
      nearest.segment.junctions.push(junction);
      connectors.push({
        coords: Int32Array.of(...end, ...junction),
        kind: nearest.offset > TOUCHING ? BRIDGED : ROUGH,
      });
    }
  }

  const pieces = segments.map(({ coords, junctions }): RailLine => {
    const start = coordAt(coords, 0);
    junctions.sort((a, b) => metresApart(start, a) - metresApart(start, b));
    const points = [start, ...junctions, lastCoord(coords)];
    return { coords: Int32Array.from(points.flat()), kind: ROUGH };
  });
  return [...pieces, ...connectors];
}
