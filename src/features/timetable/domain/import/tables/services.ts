import { type Day, parseDay } from '../../days';
import { FeedRefusal } from '../../feed-failure';
import { detach, type TextPool } from '../collections';
import { cell } from '../files/csv';
import type { FeedTables } from '../files/feed-tables';
import { parseCount, withoutPoint } from './values';

export interface Period {
  readonly first: Day;
  readonly last: Day;
  /** Bit 0 for Monday to bit 6 for Sunday. */
  readonly weekdays: number;
}

/** A service's days as the feed spells them. A removal beats the rest. */
export interface Service {
  periods: readonly Period[];
  readonly added: Day[];
  readonly removed: Day[];
}

export const WEEKDAY_COLUMNS = [
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
  'sunday',
];

/** For each wanted id its service; undefined if neither calendar names it. */
export async function readServices(
  tables: FeedTables,
  wanted: TextPool
): Promise<(Service | undefined)[]> {
  const { skip } = tables.reading;
  const services = new Array<Service | undefined>(wanted.texts.length).fill(
    undefined
  );
  const serviceOf = (id: string): Service | undefined => {
    const index = wanted.indexOf(id);
    if (index === undefined) return undefined;
    return (services[index] ??= { periods: [], added: [], removed: [] });
  };
  const days = new Map<string, Day | null>();
  const dayOf = (text: string): Day | null => {
    let day = days.get(text);
    if (day === undefined) {
      days.set(detach(text), (day = parseDay(withoutPoint(text))));
    }
    return day;
  };
  // Skipping a whole table would list trains on days when they do not run. One
  // bad date may be a slip, but several like 01.06.2026 and no good one are not.
  const checkDates = (table: string): void => {
    const bad = [...days.keys()].filter(
      (text) => days.get(text) === null && /\d[.,/]\d/.test(text)
    );
    if (bad.length >= 2 && bad.length === days.size) {
      throw new FeedRefusal(
        'badTable',
        `${table} has dates like "${bad.sort().pop()!.slice(0, 20)}", not YYYYMMDD`
      );
    }
    days.clear();
  };

  const periodColumns = ['service_id', 'start_date', 'end_date'];
  await tables.scan(
    'calendar.txt',
    [...periodColumns, ...WEEKDAY_COLUMNS],
    (columnOf) => {
      const [id, start, end] = periodColumns.map((name) => columnOf(name));
      const flags = WEEKDAY_COLUMNS.map((name) => columnOf(name));
      return (cells) => {
        const service = serviceOf(cell(cells, id!));
        if (!service) return;
        const first = dayOf(cell(cells, start!));
        const last = dayOf(cell(cells, end!));
        if (first === null || last === null || last < first) {
          return skip('calendar.txt: bad date');
        }
        let weekdays = 0;
        for (let day = 0; day < 7; day++) {
          const text = cell(cells, flags[day]!);
          const flag = text === '' ? 0 : +text;
          if (flag === 1) weekdays |= 1 << day;
          else if (flag !== 0) return skip('calendar.txt: bad weekday');
        }
        if (weekdays === 0) return;
        // Pushing would reserve room for many, and nearly every service has one.
        service.periods = service.periods.concat({ first, last, weekdays });
      };
    }
  );

  checkDates('calendar.txt');

  const dateColumns = ['service_id', 'date', 'exception_type'];
  await tables.scan('calendar_dates.txt', dateColumns, (columnOf) => {
    const [id, date, exception] = dateColumns.map((name) => columnOf(name));
    let lastId: string | undefined;
    let service: Service | undefined;
    return (cells) => {
      if (cells[id!] !== lastId) service = serviceOf(cell(cells, id!));
      lastId = cells[id!];
      if (!service) return;
      const day = dayOf(cell(cells, date!));
      const type = parseCount(cell(cells, exception!));
      if (day === null) skip('calendar_dates.txt: bad date');
      else if (type === 1) service.added.push(day);
      else if (type === 2) service.removed.push(day);
      else skip('calendar_dates.txt: bad exception_type');
    };
  });
  checkDates('calendar_dates.txt');
  return services;
}
