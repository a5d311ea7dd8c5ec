import type { Messages } from '../messages';

export const train: Messages['train'] = {
  title: 'Détails du train',
  journey: 'De {from} à {to}',
  showOnMap: 'Voir sur la carte',
  view3d: 'Vue 3D',
  platform: 'Voie {platform}',
  time: {
    about: 'vers {time}',
    insteadOf: '{time} au lieu de {planned}',
    onDay: '{weekday} à {time}',
    late: '+{minutes} min',
    early: '−{minutes} min',
    spokenLate: '{duration} de retard',
    spokenEarly: '{duration} d’avance',
    onTime: 'À l’heure',
    cancelled: 'Supprimé',
    skipped: 'Arrêt supprimé',
    beforeChange: 'Avant le changement d’heure',
    afterChange: 'Après le changement d’heure',
    in: 'dans {duration}',
    now: 'maintenant',
  },
  progress: {
    scheduled: {
      before: 'Départ prévu de {station}',
      at: 'À {station} selon l’horaire',
      between: 'Entre {from} et {to} selon l’horaire',
      after: 'Arrivé à {station} selon l’horaire',
    },
    live: {
      before: 'Départ estimé de {station}',
      at: 'À {station}',
      between: 'Entre {from} et {to}',
      after: 'Arrivé à {station}',
    },
    cancelled: 'Ce train est supprimé',
    arrives: 'Arrivée {time}',
    leaves: 'Départ {time}',
    dayAndTime: '{day}, {time}',
    travelled: '{distance} km parcourus',
    left: 'Encore {distance} km',
    noLiveData: 'Pas de temps réel pour ce train',
  },
  stops: {
    heading: { one: '{count} arrêt', other: '{count} arrêts' },
    localTimes: 'Heures locales ({zones})',
    showEarlier: {
      one: 'Voir {count} arrêt précédent',
      other: 'Voir {count} arrêts précédents',
    },
    first: 'Gare de départ',
    next: 'Prochain arrêt',
    current: 'Arrêt actuel',
    arrives: 'arrivée {time}',
    departs: 'départ {time}',
    waits: '{duration} d’arrêt',
    setDownOnly: 'Descente uniquement',
    pickUpOnly: 'Montée uniquement',
    estimated: 'Heure estimée',
    zoneForward: 'L’heure avance de {duration} ({zone})',
    zoneBack: 'L’heure recule de {duration} ({zone})',
    onRequest: 'Arrêt à la demande',
  },
  days: {
    previous: 'Circulation précédente, {date}',
    next: 'Circulation suivante, {date}',
    daily: 'Circule tous les jours',
    mostDays: 'Circule presque tous les jours',
    weekly: 'Circule {days}',
    mostWeeks: 'Circule en général {days}',
    range: '{first}–{last}',
    irregular: 'Circule à certaines dates seulement',
  },
  related: {
    coupled: '{train} pour {station}',
    coupledNote: 'Rames couplées de {from} à {to}',
    onward: 'Devient {train}',
    onwardNote: 'Restez à bord à {from} pour {to}',
    inward: 'Arrive en tant que {train}',
    inwardNote: 'De {from} à {to}',
  },
  corrected: {
    arizonaZone:
      'Les arrêts en Arizona sont à l’heure de l’Arizona ; le fichier du transporteur leur attribue un autre fuseau.',
    arizonaHour:
      'Les horaires en Arizona sont corrigés : le fichier du transporteur les indique une heure trop tard.',
    serviceDay:
      'La date est corrigée : le fichier du transporteur indique ce train un jour trop tôt.',
    gulfZone:
      'Les arrêts de la côte du Golfe sont à l’heure du Centre ; le fichier de l’exploitant indique l’heure de l’Est.',
    gulfHour:
      'Les horaires de la côte du Golfe sont corrigés : le fichier de l’exploitant les avance d’une heure.',
    clockChange:
      'Les horaires sont corrigés pour la nuit du changement d’heure.',
    stopPosition:
      'La position d’un arrêt est estimée : le fichier de l’exploitant le place loin de la ligne.',
  },
  miniMap: {
    label: 'Carte du parcours de {from} à {to}',
    approximate: 'En pointillés là où le tracé est inconnu',
  },
  unknown: {
    title: 'Train introuvable',
    message:
      'Le train « {id} » ne figure pas dans les horaires. Il a peut-être changé de numéro ou ne circule plus.',
  },
  otherDay: {
    title: 'Ne circule pas à cette date',
    message: '{train} ne figure pas dans les horaires du {date}.',
    badDate: 'Le lien vers {train} n’a pas de date valide.',
    open: 'Voir le train du {date}',
  },
  unknownMarket: {
    title: 'Pays introuvable',
    message: 'Ce lien concerne « {code} », dont l’app n’a pas les horaires.',
  },
};
