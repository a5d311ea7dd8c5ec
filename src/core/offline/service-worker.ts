// The web app's service worker, which scripts/web-workers.js bundles.
import { clientsClaim } from 'workbox-core';
import {
  addPlugins,
  createHandlerBoundToURL,
  precacheAndRoute,
  type PrecacheEntry,
} from 'workbox-precaching';
import { createPartialResponse } from 'workbox-range-requests';
import { NavigationRoute, registerRoute } from 'workbox-routing';

import { onNotificationClick } from './notification-click';

declare const RELEASE_FILES: PrecacheEntry[];
declare function skipWaiting(): Promise<void>;

// Tiles are read in ranges, from archives that are fetched and kept whole.
addPlugins([
  {
    requestWillFetch: async ({ request }) =>
      new Request(request, { headers: {} }),
    handlerWillRespond: async ({ request, response }) =>
      response.ok && request.headers.has('Range')
        ? createPartialResponse(request, response)
        : response,
  },
]);
precacheAndRoute(RELEASE_FILES);

registerRoute(
  new NavigationRoute(createHandlerBoundToURL('/index.html'), {
    denylist: [/^\/(feeds|rail)\//],
  })
);

// The first visit's page has yet to load the map, and may lose its connection.
clientsClaim();

// A later release waits for this, since open pages need their own release's files.
addEventListener('message', ({ data }) => {
  if (data === 'activate') void skipWaiting();
});

addEventListener('notificationclick', onNotificationClick);
