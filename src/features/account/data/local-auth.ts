import type { AuthService } from '../domain/services';

const LOCAL_ACCOUNT_ID = 'local-account';

/** Signs in to one fixed account, and contacts nobody. */
export function createLocalAuth(): AuthService {
  let accountId: string | null = null;
  return {
    signIn: async () => void (accountId = LOCAL_ACCOUNT_ID),
    signOut: async () => void (accountId = null),
    getAccountId: async () => accountId,
  };
}
