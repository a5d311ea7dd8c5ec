import {
  type Dot,
  type Timetable,
  type Train,
  trainReader,
} from '@train-timetable-map/timetable';

/** The trains that a chip stands for: those of one kind, or of one route. */
export interface TrainFilter {
  readonly by: 'kind' | 'routeName';
  readonly value: string;
}

export const matches = ({ by, value }: TrainFilter, train: Train): boolean =>
  train[by] === value;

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
