import type { Messages } from '../messages';

export const map: Messages['map'] = {
  label: 'Carte des trains en circulation. Ils figurent aussi dans le panneau.',
  trains: {
    title: 'Trains',
    count: { one: '{count} train', other: '{count} trains' },
    running: 'En circulation',
    scheduled: 'En circulation selon les horaires',
    day: 'Départ {weekday}',
    inView: {
      running: 'En vue, sur {total} en circulation',
      scheduled: 'En vue, sur {total} selon l’horaire',
    },
    showOutside: 'Lister les trains hors de la vue',
    hideOutside: 'Masquer les trains hors de la vue',
  },
  empty: {
    current: {
      title: 'Aucun train ne circule actuellement',
      message: 'Zoomez et touchez une gare pour voir son prochain départ.',
    },
    notStarted: {
      title: 'Horaires pas encore en vigueur',
      message: 'Les trains apparaîtront ici dès le premier jour.',
    },
    ended: {
      title: 'Les horaires ont expiré',
      message:
        'Des trains circulent peut-être : renseignez-vous auprès du transporteur en attendant les nouveaux horaires.',
    },
  },
  choice: { title: 'Lequel ?', gone: 'Ces trains ne sont plus en route' },
  nearby: {
    title: 'Gares les plus proches',
    away: 'À {distance} km',
    searching: 'Recherche de votre position',
    failed: 'Votre position est introuvable',
    failedHint: 'Vérifiez que la localisation est activée sur cet appareil.',
    far: 'Cet horaire n’a aucune gare près de vous',
    switch: 'Changer de pays : {market}',
  },
  controls: {
    resume: 'Garder le train en vue',
    whole: 'Voir tous les trains',
    myLocation: 'Ma position',
  },
  credits: {
    title: 'Crédits',
    message:
      'Les positions sont calculées d’après les horaires et ne sont pas des relevés GPS. Les pointillés indiquent une voie au tracé inconnu.',
    timetable: 'Horaires',
    map: 'Carte',
  },
  failed: {
    title: 'Impossible d’afficher la carte',
    message:
      'La liste des trains et les tableaux des gares restent disponibles.',
  },
  location: {
    use: 'Utiliser ma position',
    askable: 'Trouvez les gares les plus proches',
    granted: 'Activée. Votre position reste sur cet appareil.',
    blocked: 'Désactivée. Autorisez la localisation dans les réglages.',
    blockedInBrowser:
      'Désactivée. Autorisez la localisation pour ce site dans votre navigateur.',
  },
  legend: {
    label: 'Filtrer par type de train ou par ligne',
    all: 'Tous les types et toutes les lignes',
    none: 'Aucun train de ce type à cette heure',
  },
  spot: { hint: 'Au centre de la carte, ou touchez une voie' },
};
