import { joinArrays } from '../../common/typed-arrays';
import {
  boxOf,
  type Coords,
  lengthOf,
  measure,
  startsOf,
} from '../geometry/polyline';
import { type Simplified, simplify } from '../geometry/simplify';
import type { Track } from '../track';
import type { Stretch } from './hop-path';

const TOLERANCE = 4;

/** A line as the track's columns hold it. */
export interface StoredLine extends Simplified {
  /** An index into `HOP_SOURCES`. */
  readonly source: number;
  readonly metres: Float64Array;
  /** Each starts at the last point of the one before. */
  readonly stretches: readonly Stretch[];
}

function simplified(line: Coords): Simplified {
  const result = simplify(line, TOLERANCE);
  // A tiny loop would be left without a length or a heading.
  const isPoint = result.coords.length === 4 && lengthOf(result.coords) === 0;
  return isPoint ? simplify(line, 0) : result;
}

export function storedLine(
  stretches: readonly Stretch[],
  source: number
): StoredLine {
  const parts = stretches.map(({ coords }) => simplified(coords));
  const coords = joinArrays(
    Int32Array,
    parts.map((part, i) => part.coords.subarray(i > 0 ? 2 : 0))
  );
  let end = 2;
  return {
    source,
    coords,
    significance: joinArrays(
      Uint16Array,
      parts.map((part, i) => part.significance.subarray(i > 0 ? 1 : 0))
    ),
    metres: measure(coords),
    stretches: stretches.map(({ isInvented }, i) => ({
      coords: coords.subarray(end - 2, (end += parts[i]!.coords.length - 2)),
      isInvented,
    })),
  };
}

/** The columns of the hops, followed by the drawn lines that are no whole hop. */
export function trackOf(
  hops: readonly StoredLine[],
  drawn: ReadonlySet<StoredLine>
): Track {
  const lines = [...new Set([...hops, ...drawn])];
  const starts = startsOf(lines.map((line) => line.metres.length));
  const pointInvented = new Uint8Array(starts[lines.length]!);
  lines.forEach(({ stretches }, i) => {
    let point = starts[i]!;
    for (const { coords, isInvented } of stretches) {
      const first = point;
      point += coords.length / 2 - 1;
      pointInvented.fill(Number(isInvented), first, point + 1);
    }
  });
  const column = (
    name: 'coords' | 'metres' | 'significance'
  ): ArrayLike<number>[] => lines.map((line) => line[name]);
  return {
    hopPoints: Uint32Array.from(starts),
    hopSource: Uint8Array.from(lines, (line) => line.source),
    hopDrawn: Uint8Array.from(lines, (line) => Number(drawn.has(line))),
    hopBoxes: joinArrays(
      Int32Array,
      lines.map((line) => boxOf(line.coords))
    ),
    pointCoords: joinArrays(Int32Array, column('coords')),
    pointMetres: joinArrays(Float32Array, column('metres')),
    pointSignificance: joinArrays(Uint16Array, column('significance')),
    pointInvented,
  };
}
