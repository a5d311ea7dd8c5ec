export const ride = {
  upcoming: {
    boarding: 'Leaves {station} {time}',
    alighting: 'Arrives at {station} {time}',
  },
  planned: {
    boarding: 'Departure from {station} {time}',
    alighting: 'Arrival at {station} {time}',
  },
  gone: {
    boarding: 'This train no longer leaves from {station}.',
    alighting: 'This train no longer arrives at {station}.',
  },
  myStop: 'My stop',
  choose: 'Choose my stop',
  change: 'Change my stop',
  clear: 'Forget my stops',
  end: { boarding: 'Get on', alighting: 'Get off' },
  chooseHint: 'To meet this train, choose where your traveller gets off.',
  daysHours: '{days} d {hours} h',
  calendar: 'Add to calendar',
  spokenDays: { one: '{count} day', other: '{count} days' },
} as const;
