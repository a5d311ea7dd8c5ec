import {
  type Connection,
  findConnections,
  findJourneysInParts,
  findOffers,
  incompleteEdgeOfSearch,
  SEARCH_DAYS,
} from '@train-timetable-map/timetable';
import type { Result } from 'neverthrow';

import { remarkIncomplete, whyEmpty } from '../query/coverage-remarks';
import { openQuery, type QueryOptions } from '../query/open-query';
import { printConnections, printOffer } from '../query/print-connections';
import { requireStation } from '../query/require-station';
import { printJson, printLine } from '../terminal';

export interface ConnectionsOptions extends QueryOptions {
  readonly from: string;
  readonly to: string;
  readonly arriveBy?: boolean;
  readonly inParts?: boolean;
}

const ERRORS = { sameStation: 'Choose two different stations' };

const toJson = ({ id, legs, durationMin, changes }: Connection): object => ({
  id,
  legs: legs.map((leg) => ({
    trainId: leg.trainId,
    number: leg.train.number,
    fullName: leg.train.fullName,
    serviceDate: leg.serviceDate,
    fromStationId: leg.from.id,
    toStationId: leg.to.id,
    dep: leg.dep,
    arr: leg.arr,
    plannedDep: leg.plannedDep,
    plannedArr: leg.plannedArr,
    staysAboard: leg.staysAboard,
  })),
  durationMin,
  changes,
});

function orRefuse<T>(result: Result<T, keyof typeof ERRORS>): T {
  if (result.isErr()) throw new Error(ERRORS[result.error]);
  return result.value;
}

export async function connections(options: ConnectionsOptions): Promise<void> {
  const query = await openQuery(options);
  const { snapshot, now: at } = query;
  const from = requireStation(snapshot.timetable, options.from);
  const to = requireStation(snapshot.timetable, options.to);
  const search = { from, to, at, arriveBy: options.arriveBy };
  const title = `${from.name} to ${to.name}`;
  const remarkOn = (found: readonly Connection[]): void =>
    remarkIncomplete(
      query,
      incompleteEdgeOfSearch(snapshot.timetable, search, found),
      !options.json && found.length === 0
    );

  if (options.inParts) {
    const journeys = orRefuse(findJourneysInParts(snapshot, search));
    remarkOn(journeys.flatMap(({ parts }) => parts));
    if (options.json)
      return printJson(
        journeys.map(({ parts }) => ({ parts: parts.map(toJson) }))
      );
    printLine(title);
    if (journeys.length > 0)
      return journeys.forEach((journey) => printOffer(search, journey));
    return console.log(
      whyEmpty(query, `No journey in two parts within ${SEARCH_DAYS} days.`)
    );
  }

  const found = orRefuse(findConnections(snapshot, search));
  remarkOn(found);
  if (options.json) return printJson(found.map(toJson));
  printLine(title);
  if (found.length > 0) return printConnections(found);
  const usual = `No connection within ${SEARCH_DAYS} days. Only direct trains and one change were tried.`;
  console.log(whyEmpty(query, usual));
  for (const offer of findOffers(snapshot, search)) printOffer(search, offer);
}
