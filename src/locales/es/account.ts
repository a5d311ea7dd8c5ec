import type { Messages } from '../messages';

export const account: Messages['account'] = {
  signedOut: 'No has iniciado sesión',
  optional: 'Todo funciona sin cuenta.',
  local: 'Cuenta local',
  signOutHint:
    'Al cerrar sesión se detienen las notificaciones de esta cuenta. Los trenes que sigues se conservan.',
  signIn: 'Iniciar sesión',
  signOut: 'Cerrar sesión',
  signInFailed: 'No se ha podido iniciar sesión. Inténtalo de nuevo.',
};
