import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import fastify from 'fastify';

import { addHostCheck } from './host-check';

/** The export names the files in these folders by their content. */
const HASHED_FILES = /^\/(_expo|assets)\//;

/** Serves the built web app in `root` as a single-page app. */
export function createWebServer(root: string): FastifyInstance {
  const server = fastify({ forceCloseConnections: true });

  addHostCheck(server);
  server.addHook('onRequest', async (_, reply) => {
    reply.header('X-Content-Type-Options', 'nosniff');
  });
  server.addHook('onSend', async (request, reply) => {
    if (reply.hasHeader('Cache-Control')) return;
    const isFinal = reply.statusCode < 400 && HASHED_FILES.test(request.url);
    reply.header(
      'Cache-Control',
      isFinal ? 'max-age=31536000, immutable' : 'no-cache'
    );
  });

  server.register(fastifyStatic, { root, cacheControl: false, serve: false });
  server.get<{ Params: { '*': string } }>('/*', (request, reply) => {
    const name = request.params['*'];
    // Ids in deep links may hold dots and slashes, so only these are files.
    const isFile = HASHED_FILES.test(request.url) || /^[\w-]+\.\w+$/.test(name);
    return reply.sendFile(isFile ? name : 'index.html');
  });
  return server;
}
