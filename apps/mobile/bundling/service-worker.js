// Opens the app offline. It holds the app's own files only: what the server answers about
// people and deals, photos included, never passes through here.
import { clientsClaim } from 'workbox-core';
import { ExpirationPlugin } from 'workbox-expiration';
import { createHandlerBoundToURL, precacheAndRoute } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { CacheFirst } from 'workbox-strategies';

const SERVER_PATHS = /^\/(api|market|try-out|healthz|metrics|webhooks|\.well-known)([/?]|$)/;

precacheAndRoute(self.PRECACHE);

registerRoute(
  new NavigationRoute(createHandlerBoundToURL('/index.html'), { denylist: [SERVER_PATHS] }),
);

registerRoute(
  ({ sameOrigin, url }) => sameOrigin && url.pathname.startsWith('/_expo/static/'),
  new CacheFirst({ cacheName: 'on-demand', plugins: [new ExpirationPlugin({ maxEntries: 40 })] }),
);

// A new release waits for the next start: an open page still needs the old one's chunks.
self.addEventListener('message', ({ data }) => data === 'take-over' && self.skipWaiting());
clientsClaim();
