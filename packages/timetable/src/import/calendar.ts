import { addTo } from '../common/collections';
import { eachPaced } from '../common/paced';
import type { Pacer } from '../common/pacer';
import type { Service } from '../schedule/draft';
import { type DaySet, firstDayIn } from '../time/day-sets';
import { type Day, parseDay, weekdayOf } from '../time/days';

const EARLIEST = parseDay('2000-01-01')!;
const LATEST = parseDay('2099-12-31')!;

/**
 * "Until 9999" must not cost every service a bit for each day. A calendar is
 * kept whole while all its sets fit this budget, and never cut below six years.
 */
const BUDGET_BITS = 8_000_000;
const SHORTEST_CUT = 6 * 366;

export interface Calendar {
  readonly firstDay: Day;
  /** Only the services that run on some day. Equal services share a set. */
  readonly days: ReadonlyMap<Service, DaySet>;
}

interface Span {
  readonly first: Day;
  readonly last: Day;
}

const clamp = (day: Day): Day => Math.min(Math.max(day, EARLIEST), LATEST);

/** Equal for services that list the same rules, in any order. */
function keyOf({ periods, added, removed }: Service): string {
  const sorted = (days: Day[]): string =>
    days.length === 0 ? '' : Int32Array.from(days).sort().join();
  const spans = periods.map((p) => `${p.first} ${p.last} ${p.weekdays}`);
  return `${spans.sort().join()}+${sorted(added)}-${sorted(removed)}`;
}

async function spanOf(services: Service[], pacer: Pacer): Promise<Span> {
  let first = LATEST;
  let last = EARLIEST;
  // A day that each service is about: its last exception, else its start.
  const anchors: Day[] = [];
  await eachPaced(services, pacer, ({ periods, added, removed }) => {
    let anchor = EARLIEST;
    for (const period of periods) {
      first = Math.min(first, period.first);
      last = Math.max(last, period.last);
      anchor = Math.max(anchor, period.first);
    }
    for (const day of added) {
      if (day < first) first = day;
      if (day > last) last = day;
      if (day > anchor) anchor = day;
    }
    for (const day of removed) if (day > anchor) anchor = day;
    anchors.push(clamp(anchor));
  });
  first = clamp(first);
  last = clamp(last);
  const most = Math.max(
    SHORTEST_CUT,
    Math.floor(BUDGET_BITS / services.length)
  );
  if (last - first < most) return { first, last };
  const middle = Int32Array.from(anchors).sort()[anchors.length >> 1]!;
  first = Math.max(first, Math.min(middle - (most >> 1), last - most + 1));
  return { first, last: first + most - 1 };
}

function daysOf(service: Service, { first, last }: Span): DaySet {
  const days = new Uint8Array(Math.max(0, ((last - first) >> 3) + 1));
  for (const period of service.periods) {
    const start = Math.max(first, period.first);
    const end = Math.min(last, period.last) - first;
    let weekday = weekdayOf(start);
    for (let day = start - first; day <= end; day++) {
      days[day >> 3]! |= ((period.weekdays >> weekday) & 1) << (day & 7);
      weekday = weekday === 6 ? 0 : weekday + 1;
    }
  }
  for (const day of service.added) {
    if (day < first || day > last) continue;
    days[(day - first) >> 3]! |= 1 << ((day - first) & 7);
  }
  for (const day of service.removed) {
    if (day < first || day > last) continue;
    days[(day - first) >> 3]! &= ~(1 << ((day - first) & 7));
  }
  return days;
}

/** Turns the services of all feeds into sets of days over one span. */
export async function buildCalendar(
  services: Iterable<Service | undefined>,
  pacer: Pacer
): Promise<Calendar> {
  const equals = new Map<string, Service[]>();
  await eachPaced(
    services,
    pacer,
    (service) => service && addTo(equals, keyOf(service), service)
  );
  const distinct = [...equals.values()].map((group) => group[0]!);
  const span = await spanOf(distinct, pacer);
  const days = new Map<Service, DaySet>();
  for (const group of equals.values()) {
    const set = daysOf(group[0]!, span);
    if (firstDayIn(set) >= 0) for (const one of group) days.set(one, set);
    if (pacer.isDue()) await pacer.rest();
  }
  return { firstDay: span.first, days };
}
