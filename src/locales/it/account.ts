import type { Messages } from '../messages';

export const account: Messages['account'] = {
  signedOut: 'Accesso non effettuato',
  optional: 'Tutto funziona anche senza account.',
  local: 'Account locale',
  signOutHint:
    'Se esci, le notifiche di questo account si interrompono. I treni seguiti restano.',
  signIn: 'Accedi',
  signOut: 'Esci',
  signInFailed: 'Accesso non riuscito. Riprova.',
};
