import type { Messages } from '../messages';

export const share: Messages['share'] = {
  label: 'Dela',
  copied: 'Kopierat med länk',
  failed: 'Det gick inte att dela. Försök igen.',
};
