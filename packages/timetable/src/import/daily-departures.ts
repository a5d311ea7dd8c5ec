import { firstAtLeast } from '../common/binary-search';
import { DAY } from '../common/clock';
import { departureOf, type TripCalls } from '../schedule/draft';

const timeOfDay = (time: number): number => ((time % DAY) + DAY) % DAY;

/** Trips in the order in which they leave on any day, whatever their calendars. */
export class DailyDepartures<Trip extends { readonly calls: TripCalls }> {
  private readonly trips: readonly Trip[];
  private readonly times: readonly number[];

  constructor(trips: readonly Trip[]) {
    const timeOf = ({ calls }: Trip): number => timeOfDay(departureOf(calls));
    this.trips = [...trips].sort((a, b) => timeOf(a) - timeOf(b));
    this.times = this.trips.map(timeOf);
  }

  /** The first `count` that leave at `time` or later, going on past midnight. */
  from(time: number, count: number): Trip[] {
    const { trips, times } = this;
    const first = firstAtLeast(times, timeOfDay(time));
    const today = trips.slice(first, first + count);
    return today.concat(trips.slice(0, Math.min(first, count - today.length)));
  }
}
