export const map = {
  label: 'Map of the running trains. The panel lists them too.',
  /** `count` is the title, with `running` or `scheduled` on the line below. */
  trains: {
    title: 'Trains',
    count: { one: '{count} train', other: '{count} trains' },
    running: 'Running now',
    scheduled: 'Scheduled to be running now',
    /** Tells apart two runs of one number, by the day on which each set out. */
    day: '{weekday} departure',
    inView: {
      running: 'In view, of {total} running',
      scheduled: 'In view, of {total} scheduled',
    },
    showOutside: 'List the trains out of view',
    hideOutside: 'Hide the trains out of view',
  },
  empty: {
    current: {
      title: 'Nothing is running right now',
      message: 'Zoom in and tap a station to see its next departure.',
    },
    notStarted: {
      title: 'The timetable has not begun',
      message: 'Trains appear here from its first day.',
    },
    ended: {
      title: 'The timetable has ended',
      message:
        'Trains may still run: check with the operator until a new one has loaded.',
    },
  },
  choice: {
    title: 'Which one?',
    gone: 'These trains are no longer running',
  },
  nearby: {
    title: 'Nearest stations',
    away: '{distance} km away',
    searching: 'Finding your location',
    failed: 'Your location could not be found',
    failedHint: 'Check that location is switched on for this device.',
    far: 'This timetable has no station near you',
    switch: 'Switch to {market}',
  },
  controls: {
    resume: 'Keep the train in view',
    whole: 'Show all trains',
    myLocation: 'My location',
  },
  credits: {
    title: 'Credits',
    message:
      'Positions are calculated from times, and are not GPS readings. A dashed line stands for track whose course is not known.',
    timetable: 'Timetable',
    map: 'Map',
  },
  failed: {
    title: 'The map cannot be shown',
    message: 'The list of trains and the boards still work.',
  },
  location: {
    use: 'Use my location',
    askable: 'Find the stations nearest to you',
    granted: 'On. Your location stays on this device.',
    blocked: 'Off. Allow location in the settings.',
    blockedInBrowser: 'Off. Allow location in your browser’s site settings.',
  },
  legend: {
    label: 'Filter by kind of train or route',
    all: 'All kinds and routes',
    none: 'No such train at this time',
  },
  spot: { hint: 'At the map’s centre, or tap any track' },
} as const;
