import type { Messages } from '../messages';

export const time: Messages['time'] = {
  open: 'Wybierz pokazywany czas',
  pick: 'Mapa pokazuje: {day}, {time}. Wybierz datę i godzinę',
  pickerHint: 'Strefa czasowa: {zone}. Rozkład: {first} – {last}.',
  dayEarlier: 'Pokaż mapę dzień wcześniej',
  dayLater: 'Pokaż mapę dzień później',
  slider: 'Godzina',
  play: 'Odtwórz',
  pause: 'Wstrzymaj',
  speed: 'Tempo {speed}×. Zmień na {other}×',
  scheduled: 'Według rozkładu w pokazanym czasie',
  noTrains: 'O tej porze nie ma pociągów w rozkładzie',
  badLink: 'Nie można odczytać czasu z linku, więc mapa pokazuje bieżący.',
};
