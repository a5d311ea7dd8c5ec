import type { Messages } from '../messages';

export const ride: Messages['ride'] = {
  upcoming: {
    boarding: 'Départ de {station} {time}',
    alighting: 'Arrivée à {station} {time}',
  },
  planned: {
    boarding: 'Départ de {station} {time}',
    alighting: 'Arrivée à {station} {time}',
  },
  gone: {
    boarding: 'Ce train ne part plus de {station}.',
    alighting: 'Ce train n’arrive plus à {station}.',
  },
  myStop: 'Mon arrêt',
  choose: 'Choisir mon arrêt',
  change: 'Modifier mon arrêt',
  clear: 'Oublier mes arrêts',
  end: { boarding: 'Montée', alighting: 'Descente' },
  chooseHint: 'Pour attendre quelqu’un, choisissez son arrêt de descente.',
  daysHours: '{days} j {hours} h',
  calendar: 'Ajouter au calendrier',
  spokenDays: { one: '{count} jour', other: '{count} jours' },
};
