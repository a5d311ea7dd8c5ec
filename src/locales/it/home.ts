import type { Messages } from '../messages';

export const home: Messages['home'] = {
  running: {
    count: {
      one: '{count} treno in viaggio',
      other: '{count} treni in viaggio',
    },
    none: 'Nessun treno in viaggio ora',
    open: 'Apri la mappa',
    scheduled: 'Secondo l’orario. Apri la mappa',
    noneKnown: 'Non risultano treni in viaggio',
  },
  routes: {
    heading: 'Tratte salvate',
    empty: 'Salva una tratta dalla ricerca viaggio',
    elsewhere: 'Apre l’orario: {market}',
    gone: '{station} non è più nell’orario',
    noDepartures: 'Nessuna soluzione nei prossimi {days} giorni',
    edit: 'Rinomina o elimina {route}',
    editTitle: 'Tratta salvata',
    name: 'Nome',
    delete: 'Elimina',
    otherWays: 'Tocca per cercare alternative.',
  },
};
