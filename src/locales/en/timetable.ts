export const timetable = {
  stages: {
    downloading: 'Downloading the timetable',
    reading: 'Reading the timetable',
    track: 'Placing the trains on the track',
    packing: 'Saving it for offline use',
  },
  step: 'Step {step} of {steps}',
  large: {
    title: 'Download this timetable?',
    message:
      'It is a download of at least {megabytes} MB. Mobile data charges may apply.',
    update: 'A newer timetable is available (at least {megabytes} MB)',
    updating: 'Updating the timetable',
    accept: 'Download',
  },
  missing: 'Connect to load timetables',
  notices: {
    sample: 'Sample timetable',
    offline: 'Offline – timetable from {date}',
    notUpdated: 'Could not update – timetable from {date}',
    ended: 'This timetable ended on {date}',
    notStarted: 'This timetable starts on {date}',
    calculated: 'Positions calculated from timetable',
    live: 'Live data is up to date',
    liveAge: 'Live data from {age} ago',
    liveUnavailable: 'Live data unavailable',
    missingFeeds: 'Trains missing: {feeds} could not be loaded',
    outdatedFeeds: 'Could not update {feeds} – showing the last timetable',
  },
  failures: {
    unreachable: 'The timetable’s server could not be reached.',
    timedOut: 'The timetable’s server took too long to answer.',
    refused: 'The timetable’s server refused the download.',
    cutOff: 'The timetable’s download was cut off.',
    cancelled: 'The download was cancelled.',
    storage:
      'The timetable could not be saved. Free up some space on this device.',
    notZip: 'The server sent something that is not a timetable.',
    damaged: 'The downloaded timetable is damaged.',
    missingTable: 'The downloaded timetable is incomplete.',
    badTable: 'The downloaded timetable could not be read.',
    noTrains: 'The downloaded timetable has no trains.',
    tooLarge: 'The timetable is too large for this app.',
  },
  failed: {
    cancelled: 'No timetable yet',
    storage: 'Not enough storage',
    download: 'The download failed',
    content: 'This timetable cannot be used',
  },
  alerts: {
    spoken: 'Service alert: {text}',
    showAll: 'Show all alerts ({total})',
    openPage: 'More from the operator',
  },
  addedTrainGone:
    'This extra train is known only from live data, which does not list it now. It may have arrived, or you may be offline.',
  removed: {
    title: 'Timetable removed',
    message: 'Download it again to see the trains.',
    failed: 'The timetable could not be removed.',
  },
} as const;
