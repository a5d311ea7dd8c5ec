import type { Messages } from '../messages';

export const board: Messages['board'] = {
  title: 'Horaires en gare',
  kind: 'Départs ou arrivées',
  departures: 'Départs',
  arrivals: 'Arrivées',
  localTime: 'Heure locale {time}',
  pickerHint: 'Heure locale à {station} ({zone})',
  earlier: 'Plus tôt',
  later: 'Plus tard',
  backToNow: 'Maintenant',
  from: 'De {place}',
  via: 'via {stops}',
  platformShort: 'Voie',
  section: {
    departures: '{train} pour {place}',
    arrivals: '{train} de {place}',
  },
  spoken: {
    departures: '{time}, {train} à destination de {place}',
    arrivals: '{time}, {train} en provenance de {place}',
  },
  quietDay: {
    departures: 'Plus aucun départ ce jour-là.',
    arrivals: 'Plus aucune arrivée ce jour-là.',
    passing: 'Plus aucun train n’est prévu ce jour-là.',
  },
  lastTrain: 'Aucun autre train dans ces horaires, valables jusqu’au {date}.',
  noTrains: {
    title: 'Aucun train',
    departures:
      'Aucun départ de cette gare jusqu’à la fin des horaires, le {date}.',
    arrivals:
      'Aucune arrivée dans cette gare jusqu’à la fin des horaires, le {date}.',
  },
  before: {
    title: 'Avant le début des horaires',
    message:
      'Ils commencent le {date} : les trains antérieurs ne sont pas connus.',
  },
  beyond: {
    title: 'Après la fin des horaires',
    message:
      'Les horaires sont publiés jusqu’au {date}. Choisissez un jour antérieur.',
  },
  ended: {
    title: 'Les horaires ont expiré',
    message:
      'Ils étaient valables jusqu’au {date}. Des trains circulent peut-être : renseignez-vous auprès du transporteur en attendant les nouveaux horaires.',
  },
  unknown: {
    title: 'Gare introuvable',
    message:
      'La gare « {id} » ne figure pas dans les horaires. Elle a peut-être fermé ou changé de code.',
  },
  trainKind: { longDistance: 'Grandes lignes', regional: 'Régional' },
  planTrip: 'Partir d’ici',
  stationPage: 'Site de la gare',
  star: {
    add: 'Ajouter la gare aux favoris',
    remove: 'Retirer la gare des favoris',
    heading: 'Gares favorites',
  },
  filter: {
    open: 'Filtrer',
    title: 'Filtrer les trains',
    kinds: 'Type de train',
    field: { departures: 'Dessert', arrivals: 'En provenance de' },
    station: {
      departures: 'Dessert {station}',
      arrivals: 'En provenance de {station}',
    },
    call: {
      departures: 'Arrivée {station} {time}',
      arrivals: 'Départ {station} {time}',
    },
    placeholder: 'Nom de la gare',
    notDirect: 'Aucun train direct',
    clear: 'Afficher tous les trains',
    noMatch: 'Aucun train ne correspond à ce filtre',
    through: 'Avec les trains sans arrêt',
  },
  passing: {
    title: 'Ce qui passe ici',
    near: 'Entre deux gares. La plus proche : {station}',
    estimated:
      'Les heures avec ~ sont estimées. D’autres trains peuvent passer à tout moment : restez à l’écart des voies.',
    stops: 'S’arrête ici',
    noStop: 'Ne s’arrête pas',
    noTrack: 'Aucun train de cet horaire ne passe ici',
    noTrackHint: 'Touchez une voie sur la carte.',
  },
};
