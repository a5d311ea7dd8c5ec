import type { Messages } from '../messages';

export const account: Messages['account'] = {
  signedOut: 'Inte inloggad',
  optional: 'Allt fungerar utan konto.',
  local: 'Lokalt konto',
  signOutHint:
    'När du loggar ut upphör kontots aviseringar. Tågen du följer finns kvar.',
  signIn: 'Logga in',
  signOut: 'Logga ut',
  signInFailed: 'Det gick inte att logga in. Försök igen.',
};
