import type { Messages } from '../messages';

export const three: Messages['three'] = {
  title: 'Vista 3D',
  unavailable: '3D no disponible',
  hint: 'Arrastra para mirar alrededor. Pellizca o desplaza para hacer zoom.',
  model: 'Un modelo de {train} en su vía',
  heading: {
    n: 'Hacia el norte',
    ne: 'Hacia el noreste',
    e: 'Hacia el este',
    se: 'Hacia el sureste',
    s: 'Hacia el sur',
    sw: 'Hacia el suroeste',
    w: 'Hacia el oeste',
    nw: 'Hacia el noroeste',
  },
};
