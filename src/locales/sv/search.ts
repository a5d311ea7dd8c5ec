import type { Messages } from '../messages';

export const search: Messages['search'] = {
  title: 'Sök',
  prompt: 'Sök tåg och stationer',
  by: {
    label: 'Sök på',
    number: 'Tågnummer',
    route: 'Linje',
    station: 'Station',
  },
  placeholder: {
    number: 'Tågnummer',
    route: 'Linjenamn eller ändstationer',
    station: 'Station, ort eller kod',
  },
  busiest: 'Stationer med flest tåg',
  keepTyping: 'Skriv minst 2 tecken',
  oneDigit: 'Skriv ”0{digit}” eller ”#{digit}” för tåg {digit}.',
  noMatches: 'Inga träffar i {market}',
  noMatchesHint:
    'Kontrollera stavningen eller välj ett annat land i Inställningar.',
  tryBy: {
    number: 'Visa matchande tåg',
    route: 'Visa matchande linjer',
    station: 'Visa matchande stationer',
  },
  run: {
    next: 'Nästa tur: {day}, {time}',
    current: 'Pågående tur: {day}, {time}',
    last: 'Sista tur: {day}, {time}',
  },
  connections: { title: 'Sök resa', subtitle: 'Direkt eller med ett byte' },
  recent: 'Senaste stationer',
  fromTown: '{distance} km från {town}',
};
