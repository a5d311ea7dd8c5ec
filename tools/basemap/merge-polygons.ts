import ClipperLib, { type Path, type PolyNode } from 'clipper-lib';

const { Clipper, ClipType, PolyFillType, PolyTree, PolyType } = ClipperLib;

export type Ring = [number, number][];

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
  const paths = rings.map((ring) => ring.map(([X, Y]) => ({ X, Y })));
  clipper.AddPaths(paths, PolyType.ptSubject, true);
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
  const closed = (node: PolyNode): Ring =>
    [...node.Contour(), node.Contour()[0]!].map(({ X, Y }) => [X, Y]);
  const polygons = (parent: PolyNode): Ring[] =>
    inside(parent).flatMap((outer) => {
      const holes = inside(outer);
      return [closed(outer), ...holes.map(closed), ...holes.flatMap(polygons)];
    });
  return polygons(tree);
}
