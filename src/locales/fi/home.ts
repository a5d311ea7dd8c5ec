import type { Messages } from '../messages';

export const home: Messages['home'] = {
  running: {
    count: { one: '{count} juna kulussa', other: '{count} junaa kulussa' },
    none: 'Junia ei ole nyt kulussa',
    open: 'Avaa kartta',
    scheduled: 'Aikataulun mukaan. Avaa kartta',
    noneKnown: 'Kulussa olevia junia ei ole tiedossa',
  },
  routes: {
    heading: 'Tallennetut reitit',
    empty: 'Tallenna reitti yhteyshausta',
    elsewhere: 'Avaa aikataulun: {market}',
    gone: '{station} ei ole enää aikataulussa',
    noDepartures: 'Ei yhteyksiä seuraavien {days} päivän aikana',
    edit: 'Nimeä uudelleen tai poista {route}',
    editTitle: 'Tallennettu reitti',
    name: 'Nimi',
    delete: 'Poista',
    otherWays: 'Etsi muita vaihtoehtoja napauttamalla.',
  },
};
