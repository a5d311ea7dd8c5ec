import type { Messages } from '../messages';

export const account: Messages['account'] = {
  signedOut: 'Nie zalogowano',
  optional: 'Wszystko działa bez konta.',
  local: 'Konto lokalne',
  signOutHint:
    'Wylogowanie wyłącza powiadomienia tego konta. Obserwowane pociągi zostają.',
  signIn: 'Zaloguj się',
  signOut: 'Wyloguj się',
  signInFailed: 'Nie udało się zalogować. Spróbuj ponownie.',
};
