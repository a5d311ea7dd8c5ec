import type { Messages } from '../messages';

export const account: Messages['account'] = {
  signedOut: 'Sem sessão iniciada',
  optional: 'Tudo funciona sem conta.',
  local: 'Conta local',
  signOutHint:
    'Ao terminar sessão, deixa de receber as notificações desta conta. Os comboios que segue mantêm-se.',
  signIn: 'Iniciar sessão',
  signOut: 'Terminar sessão',
  signInFailed: 'Não foi possível iniciar sessão. Tente novamente.',
};
