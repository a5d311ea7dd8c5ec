import type { Messages } from '../messages';

export const three: Messages['three'] = {
  title: 'Vista 3D',
  unavailable: '3D non disponibile',
  hint: 'Trascina per guardarti intorno. Pizzica o scorri per lo zoom.',
  model: 'Un modello di {train} sul suo binario',
  heading: {
    n: 'Verso nord',
    ne: 'Verso nord-est',
    e: 'Verso est',
    se: 'Verso sud-est',
    s: 'Verso sud',
    sw: 'Verso sud-ovest',
    w: 'Verso ovest',
    nw: 'Verso nord-ovest',
  },
};
