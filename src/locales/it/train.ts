import type { Messages } from '../messages';

export const train: Messages['train'] = {
  title: 'Dettagli treno',
  journey: 'Da {from} a {to}',
  showOnMap: 'Vedi su mappa',
  view3d: 'Vista 3D',
  platform: 'Binario {platform}',
  time: {
    about: '{time} circa',
    insteadOf: '{time} anziché {planned}',
    onDay: '{time} di {weekday}',
    late: '+{minutes} min',
    early: '−{minutes} min',
    spokenLate: '{duration} di ritardo',
    spokenEarly: '{duration} di anticipo',
    onTime: 'In orario',
    cancelled: 'Cancellato',
    skipped: 'Non ferma',
    beforeChange: 'Prima del cambio dell’ora',
    afterChange: 'Dopo il cambio dell’ora',
    in: 'tra {duration}',
    now: 'adesso',
  },
  progress: {
    scheduled: {
      before: 'Partenza programmata da {station}',
      at: 'A {station} secondo l’orario',
      between: 'Tra {from} e {to} secondo l’orario',
      after: 'Arrivato a {station} secondo l’orario',
    },
    live: {
      before: 'Partenza prevista da {station}',
      at: 'A {station}',
      between: 'Tra {from} e {to}',
      after: 'Arrivato a {station}',
    },
    cancelled: 'Questo treno è cancellato',
    arrives: 'Arrivo {time}',
    leaves: 'Partenza {time}',
    dayAndTime: '{day}, {time}',
    travelled: '{distance} km percorsi',
    left: '{distance} km rimanenti',
    noLiveData: 'Nessun dato in tempo reale per questo treno',
  },
  stops: {
    heading: { one: '{count} fermata', other: '{count} fermate' },
    localTimes: 'Orari locali ({zones})',
    showEarlier: {
      one: 'Mostra {count} fermata precedente',
      other: 'Mostra {count} fermate precedenti',
    },
    first: 'Prima fermata',
    next: 'Prossima fermata',
    current: 'Fermata attuale',
    arrives: 'arrivo {time}',
    departs: 'partenza {time}',
    waits: 'Sosta di {duration}',
    setDownOnly: 'Solo discesa',
    pickUpOnly: 'Solo salita',
    estimated: 'Orario stimato',
    zoneForward: 'Orologi avanti di {duration} ({zone})',
    zoneBack: 'Orologi indietro di {duration} ({zone})',
    onRequest: 'Fermata a richiesta',
  },
  days: {
    previous: 'Corsa precedente, {date}',
    next: 'Corsa successiva, {date}',
    daily: 'Circola tutti i giorni',
    mostDays: 'Circola quasi tutti i giorni',
    weekly: 'Circola {days}',
    mostWeeks: 'Di solito circola {days}',
    range: '{first}–{last}',
    irregular: 'Circola solo in alcune date',
  },
  related: {
    coupled: '{train} per {station}',
    coupledNote: 'Viaggiano uniti da {from} a {to}',
    onward: 'Prosegue come {train}',
    onwardNote: 'A {from} resta a bordo per {to}',
    inward: 'Arriva come {train}',
    inwardNote: 'Da {from} a {to}',
  },
  corrected: {
    arizonaZone:
      'Le fermate in Arizona sono indicate con l’ora dell’Arizona; il file dell’operatore usa un altro fuso.',
    arizonaHour:
      'Gli orari in Arizona sono stati corretti: il file dell’operatore li indica un’ora più tardi.',
    serviceDay:
      'La data è stata corretta: il file dell’operatore indica questo treno un giorno prima.',
    gulfZone:
      'Le fermate della costa del Golfo sono nel fuso centrale; il file dell’operatore indica quello orientale.',
    gulfHour:
      'Gli orari sulla costa del Golfo sono corretti: il file dell’operatore li anticipa di un’ora.',
    clockChange: 'Gli orari sono adeguati alla notte del cambio dell’ora.',
    stopPosition:
      'La posizione di una fermata è stimata: il file dell’operatore la colloca lontano dalla linea.',
  },
  miniMap: {
    label: 'Mappa del percorso da {from} a {to}',
    approximate: 'Tratteggiato dove il tracciato non è noto',
  },
  unknown: {
    title: 'Treno non trovato',
    message:
      'Il treno “{id}” non è nell’orario. Potrebbe aver cambiato numero o non circolare più.',
  },
  otherDay: {
    title: 'Non circola in questa data',
    message: '{train} non è in programma in data {date}.',
    badDate: 'Il link a {train} non ha una data valida.',
    open: 'Apri la corsa del giorno {date}',
  },
  unknownMarket: {
    title: 'Paese non trovato',
    message:
      'Questo link si riferisce a “{code}”, di cui l’app non ha l’orario.',
  },
};
