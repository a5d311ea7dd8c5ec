import type { Messages } from '../messages';

export const time: Messages['time'] = {
  open: 'Angezeigte Zeit wählen',
  pick: 'Die Karte zeigt {day}, {time}. Datum und Uhrzeit wählen',
  pickerHint: 'Zeitzone: {zone}. Fahrplan: {first} – {last}.',
  dayEarlier: 'Karte einen Tag früher zeigen',
  dayLater: 'Karte einen Tag später zeigen',
  slider: 'Uhrzeit',
  play: 'Abspielen',
  pause: 'Anhalten',
  speed: 'Tempo {speed}×. Zu {other}× wechseln',
  scheduled: 'Laut Fahrplan zur angezeigten Zeit',
  noTrains: 'Zu dieser Zeit fährt laut Fahrplan nichts',
  badLink: 'Die Zeit im Link ist unlesbar. Die Karte zeigt die aktuelle Zeit.',
};
