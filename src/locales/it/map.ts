import type { Messages } from '../messages';

export const map: Messages['map'] = {
  label: 'Mappa dei treni in viaggio. Sono elencati anche nel pannello.',
  trains: {
    title: 'Treni',
    count: { one: '{count} treno', other: '{count} treni' },
    running: 'In viaggio ora',
    scheduled: 'In viaggio ora secondo l’orario',
    day: 'Partenza di {weekday}',
    inView: {
      running: 'In vista, su {total} in viaggio',
      scheduled: 'In vista, su {total} da orario',
    },
    showOutside: 'Elenca i treni fuori dalla vista',
    hideOutside: 'Nascondi i treni fuori dalla vista',
  },
  empty: {
    current: {
      title: 'Nessun treno in viaggio ora',
      message:
        'Ingrandisci e tocca una stazione per vedere la prossima partenza.',
    },
    notStarted: {
      title: 'L’orario non è ancora in vigore',
      message: 'I treni appariranno qui dal primo giorno di validità.',
    },
    ended: {
      title: 'L’orario è scaduto',
      message:
        'I treni potrebbero circolare comunque: verifica con l’operatore in attesa del nuovo orario.',
    },
  },
  choice: { title: 'Quale?', gone: 'Questi treni non sono più in viaggio' },
  nearby: {
    title: 'Stazioni più vicine',
    away: 'A {distance} km',
    searching: 'Ricerca della tua posizione',
    failed: 'Impossibile trovare la tua posizione',
    failedHint:
      'Verifica che la localizzazione sia attiva su questo dispositivo.',
    far: 'Questo orario non ha stazioni vicine',
    switch: 'Cambia paese: {market}',
  },
  controls: {
    resume: 'Mantieni il treno in vista',
    whole: 'Mostra tutti i treni',
    myLocation: 'La mia posizione',
  },
  credits: {
    title: 'Fonti',
    message:
      'Le posizioni sono calcolate dagli orari e non sono rilevamenti GPS. Una linea tratteggiata indica un tracciato non noto.',
    timetable: 'Orario',
    map: 'Mappa',
  },
  failed: {
    title: 'Impossibile mostrare la mappa',
    message: 'L’elenco dei treni e i tabelloni restano disponibili.',
  },
  location: {
    use: 'Usa la mia posizione',
    askable: 'Trova le stazioni più vicine a te',
    granted: 'Attiva. La tua posizione resta su questo dispositivo.',
    blocked: 'Non attiva. Consenti la localizzazione nelle impostazioni.',
    blockedInBrowser:
      'Non attiva. Consenti la localizzazione per questo sito nel browser.',
  },
  legend: {
    label: 'Filtra per tipo di treno o linea',
    all: 'Tutti i tipi e le linee',
    none: 'Nessun treno di questo tipo a quest’ora',
  },
  spot: { hint: 'Al centro della mappa, o tocca una linea' },
};
