import type { Messages } from '../messages';

export const home: Messages['home'] = {
  running: {
    count: { one: '{count} tåg i trafik', other: '{count} tåg i trafik' },
    none: 'Inga tåg går just nu',
    open: 'Öppna kartan',
    scheduled: 'Enligt tidtabell. Öppna kartan',
    noneKnown: 'Inga kända tåg i trafik',
  },
  routes: {
    heading: 'Sparade sträckor',
    empty: 'Spara en sträcka från Sök resa',
    elsewhere: 'Öppnar tidtabellen för {market}',
    gone: '{station} finns inte längre i tidtabellen',
    noDepartures: 'Ingen resa de närmaste {days} dagarna',
    edit: 'Byt namn på eller ta bort {route}',
    editTitle: 'Sparad sträcka',
    name: 'Namn',
    delete: 'Ta bort',
    otherWays: 'Tryck för att söka andra vägar.',
  },
};
