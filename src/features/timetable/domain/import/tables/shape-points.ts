import type { Pacer } from '@/core/pacer';
import { joinArrays } from '@/core/typed-arrays';

import type { Coords } from '../../track/polyline';
import { simplify } from '../../track/simplify';
import { sortPaced } from '../paced';

/** A point this near the line between its neighbours adds nothing. */
const THINNED_METRES = 1;
/** Points that are thinned together. A block's last is the next one's first. */
const BLOCK = 256;
/** Sequence, latitude and longitude. */
const WIDTH = 3;

/** A shape's points as they are read, in any order. */
export class ShapePoints {
  /** Out of order after some were thinned, so that they must be read again. */
  isSpoilt = false;
  private values = new Int32Array(WIDTH * 64);
  private length = 0;
  private isInOrder = true;
  private readonly thinned: Coords[] = [];

  /** With `thinsEarly`, points that come in order are thinned at once. */
  constructor(private readonly thinsEarly: boolean) {}

  add(sequence: number, lat: number, lon: number): void {
    if (this.length === this.values.length) this.makeRoom();
    const { values, length: at } = this;
    if (at > 0 && values[at - WIDTH]! >= sequence) {
      this.isInOrder = false;
      this.isSpoilt = this.thinned.length > 0;
    }
    values[at] = sequence;
    values[at + 1] = lat;
    values[at + 2] = lon;
    this.length = at + WIDTH;
  }

  /** In sequence. Thinning gives the same line whether early or late. */
  async finish(thins: boolean, pacer: Pacer): Promise<Coords> {
    const { values } = this;
    const coords = this.coords(
      this.isInOrder
        ? null
        : await sortPaced(
            Array.from({ length: this.length / WIDTH }, (_, i) => i * WIDTH),
            pacer,
            (a, b) =>
              values[a]! - values[b]! ||
              values[a + 1]! - values[b + 1]! ||
              values[a + 2]! - values[b + 2]!
          )
    );
    if (!thins) return coords;
    for (let at = 0; at < coords.length - 2; at += (BLOCK - 1) * 2) {
      if (pacer.isDue()) await pacer.rest();
      this.thin(coords.subarray(at, at + BLOCK * 2));
    }
    return joinArrays(Int32Array, [...this.thinned, coords.subarray(-2)]);
  }

  private makeRoom(): void {
    const { values, length } = this;
    if (this.thinsEarly && this.isInOrder && length === BLOCK * WIDTH) {
      this.thin(this.coords(null));
      values.copyWithin(0, length - WIDTH);
      this.length = WIDTH;
    } else {
      this.values = new Int32Array(length * 2);
      this.values.set(values);
    }
  }

  private thin(block: Coords): void {
    this.thinned.push(simplify(block, THINNED_METRES).coords.subarray(0, -2));
  }

  private coords(order: readonly number[] | null): Coords {
    const { values, length } = this;
    const coords = new Int32Array((length / WIDTH) * 2);
    for (let point = 0; point * WIDTH < length; point++) {
      const at = order ? order[point]! : point * WIDTH;
      coords[point * 2] = values[at + 1]!;
      coords[point * 2 + 1] = values[at + 2]!;
    }
    return coords;
  }
}
