import type { Messages } from '../messages';

export const search: Messages['search'] = {
  title: 'Szukaj',
  prompt: 'Szukaj pociągów i stacji',
  by: {
    label: 'Szukaj według',
    number: 'Numer',
    route: 'Linia',
    station: 'Stacja',
  },
  placeholder: {
    number: 'Numer pociągu',
    route: 'Nazwa linii lub jej krańce',
    station: 'Stacja, miasto lub kod',
  },
  busiest: 'Stacje o największym ruchu',
  keepTyping: 'Wpisz co najmniej 2 znaki',
  oneDigit: 'Dla pociągu {digit} wpisz „0{digit}” lub „#{digit}”.',
  noMatches: 'Brak wyników: {market}',
  noMatchesHint: 'Sprawdź pisownię lub wybierz inny kraj w Ustawieniach.',
  tryBy: {
    number: 'Pokaż pasujące pociągi',
    route: 'Pokaż pasujące linie',
    station: 'Pokaż pasujące stacje',
  },
  run: {
    next: 'Następny kurs: {day}, {time}',
    current: 'Obecny kurs: {day}, {time}',
    last: 'Ostatni kurs: {day}, {time}',
  },
  connections: {
    title: 'Znajdź połączenie',
    subtitle: 'Bezpośrednie lub z jedną przesiadką',
  },
  recent: 'Ostatnio wybrane',
  fromTown: '{distance} km od: {town}',
};
