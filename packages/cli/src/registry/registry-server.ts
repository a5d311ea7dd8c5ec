import cors from '@fastify/cors';
import { deviceSchema, LONGEST_TOKEN } from '@train-timetable-map/feeds';
import Fastify, { type FastifyError, type FastifyInstance } from 'fastify';

import type { DeviceStore } from './device-store';

const BODY_LIMIT = 16 * 1024;

/** The web app that `serve` shows, and no page from elsewhere. */
const LOOPBACK_PAGE = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

/** It logs no request and echoes no URL, since a URL can hold a token. */
export function createRegistryServer(store: DeviceStore): FastifyInstance {
  const server = Fastify({
    bodyLimit: BODY_LIMIT,
    routerOptions: { maxParamLength: LONGEST_TOKEN * 3 },
  });
  void server.register(cors, {
    origin: LOOPBACK_PAGE,
    methods: ['POST', 'DELETE'],
  });

  server.post('/devices', (request, reply) => {
    const device = deviceSchema.safeParse(request.body);
    if (!device.success) {
      const error = 'Send JSON with the strings accountId and token.';
      return reply.code(400).send({ error });
    }
    store.register(device.data.accountId, device.data.token);
    return reply.code(204).send();
  });

  server.delete<{ Params: { token: string } }>(
    '/devices/:token',
    (request, reply) => {
      store.unregister(request.params.token);
      return reply.code(204).send();
    }
  );

  server.setNotFoundHandler((_, reply) =>
    reply.code(404).send({ error: 'There is no such call.' })
  );
  server.setErrorHandler<FastifyError>(
    ({ statusCode = 500, code }, _, reply) => {
      if (statusCode >= 500) console.error(`A call failed: ${code}`);
      return reply.code(statusCode).send({ error: code });
    }
  );
  server.addHook('onClose', async () => store.close());
  return server;
}
