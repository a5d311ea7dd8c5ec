import {
  gatherDots,
  incompleteEdgeIn,
  nextStation,
  positionsAt,
  trainOf,
} from '@train-timetable-map/timetable';

import { runFields } from '../formats';
import { remarkIncomplete, whyEmpty } from '../query/coverage-remarks';
import { openQuery, type QueryOptions } from '../query/open-query';
import { printJson, printTable } from '../terminal';

export async function positions(options: QueryOptions): Promise<void> {
  const query = await openQuery(options);
  const { snapshot, now } = query;
  const { timetable } = snapshot;
  const dots = gatherDots(snapshot, positionsAt(snapshot, now));
  const runs = dots.flatMap((sections, index) =>
    sections.map((position) => {
      const { run, call, isStanding, ...place } = position;
      const next = nextStation(timetable, position);
      return {
        ...runFields(trainOf(timetable, run.trip), run),
        ...place,
        dot: `dot-${index + 1}`,
        where: `${isStanding ? 'at' : 'before'} ${next.name}`,
      };
    })
  );
  const edge = incompleteEdgeIn(timetable, { from: now });
  remarkIncomplete(query, edge, !options.json && runs.length === 0);
  if (options.json) return printJson(runs);
  if (runs.length === 0) {
    return console.log(whyEmpty(query, 'No train is under way.'));
  }
  printTable(
    ['Train', 'Date', 'Latitude', 'Longitude', 'Heading', 'Where', 'Track'],
    runs.map((run) => [
      run.fullName,
      run.serviceDate,
      run.lat.toFixed(5),
      run.lon.toFixed(5),
      Math.round(run.heading) % 360,
      run.where,
      run.approximate ? 'approximate' : null,
    ])
  );
}
