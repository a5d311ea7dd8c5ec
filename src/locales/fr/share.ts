import type { Messages } from '../messages';

export const share: Messages['share'] = {
  label: 'Partager',
  copied: 'Copié avec son lien',
  failed: 'Le partage a échoué. Réessayez.',
};
