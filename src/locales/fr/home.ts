import type { Messages } from '../messages';

export const home: Messages['home'] = {
  running: {
    count: {
      one: '{count} train en circulation',
      other: '{count} trains en circulation',
    },
    none: 'Aucun train ne circule actuellement',
    open: 'Ouvrir la carte',
    scheduled: 'Selon les horaires. Ouvrir la carte',
    noneKnown: 'Aucun train en circulation connu',
  },
  routes: {
    heading: 'Trajets enregistrés',
    empty: 'Enregistrez un trajet depuis la recherche d’itinéraire',
    elsewhere: 'Ouvre les horaires : {market}',
    gone: '{station} ne figure plus dans les horaires',
    noDepartures: 'Aucun itinéraire dans les {days} prochains jours',
    edit: 'Renommer ou supprimer {route}',
    editTitle: 'Trajet enregistré',
    name: 'Nom',
    delete: 'Supprimer',
    otherWays: 'Touchez pour chercher d’autres solutions.',
  },
};
