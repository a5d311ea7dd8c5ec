import type { Messages } from '../messages';

export const search: Messages['search'] = {
  title: 'Recherche',
  prompt: 'Chercher un train ou une gare',
  by: {
    label: 'Rechercher par',
    number: 'N° de train',
    route: 'Ligne',
    station: 'Gare',
  },
  placeholder: {
    number: 'Numéro de train',
    route: 'Ligne ou terminus',
    station: 'Gare, ville ou code',
  },
  busiest: 'Gares les mieux desservies',
  keepTyping: 'Saisissez au moins 2 caractères',
  oneDigit: 'Pour le train {digit}, saisissez « 0{digit} » ou « #{digit} ».',
  noMatches: 'Aucun résultat ({market})',
  noMatchesHint:
    'Vérifiez l’orthographe ou choisissez un autre pays dans Réglages.',
  tryBy: {
    number: 'Voir les trains trouvés',
    route: 'Voir les lignes trouvées',
    station: 'Voir les gares trouvées',
  },
  run: {
    next: 'Prochain départ : {day}, {time}',
    current: 'Trajet en cours : {day}, {time}',
    last: 'Dernier départ : {day}, {time}',
  },
  connections: {
    title: 'Trouver un itinéraire',
    subtitle: 'Direct ou avec une correspondance',
  },
  recent: 'Gares récentes',
  fromTown: 'À {distance} km de {town}',
};
