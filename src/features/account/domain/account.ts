import { backOffSec, deviceSchema } from '@train-timetable-map/feeds';
import { ResultAsync } from 'neverthrow';
import * as z from 'zod';

import { createSavedStore, type SavedStore, type Saving } from '@/core/storage';

import type { AuthService, DeviceRegistry, RegistryCall } from './services';

const schema = z.object({
  accountId: z.string().nullable(),
  /** The token that the registry has, or is about to get, for the account. */
  pushToken: z.string().nullable(),
  /** The calls that the registry has yet to accept, oldest first. */
  queue: z.array(
    z.discriminatedUnion('kind', [
      deviceSchema.extend({ kind: z.literal('register') }),
      z.object({ kind: z.literal('unregister'), token: z.string() }),
    ])
  ),
});

type AccountData = z.infer<typeof schema>;

interface AccountDeps extends Saving {
  readonly auth: AuthService;
  /** Null in a build without a registry, which then sends nothing. */
  readonly registry: DeviceRegistry | null;
  readonly getPushToken: () => Promise<string>;
}

export interface Account extends Omit<SavedStore<AccountData>, 'update'> {
  readonly signIn: () => ResultAsync<void, 'signInFailed'>;
  /** Takes effect on the device at once, whatever the network does. */
  readonly signOut: () => Promise<void>;
  /** Sends the queued calls in order, and keeps trying until they are through. */
  readonly flush: () => Promise<void>;
  readonly stop: () => void;
}

function signedOut({ pushToken: token, queue }: AccountData): AccountData {
  const calls: RegistryCall[] = token ? [{ kind: 'unregister', token }] : [];
  return { accountId: null, pushToken: null, queue: [...queue, ...calls] };
}

const sameCall = (a: RegistryCall | undefined, b: RegistryCall): boolean =>
  a?.kind === b.kind && a.token === b.token;

export function createAccount(deps: AccountDeps): Account {
  const { auth, registry } = deps;
  const { update, ...store } = createSavedStore<AccountData>(
    {
      key: 'account',
      schema,
      initial: { accountId: null, pushToken: null, queue: [] },
    },
    deps
  );
  let sending = store.loaded;
  let failures = 0;
  let retry: ReturnType<typeof setTimeout> | undefined;

  async function drain(): Promise<void> {
    clearTimeout(retry);
    for (;;) {
      const [call] = store.getState().data.queue;
      if (!call || !registry) return;
      if (!(await registry.send(call))) break;
      failures = 0;
      await update((data) =>
        sameCall(data.queue[0], call)
          ? { ...data, queue: data.queue.slice(1) }
          : data
      );
    }
    retry = setTimeout(flush, backOffSec(failures++) * 1000);
  }
  const flush = (): Promise<void> => (sending = sending.then(drain));

  async function signIn(): Promise<void> {
    await auth.signIn();
    const accountId = await auth.getAccountId();
    if (accountId === null) return;
    const token = registry && (await deps.getPushToken());
    const calls: RegistryCall[] = token
      ? [{ kind: 'register', accountId, token }]
      : [];
    await update((data) => ({
      accountId,
      pushToken: token,
      queue: [...signedOut(data).queue, ...calls],
    }));
    void flush();
  }

  return {
    ...store,
    signIn: ResultAsync.fromThrowable(signIn, () => 'signInFailed' as const),
    async signOut() {
      await update(signedOut);
      void flush();
      // The device has forgotten the account, even if the service is unreachable.
      await auth.signOut().catch(() => undefined);
    },
    flush,
    stop: () => clearTimeout(retry),
  };
}
