export { createHttpRegistry } from './data/http-registry';
export { createLocalAuth } from './data/local-auth';
export { getPushToken } from './data/push-token';
export { type Account, createAccount } from './domain/account';
export { AccountBlock } from './presentation/account-block';
export { AccountProvider, useAccountId } from './presentation/use-account';
