import type { Messages } from '../messages';

export const search: Messages['search'] = {
  title: 'Cerca',
  prompt: 'Cerca treni e stazioni',
  by: {
    label: 'Cerca per',
    number: 'N. treno',
    route: 'Linea',
    station: 'Stazione',
  },
  placeholder: {
    number: 'Numero del treno',
    route: 'Nome della linea o capolinea',
    station: 'Stazione, città o codice',
  },
  busiest: 'Stazioni con più treni',
  keepTyping: 'Digita almeno 2 caratteri',
  oneDigit: 'Per il treno {digit}, digita “0{digit}” o “#{digit}”.',
  noMatches: 'Nessun risultato ({market})',
  noMatchesHint:
    'Controlla l’ortografia o scegli un altro paese in Impostazioni.',
  tryBy: {
    number: 'Mostra i treni trovati',
    route: 'Mostra le linee trovate',
    station: 'Mostra le stazioni trovate',
  },
  run: {
    next: 'Prossima corsa: {day}, {time}',
    current: 'Corsa attuale: {day}, {time}',
    last: 'Ultima corsa: {day}, {time}',
  },
  connections: {
    title: 'Cerca un viaggio',
    subtitle: 'Diretto o con un cambio',
  },
  recent: 'Stazioni recenti',
  fromTown: 'A {distance} km da {town}',
};
