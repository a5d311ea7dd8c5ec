import { existsSync } from 'node:fs';
import type { AddressInfo } from 'node:net';

import { MARKETS } from '@/features/timetable/domain/markets/markets';

import { openFeedShelf } from '../feeds/feed-shelf';
import { inPackage } from '../package-root';
import { addStandIn } from '../server/stand-in';
import { createWebServer } from '../server/web-app';

const DEFAULT_PORT = 8080;

export interface ServeOptions {
  readonly port?: number;
  readonly sample?: boolean;
}

export async function serve(options: ServeOptions): Promise<void> {
  const root = inPackage('dist', 'web');
  if (!existsSync(root)) {
    console.error('The web app is not built; run "npm run build:web".');
  }
  const server = createWebServer(root);
  addStandIn(server, {
    markets: Object.values(MARKETS),
    shelf: openFeedShelf(),
    sample: Promise.resolve(null),
    log: console.log,
  });
  await server.listen({
    host: '127.0.0.1',
    port: options.port ?? DEFAULT_PORT,
  });
  const { port } = server.server.address() as AddressInfo;
  console.log(`Train Timetable Map is at http://127.0.0.1:${port}`);
}
