// Serves the app from the device, so that it opens with no network. Calls and guest pages pass by.
import { openTicketOnClick } from '@vqc/ui/notification-click';
import { cacheNames, clientsClaim, setCacheNameDetails } from 'workbox-core';
import { createHandlerBoundToURL, precacheAndRoute } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';

const PAGE = '/app/index.html';
const FILES = self.APP_FILES;

// Each release has its own cache, since open pages still load their screens from the one before.
setCacheNameDetails({ suffix: FILES.find(({ url }) => url === PAGE).revision });
precacheAndRoute(FILES);
registerRoute(
  /\/app\/_expo\//,
  async ({ request }) => (await caches.match(request, { ignoreVary: true })) ?? fetch(request),
);
registerRoute(
  new NavigationRoute(createHandlerBoundToURL(PAGE), { allowlist: [/^\/app($|[/?])/] }),
);
registerRoute(new NavigationRoute(async () => Response.redirect('/app/'), { allowlist: [/^\/$/] }));

async function dropOlderReleases() {
  const others = (await caches.keys()).filter(
    (name) => name.startsWith(cacheNames.prefix) && name !== cacheNames.precache,
  );
  // Caches are listed in the order in which they were made.
  await Promise.all(others.slice(0, -1).map((name) => caches.delete(name)));
}

self.addEventListener('install', (event) => {
  // Where the browser can, a press goes out without waking this worker. Chromium also keeps a
  // worker in place for up to five minutes while requests keep waking it.
  event.addRoutes?.({ condition: { urlPattern: '/venues/*' }, source: 'network' });
  self.skipWaiting();
});
self.addEventListener('activate', (event) => event.waitUntil(dropOlderReleases()));
clientsClaim();

openTicketOnClick(self);
