export interface AuthService {
  readonly signIn: () => Promise<void>;
  readonly signOut: () => Promise<void>;
  /** Null while nobody is signed in. */
  readonly getAccountId: () => Promise<string | null>;
}

export type RegistryCall =
  | {
      readonly kind: 'register';
      readonly accountId: string;
      readonly token: string;
    }
  | { readonly kind: 'unregister'; readonly token: string };

export interface DeviceRegistry {
  /** False if the call has to be made again later. Never rejects. */
  readonly send: (call: RegistryCall) => Promise<boolean>;
}
