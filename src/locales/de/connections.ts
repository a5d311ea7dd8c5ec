import type { Messages } from '../messages';

export const connections: Messages['connections'] = {
  title: 'Verbindungen',
  from: 'Von',
  to: 'Nach',
  swap: 'Start und Ziel tauschen',
  timeMeans: 'Die Zeit gilt für',
  departAfter: 'Abfahrt ab',
  arriveBy: 'Ankunft bis',
  sameStation: 'Wähle zwei verschiedene Bahnhöfe',
  unknownStation:
    'Dieser Bahnhof steht nicht im Fahrplan. Wähle einen anderen.',
  chooseFromList: 'Wähle einen Bahnhof aus der Liste.',
  start: 'Wähle Start und Ziel',
  localTimes: 'Ortszeiten: {from} in {fromZone}, {to} in {toZone}',
  oneZone: 'Zeiten in {zone}',
  none: {
    title: 'Keine Verbindung gefunden',
    after:
      'Geprüft wurden nur Direktzüge und ein Umstieg in den {days} Tagen danach.',
    before:
      'Geprüft wurden nur Direktzüge und ein Umstieg in den {days} Tagen davor.',
    outside: 'Kein Fahrplan für dieses Datum',
    span: 'Der Fahrplan gilt von {first} bis {last}.',
    tooLate: 'Zu spät, um bis dahin anzukommen',
    more: 'Keine weiteren Verbindungen',
  },
  direct: 'Direkt',
  changes: { one: '{count} Umstieg', other: '{count} Umstiege' },
  changeAt: '{duration} Umstieg in {station}',
  departed: 'Abfahrt ist vorbei',
  details: {
    title: 'Verbindung',
    towards: 'Richtung {station}',
    showStops: {
      one: '{count} Zwischenhalt zeigen',
      other: '{count} Zwischenhalte zeigen',
    },
    change: 'Umstieg in {station}',
    wait: 'Umstiegszeit: {duration}',
    stayAboard: 'Sitzen bleiben',
    continuesAs: 'Der Zug fährt weiter als {train}',
    withdrawn: 'Ein Zug oder Halt dieser Verbindung fällt aus.',
    missed: 'Wegen Verspätung bleiben weniger als {duration} zum Umsteigen.',
    gone: {
      title: 'Verbindung nicht gefunden',
      message: 'Diese Verbindung steht nicht mehr im Fahrplan.',
    },
    searchAgain: 'Neu suchen',
    forbidden: 'Der Fahrplan lässt diesen Umstieg nicht mehr zu.',
  },
  route: {
    save: 'Strecke speichern',
    remove: 'Strecke von Start entfernen',
    removed: 'Strecke gelöscht',
  },
  earlier: 'Früher',
  later: 'Später',
  latest: 'Späteste Abfahrt: {day}',
  offers: {
    from: 'Ab {station}, {distance} km entfernt',
    to: 'Bis {station}, {distance} km entfernt',
    parts: '{first}, dann {second}',
    ownWay:
      'Auf eigenem Weg nach {station}, {distance} km entfernt. Zeit dafür: {duration}',
    more: 'Weitere Zeiten anzeigen',
  },
  unserved: {
    from: 'An diesen Tagen fährt kein Zug ab {station}.',
    to: 'An diesen Tagen fährt kein Zug nach {station}.',
  },
};
