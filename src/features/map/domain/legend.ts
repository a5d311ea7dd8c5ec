import {
  distinct,
  type Dot,
  type Timetable,
  type Train,
  trainReader,
} from '@train-timetable-map/timetable';

import { kindsOf, routeColor } from '@/features/train-ui/domain';

import { matches, type TrainFilter } from './train-filter';

/** A chip: a filter, with the colours that its trains have on the map. */
export interface LegendEntry extends TrainFilter {
  /** The commonest first. None if no such train is running. */
  readonly colours: readonly string[];
  readonly isChosen: boolean;
}

const MOST_COLOURS = 3;
/** More routes than this are offered by zooming in or by choosing their kind. */
const MOST_ROUTES = 48;

/** One train of each route, kind and colour; the commonest first. */
function samplesOf(timetable: Timetable, dots: readonly Dot[]): Train[] {
  const read = trainReader(timetable);
  const samples = new Map<string, { train: Train; count: number }>();
  for (const { run } of dots.flat()) {
    const train = read(run.trip);
    const key = `${train.colour}/${train.kind}/${train.routeName}`;
    const sample = samples.get(key);
    if (sample) sample.count++;
    else samples.set(key, { train, count: 1 });
  }
  return [...samples.values()]
    .sort((a, b) => b.count - a.count)
    .map(({ train }) => train);
}

/** Puts S2 before S10. */
const sortKey = (name: string): string =>
  name.toLowerCase().replace(/\d+/g, (digits) => digits.padStart(6, '0'));

/**
 * A chosen route, the kinds that are running, and then the routes in view by
 * name: of the chosen kind, if there is one. What is chosen is always there.
 */
export function legendOf(
  timetable: Timetable,
  running: readonly Dot[],
  inView: readonly Dot[],
  chosen: TrainFilter | null
): LegendEntry[] {
  const samples = samplesOf(timetable, running);
  const kind = chosen?.by === 'kind' ? [chosen.value] : [];
  const route = chosen?.by === 'routeName' ? [chosen.value] : [];
  const kinds = distinct([...kindsOf(samples), ...kind]);
  const routes = distinct(
    samplesOf(timetable, inView)
      .filter((train) => kind.every((value) => value === train.kind))
      .map(({ routeName }) => routeName)
  )
    .filter((name) => name && !kinds.includes(name) && name !== route[0])
    .slice(0, MOST_ROUTES)
    .sort((a, b) => (sortKey(a) < sortKey(b) ? -1 : 1));

  const entries = (by: TrainFilter['by'], values: string[]): LegendEntry[] =>
    values.map((value) => ({
      by,
      value,
      isChosen: by === chosen?.by && value === chosen.value,
      colours: distinct(
        samples.filter((train) => matches({ by, value }, train)).map(routeColor)
      ).slice(0, MOST_COLOURS),
    }));
  return [
    ...entries('routeName', route),
    ...entries('kind', kinds),
    ...entries('routeName', routes),
  ];
}
