import type { Messages } from '../messages';

export const share: Messages['share'] = {
  label: 'Del',
  copied: 'Kopiert med lenke',
  failed: 'Kunne ikke dele. Prøv igjen.',
};
