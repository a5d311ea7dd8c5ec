export const board = {
  title: 'Station board',
  kind: 'Departures or arrivals',
  departures: 'Departures',
  arrivals: 'Arrivals',
  localTime: 'Local time {time}',
  pickerHint: 'Local time at {station} ({zone})',
  earlier: 'Earlier',
  later: 'Later',
  backToNow: 'Back to now',
  from: 'From {place}',
  via: 'via {stops}',
  platformShort: 'Plat.',
  /** One section of a train that splits or joins. */
  section: {
    departures: '{train} to {place}',
    arrivals: '{train} from {place}',
  },
  spoken: {
    departures: '{time}, {train} to {place}',
    arrivals: '{time}, {train} from {place}',
  },
  quietDay: {
    departures: 'No more departures on this day.',
    arrivals: 'No more arrivals on this day.',
    passing: 'No more trains are scheduled on this day.',
  },
  lastTrain: 'No later trains in this timetable, which ends on {date}.',
  noTrains: {
    title: 'No trains',
    departures: 'No departures from here until the timetable ends on {date}.',
    arrivals: 'No arrivals here until the timetable ends on {date}.',
  },
  before: {
    title: 'Before the timetable',
    message: 'It begins on {date}, so earlier trains are not known.',
  },
  beyond: {
    title: 'Beyond the timetable',
    message: 'Times are published up to {date}. Choose an earlier day.',
  },
  ended: {
    title: 'The timetable has ended',
    message:
      'Its last day was {date}. Trains may still run: check with the operator until a new one has loaded.',
  },
  unknown: {
    title: 'Station not found',
    message:
      'The timetable has no station “{id}”. It may have closed, or have a new code.',
  },
  trainKind: { longDistance: 'Long-distance', regional: 'Regional' },
  planTrip: 'Plan a trip from here',
  stationPage: 'Station’s website',
  star: {
    add: 'Star this station',
    remove: 'Unstar this station',
    heading: 'Starred stations',
  },
  filter: {
    open: 'Filter',
    title: 'Filter trains',
    kinds: 'Kind of train',
    field: { departures: 'Calls at', arrivals: 'Comes from' },
    station: {
      departures: 'Calls at {station}',
      arrivals: 'Comes from {station}',
    },
    call: {
      departures: 'Arrives {station} {time}',
      arrivals: 'Leaves {station} {time}',
    },
    placeholder: 'Station name',
    notDirect: 'No direct train',
    clear: 'Show all trains',
    noMatch: 'No trains match this filter',
    through: 'With trains that do not stop',
  },
  passing: {
    title: 'What passes here',
    near: 'Between stations. Nearest: {station}',
    estimated:
      'Times with ~ are estimated. Other trains can pass at any time: keep off the track.',
    stops: 'Stops here',
    noStop: 'Does not stop',
    noTrack: 'No train of this timetable runs here',
    noTrackHint: 'Tap a track on the map.',
  },
} as const;
