import type { Messages } from '../messages';

export const three: Messages['three'] = {
  title: '3D-Ansicht',
  unavailable: '3D nicht verfügbar',
  hint: 'Ziehen zum Umsehen. Zoomen mit zwei Fingern oder Scrollen.',
  model: 'Ein Modell von {train} auf dem Gleis',
  heading: {
    n: 'Richtung Norden',
    ne: 'Richtung Nordosten',
    e: 'Richtung Osten',
    se: 'Richtung Südosten',
    s: 'Richtung Süden',
    sw: 'Richtung Südwesten',
    w: 'Richtung Westen',
    nw: 'Richtung Nordwesten',
  },
};
