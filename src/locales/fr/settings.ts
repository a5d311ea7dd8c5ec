import type { Messages } from '../messages';

export const settings: Messages['settings'] = {
  market: 'Pays',
  language: 'Langue',
  deviceLanguage: 'Langue de l’appareil',
  notifications: 'Notifications',
  notificationsDetail: 'Pour les trains que vous suivez',
  account: 'Compte',
  about: 'À propos',
  disclaimer:
    'Train Timetable Map n’est affiliée à aucune compagnie ferroviaire. Les heures proviennent des horaires publiés : vérifiez-les auprès du transporteur avant de voyager.',
  version: 'Version {version}',
  sources: {
    title: 'Sources des données',
    all: 'Sources de tous les pays',
    licence: 'Licence : {licence}',
    noLicence: 'Aucune licence ouverte indiquée',
    downloaded: 'Téléchargé le {date}',
    notDownloaded: 'Non téléchargé',
    sample: 'Un exemple fictif remplace ces horaires.',
    attributions: 'Avec des données de {names}',
    corrected: 'L’app corrige ces erreurs du fichier publié :',
    track: {
      surveyed:
        'Tracé d’après les lignes relevées de {file}. © OpenStreetMap contributors, ODbL.',
      bundled:
        'Là où l’éditeur ne fournit pas de tracé, les lignes approximatives de l’app sont utilisées. Natural Earth, domaine public.',
      published: 'Tracé fourni par l’éditeur.',
    },
  },
  markets: {
    US: 'États-Unis',
    PL: 'Pologne',
    BE: 'Belgique',
    DE: 'Allemagne',
    NL: 'Pays-Bas',
    FR: 'France',
    ES: 'Espagne',
    FI: 'Finlande',
    CA: 'Canada',
    GB: 'Grande-Bretagne',
    CH: 'Suisse',
    NO: 'Norvège',
    AT: 'Autriche',
    IT: 'Italie',
    HR: 'Croatie',
    IE: 'Irlande',
    PT: 'Portugal',
    SE: 'Suède',
    AU: 'Australie',
  },
  privacy: {
    title: 'Confidentialité',
    stored:
      'L’app ne vous piste pas, et n’enregistre ni n’envoie votre position. Les réglages, les trajets enregistrés et les trains suivis restent sur cet appareil et dans ses sauvegardes.',
    downloads:
      'Les serveurs qui fournissent les horaires et les données en direct voient votre adresse IP et le pays chargé. Les recherches se font sur cet appareil.',
    account:
      'Si vous vous connectez, l’identifiant de votre compte et un jeton de notification peuvent être envoyés au serveur de l’app. La déconnexion les y supprime.',
  },
  storage: {
    title: 'Stockage',
    size: '{megabytes} Mo',
    remove: 'Supprimer',
    removeMarket: 'Supprimer les horaires : {market}',
    frees:
      'Cela libère {size}. Vos trajets, gares et trains suivis sont conservés, mais sans alertes de retard.',
    returns:
      'Les horaires seront de nouveau téléchargés à la prochaine ouverture de ce pays.',
    inUse:
      'Ces horaires sont utilisés : aucun train ne s’affichera avant leur nouveau téléchargement, au plus tard au prochain démarrage.',
  },
};
