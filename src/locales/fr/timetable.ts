import type { Messages } from '../messages';

export const timetable: Messages['timetable'] = {
  stages: {
    downloading: 'Téléchargement des horaires',
    reading: 'Lecture des horaires',
    track: 'Placement des trains sur les voies',
    packing: 'Enregistrement pour l’usage hors ligne',
  },
  step: 'Étape {step} sur {steps}',
  large: {
    title: 'Télécharger ces horaires ?',
    message:
      'Le téléchargement fait au moins {megabytes} Mo. Des frais de données mobiles peuvent s’appliquer.',
    update: 'De nouveaux horaires sont disponibles (au moins {megabytes} Mo)',
    updating: 'Mise à jour des horaires',
    accept: 'Télécharger',
  },
  missing: 'Connectez-vous à Internet pour charger les horaires',
  notices: {
    sample: 'Horaires fictifs',
    offline: 'Hors ligne – horaires du {date}',
    notUpdated: 'Mise à jour impossible – horaires du {date}',
    ended: 'Ces horaires ont expiré le {date}',
    notStarted: 'Ces horaires s’appliquent à partir du {date}',
    calculated: 'Positions calculées d’après les horaires',
    live: 'Données en temps réel à jour',
    liveAge: 'Temps réel actualisé il y a {age}',
    liveUnavailable: 'Temps réel indisponible',
    missingFeeds: 'Trains manquants : impossible de charger {feeds}',
    outdatedFeeds:
      'Impossible de mettre à jour {feeds} – derniers horaires affichés',
  },
  failures: {
    unreachable: 'Le serveur des horaires est injoignable.',
    timedOut: 'Le serveur des horaires a mis trop de temps à répondre.',
    refused: 'Le serveur des horaires a refusé le téléchargement.',
    cutOff: 'Le téléchargement des horaires a été interrompu.',
    cancelled: 'Le téléchargement a été annulé.',
    storage:
      'Impossible d’enregistrer les horaires. Libérez de l’espace sur cet appareil.',
    notZip: 'Le serveur a envoyé autre chose que des horaires.',
    damaged: 'Les horaires téléchargés sont endommagés.',
    missingTable: 'Les horaires téléchargés sont incomplets.',
    badTable: 'Les horaires téléchargés sont illisibles.',
    noTrains: 'Les horaires téléchargés ne contiennent aucun train.',
    tooLarge: 'Les horaires sont trop volumineux pour cette app.',
  },
  failed: {
    cancelled: 'Pas encore d’horaires',
    storage: 'Espace de stockage insuffisant',
    download: 'Le téléchargement a échoué',
    content: 'Ces horaires sont inutilisables',
  },
  alerts: {
    spoken: 'Info trafic : {text}',
    showAll: 'Voir toutes les infos ({total})',
    openPage: 'En savoir plus chez l’opérateur',
  },
  addedTrainGone:
    'Ce train supplémentaire n’est connu que par le temps réel, où il ne figure pas actuellement. Il est peut-être arrivé, ou vous êtes hors ligne.',
  removed: {
    title: 'Horaires supprimés',
    message: 'Téléchargez-les de nouveau pour voir les trains.',
    failed: 'Les horaires n’ont pas pu être supprimés.',
  },
};
