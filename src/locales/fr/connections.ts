import type { Messages } from '../messages';

export const connections: Messages['connections'] = {
  title: 'Itinéraires',
  from: 'Départ',
  to: 'Arrivée',
  swap: 'Inverser le départ et l’arrivée',
  timeMeans: 'Heure de départ ou d’arrivée',
  departAfter: 'Partir après',
  arriveBy: 'Arriver avant',
  sameStation: 'Choisissez deux gares différentes',
  unknownStation:
    'Cette gare ne figure pas dans les horaires. Choisissez-en une autre.',
  chooseFromList: 'Choisissez une gare dans la liste.',
  start: 'Choisissez vos gares de départ et d’arrivée',
  localTimes: 'Heures locales : {from} ({fromZone}), {to} ({toZone})',
  oneZone: 'Fuseau horaire : {zone}',
  none: {
    title: 'Aucun itinéraire trouvé',
    after:
      'Seuls les trains directs et les trajets à une correspondance ont été recherchés, sur les {days} jours suivant cette heure.',
    before:
      'Seuls les trains directs et les trajets à une correspondance ont été recherchés, sur les {days} jours précédant cette heure.',
    outside: 'Pas d’horaires pour cette date',
    span: 'Les horaires du {first} au {last} sont disponibles.',
    tooLate: 'Trop tard pour arriver à cette heure',
    more: 'Aucun autre trajet',
  },
  direct: 'Direct',
  changes: {
    one: '{count} correspondance',
    other: '{count} correspondances',
  },
  changeAt: '{duration} de correspondance à {station}',
  departed: 'Heure de départ passée',
  details: {
    title: 'Détails de l’itinéraire',
    towards: 'Direction {station}',
    showStops: {
      one: 'Voir {count} arrêt intermédiaire',
      other: 'Voir {count} arrêts intermédiaires',
    },
    change: 'Correspondance à {station}',
    wait: 'Temps de correspondance : {duration}',
    stayAboard: 'Restez à bord',
    continuesAs: 'Le train devient {train}',
    withdrawn: 'Un train ou un arrêt de cet itinéraire est supprimé.',
    missed: 'Les retards laissent moins de {duration} pour la correspondance.',
    gone: {
      title: 'Itinéraire introuvable',
      message: 'Cet itinéraire ne figure plus dans les horaires.',
    },
    searchAgain: 'Nouvelle recherche',
    forbidden: 'L’horaire ne permet plus cette correspondance.',
  },
  route: {
    save: 'Enregistrer ce trajet',
    remove: 'Retirer ce trajet de l’accueil',
    removed: 'Trajet supprimé',
  },
  earlier: 'Plus tôt',
  later: 'Plus tard',
  latest: 'Dernier départ : {day}',
  offers: {
    from: 'Depuis {station}, à {distance} km',
    to: 'Jusqu’à {station}, à {distance} km',
    parts: '{first}. Puis : {second}',
    ownWay:
      'Rejoignez {station} par vos propres moyens, à {distance} km. Vous avez {duration}.',
    more: 'Voir d’autres horaires',
  },
  unserved: {
    from: 'Aucun train ne part de {station} ces jours-là.',
    to: 'Aucun train ne dessert {station} ces jours-là.',
  },
};
