import type { Messages } from '../messages';

export const account: Messages['account'] = {
  signedOut: 'Niet ingelogd',
  optional: 'Alles werkt ook zonder account.',
  local: 'Lokaal account',
  signOutHint:
    'Als je uitlogt, stoppen de meldingen van dit account. Je gevolgde treinen blijven bewaard.',
  signIn: 'Inloggen',
  signOut: 'Uitloggen',
  signInFailed: 'Inloggen is mislukt. Probeer het opnieuw.',
};
