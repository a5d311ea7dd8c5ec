import { coordAlong } from '../geometry/offset';
import {
  coordAt,
  type Coords,
  cut,
  lastCoord,
  measure,
  metresApart,
  valueAt,
} from '../geometry/polyline';
import { NO_SEGMENT, SegmentGrid } from '../geometry/segment-grid';

/** Lines this near each other are strands of one railway. */
export const SAME_RAILWAY = 60;
/**
 * A coarse line cuts curves. It is a strand too if it strays no farther
 * than this share of its longest segment, or this many metres.
 */
const CHORD_SHARE = 0.4;
const WIDEST_CHORD = 400;
/** Where lines part is found to within this many metres. */
const STEP = 200;
/** Lines that are near each other for less than this only meet or cross. */
const SHORTEST_SHARED = 150;
/** Lines this near each other leave no gap to see. */
const TOUCHING = 15;

/** A place on a line, and the drawn segment beside it. */
interface Contact {
  at: number;
  segment: number;
}

/** Takes lines one by one, and leaves out what an earlier one already shows. */
export class StrandMerger {
  private readonly drawn = new SegmentGrid(WIDEST_CHORD);

  /** The parts to draw: the line itself, or pieces that end on earlier lines. */
  add(line: Coords): Coords[] {
    const shared = this.sharedParts(line, SAME_RAILWAY);
    const pieces =
      shared.length === 0
        ? [line]
        : this.between(line, shared).filter((piece) => !this.cutsCurves(piece));
    const all = pieces.flatMap((piece) => [piece, ...this.stepsFrom(piece)]);
    for (const piece of all) this.drawn.add(piece);
    return all;
  }

  /** Closes the gaps where a line ends beside another strand, as at a station. */
  private stepsFrom(line: Coords): Coords[] {
    return [coordAt(line, 0), lastCoord(line)].flatMap((end) => {
      const near = (metres: number): number =>
        this.drawn.near(end[0], end[1], metres, NO_SEGMENT);
      const segment =
        near(TOUCHING) === NO_SEGMENT ? near(2 * SAME_RAILWAY) : NO_SEGMENT;
      return segment === NO_SEGMENT
        ? []
        : [Int32Array.of(...end, ...this.drawn.foot(segment, end))];
    });
  }

  private cutsCurves(piece: Coords): boolean {
    const longest = measure(piece).reduce((most, metres, i, all) =>
      Math.max(most, metres - all[i - 1]!)
    );
    const reach = Math.min(WIDEST_CHORD, longest * CHORD_SHARE);
    const [part] = this.sharedParts(piece, reach);
    return part?.[0].at === 0 && part[1].at === piece.length / 2 - 1;
  }

  /** The first and last contact of each part that runs beside drawn lines. */
  private sharedParts(line: Coords, reach: number): [Contact, Contact][] {
    const { drawn } = this;
    const last = line.length / 2 - 1;
    const parts: [Contact, Contact][] = [];
    let open: Contact | undefined;
    const note = (at: number, segment: number): void => {
      if (segment === NO_SEGMENT) open = undefined;
      else if (!open) parts.push([{ at, segment }, (open = { at, segment })]);
      else {
        open.at = at;
        open.segment = segment;
      }
    };
    let before = NO_SEGMENT;
    for (let point = 0; point <= last; point++) {
      const here = drawn.near(
        line[point * 2]!,
        line[point * 2 + 1]!,
        reach,
        before
      );
      if (point > 0 && here !== before) {
        // The middle is always tried, since the segment may span a gap.
        const runsOn =
          Math.min(here, before) >= 0 && Math.abs(here - before) <= 2;
        const steps = runsOn
          ? 2
          : 2 *
            Math.ceil(
              metresApart(coordAt(line, point - 1), coordAt(line, point)) /
                STEP /
                2
            );
        for (let step = 1; step < steps; step++) {
          const at = point - 1 + step / steps;
          before = drawn.near(
            valueAt(line, at, 2, 0),
            valueAt(line, at, 2, 1),
            reach,
            before
          );
          note(at, before);
        }
      }
      if (here !== NO_SEGMENT || open) note(point, here);
      before = here;
    }
    return parts.filter(
      ([from, to]) =>
        to.at - from.at === last ||
        metresApart(coordAlong(line, from.at), coordAlong(line, to.at)) >=
          SHORTEST_SHARED
    );
  }

  private between(line: Coords, shared: [Contact, Contact][]): Coords[] {
    const { drawn } = this;
    const pieces: Coords[] = [];
    for (let i = 0; i <= shared.length; i++) {
      const from = shared[i - 1]?.[1];
      const to = shared[i]?.[0];
      const [start, end] = [from?.at ?? 0, to?.at ?? line.length / 2 - 1];
      if (start === end) continue;
      const piece = cut(line, start, end);
      if (from) piece.set(drawn.foot(from.segment, coordAt(piece, 0)));
      if (to)
        piece.set(drawn.foot(to.segment, lastCoord(piece)), piece.length - 2);
      pieces.push(piece);
    }
    return pieces;
  }
}
