import type { Messages } from '../messages';

export const board: Messages['board'] = {
  title: 'Tabellone',
  kind: 'Partenze o arrivi',
  departures: 'Partenze',
  arrivals: 'Arrivi',
  localTime: 'Ora locale {time}',
  pickerHint: 'Ora locale a {station} ({zone})',
  earlier: 'Precedenti',
  later: 'Successivi',
  backToNow: 'Adesso',
  from: 'Da {place}',
  via: 'via {stops}',
  platformShort: 'Bin.',
  section: {
    departures: '{train} per {place}',
    arrivals: '{train} da {place}',
  },
  spoken: {
    departures: '{time}, {train} per {place}',
    arrivals: '{time}, {train} da {place}',
  },
  quietDay: {
    departures: 'Nessun’altra partenza in questo giorno.',
    arrivals: 'Nessun altro arrivo in questo giorno.',
    passing: 'Non sono previsti altri treni in questo giorno.',
  },
  lastTrain: 'Nessun treno successivo in questo orario, valido fino al {date}.',
  noTrains: {
    title: 'Nessun treno',
    departures:
      'Nessuna partenza da qui fino alla scadenza dell’orario ({date}).',
    arrivals: 'Nessun arrivo qui fino alla scadenza dell’orario ({date}).',
  },
  before: {
    title: 'Prima dell’inizio dell’orario',
    message: 'È in vigore dal {date}: i treni precedenti non sono noti.',
  },
  beyond: {
    title: 'Oltre la fine dell’orario',
    message:
      'Gli orari sono pubblicati fino al {date}. Scegli un giorno precedente.',
  },
  ended: {
    title: 'L’orario è scaduto',
    message:
      'Era valido fino al {date}. I treni potrebbero circolare comunque: verifica con l’operatore in attesa del nuovo orario.',
  },
  unknown: {
    title: 'Stazione non trovata',
    message:
      'La stazione “{id}” non è nell’orario. Potrebbe essere chiusa o avere un nuovo codice.',
  },
  trainKind: { longDistance: 'Lunga percorrenza', regional: 'Regionali' },
  planTrip: 'Parti da qui',
  stationPage: 'Sito della stazione',
  star: {
    add: 'Aggiungi la stazione ai preferiti',
    remove: 'Rimuovi la stazione dai preferiti',
    heading: 'Stazioni preferite',
  },
  filter: {
    open: 'Filtra',
    title: 'Filtra i treni',
    kinds: 'Tipo di treno',
    field: { departures: 'Ferma a', arrivals: 'Proviene da' },
    station: {
      departures: 'Ferma a {station}',
      arrivals: 'Proviene da {station}',
    },
    call: {
      departures: 'Arrivo a {station} {time}',
      arrivals: 'Partenza da {station} {time}',
    },
    placeholder: 'Nome della stazione',
    notDirect: 'Nessun treno diretto',
    clear: 'Mostra tutti i treni',
    noMatch: 'Nessun treno corrisponde al filtro',
    through: 'Con i treni in transito',
  },
  passing: {
    title: 'Cosa passa di qui',
    near: 'Tra due stazioni. La più vicina: {station}',
    estimated:
      'Gli orari con ~ sono stimati. Altri treni possono passare in ogni momento: stai lontano dai binari.',
    stops: 'Ferma qui',
    noStop: 'Non ferma',
    noTrack: 'Nessun treno di questo orario passa di qui',
    noTrackHint: 'Tocca una linea sulla mappa.',
  },
};
