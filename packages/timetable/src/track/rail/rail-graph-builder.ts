import type { Coord, Coords } from '../geometry/polyline';

export const NO_LINK = -1;

/**
 * The distinct points of some lines, and the segments between them. A link is
 * a segment in one direction: twice its index, plus one if it runs backwards.
 */
export class RailGraphBuilder {
  /** Per segment: the number of the line that first had it. */
  readonly segmentLines: Uint32Array;
  /** Per link: the vertex that it leaves. It leads to that of `link ^ 1`. */
  readonly linkVertices: Uint32Array;
  /** Each vertex's latitude and longitude. */
  private readonly coords: Int32Array;
  /** Per vertex, then per link: a list of the links that leave the vertex. */
  private readonly firstLinks: Int32Array;
  private readonly nextLinks: Int32Array;
  vertexCount = 0;
  private linkCount = 0;

  /** `points` is how many the lines have in all. */
  constructor(lines: Iterable<Coords>, points: number) {
    this.segmentLines = new Uint32Array(points);
    this.linkVertices = new Uint32Array(points * 2);
    this.coords = new Int32Array(points * 2);
    this.firstLinks = new Int32Array(points).fill(NO_LINK);
    this.nextLinks = new Int32Array(points * 2);
    // Vertices plus one, open-addressed: a Map would box a key for each.
    const slots = new Uint32Array(2 ** Math.ceil(Math.log2(points * 1.3 + 2)));
    let number = 0;
    for (const line of lines) {
      let previous = this.vertexAt(slots, line[0]!, line[1]!);
      for (let i = 2; i < line.length; i += 2) {
        const vertex = this.vertexAt(slots, line[i]!, line[i + 1]!);
        if (vertex !== previous) this.join(previous, vertex, number);
        previous = vertex;
      }
      number++;
    }
  }

  coordOf(vertex: number): Coord {
    return [this.coords[vertex * 2]!, this.coords[vertex * 2 + 1]!];
  }

  /** The line along links that follow each other. */
  coordsOf(chain: ArrayLike<number>): Coords {
    const line = new Int32Array(chain.length * 2 + 2);
    for (let i = 0; i <= chain.length; i++) {
      const vertex = this.vertexOf(chain, i);
      line[i * 2] = this.coords[vertex * 2]!;
      line[i * 2 + 1] = this.coords[vertex * 2 + 1]!;
    }
    return line;
  }

  /** The vertex at one of the points of such a line. */
  vertexOf(chain: ArrayLike<number>, point: number): number {
    return this.linkVertices[point === 0 ? chain[0]! : chain[point - 1]! ^ 1]!;
  }

  linksFrom(vertex: number): number[] {
    const links: number[] = [];
    let link = this.firstLinks[vertex]!;
    for (; link !== NO_LINK; link = this.nextLinks[link]!) links.push(link);
    return links;
  }

  /** The link that follows, or `NO_LINK` at a junction or an end. */
  onlyLinkAfter(link: number): number {
    const first = this.firstLinks[this.linkVertices[link ^ 1]!]!;
    const second = this.nextLinks[first]!;
    if (second === NO_LINK || this.nextLinks[second] !== NO_LINK) {
      return NO_LINK;
    }
    return first === (link ^ 1) ? second : first;
  }

  /**
   * Every segment once, in runs of links. `linkAfter` says how a run goes on,
   * and must pair the same segments in both directions.
   */
  *chains(linkAfter: (link: number) => number): Generator<number[]> {
    const walked = new Uint8Array(this.linkCount / 2);
    const walkOn = (start: number): number[] => {
      const links: number[] = [];
      let link = linkAfter(start);
      for (; link !== NO_LINK && !walked[link >> 1]; link = linkAfter(link)) {
        walked[link >> 1] = 1;
        links.push(link);
      }
      return links;
    };
    for (let link = 0; link < this.linkCount; link += 2) {
      if (walked[link >> 1]) continue;
      walked[link >> 1] = 1;
      const after = walkOn(link);
      const before = walkOn(link ^ 1).map((back) => back ^ 1);
      yield before.reverse().concat(link, after);
    }
  }

  private vertexAt(slots: Uint32Array, lat: number, lon: number): number {
    const { coords } = this;
    const hash = Math.imul(Math.imul(lat, 0x85ebca6b) ^ lon, 0x9e3779b1);
    let slot = hash >>> (Math.clz32(slots.length) + 1);
    for (; slots[slot]! > 0; slot = (slot + 1) & (slots.length - 1)) {
      const vertex = slots[slot]! - 1;
      if (coords[vertex * 2] === lat && coords[vertex * 2 + 1] === lon) {
        return vertex;
      }
    }
    coords[this.vertexCount * 2] = lat;
    coords[this.vertexCount * 2 + 1] = lon;
    slots[slot] = ++this.vertexCount;
    return this.vertexCount - 1;
  }

  private join(from: number, to: number, line: number): void {
    const { firstLinks, nextLinks, linkVertices } = this;
    for (let link = firstLinks[to]!; link >= 0; link = nextLinks[link]!) {
      if (linkVertices[link ^ 1] === from) return;
    }
    this.segmentLines[this.linkCount / 2] = line;
    for (const vertex of [from, to]) {
      linkVertices[this.linkCount] = vertex;
      nextLinks[this.linkCount] = firstLinks[vertex]!;
      firstLinks[vertex] = this.linkCount++;
    }
  }
}
