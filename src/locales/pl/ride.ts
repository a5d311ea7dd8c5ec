import type { Messages } from '../messages';

export const ride: Messages['ride'] = {
  upcoming: {
    boarding: 'Odjazd ze stacji {station} {time}',
    alighting: 'Przyjazd do stacji {station} {time}',
  },
  planned: {
    boarding: 'Odjazd ze stacji {station} {time}',
    alighting: 'Przyjazd do stacji {station} {time}',
  },
  gone: {
    boarding: 'Ten pociąg nie odjeżdża już ze stacji {station}.',
    alighting: 'Ten pociąg nie przyjeżdża już do stacji {station}.',
  },
  myStop: 'Moja stacja',
  choose: 'Wybierz moją stację',
  change: 'Zmień moją stację',
  clear: 'Usuń moje stacje',
  end: { boarding: 'Wsiadam', alighting: 'Wysiadam' },
  chooseHint: 'Jeśli kogoś odbierasz, wybierz, gdzie wysiada.',
  daysHours: '{days} d {hours} godz.',
  calendar: 'Dodaj do kalendarza',
  spokenDays: {
    one: '{count} dzień',
    few: '{count} dni',
    many: '{count} dni',
    other: '{count} dni',
  },
};
