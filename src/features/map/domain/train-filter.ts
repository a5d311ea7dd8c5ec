import {
  type Dot,
  type Timetable,
  type Train,
  trainOf,
} from '@train-timetable-map/timetable';

/** The trains that a chip stands for: those of one kind, or of one route. */
export interface TrainFilter {
  readonly by: 'kind' | 'routeName';
  readonly value: string;
}

export const matches = ({ by, value }: TrainFilter, train: Train): boolean =>
  train[by] === value;

const trainsByTimetable = new WeakMap<Timetable, Map<number, Train>>();

/** `trainOf` for what asks at every tick. */
export function trainReader(timetable: Timetable): (trip: number) => Train {
  const trains = trainsByTimetable.get(timetable) ?? new Map<number, Train>();
  trainsByTimetable.set(timetable, trains);
  return (trip) => {
    let train = trains.get(trip);
    if (!train) trains.set(trip, (train = trainOf(timetable, trip)));
    return train;
  };
}

/** Coupled sections stay together if any of them matches. */
export function filterDots(
  timetable: Timetable,
  dots: readonly Dot[],
  filter: TrainFilter | null
): readonly Dot[] {
  if (!filter) return dots;
  const read = trainReader(timetable);
  return dots.filter((dot) =>
    dot.some(({ run }) => matches(filter, read(run.trip)))
  );
}
