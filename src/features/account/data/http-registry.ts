import axios from 'axios';

import type { DeviceRegistry } from '../domain/services';

const TIMEOUT_MS = 15_000;

/** The registry will never take this body, so waiting would block the queue. */
const REJECTED_BODY = [400, 413, 422];

export function createHttpRegistry(baseURL: string): DeviceRegistry {
  const client = axios.create({ baseURL, timeout: TIMEOUT_MS });
  return {
    send(call) {
      const { token } = call;
      const request =
        call.kind === 'register'
          ? client.post('/devices', { accountId: call.accountId, token })
          : client.delete(`/devices/${encodeURIComponent(token)}`);
      return request.then(
        () => true,
        (error: unknown) =>
          call.kind === 'register' &&
          axios.isAxiosError(error) &&
          REJECTED_BODY.includes(error.response?.status ?? 0)
      );
    },
  };
}
