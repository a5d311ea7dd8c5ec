import type { Messages } from '../messages';

export const share: Messages['share'] = {
  label: 'Condividi',
  copied: 'Copiato con il link',
  failed: 'Condivisione non riuscita. Riprova.',
};
