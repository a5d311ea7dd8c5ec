import type { Messages } from '../messages';

export const follow: Messages['follow'] = {
  follow: 'Suivre',
  unfollow: 'Ne plus suivre',
  unfollowTrain: 'Ne plus suivre {train}',
  bell: 'Recevoir les alertes de ce train',
  heading: 'Trains suivis',
  departure: 'Départ {date}, {time}',
  notRunning: 'Ne figure plus dans les horaires',
  reminderAt: 'Rappel le {date} à {time}, heure locale à {origin}.',
  tooLate: 'Il est trop tard pour un rappel avant le départ.',
  switchedOff: 'Les notifications sont désactivées dans Réglages.',
  denied: 'Les notifications ne sont pas autorisées pour cette app.',
  deniedInBrowser:
    'Les notifications sont bloquées. Autorisez-les pour ce site dans votre navigateur.',
  openSettings: 'Ouvrir les réglages',
  failed: 'Impossible de programmer les notifications de vos trains suivis.',
  reminder: 'Départ prévu de {origin} à {time} pour {destination}.',
  delayed: {
    one: 'Retard de {count} minute. Attendu à {station} à {time}.',
    other: 'Retard de {count} minutes. Attendu à {station} à {time}.',
  },
  cancelled: 'Le train de {time} au départ de {origin} est supprimé.',
  unfollowed: 'Vous ne suivez plus {train}',
  allow: 'Autoriser',
  mayComeLate:
    'Autorisez « Alarmes et rappels », sinon un rappel peut arriver après le départ du train.',
  otherStops: 'Vous suivez ce train pour d’autres arrêts.',
  useTheseStops: 'Utiliser ceux-ci',
  newPlatform: 'Désormais voie {platform} à {station}.',
  arrivalCancelled: 'Le train prévu à {station} à {time} est supprimé.',
};
