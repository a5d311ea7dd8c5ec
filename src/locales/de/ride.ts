import type { Messages } from '../messages';

export const ride: Messages['ride'] = {
  upcoming: {
    boarding: 'Ab {station} {time}',
    alighting: 'An {station} {time}',
  },
  planned: {
    boarding: 'Ab {station} {time}',
    alighting: 'An {station} {time}',
  },
  gone: {
    boarding: 'Dieser Zug fährt nicht mehr ab {station}.',
    alighting: 'Dieser Zug kommt nicht mehr in {station} an.',
  },
  myStop: 'Mein Halt',
  choose: 'Meinen Halt wählen',
  change: 'Meinen Halt ändern',
  clear: 'Meine Halte entfernen',
  end: { boarding: 'Einstieg', alighting: 'Ausstieg' },
  chooseHint: 'Wenn du jemanden abholst, wähle dessen Ausstieg.',
  daysHours: '{days} T. {hours} Std.',
  calendar: 'In den Kalender',
  spokenDays: { one: '{count} Tag', other: '{count} Tagen' },
};
