import type { Messages } from '../messages';

export const three: Messages['three'] = {
  title: 'Vue 3D',
  unavailable: '3D indisponible',
  hint: 'Faites glisser pour tourner la vue. Pincez ou faites défiler pour zoomer.',
  model: 'Maquette du train {train} sur sa voie',
  heading: {
    n: 'Vers le nord',
    ne: 'Vers le nord-est',
    e: 'Vers l’est',
    se: 'Vers le sud-est',
    s: 'Vers le sud',
    sw: 'Vers le sud-ouest',
    w: 'Vers l’ouest',
    nw: 'Vers le nord-ouest',
  },
};
