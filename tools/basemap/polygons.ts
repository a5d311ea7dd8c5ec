import ClipperLib, { type Path, type Paths, type PolyNode } from 'clipper-lib';

export type Ring = [number, number][];

const {
  Clipper,
  ClipperOffset,
  ClipType,
  EndType,
  JoinType,
  PolyFillType,
  PolyTree,
  PolyType,
} = ClipperLib;

/** How far, in the rings' units, a rounded corner may stray from its arc. */
const ARC_TOLERANCE = 4;
const DISC_CORNERS = 8;

const toPaths = (rings: readonly Ring[]): Paths =>
  rings.map((ring) => ring.map(([X, Y]) => ({ X, Y })));

const toRing = (path: Path): Ring =>
  [...path, path[0]!].map(({ X, Y }) => [X, Y]);

const combine =
  (type: ClipperLib.ClipType) =>
  (subject: readonly Ring[], other: readonly Ring[]): Ring[] => {
    const clipper = new Clipper();
    clipper.AddPaths(toPaths(subject), PolyType.ptSubject, true);
    clipper.AddPaths(toPaths(other), PolyType.ptClip, true);
    const result: Paths = [];
    clipper.Execute(
      type,
      result,
      PolyFillType.pftPositive,
      PolyFillType.pftPositive
    );
    return result.map(toRing);
  };

export const subtract = combine(ClipType.ctDifference);
export const intersect = combine(ClipType.ctIntersection);

export const disc = ([x, y]: Ring[number], radius: number): Ring =>
  Array.from({ length: DISC_CORNERS + 1 }, (_, i) => {
    const angle = (2 * Math.PI * i) / DISC_CORNERS;
    return [
      Math.round(x + radius * Math.cos(angle)),
      Math.round(y + radius * Math.sin(angle)),
    ];
  });

const offsetter =
  (ends: ClipperLib.EndType) =>
  (rings: readonly Ring[], distance: number): Ring[] => {
    const offset = new ClipperOffset(2, ARC_TOLERANCE);
    offset.AddPaths(toPaths(rings), JoinType.jtRound, ends);
    const result: Paths = [];
    offset.Execute(result, distance);
    return result.map(toRing);
  };

/** Moves an area's edge outwards, or inwards if negative. */
export const grow = offsetter(EndType.etClosedPolygon);
/** The area within a distance of open lines. */
export const aroundLines = offsetter(EndType.etOpenRound);

/**
 * The union of a tile's rings as valid polygons, each outer ring followed by
 * its holes. Cutting and simplifying leave rings that cross, which a renderer
 * fills wrongly. Patches under `smallest` square units go, unless they reach
 * the tile's edge and so may be part of something larger.
 */
export function mergePolygons(
  rings: readonly Ring[],
  extent: number,
  smallest: number
): Ring[] {
  const clipper = new Clipper();
  clipper.AddPaths(toPaths(rings), PolyType.ptSubject, true);
  const tree = new PolyTree();
  clipper.Execute(
    ClipType.ctUnion,
    tree,
    PolyFillType.pftPositive,
    PolyFillType.pftPositive
  );

  const matters = (path: Path): boolean =>
    Math.abs(Clipper.Area(path)) >= smallest ||
    path.some(({ X, Y }) => Math.min(X, Y) < 0 || Math.max(X, Y) > extent);
  const inside = (node: PolyNode): PolyNode[] =>
    node.Childs().filter((child) => matters(child.Contour()));
  const closed = (node: PolyNode): Ring => toRing(node.Contour());
  const polygons = (parent: PolyNode): Ring[] =>
    inside(parent).flatMap((outer) => {
      const holes = inside(outer);
      return [closed(outer), ...holes.map(closed), ...holes.flatMap(polygons)];
    });
  return polygons(tree);
}
