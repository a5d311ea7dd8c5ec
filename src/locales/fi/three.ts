import type { Messages } from '../messages';

export const three: Messages['three'] = {
  title: '3D-näkymä',
  unavailable: '3D ei käytettävissä',
  hint: 'Katsele ympärille vetämällä. Zoomaa nipistämällä tai vierittämällä.',
  model: 'Junan {train} malli radallaan',
  heading: {
    n: 'Suunta pohjoiseen',
    ne: 'Suunta koilliseen',
    e: 'Suunta itään',
    se: 'Suunta kaakkoon',
    s: 'Suunta etelään',
    sw: 'Suunta lounaaseen',
    w: 'Suunta länteen',
    nw: 'Suunta luoteeseen',
  },
};
