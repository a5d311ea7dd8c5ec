import { existsSync } from 'node:fs';
import type { AddressInfo } from 'node:net';

import { MARKETS } from '@train-timetable-map/timetable';

import { type FeedCache, openFeedCache } from '../feeds/feed-cache';
import { inPackage } from '../package-root';
import { prepareRailInBackground } from '../rail/prepare-in-background';
import { openRailStore } from '../rail/rail-store';
import { buildSampleFeed } from '../sample/sample-feed';
import { addFeedProxy } from '../server/feed-proxy';
import { addRailRoutes } from '../server/rail-routes';
import { sampleReason } from '../server/sample-reason';
import { createWebServer } from '../server/web-app';
import { printLine } from '../terminal';

const DEFAULT_PORT = 8080;

export interface ServeOptions {
  readonly port?: number;
  readonly sample?: boolean;
}

async function chooseSample(
  feedCache: FeedCache,
  isAsked: boolean
): Promise<Uint8Array | null> {
  if (!isAsked) {
    const cause = await sampleReason(feedCache, MARKETS.US);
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
  const feedCache = openFeedCache();
  const server = createWebServer(root);
  let onListening = (): void => undefined;
  addFeedProxy(server, {
    markets: Object.values(MARKETS),
    feedCache,
    // Nothing is fetched for a server that fails to start.
    sample: new Promise<void>((resolve) => (onListening = resolve)).then(() =>
      chooseSample(feedCache, options.sample ?? false)
    ),
    log: printLine,
  });
  let isRailPending = true;
  addRailRoutes(server, openRailStore(), () => isRailPending);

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
  await prepareRailInBackground();
  isRailPending = false;
}
