import type { Messages } from '../messages';

export const search: Messages['search'] = {
  title: 'Søk',
  prompt: 'Søk etter tog og stasjoner',
  by: {
    label: 'Søk etter',
    number: 'Tognummer',
    route: 'Linje',
    station: 'Stasjon',
  },
  placeholder: {
    number: 'Tognummer',
    route: 'Linje eller endestasjoner',
    station: 'Stasjon, by eller kode',
  },
  busiest: 'Stasjoner med flest tog',
  keepTyping: 'Skriv minst 2 tegn',
  oneDigit: 'For tog {digit} skriver du «0{digit}» eller «#{digit}».',
  noMatches: 'Ingen treff i {market}',
  noMatchesHint: 'Sjekk stavemåten, eller velg et annet land i Innstillinger.',
  tryBy: {
    number: 'Vis treff på tog',
    route: 'Vis treff på linjer',
    station: 'Vis treff på stasjoner',
  },
  run: {
    next: 'Neste tur: {day}, {time}',
    current: 'Pågående tur: {day}, {time}',
    last: 'Siste tur: {day}, {time}',
  },
  connections: {
    title: 'Finn en reise',
    subtitle: 'Direkte eller med ett bytte',
  },
  recent: 'Nylige stasjoner',
  fromTown: '{distance} km fra {town}',
};
