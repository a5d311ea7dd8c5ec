import type { Messages } from '../messages';

export const home: Messages['home'] = {
  running: {
    count: { one: '{count} Zug unterwegs', other: '{count} Züge unterwegs' },
    none: 'Gerade fährt kein Zug',
    open: 'Karte öffnen',
    scheduled: 'Laut Fahrplan. Karte öffnen',
    noneKnown: 'Keine fahrenden Züge bekannt',
  },
  routes: {
    heading: 'Gespeicherte Strecken',
    empty: 'Speichere eine Strecke aus der Verbindungssuche',
    elsewhere: 'Öffnet den Fahrplan: {market}',
    gone: '{station} steht nicht mehr im Fahrplan',
    noDepartures: 'Keine Verbindung in den nächsten {days} Tagen',
    edit: '{route} umbenennen oder löschen',
    editTitle: 'Gespeicherte Strecke',
    name: 'Name',
    delete: 'Löschen',
    otherWays: 'Tippe, um andere Wege zu suchen.',
  },
};
