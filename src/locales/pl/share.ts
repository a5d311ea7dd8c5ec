import type { Messages } from '../messages';

export const share: Messages['share'] = {
  label: 'Udostępnij',
  copied: 'Skopiowano z linkiem',
  failed: 'Nie udało się udostępnić. Spróbuj ponownie.',
};
