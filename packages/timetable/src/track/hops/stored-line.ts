import { eachPaced } from '../../common/paced';
import type { Pacer } from '../../common/pacer';
import { joinArrays } from '../../common/typed-arrays';
import { boxOf, type Coords, lengthOf, measure } from '../geometry/polyline';
import { type Simplified, simplify } from '../geometry/simplify';
import type { Track } from '../track';
import type { Stretch } from './hop-path';

const TOLERANCE = 4;

/** A line as the track's columns hold it. */
export interface StoredLine extends Simplified {
  /** An index into `HOP_SOURCES`. */
  readonly source: number;
  readonly metres: Float64Array;
  readonly length: number;
  /** Each starts at the last point of the one before. */
  readonly stretches: readonly Stretch[];
}

function simplified(line: Coords): Simplified {
  const result = simplify(line, TOLERANCE);
  // A tiny loop would be left without a length or a heading.
  const isPoint = result.coords.length === 4 && lengthOf(result.coords) === 0;
  return isPoint ? simplify(line, 0) : result;
}

const endToEnd = (parts: readonly Simplified[]): Simplified => ({
  coords: joinArrays(
    Int32Array,
    parts.map((part, i) => part.coords.subarray(i > 0 ? 2 : 0))
  ),
  significance: joinArrays(
    Uint16Array,
    parts.map((part, i) => part.significance.subarray(i > 0 ? 1 : 0))
  ),
});

export function storedLine(
  stretches: readonly Stretch[],
  source: number
): StoredLine {
  const parts = stretches.map(({ coords }) => simplified(coords));
  const { coords, significance } =
    parts.length === 1 ? parts[0]! : endToEnd(parts);
  const metres = measure(coords);
  let end = 2;
  return {
    source,
    coords,
    significance,
    metres,
    length: metres[metres.length - 1]!,
    stretches: stretches.map(({ isInvented }, i) => ({
      coords:
        parts.length === 1
          ? coords
          : coords.subarray(end - 2, (end += parts[i]!.coords.length - 2)),
      isInvented,
    })),
  };
}

/** The columns of the hops, followed by the drawn lines that are no whole hop. */
export async function trackOf(
  hops: readonly StoredLine[],
  drawn: ReadonlySet<StoredLine>,
  pacer: Pacer
): Promise<Track> {
  const lines = new Set<StoredLine>();
  let points = 0;
  await eachPaced([...hops, ...drawn], pacer, (line) => {
    if (!lines.has(line)) points += line.metres.length;
    lines.add(line);
  });
  const track: Track = {
    hopPoints: new Uint32Array(lines.size + 1),
    hopSource: new Uint8Array(lines.size),
    hopDrawn: new Uint8Array(lines.size),
    hopBoxes: new Int32Array(lines.size * 4),
    pointCoords: new Int32Array(points * 2),
    pointMetres: new Float32Array(points),
    pointSignificance: new Uint16Array(points),
    pointInvented: new Uint8Array(points),
  };
  await eachPaced(lines, pacer, (line, i) => {
    let point = track.hopPoints[i]!;
    track.hopPoints[i + 1] = point + line.metres.length;
    track.hopSource[i] = line.source;
    track.hopDrawn[i] = Number(drawn.has(line));
    track.hopBoxes.set(boxOf(line.coords), i * 4);
    track.pointCoords.set(line.coords, point * 2);
    track.pointMetres.set(line.metres, point);
    track.pointSignificance.set(line.significance, point);
    for (const { coords, isInvented } of line.stretches) {
      const first = point;
      point += coords.length / 2 - 1;
      track.pointInvented.fill(Number(isInvented), first, point + 1);
    }
  });
  return track;
}
