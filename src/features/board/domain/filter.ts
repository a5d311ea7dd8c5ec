import type { BoardFilter } from '@train-timetable-map/timetable';

export const isFiltered = ({
  otherStation,
  trainKinds = [],
}: BoardFilter): boolean => otherStation !== undefined || trainKinds.length > 0;

export function toggleKind(filter: BoardFilter, kind: string): BoardFilter {
  const { trainKinds = [] } = filter;
  return {
    ...filter,
    trainKinds: trainKinds.includes(kind)
      ? trainKinds.filter((other) => other !== kind)
      : [...trainKinds, kind],
  };
}
