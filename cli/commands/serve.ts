import { existsSync } from 'node:fs';
import type { AddressInfo } from 'node:net';

import { MARKETS } from '@/features/timetable/domain/markets/markets';

import type { FeedShelf } from '../feeds/feed-shelf';
import { openFeedShelf } from '../feeds/feed-shelf';
import { inPackage } from '../package-root';
import { buildSampleFeed } from '../sample/sample-feed';
import { addStandIn } from '../server/stand-in';
import { createWebServer } from '../server/web-app';
import { whySample } from '../server/why-sample';
import { printLine } from '../terminal';

const DEFAULT_PORT = 8080;

export interface ServeOptions {
  readonly port?: number;
  readonly sample?: boolean;
}

async function chooseSample(
  shelf: FeedShelf,
  isAsked: boolean
): Promise<Uint8Array | null> {
  if (!isAsked) {
    const cause = await whySample(shelf, MARKETS.US);
    if (cause === null) return null;
    printLine(`There is no US feed: ${cause}.`);
  }
  console.log(
    'Serving the sample timetable for the US. Its trains are fictional.'
  );
  return buildSampleFeed(new Date().getFullYear());
}

export async function serve(options: ServeOptions): Promise<void> {
  const root = inPackage('dist', 'web');
  if (!existsSync(root)) {
    console.error('The web app is not built yet: run "npm run build:web".');
  }
  const shelf = openFeedShelf();
  const server = createWebServer(root);
  let onListening = (): void => undefined;
  addStandIn(server, {
    markets: Object.values(MARKETS),
    shelf,
    // Nothing is fetched for a server that fails to start.
    sample: new Promise<void>((resolve) => (onListening = resolve)).then(() =>
      chooseSample(shelf, options.sample ?? false)
    ),
    log: printLine,
  });

  const port = options.port ?? DEFAULT_PORT;
  await server
    .listen({ host: '127.0.0.1', port })
    .catch((error: NodeJS.ErrnoException) => {
      if (error.code !== 'EADDRINUSE') throw error;
      throw new Error(`port ${port} is in use; choose another with --port`);
    });
  const address = server.server.address() as AddressInfo;
  console.log(`Train Timetable Map is at http://127.0.0.1:${address.port}`);
  onListening();
}
