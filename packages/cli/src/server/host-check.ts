import type { FastifyInstance } from 'fastify';

const LOOPBACK_NAME = /^(localhost|127(\.\d+){3}|::1)$|\.localhost$/i;

export const isLoopback = (name: string): boolean => LOOPBACK_NAME.test(name);

/** Keeps out a foreign page whose own name has been pointed at this server. */
export function addHostCheck(
  server: FastifyInstance,
  otherNames: readonly string[] = []
): void {
  const allowed = new Set(otherNames.map((name) => name.toLowerCase()));
  server.addHook('onRequest', async ({ hostname }, reply) => {
    const name = hostname.toLowerCase().replace(/^\[|\]$/g, '');
    if (isLoopback(name) || allowed.has(name)) return;
    return reply.code(403).send('This server does not answer to that name.');
  });
}
