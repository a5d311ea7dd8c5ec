import type { Messages } from '../messages';

export const account: Messages['account'] = {
  signedOut: 'Nicht angemeldet',
  optional: 'Alles funktioniert ohne Konto.',
  local: 'Lokales Konto',
  signOutHint:
    'Abmelden beendet die Mitteilungen dieses Kontos. Verfolgte Züge bleiben.',
  signIn: 'Anmelden',
  signOut: 'Abmelden',
  signInFailed: 'Die Anmeldung ist fehlgeschlagen. Versuche es erneut.',
};
