import { detach, type TextPool } from '../../common/pools';
import type { Service } from '../../schedule/draft';
import type { Day } from '../../time/days';
import { cell } from '../files/csv';
import type { FeedTables } from '../files/feed-tables';
import { badValue, type RowFault } from '../row-faults';
import { type Column, PassedIds } from './rewritten-ids';
import { BLANK, EXPECTED, parseCount, parseDate } from './values';

export const WEEKDAY_COLUMNS = [
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
  'sunday',
];

const USED_IDS: Column = ['trips.txt', 'service_id'];
const PERIOD_IDS: Column = ['calendar.txt', 'service_id'];

/** The wanted services, as the two calendars fill them. */
class Services {
  readonly list: (Service | undefined)[];
  private readonly days = new Map<string, Day | null>();

  constructor(readonly ids: TextPool) {
    this.list = ids.texts.map(() => undefined);
  }

  /** Undefined if it is not wanted. */
  open(id: string): Service | undefined {
    const index = this.ids.indexOf(id);
    if (index === undefined) return undefined;
    return (this.list[index] ??= { periods: [], added: [], removed: [] });
  }

  isOpen(id: string): boolean {
    return this.list[this.ids.indexOf(id) ?? -1] !== undefined;
  }

  dayOf(text: string): Day | null {
    let day = this.days.get(text);
    if (day === undefined) this.days.set(detach(text), (day = parseDate(text)));
    return day;
  }
}

const badDate = (column: string, text: string): RowFault =>
  badValue(column, text, EXPECTED.date, 'bad date');

async function readPeriods(
  tables: FeedTables,
  services: Services
): Promise<void> {
  const table = 'calendar.txt';
  const reject = (fault: RowFault): void => tables.faults.add(table, fault);
  const passed = new PassedIds(tables, PERIOD_IDS, () => services.ids.texts);
  const columns = ['service_id', 'start_date', 'end_date', ...WEEKDAY_COLUMNS];
  let railRows = 0;
  await tables.scan(table, columns, (columnOf) => {
    const [id, start, end, ...flags] = columns.map((name) => columnOf(name));
    return (cells) => {
      const service = services.open(cell(cells, id!));
      if (!service) return passed.add(cells[id!]);
      railRows++;
      const from = cell(cells, start!);
      const to = cell(cells, end!);
      const first = services.dayOf(from);
      const last = services.dayOf(to);
      if (first === null) return reject(badDate('start_date', from));
      if (last === null) return reject(badDate('end_date', to));
      if (last < first) {
        const cause = 'is before start_date';
        return reject({ ...badDate('end_date', to), kind: 'invalid', cause });
      }
      let weekdays = 0;
      for (let day = 0; day < 7; day++) {
        const text = cell(cells, flags[day]!);
        const flag = parseCount(text);
        if (flag === 1) weekdays |= 1 << day;
        else if (flag !== 0 && flag !== BLANK) {
          return reject(
            badValue(WEEKDAY_COLUMNS[day]!, text, '0 or 1', 'bad weekday')
          );
        }
      }
      if (weekdays === 0) return;
      // Pushing would reserve room for many, and nearly every service has one.
      service.periods = service.periods.concat({ first, last, weekdays });
    };
  });
  tables.faults.countRows(table, railRows);
  await passed.report([USED_IDS], (twin) => services.isOpen(twin));
}

async function readExceptions(
  tables: FeedTables,
  services: Services
): Promise<void> {
  const table = 'calendar_dates.txt';
  const reject = (fault: RowFault): void => tables.faults.add(table, fault);
  const passed = new PassedIds(
    tables,
    [table, 'service_id'],
    () => services.ids.texts
  );
  const columns = ['service_id', 'date', 'exception_type'];
  let railRows = 0;
  await tables.scan(table, columns, (columnOf) => {
    const [id, date, exception] = columns.map((name) => columnOf(name));
    let lastId: string | undefined;
    let service: Service | undefined;
    return (cells) => {
      if (cells[id!] !== lastId) service = services.open(cell(cells, id!));
      lastId = cells[id!];
      if (!service) return passed.add(lastId);
      railRows++;
      const day = services.dayOf(cell(cells, date!));
      const text = cell(cells, exception!);
      const type = parseCount(text);
      if (day === null) reject(badDate('date', cell(cells, date!)));
      else if (type === 1) service.added.push(day);
      else if (type === 2) service.removed.push(day);
      else reject(badValue('exception_type', text, '1 or 2'));
    };
  });
  tables.faults.countRows(table, railRows);
  await passed.report([USED_IDS, PERIOD_IDS]);
}

/** For each wanted id its service; undefined if neither calendar names it. */
export async function readServices(
  tables: FeedTables,
  wanted: TextPool
): Promise<(Service | undefined)[]> {
  const services = new Services(wanted);
  await readPeriods(tables, services);
  await readExceptions(tables, services);
  return services.list;
}
