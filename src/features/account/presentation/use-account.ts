import { useStore } from 'zustand';

import { createService } from '@/core/service';

import type { Account } from '../domain/account';

export const [AccountProvider, useAccount] = createService<Account>('account');

/** Null while nobody is signed in. */
export const useAccountId = (): string | null =>
  useStore(useAccount(), ({ data }) => data.accountId);
