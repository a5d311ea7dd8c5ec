export const train = {
  title: 'Train details',
  journey: '{from} to {to}',
  showOnMap: 'Show on map',
  view3d: '3D view',
  platform: 'Platform {platform}',
  /** `{time}` is a clock time, and `{duration}` is like "12 min". */
  time: {
    about: 'about {time}',
    insteadOf: '{time} instead of {planned}',
    onDay: '{time} on {weekday}',
    late: '+{minutes} min',
    early: '−{minutes} min',
    spokenLate: '{duration} late',
    spokenEarly: '{duration} early',
    onTime: 'On time',
    cancelled: 'Cancelled',
    skipped: 'Does not stop',
    beforeChange: 'Before the clock change',
    afterChange: 'After the clock change',
    in: 'in {duration}',
    now: 'now',
  },
  /** `live` is for a train with live data, `scheduled` for any other. */
  progress: {
    scheduled: {
      before: 'Scheduled to leave {station}',
      at: 'Scheduled at {station}',
      between: 'Scheduled between {from} and {to}',
      after: 'Scheduled to have reached {station}',
    },
    live: {
      before: 'Expected to leave {station}',
      at: 'At {station}',
      between: 'Between {from} and {to}',
      after: 'Arrived at {station}',
    },
    cancelled: 'This train is cancelled',
    arrives: 'Arrival {time}',
    leaves: 'Departure {time}',
    dayAndTime: '{day}, {time}',
    travelled: '{distance} km travelled',
    left: '{distance} km left',
    noLiveData: 'No live data for this train',
  },
  stops: {
    heading: { one: '{count} stop', other: '{count} stops' },
    localTimes: 'Local times ({zones})',
    showEarlier: {
      one: 'Show {count} earlier stop',
      other: 'Show {count} earlier stops',
    },
    first: 'First stop',
    next: 'Next stop',
    current: 'Current stop',
    arrives: 'arrives {time}',
    departs: 'departs {time}',
    waits: 'Stops for {duration}',
    setDownOnly: 'Drop-off only',
    pickUpOnly: 'Pick-up only',
    estimated: 'Estimated time',
    zoneForward: 'Clocks go forward {duration} to {zone}',
    zoneBack: 'Clocks go back {duration} to {zone}',
    onRequest: 'Request stop',
  },
  days: {
    previous: 'Previous run, {date}',
    next: 'Next run, {date}',
    daily: 'Runs daily',
    mostDays: 'Runs most days',
    weekly: 'Runs {days}',
    mostWeeks: 'Usually runs {days}',
    range: '{first}–{last}',
    irregular: 'Runs on certain dates only',
  },
  /** A title and a second line for each. */
  related: {
    coupled: '{train} to {station}',
    coupledNote: 'Runs together from {from} to {to}',
    onward: 'Continues as {train}',
    onwardNote: 'Stay aboard at {from} for {to}',
    inward: 'Comes in as {train}',
    inwardNote: 'From {from} to {to}',
  },
  corrected: {
    arizonaZone:
      'Arizona stops are shown in Arizona time; the operator’s file gives them another zone.',
    arizonaHour:
      'Times in Arizona are corrected: the operator’s file has them an hour late.',
    serviceDay:
      'The date is corrected: the operator’s file has this train a day early.',
    gulfZone:
      'Gulf Coast stops are shown in Central time; the operator’s file gives them Eastern time.',
    gulfHour:
      'Times on the Gulf Coast are corrected: the operator’s file has them an hour early.',
    clockChange:
      'Times are corrected for the night on which the clocks change.',
    stopPosition:
      'A stop’s place on the map is estimated: the operator’s file puts it far from the line.',
  },
  miniMap: {
    label: 'Map of the track from {from} to {to}',
    approximate: 'Dashed where the track is not known',
  },
  unknown: {
    title: 'Train not found',
    message:
      'The timetable has no train “{id}”. Its number may have changed, or it may no longer run.',
  },
  otherDay: {
    title: 'No run on this date',
    message: 'The timetable has no {train} on {date}.',
    badDate: 'The link to {train} has no valid date.',
    open: 'Open the run of {date}',
  },
  unknownMarket: {
    title: 'Country not found',
    message: 'This link is for “{code}”, which the app has no timetable for.',
  },
} as const;
