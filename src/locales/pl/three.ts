import type { Messages } from '../messages';

export const three: Messages['three'] = {
  title: 'Widok 3D',
  unavailable: '3D niedostępne',
  hint: 'Przeciągnij, aby się rozejrzeć. Zsuń palce lub przewiń, aby zmienić skalę.',
  model: 'Model pociągu {train} na torze',
  heading: {
    n: 'Na północ',
    ne: 'Na północny wschód',
    e: 'Na wschód',
    se: 'Na południowy wschód',
    s: 'Na południe',
    sw: 'Na południowy zachód',
    w: 'Na zachód',
    nw: 'Na północny zachód',
  },
};
