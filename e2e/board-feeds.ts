/** The timetables of the board and train specs. */
import { atKm, buildFeed } from '../test/feed-builder';
import { buildLive } from '../test/live-builder';

/** Monday, 10:00 in New York and 16:00 in Belgium. */
export const MORNING = '2026-06-01T14:00:00Z';

/** Whatever claims to know how a train is doing, or how far it has come. */
export const LIVE_WORDS =
  /delay|on time|\blate\b|\bearly\b|\+\d+ min|\bkm\b|\bmi\b|mph/i;

const chicago = { tz: 'America/Chicago' };

export const usFeed = buildFeed({
  trips: [
    { number: '171', route: 'Regional', calls: 'NYP 09:30, ALB 12:00' },
    {
      number: '233',
      route: 'Regional',
      calls: 'NYP 10:12, YNY 10:40, ALB 12:42',
    },
    {
      number: '7',
      route: 'Lakeside',
      calls:
        'NYP 15:00, YNY 15:30 noDropOff, ALB 17:30-18:00, UCA 19:30, SYR 20:30, BUF 23:00, CLE 27:00, SOB 31:00 noPickup, CHI 34:00',
    },
    {
      number: '27',
      route: 'Lakeside',
      calls: 'NYP 15:00, YNY 15:30 noDropOff, ALB 17:30-18:10, BOS 23:00',
    },
    {
      number: '50',
      route: 'Weekly',
      calls: 'BOS 08:00, ALB 12:00',
      service: 'thursdays',
    },
  ],
  services: {
    thursdays: { from: '2026-01-01', to: '2027-12-31', weekdays: '0001000' },
  },
  stops: {
    NYP: { name: 'New York', lat: 40.75, lon: -73.99 },
    YNY: { name: 'Yonkers', lat: 40.936, lon: -73.902 },
    ALB: { name: 'Albany', lat: 42.641, lon: -73.741 },
    UCA: { name: 'Utica', lat: 43.104, lon: -75.223 },
    SYR: { name: 'Syracuse', lat: 43.077, lon: -76.169 },
    BUF: { name: 'Buffalo', lat: 42.907, lon: -78.727 },
    CLE: { name: 'Cleveland', lat: 41.506, lon: -81.696 },
    SOB: { name: 'South Bend', lat: 41.678, lon: -86.288 },
    CHI: { name: 'Chicago', lat: 41.879, lon: -87.639, ...chicago },
    BOS: { name: 'Boston', lat: 42.352, lon: -71.055 },
  },
});

/** 60 km from 10:00 to 11:00: 40 km east, then 20 km north. */
const [lat, lon] = atKm(40, 20);
export const bendFeed = buildFeed({
  trips: [{ number: '60', calls: 'A 10:00, B 11:00', shape: 'bend' }],
  stops: { B: { lat, lon } },
  shapes: { bend: [atKm(0), atKm(40), [lat, lon]] },
});

export const beFeed = buildFeed({
  agency: 'NMBS/SNCB',
  zone: 'Europe/Brussels',
  trips: ['15:55', '16:10', '16:20', '16:30'].map((time, index) => ({
    route: 'IC',
    calls: `BRU ${time}, LEU 16:4${index}, LIE 17:2${index}`,
  })),
  routes: { IC: { route_short_name: 'IC' } },
  stops: {
    BRU: { name: 'Brussel', lat: 50.845, lon: 4.357 },
    LEU: { name: 'Leuven', lat: 50.881, lon: 4.716 },
    LIE: { name: 'Liège', lat: 50.624, lon: 5.567 },
  },
});

const trip = (tripId: string) => ({ tripId, startDate: '20260601' });

/** IC 101 is late and skips Leuven, 102 has no update, 103 is cancelled. */
export const beLive = buildLive(MORNING, [
  {
    trip: trip('t1'),
    stopTimeUpdate: [
      { stopId: 'BRU', departure: { delay: 420 } },
      { stopId: 'LEU', scheduleRelationship: 'SKIPPED' },
    ],
  },
  { trip: { ...trip('t3'), scheduleRelationship: 'CANCELED' } },
  {
    trip: trip('t4'),
    stopTimeUpdate: [{ stopId: 'BRU', departure: { delay: 0 } }],
  },
]);
