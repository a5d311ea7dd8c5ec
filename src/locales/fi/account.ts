import type { Messages } from '../messages';

export const account: Messages['account'] = {
  signedOut: 'Et ole kirjautunut',
  optional: 'Kaikki toimii ilman tiliä.',
  local: 'Paikallinen tili',
  signOutHint:
    'Uloskirjautuminen lopettaa tämän tilin ilmoitukset. Seuratut junat säilyvät.',
  signIn: 'Kirjaudu',
  signOut: 'Kirjaudu ulos',
  signInFailed: 'Kirjautuminen epäonnistui. Yritä uudelleen.',
};
