import type { Messages } from '../messages';

export const connections: Messages['connections'] = {
  title: 'Ricerca viaggio',
  from: 'Da',
  to: 'A',
  swap: 'Inverti partenza e arrivo',
  timeMeans: 'Ora di partenza o di arrivo',
  departAfter: 'Parti dopo',
  arriveBy: 'Arriva entro',
  sameStation: 'Scegli due stazioni diverse',
  unknownStation: 'Questa stazione non è nell’orario. Scegline un’altra.',
  chooseFromList: 'Scegli una stazione dall’elenco.',
  start: 'Scegli da dove parti e dove vai',
  localTimes: 'Orari locali: {from} ({fromZone}), {to} ({toZone})',
  oneZone: 'Fuso orario: {zone}',
  none: {
    title: 'Nessuna soluzione trovata',
    after:
      'Sono stati cercati solo treni diretti e viaggi con un cambio, nei {days} giorni successivi a quest’ora.',
    before:
      'Sono stati cercati solo treni diretti e viaggi con un cambio, nei {days} giorni precedenti a quest’ora.',
    outside: 'Nessun orario per questa data',
    span: 'L’orario è valido dal {first} al {last}.',
    tooLate: 'Troppo tardi per arrivare entro quell’ora',
    more: 'Nessun altro collegamento',
  },
  direct: 'Diretto',
  changes: { one: '{count} cambio', other: '{count} cambi' },
  changeAt: '{duration} per il cambio a {station}',
  departed: 'Ora di partenza passata',
  details: {
    title: 'Dettagli viaggio',
    towards: 'Direzione {station}',
    showStops: {
      one: 'Mostra {count} fermata intermedia',
      other: 'Mostra {count} fermate intermedie',
    },
    change: 'Cambio a {station}',
    wait: 'Tempo di cambio: {duration}',
    stayAboard: 'Resta a bordo',
    continuesAs: 'Il treno prosegue come {train}',
    withdrawn: 'Un treno è cancellato o salta una fermata di questo viaggio.',
    missed: 'I ritardi lasciano meno di {duration} per il cambio.',
    gone: {
      title: 'Soluzione non trovata',
      message: 'Questa soluzione di viaggio non è più nell’orario.',
    },
    searchAgain: 'Cerca di nuovo',
    forbidden: 'L’orario non consente più questo cambio.',
  },
  route: {
    save: 'Salva questa tratta',
    remove: 'Rimuovi questa tratta dalla Home',
    removed: 'Tratta eliminata',
  },
  earlier: 'Prima',
  later: 'Dopo',
  latest: 'Ultima partenza: {day}',
  offers: {
    from: 'Da {station}, a {distance} km',
    to: 'Fino a {station}, a {distance} km',
    parts: '{first}. Poi: {second}',
    ownWay:
      'Raggiungi {station} per conto tuo, a {distance} km. Hai {duration}.',
    more: 'Mostra altri orari',
  },
  unserved: {
    from: 'In quei giorni nessun treno parte da {station}.',
    to: 'In quei giorni nessun treno arriva a {station}.',
  },
};
