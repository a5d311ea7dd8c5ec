import type { Messages } from '../messages';

export const search: Messages['search'] = {
  title: 'Suche',
  prompt: 'Züge und Bahnhöfe suchen',
  by: {
    label: 'Suchen nach',
    number: 'Nummer',
    route: 'Linie',
    station: 'Bahnhof',
  },
  placeholder: {
    number: 'Zugnummer',
    route: 'Linie oder ihre Endpunkte',
    station: 'Bahnhof, Stadt oder Code',
  },
  busiest: 'Bahnhöfe mit den meisten Zügen',
  keepTyping: 'Mindestens 2 Zeichen eingeben',
  oneDigit: 'Für Zug {digit} „0{digit}“ oder „#{digit}“ eingeben.',
  noMatches: 'Keine Treffer: {market}',
  noMatchesHint:
    'Prüfe die Schreibweise oder wähle in den Optionen ein anderes Land.',
  tryBy: {
    number: 'Passende Züge zeigen',
    route: 'Passende Linien zeigen',
    station: 'Passende Bahnhöfe zeigen',
  },
  run: {
    next: 'Nächste Fahrt: {day}, {time}',
    current: 'Aktuelle Fahrt: {day}, {time}',
    last: 'Letzte Fahrt: {day}, {time}',
  },
  connections: {
    title: 'Verbindung suchen',
    subtitle: 'Direkt oder mit einem Umstieg',
  },
  recent: 'Zuletzt gewählt',
  fromTown: '{distance} km von {town}',
};
