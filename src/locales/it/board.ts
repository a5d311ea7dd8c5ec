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
};
