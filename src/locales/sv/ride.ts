import type { Messages } from '../messages';

export const ride: Messages['ride'] = {
  upcoming: {
    boarding: 'Avgång från {station} {time}',
    alighting: 'Ankomst till {station} {time}',
  },
  planned: {
    boarding: 'Avgång från {station} {time}',
    alighting: 'Ankomst till {station} {time}',
  },
  gone: {
    boarding: 'Det här tåget avgår inte längre från {station}.',
    alighting: 'Det här tåget ankommer inte längre till {station}.',
  },
  myStop: 'Mitt stopp',
  choose: 'Välj mitt stopp',
  change: 'Ändra mitt stopp',
  clear: 'Ta bort mina stopp',
  end: { boarding: 'Stig på', alighting: 'Stig av' },
  chooseHint: 'Ska du möta någon, välj var personen stiger av.',
  daysHours: '{days} d {hours} tim',
  calendar: 'Lägg till i kalendern',
  spokenDays: { one: '{count} dag', other: '{count} dagar' },
};
