export { type Account, createAccount } from './account';
export { deviceSchema, LONGEST_TOKEN } from './device';
