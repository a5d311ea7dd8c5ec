import { addTo, remember } from '../../common/collections';
import { eachPaced, sortPaced } from '../../common/paced';
import type { Pacer } from '../../common/pacer';
import { withoutKinks } from '../geometry/kinks';
import {
  coordAlong,
  type Offset,
  offsetBetween,
  sizeOf,
} from '../geometry/offset';
import {
  type Coord,
  coordAt,
  cut,
  pointAtMetres,
  reversed,
} from '../geometry/polyline';
import type { HopPath, Stretch, TrackStation } from '../hops/hop-path';
import { merged, pathAlong } from '../hops/stretches';
import type { NearbyLines } from '../rail/nearby-lines';
import {
  BRIDGED,
  edgeCoords,
  type RailGraph,
  SURVEYED,
} from '../rail/rail-format';
import type { RailPath, StopOnEdge } from '../rail/rail-search';
import { bendLine, type BentLine, type Mark } from './bend-line';
import {
  connect,
  type ControlPoint,
  controlPoint,
  freeOutliers,
  settle,
  shareAfter,
  SURELY_ON_LINE,
} from './control-points';
import type { RegionalShift } from './regional-shift';

/** A stop this near fits a surveyed line, as it does a shape. */
const SURVEYED_REACH = 2000;
/** Rough lines bend this far, or so many times their median offset. */
const FARTHEST_BEND = 2000;
const FARTHEST_BEND_RATIO = 5;

/** The rail lines, the rough ones bent through the stations that lie on them. */
export class BentLines {
  private readonly graph: RailGraph;
  private readonly nodes = new Map<number, ControlPoint>();
  private readonly calls = new Map<StopOnEdge, ControlPoint>();
  private readonly marks = new Map<number, Mark[]>();
  private readonly edges = new Map<number, BentLine>();

  constructor(
    private readonly lines: NearbyLines,
    private readonly shiftAt: RegionalShift
  ) {
    this.graph = lines.graph;
  }

  /** Bends the lines that the paths use, so that each stop moves to its station. */
  async bend(
    paths: Iterable<RailPath>,
    stops: ReadonlyMap<StopOnEdge, TrackStation>,
    pacer: Pacer
  ): Promise<void> {
    const used = new Set<number>();
    for (const { start, links } of paths) {
      if (pacer.isDue()) await pacer.rest();
      used.add(start.edge);
      for (let i = 0; i < links.length; i++) used.add(links[i]! >> 1);
    }
    for (const [stop, station] of stops) {
      if (pacer.isDue()) await pacer.rest();
      if (!this.isSurveyed(stop.edge)) this.addCall(stop, station);
    }
    for (const edge of used) {
      if (this.isSurveyed(edge)) continue;
      if (pacer.isDue()) await pacer.rest();
      this.marksOn(edge).reduce((before, mark) => {
        connect(before.point, mark.point, mark.metres - before.metres);
        return mark;
      });
    }
    const calls = [...this.calls.values()];
    const sizes = await sortPaced(calls.map(sizeOf), pacer, (a, b) => a - b);
    const median = sizes[sizes.length >> 1]!;
    const farthest = Math.max(FARTHEST_BEND, median * FARTHEST_BEND_RATIO);
    await eachPaced(calls, pacer, (call) => {
      call.isFixed &&= sizeOf(call) <= farthest;
    });
    await settle([...calls, ...this.nodes.values()], pacer);
    await freeOutliers(calls, pacer);
  }

  /** Whether a train that stands at this stop is at its station. */
  reaches(stop: StopOnEdge): boolean {
    if (!this.isSurveyed(stop.edge))
      return this.calls.get(stop)?.isFixed ?? false;
    return stop.offset <= SURVEYED_REACH && !this.endsShort(stop);
  }

  trace({ start, end, links }: RailPath): HopPath {
    const last = links.length - 1;
    const stretches =
      last < 0
        ? [this.stretch(start.edge * 2, start.at, end.at)]
        : links.map((link, i) =>
            this.stretch(
              link,
              i === 0 ? start.at : undefined,
              i === last ? end.at : undefined
            )
          );
    return pathAlong(
      merged(stretches).map(({ coords, isInvented }) => ({
        coords: withoutKinks(coords),
        isInvented,
      }))
    );
  }

  /** A link between two of its fractional points, or else its ends. */
  private stretch(link: number, from?: number, to?: number): Stretch {
    const edge = link >> 1;
    const bent = this.isSurveyed(edge) ? undefined : this.bentEdge(edge);
    const coords = bent?.coords ?? edgeCoords(this.graph, edge);
    const isInvented = this.graph.edgeKinds[edge] === BRIDGED;
    if (from === undefined && to === undefined) {
      return { coords: link & 1 ? reversed(coords) : coords, isInvented };
    }
    const place = (at: number | undefined, side: number): number => {
      if (at === undefined) return side * (coords.length / 2 - 1);
      return bent ? pointAtMetres(bent.origins, at) : at;
    };
    return {
      coords: cut(coords, place(from, link & 1), place(to, ~link & 1)),
      isInvented,
    };
  }

  private isSurveyed(edge: number): boolean {
    return this.graph.edgeKinds[edge] === SURVEYED;
  }

  private endsShort(stop: StopOnEdge): boolean {
    return stop.offset > SURELY_ON_LINE && this.lines.isAtDeadEnd(stop);
  }

  /** What is left of the way from a place on a line to `to`, after the shift. */
  private residual(from: Coord, to: Coord): Offset {
    const { north, east } = offsetBetween(from, to);
    const shift = this.shiftAt(from);
    return { north: north - shift.north, east: east - shift.east };
  }

  private addCall(stop: StopOnEdge, station: TrackStation): void {
    const { edge, at, metres } = stop;
    const onLine = coordAlong(edgeCoords(this.graph, edge), at);
    const point = controlPoint(
      this.endsShort(stop) ? undefined : this.residual(onLine, station.coord)
    );
    this.calls.set(stop, point);
    addTo(this.marks, edge, { at, metres, point });
  }

  /** The node that a link leaves. A new one takes what reaches it along the link. */
  private nodeOf(link: number): ControlPoint {
    const { edgeNodes, edgeMetres, nodeCoords, nodeLinks, links } = this.graph;
    return remember(this.nodes, edgeNodes[link]!, (node) => {
      for (let i = nodeLinks[node]!; i < nodeLinks[node + 1]!; i++) {
        if (!this.isSurveyed(links[i]! >> 1)) continue;
        const coord = coordAt(nodeCoords, node);
        return controlPoint(this.residual(coord, coord));
      }
      const point = controlPoint();
      const other = this.nodes.get(edgeNodes[link ^ 1]!) ?? point;
      const share = shareAfter(edgeMetres[link >> 1]!);
      point.north = other.north * share;
      point.east = other.east * share;
      return point;
    });
  }

  private marksOn(edge: number): Mark[] {
    const { edgePoints, edgeMetres } = this.graph;
    return [
      { at: 0, metres: 0, point: this.nodeOf(edge * 2) },
      ...(this.marks.get(edge) ?? []).sort((a, b) => a.at - b.at),
      {
        at: edgePoints[edge + 1]! - edgePoints[edge]! - 1,
        metres: edgeMetres[edge]!,
        point: this.nodeOf(edge * 2 + 1),
      },
    ];
  }

  private bentEdge(edge: number): BentLine {
    return remember(this.edges, edge, () =>
      bendLine(edgeCoords(this.graph, edge), this.marksOn(edge), this.shiftAt)
    );
  }
}
