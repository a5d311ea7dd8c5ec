import type { Messages } from '../messages';

export const share: Messages['share'] = {
  label: 'Jaa',
  copied: 'Kopioitu linkin kanssa',
  failed: 'Jakaminen epäonnistui. Yritä uudelleen.',
};
