import {
  type Progress,
  type Shape,
  shapesOf,
  type Timetable,
  type TrainRun,
} from '@train-timetable-map/timetable';

import { routeColor } from '@/features/train-ui/domain';

import { collection, type Line, linesFeature, lineText } from './geojson-text';

/**
 * The chosen train's route is cut into pieces, so that a tick rewrites only
 * the piece that the train is on.
 */
const PIECE_POINTS = 200;

interface Piece extends Shape {
  readonly text: string;
}

export interface RouteLine {
  readonly colour: string;
  readonly pieces: readonly Piece[];
}

export function routeOf(timetable: Timetable, trainRun: TrainRun): RouteLine {
  const pieces: Piece[] = [];
  for (const shape of shapesOf(timetable, trainRun)) {
    for (let at = 0; at < shape.points.length - 1; at += PIECE_POINTS) {
      const points = shape.points.slice(at, at + PIECE_POINTS + 1);
      pieces.push({
        points,
        cumDist: shape.cumDist.slice(at, at + PIECE_POINTS + 1),
        approximate: shape.approximate,
        text: lineText(points),
      });
    }
  }
  return { colour: routeColor(trainRun.train), pieces };
}

/** The piece that the train is on; before the first or past the last if none. */
export function pieceInUse({ pieces }: RouteLine, progress: Progress): number {
  if (progress.state !== 'running') {
    return progress.state === 'scheduled' ? -1 : pieces.length;
  }
  const { shapeDist } = progress.position;
  const index = pieces.findIndex(({ cumDist }) => shapeDist < cumDist.at(-1)!);
  return index < 0 ? pieces.length - 1 : index;
}

/** Every piece but the one in use. */
export function routeText(
  { colour, pieces }: RouteLine,
  inUse: number
): string {
  const features = (part: readonly Piece[], behind: boolean): string[] =>
    [false, true].flatMap((approximate) =>
      linesFeature(
        part.filter((p) => p.approximate === approximate).map((p) => p.text),
        { colour, behind, approximate }
      )
    );
  return collection([
    ...features(pieces.slice(0, Math.max(inUse, 0)), true),
    ...features(pieces.slice(inUse + 1), false),
  ]);
}

/** The piece in use, parted at the train. */
export function pieceText(route: RouteLine, progress: Progress): string {
  const piece = route.pieces[pieceInUse(route, progress)];
  if (!piece || progress.state !== 'running') return collection([]);
  const { lon, lat, shapeDist } = progress.position;
  const { points, cumDist, approximate } = piece;
  const next = cumDist.findIndex((metres) => metres > shapeDist);
  const cut = next < 0 ? points.length - 1 : Math.max(next, 1);
  const feature = (line: Line, behind: boolean): string[] =>
    linesFeature([lineText(line)], {
      colour: route.colour,
      behind,
      approximate,
    });
  return collection([
    ...feature([...points.slice(0, cut), [lon, lat]], true),
    ...feature([[lon, lat], ...points.slice(cut)], false),
  ]);
}
