import type { Messages } from '../messages';

export const share: Messages['share'] = {
  label: 'Partilhar',
  copied: 'Copiado com a ligação',
  failed: 'Não foi possível partilhar. Tente de novo.',
};
