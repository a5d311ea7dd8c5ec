import type { Messages } from '../messages';

export const timetable: Messages['timetable'] = {
  stages: {
    downloading: 'Download dell’orario',
    reading: 'Lettura dell’orario',
    track: 'Posizionamento dei treni sui binari',
    packing: 'Salvataggio per l’uso offline',
  },
  step: 'Passaggio {step} di {steps}',
  large: {
    title: 'Scaricare questo orario?',
    message:
      'Il download è di almeno {megabytes} MB. Potrebbero essere applicati costi per i dati mobili.',
    update: 'È disponibile un orario più recente (almeno {megabytes} MB)',
    updating: 'Aggiornamento dell’orario',
    accept: 'Scarica',
  },
  missing: 'Connettiti per caricare gli orari',
  notices: {
    sample: 'Orario di esempio',
    offline: 'Offline – orario del {date}',
    notUpdated: 'Aggiornamento non riuscito – orario del {date}',
    ended: 'Questo orario è scaduto il {date}',
    notStarted: 'Questo orario è in vigore dal {date}',
    calculated: 'Posizioni calcolate dall’orario',
    live: 'Dati in tempo reale aggiornati',
    liveAge: 'Dati in tempo reale di {age} fa',
    liveUnavailable: 'Dati in tempo reale non disponibili',
    missingFeeds: 'Mancano dei treni: impossibile caricare {feeds}',
    outdatedFeeds:
      'Impossibile aggiornare {feeds} – è mostrato l’ultimo orario',
  },
  failures: {
    unreachable: 'Impossibile raggiungere il server dell’orario.',
    timedOut: 'Il server dell’orario non ha risposto in tempo.',
    refused: 'Il server dell’orario ha rifiutato il download.',
    cutOff: 'Il download dell’orario si è interrotto.',
    cancelled: 'Il download è stato annullato.',
    storage:
      'Impossibile salvare l’orario. Libera spazio su questo dispositivo.',
    notZip: 'Il server ha inviato un file che non è un orario.',
    damaged: 'L’orario scaricato è danneggiato.',
    missingTable: 'L’orario scaricato è incompleto.',
    badTable: 'Impossibile leggere l’orario scaricato.',
    noTrains: 'L’orario scaricato non contiene treni.',
    tooLarge: 'L’orario è troppo grande per questa app.',
  },
  failed: {
    cancelled: 'Ancora nessun orario',
    storage: 'Spazio insufficiente',
    download: 'Download non riuscito',
    content: 'Questo orario non è utilizzabile',
  },
  alerts: {
    spoken: 'Avviso di servizio: {text}',
    showAll: 'Mostra tutti gli avvisi ({total})',
    openPage: 'Altre informazioni dall’operatore',
  },
  addedTrainGone:
    'Questo treno straordinario compare solo nei dati in tempo reale, che ora non lo riportano. Forse è arrivato, o manca la connessione.',
  removed: {
    title: 'Orario rimosso',
    message: 'Scaricalo di nuovo per vedere i treni.',
    failed: 'Impossibile rimuovere l’orario.',
  },
};
