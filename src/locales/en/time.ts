export const time = {
  open: 'Choose the time shown',
  pick: 'The map shows {day}, {time}. Choose a date and time',
  pickerHint: 'Time zone: {zone}. Timetable: {first} – {last}.',
  dayEarlier: 'Show the map a day earlier',
  dayLater: 'Show the map a day later',
  slider: 'Time of day',
  play: 'Play',
  pause: 'Pause',
  speed: 'Speed {speed}×. Change to {other}×',
  scheduled: 'Scheduled at the time shown',
  noTrains: 'Nothing is scheduled at this time',
  badLink: 'The link’s time cannot be read, so the map shows now.',
} as const;
