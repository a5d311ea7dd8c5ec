import type { Messages } from '../messages';

export const account: Messages['account'] = {
  signedOut: 'Ikke logget inn',
  optional: 'Alt virker uten konto.',
  local: 'Lokal konto',
  signOutHint:
    'Når du logger ut, stopper varslene for denne kontoen. Togene du følger, beholdes.',
  signIn: 'Logg inn',
  signOut: 'Logg ut',
  signInFailed: 'Kunne ikke logge deg inn. Prøv igjen.',
};
