import type { Messages } from '../messages';

export const share: Messages['share'] = {
  label: 'Compartir',
  copied: 'Copiado con su enlace',
  failed: 'No se pudo compartir. Inténtalo de nuevo.',
};
