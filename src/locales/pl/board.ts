import type { Messages } from '../messages';

export const board: Messages['board'] = {
  title: 'Tablica stacji',
  kind: 'Odjazdy lub przyjazdy',
  departures: 'Odjazdy',
  arrivals: 'Przyjazdy',
  localTime: 'Czas lokalny {time}',
  pickerHint: 'Czas lokalny: {station} ({zone})',
  earlier: 'Wcześniej',
  later: 'Później',
  backToNow: 'Wróć do teraz',
  from: 'Z: {place}',
  via: 'przez {stops}',
  platformShort: 'Peron',
  section: {
    departures: '{train} do stacji {place}',
    arrivals: '{train} ze stacji {place}',
  },
  spoken: {
    departures: '{time}, {train} do stacji {place}',
    arrivals: '{time}, {train} ze stacji {place}',
  },
  quietDay: {
    departures: 'Tego dnia nie ma już odjazdów.',
    arrivals: 'Tego dnia nie ma już przyjazdów.',
    passing: 'Tego dnia nie ma już pociągów w rozkładzie.',
  },
  lastTrain: 'Brak późniejszych pociągów w rozkładzie ważnym do {date}.',
  noTrains: {
    title: 'Brak pociągów',
    departures: 'Brak odjazdów do końca rozkładu ({date}).',
    arrivals: 'Brak przyjazdów do końca rozkładu ({date}).',
  },
  before: {
    title: 'Przed początkiem rozkładu',
    message: 'Obowiązuje od {date}, więc wcześniejsze pociągi nie są znane.',
  },
  beyond: {
    title: 'Poza rozkładem',
    message: 'Godziny opublikowano do {date}. Wybierz wcześniejszy dzień.',
  },
  ended: {
    title: 'Rozkład wygasł',
    message:
      'Obowiązywał do {date}. Pociągi mogą nadal kursować: sprawdź u przewoźnika, zanim wczyta się nowy.',
  },
  unknown: {
    title: 'Nie znaleziono stacji',
    message:
      'W rozkładzie nie ma stacji „{id}”. Mogła zostać zamknięta lub ma nowy kod.',
  },
  trainKind: { longDistance: 'Dalekobieżne', regional: 'Regionalne' },
  planTrip: 'Zaplanuj podróż stąd',
  stationPage: 'Strona stacji',
  star: {
    add: 'Dodaj stację do ulubionych',
    remove: 'Usuń stację z ulubionych',
    heading: 'Ulubione stacje',
  },
  filter: {
    open: 'Filtruj',
    title: 'Filtruj pociągi',
    kinds: 'Rodzaj pociągu',
    field: {
      departures: 'Zatrzymuje się na stacji',
      arrivals: 'Przyjeżdża ze stacji',
    },
    station: {
      departures: 'Przez stację {station}',
      arrivals: 'Ze stacji {station}',
    },
    call: {
      departures: 'Przyjazd: {station} {time}',
      arrivals: 'Odjazd: {station} {time}',
    },
    placeholder: 'Nazwa stacji',
    notDirect: 'Brak bezpośredniego pociągu',
    clear: 'Pokaż wszystkie pociągi',
    noMatch: 'Żaden pociąg nie pasuje do filtra',
    through: 'Z pociągami bez postoju',
  },
  passing: {
    title: 'Co tędy jedzie',
    near: 'Między stacjami. Najbliższa: {station}',
    estimated:
      'Godziny ze znakiem ~ są szacunkowe. Inne pociągi mogą nadjechać w każdej chwili: nie wchodź na tory.',
    stops: 'Zatrzymuje się',
    noStop: 'Nie zatrzymuje się',
    noTrack: 'Żaden pociąg z tego rozkładu tędy nie jeździ',
    noTrackHint: 'Dotknij toru na mapie.',
  },
};
