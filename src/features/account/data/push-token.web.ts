import { randomUUID } from 'expo-crypto';

/** A browser has no push token without a push vendor. */
export const getPushToken = async (): Promise<string> => randomUUID();
