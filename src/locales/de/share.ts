import type { Messages } from '../messages';

export const share: Messages['share'] = {
  label: 'Teilen',
  copied: 'Mit Link kopiert',
  failed: 'Das Teilen hat nicht geklappt. Versuch es noch einmal.',
};
