import type { Messages } from '../messages';

export const home: Messages['home'] = {
  running: {
    count: {
      one: '{count} pociąg w trasie',
      few: '{count} pociągi w trasie',
      many: '{count} pociągów w trasie',
      other: '{count} pociągu w trasie',
    },
    none: 'Teraz nie jedzie żaden pociąg',
    open: 'Otwórz mapę',
    scheduled: 'Według rozkładu. Otwórz mapę',
    noneKnown: 'Brak danych o pociągach w trasie',
  },
  routes: {
    heading: 'Zapisane trasy',
    empty: 'Zapisz trasę z wyszukiwarki połączeń',
    elsewhere: 'Otwiera rozkład: {market}',
    gone: 'Stacji {station} nie ma już w rozkładzie',
    noDepartures: 'Brak połączeń w ciągu {days} dni',
    edit: 'Zmień nazwę lub usuń: {route}',
    editTitle: 'Zapisana trasa',
    name: 'Nazwa',
    delete: 'Usuń',
    otherWays: 'Dotknij, aby poszukać innych możliwości.',
  },
};
