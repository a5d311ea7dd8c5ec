import type { Messages } from '../messages';

export const three: Messages['three'] = {
  title: '3D-visning',
  unavailable: '3D er utilgjengelig',
  hint: 'Dra for å se deg rundt. Knip eller rull for å zoome.',
  model: 'En modell av {train} på sporet',
  heading: {
    n: 'Mot nord',
    ne: 'Mot nordøst',
    e: 'Mot øst',
    se: 'Mot sørøst',
    s: 'Mot sør',
    sw: 'Mot sørvest',
    w: 'Mot vest',
    nw: 'Mot nordvest',
  },
};
