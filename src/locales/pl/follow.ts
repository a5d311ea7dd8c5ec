import type { Messages } from '../messages';

export const follow: Messages['follow'] = {
  follow: 'Obserwuj',
  unfollow: 'Nie obserwuj',
  unfollowTrain: 'Nie obserwuj: {train}',
  bell: 'Powiadamiaj o tym pociągu',
  heading: 'Obserwowane pociągi',
  departure: 'Odjazd {date}, {time}',
  notRunning: 'Nie ma go już w rozkładzie',
  reminderAt: 'Przypomnienie: {date}, {time} czasu stacji {origin}.',
  tooLate: 'Czas na przypomnienie przed odjazdem już minął.',
  switchedOff: 'Powiadomienia są wyłączone w Ustawieniach.',
  denied: 'Aplikacja nie ma zgody na powiadomienia.',
  deniedInBrowser:
    'Powiadomienia są zablokowane. Zezwól na nie w ustawieniach witryny.',
  openSettings: 'Otwórz ustawienia',
  failed: 'Nie udało się ustawić powiadomień o obserwowanych pociągach.',
  reminder:
    'Planowy odjazd o {time} ze stacji {origin} do stacji {destination}.',
  delayed: {
    one: 'Opóźnienie {count} min. Przewidywany na stacji {station} o {time}.',
    other: 'Opóźnienie {count} min. Przewidywany na stacji {station} o {time}.',
  },
  cancelled: 'Pociąg o {time} ze stacji {origin} jest odwołany.',
  unfollowed: 'Nie obserwujesz już: {train}',
  allow: 'Zezwól',
  mayComeLate:
    'Zezwól na „Alarmy i przypomnienia”, inaczej przypomnienie może przyjść po odjeździe pociągu.',
  otherStops: 'Śledzisz ten pociąg dla innych stacji.',
  useTheseStops: 'Użyj tych',
  newPlatform: 'Teraz peron {platform} na stacji {station}.',
  arrivalCancelled:
    'Pociąg z przyjazdem do stacji {station} o {time} jest odwołany.',
};
