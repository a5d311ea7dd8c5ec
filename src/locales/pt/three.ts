import type { Messages } from '../messages';

export const three: Messages['three'] = {
  title: 'Vista 3D',
  unavailable: '3D indisponível',
  hint: 'Arraste para olhar em redor. Use dois dedos ou a roda do rato para fazer zoom.',
  model: 'Um modelo de {train} na sua via',
  heading: {
    n: 'Rumo a norte',
    ne: 'Rumo a nordeste',
    e: 'Rumo a leste',
    se: 'Rumo a sudeste',
    s: 'Rumo a sul',
    sw: 'Rumo a sudoeste',
    w: 'Rumo a oeste',
    nw: 'Rumo a noroeste',
  },
};
