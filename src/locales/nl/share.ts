import type { Messages } from '../messages';

export const share: Messages['share'] = {
  label: 'Delen',
  copied: 'Gekopieerd, met link',
  failed: 'Delen is mislukt. Probeer het opnieuw.',
};
