import type { Messages } from '../messages';

export const settings: Messages['settings'] = {
  market: 'Paese',
  language: 'Lingua',
  deviceLanguage: 'Lingua del dispositivo',
  notifications: 'Notifiche',
  notificationsDetail: 'Per i treni che segui',
  account: 'Account',
  about: 'Informazioni',
  disclaimer:
    'Train Timetable Map non è affiliata ad alcun operatore ferroviario. I dati provengono dagli orari pubblicati: verifica con l’operatore prima di partire.',
  version: 'Versione {version}',
  sources: {
    title: 'Fonti dei dati',
    all: 'Fonti di tutti i paesi',
    licence: 'Licenza: {licence}',
    noLicence: 'Nessuna licenza aperta indicata',
    downloaded: 'Scaricato il {date}',
    notDownloaded: 'Non scaricato',
    sample: 'Un esempio fittizio sostituisce questo orario.',
    attributions: 'Con dati di {names}',
    corrected: 'L’app corregge questi errori nel file pubblicato:',
    track: {
      surveyed:
        'Tracciato secondo le linee rilevate di {file}. © OpenStreetMap contributors, ODbL.',
      bundled:
        'Dove l’editore non fornisce il tracciato, si usano le linee approssimative dell’app. Natural Earth, pubblico dominio.',
      published: 'Tracciato fornito dall’editore.',
    },
  },
  markets: {
    US: 'Stati Uniti',
    PL: 'Polonia',
    BE: 'Belgio',
    DE: 'Germania',
    NL: 'Paesi Bassi',
    FR: 'Francia',
    ES: 'Spagna',
    FI: 'Finlandia',
    CA: 'Canada',
    GB: 'Gran Bretagna',
    CH: 'Svizzera',
    NO: 'Norvegia',
    AT: 'Austria',
    IT: 'Italia',
    HR: 'Croazia',
    IE: 'Irlanda',
    PT: 'Portogallo',
    SE: 'Svezia',
    AU: 'Australia',
  },
  privacy: {
    title: 'Privacy',
    stored:
      'L’app non ti traccia e non salva né invia la tua posizione. Impostazioni, percorsi salvati e treni seguiti restano su questo dispositivo e nei suoi backup.',
    downloads:
      'I server che forniscono orari e dati in tempo reale vedono il tuo indirizzo IP e quale paese carichi. Le ricerche avvengono su questo dispositivo.',
    account:
      'Se accedi, l’ID del tuo account e un token per le notifiche possono essere inviati al server dell’app. Uscendo vengono eliminati dal server.',
  },
  storage: {
    title: 'Spazio occupato',
    size: '{megabytes} MB',
    remove: 'Rimuovi',
    removeMarket: 'Rimuovi l’orario: {market}',
    frees:
      'Si liberano {size}. Tratte, stazioni e treni seguiti restano salvati, ma senza avvisi di ritardo.',
    returns:
      'L’orario sarà scaricato di nuovo alla prossima apertura di questo paese.',
    inUse:
      'Questo orario è in uso: non compariranno treni finché non sarà scaricato di nuovo, al più tardi al prossimo avvio.',
  },
};
