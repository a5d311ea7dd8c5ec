import { addTo } from '../../common/collections';
import type { Coords } from '../geometry/polyline';

/** The distinct points of some lines, and those that each is joined to. */
export class RailGraphBuilder {
  /** Each vertex's latitude and longitude. */
  readonly coords: Int32Array;
  private count = 0;
  private readonly degrees: Uint32Array;
  /** Each vertex's first two neighbours; nearly all have no more. */
  private readonly pairs: Int32Array;
  private readonly further = new Map<number, number[]>();
  /** Vertices plus one, open-addressed: a Map would box a key for each. */
  private readonly slots: Uint32Array;
  private readonly slotBits: number;

  constructor(lines: readonly Coords[]) {
    const points = lines.reduce((sum, line) => sum + line.length / 2, 1);
    this.coords = new Int32Array(points * 2);
    this.degrees = new Uint32Array(points);
    this.pairs = new Int32Array(points * 2).fill(-1);
    this.slotBits = Math.ceil(Math.log2(points)) + 1;
    this.slots = new Uint32Array(2 ** this.slotBits);
    for (const line of lines) this.addLine(line);
  }

  /** The runs of vertices from one junction or end to the next. */
  chains(): number[][] {
    const { count, degrees, pairs } = this;
    const chains: number[][] = [];
    const walked = new Uint8Array(count);
    const leave = (start: number): void => {
      for (let i = 0; i < degrees[start]!; i++) {
        let at =
          i < 2 ? pairs[start * 2 + i]! : this.further.get(start)![i - 2]!;
        if (walked[at]) continue;
        const chain = [start, at];
        for (let previous = start; at !== start && degrees[at] === 2;) {
          walked[at] = 1;
          const next = pairs[at * 2 + (pairs[at * 2] === previous ? 1 : 0)]!;
          previous = at;
          chain.push((at = next));
        }
        chains.push(chain);
      }
      walked[start] = 1;
    };
    for (let v = 0; v < count; v++) if (degrees[v] !== 2) leave(v);
    // What is left are rings without a junction.
    for (let v = 0; v < count; v++) if (!walked[v]) leave(v);
    return chains;
  }

  private addLine(line: Coords): void {
    let previous = this.vertexAt(line[0]!, line[1]!);
    for (let i = 2; i < line.length; i += 2) {
      const vertex = this.vertexAt(line[i]!, line[i + 1]!);
      if (vertex !== previous && !this.areJoined(vertex, previous)) {
        this.join(vertex, previous);
        this.join(previous, vertex);
      }
      previous = vertex;
    }
  }

  private vertexAt(lat: number, lon: number): number {
    const { coords, slots } = this;
    const hash = Math.imul(Math.imul(lat, 0x85ebca6b) ^ lon, 0x9e3779b1);
    let slot = hash >>> (32 - this.slotBits);
    for (; slots[slot]! > 0; slot = (slot + 1) & (slots.length - 1)) {
      const vertex = slots[slot]! - 1;
      if (coords[vertex * 2] === lat && coords[vertex * 2 + 1] === lon) {
        return vertex;
      }
    }
    coords[this.count * 2] = lat;
    coords[this.count * 2 + 1] = lon;
    slots[slot] = ++this.count;
    return this.count - 1;
  }

  private areJoined(a: number, b: number): boolean {
    return (
      this.pairs[a * 2] === b ||
      this.pairs[a * 2 + 1] === b ||
      (this.degrees[a]! > 2 && this.further.get(a)!.includes(b))
    );
  }

  private join(from: number, to: number): void {
    const degree = this.degrees[from]!++;
    if (degree < 2) this.pairs[from * 2 + degree] = to;
    else addTo(this.further, from, to);
  }
}
