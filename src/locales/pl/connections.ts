import type { Messages } from '../messages';

export const connections: Messages['connections'] = {
  title: 'Połączenia',
  from: 'Skąd',
  to: 'Dokąd',
  swap: 'Zamień stacje',
  timeMeans: 'Godzina dotyczy',
  departAfter: 'Odjazd po',
  arriveBy: 'Przyjazd przed',
  sameStation: 'Wybierz dwie różne stacje',
  unknownStation: 'Tej stacji nie ma w rozkładzie. Wybierz inną.',
  chooseFromList: 'Wybierz stację z listy.',
  start: 'Wybierz, skąd i dokąd jedziesz',
  localTimes: 'Czas lokalny: {from} – {fromZone}, {to} – {toZone}',
  oneZone: 'Godziny w strefie {zone}',
  none: {
    title: 'Nie znaleziono połączenia',
    after:
      'Sprawdzono tylko pociągi bezpośrednie i jedną przesiadkę w ciągu {days} dni po tej godzinie.',
    before:
      'Sprawdzono tylko pociągi bezpośrednie i jedną przesiadkę w ciągu {days} dni przed tą godziną.',
    outside: 'Brak rozkładu na ten dzień',
    span: 'Rozkład obowiązuje od {first} do {last}.',
    tooLate: 'Za późno, by dojechać na tę godzinę',
    more: 'Brak kolejnych połączeń',
  },
  direct: 'Bezpośrednio',
  changes: {
    one: '{count} przesiadka',
    few: '{count} przesiadki',
    many: '{count} przesiadek',
    other: '{count} przesiadki',
  },
  changeAt: '{duration} na przesiadkę: {station}',
  departed: 'Godzina odjazdu minęła',
  details: {
    title: 'Szczegóły połączenia',
    towards: 'Kierunek: {station}',
    showStops: {
      one: 'Pokaż {count} postój po drodze',
      few: 'Pokaż {count} postoje po drodze',
      many: 'Pokaż {count} postojów po drodze',
      other: 'Pokaż postoje po drodze: {count}',
    },
    change: 'Przesiadka: {station}',
    wait: 'Czas na przesiadkę: {duration}',
    stayAboard: 'Zostań w pociągu',
    continuesAs: 'Pociąg jedzie dalej jako {train}',
    withdrawn: 'Pociąg jest odwołany lub pomija stację tego połączenia.',
    missed: 'Przez opóźnienia na przesiadkę zostaje mniej niż {duration}.',
    gone: {
      title: 'Nie znaleziono połączenia',
      message: 'Tego połączenia nie ma już w rozkładzie.',
    },
    searchAgain: 'Szukaj ponownie',
    forbidden: 'Rozkład nie pozwala już na tę przesiadkę.',
  },
  route: {
    save: 'Zapisz tę trasę',
    remove: 'Usuń tę trasę z ekranu Start',
    removed: 'Usunięto trasę',
  },
  earlier: 'Wcześniej',
  later: 'Później',
  latest: 'Najpóźniejszy odjazd: {day}',
  offers: {
    from: 'Ze stacji {station}, {distance} km dalej',
    to: 'Do stacji {station}, {distance} km dalej',
    parts: '{first}, potem {second}',
    ownWay:
      'Dotrzyj we własnym zakresie na stację {station}, {distance} km dalej. Czas: {duration}',
    more: 'Pokaż więcej godzin',
  },
  unserved: {
    from: 'W tych dniach żaden pociąg nie odjeżdża ze stacji {station}.',
    to: 'W tych dniach żaden pociąg nie dojeżdża do stacji {station}.',
  },
};
