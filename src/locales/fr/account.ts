import type { Messages } from '../messages';

export const account: Messages['account'] = {
  signedOut: 'Non connecté',
  optional: 'Tout fonctionne sans compte.',
  local: 'Compte local',
  signOutHint:
    'La déconnexion arrête les notifications de ce compte. Vos trains suivis sont conservés.',
  signIn: 'Se connecter',
  signOut: 'Se déconnecter',
  signInFailed: 'La connexion a échoué. Réessayez.',
};
