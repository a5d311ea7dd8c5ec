import type { Messages } from '../messages';

export const home: Messages['home'] = {
  running: {
    count: {
      one: '{count} trein onderweg',
      other: '{count} treinen onderweg',
    },
    none: 'Er rijden nu geen treinen',
    open: 'Kaart openen',
    scheduled: 'Volgens dienstregeling. Kaart openen',
    noneKnown: 'Geen rijdende treinen bekend',
  },
  routes: {
    heading: 'Opgeslagen trajecten',
    empty: 'Sla een traject op vanuit de reisplanner',
    elsewhere: 'Opent de dienstregeling van {market}',
    gone: '{station} staat niet meer in de dienstregeling',
    noDepartures: 'Geen verbinding in de komende {days} dagen',
    edit: '{route} hernoemen of verwijderen',
    editTitle: 'Opgeslagen traject',
    name: 'Naam',
    delete: 'Verwijderen',
    otherWays: 'Tik om andere mogelijkheden te zoeken.',
  },
};
