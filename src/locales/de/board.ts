import type { Messages } from '../messages';

export const board: Messages['board'] = {
  title: 'Bahnhofstafel',
  kind: 'Abfahrt oder Ankunft',
  departures: 'Abfahrt',
  arrivals: 'Ankunft',
  localTime: 'Ortszeit {time}',
  pickerHint: 'Ortszeit in {station} ({zone})',
  earlier: 'Früher',
  later: 'Später',
  backToNow: 'Zurück zu jetzt',
  from: 'Von {place}',
  via: 'über {stops}',
  platformShort: 'Gl.',
  section: {
    departures: '{train} nach {place}',
    arrivals: '{train} von {place}',
  },
  spoken: {
    departures: '{time}, {train} nach {place}',
    arrivals: '{time}, {train} von {place}',
  },
  quietDay: {
    departures: 'Keine Abfahrten mehr an diesem Tag.',
    arrivals: 'Keine Ankünfte mehr an diesem Tag.',
    passing: 'An diesem Tag sind keine Züge mehr geplant.',
  },
  lastTrain: 'Keine späteren Züge in diesem Fahrplan, der am {date} endet.',
  noTrains: {
    title: 'Keine Züge',
    departures: 'Keine Abfahrten bis zum Fahrplanende am {date}.',
    arrivals: 'Keine Ankünfte bis zum Fahrplanende am {date}.',
  },
  before: {
    title: 'Vor Fahrplanbeginn',
    message: 'Er gilt ab {date}; frühere Züge sind unbekannt.',
  },
  beyond: {
    title: 'Nach Fahrplanende',
    message: 'Zeiten sind bis {date} veröffentlicht. Wähle einen früheren Tag.',
  },
  ended: {
    title: 'Der Fahrplan ist abgelaufen',
    message:
      'Er galt bis {date}. Züge können weiter fahren: Frage den Betreiber, bis ein neuer geladen ist.',
  },
  unknown: {
    title: 'Bahnhof nicht gefunden',
    message:
      'Der Fahrplan kennt keinen Bahnhof „{id}“. Er ist vielleicht geschlossen oder hat einen neuen Code.',
  },
  trainKind: { longDistance: 'Fernverkehr', regional: 'Regionalverkehr' },
  planTrip: 'Reise ab hier planen',
  stationPage: 'Website des Bahnhofs',
  star: {
    add: 'Bahnhof als Favorit merken',
    remove: 'Bahnhof aus Favoriten entfernen',
    heading: 'Lieblingsbahnhöfe',
  },
  filter: {
    open: 'Filter',
    title: 'Züge filtern',
    kinds: 'Zuggattung',
    field: { departures: 'Hält in', arrivals: 'Kommt aus' },
    station: {
      departures: 'Hält in {station}',
      arrivals: 'Kommt aus {station}',
    },
    call: {
      departures: 'Ankunft {station} {time}',
      arrivals: 'Abfahrt {station} {time}',
    },
    placeholder: 'Name des Bahnhofs',
    notDirect: 'Kein direkter Zug',
    clear: 'Alle Züge zeigen',
    noMatch: 'Kein Zug passt zu diesem Filter',
    through: 'Mit durchfahrenden Zügen',
  },
  passing: {
    title: 'Was hier vorbeifährt',
    near: 'Auf freier Strecke. Nächster Bahnhof: {station}',
    estimated:
      'Zeiten mit ~ sind geschätzt. Andere Züge können jederzeit kommen: Gleise nicht betreten.',
    stops: 'Hält hier',
    noStop: 'Hält nicht',
    noTrack: 'Hier fährt kein Zug dieses Fahrplans',
    noTrackHint: 'Eine Strecke auf der Karte antippen.',
  },
};
