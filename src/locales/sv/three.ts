import type { Messages } from '../messages';

export const three: Messages['three'] = {
  title: '3D-vy',
  unavailable: '3D är inte tillgängligt',
  hint: 'Dra för att se dig omkring. Nyp eller rulla för att zooma.',
  model: 'En modell av {train} på spåret',
  heading: {
    n: 'Mot norr',
    ne: 'Mot nordost',
    e: 'Mot öster',
    se: 'Mot sydost',
    s: 'Mot söder',
    sw: 'Mot sydväst',
    w: 'Mot väster',
    nw: 'Mot nordväst',
  },
};
