import type { Messages } from '../messages';

export const follow: Messages['follow'] = {
  follow: 'Segui',
  unfollow: 'Non seguire',
  unfollowTrain: 'Non seguire più {train}',
  bell: 'Avvisami su questo treno',
  heading: 'Treni seguiti',
  departure: 'Partenza {date}, {time}',
  notRunning: 'Non più presente nell’orario',
  reminderAt: 'Promemoria: {date} alle {time}, ora locale di {origin}.',
  tooLate: 'È troppo tardi per un promemoria prima della partenza.',
  switchedOff: 'Le notifiche sono disattivate in Impostazioni.',
  denied: 'Le notifiche non sono consentite per questa app.',
  deniedInBrowser:
    'Le notifiche sono bloccate. Consentile per questo sito nelle impostazioni del browser.',
  openSettings: 'Apri impostazioni',
  failed: 'Impossibile impostare le notifiche per i treni seguiti.',
  reminder: 'Partenza programmata da {origin} alle {time} per {destination}.',
  delayed: {
    one: 'Viaggia con {count} minuto di ritardo. Previsto a {station} alle {time}.',
    other:
      'Viaggia con {count} minuti di ritardo. Previsto a {station} alle {time}.',
  },
  cancelled: 'Il treno delle {time} da {origin} è cancellato.',
  unfollowed: 'Non segui più {train}',
  allow: 'Consenti',
  mayComeLate:
    'Consenti «Sveglie e promemoria», altrimenti un promemoria può arrivare a treno già partito.',
  otherStops: 'Segui questo treno per altre fermate.',
  useTheseStops: 'Usa queste',
  newPlatform: 'Ora binario {platform} a {station}.',
  arrivalCancelled: 'Il treno in arrivo a {station} alle {time} è cancellato.',
};
