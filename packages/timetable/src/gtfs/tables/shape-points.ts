import { rangesPaced, sortPaced } from '../../common/paced';
import type { Pacer } from '../../common/pacer';
import { joinArrays } from '../../common/typed-arrays';
import type { Coords } from '../../track/geometry/polyline';
import { simplify } from '../../track/geometry/simplify';

/** A point this near the line between its neighbours adds nothing. */
const THINNED_METRES = 1;
/** Points that are kept, and thinned, together. */
const BLOCK = 256;
/** A row is the sequence, latitude and longitude. */
const WIDTH = 3;

function copyCoords(rows: Int32Array, coords: Coords, start: number): void {
  for (let at = 0, to = start; at < rows.length; at += WIDTH) {
    coords[to++] = rows[at + 1]!;
    coords[to++] = rows[at + 2]!;
  }
}

function thin(rows: Int32Array): Coords {
  const coords = new Int32Array((rows.length / WIDTH) * 2);
  copyCoords(rows, coords, 0);
  return coords.length > 4 ? simplify(coords, THINNED_METRES).coords : coords;
}

/** Puts the blocks' rows in sequence, in place. */
async function sortRows(
  blocks: readonly Int32Array[],
  pacer: Pacer
): Promise<void> {
  const rows = joinArrays(Int32Array, blocks);
  const order = await sortPaced(
    Array.from({ length: rows.length / WIDTH }, (_, i) => i * WIDTH),
    pacer,
    (a, b) =>
      rows[a]! - rows[b]! ||
      rows[a + 1]! - rows[b + 1]! ||
      rows[a + 2]! - rows[b + 2]!
  );
  await rangesPaced(order.length, pacer, (first, end) => {
    for (let i = first; i < end; i++) {
      const block = blocks[Math.floor(i / BLOCK)]!;
      for (let field = 0; field < WIDTH; field++) {
        block[(i % BLOCK) * WIDTH + field] = rows[order[i]! + field]!;
      }
    }
  });
}

/** A shape's points as they are read, in any order. */
export class ShapePoints {
  private readonly thinned: Coords[] = [];
  private readonly blocks: Int32Array[] = [];
  private readonly open = new Int32Array(BLOCK * WIDTH);
  private filled = 0;
  private lastSequence = -1;
  private isInOrder = true;

  /** With `thinsEarly`, points that come in order are thinned at once. */
  constructor(private readonly thinsEarly: boolean) {}

  /** Out of order after some were thinned, so that they must be read again. */
  get needsRereading(): boolean {
    return !this.isInOrder && this.thinned.length > 0;
  }

  add(sequence: number, lat: number, lon: number): void {
    if (this.filled === BLOCK * WIDTH) this.closeBlock();
    const { open, filled } = this;
    if (sequence <= this.lastSequence) this.isInOrder = false;
    open[filled] = this.lastSequence = sequence;
    open[filled + 1] = lat;
    open[filled + 2] = lon;
    this.filled = filled + WIDTH;
  }

  /** In sequence. Thinning gives the same line whether early or late. */
  async finish(thins: boolean, pacer: Pacer): Promise<Coords> {
    const { blocks, thinned } = this;
    blocks.push(this.open.subarray(0, this.filled));
    if (!this.isInOrder) await sortRows(blocks, pacer);
    const count = thins ? 0 : (blocks.length - 1) * BLOCK + this.filled / WIDTH;
    const coords = new Int32Array(count * 2);
    for (let i = 0; i < blocks.length; i++) {
      if (pacer.isDue()) await pacer.rest();
      if (thins) thinned.push(thin(blocks[i]!));
      else copyCoords(blocks[i]!, coords, i * BLOCK * 2);
    }
    return thins ? joinArrays(Int32Array, thinned) : coords;
  }

  private closeBlock(): void {
    if (this.thinsEarly && this.isInOrder) this.thinned.push(thin(this.open));
    else this.blocks.push(this.open.slice());
    this.filled = 0;
  }
}
