import { cpSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createWebServer } from '../../packages/cli/src/server/web-app';
import { addServiceWorker } from '../../scripts/web-workers';

/** A copy of the built app on a server of its own, which a test may change or stop. */
export async function startWebHost(feed: Uint8Array) {
  const root = mkdtempSync(path.join(tmpdir(), 'web-host-'));
  cpSync('dist/web', root, { recursive: true });
  const requests: string[] = [];
  const server = createWebServer(root);
  server.server.on('request', ({ url }) => requests.push(url!));
  server.get('/feeds/US.zip', async () => Buffer.from(feed));
  server.get('/rail/index.json', async () => ({}));
  const remove = (name: string) =>
    rmSync(path.join(root, name), { recursive: true, force: true });
  return {
    origin: await server.listen({ host: '127.0.0.1', port: 0 }),
    requests,
    remove,
    write: (name: string, text: string) =>
      writeFileSync(path.join(root, name), text),
    /** Makes the files as they are now a release. */
    release() {
      remove('service-worker.js');
      addServiceWorker(root);
    },
    async stop() {
      await server.close();
      remove('.');
    },
  };
}

export type WebHost = Awaited<ReturnType<typeof startWebHost>>;
