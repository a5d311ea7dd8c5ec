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
} as const;
