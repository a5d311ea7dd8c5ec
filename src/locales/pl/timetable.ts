import type { Messages } from '../messages';

export const timetable: Messages['timetable'] = {
  stages: {
    downloading: 'Pobieranie rozkładu',
    reading: 'Odczytywanie rozkładu',
    track: 'Ustawianie pociągów na torach',
    packing: 'Zapisywanie do użytku offline',
  },
  step: 'Krok {step} z {steps}',
  large: {
    title: 'Pobrać ten rozkład?',
    message:
      'Plik ma co najmniej {megabytes} MB. Mogą zostać naliczone opłaty za dane.',
    update: 'Dostępny jest nowszy rozkład (co najmniej {megabytes} MB)',
    updating: 'Aktualizowanie rozkładu',
    accept: 'Pobierz',
  },
  missing: 'Połącz się, aby wczytać rozkłady',
  notices: {
    sample: 'Rozkład przykładowy',
    offline: 'Offline – rozkład z {date}',
    notUpdated: 'Brak aktualizacji – rozkład z {date}',
    ended: 'Ten rozkład wygasł {date}',
    notStarted: 'Ten rozkład obowiązuje od {date}',
    calculated: 'Pozycje obliczone z rozkładu',
    live: 'Dane na żywo są aktualne',
    liveAge: 'Dane na żywo sprzed {age}',
    liveUnavailable: 'Dane na żywo niedostępne',
    missingFeeds: 'Brakuje pociągów: nie udało się wczytać {feeds}',
    outdatedFeeds:
      'Nie udało się zaktualizować {feeds} – widoczny jest ostatni rozkład',
  },
  failures: {
    unreachable: 'Brak połączenia z serwerem rozkładu.',
    timedOut: 'Serwer rozkładu odpowiadał zbyt długo.',
    refused: 'Serwer rozkładu odmówił pobrania.',
    cutOff: 'Pobieranie rozkładu zostało przerwane.',
    cancelled: 'Pobieranie anulowano.',
    storage: 'Nie udało się zapisać rozkładu. Zwolnij miejsce na urządzeniu.',
    notZip: 'Serwer przesłał coś, co nie jest rozkładem.',
    damaged: 'Pobrany rozkład jest uszkodzony.',
    missingTable: 'Pobrany rozkład jest niepełny.',
    badTable: 'Nie udało się odczytać pobranego rozkładu.',
    noTrains: 'Pobrany rozkład nie zawiera pociągów.',
    tooLarge: 'Rozkład jest za duży dla tej aplikacji.',
  },
  failed: {
    cancelled: 'Nie ma jeszcze rozkładu',
    storage: 'Za mało miejsca',
    download: 'Pobieranie nie powiodło się',
    content: 'Nie można użyć tego rozkładu',
  },
  alerts: {
    spoken: 'Komunikat: {text}',
    showAll: 'Pokaż wszystkie komunikaty ({total})',
    openPage: 'Więcej u przewoźnika',
  },
  addedTrainGone:
    'Ten dodatkowy pociąg jest znany tylko z danych na żywo, w których teraz go nie ma. Mógł już dojechać albo brak połączenia z siecią.',
  removed: {
    title: 'Rozkład usunięty',
    message: 'Pobierz go ponownie, aby zobaczyć pociągi.',
    failed: 'Nie udało się usunąć rozkładu.',
  },
};
