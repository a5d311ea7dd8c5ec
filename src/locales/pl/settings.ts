import type { Messages } from '../messages';

export const settings: Messages['settings'] = {
  market: 'Kraj',
  language: 'Język',
  deviceLanguage: 'Język urządzenia',
  notifications: 'Powiadomienia',
  notificationsDetail: 'O obserwowanych pociągach',
  account: 'Konto',
  about: 'O aplikacji',
  disclaimer:
    'Train Timetable Map nie jest powiązana z żadnym przewoźnikiem. Godziny pochodzą z opublikowanych rozkładów, więc przed podróżą sprawdź je u przewoźnika.',
  version: 'Wersja {version}',
  sources: {
    title: 'Źródła danych',
    all: 'Źródła wszystkich krajów',
    licence: 'Licencja: {licence}',
    noLicence: 'Nie podano otwartej licencji',
    downloaded: 'Pobrano {date}',
    notDownloaded: 'Nie pobrano',
    sample: 'Ten rozkład zastępuje fikcyjny przykład.',
    attributions: 'Dane: {names}',
    corrected: 'Aplikacja poprawia te błędy opublikowanego pliku:',
    track: {
      surveyed:
        'Przebieg tras według dokładnych linii kolejowych z {file}. © OpenStreetMap contributors, ODbL.',
      bundled:
        'Gdzie wydawca nie podaje przebiegu trasy, używane są przybliżone linie z aplikacji. Natural Earth, domena publiczna.',
      published: 'Przebieg tras według wydawcy.',
    },
  },
  markets: {
    US: 'Stany Zjednoczone',
    PL: 'Polska',
    BE: 'Belgia',
    DE: 'Niemcy',
    NL: 'Holandia',
    FR: 'Francja',
    ES: 'Hiszpania',
    FI: 'Finlandia',
    CA: 'Kanada',
    GB: 'Wielka Brytania',
    CH: 'Szwajcaria',
    NO: 'Norwegia',
    AT: 'Austria',
    IT: 'Włochy',
    HR: 'Chorwacja',
    IE: 'Irlandia',
    PT: 'Portugalia',
    SE: 'Szwecja',
    AU: 'Australia',
  },
  privacy: {
    title: 'Prywatność',
    stored:
      'Aplikacja Cię nie śledzi i nie zapisuje ani nie wysyła Twojej lokalizacji. Ustawienia, zapisane trasy i obserwowane pociągi pozostają na tym urządzeniu i w jego kopiach zapasowych.',
    downloads:
      'Serwery dostarczające rozkłady i dane na żywo widzą Twój adres IP i to, który kraj wczytujesz. Wyszukiwanie odbywa się na tym urządzeniu.',
    account:
      'Po zalogowaniu identyfikator konta i token powiadomień mogą zostać wysłane na serwer aplikacji. Wylogowanie je stamtąd usuwa.',
  },
  storage: {
    title: 'Pamięć',
    size: '{megabytes} MB',
    remove: 'Usuń',
    removeMarket: 'Usuń rozkład: {market}',
    frees:
      'Zwolni to {size}. Zapisane trasy, stacje i obserwowane pociągi pozostaną, ale bez powiadomień o opóźnieniach.',
    returns:
      'Rozkład zostanie pobrany ponownie przy następnym otwarciu tego kraju.',
    inUse:
      'Ten rozkład jest w użyciu: pociągi pojawią się dopiero po jego ponownym pobraniu, najpóźniej przy następnym uruchomieniu.',
  },
};
